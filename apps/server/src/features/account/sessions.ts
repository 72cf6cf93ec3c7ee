import { randomBytes } from 'node:crypto';
import { ApiError, DAY_MS } from '@tracker/core/common';
import { memoize } from 'es-toolkit';
import { createBatchedLookup } from '../../platform/database/batched-lookup.ts';
import type { Database } from '../../platform/database/connection.ts';
import { executePrepared } from '../../platform/database/prepared.ts';
import { computeSha256 } from '../../platform/hash.ts';
import type {
  LibraryVersions,
  Prefetch,
  Session,
  TokenAuthenticator,
} from '../../platform/http/router.ts';
import type { Platform } from '../../platform/platform.ts';
import { createInvalidTokenError, createRevokedSessionError } from './ended-sessions.ts';

const SESSION_LIFETIME_MS = 180 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

const SESSION_COLUMNS = `user_id, expires_at, suspended_at, region, time_zone,
  coalesce(version, 0) as version, coalesce(token, '') as token,
  coalesce(inbox_version, 0) as inbox_version`;
const SESSION_TABLES = `sessions
  left join libraries using (user_id)
  join accounts on accounts.id = sessions.user_id
  left join profiles on profiles.id = sessions.user_id`;

// OFFSET keeps this one index look-up per hash, whatever number of hashes the planner expects.
const FIND_SESSIONS_SQL = `
  select hex_hash, session.* from json_array_elements_text($1) as hex_hash, lateral (
    select ${SESSION_COLUMNS} from ${SESSION_TABLES}
    where token_hash = decode(hex_hash, 'hex')
    offset 0
  ) as session
`;

interface SessionRow extends LibraryVersions {
  user_id: string;
  expires_at: Date;
  suspended_at: Date | null;
  region: string | null;
  time_zone: string | null;
  prefetch_result?: unknown;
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

async function readSessionRows(
  db: Database,
  hexHashes: string[],
): Promise<Map<string, SessionRow>> {
  const parameters = [JSON.stringify(hexHashes)];
  const rows = await executePrepared<SessionRow & { hex_hash: string }>(db, {
    sql: FIND_SESSIONS_SQL,
    parameters,
  });
  return new Map(rows.map((row) => [row.hex_hash, row]));
}

const getPrefetchingSql = memoize(
  (prefetchSql: string) => `select ${SESSION_COLUMNS}, ${prefetchSql} as prefetch_result
    from ${SESSION_TABLES} where token_hash = $1`,
);

async function readSessionRowWithPrefetch(
  db: Database,
  tokenHash: Buffer,
  { sql, parameter }: Prefetch,
): Promise<SessionRow | undefined> {
  const query = { sql: getPrefetchingSql(sql), parameters: [tokenHash, parameter] };
  const [row] = await executePrepared<SessionRow>(db, query);
  return row;
}

/** Rejects unless `row` is a valid session, and renews it once per RENEWAL_INTERVAL_MS. */
async function resumeSession(
  { db, getNow }: Platform,
  tokenHash: Buffer,
  row: SessionRow | undefined,
): Promise<Session> {
  const now = getNow();
  if (!row) throw await createInvalidTokenError(db, tokenHash);
  if (row.expires_at.getTime() <= now) throw createRevokedSessionError();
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
  return { userId, tokenHash, member, library, prefetchResult: row.prefetch_result };
}

/** The result runs on every request. Those without a prefetch that arrive together share one query. */
export function createTokenAuthenticator(platform: Platform): TokenAuthenticator {
  const findSessionRow = createBatchedLookup((hexHashes) =>
    readSessionRows(platform.db, hexHashes),
  );
  return async (token, prefetch) => {
    const tokenHash = computeSha256(token);
    const row = prefetch
      ? await readSessionRowWithPrefetch(platform.db, tokenHash, prefetch)
      : await findSessionRow(tokenHash.toString('hex'));
    return resumeSession(platform, tokenHash, row);
  };
}

export async function deleteSession(db: Database, tokenHash: Buffer): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}
