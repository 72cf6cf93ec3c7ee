import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import type { LibraryEntry, MemberRecord, TitleRecord } from '@tracker/core/library';
import { getDisplayedTopTen } from '@tracker/core/sync';
import { useMemo, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { LibraryEditor } from '../../sync/editor.ts';
import type { LibraryView } from '../../sync/state.ts';
import { useSyncEngine, useSyncState } from './engine-context.ts';

/** The member's local date. It changes at midnight. */
export function useToday(): LocalDate {
  return useSyncState((state) => state.today);
}

/** Undefined when the title is not in the library. */
export function useLibraryEntry(titleKey: TitleKey): LibraryEntry | undefined {
  return useSyncState((state) => state.entries.get(titleKey));
}

/** Those of `titleKeys` that are in the library. An edit to any other title causes no render. */
export function useKeysInLibrary(titleKeys: readonly TitleKey[]): TitleKey[] {
  return useSyncState(useShallow((state) => titleKeys.filter((key) => state.entries.has(key))));
}

/** In no particular order. An entry keeps its identity until it changes. */
export function useLibraryEntries(): LibraryEntry[] {
  const entries = useSyncState((state) => state.entries);
  return useMemo(() => [...entries.values()], [entries]);
}

/** zustand's `shallow` copies both arrays into maps, which is slow for a large selection. */
function hasSameItems<Item>(left: Item[], right: Item[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/**
 * The component renders again only when a selected item changes. `selectItems` runs once for each
 * change of the entries, so it must depend on nothing else.
 */
export function useLibrarySelection<Item>(
  selectItems: (entries: LibraryEntry[]) => Item[],
): Item[] {
  const selectionRef = useRef<{ entries?: LibraryView['entries']; items: Item[] }>({ items: [] });
  return useSyncState(({ entries }) => {
    const previous = selectionRef.current;
    if (entries !== previous.entries) {
      const items = selectItems([...entries.values()]);
      selectionRef.current = {
        entries,
        items: hasSameItems(items, previous.items) ? previous.items : items,
      };
    }
    return selectionRef.current.items;
  });
}

export function useHasLibraryEntries(): boolean {
  return useSyncState((state) => state.entries.size > 0);
}

/**
 * A title that was never edited has a record with no cells. With `selectValue`, the component
 * renders again only when the selected value changes, by shallow comparison.
 */
export function useTitleRecord(titleKey: TitleKey): TitleRecord;
export function useTitleRecord<Selected>(
  titleKey: TitleKey,
  selectValue: (record: TitleRecord) => Selected,
): Selected;
export function useTitleRecord(
  titleKey: TitleKey,
  selectValue: (record: TitleRecord) => unknown = (record) => record,
): unknown {
  return useSyncState(
    useShallow((state) => selectValue(state.records.get(titleKey) ?? { title_key: titleKey })),
  );
}

/** Includes removed titles, and titles that are only on a list. */
export function useTitleRecords(): TitleRecord[] {
  const records = useSyncState((state) => state.records);
  return useMemo(() => [...records.values()], [records]);
}

/** Defined for every title that is in the library or on a list. */
export function useTrackedTitle(titleKey: TitleKey): TrackedTitle | undefined {
  return useSyncState((state) => state.titles.get(titleKey));
}

export function useTrackedTitles(): ReadonlyMap<TitleKey, TrackedTitle> {
  return useSyncState((state) => state.titles);
}

export function useMemberRecord(): MemberRecord {
  return useSyncState((state) => state.memberRecord);
}

/** In rank order. */
export function useTopTen(): LibraryEntry[] {
  return useSyncState(
    useShallow((state) =>
      getDisplayedTopTen(state).flatMap((titleKey) => state.entries.get(titleKey) ?? []),
    ),
  );
}

/** The editor and its functions keep their identity. */
export function useLibraryEditor(): LibraryEditor {
  return useSyncEngine().editor;
}

export function useUnsentEditCount(): number {
  return useSyncState((state) => state.unsentEditCount);
}

/** The function resolves once everything is sent and pulled, and rejects if the sync fails. */
export function useSyncNow(): () => Promise<void> {
  return useSyncEngine().syncNow;
}

/** Until this is true, an empty library may only be one that has not arrived yet. */
export function useIsFirstSyncComplete(): boolean {
  return useSyncState((state) => state.isFirstSyncComplete);
}

/** Whether the latest sync failed. */
export function useHasSyncFailed(): boolean {
  return useSyncState((state) => state.hasSyncFailed);
}

/** Null until the first reply. It changes when requests, recommendations or notifications do. */
export function useInboxVersion(): number | null {
  return useSyncState((state) => state.inboxVersion);
}
