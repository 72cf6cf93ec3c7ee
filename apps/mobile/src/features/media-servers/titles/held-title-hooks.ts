import { useQueryClient } from '@tanstack/react-query';
import type { TitleKey } from '@tracker/core/catalogue';
import { useStore } from 'zustand';
import { useHeldTitleStore } from '../contexts.ts';
import { HELD_TITLES_KEY } from '../queries.ts';

/** The keys of the titles on the member's servers. Available offline. */
export function useHeldTitleKeys(): ReadonlySet<TitleKey> {
  return useStore(useHeldTitleStore(), (state) => state.titleKeys);
}

export function useIsTitleHeld(titleKey: TitleKey): boolean {
  return useStore(useHeldTitleStore(), (state) => state.titleKeys.has(titleKey));
}

/** Returns a function that reloads the keys, to include titles that the backend cached since. */
export function useRefreshHeldTitles(): () => void {
  const queryClient = useQueryClient();
  return () =>
    void queryClient.invalidateQueries({ queryKey: HELD_TITLES_KEY }, { cancelRefetch: false });
}
