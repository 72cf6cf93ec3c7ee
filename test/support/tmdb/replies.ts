import { getSourceId } from '@tracker/core/catalogue';
import {
  getEpisodeName,
  type DataSetPlatform,
  type DataSetTitle,
} from '../../../dev/sample-catalogue/index.ts';
import type { LocalReply } from '../../../dev/local-server.ts';
import { getTmdbGenres } from './genres.ts';

const PAGE_SIZE = 20;
const MAX_PAGE = 500;
const CINEMA_RELEASE_TYPE = 3;

function createError(status: number, code: number, message: string): LocalReply {
  return { status, body: { success: false, status_code: code, status_message: message } };
}

export const TMDB_ERRORS = {
  invalidKey: createError(401, 7, 'Invalid API key: You must be granted a valid key.'),
  invalidPage: createError(400, 22, 'Invalid page: Pages start at 1 and max at 500.'),
  notFound: createError(404, 34, 'The resource you requested could not be found.'),
  rateLimit: createError(429, 25, 'Your request count is over the allowed limit of (40).'),
  tooManyAppends: createError(400, 27, 'Too many append to response objects.'),
  invalidDateRange: createError(422, 20, 'Invalid date range: Should be no longer than 14 days.'),
};

export function getTmdbId(title: DataSetTitle) {
  return Number(getSourceId(title.id));
}

function getImagePath(url: string | null) {
  return url && url.slice(url.lastIndexOf('/'));
}

function formatCommonFields(title: DataSetTitle) {
  const originalTitle = title.original_title ?? title.title;
  const date = title.release_date ?? '';
  return {
    id: getTmdbId(title),
    adult: title.adult,
    overview: title.synopsis ?? '',
    poster_path: getImagePath(title.poster_url),
    backdrop_path: getImagePath(title.backdrop_url),
    original_language: 'en',
    popularity: 10,
    vote_average: 7,
    vote_count: 1000,
    ...(title.type === 'film'
      ? { title: title.title, original_title: originalTitle, release_date: date, video: false }
      : { name: title.title, original_name: originalTitle, first_air_date: date }),
  };
}

export function formatListRow(title: DataSetTitle) {
  return { ...formatCommonFields(title), genre_ids: getTmdbGenres(title).map(({ id }) => id) };
}

export function formatTypedListRow(title: DataSetTitle) {
  return { ...formatListRow(title), media_type: title.type === 'film' ? 'movie' : 'tv' };
}

export function createPageReply<Row>(
  rows: Row[],
  pageParameter: string | undefined,
  formatRow: (row: Row) => unknown,
  pageSize = PAGE_SIZE,
): LocalReply {
  const page = Number(pageParameter ?? 1);
  if (!Number.isInteger(page) || page < 1 || page > MAX_PAGE) return TMDB_ERRORS.invalidPage;
  return {
    body: {
      page,
      results: rows.slice((page - 1) * pageSize, page * pageSize).map(formatRow),
      total_pages: Math.max(1, Math.ceil(rows.length / pageSize)),
      total_results: rows.length,
    },
  };
}

export function formatFilmDetails(title: DataSetTitle, today: string) {
  return {
    ...formatCommonFields(title),
    genres: getTmdbGenres(title),
    imdb_id: title.imdb_id,
    runtime: title.runtime_min ?? 0,
    status: title.release_date && title.release_date <= today ? 'Released' : 'Post Production',
  };
}

export function listEpisodes(title: DataSetTitle, seasons = title.schedule) {
  return seasons.flatMap(({ season, episodes }) =>
    episodes.map(([episode, airDate]) => ({
      id: season * 10_000 + episode,
      show_id: getTmdbId(title),
      season_number: season,
      episode_number: episode,
      name: getEpisodeName(title, season, episode),
      overview: '',
      air_date: airDate,
      runtime: title.runtime_min,
      still_path: null,
    })),
  );
}

function formatSeasonFields({ season, episodes }: DataSetTitle['schedule'][number]) {
  return {
    id: season + 1,
    season_number: season,
    name: season === 0 ? 'Specials' : `Season ${season}`,
    air_date: episodes[0]?.[1] ?? null,
    overview: '',
    poster_path: null,
  };
}

export function formatSeason(title: DataSetTitle, seasonNumber: number) {
  const season = title.schedule.find((candidate) => candidate.season === seasonNumber);
  if (!season) return undefined;
  const episodes = listEpisodes(title, [season]);
  return {
    ...formatSeasonFields(season),
    episodes: episodes.map((episode) => ({ ...episode, crew: [], guest_stars: [] })),
  };
}

export function formatSeriesDetails(title: DataSetTitle, today: string) {
  const episodes = listEpisodes(title).filter(({ season_number }) => season_number > 0);
  const airedEpisodes = episodes.filter(({ air_date }) => air_date && air_date <= today);
  const isInProduction = episodes.length === 0 || airedEpisodes.length < episodes.length;
  return {
    ...formatCommonFields(title),
    genres: getTmdbGenres(title),
    episode_run_time: [],
    in_production: isInProduction,
    status: isInProduction ? 'Returning Series' : 'Ended',
    last_air_date: airedEpisodes.at(-1)?.air_date ?? null,
    last_episode_to_air: airedEpisodes.at(-1) ?? null,
    next_episode_to_air: episodes.find(({ air_date }) => air_date && air_date > today) ?? null,
    number_of_episodes: episodes.length,
    number_of_seasons: title.schedule.filter(({ season }) => season > 0).length,
    seasons: title.schedule.map((season) => ({
      ...formatSeasonFields(season),
      episode_count: season.episodes.length,
    })),
  };
}

export function formatProvider(platform: DataSetPlatform) {
  return {
    provider_id: platform.id,
    provider_name: platform.name,
    logo_path: `/sample-${platform.id}.png`,
    display_priority: platform.id,
  };
}

/** Keyed by region. A region or an offer kind without offers is absent. */
export function formatOffers(title: DataSetTitle, platforms: DataSetPlatform[]) {
  const offersByRegion: Record<string, Record<string, unknown[]>> = {};
  for (const platform of platforms.filter(({ id }) => title.platform_ids.includes(id))) {
    for (const region of platform.regions) {
      const offers = (offersByRegion[region] ??= {});
      for (const kind of platform.kinds) (offers[kind] ??= []).push(formatProvider(platform));
    }
  }
  const titlePath = `${title.type === 'film' ? 'movie' : 'tv'}/${getTmdbId(title)}`;
  return Object.fromEntries(
    Object.entries(offersByRegion).map(([region, offers]) => [
      region,
      { link: `https://www.themoviedb.org/${titlePath}/watch?locale=${region}`, ...offers },
    ]),
  );
}

export function formatReleaseDates(title: DataSetTitle) {
  if (!title.release_date) return [];
  const firstRelease = { region: 'US', release_date: title.release_date };
  return [firstRelease, ...title.regional_releases].map(({ region, release_date }) => ({
    iso_3166_1: region,
    release_dates: [{ type: CINEMA_RELEASE_TYPE, release_date: `${release_date}T00:00:00.000Z` }],
  }));
}
