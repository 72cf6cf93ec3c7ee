import { useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { PhaseRedirect } from './PhaseRedirect.tsx';
import { ProfileContext } from './session-context.ts';
import { useSessionPhase } from './session-phase.ts';
import {
  deleteLocalDataOfDeletedAccounts,
  setPendingLink,
  useSessionStore,
  type LocalDataDeleter,
} from './session-store.ts';
import { SessionProvider } from './SessionProvider.tsx';

// The app starts at `/`, which must not replace a link that was saved before a restart.
const UNSAVED_PATHS = ['/', '/welcome', '/setup'];

interface MemberGuardProps {
  /** Run after `children` have unmounted, when the account was deleted on any device. */
  localDataDeleters: LocalDataDeleter[];
  children: ReactNode;
}

function PendingLinkRecorder(): null {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const queryEntries = Object.entries(useGlobalSearchParams<Record<string, string>>()).filter(
    ([name]) => !segments.includes(`[${name}]`),
  );
  const query = new URLSearchParams(queryEntries).toString();

  useEffect(() => {
    if (!UNSAVED_PATHS.includes(pathname))
      setPendingLink(query ? `${pathname}?${query}` : pathname);
  }, [pathname, query]);
  return null;
}

/** Renders `children` for a member. Anyone else returns to the opened link once they are one. */
export function MemberGuard({
  localDataDeleters,
  children,
}: MemberGuardProps): ReactElement | null {
  const phase = useSessionPhase();
  // The screen where a session ended is not a link for the next account to follow.
  const [hasShownMember, setHasShownMember] = useState(false);
  if (phase.name === 'member' && !hasShownMember) setHasShownMember(true);

  const deletedAccountCount = useSessionStore((state) => state.saved.deleted_user_ids.length);
  const deleteLocalData = useEffectEvent(() => deleteLocalDataOfDeletedAccounts(localDataDeleters));
  useEffect(() => {
    if (deletedAccountCount > 0) void deleteLocalData();
  }, [deletedAccountCount]);

  if (phase.name === 'restoring') return null;
  if (phase.name !== 'member') {
    return (
      <>
        {!hasShownMember && <PendingLinkRecorder />}
        <PhaseRedirect phase={phase} />
      </>
    );
  }
  return (
    <SessionProvider key={phase.user.token} user={phase.user}>
      <ProfileContext value={phase.profile}>{children}</ProfileContext>
    </SessionProvider>
  );
}
