import { createContext, useState } from 'react';
import { Platform } from 'react-native';

export const IsInsideModalContext = createContext(false);

interface ModalDismissal {
  /** The modal must be closed while this is true. */
  isDismissing: boolean;
  runAfterDismissal: (action: () => void) => void;
  /** Pass it to the modal. */
  onDismiss: () => void;
}

/**
 * For an action that opens or closes another modal. iOS ignores that until this modal has left the
 * screen, so there the action waits. Elsewhere it runs at once.
 */
export function useModalDismissal(): ModalDismissal {
  const [pendingAction, setPendingAction] = useState<() => void>();
  return {
    isDismissing: pendingAction !== undefined,
    runAfterDismissal(action) {
      if (Platform.OS === 'ios') setPendingAction(() => action);
      else action();
    },
    onDismiss() {
      setPendingAction(undefined);
      pendingAction?.();
    },
  };
}
