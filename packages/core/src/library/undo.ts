import { isEqual, omit } from 'es-toolkit';
import type { Patch } from '../sync/index.ts';
import type { CellCombiner } from './cell.ts';
import { combineMemberCells, type MemberRecord } from './member-record.ts';
import { combineTitleCells, isInLibrary, type TitleRecord } from './title-record.ts';

/** The part of an action's context that an undo needs. `record` is absent for a member action. */
export interface UndoContext {
  record?: TitleRecord;
  memberRecord: MemberRecord;
  stamp: number;
}

const omitCell: CellCombiner = () => undefined;

// These compare values and not stamps, because an unsent edit can be restamped.
const pickEqualValue: CellCombiner = (left, right) =>
  isEqual(left?.value, right?.value) ? left : undefined;
const pickOtherValue: CellCombiner = (left, right) =>
  left?.value === null || isEqual(left?.value, right?.value) ? undefined : left;

function createCellReverter(stamp: number): CellCombiner {
  return (previous, patched) => patched && { value: previous?.value ?? null, stamp };
}

/** Whether the entry of `record` has a value that `patch` did not write. */
function hasOtherValues(record: TitleRecord, patch: TitleRecord): boolean {
  const otherCells = combineTitleCells(record, patch, pickOtherValue, omitCell);
  return Object.keys(omit(otherCells, ['title_key'])).length > 0;
}

function revertTitlePatch(
  previous: TitleRecord,
  patch: TitleRecord,
  current: TitleRecord,
  stamp: number,
): TitleRecord {
  const revertCell = createCellReverter(stamp);
  if (patch.removed_at) {
    const restoreCell: CellCombiner = (cell) => cell && { value: cell.value, stamp };
    return combineTitleCells(previous, patch, restoreCell, revertCell);
  }
  const unchangedCells = omit(combineTitleCells(patch, current, pickEqualValue), ['added_at']);
  const revertedCells = combineTitleCells(previous, unchangedCells, revertCell);
  const isAddUndone =
    isInLibrary(patch) && !isInLibrary(previous) && !hasOtherValues(current, patch);
  return isAddUndone ? { ...revertedCells, add_undone_at: stamp } : revertedCells;
}

/**
 * A new patch that restores the cells of `patch` to their values in `before`. Title cells that a
 * later edit or another device has written stay, and keep their entry in the library.
 */
export function createUndoPatch(before: UndoContext, patch: Patch, current: UndoContext): Patch {
  const { stamp } = current;
  const undoPatch: Patch = {};
  if (patch.title && before.record && current.record) {
    undoPatch.title = revertTitlePatch(before.record, patch.title, current.record, stamp);
  }
  if (patch.member) {
    const revertCell = createCellReverter(stamp);
    undoPatch.member = combineMemberCells(before.memberRecord, patch.member, revertCell);
  }
  return undoPatch;
}
