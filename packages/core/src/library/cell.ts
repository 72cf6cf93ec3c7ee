import { z } from 'zod';
import { timestampSchema } from '../common/index.ts';

/** The unit of conflict resolution. A null value is a cleared cell. */
export interface Cell<Value> {
  value: Value | null;
  stamp: number;
  /** Identifies the import that wrote the cell. Absent on the member's own edits. */
  source?: number;
}

export type CellMap<Value> = Record<string, Cell<Value>>;

/** Member edits are stamped at or above this value and imports below it, so an edit always wins. */
export const MIN_MEMBER_STAMP = 1_000_000_000;

export function createCellSchema<Value>(
  valueSchema: z.ZodType<Value, Value>,
): z.ZodType<Cell<Value>, Cell<Value>> {
  return z.object({
    value: valueSchema.nullable(),
    stamp: timestampSchema.min(1),
    source: z.int32().positive().optional(),
  });
}

/** Computes one cell from the two cells at the same position in two records. */
export type CellCombiner = <Value>(
  left: Cell<Value> | undefined,
  right: Cell<Value> | undefined,
) => Cell<Value> | undefined;

/** Returns undefined in place of an empty map, so that equal records are deeply equal. */
export function combineCellMaps<Value>(
  left: CellMap<Value> | undefined,
  right: CellMap<Value> | undefined,
  combine: CellCombiner,
): CellMap<Value> | undefined {
  let combined: CellMap<Value> | undefined;
  for (const key of Object.keys({ ...left, ...right })) {
    const cell = combine(left?.[key], right?.[key]);
    if (cell) {
      combined ??= {};
      combined[key] = cell;
    }
  }
  return combined;
}
