import { z } from 'zod';
import { genreSchema } from './genres.ts';
import { titleKeySchema, titleTypeSchema } from './title-key.ts';

/** What a card needs. Search results leave `runtime_min` null, since TMDB's lists omit it. */
export const titleSummarySchema = z.object({
  id: titleKeySchema,
  type: titleTypeSchema,
  title: z.string(),
  year: z.int().nullable(),
  poster_url: z.string().nullable(),
  genres: z.array(genreSchema),
  authors: z.array(z.string()),
  /** For a series, the runtime of one episode. */
  runtime_min: z.int().nullable(),
  page_count: z.int().nullable(),
  release_date: z.string().nullable(),
});
export type TitleSummary = z.infer<typeof titleSummarySchema>;

/** Seasons and episodes in ascending order, specials included. An episode is [number, air date]. */
export const scheduleSchema = z.array(
  z.object({
    season: z.int(),
    episodes: z.array(z.tuple([z.int(), z.string().nullable()])),
  }),
);
export type Schedule = z.infer<typeof scheduleSchema>;

/** What the library's rules need, and what a device keeps for offline use. */
export const trackedTitleSchema = titleSummarySchema.extend({
  /** Empty for films and books. */
  schedule: scheduleSchema,
});
export type TrackedTitle = z.infer<typeof trackedTitleSchema>;

export const titleDetailsSchema = trackedTitleSchema.extend({
  synopsis: z.string().nullable(),
  backdrop_url: z.string().nullable(),
  /** Regular seasons only. */
  season_count: z.int().nullable(),
  original_title: z.string().nullable(),
  imdb_id: z.string().nullable(),
  tvdb_id: z.int().nullable(),
});
export type TitleDetails = z.infer<typeof titleDetailsSchema>;

export const episodeDetailsSchema = z.object({
  episode_number: z.int(),
  name: z.string(),
  air_date: z.string().nullable(),
  /** In minutes. */
  runtime: z.int().nullable(),
});
export type EpisodeDetails = z.infer<typeof episodeDetailsSchema>;
