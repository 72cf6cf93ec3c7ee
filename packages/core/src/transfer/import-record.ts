import { z } from 'zod';
import { titleSummarySchema, type TitleType } from '../catalogue/index.ts';
import { createTextSchema, timestampSchema } from '../common/index.ts';
import { SERVER_KIND_LABELS } from '../media-servers/index.ts';
import { FILE_SOURCE_LABELS, fileSourceSchema, importItemSchema } from './import-item.ts';
import { IMPORT_LIMITS } from './limits.ts';

export const importSourceSchema = z.enum([...fileSourceSchema.options, 'plex', 'jellyfin']);
export type ImportSource = z.infer<typeof importSourceSchema>;

export const IMPORT_SOURCE_LABELS: Record<ImportSource, string> = {
  ...FILE_SOURCE_LABELS,
  ...SERVER_KIND_LABELS,
};

/** The member's answers in the preview. */
export const importOptionsSchema = z.object({
  are_rated_series_watched: z.boolean(),
  are_new_entries_private: z.boolean(),
  is_list_sharing_restored: z.boolean(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  are_rated_series_watched: false,
  are_new_entries_private: false,
  is_list_sharing_restored: false,
};

export const importOutcomeSchema = z.enum([
  'pending',
  'imported',
  'already_there',
  'needs_review',
  'skipped',
]);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

export const MAX_SKIP_TEXT_LENGTH = 300;

/** Rows that were skipped for the same reason. */
export const skipGroupSchema = z.object({
  reason: createTextSchema(MAX_SKIP_TEXT_LENGTH),
  row_count: z.int().min(1).max(IMPORT_LIMITS.rowCount),
  /** The file and line, or the title, of one of the rows. */
  example: createTextSchema(MAX_SKIP_TEXT_LENGTH),
});
export type SkipGroup = z.infer<typeof skipGroupSchema>;

export const importRecordSchema = z.object({
  id: z.int(),
  source: importSourceSchema,
  /** The name of the media server, while it is linked. */
  server_name: z.string().nullable(),
  /** `waiting` means that the catalogue is unavailable, and matching resumes by itself. */
  state: z.enum(['matching', 'waiting', 'complete']),
  created_at: timestampSchema,
  /** These add up to the rows of the files. */
  row_counts: z.record(importOutcomeSchema, z.int()),
  item_counts: z.record(importOutcomeSchema, z.int()),
  /** Episodes of imported series that have no number, and so no mark. */
  unnumbered_episode_count: z.int(),
});
export type ImportRecord = z.infer<typeof importRecordSchema>;

export const importReportSchema = importRecordSchema.extend({
  skip_groups: z.array(skipGroupSchema.extend({ row_count: z.int() })),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const reviewItemSchema = importItemSchema
  .pick({ type: true, title: true, year: true, authors: true, ids: true, rating: true })
  .extend({ id: z.int(), episode_count: z.int(), candidates: z.array(titleSummarySchema) });
export type ReviewItem = z.infer<typeof reviewItemSchema>;

/** Services disagree on what is a film and what is a series, but never on what is a book. */
export function canMatchType(item: Pick<ReviewItem, 'type'>, type: TitleType): boolean {
  return (item.type === 'book') === (type === 'book');
}
