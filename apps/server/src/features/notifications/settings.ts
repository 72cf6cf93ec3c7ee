import { NOTIFICATION_KINDS, type NotificationSettings } from '@tracker/core/notifications';
import type { Database } from '../../platform/database/connection.ts';

export async function readNotificationSettings(
  db: Database,
  userId: string,
): Promise<NotificationSettings> {
  const rows = await db
    .selectFrom('disabled_notification_kinds')
    .select('kind')
    .where('user_id', '=', userId)
    .execute();
  const disabledKinds = new Set(rows.map((row) => row.kind));
  const entries = NOTIFICATION_KINDS.map((kind) => [kind, !disabledKinds.has(kind)]);
  return Object.fromEntries(entries);
}

export async function updateNotificationSettings(
  db: Database,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  const enabledKinds = NOTIFICATION_KINDS.filter((kind) => changes[kind] === true);
  const disabledKinds = NOTIFICATION_KINDS.filter((kind) => changes[kind] === false);
  if (enabledKinds.length > 0) {
    await db
      .deleteFrom('disabled_notification_kinds')
      .where('user_id', '=', userId)
      .where('kind', 'in', enabledKinds)
      .execute();
  }
  if (disabledKinds.length > 0) {
    await db
      .insertInto('disabled_notification_kinds')
      .values(disabledKinds.map((kind) => ({ user_id: userId, kind })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
