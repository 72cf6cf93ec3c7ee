import type { ReactElement } from 'react';
import { PhaseRedirect } from './PhaseRedirect.tsx';
import { useSessionPhase } from './session-phase.ts';

export function SignedOutGuard({ children }: { children: ReactElement }): ReactElement {
  const phase = useSessionPhase();
  return phase.name === 'signedOut' ? children : <PhaseRedirect phase={phase} />;
}
