import { countDaysBetween, getLocalDate } from '@tracker/core/common';
import {
  createTitleIndex,
  loadSampleCatalogue,
  type CatalogueDataSet,
  type DataSetTitle,
} from '../../dev/sample-catalogue/index.ts';
import { startLocalServer, type LocalReply, type LocalRequest } from '../../dev/local-server.ts';
import { createTitleControls } from './title-controls.ts';
import { matchesDiscoverFilters, matchesSearchFilters } from './tmdb/filters.ts';
import { listTmdbGenres } from './tmdb/genres.ts';
import {
  createPageReply,
  formatFilmDetails,
  formatListRow,
  formatOffers,
  formatProvider,
  formatReleaseDates,
  formatSeason,
  formatSeriesDetails,
  formatTypedListRow,
  getTmdbId,
  listEpisodes,
  TMDB_ERRORS,
} from './tmdb/replies.ts';

/** Accepted as a Bearer token only. */
export const TMDB_TOKEN = 'test-token';
/** Accepted as the `api_key` parameter only. */
export const TMDB_API_KEY = '0123456789abcdef0123456789abcdef';

const MAX_APPEND_COUNT = 20;
const MAX_CHANGES_RANGE_DAYS = 14;
const CHANGES_PAGE_SIZE = 100;
const PERSON_ROW = { media_type: 'person', id: 1, name: 'Sample Person', known_for: [] };

type Query = LocalRequest['query'];
type Route = [pattern: RegExp, getReply: (query: Query, ...groups: string[]) => LocalReply];

function getTitleType(mediaType: string) {
  return mediaType === 'movie' ? 'film' : 'series';
}

/** Mixed lists hold people beside titles. */
function createMixedPageReply(titles: DataSetTitle[], query: Query) {
  return createPageReply([PERSON_ROW, ...titles], query.page, (row) =>
    'media_type' in row ? row : formatTypedListRow(row),
  );
}

