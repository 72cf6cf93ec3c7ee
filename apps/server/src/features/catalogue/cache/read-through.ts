import { CATALOGUE_UNAVAILABLE_MESSAGE } from '@tracker/core/catalogue';
import { ApiError } from '@tracker/core/common';
import { withTimeout } from 'es-toolkit';
import type { Logger } from '../../../platform/logger.ts';
import type { RequestPriority } from '../provider.ts';

/** How long a healthy source gets to replace an expired value before that value is served. */
const REFRESH_TIMEOUT_MS = 400;
/** Below the app's own timeout of 10 s, which would report the backend as unreachable. */
const LIVE_TIMEOUT_MS = 8000;

export interface CachedValue<Value> {
  value: Value;
  isFresh: boolean;
}

export interface CacheEntry<Value> {
  /** Entries with equal keys share one call to the source. */
  key: string;
  readCache(): Promise<CachedValue<Value> | undefined>;
  fetchAndStore(priority: RequestPriority): Promise<Value>;
}

export interface ReadThroughCache {
  /** Prefers a fresh value, then an expired one. Otherwise rejects with `catalogue_unavailable`. */
  getValue<Value>(entry: CacheEntry<Value>, priority: RequestPriority): Promise<Value>;
  /** Never resolves to an expired value. Rejects with the source's error. */
  getFreshValue<Value>(entry: CacheEntry<Value>, priority: RequestPriority): Promise<Value>;
}

export function createUnavailableError(): ApiError {
  return new ApiError('catalogue_unavailable', CATALOGUE_UNAVAILABLE_MESSAGE);
}

/** A call to the source outlives a caller that times out, and still fills the cache. */
export function createReadThroughCache(logger: Logger): ReadThroughCache {
  const pendingCalls: Record<RequestPriority, Map<string, Promise<unknown>>> = {
    live: new Map(),
    background: new Map(),
  };

  async function refreshEntry<Value>(
    entry: CacheEntry<Value>,
    priority: RequestPriority,
  ): Promise<Value> {
    try {
      // An identical call may have finished since the caller read the cache.
      const cached = await entry.readCache();
      return cached?.isFresh ? cached.value : await entry.fetchAndStore(priority);
    } catch (error) {
      logger.warn({ err: error }, 'Catalogue request failed');
      throw error;
    }
  }

  function getFreshValue<Value>(
    entry: CacheEntry<Value>,
    priority: RequestPriority,
  ): Promise<Value> {
    const calls = pendingCalls[priority];
    // A live caller never joins a background call, which can be far back in the source's queue.
    const pendingCall = pendingCalls.live.get(entry.key) ?? calls.get(entry.key);
    if (pendingCall) return pendingCall as Promise<Value>;
    const call = refreshEntry(entry, priority).finally(() => calls.delete(entry.key));
    calls.set(entry.key, call);
    return call;
  }

  return {
    getFreshValue,
    async getValue(entry, priority) {
      const cached = await entry.readCache();
      if (cached?.isFresh) return cached.value;
      const call = getFreshValue(entry, priority);
      if (cached) return withTimeout(() => call, REFRESH_TIMEOUT_MS).catch(() => cached.value);
      try {
        return await (priority === 'live' ? withTimeout(() => call, LIVE_TIMEOUT_MS) : call);
      } catch {
        throw createUnavailableError();
      }
    },
  };
}
