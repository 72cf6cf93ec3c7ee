import { useMutation } from '@tanstack/react-query';
import type { ServerLink } from '@tracker/core/media-servers';
import type { ReactElement } from 'react';
import { Dialog, showErrorToast, showToast } from '../../../ui/index.ts';
import { useServerManager } from '../contexts.ts';

interface RemoveServerDialogProps {
  link: ServerLink;
  onClose: () => void;
}

/** Asks first, because a deleted credential cannot be restored by Undo. */
export function RemoveServerDialog({ link, onClose }: RemoveServerDialogProps): ReactElement {
  const manager = useServerManager();
  const { mutate: removeLink, isPending } = useMutation({
    mutationFn: () => manager.removeLink(link),
    onError: showErrorToast,
    onSuccess() {
      onClose();
      showToast('Server removed');
    },
  });
  return (
    <Dialog
      isOpen
      isDestructive
      title={`Remove ${link.name}?`}
      message="Its titles will stop showing as on your servers, and its credentials will be deleted. Your library and the server itself stay as they are."
      confirmLabel="Remove"
      isBusy={isPending}
      onConfirm={() => removeLink()}
      onCancel={onClose}
    />
  );
}
