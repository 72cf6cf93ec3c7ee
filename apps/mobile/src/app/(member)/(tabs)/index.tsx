import type { ReactElement } from 'react';
import {
  RouletteButton,
  Suggestions,
  UpcomingReleases,
  useRefreshDiscover,
} from '../../../features/discover/index.ts';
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
  const refreshDiscover = useRefreshDiscover();
  // Suggestions wait for the sync, so that they reflect the latest ratings.
  const refreshHome = (): Promise<unknown> =>
    Promise.all([syncNow().then(refreshDiscover), refreshFriendData()]);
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
      <RouletteButton />
      <Suggestions />
      <UpcomingReleases />
      <FriendFeed />
    </Screen>
  );
}
