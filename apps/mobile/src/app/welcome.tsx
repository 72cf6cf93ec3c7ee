import type { ReactElement } from 'react';
import { SignedOutGuard, WelcomeScreen } from '../features/account/index.ts';
import { PushDisconnector } from '../features/notifications/index.ts';

export default function WelcomeRoute(): ReactElement {
  return (
    <SignedOutGuard>
      <>
        <WelcomeScreen />
        <PushDisconnector />
      </>
    </SignedOutGuard>
  );
}
