import { randomBytes } from 'node:crypto';
import { createNotFoundError } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { computeSha256 } from '../../platform/hash.ts';

const TOKEN_BYTE_COUNT = 24;

export interface FeedOwner {
  id: string;
  time_zone: string;
}

/** Replaces the member's previous token. Only the hash is stored. */
export async function createFeedToken(db: Database, userId: string, now: number): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const columns = { token_hash: computeSha256(token), created_at: new Date(now) };
  await db
    .insertInto('calendar_feeds')
    .values({ user_id: userId, ...columns })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(columns))
    .execute();
  return token;
}

export async function deleteFeedToken(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('calendar_feeds').where('user_id', '=', userId).execute();
}

export async function readFeedCreationTime(db: Database, userId: string): Promise<number | null> {
  const feed = await db
    .selectFrom('calendar_feeds')
    .select('created_at')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return feed?.created_at.getTime() ?? null;
}

/** Rejects with `not_found` when `token` is unknown or revoked, or its owner is suspended. */
export function requireFeedOwner(db: Database, token: string): Promise<FeedOwner> {
  return db
    .selectFrom('calendar_feeds')
    .innerJoin('profiles', 'profiles.id', 'calendar_feeds.user_id')
    .innerJoin('accounts', 'accounts.id', 'calendar_feeds.user_id')
    .select(['profiles.id', 'profiles.time_zone'])
    .where('token_hash', '=', computeSha256(token))
    .where('accounts.suspended_at', 'is', null)
    .executeTakeFirstOrThrow(() => createNotFoundError());
}
