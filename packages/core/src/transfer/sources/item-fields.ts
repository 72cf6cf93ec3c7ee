import type { LocalDate } from '../../common/index.ts';
import type { Status, Viewing } from '../../library/index.ts';
import { SkipRowError } from '../files/import-error.ts';
import type { TableRow } from '../files/table.ts';
import type { ImportItem } from '../import-item.ts';
import { IMPORT_LIMITS } from '../limits.ts';
import { getEarlierDate, isFurtherStatus } from '../precedence.ts';
import { convertHtmlToText, hasSpoilerTag } from '../text.ts';

export const EPISODE_RATING_REASON = 'Ratings of single episodes and seasons are not kept';

export function raiseStatus(item: ImportItem, status: Status): void {
  if (isFurtherStatus(status, item.status)) item.status = status;
}

export function lowerAddedDate(item: ImportItem, date: LocalDate | null): void {
  item.added_on = getEarlierDate(item.added_on, date);
}

/** Returns the item's viewing on `date`, and adds it if there is none. */
export function ensureViewing(item: ImportItem, date: LocalDate | null): Viewing {
  const existingViewing = item.viewings.find(({ viewed_on }) => viewed_on === date);
  if (existingViewing) return existingViewing;
  if (item.viewings.length >= IMPORT_LIMITS.viewingsPerTitle) {
    throw new SkipRowError('This title has more viewings than an import takes');
  }
  const viewing: Viewing = { viewed_on: date, rating: null, note: null };
  item.viewings.push(viewing);
  return viewing;
}

/** Adds undated viewings for a source that counts rewatches and dates only some of them. */
export function padViewings(item: ImportItem, viewingCount: number): void {
  while (item.viewings.length < Math.min(viewingCount, IMPORT_LIMITS.viewingsPerTitle)) {
    item.viewings.push({ viewed_on: null, rating: null, note: null });
  }
}

export function createReview(
  html: string,
  viewedOn: LocalDate | null,
  isSpoiler = false,
): ImportItem['review'] {
  const text = convertHtmlToText(html);
  if (text === '') return null;
  return { text, is_spoiler: isSpoiler || hasSpoilerTag(html), viewed_on: viewedOn };
}

/** The latest review is the item's. An earlier one becomes the note of its viewing. */
export function addReview(item: ImportItem, review: NonNullable<ImportItem['review']>): void {
  const previousReview = item.review;
  const isLatest = (review.viewed_on ?? '') >= (previousReview?.viewed_on ?? '');
  if (isLatest) item.review = review;
  if (!previousReview || previousReview.text === review.text) return;
  const { text, viewed_on } = isLatest ? previousReview : review;
  const viewing = ensureViewing(item, viewed_on);
  if (!viewing.note?.includes(text))
    viewing.note = viewing.note ? `${viewing.note}\n\n${text}` : text;
}

/** Converts a rating out of `scale` to one from 1 to 10. Zero means unrated. */
export function readRating(row: TableRow, column: string, scale: 5 | 10): number | null {
  const value = row.getDecimal(column);
  if (!value) return null;
  if (value < 0 || value > scale) throw row.createValueError(column, `a rating from 0 to ${scale}`);
  return Math.max(1, Math.round((value * 100) / scale) / 10);
}

export function readTitle(row: TableRow, column: string): string {
  const title = row.getText(column);
  if (title === '') throw new SkipRowError('The row has no title');
  return title;
}
