import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { SessionPhase } from './session-phase.ts';

const PATHS_BY_PHASE = { signedOut: '/welcome', setup: '/setup', member: '/' };

/**
 * Goes to the screen where `phase` continues. If a link has opened above that screen, it returns
 * there: `Redirect` would mount a second copy above the form that the member has started.
 */
export function PhaseRedirect({ phase }: { phase: SessionPhase }): null {
  useFocusEffect(
    useCallback(() => {
      if (phase.name !== 'restoring') router.dismissTo(PATHS_BY_PHASE[phase.name]);
    }, [phase.name]),
  );
  return null;
}
