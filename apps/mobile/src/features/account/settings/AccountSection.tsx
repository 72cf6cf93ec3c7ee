import { deleteAccountRoute, deleteAllSessionsRoute } from '@tracker/core/account';
import { MINUTE_MS } from '@tracker/core/common';
import type { ReactElement } from 'react';
import { useApi } from '../../../platform/api-context.ts';
import { Card, Section } from '../../../ui/index.ts';
import { useSession } from '../session/session-context.ts';
import { ConfirmedActionRow } from './ConfirmedActionRow.tsx';
import { SignOutRow } from './SignOutRow.tsx';
import { describeUnsentEdits, type UnsentEditsProps } from './unsent-edits.ts';

// A large library takes longer to delete than the default timeout allows.
const DELETION_TIMEOUT_MS = MINUTE_MS;

export function AccountSection({ unsentEditCount }: UnsentEditsProps): ReactElement {
  const api = useApi();
  const { email, endSession } = useSession();
  const unsentEditsNote =
    unsentEditCount > 0
      ? describeUnsentEdits(unsentEditCount)
      : 'Each one keeps its unsent edits until you sign in there again.';

  async function signOutEverywhere(): Promise<void> {
    await api.callRoute(deleteAllSessionsRoute, {});
    await endSession('signedOutEverywhere');
  }

  async function deleteAccount(): Promise<void> {
    await api.callRoute(deleteAccountRoute, {}, { timeoutMs: DELETION_TIMEOUT_MS });
    await endSession('deleted');
  }

  return (
    <Section title="Account" subtitle={email}>
      <Card variant="rows">
        <SignOutRow unsentEditCount={unsentEditCount} />
        <ConfirmedActionRow
          icon="monitor-smartphone"
          label="Sign out everywhere"
          message={`This signs out all your devices, including this one. ${unsentEditsNote}`}
          onConfirm={signOutEverywhere}
        />
        <ConfirmedActionRow
          icon="trash"
          label="Delete account"
          message="This deletes your profile, photo, library, ratings, comments, lists, friendships and server links, from all your signed-in devices too. It cannot be undone."
          isDestructive
          onConfirm={deleteAccount}
        />
      </Card>
    </Section>
  );
}
