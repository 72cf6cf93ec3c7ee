import { MAX_GROUP_FRIEND_COUNT } from '@tracker/core/discover';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  Avatar,
  Button,
  Checkbox,
  Column,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Sheet,
  Text,
} from '../../../ui/index.ts';
import { openPeopleSearch, useFriendList } from '../../friends/index.ts';

interface FriendPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

function FriendChoices({ onClose, selectedIds, onChange }: FriendPickerSheetProps): ReactElement {
  const { data, error, refetch } = useFriendList();
  if (!data && error) return <ErrorState isCompact error={error} onRetry={() => void refetch()} />;
  if (!data) return <ListSkeleton leading="avatar" rowCount={3} />;

  function findPeople(): void {
    onClose();
    openPeopleSearch();
  }

  if (data.friends.length === 0) {
    return (
      <EmptyState
        icon="users"
        title="No friends yet"
        message="Add the people you watch with, and the roulette picks for all of you."
        action={{ label: 'Find people', onPress: findPeople }}
      />
    );
  }
  const isFull = selectedIds.length >= MAX_GROUP_FRIEND_COUNT;
  return (
    <Column gap="sm">
      <Text color="textMuted">
        {`Choose up to ${MAX_GROUP_FRIEND_COUNT} friends. The pick draws on everyone's watchlist and taste, and skips what anyone has finished.`}
      </Text>
      <Column>
        {data.friends.map(({ id, display_name, handle, avatar_url }) => (
          <Checkbox
            key={id}
            label={display_name}
            subtitle={`@${handle}`}
            leading={<Avatar name={display_name} url={avatar_url} />}
            isChecked={selectedIds.includes(id)}
            isDisabled={isFull && !selectedIds.includes(id)}
            onChange={() => onChange(xor(selectedIds, [id]))}
          />
        ))}
      </Column>
    </Column>
  );
}

export function FriendPickerSheet(props: FriendPickerSheetProps): ReactElement {
  const { isOpen, onClose } = props;
  const hasFriends = Boolean(useFriendList().data?.friends.length);
  return (
    <Sheet
      title="Who's on the sofa?"
      isOpen={isOpen}
      onClose={onClose}
      footer={hasFriends && <Button label="Done" onPress={onClose} />}
    >
      <FriendChoices {...props} />
    </Sheet>
  );
}
