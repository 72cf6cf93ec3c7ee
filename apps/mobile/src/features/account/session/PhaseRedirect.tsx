import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import type { SessionPhase } from './session-phase.ts';

const PATHS_BY_PHASE = { signedOut: '/welcome', setup: '/setup', member: '/' };

/** Goes to the screen where `phase` continues. */
export function PhaseRedirect({ phase }: { phase: SessionPhase }): ReactElement | null {
  return phase.name === 'restoring' ? null : <Redirect href={PATHS_BY_PHASE[phase.name]} />;
}
