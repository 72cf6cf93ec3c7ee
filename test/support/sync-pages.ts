import type { TrackedTitle } from '@tracker/core/catalogue';
import type { Cell, TitleRecord } from '@tracker/core/library';
import {
  CELL_FIELDS,
  CELL_MAP_FIELDS,
  packRecordColumns,
  packTitleColumns,
  TITLE_FIELDS,
  type CellColumns,
  type PackedTitleColumns,
  type RecordColumns,
  type SyncReply,
  type TitleColumns,
} from '@tracker/core/sync';

interface CellRow extends Cell<unknown> {
  recordIndex: number;
}

function createCellColumns(rows: CellRow[]): CellColumns<unknown> {
  return {
    record_indexes: rows.map((row) => row.recordIndex),
    values: rows.map((row) => row.value),
    stamps: rows.map((row) => row.stamp),
    sources: rows.map((row) => row.source ?? null),
  };
}

export function packTitles(titles: TrackedTitle[]): PackedTitleColumns {
  const columns = TITLE_FIELDS.map((field) => [field, titles.map((title) => title[field])]);
  return packTitleColumns(Object.fromEntries(columns) as TitleColumns);
}

/** The `records` and `titles` of a reply to POST /sync, for tests that run no server. */
export function packPage(
  records: TitleRecord[],
  titles: TrackedTitle[],
): Pick<SyncReply, 'records' | 'titles'> {
  const cellColumns = CELL_FIELDS.map((field) => {
    const rows = records.flatMap(({ [field]: cell }, recordIndex): CellRow[] =>
      cell ? [{ ...cell, recordIndex }] : [],
    );
    return [field, createCellColumns(rows)];
  });
  const cellMapColumns = CELL_MAP_FIELDS.map((field) => {
    const rows = records.flatMap((record, recordIndex) =>
      Object.entries<Cell<unknown>>(record[field] ?? {}).map(([key, cell]) => ({
        ...cell,
        key,
        recordIndex,
      })),
    );
    return [field, { ...createCellColumns(rows), keys: rows.map((row) => row.key) }];
  });
  const columns: RecordColumns = {
    title_key: records.map((record) => record.title_key),
    removed_at: records.map((record) => record.removed_at ?? null),
    add_undone_at: records.map((record) => record.add_undone_at ?? null),
    ...Object.fromEntries([...cellColumns, ...cellMapColumns]),
  };
  return { records: packRecordColumns(columns), titles: packTitles(titles) };
}
