import { mergeRankedLists, type SearchResults, type TitleType } from '@tracker/core/catalogue';
import { MINUTE_MS } from '@tracker/core/common';
import { withTimeout } from 'es-toolkit';
import type { Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { createSearchKey } from './cache/cache-entries.ts';
import { createUnavailableError } from './cache/read-through.ts';
import { readReplies } from './cache/reply-store.ts';
import type { Catalogue } from './catalogue.ts';
import type { ListedTitle } from './provider.ts';

/** How long one type's results wait for another's. It covers the retry after 2 s. */
const SLOW_SOURCE_TIMEOUT_MS = 3500;

const UNCACHED_SEARCH_LIMIT: RateLimit = {
  name: 'uncached_search',
  maxRequestCount: 60,
  windowMs: MINUTE_MS,
  message: 'Too many searches. Try again in a minute',
};

/** Keeps one member from spending the sources' shared rate budgets. A cached search is free. */
export async function limitUncachedSearch(
  platform: Platform,
  userId: string,
  query: string,
  types: readonly TitleType[],
): Promise<void> {
  const replyKeys = types.map((type) => createSearchKey({ query, type }));
  const replies = await readReplies(platform, replyKeys);
  if (replies.every((reply) => reply?.isFresh)) return;
  await consumeRateLimit(platform, UNCACHED_SEARCH_LIMIT, userId);
}

/** Omits the types that failed or were too slow. Rejects only when every type fails. */
async function fetchTitlesByType(
  types: readonly TitleType[],
  fetchTitles: (type: TitleType) => Promise<ListedTitle[]>,
): Promise<{ lists: ListedTitle[][]; unavailableTypes: TitleType[] }> {
  const titlesByType = new Map<TitleType, ListedTitle[]>();
  const calls = types.map(async (type) => titlesByType.set(type, await fetchTitles(type)));
  try {
    await withTimeout(() => Promise.allSettled(calls), SLOW_SOURCE_TIMEOUT_MS);
  } catch {
    // Past the timeout, the first type that succeeds is enough.
    await Promise.allSettled([Promise.any(calls)]);
  }
  if (titlesByType.size === 0) throw createUnavailableError();
  return {
    lists: types.map((type) => titlesByType.get(type) ?? []),
    unavailableTypes: types.filter((type) => !titlesByType.has(type)),
  };
}

export async function getSearchResults(
  catalogue: Catalogue,
  query: string,
  types: readonly TitleType[],
): Promise<SearchResults> {
  const { lists, unavailableTypes } = await fetchTitlesByType(types, (type) =>
    catalogue.searchTitles({ query, type }, 'live'),
  );
  return { results: mergeRankedLists(lists, query), unavailable_types: unavailableTypes };
}

export async function getPopularResults(
  catalogue: Catalogue,
  types: readonly TitleType[],
): Promise<SearchResults> {
  const { lists, unavailableTypes } = await fetchTitlesByType(types, (type) =>
    catalogue.listPopularTitles({ type, genre: null }, 'live'),
  );
  return { results: mergeRankedLists(lists), unavailable_types: unavailableTypes };
}
