import { isPlainObject } from 'es-toolkit';
import type { Cell, CellCombiner } from './cell.ts';
import { combineMemberCells, type MemberRecord } from './member-record.ts';
import { combineTitleCells, type TitleRecord } from './title-record.ts';

/** Independent of key order, so that every device breaks a tie the same way. */
function getTieBreakKey({ value, source }: Cell<unknown>): string {
  return JSON.stringify([isPlainObject(value) ? Object.entries(value).sort() : value, source]);
}

const pickLatestCell: CellCombiner = (left, right) => {
  if (!left || !right) return left ?? right;
  if (left.stamp !== right.stamp) return left.stamp > right.stamp ? left : right;
  return getTieBreakKey(left) >= getTieBreakKey(right) ? left : right;
};

/** Commutative, associative and idempotent, so patches may arrive repeated and in any order. */
export function mergeTitleRecords(left: TitleRecord, right: TitleRecord): TitleRecord {
  const removedAt = Math.max(left.removed_at ?? 0, right.removed_at ?? 0);
  const pickCellAfterRemoval: CellCombiner = (leftCell, rightCell) => {
    const cell = pickLatestCell(leftCell, rightCell);
    return cell && cell.stamp > removedAt ? cell : undefined;
  };
  const merged = combineTitleCells(left, right, pickCellAfterRemoval, pickLatestCell);
  return removedAt > 0 ? { ...merged, removed_at: removedAt } : merged;
}

export function mergeMemberRecords(left: MemberRecord, right: MemberRecord): MemberRecord {
  return combineMemberCells(left, right, pickLatestCell);
}
