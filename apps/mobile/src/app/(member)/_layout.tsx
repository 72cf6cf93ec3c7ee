import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { MemberGuard, useProfile } from '../../features/account/index.ts';
import { deleteLibraryStorage, SyncProvider } from '../../features/sync/index.ts';

// A deep link opens above the tabs, so Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

function MemberStack(): ReactElement {
  const profile = useProfile();
  return (
    <SyncProvider userId={profile.id} timeZone={profile.time_zone}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </SyncProvider>
  );
}

export default function MemberLayout(): ReactElement {
  return (
    <MemberGuard localDataDeleters={[deleteLibraryStorage]}>
      <MemberStack />
    </MemberGuard>
  );
}
