import type { CellMap } from './cell.ts';
import type { TitleRecord } from './title-record.ts';

/** What removing an entry deletes. */
export interface RemovalSummary {
  hasRating: boolean;
  hasComment: boolean;
  markCount: number;
  viewingCount: number;
  noteCount: number;
}

function listCellValues<Value>(cells: CellMap<Value> = {}): Value[] {
  return Object.values(cells).flatMap(({ value }) => (value === null ? [] : [value]));
}

export function summarizeRemoval(record: TitleRecord): RemovalSummary {
  const viewings = listCellValues(record.viewings);
  return {
    hasRating: Boolean(record.rating?.value),
    hasComment: Boolean(record.comment?.value),
    markCount: listCellValues(record.marks).length,
    viewingCount: viewings.length,
    noteCount: viewings.filter(({ note }) => note !== null).length,
  };
}

/** True when the removal deletes written text, marks or several viewings. */
export function needsRemovalConfirmation(summary: RemovalSummary): boolean {
  const { hasComment, noteCount, markCount, viewingCount } = summary;
  return hasComment || noteCount > 0 || markCount > 0 || viewingCount > 1;
}
