import type { ReactElement } from 'react';
import { ProfileSetupScreen, SetupGuard } from '../features/account/index.ts';

export default function SetupRoute(): ReactElement {
  return (
    <SetupGuard>
      <ProfileSetupScreen />
    </SetupGuard>
  );
}
