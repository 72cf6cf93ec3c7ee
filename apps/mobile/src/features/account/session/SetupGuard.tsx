import type { ReactElement, ReactNode } from 'react';
import { PhaseRedirect } from './PhaseRedirect.tsx';
import { useSessionPhase } from './session-phase.ts';
import { SessionProvider } from './SessionProvider.tsx';

/** Renders `children` for a signed-in account that has no profile yet. */
export function SetupGuard({ children }: { children: ReactNode }): ReactElement {
  const phase = useSessionPhase();
  if (phase.name !== 'setup') return <PhaseRedirect phase={phase} />;
  return (
    <SessionProvider key={phase.user.token} user={phase.user}>
      {children}
    </SessionProvider>
  );
}
