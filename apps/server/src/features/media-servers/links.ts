import { ApiError } from '@tracker/core/common';
import {
  MAX_LINK_COUNT,
  SYNC_HEARTBEAT_TIMEOUT_MS,
  type ServerLink,
  type ServerLinkInput,
} from '@tracker/core/media-servers';
import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { Platform } from '../../platform/platform.ts';

export type LinkRow = Selectable<Tables['server_links']>;

const NEVER_SYNCED = {
  status: 'ok',
  completed_sync_number: null,
  last_sync: null,
  film_count: 0,
  series_count: 0,
} as const;

function createLinkNotFoundError(): ApiError {
  return new ApiError('not_found', 'This server is no longer linked');
}

export function convertLinkRow(row: LinkRow, now: number): ServerLink {
  const heartbeatAgeMs = now - (row.heartbeat_at?.getTime() ?? 0);
  const isInterrupted = row.status === 'syncing' && heartbeatAgeMs > SYNC_HEARTBEAT_TIMEOUT_MS;
  return {
    id: row.id,
    kind: row.kind,
    name: row.name,
    base_url: row.base_url,
    server_id: row.server_id,
    status: isInterrupted ? 'failed' : row.status,
    last_sync: row.last_sync?.getTime() ?? null,
    film_count: row.film_count,
    series_count: row.series_count,
  };
}

/** Every write to a link or its items holds this lock. Another member's link reads as missing. */
export function lockLink(transaction: Database, userId: string, linkId: string): Promise<LinkRow> {
  return transaction
    .selectFrom('server_links')
    .selectAll()
    .where('id', '=', linkId)
    .where('user_id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createLinkNotFoundError);
}

export function updateLinkRow(
  db: Database,
  linkId: string,
  changes: Updateable<Tables['server_links']>,
): Promise<LinkRow> {
  return db
    .updateTable('server_links')
    .set(changes)
    .where('id', '=', linkId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function listServerLinks(
  { db, getNow }: Platform,
  userId: string,
): Promise<ServerLink[]> {
  const rows = await db
    .selectFrom('server_links')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .execute();
  return rows.map((row) => convertLinkRow(row, getNow()));
}

async function editLink(
  transaction: Database,
  link: LinkRow,
  input: ServerLinkInput,
): Promise<LinkRow> {
  const isSameServer = link.kind === input.kind && link.server_id === input.server_id;
  if (isSameServer) return updateLinkRow(transaction, link.id, input);
  await transaction.deleteFrom('server_items').where('link_id', '=', link.id).execute();
  return updateLinkRow(transaction, link.id, { ...input, ...NEVER_SYNCED });
}

export async function saveServerLink(
  { db, getNow }: Platform,
  userId: string,
  linkId: string,
  input: ServerLinkInput,
): Promise<ServerLink> {
  const row = await db.transaction().execute(async (transaction) => {
    // Serialises a member's additions, so that concurrent ones cannot pass MAX_LINK_COUNT.
    await transaction
      .selectFrom('profiles')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createLinkNotFoundError);
    const links = await transaction
      .selectFrom('server_links')
      .select('id')
      .where('user_id', '=', userId)
      .execute();
    if (links.some(({ id }) => id === linkId)) {
      return editLink(transaction, await lockLink(transaction, userId, linkId), input);
    }
    if (links.length >= MAX_LINK_COUNT) {
      throw new ApiError('conflict', `You can link up to ${MAX_LINK_COUNT} servers`);
    }
    return transaction
      .insertInto('server_links')
      .values({ ...input, id: linkId, user_id: userId })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(createLinkNotFoundError);
  });
  return convertLinkRow(row, getNow());
}

export async function deleteServerLink(
  db: Database,
  userId: string,
  linkId: string,
): Promise<void> {
  await db
    .deleteFrom('server_links')
    .where('id', '=', linkId)
    .where('user_id', '=', userId)
    .execute();
}

export async function requireServerLink(
  platform: Platform,
  userId: string,
  linkId: string,
): Promise<ServerLink> {
  const link = (await listServerLinks(platform, userId)).find(({ id }) => id === linkId);
  if (!link) throw createLinkNotFoundError();
  return link;
}
