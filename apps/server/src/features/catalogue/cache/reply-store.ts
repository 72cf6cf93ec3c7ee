import { DAY_MS, HOUR_MS } from '@tracker/core/common';
import { sql } from 'kysely';
import { createBatchedLookup } from '../../../platform/database/batched-lookup.ts';
import { executePrepared } from '../../../platform/database/prepared.ts';
import { computeSha256 } from '../../../platform/hash.ts';
import type { Platform } from '../../../platform/platform.ts';
import type { CachedValue } from './read-through.ts';

/** A reply is fresh for `lifetimeMs`, and is kept until `retentionMs` to be served in an outage. */
const REPLY_POLICIES = {
  search: { lifetimeMs: 12 * HOUR_MS, retentionMs: 30 * DAY_MS },
  season: { lifetimeMs: 6 * HOUR_MS, retentionMs: 150 * DAY_MS },
  offers: { lifetimeMs: DAY_MS, retentionMs: 60 * DAY_MS },
  upcoming: { lifetimeMs: 12 * HOUR_MS, retentionMs: 60 * DAY_MS },
  releases: { lifetimeMs: 20 * HOUR_MS, retentionMs: 60 * DAY_MS },
  popular: { lifetimeMs: DAY_MS, retentionMs: 60 * DAY_MS },
  similar: { lifetimeMs: 14 * DAY_MS, retentionMs: 60 * DAY_MS },
  services: { lifetimeMs: 7 * DAY_MS, retentionMs: 150 * DAY_MS },
  title_lookup: { lifetimeMs: 7 * DAY_MS, retentionMs: 60 * DAY_MS },
  episode_lookup: { lifetimeMs: 7 * DAY_MS, retentionMs: 60 * DAY_MS },
  missing_title: { lifetimeMs: HOUR_MS, retentionMs: HOUR_MS },
};

/** The kind of reply, then the arguments that identify it. */
export type ReplyKey = [keyof typeof REPLY_POLICIES, ...(string | number | null | undefined)[]];

// Hashing bounds the key's size, and keeps search terms out of the database.
function hashReplyKey(replyKey: ReplyKey): Buffer {
  return computeSha256(JSON.stringify(replyKey));
}

/** One element for each of `replyKeys`, in the same order. */
export async function readReplies<Value>(
  { db, getNow }: Platform,
  replyKeys: ReplyKey[],
): Promise<(CachedValue<Value> | undefined)[]> {
  const query = db
    .selectFrom('catalogue_replies')
    .select(['key_hash', 'value', 'fetched_at'])
    .where(sql<boolean>`key_hash = any(${replyKeys.map(hashReplyKey)})`);
  const rows = await executePrepared(db, query.compile());
  const rowsByHash = new Map(rows.map((row) => [row.key_hash.toString('hex'), row]));
  return replyKeys.map((replyKey) => {
    const row = rowsByHash.get(hashReplyKey(replyKey).toString('hex'));
    if (!row) return undefined;
    const ageMs = getNow() - row.fetched_at.getTime();
    return { value: row.value as Value, isFresh: ageMs < REPLY_POLICIES[replyKey[0]].lifetimeMs };
  });
}

export type ReplyReader = <Value>(replyKey: ReplyKey) => Promise<CachedValue<Value> | undefined>;

/** Simultaneous reads share one statement: suggestions and a calendar feed each need dozens. */
export function createReplyReader(platform: Platform): ReplyReader {
  const lookUpReply = createBatchedLookup(async (keyTexts) => {
    const replyKeys = keyTexts.map((keyText) => JSON.parse(keyText) as ReplyKey);
    const replies = await readReplies(platform, replyKeys);
    return new Map(keyTexts.map((keyText, index) => [keyText, replies[index]]));
  });
  return <Value>(replyKey: ReplyKey) =>
    lookUpReply(JSON.stringify(replyKey)) as Promise<CachedValue<Value> | undefined>;
}

export async function storeReply(
  { db, getNow }: Platform,
  replyKey: ReplyKey,
  value: unknown,
): Promise<void> {
  const now = getNow();
  const columns = {
    value: JSON.stringify(value),
    fetched_at: new Date(now),
    delete_at: new Date(now + REPLY_POLICIES[replyKey[0]].retentionMs),
  };
  await db
    .insertInto('catalogue_replies')
    .values({ key_hash: hashReplyKey(replyKey), ...columns })
    .onConflict((conflict) => conflict.column('key_hash').doUpdateSet(columns))
    .execute();
}

export async function deleteExpiredReplies({ db, getNow }: Platform): Promise<void> {
  await db.deleteFrom('catalogue_replies').where('delete_at', '<=', new Date(getNow())).execute();
}
