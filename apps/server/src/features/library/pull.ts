import { ApiError } from '@tracker/core/common';
import type { MemberRecord } from '@tracker/core/library';
import {
  createEndCursor,
  createStartCursor,
  packRecordColumns,
  packTitleColumns,
  unpackRecord,
  type Cursor,
  type SyncReply,
} from '@tracker/core/sync';
import pLimit from 'p-limit';
import type { Database } from '../../platform/database/connection.ts';
import type { LibraryVersions } from '../../platform/http/router.ts';
import { PAGE_SIZE, readCellMapPage, readRecordPage, readTitlePage } from './page-queries.ts';
import { INITIAL_HEAD } from './queries.ts';

type SyncPage = Omit<SyncReply, 'refusals' | 'server_time'>;

/** A device that is this many versions behind probably pulls a large page. */
const LARGE_PULL_VERSION_COUNT = 100;
/** Bounds the memory and the connections that first syncs take from other requests. */
const limitLargePulls = pLimit(2);
/** A longer queue would serve devices whose requests have already timed out. */
const MAX_QUEUED_PULL_COUNT = 100;

export function createEmptyPage(head: LibraryVersions): SyncPage {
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

function createRestoredPage(head: LibraryVersions): SyncPage {
  return {
    ...createEmptyPage(head),
    cursor: createStartCursor(head),
    is_restored: true,
    has_more: true,
  };
}

async function pullPage(db: Database, userId: string, cursor: Cursor): Promise<SyncPage> {
  // The database works on all three at once, and the titles are packed before the others arrive.
  const [row, cellMapPage, { token, titles }] = await Promise.all([
    readRecordPage(db, userId, cursor),
    readCellMapPage(db, userId, cursor),
    readTitlePage(db, userId, cursor).then((titlePage) => ({
      token: titlePage?.token,
      titles: titlePage?.titles ? packTitleColumns(titlePage.titles) : null,
    })),
  ]);
  const hasWriteIntervened = token !== row?.token || token !== cellMapPage?.token;
  if (hasWriteIntervened) {
    // In one snapshot the statements run in sequence, and no write can come between them.
    return db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((transaction) => pullPage(transaction, userId, cursor));
  }

  const head = row ?? INITIAL_HEAD;
  const isCheckpointKnown = row?.is_checkpoint_known ?? cursor.checkpoint.version === 0;
  if (!isCheckpointKnown) return createRestoredPage(head);
  const page = createEmptyPage(head);
  if (!row || !cellMapPage) return page;

  if (row.records?.title_key.length === PAGE_SIZE) {
    page.has_more = true;
    page.cursor = {
      ...page.cursor,
      record_version: row.last_version,
      title_version: cursor.title_version,
    };
  }
  page.titles = titles;
  const { marks, viewings, list_positions } = cellMapPage;
  page.records =
    row.records && packRecordColumns({ ...row.records, viewings, list_positions, marks });
  page.member_record = row.member_record && unpackRecord<MemberRecord>(row.member_record);
  return page;
}

export async function schedulePull(
  db: Database,
  userId: string,
  cursor: Cursor,
  head: LibraryVersions,
): Promise<SyncPage> {
  const isLarge = head.version - cursor.record_version >= LARGE_PULL_VERSION_COUNT;
  if (!isLarge) return pullPage(db, userId, cursor);
  if (limitLargePulls.pendingCount >= MAX_QUEUED_PULL_COUNT) {
    throw new ApiError('unavailable', 'The server is busy, try again');
  }
  return limitLargePulls(pullPage, db, userId, cursor);
}
