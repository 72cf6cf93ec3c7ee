import {
  titleDetailsSchema,
  titleSummarySchema,
  type Genre,
  type OfferKind,
  type StreamingService,
} from '@tracker/core/catalogue';
import type {
  CatalogueProvider,
  ListedTitle,
} from '../../apps/server/src/features/catalogue/index.ts';
import {
  getEpisodeName,
  type CatalogueDataSet,
  type DataSetPlatform,
  type DataSetTitle,
} from './data-set.ts';
import { getLogoPath } from './logo-routes.ts';
import { createTitleIndex } from './title-index.ts';

const PAGE_SIZE = 20;
const INDEX_SOURCES = { imdb: 'imdb_id', tvdb: 'tvdb_id', isbn: 'isbn' } as const;
const OFFER_KINDS_BY_SOURCE_KIND: Record<DataSetPlatform['kinds'][number], OfferKind> = {
  flatrate: 'subscription',
  free: 'free',
  ads: 'free',
  rent: 'rent',
  buy: 'buy',
};

function getListedTitle(title: DataSetTitle): ListedTitle {
  return { ...titleSummarySchema.parse(title), original_title: title.original_title };
}

function getFirstPage(titles: DataSetTitle[]): ListedTitle[] {
  return titles.slice(0, PAGE_SIZE).map(getListedTitle);
}

function getStreamingService({ id, name }: DataSetPlatform): StreamingService {
  return { provider_id: id, provider_name: name, logo_url: getLogoPath(id) };
}

function matchesGenre(title: DataSetTitle, genre: Genre | null): boolean {
  return genre === null || title.genres.includes(genre);
}

/** Stands in for TMDB and Open Library. */
export function createSampleProvider({ titles, platforms }: CatalogueDataSet): CatalogueProvider {
  const index = createTitleIndex(titles);

  function listPlatforms(region: string): DataSetPlatform[] {
    return platforms.filter(({ regions }) => regions.includes(region));
  }

  return {
    async searchTitles({ query, type, year, author = '' }) {
      const matches = index.searchTitles(`${query} ${author}`, [type]);
      const isAnyYear = year === undefined || type === 'book';
      return getFirstPage(matches.filter((title) => isAnyYear || title.year === year));
    },
    async getTitleDetails(titleKey) {
      const title = index.getTitle(titleKey);
      return title ? titleDetailsSchema.parse(title) : null;
    },
    async getSeason(titleKey, seasonNumber) {
      const title = index.getTitle(titleKey);
      const season = title?.schedule.find((candidate) => candidate.season === seasonNumber);
      if (!title || !season) return null;
      return season.episodes.map(([episodeNumber, airDate]) => ({
        episode_number: episodeNumber,
        name: getEpisodeName(title, seasonNumber, episodeNumber),
        air_date: airDate,
        runtime: title.runtime_min,
      }));
    },
    async getOffers(titleKey, region) {
      const platformIds = index.getTitle(titleKey)?.platform_ids ?? [];
      const providers = listPlatforms(region)
        .filter(({ id }) => platformIds.includes(id))
        .flatMap((platform) =>
          platform.kinds.map((sourceKind) => ({
            ...getStreamingService(platform),
            kind: OFFER_KINDS_BY_SOURCE_KIND[sourceKind],
          })),
        );
      return { providers, link: null };
    },
    async listRegionalReleases(filmKey) {
      return index.getTitle(filmKey)?.regional_releases ?? [];
    },
    async listUpcomingTitles({ genre, startDate, endDate }) {
      return [...index.listTitles('film'), ...index.listTitles('series')]
        .filter(({ release_date: date }) => date !== null && date >= startDate && date <= endDate)
        .filter((title) => matchesGenre(title, genre))
        .map(getListedTitle);
    },
    async listSimilarTitles(titleKey) {
      const title = index.getTitle(titleKey);
      return title ? getFirstPage(index.listSimilarTitles(title)) : [];
    },
    async listPopularTitles({ type, genre }) {
      return getFirstPage(index.listTitles(type).filter((title) => matchesGenre(title, genre)));
    },
    getCanonicalGenre: (_type, genre) => genre,
    async findTitle({ source, id }) {
      const title = index.findByExternalId(INDEX_SOURCES[source], id);
      return title ? getListedTitle(title) : null;
    },
    async findEpisode({ source, id }) {
      const match = index.findEpisodeByExternalId(INDEX_SOURCES[source], id);
      if (!match) return null;
      return { title_key: match.title.id, season: match.season, episode: match.episode };
    },
    async listStreamingServices(region) {
      return listPlatforms(region).map(getStreamingService);
    },
  };
}
