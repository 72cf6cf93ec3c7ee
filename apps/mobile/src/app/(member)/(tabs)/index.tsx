import type { ReactElement } from 'react';
import { FriendFeed, useRefreshFriendData } from '../../../features/friends/index.ts';
import { ContinueWatching, HomePrompt } from '../../../features/library/index.ts';
import { FriendsPushPrompt, NotificationBell } from '../../../features/notifications/index.ts';
import { ProfileButton } from '../../../features/profile/index.ts';
import { CurrentlyReading } from '../../../features/reading/index.ts';
import { useSyncNow } from '../../../features/sync/index.ts';
import { ImportPrompt } from '../../../features/transfer/index.ts';
import { Screen } from '../../../ui/index.ts';

export default function HomeRoute(): ReactElement {
  const syncNow = useSyncNow();
  const refreshFriendData = useRefreshFriendData();
  const refreshHome = (): Promise<unknown> => Promise.all([syncNow(), refreshFriendData()]);
  return (
    <Screen
      variant="tab"
      title="Home"
      actions={
        <>
          <NotificationBell />
          <ProfileButton />
        </>
      }
      onRefresh={refreshHome}
    >
      <HomePrompt />
      <ImportPrompt />
      <ContinueWatching />
      <CurrentlyReading />
      <FriendsPushPrompt />
      <FriendFeed />
    </Screen>
  );
}
