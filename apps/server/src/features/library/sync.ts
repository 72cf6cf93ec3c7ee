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
import pLimit from 'p-limit';
import type { Database } from '../../platform/database/connection.ts';
import type { LibraryVersions, Session } from '../../platform/http/router.ts';
import type { Platform } from '../../platform/platform.ts';
import { PAGE_SIZE, readRecordPage, readTitlePage } from './page-queries.ts';
import { writeParsedPatches } from './patches.ts';
import { INITIAL_HEAD } from './queries.ts';
import { omitUndoneImports } from './undone-imports.ts';

type Page = Omit<SyncReply, 'refusals' | 'server_time'>;

const INITIAL_CURSOR = createStartCursor(INITIAL_HEAD);
/** A device that is this many versions behind probably pulls a large page. */
const LARGE_PULL_VERSION_COUNT = 100;
/** Bounds the memory and the connections that first syncs take from other requests. */
const limitLargePulls = pLimit(2);

function createEmptyPage(head: LibraryVersions): Page {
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

function createRestoredPage(head: LibraryVersions): Page {
  return {
    ...createEmptyPage(head),
    cursor: createStartCursor(head),
    is_restored: true,
    has_more: true,
  };
}

async function pullPage(db: Database, userId: string, cursor: Cursor): Promise<Page> {
  // The titles arrive first, and are packed while the database is still reading the records.
  const [row, { token, titles }] = await Promise.all([
    readRecordPage(db, userId, cursor),
    readTitlePage(db, userId, cursor).then((titlePage) => ({
      token: titlePage?.token,
      titles: titlePage?.titles ? packTitleColumns(titlePage.titles) : null,
    })),
  ]);
  const hasWriteIntervened = token !== row?.token;
  if (hasWriteIntervened) return pullPage(db, userId, cursor);

  const head = row ?? INITIAL_HEAD;
  const isCheckpointKnown = row?.is_checkpoint_known ?? cursor.checkpoint.version === 0;
  if (!isCheckpointKnown) return createRestoredPage(head);
  const page = createEmptyPage(head);
  if (!row) return page;

  if (row.records?.title_key.length === PAGE_SIZE) {
    page.has_more = true;
    page.cursor = {
      ...page.cursor,
      record_version: row.last_version,
      title_version: cursor.title_version,
    };
  }
  page.titles = titles;
  page.records = row.records && packRecordColumns(row.records);
  page.member_record = row.member_record && unpackRecord<MemberRecord>(row.member_record);
  return page;
}

function schedulePull(
  db: Database,
  userId: string,
  cursor: Cursor,
  head: LibraryVersions,
): Promise<Page> {
  const isLarge = head.version - cursor.record_version >= LARGE_PULL_VERSION_COUNT;
  return isLarge ? limitLargePulls(pullPage, db, userId, cursor) : pullPage(db, userId, cursor);
}

export async function syncLibrary(
  platform: Platform,
  { userId, library }: Session,
  request: { cursor: Cursor | null; patches: (Patch | null)[] },
): Promise<SyncReply> {
  const { db, getNow } = platform;
  const cursor = request.cursor ?? INITIAL_CURSOR;
  const patches = await omitUndoneImports(db, userId, request.patches);
  const write =
    patches.length > 0 ? await writeParsedPatches(platform, userId, patches) : undefined;
  const head = write?.head ?? library;

  // A device that had everything before its own patches gets the same records by merging them.
  const isDeviceCurrent =
    isEqual(cursor, createEndCursor(write?.previousHead ?? head)) &&
    !write?.outdatedTitleKeys.length;
  const page = isDeviceCurrent
    ? createEmptyPage(head)
    : await schedulePull(db, userId, cursor, head);
  return { refusals: write?.update.refusals ?? [], server_time: getNow(), ...page };
}
