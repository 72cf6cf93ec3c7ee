import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import type { SessionPhase } from './session-phase.ts';
import { setPendingLink, useSessionStore } from './session-store.ts';

function PendingLinkRedirect(): ReactElement {
  const [pendingLink] = useState(() => useSessionStore.getState().saved.pending_link);
  useEffect(() => setPendingLink(null), []);
  // The anchor puts Home under the linked screen, so that Back has a destination.
  return pendingLink ? <Redirect href={pendingLink} withAnchor /> : <Redirect href="/" />;
}

/** Goes to the screen where `phase` continues. */
export function PhaseRedirect({ phase }: { phase: SessionPhase }): ReactElement | null {
  switch (phase.name) {
    case 'restoring':
      return null;
    case 'signedOut':
      return <Redirect href="/welcome" />;
    case 'setup':
      return <Redirect href="/setup" />;
    case 'member':
      return <PendingLinkRedirect />;
  }
}
