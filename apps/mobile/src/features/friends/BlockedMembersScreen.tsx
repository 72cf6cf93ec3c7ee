import type { PublicMember } from '@tracker/core/account';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Avatar,
  Button,
  EmptyState,
  ErrorState,
  ListRow,
  ListSkeleton,
  Screen,
  ScreenList,
} from '../../ui/index.ts';
import { useChangeRelationship } from './mutations.ts';
import { useBlockedMembers } from './queries.ts';

function BlockedMember({ member }: { member: PublicMember }): ReactElement {
  const { mutate, isPending } = useChangeRelationship(member);
  return (
    <ListRow
      title={`@${member.handle}`}
      leading={<Avatar name={member.handle} url={member.avatar_url} />}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock @${member.handle}`}
          variant="secondary"
          size="small"
          isBusy={isPending}
          onPress={() => mutate('unblock')}
        />
      }
    />
  );
}

function BlockedMemberList(): ReactElement {
  const { data: members, error, refetch } = useBlockedMembers();
  if (!members && error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!members) return <ListSkeleton leading="avatar" rowCount={3} />;
  return (
    <ScreenList
      data={members}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BlockedMember member={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="shield"
          title="No one is blocked"
          message="To block someone, open the menu on their profile."
        />
      }
    />
  );
}

/** The row of Settings that opens BlockedMembersScreen. */
export function BlockedMembersRow(): ReactElement {
  return (
    <ListRow icon="ban" title="Blocked members" onPress={() => router.push('/settings/blocked')} />
  );
}

export function BlockedMembersScreen(): ReactElement {
  return (
    <Screen title="Blocked members" backHref="/settings" isScrollable={false}>
      <BlockedMemberList />
    </Screen>
  );
}
