import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MemberScreen } from '../../../features/friends/index.ts';
import { SharedListsSection } from '../../../features/lists/index.ts';

export default function MemberRoute(): ReactElement {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return (
    <MemberScreen
      handleOrId={handle}
      renderFriendSections={(friendId) => <SharedListsSection friendId={friendId} />}
    />
  );
}
