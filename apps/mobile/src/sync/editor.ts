import { titleSummarySchema, type TitleSummary, type TrackedTitle } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import { createUndoPatch, type MemberAction, type TitleAction } from '@tracker/core/library';
import {
  createMemberActionContext,
  createTitleActionContext,
  isTitleRecordWithinLimits,
  patchSchema,
  type ActionTime,
  type Patch,
} from '@tracker/core/sync';
import { noop } from 'es-toolkit';
import type { LocalLibrary } from './local-library.ts';

export type UndoEdit = () => void;

/** Each edit is shown and saved at once, and sent when there is a connection. */
export interface LibraryEditor {
  editTitle: (title: TitleSummary | TrackedTitle, action: TitleAction) => UndoEdit;
  editMember: (action: MemberAction) => UndoEdit;
  /** The edit takes effect only if the app is killed before the returned function cancels it. */
  deferTitleEdit: (title: TrackedTitle, action: TitleAction) => () => void;
}

interface EditorOptions {
  getToday: () => LocalDate;
  onEdit: () => void;
  onRefusal: () => void;
}

export function createEditor(library: LocalLibrary, options: EditorOptions): LibraryEditor {
  const { store, replica, clock } = library;

  function getActionTime(): ActionTime {
    return { now: clock.getNow(), today: options.getToday() };
  }

  /** An action sees the schedule that its screen shows, or else the one on the device. */
  function resolveTitle(title: TitleSummary | TrackedTitle): TrackedTitle {
    const schedule =
      'schedule' in title && title.schedule.length > 0
        ? title.schedule
        : (replica.getTitle(title.id)?.schedule ?? []);
    // Parsing drops the extra fields of title details, such as the synopsis.
    return { ...titleSummarySchema.parse(title), schedule };
  }

  /** Returns the key of the queued edit, or null if `actionPatch` is empty or not allowed. */
  function queueEdit(actionPatch: Patch, stamp: number, title?: TrackedTitle): string | null {
    if (!actionPatch.title && !actionPatch.member) return null;
    const patch = patchSchema.safeParse(actionPatch).data;
    // Checked here as well as on the server, so that no stored patch is unreadable or unsendable.
    if (!patch || (patch.title && !isTitleRecordWithinLimits(patch.title))) {
      options.onRefusal();
      return null;
    }
    const key = library.queuePatch(patch, stamp, title);
    options.onEdit();
    return key;
  }

  function editTitle(title: TitleSummary | TrackedTitle, action: TitleAction): UndoEdit {
    const context = createTitleActionContext(
      store.getState(),
      resolveTitle(title),
      getActionTime(),
    );
    const patch = action(context);
    const key = queueEdit(patch, context.stamp, context.title);
    if (!key) return noop;
    return () => {
      if (library.withdrawEdit(key)) return;
      editTitle(title, (currentContext) => createUndoPatch(context, patch, currentContext));
    };
  }

  function editMember(action: MemberAction): UndoEdit {
    const context = createMemberActionContext(store.getState(), getActionTime());
    const patch = action(context);
    const key = queueEdit(patch, context.stamp);
    if (!key) return noop;
    return () => {
      if (library.withdrawEdit(key)) return;
      editMember((currentContext) => createUndoPatch(context, patch, currentContext));
    };
  }

  function deferTitleEdit(title: TrackedTitle, action: TitleAction): () => void {
    const context = createTitleActionContext(store.getState(), title, getActionTime());
    return library.deferPatch(action(context), context.stamp);
  }

  return { editTitle, editMember, deferTitleEdit };
}
