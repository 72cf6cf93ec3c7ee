import AsyncStorage from '@react-native-async-storage/async-storage';
import { memoize } from 'es-toolkit';
import { createBoundedCache } from './bounded-cache.ts';

/** Leaves most of the storage to the library and its unsent edits, which cannot be evicted. */
const MAX_BYTE_COUNT = 1_000_000;

/** One instance per account, so that all of its writes share a mutex. */
export const getCatalogueCache = memoize((userId: string) =>
  createBoundedCache({
    storage: AsyncStorage,
    keyPrefix: `catalogue.${userId}.`,
    maxByteCount: MAX_BYTE_COUNT,
    getNow: () => Date.now(),
  }),
);

export function deleteCatalogueCache(userId: string): Promise<void> {
  return getCatalogueCache(userId).deleteValues();
}
