import type { NotificationContent, NotificationKind } from '@tracker/core/notifications';
import type { Database } from '../../platform/database/connection.ts';

export type NewNotification = NotificationContent & {
  userId: string;
  /** Identifies the event. A member gets one notification per kind and key. */
  eventKey: string;
  createdAt: number;
};

/** Call it in the transaction of the event, which also raises the member's inbox version. */
export async function createNotification(
  db: Database,
  { userId, kind, payload, eventKey, createdAt }: NewNotification,
): Promise<void> {
  await db
    .insertInto('notifications')
    .values({
      user_id: userId,
      kind,
      payload: JSON.stringify(payload),
      actor_id: 'member_id' in payload ? payload.member_id : null,
      event_key: eventKey,
      created_at: new Date(createdAt),
    })
    .onConflict((conflict) => conflict.columns(['user_id', 'kind', 'event_key']).doNothing())
    .execute();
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
