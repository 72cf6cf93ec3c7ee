import type { DeviceToken } from '@tracker/core/notifications';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import type { Platform } from '../../../platform/platform.ts';

/** A session has one token and a token has one session, so each replaces its earlier pairing. */
export async function registerDeviceToken(
  { db, getNow }: Platform,
  sessionTokenHash: Buffer,
  { token, platform }: DeviceToken,
): Promise<void> {
  const updatedAt = new Date(getNow());
  const { numUpdatedRows } = await db
    .updateTable('device_tokens')
    .set({ platform, updated_at: updatedAt })
    .where('token', '=', token)
    .where('session_token_hash', '=', sessionTokenHash)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return;

  // Deleting, unlike updating, also drops the pushes queued for the phone's previous account.
  await db
    .deleteFrom('device_tokens')
    .where(({ or }) => or({ token, session_token_hash: sessionTokenHash }))
    .execute();
  // The row lock skips a session that is being deleted, which would violate the foreign key.
  await sql`
    insert into device_tokens (token, user_id, session_token_hash, platform, updated_at)
    select ${token}, user_id, token_hash, ${platform}, ${updatedAt}
    from sessions where token_hash = ${sessionTokenHash}
    for key share
    on conflict do nothing
  `.execute(db);
}

/** Keeps a token that its phone has registered again since the failed push of `sentAt`. */
export async function deleteDeadToken(db: Database, token: string, sentAt: Date): Promise<void> {
  await db
    .deleteFrom('device_tokens')
    .where('token', '=', token)
    .where('updated_at', '<=', sentAt)
    .execute();
}
