import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { PendingLinkRecorder } from './PendingLinkRecorder.tsx';
import { PhaseRedirect } from './PhaseRedirect.tsx';
import { ProfileContext } from './session-context.ts';
import { useSessionPhase } from './session-phase.ts';
import {
  deleteLocalDataOfDeletedAccounts,
  useSessionStore,
  type LocalDataDeleter,
} from './session-store.ts';
import { SessionProvider } from './SessionProvider.tsx';

interface MemberGuardProps {
  /** Run after `children` have unmounted, when the account was deleted on any device. */
  localDataDeleters: LocalDataDeleter[];
  children: ReactNode;
}

/** Renders `children` for a member. Anyone else returns to the opened link once they are one. */
export function MemberGuard({ localDataDeleters, children }: MemberGuardProps): ReactElement {
  const phase = useSessionPhase();
  // The screen where a session ended is not a link for the next account to follow.
  const [hasShownMember, setHasShownMember] = useState(false);
  if (phase.name === 'member' && !hasShownMember) setHasShownMember(true);

  const deletedAccountCount = useSessionStore((state) => state.saved.deleted_user_ids.length);
  const deleteLocalData = useEffectEvent(() => deleteLocalDataOfDeletedAccounts(localDataDeleters));
  useEffect(() => {
    if (deletedAccountCount > 0) void deleteLocalData();
  }, [deletedAccountCount]);

  if (phase.name !== 'member') {
    return (
      <>
        {!hasShownMember && <PendingLinkRecorder shouldSave={phase.name !== 'restoring'} />}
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
