import type { Edit } from './action.ts';
import type { CellCombiner } from './cell.ts';
import { combineMemberCells, type MemberRecord } from './member-record.ts';
import { combineTitleCells, isInLibrary, type TitleRecord } from './title-record.ts';

/** The records as they were before the edit. `record` is absent for a member action. */
export interface RecordsBeforeEdit {
  record?: TitleRecord;
  memberRecord: MemberRecord;
}

function createCellReverter(stamp: number): CellCombiner {
  return (previous, patched) => patched && { value: previous?.value ?? null, stamp };
}

function revertTitlePatch(previous: TitleRecord, patch: TitleRecord, stamp: number): TitleRecord {
  const revertCell = createCellReverter(stamp);
  if (patch.removed_at) {
    const restoreCell: CellCombiner = (cell) => cell && { value: cell.value, stamp };
    return combineTitleCells(previous, patch, restoreCell, revertCell);
  }
  if (isInLibrary(patch) && !isInLibrary(previous)) {
    const omitCell: CellCombiner = () => undefined;
    return { ...combineTitleCells(previous, patch, omitCell, revertCell), removed_at: stamp };
  }
  return combineTitleCells(previous, patch, revertCell);
}

/** A new edit, at `stamp`, that restores the previous value of every cell that `edit` changed. */
export function createUndoEdit(before: RecordsBeforeEdit, edit: Edit, stamp: number): Edit {
  const undoEdit: Edit = {};
  if (edit.titlePatch && before.record) {
    undoEdit.titlePatch = revertTitlePatch(before.record, edit.titlePatch, stamp);
  }
  if (edit.memberPatch) {
    const revertCell = createCellReverter(stamp);
    undoEdit.memberPatch = combineMemberCells(before.memberRecord, edit.memberPatch, revertCell);
  }
  return undoEdit;
}
