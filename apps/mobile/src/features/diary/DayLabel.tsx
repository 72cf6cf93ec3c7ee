import type { LocalDate } from '@tracker/core/common';
import type { ReactElement } from 'react';
import { Column, formatWeekday, spacing, Text, useFontScale } from '../../ui/index.ts';

const WEEKDAY_WIDTH = 26;

/** The day column of a dated row, whose own label names the date. A null `date` leaves it blank. */
export function DayLabel({ date }: { date: LocalDate | null }): ReactElement {
  const minWidth = WEEKDAY_WIDTH * useFontScale() + spacing.sm;
  return (
    <Column aria-hidden align="center" style={{ minWidth }}>
      {date !== null && (
        <>
          <Text variant="title">{Number(date.slice(8))}</Text>
          <Text variant="caption" color="textMuted">
            {formatWeekday(date).slice(0, 3)}
          </Text>
        </>
      )}
    </Column>
  );
}
