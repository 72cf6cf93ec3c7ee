import { z } from 'zod';
import { ratingSchema } from '../../library/index.ts';
import { importedImdbIdSchema } from '../import-item.ts';

// Trakt writes a missing id as null, 0 or an empty string.
const numericIdSchema = z.coerce.number().int().positive().optional().catch(undefined);
const timeSchema = z.iso.datetime({ offset: true }).nullish();

const idsSchema = z.object({
  trakt: numericIdSchema,
  tmdb: numericIdSchema,
  tvdb: numericIdSchema,
  imdb: importedImdbIdSchema.optional().catch(undefined),
});

const mediaSchema = z.object({
  title: z.string().nullish(),
  year: z.int().nullish(),
  ids: idsSchema,
});

/** The fields of every kind of Trakt row. Those that are present tell the kind. */
export const traktRowSchema = z.object({
  movie: mediaSchema.nullish(),
  show: mediaSchema.nullish(),
  season: z.object({}).nullish(),
  episode: z.object({ season: z.int(), number: z.int(), ids: idsSchema.nullish() }).nullish(),
  watched_at: timeSchema,
  last_watched_at: timeSchema,
  plays: z.int().nullish(),
  seasons: z
    .array(
      z.object({
        number: z.int(),
        episodes: z.array(z.object({ number: z.int(), last_watched_at: timeSchema })),
      }),
    )
    .nullish(),
  rated_at: timeSchema,
  rating: ratingSchema.nullish(),
  listed_at: timeSchema,
  rank: z.int().nullish(),
  notes: z.string().nullish(),
  hidden_at: timeSchema,
  comment: z
    .object({ comment: z.string(), spoiler: z.boolean().nullish(), parent_id: numericIdSchema })
    .nullish(),
});
export type TraktRow = z.infer<typeof traktRowSchema>;

/** The content of lists-lists.json, which names the member's lists. */
export const traktListsSchema = z
  .array(z.object({ name: z.string(), ids: z.object({ trakt: z.int() }) }))
  .min(1);
