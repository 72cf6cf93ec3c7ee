import type { TitleSummary } from '@tracker/core/catalogue';
import { MAX_NOTE_LENGTH, type SendResult } from '@tracker/core/recommendations';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../platform/connectivity.ts';
import { getErrorMessage } from '../../platform/error-message.ts';
import {
  Button,
  EmptyState,
  ErrorState,
  formatCount,
  ListSkeleton,
  Notice,
  Sheet,
  showToast,
  TextField,
} from '../../ui/index.ts';
import { openPeopleSearch, useFriendList } from '../friends/index.ts';
import { useSendRecommendation } from './queries.ts';
import { RecipientPicker } from './RecipientPicker.tsx';
import { SendResults } from './SendResults.tsx';

interface RecommendSheetProps {
  title: TitleSummary;
  isOpen: boolean;
  onClose: () => void;
}

/** Keeps the note and the chosen friends when it is closed without sending. */
export function RecommendSheet({ title, isOpen, onClose }: RecommendSheetProps): ReactElement {
  const friendList = useFriendList();
  const friends = friendList.data?.friends;
  const isOnline = useIsOnline();
  const send = useSendRecommendation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [note, setNote] = useState('');

  function closeSheet(): void {
    if (!send.isPending) send.reset();
    onClose();
  }

  function handleResults(results: SendResult[]): void {
    setSelectedIds([]);
    if (results.some(({ outcome }) => outcome !== 'sent')) return;
    setNote('');
    closeSheet();
    showToast(`Recommended to ${formatCount(results.length, 'friend')}`);
  }

  function sendRecommendation(): void {
    send.mutate(
      { title_key: title.id, friend_ids: selectedIds, note },
      { onSuccess: handleResults },
    );
  }

  function findPeople(): void {
    closeSheet();
    openPeopleSearch();
  }

  function renderContent(): ReactElement {
    if (!friends && friendList.error) {
      return (
        <ErrorState isCompact error={friendList.error} onRetry={() => void friendList.refetch()} />
      );
    }
    if (!friends) return <ListSkeleton leading="avatar" rowCount={3} />;
    if (friends.length === 0) {
      return (
        <EmptyState
          icon="users"
          title="No friends yet"
          message="Recommendations go to friends only."
          action={{ label: 'Find people', onPress: findPeople }}
        />
      );
    }
    return (
      <>
        <RecipientPicker
          title={title}
          friends={friends}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
        <TextField
          label="Note (optional)"
          value={note}
          onChangeText={setNote}
          maxLength={MAX_NOTE_LENGTH}
          multiline
          hasCounter
        />
      </>
    );
  }

  const footer = (
    <>
      {send.data && friends && <SendResults results={send.data} friends={friends} />}
      {!isOnline && <Notice icon="cloud-off" message="Sending needs a connection" />}
      {isOnline && send.error && (
        <Notice tone="danger" icon="circle-alert" message={getErrorMessage(send.error)} />
      )}
      <Button
        label="Send"
        icon="send"
        isBusy={send.isPending}
        isDisabled={!isOnline || selectedIds.length === 0}
        onPress={sendRecommendation}
      />
    </>
  );

  return (
    <Sheet
      title={`Recommend ${title.title}`}
      isOpen={isOpen}
      onClose={closeSheet}
      footer={friends?.length !== 0 && footer}
    >
      {renderContent()}
    </Sheet>
  );
}
