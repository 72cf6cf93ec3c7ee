import type { MemberRecord } from '@tracker/core/library';
import {
  createEndCursor,
  createStartCursor,
  packRecordColumns,
  packTitleColumns,
  unpackRecord,
  type Cursor,
  type Patch,
  type SyncReply,
} from '@tracker/core/sync';
import { isEqual } from 'es-toolkit';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { readTrackedTitles } from '../catalogue/index.ts';
import { writeParsedPatches } from './patches.ts';
import { PAGE_SIZE, readHead, readPage, type LibraryHead } from './queries.ts';
import { omitUndoneImports } from './undone-imports.ts';

type Page = Omit<SyncReply, 'refusals' | 'server_time'>;

const INITIAL_CURSOR = createStartCursor({ version: 0, token: '' });

function createEmptyPage(head: LibraryHead): Page {
  return {
    cursor: createEndCursor(head),
    is_restored: false,
    has_more: false,
    records: null,
    titles: null,
    member_record: null,
    inbox_version: head.inbox_version,
  };
}

async function pullPage(db: Database, userId: string, cursor: Cursor): Promise<Page> {
  const row = await readPage(db, userId, cursor);
  const page = createEmptyPage(row);
  if (!row.is_checkpoint_known) {
    return { ...page, cursor: createStartCursor(row), is_restored: true, has_more: true };
  }

  if (row.records?.title_key.length === PAGE_SIZE) {
    page.has_more = true;
    page.cursor = {
      ...page.cursor,
      record_version: row.last_version,
      title_version: cursor.title_version,
    };
  }
  const titlesByKey = await readTrackedTitles(db, row.outdated_title_keys);
  if (titlesByKey.size > 0) page.titles = packTitleColumns([...titlesByKey.values()]);
  page.records = row.records && packRecordColumns(row.records);
  page.member_record = row.member_record && unpackRecord<MemberRecord>(row.member_record);
  return page;
}

export async function syncLibrary(
  platform: Platform,
  userId: string,
  request: { cursor: Cursor | null; patches: (Patch | null)[] },
): Promise<SyncReply> {
  const { db, getNow } = platform;
  const cursor = request.cursor ?? INITIAL_CURSOR;
  const patches = await omitUndoneImports(db, userId, request.patches);
  const write =
    patches.length > 0 ? await writeParsedPatches(platform, userId, patches) : undefined;
  const head = write?.head ?? (await readHead(db, userId));

  // A device that had everything before its own patches gets the same records by merging them.
  const isDeviceCurrent =
    isEqual(cursor, createEndCursor(write?.previousHead ?? head)) &&
    !write?.outdatedTitleKeys.length;
  const page = isDeviceCurrent ? createEmptyPage(head) : await pullPage(db, userId, cursor);
  return { ...page, refusals: write?.update.refusals ?? [], server_time: getNow() };
}
