import { omit, pick } from 'es-toolkit';
import {
  combineMemberCells,
  combineTitleCells,
  isInLibrary,
  listEntryCells,
  mergeMemberRecords,
  mergeTitleRecords,
  type CellCombiner,
  type MemberRecord,
  type TitleRecord,
} from '../../library/index.ts';
import type { ImportItem } from '../import-item.ts';
import type { MemberValues } from '../library-values.ts';
import { applyImportItem, applyMemberValues } from './apply-import.ts';
import { isMemberCell } from './fill-cells.ts';
import type { ImportContext, ImportTarget } from './import-context.ts';
import { isNoteMarker } from './item-viewings.ts';

/** An item of an import that stays, with the context in which it was applied. */
export interface RemainingItem {
  item: ImportItem;
  context: ImportContext;
}

export interface RemainingMemberValues {
  values: MemberValues;
  context: ImportContext;
}

function createSourceFilter(removedSources: number[]): CellCombiner {
  return (cell) =>
    cell?.source !== undefined && removedSources.includes(cell.source) ? undefined : cell;
}

/**
 * A status of the member keeps an import from marking a series in full. If the import `source` has
 * marks in `storedRecord`, that status came later, and must not keep them from being written again.
 */
function getRecordForReplay(
  record: TitleRecord,
  storedRecord: TitleRecord,
  source: number,
): TitleRecord {
  const hasMarks = Object.values(storedRecord.marks ?? {}).some((cell) => cell.source === source);
  return hasMarks && isMemberCell(record.status) ? omit(record, ['status']) : record;
}

/**
 * The record without the import `source`. It replaces the stored record: cells are deleted rather
 * than cleared, so the same file can be imported again.
 *
 * `remainingItems` holds, oldest first, all items that other imports matched to this title. They
 * are applied again, because they wrote nothing where `source` had written first.
 */
export function undoTitleImport(
  source: number,
  target: ImportTarget,
  remainingItems: RemainingItem[],
): TitleRecord {
  const storedRecord = target.record;
  const removedSources = [source, ...remainingItems.map(({ context }) => context.source)];
  let record = mergeTitleRecords(
    combineTitleCells(storedRecord, storedRecord, createSourceFilter(removedSources)),
    pick(storedRecord, ['title_key', 'removed_at', 'add_undone_at']),
  );
  // Without their markers, the other imports would restore notes that the member has deleted.
  const noteMarkers = Object.entries(storedRecord.viewings ?? {}).filter(
    ([, cell]) => isNoteMarker(cell) && cell.source !== source,
  );
  if (noteMarkers.length > 0)
    record.viewings = { ...record.viewings, ...Object.fromEntries(noteMarkers) };

  for (const { item, context } of remainingItems) {
    const itemRecord = getRecordForReplay(record, storedRecord, context.source);
    const { titlePatch } = applyImportItem(item, { ...target, record: itemRecord }, context);
    if (titlePatch) record = mergeTitleRecords(record, titlePatch);
  }

  const entryCell = record.added_at ?? listEntryCells(record)[0];
  if (!entryCell) return record;
  // The entry stays, so it needs added_at and must not become visible to friends.
  const entrySource = entryCell.source ?? source;
  if (!isInLibrary(record) && storedRecord.added_at)
    record.added_at = { ...storedRecord.added_at, source: entrySource };
  if (!record.is_private && storedRecord.is_private?.value)
    record.is_private = { ...storedRecord.is_private, source: entrySource };
  return record;
}

/**
 * The member record without the import `source`, to replace the stored one. Call it after
 * `undoTitleImport`: a list stays if it is in `usedListIds`, the lists that still hold a title,
 * or if the member has set its name or sharing.
 */
export function undoMemberImport(
  source: number,
  memberRecord: MemberRecord,
  usedListIds: ReadonlySet<string>,
  remainingImports: RemainingMemberValues[],
): MemberRecord {
  const { lists = {}, list_sharing = {} } = memberRecord;
  const keptListIds = Object.keys(lists).filter(
    (id) => usedListIds.has(id) || isMemberCell(lists[id]) || isMemberCell(list_sharing[id]),
  );
  let record = mergeMemberRecords(
    combineMemberCells(memberRecord, memberRecord, createSourceFilter([source])),
    { lists: pick(lists, keptListIds), list_sharing: pick(list_sharing, keptListIds) },
  );
  for (const { values, context } of remainingImports) {
    record = mergeMemberRecords(record, applyMemberValues(values, record, context));
  }
  return record;
}
