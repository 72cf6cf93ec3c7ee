import type { Genre, TitleDetails, TitleKey, TitleOffers } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import type { CatalogueProvider, ListedTitle, RequestPriority } from './provider.ts';

export interface UpcomingRequest {
  /** A title needs one of them. Empty means any genre. */
  genres: readonly Genre[];
  region: string;
  today: LocalDate;
}

/**
 * The provider behind the PostgreSQL cache. A method rejects with the ApiError
 * `catalogue_unavailable` only when the source fails and nothing is cached.
 */
export interface Catalogue extends Omit<
  CatalogueProvider,
  'getTitleDetails' | 'listUpcomingTitles'
> {
  getTitleDetails(titleKey: TitleKey, priority: RequestPriority): Promise<TitleDetails | null>;
  /** Releases from `today` to 90 days later, soonest first, with the region's dates. */
  listUpcomingTitles(request: UpcomingRequest, priority: RequestPriority): Promise<ListedTitle[]>;
  /** Reads the cache only, in one query. A title with no cached offers is absent from the result. */
  readCachedOffers(
    titleKeys: readonly TitleKey[],
    region: string,
  ): Promise<Map<TitleKey, TitleOffers>>;
  /**
   * Fetches, at background priority, those of `titleKeys` whose details are missing or expired.
   * Resolves to the keys that could not be fetched because their source failed.
   */
  refreshTitles(titleKeys: readonly TitleKey[]): Promise<TitleKey[]>;
}
