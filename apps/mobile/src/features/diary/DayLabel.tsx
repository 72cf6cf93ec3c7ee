import type { LocalDate } from '@tracker/core/common';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, formatWeekday, Text } from '../../ui/index.ts';

/** The day column of a dated row, whose own label names the date. A null `date` leaves it blank. */
export function DayLabel({ date }: { date: LocalDate | null }): ReactElement {
  return (
    <Column aria-hidden align="center" style={styles.column}>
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

const styles = StyleSheet.create({ column: { minWidth: 34 } });
