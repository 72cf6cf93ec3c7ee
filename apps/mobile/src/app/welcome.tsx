import type { ReactElement } from 'react';
import { SignedOutGuard, WelcomeScreen } from '../features/account/index.ts';

export default function WelcomeRoute(): ReactElement {
  return (
    <SignedOutGuard>
      <WelcomeScreen />
    </SignedOutGuard>
  );
}
