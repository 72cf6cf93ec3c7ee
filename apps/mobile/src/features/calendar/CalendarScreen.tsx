import { getCalendarPage, listCalendarEvents } from '@tracker/core/calendar';
import type { LocalDate } from '@tracker/core/common';
import { groupBy } from 'es-toolkit';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Column,
  EmptyState,
  formatDate,
  IconButton,
  Row,
  Screen,
  ScreenList,
  Text,
} from '../../ui/index.ts';
import { useRegionalDates } from '../catalogue/index.ts';
import { FirstSyncGate } from '../library/index.ts';
import { SEARCH_ACTION } from '../profile/index.ts';
import { useLibraryEntries, useToday } from '../sync/index.ts';
import { CalendarEventRow } from './CalendarEventRow.tsx';
import { CalendarGrid } from './CalendarGrid.tsx';
import { FeedSheet } from './FeedSheet.tsx';

export function CalendarScreen(): ReactElement {
  const today = useToday();
  const entries = useDeferredValue(useLibraryEntries());
  const regionalDates = useRegionalDates();
  const [pageIndex, setPageIndex] = useState(0);
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [isFeedSheetOpen, setIsFeedSheetOpen] = useState(false);

  const { weeks, dateRange } = useMemo(() => getCalendarPage(today, pageIndex), [today, pageIndex]);
  const events = useMemo(
    () => listCalendarEvents(entries, dateRange, regionalDates),
    [entries, dateRange, regionalDates],
  );
  const eventsByDate = useMemo(() => groupBy(events, ({ date }) => date), [events]);
  const dayEvents = chosenDate === null ? undefined : eventsByDate[chosenDate];
  const shownEvents = dayEvents ?? events;

  const header = (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <Text role="heading" aria-level={2} aria-live="polite" variant="strong">
            {`${formatDate(dateRange.start, today)} – ${formatDate(dateRange.end, today)}`}
          </Text>
        </Column>
        <IconButton
          label="Previous six weeks"
          icon="chevron-left"
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
        <IconButton
          label="Next six weeks"
          icon="chevron-right"
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </Row>
      <CalendarGrid
        weeks={weeks}
        eventsByDate={eventsByDate}
        today={today}
        selectedDate={dayEvents ? chosenDate : null}
        onSelect={setChosenDate}
      />
    </Column>
  );
  const subscribeButton = (
    <Button
      label="Subscribe"
      accessibilityLabel="Subscribe in a calendar app"
      icon="calendar-plus"
      variant="secondary"
      size="small"
      onPress={() => setIsFeedSheetOpen(true)}
    />
  );
  return (
    <Screen title="Calendar" backHref="/library" isScrollable={false} actions={subscribeButton}>
      <ScreenList
        data={shownEvents}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CalendarEventRow
            event={item}
            isFirstOfDay={item.date !== shownEvents[index - 1]?.date}
          />
        )}
        ListFooterComponent={
          dayEvents && (
            <Button
              label="Show all days"
              variant="ghost"
              size="small"
              onPress={() => setChosenDate(null)}
            />
          )
        }
        ListEmptyComponent={
          <FirstSyncGate>
            <EmptyState
              icon="calendar-days"
              title="Nothing in these weeks"
              message="New episodes of your series and releases on your watchlist appear here."
              action={SEARCH_ACTION}
            />
          </FirstSyncGate>
        }
      />
      {isFeedSheetOpen && <FeedSheet onClose={() => setIsFeedSheetOpen(false)} />}
    </Screen>
  );
}