/** Answers like TMDB's API v3, from the films and series of `dataSet`. */
export async function startTmdbServer(dataSet: CatalogueDataSet = loadSampleCatalogue()) {
  const index = createTitleIndex(dataSet.titles.filter(({ type }) => type !== 'book'));
  const changedTitlesByKey = new Map<string, DataSetTitle>();

  function searchTitles(query: Query, mediaType: string) {
    const isMixed = mediaType === 'multi';
    const titles = index
      .searchTitles(query.query ?? '', isMixed ? ['film', 'series'] : [getTitleType(mediaType)])
      .filter((title) => matchesSearchFilters(title, query));
    if (isMixed) return createMixedPageReply(titles, query);
    return createPageReply(titles, query.page, formatListRow);
  }

  function discoverTitles(query: Query, mediaType: string) {
    const titles = index
      .listTitles(getTitleType(mediaType))
      .filter((title) => matchesDiscoverFilters(title, query));
    return createPageReply(titles, query.page, formatListRow);
  }

  function listTrendingTitles(query: Query, mediaType: string) {
    if (mediaType === 'all') {
      const titles = [...index.listTitles('film'), ...index.listTitles('series')];
      return createMixedPageReply(titles, query);
    }
    const titles = index.listTitles(getTitleType(mediaType));
    return createPageReply(titles, query.page, formatTypedListRow);
  }

  /** The body at `/{movie,tv}/{id}/{part}`, or undefined if there is none. */
  function getTitlePart(title: DataSetTitle, part: string) {
    const id = getTmdbId(title);
    if (part.startsWith('season/')) return formatSeason(title, Number(part.split('/')[1]));
    if (part === 'external_ids') return { id, imdb_id: title.imdb_id, tvdb_id: title.tvdb_id };
    if (part === 'watch/providers') return { id, results: formatOffers(title, dataSet.platforms) };
    if (part === 'release_dates' && title.type === 'film') {
      return { id, results: formatReleaseDates(title) };
    }
    return undefined;
  }

  function getDetails(title: DataSetTitle, query: Query): LocalReply {
    const parts = query.append_to_response?.split(',') ?? [];
    if (parts.length > MAX_APPEND_COUNT) return TMDB_ERRORS.tooManyAppends;
    const formatDetails = title.type === 'film' ? formatFilmDetails : formatSeriesDetails;
    return {
      body: {
        ...formatDetails(title, getLocalDate(Date.now(), 'UTC')),
        ...Object.fromEntries(parts.map((part) => [part, getTitlePart(title, part)])),
      },
    };
  }

  function getTitleResource(query: Query, mediaType: string, id: string, part?: string) {
    const title = index.getTitle(`${getTitleType(mediaType)}:${id}`);
    if (!title) return TMDB_ERRORS.notFound;
    if (!part) return getDetails(title, query);
    if (part === 'recommendations') {
      return createPageReply(index.listSimilarTitles(title), query.page, formatTypedListRow);
    }
    const body = getTitlePart(title, part);
    return body ? { body } : TMDB_ERRORS.notFound;
  }

  function findEpisodeRows(source: 'imdb_id' | 'tvdb_id', id: string) {
    const match = index.findEpisodeByExternalId(source, id);
    if (!match) return [];
    return listEpisodes(match.title)
      .filter((row) => row.season_number === match.season && row.episode_number === match.episode)
      .map((row) => ({ ...row, media_type: 'tv_episode' }));
  }

  function findByExternalId({ external_source: source }: Query, id: string): LocalReply {
    if (source !== 'imdb_id' && source !== 'tvdb_id') return TMDB_ERRORS.notFound;
    const title = index.findByExternalId(source, id);
    return {
      body: {
        movie_results: title?.type === 'film' ? [formatTypedListRow(title)] : [],
        person_results: [],
        tv_results: title?.type === 'series' ? [formatTypedListRow(title)] : [],
        tv_episode_results: findEpisodeRows(source, id),
        tv_season_results: [],
      },
    };
  }

  function listProviders({ watch_region: region }: Query): LocalReply {
    const results = dataSet.platforms
      .filter(({ regions }) => !region || regions.includes(region))
      .map((platform) => ({
        ...formatProvider(platform),
        display_priorities: Object.fromEntries(platform.regions.map((code) => [code, platform.id])),
      }));
    return { body: { results } };
  }

  /** Lists every title edited through the controls, for any valid date range. */
  function listChanges({ start_date, end_date, page }: Query, mediaType: string) {
    if (start_date && end_date && countDaysBetween(start_date, end_date) > MAX_CHANGES_RANGE_DAYS) {
      return TMDB_ERRORS.invalidDateRange;
    }
    const type = getTitleType(mediaType);
    const titles = [...changedTitlesByKey.values()].filter((title) => title.type === type);
    const formatRow = (title: DataSetTitle) => ({ id: getTmdbId(title), adult: title.adult });
    return createPageReply(titles, page, formatRow, CHANGES_PAGE_SIZE);
  }

  function listGenres(_query: Query, mediaType: string): LocalReply {
    return { body: { genres: listTmdbGenres(getTitleType(mediaType)) } };
  }

  const routes: Route[] = [
    [/^\/3\/authentication$/, () => ({ body: { success: true, status_code: 1 } })],
    [/^\/3\/search\/(movie|tv|multi)$/, searchTitles],
    [/^\/3\/discover\/(movie|tv)$/, discoverTitles],
    [/^\/3\/trending\/(all|movie|tv)\/(?:day|week)$/, listTrendingTitles],
    [/^\/3\/(movie|tv)\/(\d+)(?:\/(.+))?$/, getTitleResource],
    [/^\/3\/(movie|tv)\/changes$/, listChanges],
    [/^\/3\/find\/(\w+)$/, findByExternalId],
    [/^\/3\/watch\/providers\/(?:movie|tv)$/, listProviders],
    [/^\/3\/genre\/(movie|tv)\/list$/, listGenres],
  ];

  const server = await startLocalServer(({ path, query, headers }) => {
    if (headers.authorization !== `Bearer ${TMDB_TOKEN}` && query.api_key !== TMDB_API_KEY) {
      return TMDB_ERRORS.invalidKey;
    }
    for (const [pattern, getReply] of routes) {
      const match = pattern.exec(path);
      if (match) return getReply(query, ...match.slice(1));
    }
    return TMDB_ERRORS.notFound;
  });

  return {
    ...server,
    ...createTitleControls(index, (title) => changedTitlesByKey.set(title.id, title)),
    url: `${server.url}/3`,
  };
}
