import type { Profile } from '@tracker/core/account';
import { useEffect } from 'react';
import type { AuthUser } from '../../../platform/auth-provider.ts';
import { useServices } from '../../../platform/services.ts';
import { restoreSession, useSessionStore } from './session-store.ts';

export type SessionPhase =
  | { name: 'restoring' }
  | { name: 'signedOut' }
  | { name: 'setup'; user: AuthUser }
  | { name: 'member'; user: AuthUser; profile: Profile };

/** The first use restores the session from the device's storage. */
export function useSessionPhase(): SessionPhase {
  const { authProvider } = useServices();
  const isRestored = useSessionStore((state) => state.isRestored);
  const user = useSessionStore((state) => state.user);
  const profile = useSessionStore((state) => state.saved.profile);

  useEffect(() => {
    if (!isRestored) void restoreSession(authProvider);
  }, [authProvider, isRestored]);

  if (!isRestored) return { name: 'restoring' };
  if (!user) return { name: 'signedOut' };
  return profile ? { name: 'member', user, profile } : { name: 'setup', user };
}
