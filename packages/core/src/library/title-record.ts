import { isUndefined, omitBy } from 'es-toolkit';
import { z } from 'zod';
import { titleKeySchema } from '../catalogue/index.ts';
import { createTextSchema, localDateSchema, timestampSchema } from '../common/index.ts';
import { combineCellMaps, createCellSchema, type Cell, type CellCombiner } from './cell.ts';
import { episodeKeySchema } from './episode.ts';
import { listIdSchema } from './member-record.ts';

export const MIN_RATING = 1;
export const MAX_RATING = 10;
export const MAX_COMMENT_LENGTH = 2_000;
export const MAX_VIEWING_NOTE_LENGTH = 20_000;
export const MAX_PAGE_COUNT = 100_000;

export const STATUSES = ['watchlist', 'in_progress', 'done', 'paused', 'dropped'] as const;
export const statusSchema = z.enum(STATUSES);
export type Status = z.infer<typeof statusSchema>;

export const ratingSchema = z
  .number()
  .min(MIN_RATING)
  .max(MAX_RATING)
  .refine((rating) => Number(rating.toFixed(1)) === rating, 'Use at most one decimal place');

/** The value of a mark whose episode was watched on an unknown date. */
export const UNKNOWN_DATE = 'unknown';

export const statusValueSchema = z.object({
  /** What the member last chose. Read the effective status with `getStatus`. */
  choice: statusSchema,
  finished_at: timestampSchema.nullable(),
});

export const commentSchema = z.object({
  text: createTextSchema(MAX_COMMENT_LENGTH).min(1),
  is_spoiler: z.boolean(),
});
export type EntryComment = z.infer<typeof commentSchema>;

export const readingProgressSchema = z.discriminatedUnion('unit', [
  z.object({ unit: z.literal('page'), amount: z.int().min(0).max(MAX_PAGE_COUNT) }),
  z.object({ unit: z.literal('percent'), amount: z.int().min(0).max(100) }),
]);
export type ReadingProgress = z.infer<typeof readingProgressSchema>;

/** One diary row. Its note is never shown to friends. */
export const viewingSchema = z.object({
  viewed_on: localDateSchema.nullable(),
  rating: ratingSchema.nullable(),
  note: createTextSchema(MAX_VIEWING_NOTE_LENGTH).min(1).nullable(),
});
export type Viewing = z.infer<typeof viewingSchema>;

/** A uuid, or a date for a viewing that two devices must log only once. */
export const viewingIdSchema = z.string().regex(/^[0-9a-f-]{1,36}$/, 'Expected a uuid or a date');

/** All that one member has stored about one title. A patch has the same shape. */
export const titleRecordSchema = z.object({
  title_key: titleKeySchema,
  /** The stamp of the latest removal. */
  removed_at: timestampSchema.min(1).optional(),
  /** The stamp of the latest undo of an add. Unlike a removal, it drops only `added_at`. */
  add_undone_at: timestampSchema.min(1).optional(),
  /** Present exactly when the title is in the library. */
  added_at: createCellSchema(timestampSchema).optional(),
  status: createCellSchema(statusValueSchema).optional(),
  rating: createCellSchema(ratingSchema).optional(),
  comment: createCellSchema(commentSchema).optional(),
  reading_progress: createCellSchema(readingProgressSchema).optional(),
  /** The member's correction of the catalogue's page count. */
  page_count: createCellSchema(z.int().min(1).max(MAX_PAGE_COUNT)).optional(),
  /** The local date on which each episode was watched. */
  marks: z
    .record(episodeKeySchema, createCellSchema(z.union([localDateSchema, z.literal(UNKNOWN_DATE)])))
    .optional(),
  viewings: z.record(viewingIdSchema, createCellSchema(viewingSchema)).optional(),
  is_private: createCellSchema(z.boolean()).optional(),
  /** The title's sort position in each list, by list id. */
  list_positions: z.record(listIdSchema, createCellSchema(z.number())).optional(),
});
export type TitleRecord = z.infer<typeof titleRecordSchema>;

/** The fields of a record that hold a cell or a map of cells. */
export type TitleCellField = Exclude<
  keyof TitleRecord,
  'title_key' | 'removed_at' | 'add_undone_at'
>;

/**
 * Combines two records cell by cell, without `removed_at` and `add_undone_at`.
 * `combinePersistent` applies to the cells that outlive a removal.
 */
export function combineTitleCells(
  left: TitleRecord,
  right: TitleRecord,
  combine: CellCombiner,
  combinePersistent: CellCombiner = combine,
): TitleRecord {
  const cells = {
    added_at: combine(left.added_at, right.added_at),
    status: combine(left.status, right.status),
    rating: combine(left.rating, right.rating),
    comment: combine(left.comment, right.comment),
    reading_progress: combine(left.reading_progress, right.reading_progress),
    page_count: combine(left.page_count, right.page_count),
    marks: combineCellMaps(left.marks, right.marks, combine),
    viewings: combineCellMaps(left.viewings, right.viewings, combine),
    is_private: combinePersistent(left.is_private, right.is_private),
    list_positions: combineCellMaps(left.list_positions, right.list_positions, combinePersistent),
  } satisfies Record<TitleCellField, unknown>;
  return { title_key: left.title_key, ...omitBy(cells, isUndefined) };
}

export function isInLibrary(record: TitleRecord | undefined): boolean {
  return record?.added_at !== undefined;
}

/** The cells with a value that only an entry in the library can have. */
export function listEntryCells(record: Pick<TitleRecord, TitleCellField>): Cell<unknown>[] {
  const { status, rating, comment, reading_progress, marks = {}, viewings = {} } = record;
  return [
    status,
    rating,
    comment,
    reading_progress,
    ...Object.values(marks),
    ...Object.values(viewings),
  ]
    .filter((cell) => cell !== undefined)
    .filter((cell) => cell.value !== null);
}
