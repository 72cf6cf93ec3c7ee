import { randomUUID } from 'node:crypto';
import type { TitleKey } from '@tracker/core/catalogue';
import { getLocalDate } from '@tracker/core/common';
import type { MemberRecord, TitleRecord } from '@tracker/core/library';
import { isTitleTracked } from '@tracker/core/sync';
import { chunk } from 'es-toolkit';
import type { Database } from '../../platform/database/connection.ts';
import { enqueueJob } from '../../platform/jobs.ts';
import type { Platform } from '../../platform/platform.ts';
import { fetchTitleDetailsJob } from '../catalogue/index.ts';
import { createEntryColumns } from './entry-row.ts';
import { readSnapshot, type Scope, type Snapshot } from './queries.ts';
import { listActivityChanges, listMemberCellChanges, listTitleCellChanges } from './row-changes.ts';
import { createUpsert, writeChanges, type RowChange, type Write } from './write-statement.ts';

const TITLES_PER_FETCH_JOB = 50;

export interface Update {
  /** Each is written with a new version. All belong to the snapshot's scope. */
  records: TitleRecord[];
  memberRecord: MemberRecord;
  /** Makes devices pull the titles of `records` again. */
  hasTitleChanged?: boolean;
}

interface WritePlan extends Write {
  /** Titles that devices must pull along with their records. */
  outdatedTitleKeys: TitleKey[];
}

export type UpdateResult<Extended extends Update> = WritePlan & { update: Extended };

function planWrite(snapshot: Snapshot, update: Update, now: number): WritePlan {
  const { head: previousHead, timeZone } = snapshot;
  const today = getLocalDate(now, timeZone);
  const head = { ...previousHead };
  const changeGroups: RowChange[][] = [];
  const outdatedTitleKeys: TitleKey[] = [];

  for (const record of update.records) {
    const stored = snapshot.titles.get(record.title_key);
    if (!stored) throw new Error(`${record.title_key} is outside the scope of the update`);
    head.version += 1;
    if (stored.titleVersion === null) head.record_count += 1;
    const isTitleOutdated =
      isTitleTracked(record) && (update.hasTitleChanged || !isTitleTracked(stored.record));
    if (isTitleOutdated) outdatedTitleKeys.push(record.title_key);
    const row = {
      ...createEntryColumns(record, stored.schedule, today),
      version: head.version,
      title_version: isTitleOutdated ? head.version : (stored.titleVersion ?? 0),
    };
    changeGroups.push(
      [createUpsert('entries', row)],
      listTitleCellChanges(stored.record, record),
      listActivityChanges(stored.record, record, row.status, timeZone),
    );
  }

  const memberChanges = listMemberCellChanges(snapshot.memberRecord, update.memberRecord);
  if (memberChanges.length > 0) {
    head.version += 1;
    head.member_record_version = head.version;
  }

  const changes = [...changeGroups.flat(), ...memberChanges];
  if (changes.length > 0) head.token = randomUUID();
  return { previousHead, head, changes, outdatedTitleKeys };
}

/** Returns undefined when another write came after `snapshot`. */
async function attemptUpdate<Extended extends Update>(
  platform: Platform,
  userId: string,
  snapshot: Snapshot,
  computeUpdate: (snapshot: Snapshot) => Extended,
): Promise<UpdateResult<Extended> | undefined> {
  const update = computeUpdate(snapshot);
  const plan = planWrite(snapshot, update, platform.getNow());
  if (plan.changes.length === 0) return { ...plan, update };

  // Enqueued first: after a crash between the two statements, a redundant job has no effect on the library.
  const uncachedKeys = plan.outdatedTitleKeys.filter((key) => !snapshot.titles.get(key)?.schedule);
  for (const titleKeys of chunk(uncachedKeys, TITLES_PER_FETCH_JOB)) {
    await enqueueJob(platform.db, fetchTitleDetailsJob, { title_keys: titleKeys });
  }
  const isWritten = await writeChanges(platform, userId, plan);
  return isWritten ? { ...plan, update } : undefined;
}

async function lockLibrary(transaction: Database, userId: string): Promise<void> {
  await transaction
    .insertInto('libraries')
    .values({ user_id: userId })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet((row) => ({ version: row.ref('libraries.version') })),
    )
    .execute();
}

/**
 * The only write path to a library. The first attempt takes no transaction. If it loses a race, a
 * second one reads under the member's lock, so `computeUpdate` must be pure. `platform.db` may be a
 * transaction. `prefetchedSnapshot` must cover `scope`.
 */
export async function updateLibrary<Extended extends Update>(
  platform: Platform,
  userId: string,
  scope: Scope,
  computeUpdate: (snapshot: Snapshot) => Extended,
  prefetchedSnapshot?: Snapshot,
): Promise<UpdateResult<Extended>> {
  const snapshot = prefetchedSnapshot ?? (await readSnapshot(platform.db, userId, scope));
  const result = await attemptUpdate(platform, userId, snapshot, computeUpdate);
  if (result) return result;

  async function updateUnderLock(db: Database): Promise<UpdateResult<Extended>> {
    await lockLibrary(db, userId);
    const lockedSnapshot = await readSnapshot(db, userId, scope);
    const lockedResult = await attemptUpdate(
      { ...platform, db },
      userId,
      lockedSnapshot,
      computeUpdate,
    );
    if (!lockedResult) throw new Error('The library changed while its row was locked');
    return lockedResult;
  }
  const { db } = platform;
  return db.isTransaction ? updateUnderLock(db) : db.transaction().execute(updateUnderLock);
}
