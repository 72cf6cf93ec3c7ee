import { isInLibrary, type CellMap, type TitleRecord } from '@tracker/core/library';

function getCellValues<Value>(cells: CellMap<Value> = {}) {
  const pairs = Object.entries(cells).map(([key, { value }]) => [key, value]);
  return Object.fromEntries(pairs.filter(([, value]) => value !== null));
}

/** The values that an export of `record` must hold. */
export function getTitleValues(record: TitleRecord) {
  return {
    is_in_library: isInLibrary(record),
    added_at: record.added_at?.value ?? null,
    status: record.status?.value ?? null,
    rating: record.rating?.value ?? null,
    comment: record.comment?.value ?? null,
    reading_progress: record.reading_progress?.value ?? null,
    page_count: record.page_count?.value ?? null,
    marks: getCellValues(record.marks),
    viewings: getCellValues(record.viewings),
    is_private: record.is_private?.value ?? null,
    list_positions: getCellValues(record.list_positions),
  };
}
