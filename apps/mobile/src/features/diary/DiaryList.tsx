import {
  getDiaryItemKey,
  listDiaryMonths,
  type DiaryItem,
  type DiaryMonth,
  type DiaryPeriod,
} from '@tracker/core/diary';
import type { LibraryEntry } from '@tracker/core/library';
import { memo, useMemo, type ReactElement } from 'react';
import {
  createStylesHook,
  formatCount,
  formatMonth,
  joinDetails,
  Row,
  ScreenList,
  spacing,
  Text,
} from '../../ui/index.ts';
import { DiaryRow } from './DiaryRow.tsx';

type ListElement = DiaryMonth | DiaryItem;

function isMonth(element: ListElement): element is DiaryMonth {
  return 'items' in element;
}

function summarizeItems(items: DiaryItem[]): string {
  const counts = { film: 0, series: 0, book: 0 };
  for (const item of items) {
    counts[item.title.type] += item.kind === 'episodes' ? item.episodeKeys.length : 1;
  }
  return joinDetails([
    counts.film > 0 && formatCount(counts.film, 'film'),
    counts.series > 0 && formatCount(counts.series, 'episode'),
    counts.book > 0 && formatCount(counts.book, 'book'),
  ]);
}

function MonthHeading({ month, items }: DiaryMonth): ReactElement {
  const styles = useStyles();
  return (
    <Row align="baseline" justify="space-between" isWrapping style={styles.heading}>
      <Text role="heading" aria-level={2} variant="title">
        {month === null ? 'Date unknown' : formatMonth(month)}
      </Text>
      <Text variant="caption" color="textMuted">
        {summarizeItems(items)}
      </Text>
    </Row>
  );
}

interface DiaryListProps {
  entries: LibraryEntry[];
  period: DiaryPeriod;
  onEdit: (item: DiaryItem) => void;
}

export const DiaryList = memo(function DiaryList({
  entries,
  period,
  onEdit,
}: DiaryListProps): ReactElement {
  const elements = useMemo(
    () =>
      listDiaryMonths(entries, period).flatMap((month): ListElement[] => [month, ...month.items]),
    [entries, period],
  );
  return (
    <ScreenList
      data={elements}
      keyExtractor={(element) =>
        isMonth(element) ? String(element.month) : getDiaryItemKey(element)
      }
      getItemType={(element) => (isMonth(element) ? 'month' : element.kind)}
      renderItem={({ item, index }) => {
        if (isMonth(item)) return <MonthHeading {...item} />;
        const previous = elements[index - 1];
        const isFirstOfDay = !previous || isMonth(previous) || previous.date !== item.date;
        return <DiaryRow item={item} isFirstOfDay={isFirstOfDay} onEdit={onEdit} />;
      }}
    />
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  heading: {
    columnGap: spacing.md,
    marginBottom: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
