import { DAY_MS } from '@tracker/core/common';
import { Mutex } from 'es-toolkit';
import { z } from 'zod';

/** TMDB's terms allow its data to be kept for six months. */
const MAX_AGE_MS = 150 * DAY_MS;

/** The part of AsyncStorage that the cache uses. */
export interface CacheStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** JSON values within a size limit. The values written longest ago are evicted first. */
export interface BoundedCache {
  /** Resolves to undefined for a value that is absent, expired or unreadable. */
  readValue<Value>(key: string): Promise<Value | undefined>;
  /** Resolves to false when the value exceeds the limit or the storage refuses it. */
  writeValue(key: string, value: unknown): Promise<boolean>;
  deleteValues(): Promise<void>;
}

interface BoundedCacheOptions {
  storage: CacheStorage;
  /** Starts each storage key of this cache, and no other key. */
  keyPrefix: string;
  maxByteCount: number;
  getNow: () => number;
}

/** Most recently written first. */
const indexSchema = z.array(
  z.object({ key: z.string(), byte_count: z.number(), saved_at: z.number() }),
);
type IndexEntry = z.infer<typeof indexSchema>[number];

export function createBoundedCache(options: BoundedCacheOptions): BoundedCache {
  const { storage, keyPrefix, maxByteCount, getNow } = options;
  const indexKey = `${keyPrefix}index`;
  const getValueKey = (key: string): string => `${keyPrefix}value.${key}`;
  // Each write reads and rewrites the index, so writes must not overlap.
  const writeMutex = new Mutex();

  async function readJson(storageKey: string): Promise<unknown> {
    try {
      const json = await storage.getItem(storageKey);
      return json === null ? undefined : JSON.parse(json);
    } catch {
      return undefined;
    }
  }

  async function readIndex(): Promise<IndexEntry[]> {
    const entries = indexSchema.catch([]).parse(await readJson(indexKey));
    return entries.filter((entry) => getNow() - entry.saved_at < MAX_AGE_MS);
  }

  function takeEntriesWithinLimit(entries: IndexEntry[]): IndexEntry[] {
    let totalByteCount = 0;
    return entries.filter((entry) => {
      totalByteCount += entry.byte_count;
      return totalByteCount <= maxByteCount;
    });
  }

  /** Lists the storage, so it also finds values that a crash or another tab left out of the index. */
  async function deleteKeysExcept(keptKeys: Set<string>): Promise<void> {
    const storageKeys = await storage.getAllKeys();
    const deletedKeys = storageKeys.filter(
      (key) => key.startsWith(keyPrefix) && !keptKeys.has(key),
    );
    if (deletedKeys.length > 0) await storage.multiRemove(deletedKeys);
  }

  return {
    async readValue<Value>(key: string) {
      const isIndexed = (await readIndex()).some((entry) => entry.key === key);
      return isIndexed ? ((await readJson(getValueKey(key))) as Value | undefined) : undefined;
    },

    async writeValue(key, value) {
      const json = JSON.stringify(value);
      const byteCount = new TextEncoder().encode(getValueKey(key) + json).length;
      if (byteCount > maxByteCount) return false;
      await writeMutex.acquire();
      try {
        const otherEntries = (await readIndex()).filter((entry) => entry.key !== key);
        const newEntry = { key, byte_count: byteCount, saved_at: getNow() };
        const entries = takeEntriesWithinLimit([newEntry, ...otherEntries]);
        const valueKeys = entries.map((entry) => getValueKey(entry.key));
        await deleteKeysExcept(new Set([indexKey, ...valueKeys]));
        await storage.setItem(getValueKey(key), json);
        await storage.setItem(indexKey, JSON.stringify(entries));
        return true;
      } catch {
        return false;
      } finally {
        writeMutex.release();
      }
    },

    async deleteValues() {
      await writeMutex.acquire();
      try {
        await deleteKeysExcept(new Set());
      } finally {
        writeMutex.release();
      }
    },
  };
}
