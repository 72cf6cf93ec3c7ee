import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TitleKey } from '@tracker/core/catalogue';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** About 75,000 keys. Android cannot read back a value over 2 MB. */
const MAX_SAVED_LENGTH = 1_000_000;

interface HeldTitleState {
  titleKeys: ReadonlySet<TitleKey>;
  /** Loads the keys saved for offline use, unless the backend has already answered. */
  restoreTitleKeys(): Promise<void>;
  replaceTitleKeys(titleKeys: TitleKey[]): void;
  setIsHeld(titleKey: TitleKey, isHeld: boolean): void;
}

export type HeldTitleStore = StoreApi<HeldTitleState>;

function getStorageKey(userId: string): string {
  return `held-titles.${userId}`;
}

export function deleteSavedHeldTitles(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}

function saveTitleKeys(userId: string, titleKeys: ReadonlySet<TitleKey>): Promise<void> {
  const text = [...titleKeys].join();
  if (text === '' || text.length > MAX_SAVED_LENGTH) return deleteSavedHeldTitles(userId);
  return AsyncStorage.setItem(getStorageKey(userId), text);
}

/** The saved keys are a cache, so a storage failure only hides the badges while offline. */
export function createHeldTitleStore(userId: string): HeldTitleStore {
  let hasBackendKeys = false;
  return createStore((set, get) => {
    function setTitleKeys(titleKeys: Set<TitleKey>): void {
      set({ titleKeys });
      saveTitleKeys(userId, titleKeys).catch(noop);
    }

    return {
      titleKeys: new Set(),

      async restoreTitleKeys() {
        const text = await AsyncStorage.getItem(getStorageKey(userId)).catch(() => null);
        if (text && !hasBackendKeys) set({ titleKeys: new Set(text.split(',')) });
      },

      replaceTitleKeys(titleKeys) {
        hasBackendKeys = true;
        setTitleKeys(new Set(titleKeys));
      },

      setIsHeld(titleKey, isHeld) {
        if (get().titleKeys.has(titleKey) === isHeld) return;
        const titleKeys = new Set(get().titleKeys);
        if (isHeld) titleKeys.add(titleKey);
        else titleKeys.delete(titleKey);
        setTitleKeys(titleKeys);
      },
    };
  });
}
