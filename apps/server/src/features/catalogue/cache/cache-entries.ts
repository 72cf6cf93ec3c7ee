import type { TitleDetails, TitleKey } from '@tracker/core/catalogue';
import { uniqBy } from 'es-toolkit';
import type { Platform } from '../../../platform/platform.ts';
import type { CatalogueProvider, ListedTitle, TitleSearch } from '../provider.ts';
import { readTitleSummaries } from '../title-queries.ts';
import type { CacheEntry } from './read-through.ts';
import { storeReply, type ReplyKey, type ReplyReader } from './reply-store.ts';
import { readTitleDetails, storeListedTitles, storeTitleDetails } from './title-store.ts';

interface CachePlatform extends Platform {
  readReply: ReplyReader;
}

/** Searches that differ only in letter case or spacing share a key. */
export function createSearchKey({ query, type, year, author }: TitleSearch): ReplyKey {
  const foldText = (text: string): string => text.toLowerCase().replace(/\s+/g, ' ').trim();
  return ['search', type, foldText(query), year, author && foldText(author)];
}

export function createReplyEntry<Value>(
  platform: CachePlatform,
  replyKey: ReplyKey,
  fetchValue: () => Promise<Value>,
): CacheEntry<Value> {
  return {
    key: JSON.stringify(replyKey),
    readCache: () => platform.readReply(replyKey),
    async fetchAndStore() {
      const value = await fetchValue();
      await storeReply(platform, replyKey, value);
      return value;
    },
  };
}

/** Also stores each row in `titles`, where other features join it by key. */
export function createListEntry(
  platform: CachePlatform,
  replyKey: ReplyKey,
  fetchTitles: () => Promise<ListedTitle[]>,
): CacheEntry<ListedTitle[]> {
  return createReplyEntry(platform, replyKey, async () => {
    const titles = uniqBy(await fetchTitles(), (title) => title.id);
    await storeListedTitles(platform, titles);
    return titles;
  });
}

/** A title that its source no longer has keeps its cached details, so members' entries still open. */
export function createDetailsEntry(
  platform: CachePlatform,
  provider: CatalogueProvider,
  titleKey: TitleKey,
): CacheEntry<TitleDetails | null> {
  const missingKey: ReplyKey = ['missing_title', titleKey];
  return {
    key: titleKey,
    async readCache() {
      const details = await readTitleDetails(platform, titleKey);
      if (details?.isFresh) return details;
      const isKnownMissing = (await platform.readReply(missingKey))?.isFresh;
      return isKnownMissing ? { value: details?.value ?? null, isFresh: true } : details;
    },
    async fetchAndStore(priority) {
      const summaries = await readTitleSummaries(platform.db, [titleKey]);
      const details = await provider.getTitleDetails(titleKey, priority, summaries.get(titleKey));
      if (details) {
        await storeTitleDetails(platform, details);
        return details;
      }
      await storeReply(platform, missingKey, true);
      return (await readTitleDetails(platform, titleKey))?.value ?? null;
    },
  };
}
