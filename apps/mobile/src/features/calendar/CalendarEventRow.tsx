import { describeCalendarEvent, getNamedEpisode, type CalendarEvent } from '@tracker/core/calendar';
import { countDaysBetween } from '@tracker/core/common';
import type { EpisodeNumber } from '@tracker/core/library';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Column,
  createStylesHook,
  formatDate,
  formatRelativeDate,
  formatWeekday,
  Poster,
  Row,
  spacing,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { useSeason } from '../catalogue/index.ts';
import { getTitleHref } from '../library/index.ts';
import { useMemberRecord, useTitleRecord, useToday } from '../sync/index.ts';

const POSTER_WIDTH = 44;

interface EventProps {
  event: CalendarEvent;
}

function DayHeading({ event: { date } }: EventProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const dayCount = countDaysBetween(today, date);
  return (
    <Row align="baseline" justify="space-between" isWrapping style={styles.heading}>
      <Text role="heading" aria-level={3} variant="strong">
        {`${formatWeekday(date)} ${formatDate(date, today)}`}
      </Text>
      <Text variant="caption" color={dayCount === 0 ? 'accentText' : 'textMuted'}>
        {dayCount > 1 ? `In ${dayCount} days` : formatRelativeDate(date, today)}
      </Text>
    </Row>
  );
}

function EventLink({ event, episodeName }: EventProps & { episodeName?: string }): ReactElement {
  const styles = useStyles();
  const { title, date } = event;
  const description = describeCalendarEvent(event, episodeName);
  return (
    <Touchable
      role="link"
      aria-label={`${title.title}, ${description}, ${formatDate(date)}`}
      onPress={() => router.push(getTitleHref(title.id))}
      style={styles.link}
    >
      <Poster title={title} width={POSTER_WIDTH} />
      <Column isFlexible>
        <Text variant="strong" numberOfLines={2}>
          {title.title}
        </Text>
        <Text variant="label" color={title.type} numberOfLines={2}>
          {description}
        </Text>
      </Column>
    </Touchable>
  );
}

/** The row shows at once from the stored schedule, and gains the name when that loads. */
function NamedEventLink({ event, episode }: EventProps & { episode: EpisodeNumber }): ReactElement {
  const { data: episodes } = useSeason(event.title.id, episode.season);
  const details = episodes?.find(({ episode_number }) => episode_number === episode.episode);
  return <EventLink event={event} episodeName={details?.name} />;
}

export function CalendarEventRow({
  event,
  isFirstOfDay,
}: EventProps & { isFirstOfDay: boolean }): ReactElement {
  const record = useTitleRecord(event.title.id);
  const namedEpisode = getNamedEpisode(event, record, useMemberRecord());
  return (
    <>
      {isFirstOfDay && <DayHeading event={event} />}
      {namedEpisode ? (
        <NamedEventLink event={event} episode={namedEpisode} />
      ) : (
        <EventLink event={event} />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: {
    columnGap: spacing.md,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
