import type { TitleSummary } from '@tracker/core/catalogue';
import type { ReviewDecision, ReviewItem } from '@tracker/core/transfer';
import { useState, type ReactElement } from 'react';
import {
  EmptyState,
  goBack,
  IconButton,
  playHaptic,
  Screen,
  showErrorToast,
} from '../../../ui/index.ts';
import { getImportHref } from '../hrefs.ts';
import { ImportLoadState } from '../ImportLoadState.tsx';
import { useReviewDecision, useReviewQueue } from '../queries.ts';
import { ItemReview } from './ItemReview.tsx';

export function ImportReviewScreen({ importId }: { importId: number }): ReactElement {
  const { data: queue, error, refetch } = useReviewQueue(importId);
  const review = useReviewDecision(importId);
  const [skippedItemIds, setSkippedItemIds] = useState<number[]>([]);
  const reportHref = getImportHref(importId);
  const item = queue?.items[0];
  const lastSkippedId = skippedItemIds.at(-1);

  function sendDecision(itemId: number, decision: ReviewDecision, onSuccess: () => void): void {
    review.mutate({ itemId, decision }, { onSuccess, onError: showErrorToast });
  }

  function matchItem({ id }: ReviewItem, title: TitleSummary): void {
    sendDecision(id, { action: 'match', title_key: title.id }, () => playHaptic('selection'));
  }

  function skipItem({ id }: ReviewItem): void {
    sendDecision(id, { action: 'skip' }, () => setSkippedItemIds([...skippedItemIds, id]));
  }

  function reopenItem(itemId: number): void {
    sendDecision(itemId, { action: 'reopen' }, () =>
      setSkippedItemIds(skippedItemIds.slice(0, -1)),
    );
  }

  // In the header, because a toast would cover the buttons for the next title.
  const undoButton = lastSkippedId !== undefined && (
    <IconButton
      label="Undo skip"
      icon="undo"
      isDisabled={review.isPending}
      onPress={() => reopenItem(lastSkippedId)}
    />
  );

  if (queue && item) {
    return (
      <ItemReview
        key={item.id}
        item={item}
        remainingCount={queue.total_count}
        backHref={reportHref}
        headerActions={undoButton}
        pendingAction={review.isPending ? review.variables.decision.action : null}
        onMatch={(title) => matchItem(item, title)}
        onSkip={() => skipItem(item)}
      />
    );
  }
  return (
    <Screen title="Review" backHref={reportHref} actions={undoButton}>
      {queue ? (
        <EmptyState
          icon="check-check"
          title="Nothing left to review"
          action={{ label: 'Done', onPress: () => goBack(reportHref) }}
        />
      ) : (
        <ImportLoadState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
