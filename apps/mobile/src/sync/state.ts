import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import {
  createLibraryEntry,
  isInLibrary,
  mergeMemberRecords,
  mergeTitleRecords,
  type LibraryEntry,
  type MemberRecord,
  type TitleRecord,
} from '@tracker/core/library';
import { createUnknownTitle, isTitleTracked, type Patch } from '@tracker/core/sync';
import { isEqual } from 'es-toolkit';
import type { Replica } from './replica.ts';

/** The replica merged with the outbox. Every map and value keeps its identity until it changes. */
export interface LibraryView {
  today: LocalDate;
  /** Includes removed titles, and titles that are only on a list. */
  records: ReadonlyMap<TitleKey, TitleRecord>;
  /** Has a title for every record that is in the library or on a list. */
  titles: ReadonlyMap<TitleKey, TrackedTitle>;
  entries: ReadonlyMap<TitleKey, LibraryEntry>;
  memberRecord: MemberRecord;
}

export interface SyncState extends LibraryView {
  isFirstSyncComplete: boolean;
  unsentEditCount: number;
  /** Null until this run's first reply. */
  inboxVersion: number | null;
  hasSyncFailed: boolean;
  hasStorageFailed: boolean;
}

export function createInitialState(today: LocalDate): SyncState {
  return {
    today,
    records: new Map(),
    titles: new Map(),
    entries: new Map(),
    memberRecord: {},
    isFirstSyncComplete: false,
    unsentEditCount: 0,
    inboxVersion: null,
    hasSyncFailed: false,
    hasStorageFailed: false,
  };
}

/** Copies `map` only if a value changes. An undefined value deletes its key. */
function updateMap<Value>(
  map: ReadonlyMap<TitleKey, Value>,
  titleKeys: Iterable<TitleKey>,
  getValue: (titleKey: TitleKey) => Value | undefined,
): ReadonlyMap<TitleKey, Value> {
  let updatedMap: Map<TitleKey, Value> | undefined;
  for (const titleKey of titleKeys) {
    const value = getValue(titleKey);
    const previousValue = map.get(titleKey);
    // At a start every value is new, and needs no deep comparison.
    if (previousValue === undefined ? value === undefined : isEqual(value, previousValue)) continue;
    updatedMap ??= new Map(map);
    if (value === undefined) updatedMap.delete(titleKey);
    else updatedMap.set(titleKey, value);
  }
  return updatedMap ?? map;
}

function updateEntries(view: LibraryView, titleKeys: Iterable<TitleKey>): LibraryView {
  const entries = updateMap(view.entries, titleKeys, (titleKey) => {
    const record = view.records.get(titleKey);
    const title = view.titles.get(titleKey);
    if (!record || !title || !isInLibrary(record)) return undefined;
    return createLibraryEntry(record, title, view.today);
  });
  return { ...view, entries };
}

/** Shows `patches` on top of `base`. Other titles stay as they are. */
function overlayPatches(
  view: LibraryView,
  replica: Replica,
  base: { records: TitleRecord[]; memberRecord: MemberRecord },
  patches: Patch[],
): LibraryView {
  const mergedRecords = new Map(base.records.map((record) => [record.title_key, record]));
  let { memberRecord } = base;
  for (const { title, member } of patches) {
    const record = title && mergedRecords.get(title.title_key);
    if (record) mergedRecords.set(record.title_key, mergeTitleRecords(record, title));
    if (member) memberRecord = mergeMemberRecords(memberRecord, member);
  }
  if (isEqual(memberRecord, view.memberRecord)) memberRecord = view.memberRecord;

  const titleKeys = [...mergedRecords.keys()];
  const records = updateMap(view.records, titleKeys, (titleKey) => mergedRecords.get(titleKey));
  const titles = updateMap(view.titles, titleKeys, (titleKey) => {
    const title = replica.getTitle(titleKey);
    return !title && isTitleTracked(records.get(titleKey)) ? createUnknownTitle(titleKey) : title;
  });
  return updateEntries({ ...view, records, titles, memberRecord }, titleKeys);
}

/** Adds one tap to the view, at a cost that does not depend on the size of the outbox. */
export function addPatchToView(view: LibraryView, replica: Replica, patch: Patch): LibraryView {
  const titleKey = patch.title?.title_key;
  const records = titleKey ? [view.records.get(titleKey) ?? { title_key: titleKey }] : [];
  return overlayPatches(view, replica, { records, memberRecord: view.memberRecord }, [patch]);
}

/** Derives the member record and the records of `titleKeys` again. */
export function rebuildView(
  view: LibraryView,
  replica: Replica,
  unsentPatches: Patch[],
  titleKeys: TitleKey[],
): LibraryView {
  const records = titleKeys.map((titleKey) => replica.getRecord(titleKey));
  const base = { records, memberRecord: replica.memberRecord };
  return overlayPatches(view, replica, base, unsentPatches);
}

export function setViewDate(view: LibraryView, today: LocalDate): LibraryView {
  return today === view.today ? view : updateEntries({ ...view, today }, view.entries.keys());
}
