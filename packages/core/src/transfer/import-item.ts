import { z } from 'zod';
import { titleKeySchema, titleTypeSchema } from '../catalogue/index.ts';
import { createTextSchema, localDateSchema } from '../common/index.ts';
import {
  listIdSchema,
  MAX_VIEWING_NOTE_LENGTH,
  ratingSchema,
  statusSchema,
  viewingSchema,
} from '../library/index.ts';
import { titleValuesSchema } from './library-values.ts';
import { IMPORT_LIMITS } from './limits.ts';

export const FILE_SOURCE_LABELS = {
  letterboxd: 'Letterboxd',
  goodreads: 'Goodreads',
  storygraph: 'StoryGraph',
  imdb: 'IMDb',
  trakt: 'Trakt',
  tvtime: 'TV Time',
  movie_book_tracker: 'Movie Book Tracker',
} satisfies Record<FileSource, string>;

export const fileSourceSchema = z.enum([
  'letterboxd',
  'goodreads',
  'storygraph',
  'imdb',
  'trakt',
  'tvtime',
  'movie_book_tracker',
]);
export type FileSource = z.infer<typeof fileSourceSchema>;

export const MAX_NAME_LENGTH = 1_000;
export const MAX_NAME_COUNT = 10;

const nameSchema = createTextSchema(MAX_NAME_LENGTH);
const longTextSchema = createTextSchema(MAX_VIEWING_NOTE_LENGTH).min(1);
const numericIdSchema = z.int32().positive();
export const importedImdbIdSchema = z.string().regex(/^tt\d{5,10}$/);

/** An episode has numbers, an external id, or both. Only one with numbers can be marked. */
export const importEpisodeSchema = z.object({
  season: z.int().min(0).max(9_999).nullable(),
  episode: z.int().min(0).max(999_999).nullable(),
  tvdb_id: numericIdSchema.optional(),
  imdb_id: importedImdbIdSchema.optional(),
  watched_on: localDateSchema.nullable(),
});
export type ImportEpisode = z.infer<typeof importEpisodeSchema>;

/** All that one source says about one title. */
export const importItemSchema = z.object({
  type: titleTypeSchema,
  /** The title may be a film or a series: Letterboxd lists mini-series as films. */
  is_type_uncertain: z.boolean(),
  /**
   * The row names one episode and no series, as IMDb's do. `ids`, `title`, `year` and `rating`
   * describe the episode, and `alternative_titles` holds the possible titles of its series.
   */
  is_episode: z.boolean(),
  /** Empty when the source gives only an id. */
  title: nameSchema,
  alternative_titles: z.array(nameSchema).max(MAX_NAME_COUNT),
  /** For a book, the year of first publication, which can be negative. */
  year: z.int().min(-9_999).max(9_999).nullable(),
  authors: z.array(nameSchema).max(MAX_NAME_COUNT),
  ids: z.object({
    title_key: titleKeySchema.optional(),
    tmdb: numericIdSchema.optional(),
    imdb: importedImdbIdSchema.optional(),
    tvdb: numericIdSchema.optional(),
    isbns: z
      .array(z.string().regex(/^(?:\d{9}[\dX]|\d{13})$/))
      .max(4)
      .optional(),
  }),
  /** Null for a title that is only in lists and does not enter the library. */
  status: statusSchema.nullable(),
  rating: ratingSchema.nullable(),
  /** `viewed_on` identifies the viewing that the review is about. */
  review: z
    .object({
      text: longTextSchema,
      is_spoiler: z.boolean(),
      viewed_on: localDateSchema.nullable(),
    })
    .nullable(),
  private_notes: longTextSchema.nullable(),
  added_on: localDateSchema.nullable(),
  /** The latest dated viewing gives the finish date. */
  viewings: z.array(viewingSchema).max(IMPORT_LIMITS.viewingsPerTitle),
  episodes: z.array(importEpisodeSchema).max(IMPORT_LIMITS.episodesPerTitle),
  /** `list_id` is a key of `lists` in the import's `MemberValues`. */
  lists: z
    .array(z.object({ list_id: listIdSchema, position: z.int32() }))
    .max(IMPORT_LIMITS.listCount),
  /** Only from our own export. These exact values are applied instead of the fields above. */
  exported_values: titleValuesSchema.optional(),
  /** The number of file rows that the item stands for. */
  row_count: z.int().min(1).max(IMPORT_LIMITS.rowCount),
});
export type ImportItem = z.infer<typeof importItemSchema>;

export type ImportItemFields = Pick<ImportItem, 'type' | 'title'> & Partial<ImportItem>;

export function createImportItem(fields: ImportItemFields): ImportItem {
  const { type, title, ...otherFields } = fields;
  return {
    type,
    title,
    is_type_uncertain: false,
    is_episode: false,
    alternative_titles: [],
    year: null,
    authors: [],
    ids: {},
    status: null,
    rating: null,
    review: null,
    private_notes: null,
    added_on: null,
    viewings: [],
    episodes: [],
    lists: [],
    row_count: 1,
    ...otherFields,
  };
}

/** Whether the preview's question, "watched in full?", applies to `item`. */
export function isRatedSeriesWithoutEpisodes(item: ImportItem): boolean {
  return (
    item.type === 'series' &&
    item.rating !== null &&
    item.episodes.length === 0 &&
    item.status !== 'dropped' &&
    !item.exported_values
  );
}
