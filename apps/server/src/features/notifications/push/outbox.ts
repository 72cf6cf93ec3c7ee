import type { TitleKey } from '@tracker/core/catalogue';
import { MINUTE_MS } from '@tracker/core/common';
import type { NotificationKind } from '@tracker/core/notifications';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../../platform/database/connection.ts';
import { enqueueJob, type JobDefinition } from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';

/** A claimed delivery is due again after this long, in case its server has crashed. */
const LEASE_MS = 5 * MINUTE_MS;

export const sendPushesJob: JobDefinition<object> = {
  name: 'send_pushes',
  payloadSchema: z.object({}),
};

/** One notification for one device. */
export interface Delivery {
  id: number;
  notification_id: string;
  kind: NotificationKind;
  title_key: TitleKey | null;
  event_key: string;
  created_at: Date;
  device_token: string;
  failure_count: number;
  user_id: string;
  time_zone: string;
  /** False when the notification is read, its kind is turned off or the account is suspended. */
  is_pushable: boolean;
}

export type RescheduledDelivery = Pick<Delivery, 'id' | 'failure_count'> & { send_at: Date };

export function enqueueSendJob(db: Database, runAt?: Date): Promise<void> {
  // A serial queue, so that a push service that hangs cannot occupy every worker.
  return enqueueJob(db, sendPushesJob, {}, { runAt, queueName: sendPushesJob.name });
}

/** Queues a push to each device of the notifications' recipients. It contacts no outside service. */
export async function enqueueDeliveries(db: Database, notificationIds: string[]): Promise<void> {
  if (notificationIds.length === 0) return;
  // The row lock skips a token that is being deleted, which would violate the foreign key.
  const { numAffectedRows } = await sql`
    insert into push_deliveries (notification_id, device_token, send_at)
    select notifications.id, device_tokens.token, notifications.created_at
    from notifications join device_tokens using (user_id)
    where notifications.id = any(${notificationIds})
    for key share of device_tokens skip locked
  `.execute(db);
  if (numAffectedRows) await enqueueSendJob(db);
}

/** Leases up to `limit` due deliveries. Concurrent callers get disjoint sets. */
export async function claimDeliveries(
  { db, getNow }: Platform,
  limit: number,
): Promise<Delivery[]> {
  const now = getNow();
  const { rows } = await sql<Delivery>`
    with due as (
      select id from push_deliveries where send_at <= ${new Date(now)}
      order by send_at limit ${limit}
      for update skip locked
    ), claimed as (
      update push_deliveries set send_at = ${new Date(now + LEASE_MS)}
      where id in (select id from due)
      returning id, notification_id, device_token, failure_count
    )
    select
      claimed.*, kind, title_key, event_key, notifications.created_at, user_id, time_zone,
      not read and suspended_at is null and not exists (
        select from disabled_notification_kinds as disabled
        where disabled.user_id = notifications.user_id and disabled.kind = notifications.kind
      ) as is_pushable
    from claimed
    join notifications on notifications.id = claimed.notification_id
    join profiles on profiles.id = notifications.user_id
    join accounts on accounts.id = notifications.user_id
    order by claimed.id
  `.execute(db);
  return rows;
}

export async function rescheduleDeliveries(
  db: Database,
  deliveries: RescheduledDelivery[],
): Promise<void> {
  if (deliveries.length === 0) return;
  await sql`
    update push_deliveries set send_at = changes.send_at, failure_count = changes.failure_count
    from json_populate_recordset(null::push_deliveries, ${JSON.stringify(deliveries)}) as changes
    where push_deliveries.id = changes.id
  `.execute(db);
}

export async function deleteDeliveries(db: Database, deliveries: Delivery[]): Promise<void> {
  if (deliveries.length === 0) return;
  const ids = deliveries.map(({ id }) => id);
  await db.deleteFrom('push_deliveries').where('id', 'in', ids).execute();
}
