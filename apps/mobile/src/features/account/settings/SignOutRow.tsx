import { useState, type ReactElement } from 'react';
import { Dialog, ListRow } from '../../../ui/index.ts';
import { useSession } from '../session/session-context.ts';
import { describeUnsentEdits, type UnsentEditsProps } from './unsent-edits.ts';

/** Works offline. Asks first only when edits are unsent. */
export function SignOutRow({ unsentEditCount }: UnsentEditsProps): ReactElement {
  const { endSession } = useSession();
  // Held while the dialog is open, so that its message does not change as edits are sent.
  const [warning, setWarning] = useState<string>();

  function signOut(): void {
    void endSession('signedOut');
  }

  function requestSignOut(): void {
    if (unsentEditCount > 0) setWarning(describeUnsentEdits(unsentEditCount));
    else signOut();
  }

  return (
    <>
      <ListRow icon="log-out" title="Sign out" onPress={requestSignOut} />
      {warning && (
        <Dialog
          isOpen
          title="Sign out?"
          message={warning}
          confirmLabel="Sign out"
          onConfirm={signOut}
          onCancel={() => setWarning(undefined)}
        />
      )}
    </>
  );
}
