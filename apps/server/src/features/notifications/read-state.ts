import { createNotFoundError } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { raiseInboxVersion } from '../library/index.ts';

export async function markNotificationRead(
  db: Database,
  userId: string,
  id: string,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set('read', true)
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError());
  await raiseInboxVersion(db, [userId]);
}

/** `createdUntil` keeps unread what arrived after the member's list was loaded. */
export async function markAllNotificationsRead(
  db: Database,
  userId: string,
  createdUntil: number,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set('read', true)
    .where('user_id', '=', userId)
    .where('read', '=', false)
    .where('created_at', '<=', new Date(createdUntil))
    .execute();
  await raiseInboxVersion(db, [userId]);
}
