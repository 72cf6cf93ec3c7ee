import type { CalendarEvent } from '@tracker/core/calendar';
import type { LocalDate } from '@tracker/core/common';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStylesHook,
  formatCount,
  formatDate,
  formatMonth,
  formatWeekday,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../ui/index.ts';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;
/** Lets seven days be 44 points wide each on a screen of 320 points. */
const GUTTER_OUTSET = 10;
const MAX_FONT_SCALE = 1.3;

interface DayCellProps {
  date: LocalDate;
  events: CalendarEvent[];
  today: LocalDate;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ date, events, today, isSelected, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dayOfMonth = Number(date.slice(8));
  const hasEvents = events.length > 0;
  const unselectedColor = hasEvents || dayOfMonth === 1 ? 'text' : 'textMuted';
  const face = (
    <View
      style={[
        styles.day,
        hasEvents && styles.dayWithEvents,
        date === today && styles.today,
        isSelected && styles.selectedDay,
      ]}
    >
      <Text
        variant={hasEvents || dayOfMonth === 1 ? 'label' : 'caption'}
        color={isSelected ? 'onAccent' : unselectedColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {dayOfMonth === 1 ? formatMonth(date).slice(0, 3) : dayOfMonth}
      </Text>
      <Row style={styles.dots}>
        {events.slice(0, MAX_DOT_COUNT).map(({ id, title }) => (
          <View
            key={id}
            style={[styles.dot, { backgroundColor: colors[isSelected ? 'onAccent' : title.type] }]}
          />
        ))}
      </Row>
    </View>
  );
  if (!hasEvents) {
    return (
      <View aria-hidden style={styles.cell}>
        {face}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={`${formatWeekday(date)} ${formatDate(date)}, ${formatCount(events.length, 'title')}`}
      accessibilityHint="Shows only this day"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      {face}
    </Touchable>
  );
}

interface CalendarGridProps {
  weeks: LocalDate[][];
  eventsByDate: Record<LocalDate, CalendarEvent[]>;
  today: LocalDate;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
}

export function CalendarGrid({
  weeks,
  eventsByDate,
  today,
  selectedDate,
  onSelect,
}: CalendarGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      <Row aria-hidden>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(date).slice(0, 3)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]}>
          {week.map((date) => (
            <DayCell
              key={date}
              date={date}
              events={eventsByDate[date] ?? []}
              today={today}
              isSelected={date === selectedDate}
              onPress={() => onSelect(date === selectedDate ? null : date)}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { marginHorizontal: -GUTTER_OUTSET },
  weekday: { flex: 1, paddingBottom: spacing.xs },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: sizes.touchTarget - spacing.xs,
    height: sizes.touchTarget - spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  dayWithEvents: { backgroundColor: colors.surfaceRaised },
  today: { borderColor: colors.accentGraphic },
  selectedDay: { backgroundColor: colors.accent },
  dots: { position: 'absolute', bottom: 2, gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
}));
