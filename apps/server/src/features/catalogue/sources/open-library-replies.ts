import { createTitleKey } from '@tracker/core/catalogue';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { ListedTitle } from '../provider.ts';
import {
  createOptionalRowsSchema,
  createRowsSchema,
  optionalPositiveIntSchema,
  optionalTextSchema,
  textSchema,
  titleTextSchema,
} from './lenient-schemas.ts';
import { convertDescription } from './open-library-description.ts';
import { convertSubjects } from './open-library-genres.ts';

/** An anthology lists dozens. */
const MAX_BOOK_AUTHORS = 5;

const idSchema = z.string().regex(/^[A-Za-z0-9]{1,32}$/);

/** Reads a key such as `/works/OL45804W`, and gives its id. */
const keySchema = z
  .string()
  .transform((key) => key.slice(key.lastIndexOf('/') + 1))
  .pipe(idSchema);

/**
 * Reads a cover id, and gives its URL. Unlike covers by ISBN, these have no rate limit.
 * `default=false` makes a missing cover a 404 instead of a blank image.
 */
const coverUrlSchema = z
  .int()
  .positive()
  .transform((coverId) => `https://covers.openlibrary.org/b/id/${coverId}-L.jpg?default=false`);

const searchRowSchema = z.object({
  key: keySchema,
  title: titleTextSchema,
  author_name: createOptionalRowsSchema(textSchema),
  author_key: createOptionalRowsSchema(idSchema),
  first_publish_year: optionalPositiveIntSchema,
  cover_i: coverUrlSchema.nullable().catch(null),
  subject: createOptionalRowsSchema(textSchema),
  number_of_pages_median: optionalPositiveIntSchema,
});
export type SearchRow = z.infer<typeof searchRowSchema>;

export const SEARCH_FIELDS = Object.keys(searchRowSchema.shape).join(',');

export const searchReplySchema = z
  .object({ docs: createRowsSchema(searchRowSchema) })
  .transform(({ docs }) => docs);

export function convertSearchRow(row: SearchRow): ListedTitle {
  return {
    id: createTitleKey('book', row.key),
    type: 'book',
    title: row.title,
    original_title: null,
    year: row.first_publish_year,
    release_date: null,
    poster_url: row.cover_i,
    genres: convertSubjects(row.subject),
    authors: uniq(row.author_name).slice(0, MAX_BOOK_AUTHORS),
    runtime_min: null,
    page_count: row.number_of_pages_median,
  };
}

const descriptionSchema = z
  .union([textSchema, z.object({ value: textSchema }).transform(({ value }) => value)])
  .transform(convertDescription)
  .catch(null);

/** Reads a free-text date such as "October 1, 1988", and gives its year. */
const yearSchema = optionalTextSchema.transform((date) => {
  const year = date?.match(/\b\d{4}\b/)?.[0];
  return year ? Number(year) : null;
});

export const workSchema = z
  .object({
    key: keySchema,
    title: titleTextSchema,
    description: descriptionSchema,
    first_publish_date: yearSchema,
    covers: createOptionalRowsSchema(coverUrlSchema),
    subjects: createOptionalRowsSchema(textSchema),
    authors: createOptionalRowsSchema(z.object({ author: z.object({ key: keySchema }) })),
  })
  .transform((work) => ({
    id: work.key,
    title: work.title,
    synopsis: work.description,
    year: work.first_publish_date,
    coverUrl: work.covers[0] ?? null,
    genres: convertSubjects(work.subjects),
    authorIds: uniq(work.authors.map(({ author }) => author.key)).slice(0, MAX_BOOK_AUTHORS),
  }));
export type Work = z.infer<typeof workSchema>;

export const authorSchema = z.object({ name: optionalTextSchema });

export const editionSchema = z.object({
  works: createOptionalRowsSchema(z.object({ key: keySchema })),
});

export type RecordReply<Value> =
  { state: 'present'; value: Value } | { state: 'merged'; targetId: string } | { state: 'deleted' };

const mergedRecordSchema = z
  .object({ type: z.object({ key: z.literal('/type/redirect') }), location: keySchema })
  .transform(({ location }) => ({ state: 'merged' as const, targetId: location }));

const deletedRecordSchema = z
  .object({ type: z.object({ key: z.literal('/type/delete') }) })
  .transform(() => ({ state: 'deleted' as const }));

/** Merged and deleted works and authors are answered with HTTP 200, and a `type` that says so. */
export function createRecordReplySchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<RecordReply<Value>> {
  return z.union([
    mergedRecordSchema,
    deletedRecordSchema,
    valueSchema.transform((value) => ({ state: 'present' as const, value })),
  ]);
}
