import type { TitleSummary } from '../catalogue/index.ts';
import {
  createEntryPatch,
  createFinishedCells,
  getStatusChoice,
  type LibraryEntry,
  type ReadingProgress,
  type TitleActionContext,
  type TitleRecord,
} from '../library/index.ts';
import type { Patch } from '../sync/index.ts';

interface Book {
  title: TitleSummary;
  record: TitleRecord;
}

/** Without a page count, only the unit that the member entered is known. */
export interface ReadingPosition {
  page: number | null;
  percent: number | null;
}

export interface ReadingUpdate extends Pick<ReadingProgress, 'unit' | 'amount'> {
  /** Null selects the catalogue's count. */
  pageCount: number | null;
}

/** The member's correction, or else the catalogue's count. */
export function getPageCount({ title, record }: Book): number | null {
  return record.page_count?.value ?? (title.page_count || null);
}

export function convertReadingProgress(
  { unit, amount }: ReadingProgress,
  pageCount: number | null,
): ReadingPosition {
  if (unit === 'percent') {
    return { page: pageCount && Math.floor((amount * pageCount) / 100), percent: amount };
  }
  // Another device can lower the page count below the stored page.
  const percent = pageCount && Math.min(100, Math.floor((100 * amount) / pageCount));
  return { page: amount, percent };
}

export function getReadingPosition(book: Book): ReadingPosition {
  const progress = book.record.reading_progress?.value ?? { unit: 'page', amount: 0 };
  return convertReadingProgress(progress, getPageCount(book));
}

export function isAtEnd(title: TitleSummary, { unit, amount, pageCount }: ReadingUpdate): boolean {
  const lastAmount = unit === 'percent' ? 100 : (pageCount ?? title.page_count);
  return amount > 0 && amount === lastAmount;
}

/** Sets the book to Reading, or finishes it when the update reaches its end. */
export function updateReading(context: TitleActionContext, update: ReadingUpdate): Patch {
  const { title, record, stamp } = context;
  const { unit, amount, pageCount } = update;
  const cells: Pick<TitleRecord, 'page_count' | 'status'> = {};

  const correction = pageCount === title.page_count ? null : pageCount;
  if (correction !== (record.page_count?.value ?? null)) {
    cells.page_count = { value: correction, stamp };
  }
  if (isAtEnd(title, update)) {
    return createEntryPatch(context, { ...cells, ...createFinishedCells(context) });
  }
  if (getStatusChoice(record) !== 'in_progress') {
    cells.status = { value: { choice: 'in_progress', finished_at: null }, stamp };
  }
  return createEntryPatch(context, {
    ...cells,
    reading_progress: { value: { unit, amount }, stamp },
  });
}

function getReadingStamp({ record }: LibraryEntry): number {
  return Math.max(record.status?.stamp ?? 0, record.reading_progress?.stamp ?? 0);
}

/** Most recently started or updated first. */
export function listBooksBeingRead(entries: readonly LibraryEntry[]): LibraryEntry[] {
  return entries
    .filter(({ title, status }) => title.type === 'book' && status === 'in_progress')
    .sort((left, right) => getReadingStamp(right) - getReadingStamp(left));
}
