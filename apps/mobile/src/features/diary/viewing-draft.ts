import type { TrackedTitle } from '@tracker/core/catalogue';
import {
  commitViewingDraft,
  deleteViewing,
  getMaxNoteLength,
  getViewingDateError,
  saveViewingDraft,
} from '@tracker/core/diary';
import type { TitleAction, Viewing } from '@tracker/core/library';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAutosave } from '../../platform/autosave.ts';
import { useUndoableEdit } from '../library/index.ts';
import { useLibraryEditor, useTitleRecord, useToday } from '../sync/index.ts';

interface ViewingDraft {
  viewing: Viewing;
  isStored: boolean;
  hasValidDate: boolean;
  maxNoteLength: number;
  changeViewing: (changes: Partial<Viewing>) => void;
  saveNow: () => void;
  deleteNow: () => void;
}

/**
 * Every change is saved after a pause, or at once when the sheet or the app closes. The title's
 * status and rating follow on unmount, when the date is final, or at the next start if the app is
 * killed first.
 */
export function useViewingDraft(title: TrackedTitle, viewingId: string): ViewingDraft {
  const today = useToday();
  const { editTitle, deferTitleEdit } = useLibraryEditor();
  const editWithUndo = useUndoableEdit();
  const cells = useTitleRecord(title.id, (record) => record.viewings);
  const storedViewing = cells?.[viewingId]?.value;
  const baseViewing = storedViewing ?? { viewed_on: today, rating: null, note: null };
  // Holding only the changes lets the other fields follow edits from another device.
  const [changes, setChanges] = useState<Partial<Viewing>>({});
  const viewing = { ...baseViewing, ...changes };
  const [initialViewing] = useState(storedViewing ?? null);
  const commitAction: TitleAction = (context) =>
    commitViewingDraft(context, viewingId, initialViewing);
  /** Null until the first save. */
  const cancelDeferredCommit = useRef<(() => void) | null>(null);

  const scheduleSave = useAutosave((latestChanges: Partial<Viewing>) => {
    const draft = { ...baseViewing, ...latestChanges };
    // An invalid date must not prevent the note from being saved.
    if (getViewingDateError(draft.viewed_on, today)) draft.viewed_on = baseViewing.viewed_on;
    editTitle(title, (context) => saveViewingDraft(context, viewingId, draft));
    const cancelPreviousCommit = cancelDeferredCommit.current;
    cancelDeferredCommit.current = deferTitleEdit(title, commitAction);
    cancelPreviousCommit?.();
  });

  const commitDraft = useEffectEvent(() => {
    scheduleSave.flush();
    if (!cancelDeferredCommit.current) return;
    editTitle(title, commitAction);
    cancelDeferredCommit.current();
  });
  useEffect(() => () => commitDraft(), []);

  return {
    viewing,
    isStored: Boolean(storedViewing),
    hasValidDate: !getViewingDateError(viewing.viewed_on, today),
    maxNoteLength: getMaxNoteLength(cells, viewingId),
    changeViewing(newChanges) {
      const nextChanges = { ...changes, ...newChanges };
      setChanges(nextChanges);
      scheduleSave(nextChanges);
    },
    saveNow() {
      if (!storedViewing) scheduleSave(changes);
      scheduleSave.flush();
    },
    deleteNow() {
      // Flushed first, so that Undo restores the latest text.
      scheduleSave.flush();
      editWithUndo(title, (context) => deleteViewing(context, viewingId), 'Diary entry deleted');
    },
  };
}
