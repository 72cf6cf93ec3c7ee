import { localDateSchema, removeUnstorableCharacters } from '@tracker/core/common';
import { z } from 'zod';

/** Non-empty text, without the NUL characters and unpaired surrogates that PostgreSQL refuses. */
export const textSchema = z.string().overwrite(removeUnstorableCharacters).trim().min(1);

/** Some books have a paragraph as their title, which would not fit in a B-tree index entry. */
const MAX_TITLE_LENGTH = 300;

export const titleTextSchema = textSchema.overwrite((title) =>
  [...title].slice(0, MAX_TITLE_LENGTH).join(''),
);

// The sources write an unknown value as null, "" or 0, or leave it out. Each becomes null.
export const optionalTextSchema = textSchema.nullable().catch(null);
export const optionalTitleTextSchema = titleTextSchema.nullable().catch(null);
export const optionalDateSchema = localDateSchema.nullable().catch(null);
export const optionalPositiveIntSchema = z.int32().positive().nullable().catch(null);

/** An array whose invalid rows are dropped, so that one odd row does not fail a reply. */
export function createRowsSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.array(z.unknown()).transform((rows) =>
    rows.flatMap((row) => {
      const result = rowSchema.safeParse(row);
      return result.success ? [result.data] : [];
    }),
  );
}

/** Like createRowsSchema, and empty when the array itself is absent. */
export function createOptionalRowsSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return createRowsSchema(rowSchema).catch([]);
}
