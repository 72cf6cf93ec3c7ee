import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../../platform/error-message.ts';
import { Dialog, ListRow, Notice, type IconName } from '../../../ui/index.ts';

interface ConfirmedActionRowProps {
  icon: IconName;
  label: string;
  /** What the action does, shown before it runs. */
  message: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<void>;
}

/** An action that cannot be undone. If it fails, the dialog stays open and shows the cause. */
export function ConfirmedActionRow({
  icon,
  label,
  message,
  isDestructive,
  onConfirm,
}: ConfirmedActionRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const action = useMutation({ mutationFn: onConfirm });

  function openDialog(): void {
    if (action.isError) action.reset();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon={icon} title={label} isDestructive={isDestructive} onPress={openDialog} />
      <Dialog
        isOpen={isOpen}
        title={`${label}?`}
        message={message}
        confirmLabel={label}
        isDestructive={isDestructive}
        isBusy={action.isPending}
        onConfirm={() => action.mutate()}
        // A request in flight cannot be cancelled, so the dialog waits for its result.
        onCancel={() => setIsOpen(action.isPending)}
      >
        {action.isError && (
          <Notice tone="danger" icon="circle-alert" message={getErrorMessage(action.error)} />
        )}
      </Dialog>
    </>
  );
}
