/**
 * A page of title records as arrays, with stamps and watch dates as differences. Similar values
 * are then adjacent and short, so the page is small once compressed.
 */
import { z } from 'zod';
import { titleKeySchema, type TitleKey } from '../catalogue/index.ts';
import { timestampSchema } from '../common/index.ts';
import { titleRecordSchema, type Cell, type CellMap, type TitleRecord } from '../library/index.ts';
import { packDates, packedDateSchema, unpackDates } from './packed-dates.ts';

export const CELL_FIELDS = [
  'added_at',
  'status',
  'rating',
  'comment',
  'reading_progress',
  'page_count',
  'is_private',
] as const;
export const CELL_MAP_FIELDS = ['marks', 'viewings', 'list_positions'] as const;
const FIELDS = [...CELL_FIELDS, ...CELL_MAP_FIELDS];

export type CellField = (typeof CELL_FIELDS)[number];
export type CellMapField = (typeof CELL_MAP_FIELDS)[number];

/** The cells of one field in all records of a page. Each array has one element per cell. */
export interface CellColumns<Value> {
  record_indexes: number[];
  /** For a cell map only. */
  keys?: string[];
  values: (Value | null)[];
  stamps: number[];
  sources: (number | null)[];
}

/** A field is null when no record has a cell in it. */
export interface RecordColumns extends Record<
  CellField | CellMapField,
  CellColumns<unknown> | null
> {
  title_key: TitleKey[];
  removed_at: (number | null)[];
  add_undone_at: (number | null)[];
  marks: CellColumns<string> | null;
}

function createCellColumnsSchema<Value>(
  valueSchema: z.ZodType<Value | null>,
  keySchema?: z.ZodType<string>,
): z.ZodType<CellColumns<Value> | null> {
  const schema = z.object({
    record_indexes: z.array(z.int()).describe('Each minus the previous index'),
    values: z.array(valueSchema),
    stamps: z
      .array(z.int())
      .describe("Each minus its record's previous stamp, or else the array's"),
    sources: z.array(z.int().nullable()),
  });
  return (keySchema ? schema.extend({ keys: z.array(keySchema) }) : schema).nullable();
}

function createFieldSchema(field: CellField): z.ZodType<CellColumns<unknown> | null> {
  return createCellColumnsSchema<unknown>(titleRecordSchema.shape[field].unwrap().shape.value);
}

function createMapFieldSchema(field: CellMapField): z.ZodType<CellColumns<unknown> | null> {
  const { keyType, valueType } = titleRecordSchema.shape[field].unwrap();
  return createCellColumnsSchema<unknown>(valueType.shape.value, keyType);
}

export const packedRecordColumnsSchema = z.object({
  title_key: z.array(titleKeySchema),
  removed_at: z.array(timestampSchema.nullable()),
  add_undone_at: z.array(timestampSchema.nullable()),
  added_at: createFieldSchema('added_at'),
  status: createFieldSchema('status'),
  rating: createFieldSchema('rating'),
  comment: createFieldSchema('comment'),
  reading_progress: createFieldSchema('reading_progress'),
  page_count: createFieldSchema('page_count'),
  is_private: createFieldSchema('is_private'),
  marks: createCellColumnsSchema(packedDateSchema, titleRecordSchema.shape.marks.unwrap().keyType),
  viewings: createMapFieldSchema('viewings'),
  list_positions: createMapFieldSchema('list_positions'),
} satisfies Record<keyof TitleRecord, unknown>);
export type PackedRecordColumns = z.infer<typeof packedRecordColumnsSchema>;

/** Reads and updates `latestStamps`, which holds the previous stamp of each record. */
function packCellColumns(
  cells: CellColumns<unknown>,
  latestStamps: number[],
): CellColumns<unknown> {
  const indexDifferences: number[] = [];
  const stampDifferences: number[] = [];
  let previousIndex = 0;
  let previousStamp = 0;
  cells.stamps.forEach((stamp, cellIndex) => {
    const recordIndex = cells.record_indexes[cellIndex] ?? 0;
    indexDifferences.push(recordIndex - previousIndex);
    stampDifferences.push(stamp - (latestStamps[recordIndex] ?? previousStamp));
    previousIndex = recordIndex;
    previousStamp = stamp;
    latestStamps[recordIndex] = stamp;
  });
  return { ...cells, record_indexes: indexDifferences, stamps: stampDifferences };
}

/** The inverse of `packCellColumns`, one cell at a time. */
function visitPackedCells(
  cells: CellColumns<unknown> | null,
  latestStamps: number[],
  visitCell: (recordIndex: number, cell: Cell<unknown>, key: string) => void,
): void {
  let recordIndex = 0;
  let stamp = 0;
  cells?.stamps.forEach((stampDifference, cellIndex) => {
    recordIndex += cells.record_indexes[cellIndex] ?? 0;
    stamp = (latestStamps[recordIndex] ?? stamp) + stampDifference;
    latestStamps[recordIndex] = stamp;
    const value = cells.values[cellIndex];
    const source = cells.sources[cellIndex];
    const cell = source ? { value, stamp, source } : { value, stamp };
    visitCell(recordIndex, cell, cells.keys?.[cellIndex] ?? '');
  });
}

export function packRecordColumns({ marks, ...otherColumns }: RecordColumns): PackedRecordColumns {
  const columns: Record<CellField | CellMapField, CellColumns<unknown> | null> = {
    ...otherColumns,
    marks: marks && { ...marks, values: packDates(marks.values) },
  };
  const latestStamps: number[] = [];
  for (const field of FIELDS) columns[field] &&= packCellColumns(columns[field], latestStamps);
  return columns as PackedRecordColumns;
}

type UntypedRecord = Omit<TitleRecord, CellField | CellMapField> &
  Partial<Record<CellField, Cell<unknown>> & Record<CellMapField, CellMap<unknown>>>;

export function unpackRecordColumns({
  marks,
  ...otherColumns
}: PackedRecordColumns): TitleRecord[] {
  const columns = {
    ...otherColumns,
    marks: marks && { ...marks, values: unpackDates(marks.values) },
  };
  const records = columns.title_key.map((title_key, index): UntypedRecord => {
    const record: UntypedRecord = { title_key };
    const removedAt = columns.removed_at[index];
    const addUndoneAt = columns.add_undone_at[index];
    if (removedAt) record.removed_at = removedAt;
    if (addUndoneAt) record.add_undone_at = addUndoneAt;
    return record;
  });

  const latestStamps: number[] = [];
  for (const field of CELL_FIELDS) {
    visitPackedCells(columns[field], latestStamps, (recordIndex, cell) => {
      const record = records[recordIndex];
      if (record) record[field] = cell;
    });
  }
  for (const field of CELL_MAP_FIELDS) {
    visitPackedCells(columns[field], latestStamps, (recordIndex, cell, key) => {
      const record = records[recordIndex];
      if (record) (record[field] ??= {})[key] = cell;
    });
  }
  return records as TitleRecord[];
}
