import {
  getSourceId,
  getTitleType,
  type Genre,
  type TitleKey,
  type TitleType,
} from '@tracker/core/catalogue';
import type { z } from 'zod';
import type {
  CatalogueProvider,
  ExternalTitleId,
  ListedTitle,
  RequestPriority,
} from '../provider.ts';
import { createSourceClient, type Query, type SourceOptions } from './source-client.ts';
import { getCanonicalTmdbGenre, listTmdbGenreIds, type TmdbTitleType } from './tmdb-genres.ts';
import {
  convertOffers,
  convertServices,
  offersReplySchema,
  servicesReplySchema,
} from './tmdb-offer-replies.ts';
import { PUBLIC_RELEASE_TYPES, regionalReleasesReplySchema } from './tmdb-release-replies.ts';
import { fetchSeason, fetchSeriesDetails } from './tmdb-series.ts';
import { filmReplySchema, findReplySchema, LIST_REPLY_SCHEMAS } from './tmdb-title-replies.ts';

export interface TmdbOptions extends Pick<SourceOptions, 'baseUrl' | 'rateBudget'> {
  /** The read access token, or the 32-character API key. */
  token: string;
}

const PATH_SEGMENTS = { film: 'movie', series: 'tv' } as const;
// For a series, `year` would match the year of any episode.
const YEAR_PARAMETERS = { film: 'primary_release_year', series: 'first_air_date_year' } as const;
/** TMDB reports the date of the first type that matches. */
const UPCOMING_RELEASE_TYPES = PUBLIC_RELEASE_TYPES.join('|');

function getCredentials(token: string): Pick<SourceOptions, 'headers' | 'query'> {
  const isApiKey = /^[0-9a-f]{32}$/i.test(token);
  return isApiKey
    ? { query: { api_key: token } }
    : { headers: { Authorization: `Bearer ${token}` } };
}

function requireTmdbType(type: TitleType): TmdbTitleType {
  if (type === 'book') throw new Error('TMDB serves the types film and series, not book');
  return type;
}

function getTitlePath(titleKey: TitleKey): string {
  return `/${PATH_SEGMENTS[requireTmdbType(getTitleType(titleKey))]}/${getSourceId(titleKey)}`;
}

/** Films, series and streaming platforms, from version 3 of TMDB's API. */
export function createTmdbProvider({ token, ...options }: TmdbOptions): CatalogueProvider {
  const client = createSourceClient({ name: 'TMDB', ...options, ...getCredentials(token.trim()) });

  async function discoverTitles(
    type: TmdbTitleType,
    genre: Genre | null,
    filters: Query,
    priority: RequestPriority,
  ): Promise<ListedTitle[]> {
    const genreIds = genre === null ? undefined : listTmdbGenreIds(type, genre);
    // An empty with_genres would match every title.
    if (genreIds?.length === 0) return [];
    return client.fetchList({
      path: `/discover/${PATH_SEGMENTS[type]}`,
      query: {
        ...filters,
        // A pipe means OR; a comma would mean AND.
        with_genres: genreIds?.join('|'),
        sort_by: 'popularity.desc',
        include_adult: false,
      },
      replySchema: LIST_REPLY_SCHEMAS[type],
      priority,
    });
  }

  function findByExternalId(
    { source, id }: ExternalTitleId,
    priority: RequestPriority,
  ): Promise<z.infer<typeof findReplySchema> | null> {
    return client.findRecord({
      path: `/find/${encodeURIComponent(id)}`,
      query: { external_source: `${source}_id` },
      replySchema: findReplySchema,
      priority,
    });
  }

  return {
    searchTitles(search, priority) {
      const type = requireTmdbType(search.type);
      return client.fetchList({
        path: `/search/${PATH_SEGMENTS[type]}`,
        query: { query: search.query, [YEAR_PARAMETERS[type]]: search.year, include_adult: false },
        replySchema: LIST_REPLY_SCHEMAS[type],
        priority,
      });
    },

    getTitleDetails(titleKey, priority) {
      return getTitleType(titleKey) === 'series'
        ? fetchSeriesDetails(client, getSourceId(titleKey), priority)
        : client.findRecord({
            path: getTitlePath(titleKey),
            replySchema: filmReplySchema,
            priority,
          });
    },

    getSeason(titleKey, season, priority) {
      return fetchSeason(client, getSourceId(titleKey), season, priority);
    },

    async getOffers(titleKey, region, priority) {
      const path = `${getTitlePath(titleKey)}/watch/providers`;
      const reply = await client.findRecord({ path, replySchema: offersReplySchema, priority });
      return convertOffers(reply, region);
    },

    async listRegionalReleases(filmKey, priority) {
      const releases = await client.findRecord({
        path: `${getTitlePath(filmKey)}/release_dates`,
        replySchema: regionalReleasesReplySchema,
        priority,
      });
      return releases ?? [];
    },

    // /movie/upcoming spans three weeks only, and reports dates outside that span.
    async listUpcomingTitles({ genre, region, startDate, endDate }, priority) {
      const filmFilters = {
        region,
        'release_date.gte': startDate,
        'release_date.lte': endDate,
        with_release_type: UPCOMING_RELEASE_TYPES,
      };
      const seriesFilters = { 'first_air_date.gte': startDate, 'first_air_date.lte': endDate };
      const lists = await Promise.all([
        discoverTitles('film', genre, filmFilters, priority),
        discoverTitles('series', genre, seriesFilters, priority),
      ]);
      return lists.flat();
    },

    async listSimilarTitles(titleKey, priority) {
      const titles = await client.findRecord({
        path: `${getTitlePath(titleKey)}/recommendations`,
        replySchema: LIST_REPLY_SCHEMAS[requireTmdbType(getTitleType(titleKey))],
        priority,
      });
      return titles ?? [];
    },

    listPopularTitles({ type, genre }, priority) {
      // Popularity alone also ranks unreleased, obscure and poorly rated titles highly.
      const filters = { 'vote_count.gte': 200, 'vote_average.gte': 6.5 };
      return discoverTitles(requireTmdbType(type), genre, filters, priority);
    },

    getCanonicalGenre: (type, genre) => getCanonicalTmdbGenre(requireTmdbType(type), genre),

    async findTitle(externalId, priority) {
      const reply = await findByExternalId(externalId, priority);
      // TVDB numbers films and series separately, and our TVDB ids are those of series.
      const film = externalId.source === 'imdb' ? reply?.movie_results[0] : undefined;
      return film ?? reply?.tv_results[0] ?? null;
    },

    async findEpisode(externalId, priority) {
      const reply = await findByExternalId(externalId, priority);
      return reply?.tv_episode_results[0] ?? null;
    },

    async listStreamingServices(region, priority) {
      const lists = await Promise.all(
        Object.values(PATH_SEGMENTS).map((segment) =>
          client.fetchList({
            path: `/watch/providers/${segment}`,
            query: { watch_region: region },
            replySchema: servicesReplySchema,
            priority,
          }),
        ),
      );
      return convertServices(lists.flat(), region);
    },
  };
}
