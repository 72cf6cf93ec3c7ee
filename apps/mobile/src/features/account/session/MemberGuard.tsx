import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { PendingLinkRecorder } from './PendingLinkRecorder.tsx';
import { PhaseRedirect } from './PhaseRedirect.tsx';
import { ProfileContext } from './session-context.ts';
import { useSessionPhase } from './session-phase.ts';
import {
  deleteQueuedLocalData,
  useSessionStore,
  type DeletionQueue,
  type LocalDataDeleter,
} from './session-store.ts';
import { SessionProvider } from './SessionProvider.tsx';

interface MemberGuardProps {
  /** Run after `children` have unmounted, when the member has signed out or the account is deleted. */
  localDataDeleters: LocalDataDeleter[];
  /** Runs only when the account is deleted. */
  deleteUnsentEdits: LocalDataDeleter;
  children: ReactNode;
}

function useLocalDataDeletion(queue: DeletionQueue, deleters: LocalDataDeleter[]): void {
  const queueLength = useSessionStore((state) => state.saved[queue].length);
  const deleteLocalData = useEffectEvent(() => deleteQueuedLocalData(queue, deleters));
  useEffect(() => {
    if (queueLength > 0) void deleteLocalData();
  }, [queueLength]);
}

/** Renders `children` for a member. Anyone else returns to the opened link once they are one. */
export function MemberGuard({
  localDataDeleters,
  deleteUnsentEdits,
  children,
}: MemberGuardProps): ReactElement {
  const phase = useSessionPhase();
  // The screen where a session ended is not a link for the next account to follow.
  const [hasShownMember, setHasShownMember] = useState(false);
  if (phase.name === 'member' && !hasShownMember) setHasShownMember(true);

  useLocalDataDeletion('signed_out_user_ids', localDataDeleters);
  useLocalDataDeletion('deleted_user_ids', [...localDataDeleters, deleteUnsentEdits]);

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
