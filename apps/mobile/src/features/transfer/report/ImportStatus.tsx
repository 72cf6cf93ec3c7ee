import type { ImportRecord } from '@tracker/core/transfer';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, formatCount, ProgressBar, Text } from '../../../ui/index.ts';
import { getReviewHref } from '../hrefs.ts';
import { getProgress } from '../import-text.ts';

function describeStatus({ state, item_counts }: ImportRecord): { title: string; message: string } {
  if (state === 'matching')
    return { title: 'Matching your titles', message: 'This carries on if you close the app.' };
  if (state === 'waiting') {
    return {
      title: 'Waiting for the catalogue',
      message:
        'It is not answering right now. Matching resumes by itself, even if you close the app.',
    };
  }
  const { imported, needs_review } = item_counts;
  const title = imported > 0 ? `${formatCount(imported, 'title')} imported` : 'Nothing new';
  if (needs_review > 0) {
    const message = `${formatCount(needs_review, 'title has', 'titles have')} no certain match. You decide, now or later.`;
    return { title: imported > 0 ? title : 'Over to you', message };
  }
  return { title, message: 'Anything you had already set in the app was left as it was.' };
}

export function ImportStatus({ record }: { record: ImportRecord }): ReactElement {
  const { title, message } = describeStatus(record);
  const progress = getProgress(record);
  const isComplete = record.state === 'complete';
  const reviewCount = record.item_counts.needs_review;
  return (
    <Card>
      <Text role="heading" aria-level={2} aria-live="polite" variant="display">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
      {!isComplete && (
        <>
          <ProgressBar label="Import progress" percent={progress.percent} />
          <Text variant="label">{progress.label}</Text>
        </>
      )}
      {reviewCount > 0 && (
        <Button
          label={`Review ${formatCount(reviewCount, 'title')}`}
          onPress={() => router.push(getReviewHref(record.id))}
        />
      )}
      {isComplete && (
        <Button
          label="Go to Library"
          variant={reviewCount > 0 ? 'secondary' : 'primary'}
          onPress={() => router.dismissTo('/library')}
        />
      )}
    </Card>
  );
}
