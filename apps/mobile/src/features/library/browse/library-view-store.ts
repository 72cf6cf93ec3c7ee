import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LibraryQuery } from '@tracker/core/library';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface LibraryView extends Omit<LibraryQuery, 'text'> {
  isOnMyServersOnly: boolean;
  layout: 'list' | 'grid';
}

/** The sort and layout outlive a restart. Filters do not, so the library never opens half hidden. */
export const useLibraryViewStore = create<LibraryView>()(
  persist(
    (): LibraryView => ({
      type: null,
      status: null,
      isOnMyServersOnly: false,
      sort: 'added',
      layout: 'list',
    }),
    {
      name: 'library_view',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ sort, layout }) => ({ sort, layout }),
    },
  ),
);

export function updateLibraryView(changes: Partial<LibraryView>): void {
  useLibraryViewStore.setState(changes);
}
