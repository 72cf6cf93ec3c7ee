import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Dialog,
  ErrorState,
  formatRelativeTime,
  ListRow,
  ListSkeleton,
  Notice,
  Sheet,
  Text,
} from '../../ui/index.ts';
import { useChangeFeed, useFeedStatus, type FeedChange } from './feed-queries.ts';
import { FeedAddress } from './FeedAddress.tsx';

const CONFIRMATIONS: Record<FeedChange, { title: string; confirmLabel: string }> = {
  create: { title: 'Replace the address?', confirmLabel: 'Replace' },
  revoke: { title: 'Revoke the address?', confirmLabel: 'Revoke' },
};

function FeedControls(): ReactElement {
  const { data: status, error, refetch } = useFeedStatus();
  const { data: changedFeed, isPending, mutate: changeFeed } = useChangeFeed();
  const [unconfirmedChange, setUnconfirmedChange] = useState<FeedChange>();

  if (!status && error)
    return <ErrorState isCompact error={error} onRetry={() => void refetch()} />;
  if (!status) return <ListSkeleton rowCount={1} />;
  if (status.created_at === null) {
    return (
      <Button
        label="Create address"
        icon="link"
        isBusy={isPending}
        onPress={() => changeFeed('create')}
      />
    );
  }

  function confirmChange(change: FeedChange): void {
    setUnconfirmedChange(undefined);
    changeFeed(change);
  }

  const age = formatRelativeTime(status.created_at).toLowerCase();
  return (
    <>
      {changedFeed?.url ? (
        <FeedAddress url={changedFeed.url} />
      ) : (
        <Notice icon="circle-check" message={`Your address is active. You created it ${age}.`} />
      )}
      <Card variant="rows">
        {!changedFeed?.url && (
          <ListRow
            icon="refresh-cw"
            title="Get a new address"
            isDisabled={isPending}
            onPress={() => setUnconfirmedChange('create')}
          />
        )}
        <ListRow
          icon="ban"
          title="Revoke address"
          isDestructive
          isDisabled={isPending}
          onPress={() => setUnconfirmedChange('revoke')}
        />
      </Card>
      {unconfirmedChange && (
        <Dialog
          {...CONFIRMATIONS[unconfirmedChange]}
          isOpen
          message="Calendars that use the current address stop updating."
          isDestructive
          onConfirm={() => confirmChange(unconfirmedChange)}
          onCancel={() => setUnconfirmedChange(undefined)}
        />
      )}
    </>
  );
}

export function FeedSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Subscribe" isOpen onClose={onClose}>
      <Text color="textMuted">
        A secret address keeps these dates in any calendar app. Anyone who has it can see them,
        private entries included.
      </Text>
      <FeedControls />
    </Sheet>
  );
}
