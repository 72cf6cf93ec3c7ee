import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteMemberStorage } from '../../sync/storage.ts';

/** Deletes the cache and the unsent edits. Call it after the member's SyncProvider has unmounted. */
export function deleteLibraryStorage(userId: string): Promise<void> {
  return deleteMemberStorage(AsyncStorage, userId);
}
