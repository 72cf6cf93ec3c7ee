import { createTitleKey, type EpisodeDetails, type TitleDetails } from '@tracker/core/catalogue';
import { getYear } from '@tracker/core/common';
import { SPECIALS_SEASON } from '@tracker/core/library';
import { median, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { EpisodeReference, ListedTitle } from '../provider.ts';
import {
  createOptionalRowsSchema,
  createRowsSchema,
  optionalDateSchema,
  optionalPositiveIntSchema,
  optionalTextSchema,
  optionalTitleTextSchema,
  titleTextSchema,
} from './lenient-schemas.ts';
import { convertTmdbGenres } from './tmdb-genres.ts';
import { backdropUrlSchema, posterUrlSchema } from './tmdb-images.ts';

// The ranges that a title key and an episode mark can hold.
const idSchema = z.int().min(1).max(9_999_999_999);
const seasonNumberSchema = z.int().min(0).max(9999);
const episodeNumberSchema = z.int().min(0).max(999_999);

const commonFields = {
  id: idSchema,
  adult: z.boolean().catch(false),
  poster_path: posterUrlSchema,
};
const listFields = { genre_ids: createOptionalRowsSchema(idSchema) };
const detailFields = {
  genres: createOptionalRowsSchema(z.object({ id: idSchema }).transform(({ id }) => id)),
  overview: optionalTextSchema,
  backdrop_path: backdropUrlSchema,
};

const filmSchema = z.object({
  ...commonFields,
  title: titleTextSchema,
  original_title: optionalTitleTextSchema,
  release_date: optionalDateSchema,
});

const seriesSchema = z.object({
  ...commonFields,
  name: titleTextSchema,
  original_name: optionalTitleTextSchema,
  first_air_date: optionalDateSchema,
});

function getOptionalYear(date: string | null): number | null {
  return date === null ? null : getYear(date);
}

function convertFilm(film: z.infer<typeof filmSchema>, genreIds: number[]): ListedTitle {
  return {
    id: createTitleKey('film', film.id),
    type: 'film',
    title: film.title,
    original_title: film.original_title,
    year: getOptionalYear(film.release_date),
    release_date: film.release_date,
    poster_url: film.poster_path,
    genres: convertTmdbGenres(genreIds),
    authors: [],
    runtime_min: null,
    page_count: null,
  };
}

function convertSeries(series: z.infer<typeof seriesSchema>, genreIds: number[]): ListedTitle {
  return {
    id: createTitleKey('series', series.id),
    type: 'series',
    title: series.name,
    original_title: series.original_name,
    year: getOptionalYear(series.first_air_date),
    release_date: series.first_air_date,
    poster_url: series.poster_path,
    genres: convertTmdbGenres(genreIds),
    authors: [],
    runtime_min: null,
    page_count: null,
  };
}

// Only search and discover take include_adult, so every list is filtered here as well.
const filmRowsSchema = createRowsSchema(filmSchema.extend(listFields)).transform((rows) =>
  rows.filter((row) => !row.adult).map((row) => convertFilm(row, row.genre_ids)),
);
const seriesRowsSchema = createRowsSchema(seriesSchema.extend(listFields)).transform((rows) =>
  rows.filter((row) => !row.adult).map((row) => convertSeries(row, row.genre_ids)),
);

export const LIST_REPLY_SCHEMAS = {
  film: z.object({ results: filmRowsSchema }).transform(({ results }) => results),
  series: z.object({ results: seriesRowsSchema }).transform(({ results }) => results),
};

const episodeReferenceSchema = z
  .object({
    show_id: idSchema,
    season_number: seasonNumberSchema,
    episode_number: episodeNumberSchema,
  })
  .transform((row): EpisodeReference => ({
    title_key: createTitleKey('series', row.show_id),
    season: row.season_number,
    episode: row.episode_number,
  }));

export const findReplySchema = z.object({
  movie_results: filmRowsSchema,
  tv_results: seriesRowsSchema,
  tv_episode_results: createOptionalRowsSchema(episodeReferenceSchema),
});

/** Gives null for an adult film. */
export const filmReplySchema = filmSchema
  .extend({ ...detailFields, runtime: optionalPositiveIntSchema, imdb_id: optionalTextSchema })
  .transform((film): TitleDetails | null => {
    if (film.adult) return null;
    return {
      ...convertFilm(film, film.genres),
      runtime_min: film.runtime,
      synopsis: film.overview,
      backdrop_url: film.backdrop_path,
      imdb_id: film.imdb_id,
      tvdb_id: null,
      season_count: null,
      schedule: [],
    };
  });

const episodeSchema = z
  .object({
    episode_number: episodeNumberSchema,
    name: optionalTextSchema,
    air_date: optionalDateSchema,
    runtime: optionalPositiveIntSchema,
  })
  .transform((episode): EpisodeDetails => ({
    ...episode,
    name: episode.name ?? `Episode ${episode.episode_number}`,
  }));

export const seasonReplySchema = z
  .object({ episodes: createRowsSchema(episodeSchema) })
  .transform(({ episodes }) => {
    const distinctEpisodes = uniqBy(episodes, (episode) => episode.episode_number);
    return sortBy(distinctEpisodes, ['episode_number']);
  });

/** Keeps unknown keys, because an appended season arrives under a key such as `season/1`. */
export const seriesReplySchema = z.looseObject({
  ...seriesSchema.shape,
  ...detailFields,
  seasons: createRowsSchema(z.object({ season_number: seasonNumberSchema })),
  episode_run_time: createOptionalRowsSchema(z.int32().positive()),
  last_episode_to_air: z.object({ runtime: optionalPositiveIntSchema }).nullable().catch(null),
  external_ids: z
    .object({ imdb_id: optionalTextSchema, tvdb_id: optionalPositiveIntSchema })
    .catch({ imdb_id: null, tvdb_id: null }),
});
export type SeriesReply = z.infer<typeof seriesReplySchema>;

export interface Season {
  season: number;
  episodes: EpisodeDetails[];
}

function getEpisodeRuntime(series: SeriesReply, regularSeasons: Season[]): number | null {
  const statedRuntime = series.episode_run_time[0] ?? series.last_episode_to_air?.runtime;
  if (statedRuntime) return statedRuntime;
  const runtimes = regularSeasons
    .flatMap(({ episodes }) => episodes)
    .flatMap(({ runtime }) => runtime ?? []);
  return runtimes.length === 0 ? null : Math.round(median(runtimes));
}

/** Episodes are counted from `seasons`, since `episode_count` gives neither numbers nor air dates. */
export function convertSeriesDetails(series: SeriesReply, seasons: Season[]): TitleDetails {
  const filledSeasons = sortBy(seasons, ['season']).filter(({ episodes }) => episodes.length > 0);
  const regularSeasons = filledSeasons.filter(({ season }) => season !== SPECIALS_SEASON);
  return {
    ...convertSeries(series, series.genres),
    ...series.external_ids,
    runtime_min: getEpisodeRuntime(series, regularSeasons),
    synopsis: series.overview,
    backdrop_url: series.backdrop_path,
    season_count: regularSeasons.length,
    schedule: filledSeasons.map(({ season, episodes }) => ({
      season,
      episodes: episodes.map((episode) => [episode.episode_number, episode.air_date]),
    })),
  };
}
