import {
  needsRemovalConfirmation,
  removeEntry,
  summarizeRemoval,
  type LibraryEntry,
  type RemovalSummary,
} from '@tracker/core/library';
import { compact } from 'es-toolkit';
import { useCallback, useState, type ReactElement } from 'react';
import { Dialog, formatCount, formatList } from '../../../ui/index.ts';
import { useUndoableEdit } from './edit-hooks.ts';

interface RemovalDialogProps {
  entry: LibraryEntry | undefined;
  onConfirm: (entry: LibraryEntry) => void;
  onCancel: () => void;
}

interface EntryRemoval {
  /** Removes at once with Undo, or opens the dialog when text or history would be deleted. */
  requestRemoval: (entry: LibraryEntry) => void;
  dialogProps: RemovalDialogProps;
}

export function useEntryRemoval(): EntryRemoval {
  const editWithUndo = useUndoableEdit();
  const [pendingEntry, setPendingEntry] = useState<LibraryEntry>();
  const completeRemoval = useCallback(
    ({ title }: LibraryEntry) => {
      setPendingEntry(undefined);
      editWithUndo(title, removeEntry, `${title.title} removed`);
    },
    [editWithUndo],
  );
  const requestRemoval = useCallback(
    (entry: LibraryEntry) => {
      if (needsRemovalConfirmation(summarizeRemoval(entry.record))) setPendingEntry(entry);
      else completeRemoval(entry);
    },
    [completeRemoval],
  );
  return {
    requestRemoval,
    dialogProps: {
      entry: pendingEntry,
      onConfirm: completeRemoval,
      onCancel: () => setPendingEntry(undefined),
    },
  };
}

function describeRemoval({
  hasRating,
  hasComment,
  markCount,
  viewingCount,
  noteCount,
}: RemovalSummary): string {
  const losses = compact([
    hasRating && 'your rating',
    hasComment && 'your comment',
    markCount > 0 && formatCount(markCount, 'watched episode'),
    viewingCount > 0 && formatCount(viewingCount, 'diary entry', 'diary entries'),
    noteCount > 0 && formatCount(noteCount, 'diary note'),
  ]);
  return `This also removes ${formatList(losses)}.`;
}

export function RemovalDialog({
  entry,
  onConfirm,
  onCancel,
}: RemovalDialogProps): ReactElement | null {
  if (!entry) return null;
  return (
    <Dialog
      isOpen
      isDestructive
      title={`Remove ${entry.title.title}?`}
      message={describeRemoval(summarizeRemoval(entry.record))}
      confirmLabel="Remove"
      onConfirm={() => onConfirm(entry)}
      onCancel={onCancel}
    />
  );
}
