import { router } from 'expo-router';
import { useEffect } from 'react';
import { setPendingLink, useSessionStore } from './session-store.ts';

/** Opens the link that PendingLinkRecorder saved, above Home. Mount it beside the member's navigator. */
export function PendingLinkOpener(): null {
  useEffect(() => {
    const pendingLink = useSessionStore.getState().saved.pending_link;
    if (!pendingLink) return;
    setPendingLink(null);
    router.push(pendingLink);
  }, []);
  return null;
}
