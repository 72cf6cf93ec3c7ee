import { randomBytes } from 'node:crypto';
import { ApiError, DAY_MS } from '@tracker/core/common';
import type { Database } from '../../platform/database/connection.ts';
import { executePrepared } from '../../platform/database/prepared.ts';
import { computeSha256 } from '../../platform/hash.ts';
import type { LibraryVersions, Session } from '../../platform/http/router.ts';
import type { Platform } from '../../platform/platform.ts';

const SESSION_LIFETIME_MS = 180 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

const FIND_SESSION_SQL = `
  select user_id, expires_at, suspended_at, region, time_zone,
    coalesce(version, 0) as version, coalesce(token, '') as token,
    coalesce(inbox_version, 0) as inbox_version
  from sessions
  left join libraries using (user_id)
  join accounts on accounts.id = sessions.user_id
  left join profiles on profiles.id = sessions.user_id
  where token_hash = $1
`;

interface SessionRow extends LibraryVersions {
  user_id: string;
  expires_at: Date;
  suspended_at: Date | null;
  region: string | null;
  time_zone: string | null;
}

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

/** `account_deleted` makes a device wipe its data, so a token that is merely unknown never gets it. */
async function createInvalidTokenError(db: Database, tokenHash: Buffer): Promise<ApiError> {
  const deletedAccountToken = await db
    .selectFrom('deleted_account_tokens')
    .select('token_hash')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  return deletedAccountToken
    ? new ApiError('account_deleted', 'This account was deleted')
    : new ApiError('unauthenticated', 'Sign in again');
}

/** Runs on every request: one query, plus one renewal per session per RENEWAL_INTERVAL_MS. */
export async function authenticateToken({ db, getNow }: Platform, token: string): Promise<Session> {
  const now = getNow();
  const tokenHash = computeSha256(token);
  const [row] = await executePrepared<SessionRow>(db, {
    sql: FIND_SESSION_SQL,
    parameters: [tokenHash],
  });
  if (!row || row.expires_at.getTime() <= now) throw await createInvalidTokenError(db, tokenHash);
  if (row.suspended_at) throw new ApiError('account_suspended', 'This account is suspended');

  const renewedAt = row.expires_at.getTime() - SESSION_LIFETIME_MS;
  if (now - renewedAt >= RENEWAL_INTERVAL_MS) {
    await db
      .updateTable('sessions')
      .set({ expires_at: new Date(now + SESSION_LIFETIME_MS) })
      .where('token_hash', '=', tokenHash)
      .execute();
  }

  const { user_id: userId, region, time_zone: timeZone } = row;
  const member = region && timeZone ? { id: userId, region, timeZone } : null;
  const library = { version: row.version, token: row.token, inbox_version: row.inbox_version };
  return { userId, tokenHash, member, library };
}

export async function deleteSession(db: Database, tokenHash: Buffer): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export async function deleteAllSessions(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
}
