import type { TrackedTitle } from '@tracker/core/catalogue';
import { getSeriesProgress } from '@tracker/core/library';
import type { ReactElement } from 'react';
import { Column, ProgressBar, Row, Text } from '../../../ui/index.ts';
import { useToday } from '../../sync/index.ts';
import { StatusBadge } from '../cards/StatusBadge.tsx';
import { useTitleEntry } from '../title-entry.ts';
import { describeNextStep, formatWatchedCount } from './episode-text.ts';

export function SeriesProgressSummary({
  title,
  hasStatus,
}: {
  title: TrackedTitle;
  hasStatus?: boolean;
}): ReactElement {
  const entry = useTitleEntry(title);
  const today = useToday();
  const progress =
    entry?.progress ?? getSeriesProgress({ title_key: title.id }, title.schedule, today);
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="title">{describeNextStep(progress, title.schedule, today)}</Text>
        {hasStatus && entry && <StatusBadge entry={entry} />}
      </Row>
      <ProgressBar label="Progress" percent={progress.percent} />
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="caption" color="textMuted">
          {formatWatchedCount(progress)}
        </Text>
        <Text variant="label" color="accentText">{`${progress.percent}%`}</Text>
      </Row>
    </Column>
  );
}
