import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen, SegmentedControl } from '../../ui/index.ts';
import { FriendList } from './FriendList.tsx';
import { useRefreshFriendData } from './queries.ts';

interface FriendsScreenProps {
  unseenCount: number;
  inbox: ReactElement;
  sent: ReactElement;
}

/** The section is a search parameter, so that a link can open `/friends?section=inbox`. */
export function FriendsScreen({ unseenCount, inbox, sent }: FriendsScreenProps): ReactElement {
  const refreshFriendData = useRefreshFriendData();
  const params = useLocalSearchParams<{ section?: string }>();
  const section =
    params.section === 'inbox' || params.section === 'sent' ? params.section : 'friends';
  const contentBySection = { friends: <FriendList />, inbox, sent };
  return (
    <Screen
      title="Friends"
      variant="tab"
      isWide={false}
      isScrollable={false}
      onRefresh={refreshFriendData}
    >
      <SegmentedControl
        label="Section"
        options={[
          { value: 'friends', label: 'Friends' },
          { value: 'inbox', label: unseenCount > 0 ? `Inbox (${unseenCount})` : 'Inbox' },
          { value: 'sent', label: 'Sent' },
        ]}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      {contentBySection[section]}
    </Screen>
  );
}
