import { isEqual } from 'es-toolkit';
import type { Cell, CellMap } from '../../library/index.ts';

/** Far below `MIN_MEMBER_STAMP`, so an edit that a device has not sent yet still wins. */
const FIRST_IMPORT_STAMP = 1;

/** Combines the value of an earlier import with that of the current one. */
export type ValueCombiner<Value> = (storedValue: Value, newValue: Value) => Value;

export function createImportedCell<Value>(value: Value | null, source: number): Cell<Value> {
  return { value, stamp: FIRST_IMPORT_STAMP, source };
}

export function isMemberCell(cell: Cell<unknown> | undefined): boolean {
  return cell !== undefined && cell.source === undefined;
}

/**
 * The cell to write, or undefined when `storedCell` stays. A cell that the member set or cleared
 * always stays. One from an earlier import changes only through `combineValues`.
 */
export function fillCell<Value>(
  storedCell: Cell<Value> | undefined,
  value: Value | null,
  source: number,
  combineValues?: ValueCombiner<Value>,
): Cell<Value> | undefined {
  if (value === null) return undefined;
  if (!storedCell) return createImportedCell(value, source);
  if (isMemberCell(storedCell) || storedCell.value === null || !combineValues) return undefined;
  const combinedValue = combineValues(storedCell.value, value);
  if (isEqual(combinedValue, storedCell.value)) return undefined;
  return { value: combinedValue, stamp: storedCell.stamp + 1, source };
}

/** Applies `fillCell` to each of `entries`, whose keys may repeat. Undefined when none is written. */
export function fillCellMap<Value>(
  storedCells: CellMap<Value> | undefined,
  entries: [string, Value][],
  source: number,
  combineValues?: ValueCombiner<Value>,
): CellMap<Value> | undefined {
  const cells: CellMap<Value> = {};
  for (const [key, value] of entries) {
    const cell = fillCell(cells[key] ?? storedCells?.[key], value, source, combineValues);
    if (cell) cells[key] = cell;
  }
  return Object.keys(cells).length > 0 ? cells : undefined;
}
