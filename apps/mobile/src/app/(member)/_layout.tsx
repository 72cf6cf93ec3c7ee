import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { MemberGuard, PendingLinkOpener, useProfile } from '../../features/account/index.ts';
import { deleteCatalogueCache } from '../../features/catalogue/index.ts';
import {
  deleteSavedHeldTitles,
  deleteServerCredentials,
  MediaServersProvider,
} from '../../features/media-servers/index.ts';
import { FriendDataRefresher } from '../../features/friends/index.ts';
import { PushConnector } from '../../features/notifications/index.ts';
import {
  deleteLibraryCache,
  deleteLibraryStorage,
  renderSyncedScreen,
  SyncProvider,
} from '../../features/sync/index.ts';
import { uploadWatchedState } from '../../features/transfer/index.ts';
import { useServices } from '../../platform/services.ts';

// A deep link opens above the tabs, so Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

// By default iOS 26 goes back at a swipe from anywhere, which competes with a drag along the rating
// stars or the Top 10. The swipe from the edge remains.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function MemberStack(): ReactElement {
  const profile = useProfile();
  return (
    <SyncProvider userId={profile.id} timeZone={profile.time_zone}>
      <MediaServersProvider userId={profile.id} syncWatchedState={uploadWatchedState}>
        <FriendDataRefresher />
        <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderSyncedScreen}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="roulette" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
        <PendingLinkOpener />
        <PushConnector userId={profile.id} />
      </MediaServersProvider>
    </SyncProvider>
  );
}

export default function MemberLayout(): ReactElement {
  const { fileSharer, credentialKeychain } = useServices();
  const localDataDeleters = [
    deleteLibraryCache,
    deleteCatalogueCache,
    fileSharer.deleteSharedFiles,
    deleteSavedHeldTitles,
    (userId: string) => deleteServerCredentials(credentialKeychain, userId),
  ];
  return (
    <MemberGuard localDataDeleters={localDataDeleters} deleteUnsentEdits={deleteLibraryStorage}>
      <MemberStack />
    </MemberGuard>
  );
}
