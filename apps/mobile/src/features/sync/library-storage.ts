import AsyncStorage from '@react-native-async-storage/async-storage';
import { isEditKey } from '../../sync/outbox.ts';
import { createMemberStorage, deleteMemberStorage } from '../../sync/storage.ts';

/** Keeps the unsent edits. Call it after the member's SyncProvider has unmounted. */
export async function deleteLibraryCache(userId: string): Promise<void> {
  const storage = createMemberStorage(AsyncStorage, userId);
  await storage.deleteValues((await storage.listKeys()).filter((key) => !isEditKey(key)));
}

/** Deletes the cache and the unsent edits. Call it after the member's SyncProvider has unmounted. */
export function deleteLibraryStorage(userId: string): Promise<void> {
  return deleteMemberStorage(AsyncStorage, userId);
}
