import { ApiError } from '@tracker/core/common';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';

/** Keeps the hashes, so that each device can be told that its session was ended and not lost. */
async function revokeSessions(db: Database, condition: RawBuilder<unknown>): Promise<void> {
  await sql`
    with revoked as (delete from sessions where ${condition} returning token_hash)
    insert into revoked_tokens select token_hash from revoked
  `.execute(db);
}

export function revokeAllSessions(db: Database, userId: string): Promise<void> {
  return revokeSessions(db, sql`user_id = ${userId}`);
}

export function revokeExpiredSessions(db: Database, now: Date): Promise<void> {
  return revokeSessions(db, sql`expires_at <= ${now}`);
}

export function createRevokedSessionError(): ApiError {
  return new ApiError('session_revoked', 'Sign in again');
}

/** A device deletes its cache on any code but `unauthenticated`, which an unknown token gets. */
export async function createInvalidTokenError(db: Database, tokenHash: Buffer): Promise<ApiError> {
  const { rows } = await sql<{ is_deleted: boolean; is_revoked: boolean }>`
    select
      exists (select from deleted_account_tokens where token_hash = ${tokenHash}) as is_deleted,
      exists (select from revoked_tokens where token_hash = ${tokenHash}) as is_revoked
  `.execute(db);
  if (rows[0]?.is_deleted) return new ApiError('account_deleted', 'This account was deleted');
  if (rows[0]?.is_revoked) return createRevokedSessionError();
  return new ApiError('unauthenticated', 'Sign in again');
}
