import { isPlainObject, minBy, omit } from 'es-toolkit';
import { MIN_MEMBER_STAMP, type Cell, type CellCombiner } from './cell.ts';
import { combineMemberCells, type MemberRecord } from './member-record.ts';
import { combineTitleCells, listEntryCells, type TitleRecord } from './title-record.ts';

/** Independent of key order, so that every device breaks a tie the same way. */
function getTieBreakKey({ value, source }: Cell<unknown>): string {
  return JSON.stringify([isPlainObject(value) ? Object.entries(value).sort() : value, source]);
}

const pickLatestCell: CellCombiner = (left, right) => {
  if (!left || !right) return left ?? right;
  if (left.stamp !== right.stamp) return left.stamp > right.stamp ? left : right;
  return getTieBreakKey(left) >= getTieBreakKey(right) ? left : right;
};

/**
 * The undone add has overwritten any earlier `added_at`. If another device or an import has written
 * a value, the entry stays, and dates from the first such value.
 */
function applyAddUndo(record: TitleRecord, undoneAt: number): TitleRecord {
  const undoneRecord = { ...record, add_undone_at: undoneAt };
  if (record.added_at && record.added_at.stamp > undoneAt) return undoneRecord;
  const firstCell = minBy(listEntryCells(record), ({ stamp }) => stamp);
  if (!firstCell) return omit(undoneRecord, ['added_at']);
  const addedAt = firstCell.stamp >= MIN_MEMBER_STAMP ? firstCell.stamp : null;
  return { ...undoneRecord, added_at: { value: addedAt, stamp: undoneAt } };
}

/** Commutative, associative and idempotent, so patches may arrive repeated and in any order. */
export function mergeTitleRecords(left: TitleRecord, right: TitleRecord): TitleRecord {
  const removedAt = Math.max(left.removed_at ?? 0, right.removed_at ?? 0);
  const pickCellAfterRemoval: CellCombiner = (leftCell, rightCell) => {
    const cell = pickLatestCell(leftCell, rightCell);
    return cell && cell.stamp > removedAt ? cell : undefined;
  };
  const merged = combineTitleCells(left, right, pickCellAfterRemoval, pickLatestCell);
  if (removedAt > 0) merged.removed_at = removedAt;
  const undoneAt = Math.max(left.add_undone_at ?? 0, right.add_undone_at ?? 0);
  return undoneAt > removedAt ? applyAddUndo(merged, undoneAt) : merged;
}

export function mergeMemberRecords(left: MemberRecord, right: MemberRecord): MemberRecord {
  return combineMemberCells(left, right, pickLatestCell);
}
