import type { Genre, TitleDetails, TitleKey, TitleOffers } from '@tracker/core/catalogue';
import { addDays, type LocalDate } from '@tracker/core/common';
import { isUpcoming, RELEASE_WINDOW_DAYS } from '@tracker/core/discover';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Platform } from '../../platform/platform.ts';
import {
  createDetailsEntry,
  createListEntry,
  createReplyEntry,
  createSearchKey,
} from './cache/cache-entries.ts';
import { createReadThroughCache, type CachedValue } from './cache/read-through.ts';
import { createReplyReader, readReplies, type ReplyKey } from './cache/reply-store.ts';
import type { CatalogueProvider, ListedTitle, RequestPriority } from './provider.ts';

/** A cached upcoming list serves members in every time zone for half a day. */
const UPCOMING_MARGIN_DAYS = 2;
const REFRESH_CONCURRENCY = 4;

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
  'getTitleDetails' | 'listUpcomingTitles' | 'getCanonicalGenre'
> {
  getTitleDetails(titleKey: TitleKey, priority: RequestPriority): Promise<TitleDetails | null>;
  /** Releases from `today` to 90 days later, soonest first, with the region's dates. */
  listUpcomingTitles(request: UpcomingRequest, priority: RequestPriority): Promise<ListedTitle[]>;
  /** Reads the cache only, in one query. A title with no cached offers is absent from the result. */
  readCachedOffers(
    titleKeys: readonly TitleKey[],
    region: string,
  ): Promise<Map<TitleKey, CachedValue<TitleOffers>>>;
  /**
   * Fetches, at background priority, those of `titleKeys` whose details are missing or expired.
   * Resolves to the keys that could not be fetched because their source failed.
   */
  refreshTitles(titleKeys: readonly TitleKey[]): Promise<TitleKey[]>;
}

export function createCatalogue(platform: Platform, provider: CatalogueProvider): Catalogue {
  const cache = createReadThroughCache(platform.logger);
  const cachePlatform = { ...platform, readReply: createReplyReader(platform) };

  function getReply<Value>(
    replyKey: ReplyKey,
    priority: RequestPriority,
    fetchValue: () => Promise<Value>,
  ): Promise<Value> {
    return cache.getValue(createReplyEntry(cachePlatform, replyKey, fetchValue), priority);
  }

  function getList(
    replyKey: ReplyKey,
    priority: RequestPriority,
    fetchTitles: () => Promise<ListedTitle[]>,
  ): Promise<ListedTitle[]> {
    return cache.getValue(createListEntry(cachePlatform, replyKey, fetchTitles), priority);
  }

  return {
    searchTitles: (search, priority) =>
      getList(createSearchKey(search), priority, () => provider.searchTitles(search, priority)),

    getTitleDetails: (titleKey, priority) =>
      cache.getValue(createDetailsEntry(cachePlatform, provider, titleKey), priority),

    getSeason: (titleKey, season, priority) =>
      getReply(['season', titleKey, season], priority, () =>
        provider.getSeason(titleKey, season, priority),
      ),

    getOffers: (titleKey, region, priority) =>
      getReply(['offers', titleKey, region], priority, () =>
        provider.getOffers(titleKey, region, priority),
      ),

    listRegionalReleases: (filmKey, priority) =>
      getReply(['releases', filmKey], priority, () =>
        provider.listRegionalReleases(filmKey, priority),
      ),

    listSimilarTitles: (titleKey, priority) =>
      getList(['similar', titleKey], priority, () =>
        provider.listSimilarTitles(titleKey, priority),
      ),

    listPopularTitles({ type, genre }, priority) {
      const canonicalGenre = genre && provider.getCanonicalGenre(type, genre);
      return getList(['popular', type, canonicalGenre], priority, () =>
        provider.listPopularTitles({ type, genre }, priority),
      );
    },

    listStreamingServices: (region, priority) =>
      getReply(['services', region], priority, () =>
        provider.listStreamingServices(region, priority),
      ),

    findEpisode: (externalId, priority) =>
      getReply(['episode_lookup', externalId.source, externalId.id], priority, () =>
        provider.findEpisode(externalId, priority),
      ),

    async findTitle(externalId, priority) {
      const replyKey: ReplyKey = ['title_lookup', externalId.source, externalId.id];
      const titles = await getList(replyKey, priority, async () => {
        const title = await provider.findTitle(externalId, priority);
        return title ? [title] : [];
      });
      return titles[0] ?? null;
    },

    // Cached per genre, so members with different sets of favourite genres share the same calls.
    async listUpcomingTitles({ genres, region, today }, priority) {
      const startDate = addDays(today, -UPCOMING_MARGIN_DAYS);
      const endDate = addDays(today, RELEASE_WINDOW_DAYS + UPCOMING_MARGIN_DAYS);
      const lists = await Promise.all(
        (genres.length === 0 ? [null] : uniq(genres)).map((genre) =>
          // Not getList: these rows have one region's dates, and all regions share `titles`.
          getReply(['upcoming', region, genre], priority, () =>
            provider.listUpcomingTitles({ genre, region, startDate, endDate }, priority),
          ),
        ),
      );
      const titles = uniqBy(lists.flat(), (title) => title.id).filter(({ release_date }) =>
        isUpcoming(release_date, today),
      );
      return sortBy(titles, ['release_date']);
    },

    async readCachedOffers(titleKeys, region) {
      const replyKeys = titleKeys.map((titleKey): ReplyKey => ['offers', titleKey, region]);
      const replies = await readReplies<TitleOffers>(platform, replyKeys);
      const offersByKey = new Map<TitleKey, CachedValue<TitleOffers>>();
      titleKeys.forEach((titleKey, index) => {
        const reply = replies[index];
        if (reply) offersByKey.set(titleKey, reply);
      });
      return offersByKey;
    },

    async refreshTitles(titleKeys) {
      const failedKeys: TitleKey[] = [];
      await pLimit(REFRESH_CONCURRENCY).map(titleKeys, async (titleKey) => {
        const entry = createDetailsEntry(cachePlatform, provider, titleKey);
        await cache.getFreshValue(entry, 'background').catch(() => failedKeys.push(titleKey));
      });
      return failedKeys;
    },
  };
}
