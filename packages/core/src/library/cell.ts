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

type CellSchema<Value> = z.ZodObject<{
  value: z.ZodType<Value | null, Value | null>;
  stamp: z.ZodInt;
  source: z.ZodOptional<z.ZodInt32>;
}>;

export function createCellSchema<Value>(valueSchema: z.ZodType<Value, Value>): CellSchema<Value> {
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
  function addCell(key: string, cell: Cell<Value> | undefined): void {
    if (!cell) return;
    combined ??= {};
    combined[key] = cell;
  }
  for (const key in left) addCell(key, combine(left[key], right?.[key]));
  for (const key in right) {
    if (!left?.[key]) addCell(key, combine(undefined, right[key]));
  }
  return combined;
}
