import type { NotificationContent, NotificationKind } from '@tracker/core/notifications';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { enqueueDeliveries } from './push/outbox.ts';

export type NewNotification = NotificationContent & {
  userId: string;
  /** Identifies the event. A member gets one notification per kind and key. */
  eventKey: string;
  createdAt: number;
};

/**
 * Stores the notifications and queues their pushes, skipping duplicates and disabled kinds.
 * Returns the ids of the notified members, whose inbox versions the caller must raise.
 */
export async function createNotifications(
  transaction: Database,
  notifications: NewNotification[],
): Promise<string[]> {
  const candidates = notifications.map(({ userId, kind, payload, eventKey, createdAt }) => ({
    user_id: userId,
    kind,
    payload,
    actor_id: 'member_id' in payload ? payload.member_id : null,
    event_key: eventKey,
    created_at: new Date(createdAt),
  }));
  const { rows } = await sql<{ id: string; user_id: string }>`
    insert into notifications (user_id, kind, payload, actor_id, event_key, created_at)
    select user_id, kind, payload, actor_id, event_key, created_at
    from json_populate_recordset(null::notifications, ${JSON.stringify(candidates)}) as candidates
    where not exists (
      select from disabled_notification_kinds as disabled
      where disabled.user_id = candidates.user_id and disabled.kind = candidates.kind
    )
    on conflict (user_id, kind, event_key) do nothing
    returning id, user_id
  `.execute(transaction);
  const notificationIds = rows.map((row) => row.id);
  await enqueueDeliveries(transaction, notificationIds);
  return rows.map((row) => row.user_id);
}

/** Call it in the transaction of the event, which also raises the member's inbox version. */
export async function createNotification(
  transaction: Database,
  notification: NewNotification,
): Promise<void> {
  await createNotifications(transaction, [notification]);
}

/** Deletes the notifications that `actorId` caused for `userId`, of every kind unless one is given. */
export async function deleteNotificationsFrom(
  db: Database,
  { userId, actorId, kind }: { userId: string; actorId: string; kind?: NotificationKind },
): Promise<void> {
  const query = db
    .deleteFrom('notifications')
    .where('user_id', '=', userId)
    .where('actor_id', '=', actorId);
  await (kind ? query.where('kind', '=', kind) : query).execute();
}
