import type { ImportSummary } from '@tracker/core/transfer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Divider,
  formatCount,
  formatList,
  formatNumber,
  Row,
  Text,
} from '../../../ui/index.ts';

function describeStatuses({ status, list_only_titles }: ImportSummary): string {
  const counts: [count: number, label: string][] = [
    [status.done, 'finished'],
    [status.in_progress, 'started'],
    [status.watchlist, 'for later'],
    [status.paused, 'paused'],
    [status.dropped, 'dropped'],
    [list_only_titles, 'only in lists'],
  ];
  return formatList(
    counts
      .filter(([count]) => count > 0)
      .map(([count, label]) => `${formatNumber(count)} ${label}`),
  );
}

export function PreviewCounts({ summary }: { summary: ImportSummary }): ReactElement {
  const figures: [count: number, noun: string][] = [
    [summary.distinct_titles + summary.list_only_titles, 'title'],
    [summary.episodes, 'episode'],
    [summary.rated_count - summary.rated_episodes, 'rating'],
    [summary.reviews, 'review'],
    [summary.lists, 'list'],
  ];
  const shownFigures = figures.filter(([count]) => count > 0);
  const figureStyle = shownFigures.length % 2 === 0 ? styles.halfWidth : styles.thirdWidth;
  const statuses = describeStatuses(summary);
  return (
    <Card>
      <Row gap="md" isWrapping>
        {shownFigures.map(([count, noun]) => (
          <Column
            key={noun}
            accessible
            role="group"
            aria-label={formatCount(count, noun)}
            style={figureStyle}
          >
            <Text variant="display">{formatNumber(count)}</Text>
            <Text variant="label" color="textMuted">
              {count === 1 ? noun : `${noun}s`}
            </Text>
          </Column>
        ))}
      </Row>
      <Divider />
      <Text variant="caption" color="textMuted">
        From {formatCount(summary.row_count, 'row')}
        {statuses && `: ${statuses}`}.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  halfWidth: { minWidth: '45%' },
  thirdWidth: { minWidth: '29%' },
});
