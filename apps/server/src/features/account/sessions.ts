import { randomBytes } from 'node:crypto';
import { ApiError, DAY_MS } from '@tracker/core/common';
import { computeSha256 } from '../../platform/hash.ts';
import type { Session } from '../../platform/http/router.ts';
import type { Platform } from '../../platform/platform.ts';

const SESSION_LIFETIME_MS = 180 * DAY_MS;

/** Returns the Bearer token. Only its hash is stored. */
export async function createSession({ db, getNow }: Platform, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      token_hash: computeSha256(token),
      user_id: userId,
      expires_at: new Date(getNow() + SESSION_LIFETIME_MS),
    })
    .execute();
  return token;
}

export async function authenticateToken({ db, getNow }: Platform, token: string): Promise<Session> {
  const tokenHash = computeSha256(token);
  const row = await db
    .selectFrom('sessions')
    .leftJoin('profiles', 'profiles.id', 'sessions.user_id')
    .select(['sessions.user_id', 'profiles.region', 'profiles.time_zone'])
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', new Date(getNow()))
    .executeTakeFirst();
  if (!row) throw new ApiError('unauthenticated', 'Sign in again');
  const { user_id: userId, region, time_zone: timeZone } = row;
  const member = region && timeZone ? { id: userId, region, timeZone } : null;
  return { userId, tokenHash, member };
}
