import { ApiError } from '@tracker/core/common';
import { sql } from 'kysely';
import { computeSha256 } from './hash.ts';
import type { JobHandler } from './jobs.ts';
import type { Platform } from './platform.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMs: number;
  /** Shown to the member when the limit is exceeded. */
  message: string;
}

function computeKeyHash(limit: RateLimit, subject: string): Buffer {
  return computeSha256(`${limit.name}:${subject}`);
}

/** Counts one request by `subject` in a fixed window that all servers share. Throws past the limit. */
export async function consumeRateLimit(
  { db, getNow }: Platform,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = getNow();
  const isExpired = sql`rate_limits.expires_at <= ${new Date(now)}`;
  const { request_count } = await db
    .insertInto('rate_limits')
    .values({
      key_hash: computeKeyHash(limit, subject),
      request_count: 1,
      expires_at: new Date(now + limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        request_count: sql`case when ${isExpired} then 1 else rate_limits.request_count + 1 end`,
        expires_at: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning('request_count')
    .executeTakeFirstOrThrow();
  if (request_count > limit.maxRequestCount) throw new ApiError('rate_limited', limit.message);
}

/** Reverses one consumeRateLimit call, for a request that the server failed to serve. */
export async function refundRateLimit(
  { db }: Platform,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await db
    .updateTable('rate_limits')
    .set({ request_count: sql`greatest(request_count - 1, 0)` })
    .where('key_hash', '=', computeKeyHash(limit, subject))
    .execute();
}

export function createRateLimitCleanupHandler({ db, getNow }: Platform): JobHandler {
  return {
    name: 'delete_expired_rate_limits',
    schedule: '17 * * * *',
    async run() {
      await db.deleteFrom('rate_limits').where('expires_at', '<=', new Date(getNow())).execute();
    },
  };
}
