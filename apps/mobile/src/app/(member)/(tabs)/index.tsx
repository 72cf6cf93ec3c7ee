import type { ReactElement } from 'react';
import { ContinueWatching, HomePrompt } from '../../../features/library/index.ts';
import { ProfileButton } from '../../../features/profile/index.ts';
import { useSyncNow } from '../../../features/sync/index.ts';
import { Screen } from '../../../ui/index.ts';

export default function HomeRoute(): ReactElement {
  const syncNow = useSyncNow();
  return (
    <Screen variant="tab" title="Home" actions={<ProfileButton />} onRefresh={syncNow}>
      <HomePrompt />
      <ContinueWatching />
    </Screen>
  );
}
