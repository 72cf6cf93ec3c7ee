import { MediaServerError } from './server-error.ts';
import { retryWhenUnavailable } from './server-request.ts';

export const PAGE_SIZE = 500;
export const PAGE_TIMEOUT_MS = 60_000;

export interface Page<Row> {
  rows: Row[];
  /** The length of the whole list, when the server reports it. */
  totalCount: number | null;
}

export type PageHandler<Row> = (page: Page<Row>) => void | Promise<void>;

/**
 * Passes each page's new rows to `onPage`. A server may return fewer rows than requested, omit
 * the total, or ignore paging and return the whole list each time.
 */
export async function readPages<Row>(
  fetchPage: (offset: number) => Promise<Page<Row>>,
  getRowId: (row: Row) => string,
  onPage: PageHandler<Row>,
): Promise<void> {
  const seenIds = new Set<string>();
  let offset = 0;
  while (true) {
    const { rows, totalCount } = await retryWhenUnavailable(() => fetchPage(offset));
    if (rows.length === 0) return;
    offset += rows.length;

    const newRows = rows.filter((row) => !seenIds.has(getRowId(row)));
    for (const row of newRows) seenIds.add(getRowId(row));
    if (newRows.length > 0) await onPage({ rows: newRows, totalCount });

    if (totalCount === null ? newRows.length === 0 : offset >= totalCount) return;
    // The server reports more rows but repeats a page, so the list cannot be completed.
    if (newRows.length === 0) throw new MediaServerError('unexpected_reply');
  }
}
