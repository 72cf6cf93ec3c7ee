import { ApiError, getLocalDate } from '@tracker/core/common';
import {
  MEGABYTE,
  UPLOAD_LIMITS,
  type ImportContext,
  type ImportItem,
} from '@tracker/core/transfer';
import { sumBy } from 'es-toolkit';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { Platform } from '../../platform/platform.ts';

export type ImportRow = Selectable<Tables['imports']>;
export type ItemRow = Selectable<Tables['import_items']>;

export function createImportNotFoundError(): ApiError {
  return new ApiError('not_found', 'This import no longer exists');
}

/**
 * Every write to a member's imports runs in this transaction, so that an Undo sees all that the
 * other imports have applied. No catalogue call happens under the lock.
 */
export function runWithImportLock<Result>(
  platform: Platform,
  userId: string,
  runLocked: (lockedPlatform: Platform) => Promise<Result>,
): Promise<Result> {
  return platform.db.transaction().execute(async (db) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${`imports:${userId}`}, 0))`.execute(
      db,
    );
    return runLocked({ ...platform, db });
  });
}

export function findImportRow(db: Database, importId: number): Promise<ImportRow | undefined> {
  return db.selectFrom('imports').selectAll().where('id', '=', importId).executeTakeFirst();
}

/** Another member's import reads as missing. */
export async function requireImportRow(
  db: Database,
  userId: string,
  importId: number,
): Promise<ImportRow> {
  const importRow = await findImportRow(db, importId);
  if (importRow?.user_id !== userId) throw createImportNotFoundError();
  return importRow;
}

export async function updateImportRow(
  db: Database,
  importId: number,
  changes: Updateable<Tables['imports']>,
): Promise<void> {
  await db.updateTable('imports').set(changes).where('id', '=', importId).execute();
}

export function createImportContext(importRow: ImportRow, now: number): ImportContext {
  const { options } = importRow;
  return {
    source: importRow.id,
    today: getLocalDate(now, importRow.time_zone),
    timeZone: importRow.time_zone,
    areRatedSeriesWatched: options.are_rated_series_watched,
    areNewEntriesPrivate: options.are_new_entries_private,
    isListSharingRestored: options.is_list_sharing_restored,
  };
}

export function countJsonBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

/** Throws when the member's imports then exceed UPLOAD_LIMITS.storedBytes. */
export async function addStoredBytes(
  db: Database,
  importRow: ImportRow,
  byteCount: number,
): Promise<void> {
  await db
    .updateTable('imports')
    .set((row) => ({ byte_count: row('byte_count', '+', byteCount) }))
    .where('id', '=', importRow.id)
    .execute();
  const { total } = await db
    .selectFrom('imports')
    .select(({ fn }) => fn.sum<number>('byte_count').as('total'))
    .where('user_id', '=', importRow.user_id)
    .executeTakeFirstOrThrow();
  if (total > UPLOAD_LIMITS.storedBytes) {
    const limit = `${UPLOAD_LIMITS.storedBytes / MEGABYTE} MB`;
    throw new ApiError('too_large', `Your imports can hold ${limit} in all. Undo one to make room`);
  }
}

/** Ignores an item whose key the import already has. */
export async function insertItems(
  { db, getNow }: Platform,
  importRow: ImportRow,
  entries: [itemKey: string, item: ImportItem][],
): Promise<void> {
  if (entries.length === 0) return;
  const context = JSON.stringify(createImportContext(importRow, getNow()));
  // One JSON parameter is much cheaper to build and to plan than five parameters an item.
  const rows = entries.map(([item_key, item]) => ({ item_key, item, row_count: item.row_count }));
  const insertedRows = await db
    .insertInto('import_items')
    .columns(['import_id', 'context', 'item_key', 'item', 'row_count'])
    .expression(
      sql`select ${importRow.id}, ${context}, item_key, item, row_count
        from json_populate_recordset(null::import_items, ${JSON.stringify(rows)})`,
    )
    .onConflict((conflict) => conflict.columns(['import_id', 'item_key']).doNothing())
    .returning(sql<number>`octet_length(item::text)`.as('byte_count'))
    .execute();
  await addStoredBytes(
    db,
    importRow,
    sumBy(insertedRows, (row) => row.byte_count),
  );
}

export async function countItems(db: Database, importId: number): Promise<number> {
  const { count } = await db
    .selectFrom('import_items')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('import_id', '=', importId)
    .executeTakeFirstOrThrow();
  return count;
}

/** Writes the changeable columns of `rows` in one statement. */
export async function updateItemRows(db: Database, rows: ItemRow[]): Promise<void> {
  // The id array keeps the planner from scanning the table, whose statistics lag behind an upload.
  await sql`
    update import_items
    set item = change.item, context = change.context, row_count = change.row_count,
      outcome = change.outcome, attempt_count = change.attempt_count, title_key = change.title_key,
      candidate_keys = change.candidate_keys, skip_reason = change.skip_reason,
      unnumbered_episode_count = change.unnumbered_episode_count
    from json_populate_recordset(null::import_items, ${JSON.stringify(rows)}) as change
    where import_items.id = change.id and import_items.id = any(${rows.map(({ id }) => id)})
  `.execute(db);
}
