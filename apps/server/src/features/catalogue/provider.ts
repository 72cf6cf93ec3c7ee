import type {
  EpisodeDetails,
  Genre,
  StreamingService,
  TitleDetails,
  TitleKey,
  TitleOffers,
  TitleSummary,
  TitleType,
} from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';

/** `live` when a member waits for the reply. `background` yields the rate budget to `live`. */
export type RequestPriority = 'live' | 'background';

/** A row of a search or of any other list. */
export interface ListedTitle extends TitleSummary {
  original_title: string | null;
}

export interface TitleSearch {
  query: string;
  type: TitleType;
  /** Narrows films and series by their first release. Ignored for books. */
  year?: number;
  /** Narrows books. `query` then matches the title only. */
  author?: string;
}

export interface UpcomingFilter {
  /** Null for any genre. */
  genre: Genre | null;
  region: string;
  /** Both dates are inclusive. */
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface RegionalRelease {
  region: string;
  release_date: LocalDate;
}

export interface PopularFilter {
  type: TitleType;
  /** Null for any genre. */
  genre: Genre | null;
}

/** `imdb` names a film or a series, `tvdb` a series, and `isbn` an edition of a book. */
export interface ExternalTitleId {
  source: 'imdb' | 'tvdb' | 'isbn';
  id: string;
}

export interface ExternalEpisodeId {
  source: 'imdb' | 'tvdb';
  id: string;
}

export interface EpisodeReference {
  title_key: TitleKey;
  season: number;
  episode: number;
}

/**
 * The outside catalogues, uncached. A method resolves to null or an empty list when the source has
 * no such record, and rejects when the source fails.
 */
export interface CatalogueProvider {
  searchTitles(search: TitleSearch, priority: RequestPriority): Promise<ListedTitle[]>;
  /** `listedTitle` is the title's row from an earlier list, which can save requests. */
  getTitleDetails(
    titleKey: TitleKey,
    priority: RequestPriority,
    listedTitle?: TitleSummary,
  ): Promise<TitleDetails | null>;
  getSeason(
    titleKey: TitleKey,
    season: number,
    priority: RequestPriority,
  ): Promise<EpisodeDetails[] | null>;
  getOffers(titleKey: TitleKey, region: string, priority: RequestPriority): Promise<TitleOffers>;
  /** A film's release date in each region that has one. */
  listRegionalReleases(filmKey: TitleKey, priority: RequestPriority): Promise<RegionalRelease[]>;
  /** Films and new series. A film's `release_date` is the one in `filter.region`. */
  listUpcomingTitles(filter: UpcomingFilter, priority: RequestPriority): Promise<ListedTitle[]>;
  listSimilarTitles(titleKey: TitleKey, priority: RequestPriority): Promise<ListedTitle[]>;
  listPopularTitles(filter: PopularFilter, priority: RequestPriority): Promise<ListedTitle[]>;
  /** Genres that the source does not distinguish for `type` have the same canonical genre. */
  getCanonicalGenre(type: TitleType, genre: Genre): Genre;
  findTitle(externalId: ExternalTitleId, priority: RequestPriority): Promise<ListedTitle | null>;
  findEpisode(
    externalId: ExternalEpisodeId,
    priority: RequestPriority,
  ): Promise<EpisodeReference | null>;
  /** Most prominent first. */
  listStreamingServices(region: string, priority: RequestPriority): Promise<StreamingService[]>;
}
