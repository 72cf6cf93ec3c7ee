import { getTitleType, type Schedule, type TitleDetails } from '@tracker/core/catalogue';
import { addDays, getYear, type LocalDate } from '@tracker/core/common';
import { createEpisodeKey } from '@tracker/core/library';
import type { RegionalRelease } from '../../apps/server/src/features/catalogue/index.ts';

/** TMDB's names for the ways to watch a title. */
export const SOURCE_OFFER_KINDS = ['flatrate', 'free', 'ads', 'rent', 'buy'] as const;

/** Offers each of its titles in all of its `regions`, in all of its `kinds`. */
export interface DataSetPlatform {
  id: number;
  name: string;
  regions: string[];
  kinds: (typeof SOURCE_OFFER_KINDS)[number][];
}

export interface EpisodeExternalIds {
  season: number;
  episode: number;
  imdb_id?: string;
  tvdb_id?: number;
}

export interface DataSetTitle extends TitleDetails {
  platform_ids: number[];
  isbns: string[];
  episode_ids: EpisodeExternalIds[];
  /** By episode key. Other episodes are named "Episode N". */
  episode_names: Record<string, string>;
  /** A film's dates that differ from `release_date`. */
  regional_releases: RegionalRelease[];
  adult: boolean;
}

/** What the sample provider and the local TMDB and Open Library servers answer from. */
export interface CatalogueDataSet {
  /** Most popular first. */
  titles: DataSetTitle[];
  platforms: DataSetPlatform[];
}

export type DataSetTitleFields = Pick<DataSetTitle, 'id' | 'title'> & Partial<DataSetTitle>;

/** Derives the type, release date, year and season count, and leaves other omitted fields empty. */
export function createDataSetTitle(fields: DataSetTitleFields): DataSetTitle {
  const type = getTitleType(fields.id);
  const regularSeasons = fields.schedule?.filter(({ season }) => season > 0) ?? [];
  const releaseDate = fields.release_date ?? regularSeasons[0]?.episodes[0]?.[1] ?? null;
  return {
    type,
    year: releaseDate ? getYear(releaseDate) : null,
    release_date: releaseDate,
    season_count: type === 'series' ? regularSeasons.length : null,
    original_title: null,
    synopsis: null,
    poster_url: null,
    backdrop_url: null,
    genres: [],
    authors: [],
    runtime_min: null,
    page_count: null,
    schedule: [],
    imdb_id: null,
    tvdb_id: null,
    platform_ids: [],
    isbns: [],
    episode_ids: [],
    episode_names: {},
    regional_releases: [],
    adult: false,
    ...fields,
  };
}

export function createSeason(
  season: number,
  firstAirDate: LocalDate,
  episodeCount: number,
  { intervalDays = 7, firstEpisodeNumber = 1 } = {},
): Schedule[number] {
  return {
    season,
    episodes: Array.from({ length: episodeCount }, (_, index) => [
      firstEpisodeNumber + index,
      addDays(firstAirDate, index * intervalDays),
    ]),
  };
}

export function getEpisodeName(title: DataSetTitle, season: number, episode: number): string {
  return title.episode_names[createEpisodeKey(season, episode)] ?? `Episode ${episode}`;
}
