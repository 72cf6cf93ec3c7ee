import type { TrackedTitle } from '@tracker/core/catalogue';
import {
  mergeTitleRecords,
  MIN_MEMBER_STAMP,
  type TitleAction,
  type TitleRecord,
} from '@tracker/core/library';
import { createUnknownTitle } from '@tracker/core/sync';
import {
  applyImportItem,
  createImportItem,
  type ImportContext,
  type ImportItem,
} from '@tracker/core/transfer';

export const LIST_ID = '00000000-0000-4000-8000-000000000001';

export const CONTEXT: ImportContext = {
  source: 1,
  today: '2025-06-01',
  timeZone: 'UTC',
  areRatedSeriesWatched: false,
  areNewEntriesPrivate: false,
  isListSharingRestored: false,
};

export const FILM: TrackedTitle = { ...createUnknownTitle('film:949'), title: 'Heat', year: 1995 };

/** Two of its three episodes have aired on `CONTEXT.today`. */
export const SERIES: TrackedTitle = {
  ...FILM,
  id: 'series:1',
  type: 'series',
  title: 'Dark',
  schedule: [
    {
      season: 1,
      episodes: [
        [1, '2020-01-01'],
        [2, '2020-01-08'],
        [3, '2030-01-01'],
      ],
    },
  ],
};

export function createViewing(date: string | null) {
  return { viewed_on: date, rating: null, note: null };
}

export function createItem(title: TrackedTitle, fields: Partial<ImportItem>) {
  return createImportItem({ type: title.type, title: title.title, status: 'done', ...fields });
}

/** Applies an item, and returns the result with the merged record. */
export function importTitle(
  title: TrackedTitle,
  fields: Partial<ImportItem>,
  {
    record = { title_key: title.id },
    ...context
  }: Partial<ImportContext> & { record?: TitleRecord } = {},
) {
  const applied = applyImportItem(
    createItem(title, fields),
    { title, record, memberRecord: {} },
    { ...CONTEXT, ...context },
  );
  return { ...applied, record: mergeTitleRecords(record, applied.titlePatch ?? record) };
}

export function createPatch(title: TrackedTitle, action: TitleAction, record: TitleRecord) {
  const { today } = CONTEXT;
  const patch = action({
    title,
    record,
    memberRecord: {},
    topTen: [],
    stamp: MIN_MEMBER_STAMP,
    now: Date.parse(today),
    today,
  });
  return patch.title ?? { title_key: title.id };
}

/** Applies an action of the member, and returns the merged record. */
export function editRecord(
  title: TrackedTitle,
  action: TitleAction,
  record: TitleRecord = { title_key: title.id },
) {
  return mergeTitleRecords(record, createPatch(title, action, record));
}
