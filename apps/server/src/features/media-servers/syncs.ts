import { ApiError, HOUR_MS } from '@tracker/core/common';
import {
  MAX_ITEMS_PER_LINK,
  type ServerItem,
  type ServerLink,
  type ServerSyncParams,
} from '@tracker/core/media-servers';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { convertLinkRow, lockLink, updateLinkRow, type LinkRow } from './links.ts';

/** Until then, a phone that was suspended in the middle of a sync can still finish it. */
const STAGED_ITEM_LIFETIME_MS = HOUR_MS;

function isSyncRunning(link: LinkRow, sync: ServerSyncParams): boolean {
  return link.status === 'syncing' && link.latest_sync_number === sync.sync_number;
}

function assertSyncRunning(link: LinkRow, sync: ServerSyncParams): void {
  if (!isSyncRunning(link, sync)) {
    throw new ApiError('conflict', 'This sync was stopped, or another device started a new one');
  }
}

async function deleteUnusedItems(transaction: Database, link: LinkRow): Promise<void> {
  await transaction
    .deleteFrom('server_items')
    .where('link_id', '=', link.id)
    .where('sync_number', 'is distinct from', link.completed_sync_number)
    .execute();
}

async function failSync(transaction: Database, linkId: string): Promise<void> {
  const link = await updateLinkRow(transaction, linkId, { status: 'failed' });
  await deleteUnusedItems(transaction, link);
}

/** Resolves to the new sync's number. */
export function startSync(
  { db, getNow }: Platform,
  userId: string,
  linkId: string,
): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    const link = await lockLink(transaction, userId, linkId);
    if (link.status === 'syncing') await deleteUnusedItems(transaction, link);
    const { latest_sync_number } = await updateLinkRow(transaction, linkId, {
      status: 'syncing',
      latest_sync_number: link.latest_sync_number + 1,
      staged_item_count: 0,
      heartbeat_at: new Date(getNow()),
    });
    return latest_sync_number;
  });
}

/** An item that is already staged is skipped, so a chunk can be sent again. */
export function stageItems(
  { db, getNow }: Platform,
  userId: string,
  sync: ServerSyncParams,
  items: ServerItem[],
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const link = await lockLink(transaction, userId, sync.id);
    assertSyncRunning(link, sync);
    const { numAffectedRows } = await sql`
      insert into server_items (
        link_id, sync_number, type, server_item_id, tmdb_id, imdb_id, tvdb_id,
        normalized_title, year, alternative_title, alternative_year
      )
      select
        ${link.id}, ${sync.sync_number}, type, server_item_id, tmdb_id, imdb_id, tvdb_id,
        normalized_title, year, alternative_title, alternative_year
      from json_populate_recordset(null::server_items, ${JSON.stringify(items)})
      on conflict do nothing
    `.execute(transaction);

    const stagedItemCount = link.staged_item_count + Number(numAffectedRows);
    if (stagedItemCount > MAX_ITEMS_PER_LINK) {
      const limit = MAX_ITEMS_PER_LINK.toLocaleString('en-US');
      throw new ApiError('too_large', `A server can list up to ${limit} films and series`);
    }
    await updateLinkRow(transaction, link.id, {
      staged_item_count: stagedItemCount,
      heartbeat_at: new Date(getNow()),
    });
  });
}

/** Switches to the staged items in one transaction. Repeating it changes nothing. */
export function completeSync(
  { db, getNow }: Platform,
  userId: string,
  sync: ServerSyncParams,
  expectedItemCount: number,
): Promise<ServerLink> {
  return db.transaction().execute(async (transaction) => {
    const link = await lockLink(transaction, userId, sync.id);
    if (link.completed_sync_number === sync.sync_number) return convertLinkRow(link, getNow());
    assertSyncRunning(link, sync);
    if (link.staged_item_count !== expectedItemCount) {
      throw new ApiError('conflict', 'Part of the list did not arrive. Sync again', 'item_count');
    }

    const { filmCount } = await transaction
      .selectFrom('server_items')
      .select(({ fn }) => fn.countAll<number>().as('filmCount'))
      .where('link_id', '=', link.id)
      .where('sync_number', '=', sync.sync_number)
      .where('type', '=', 'film')
      .executeTakeFirstOrThrow();
    const completedLink = await updateLinkRow(transaction, link.id, {
      status: 'ok',
      completed_sync_number: sync.sync_number,
      last_sync: new Date(getNow()),
      film_count: filmCount,
      series_count: expectedItemCount - filmCount,
    });
    await deleteUnusedItems(transaction, completedLink);
    return convertLinkRow(completedLink, getNow());
  });
}

/** Does nothing to a sync that has completed or was superseded. */
export function abortSync(db: Database, userId: string, sync: ServerSyncParams): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const link = await lockLink(transaction, userId, sync.id);
    if (isSyncRunning(link, sync)) await failSync(transaction, link.id);
  });
}

/** Frees the staged items of syncs whose device never came back. */
export async function abortAbandonedSyncs({ db, getNow }: Platform): Promise<void> {
  const syncs = await db
    .selectFrom('server_links')
    .select(['id', 'user_id', 'latest_sync_number as sync_number'])
    .where('status', '=', 'syncing')
    .where('heartbeat_at', '<', new Date(getNow() - STAGED_ITEM_LIFETIME_MS))
    .execute();
  for (const sync of syncs) await abortSync(db, sync.user_id, sync);
}
