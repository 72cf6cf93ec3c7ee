import { isUndefined, omitBy } from 'es-toolkit';
import {
  isInLibrary,
  listEntryCells,
  UNKNOWN_DATE,
  type MemberRecord,
  type TitleCellField,
  type TitleRecord,
} from '../../library/index.ts';
import type { ImportItem } from '../import-item.ts';
import type { MemberValues, TitleValues } from '../library-values.ts';
import { isFurtherStatus } from '../precedence.ts';
import { createImportedCell, fillCell, fillCellMap, type ValueCombiner } from './fill-cells.ts';
import type { ImportContext, ImportTarget } from './import-context.ts';
import { createItemValues, getMarkKey } from './item-values.ts';
import { fillViewingCells } from './viewing-cells.ts';

export interface AppliedItem {
  outcome: 'imported' | 'already_there';
  /** Null when the outcome is `already_there`. */
  titlePatch: TitleRecord | null;
  /** Episodes that cannot be marked, because neither the source nor the matcher numbered them. */
  unnumberedEpisodeCount: number;
}

type TitleCells = Pick<TitleRecord, TitleCellField>;

const WATCHLIST_STATUS: TitleValues['status'] = { choice: 'watchlist', finished_at: null };

const combineStatuses: ValueCombiner<NonNullable<TitleValues['status']>> = (stored, added) => {
  if (stored.choice !== added.choice)
    return isFurtherStatus(added.choice, stored.choice) ? added : stored;
  return (added.finished_at ?? 0) > (stored.finished_at ?? 0) ? added : stored;
};

const combineMarks: ValueCombiner<string> = (stored, added) =>
  stored === UNKNOWN_DATE ? added : stored;

const combinePrivacy: ValueCombiner<boolean> = (stored, added) => stored || added;

function fillEntryCells(
  item: ImportItem,
  record: TitleRecord,
  values: TitleValues,
  source: number,
): TitleCells {
  // A removal outranks every import stamp, so the merge would drop these cells.
  if (record.removed_at) return {};
  const isNewEntry = values.is_in_library && !isInLibrary(record);
  // An undone add outranks the imported `added_at`, so the entry needs another cell to return.
  const needsEntryCell = isNewEntry && record.add_undone_at !== undefined;
  const status = values.status ?? (needsEntryCell ? WATCHLIST_STATUS : null);
  const cells = {
    added_at: isNewEntry ? createImportedCell(values.added_at, source) : undefined,
    status: fillCell(record.status, status, source, combineStatuses),
    rating: fillCell(record.rating, values.rating, source),
    comment: fillCell(record.comment, values.comment, source),
    reading_progress: fillCell(record.reading_progress, values.reading_progress, source),
    page_count: fillCell(record.page_count, values.page_count, source),
    marks: fillCellMap(record.marks, Object.entries(values.marks), source, combineMarks),
    viewings: fillViewingCells(record.viewings ?? {}, values.viewings, {
      source,
      isOwnExport: item.exported_values !== undefined,
    }),
  };
  return needsEntryCell && listEntryCells(cells).length === 0 ? {} : cells;
}

/** The patch for one matched item. It only fills cells that the member has not set or cleared. */
export function applyImportItem(
  item: ImportItem,
  target: ImportTarget,
  context: ImportContext,
): AppliedItem {
  const { title, record, memberRecord } = target;
  const { source, areNewEntriesPrivate } = context;
  const values = item.exported_values ?? createItemValues(item, target, context);

  const entryCells = fillEntryCells(item, record, values, source);
  const isPrivate = areNewEntriesPrivate && entryCells.added_at ? true : values.is_private;
  const listPositions = Object.entries(values.list_positions).filter(
    ([listId]) => memberRecord.lists?.[listId]?.value !== null,
  );
  const cells: TitleCells = omitBy(
    {
      ...entryCells,
      is_private: fillCell(record.is_private, isPrivate, source, combinePrivacy),
      list_positions: fillCellMap(record.list_positions, listPositions, source),
    },
    isUndefined,
  );

  const hasChanges = Object.keys(cells).length > 0;
  return {
    outcome: hasChanges ? 'imported' : 'already_there',
    titlePatch: hasChanges ? { title_key: record.title_key, ...cells } : null,
    unnumberedEpisodeCount: item.episodes.filter(
      (episode) => getMarkKey(episode, title.schedule) === null,
    ).length,
  };
}

/** The patch for an import's cells of the member record. Empty when nothing is new. */
export function applyMemberValues(
  values: MemberValues,
  memberRecord: MemberRecord,
  { source, isListSharingRestored }: ImportContext,
): MemberRecord {
  const newLists = Object.entries(values.lists).filter(([id]) => !memberRecord.lists?.[id]);
  return omitBy(
    {
      top_ten: fillCell(
        memberRecord.top_ten,
        values.top_ten.length > 0 ? values.top_ten : null,
        source,
      ),
      lists: fillCellMap(
        memberRecord.lists,
        newLists.map(([id, list]) => [id, list.name]),
        source,
      ),
      list_sharing: fillCellMap(
        memberRecord.list_sharing,
        newLists.map(([id, list]) => [id, list.is_shared && isListSharingRestored]),
        source,
      ),
      hides_spoilers: fillCell(memberRecord.hides_spoilers, values.hides_spoilers ?? null, source),
      reading_goals: fillCellMap(
        memberRecord.reading_goals,
        Object.entries(values.reading_goals),
        source,
      ),
    },
    isUndefined,
  );
}
