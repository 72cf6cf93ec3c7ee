import type { TitleKey } from '@tracker/core/catalogue';
import { useStore } from 'zustand';
import { useHeldTitleStore } from '../contexts.ts';

/** The keys of the titles on the member's servers. Available offline. */
export function useHeldTitleKeys(): ReadonlySet<TitleKey> {
  return useStore(useHeldTitleStore(), (state) => state.titleKeys);
}

export function useIsTitleHeld(titleKey: TitleKey): boolean {
  return useStore(useHeldTitleStore(), (state) => state.titleKeys.has(titleKey));
}
