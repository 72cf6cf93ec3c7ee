import {
  createPushContent,
  getQuietHoursEnd,
  isScheduledNotification,
  PUSH_LIFETIME_MS,
  type Notification,
} from '@tracker/core/notifications';
import type { Platform } from '../../../platform/platform.ts';
import { findNotification } from '../queries.ts';
import { revalidateNotification } from '../scheduled/revalidation.ts';
import { readNotificationSettings } from '../settings.ts';
import type { Delivery } from './outbox.ts';
import type { PushMessage } from './push-sender.ts';

export type DeliveryPlan =
  | { action: 'send'; message: PushMessage }
  | { action: 'postpone'; sendAt: number }
  | { action: 'drop' };

async function findPushableNotification(
  { db, getNow }: Platform,
  delivery: Delivery,
): Promise<Notification | undefined> {
  if (delivery.is_suspended) return undefined;
  const notification = await findNotification(db, delivery.user_id, delivery.notification_id);
  if (!notification || notification.read) return undefined;
  if (getNow() - notification.created_at > PUSH_LIFETIME_MS) return undefined;
  const settings = await readNotificationSettings(db, delivery.user_id);
  return settings[notification.kind] ? notification : undefined;
}

/** Decides from the current state, since hours can pass between a notification and its push. */
export async function planDelivery(platform: Platform, delivery: Delivery): Promise<DeliveryPlan> {
  const { user_id: userId, event_key: eventKey, device_token: token } = delivery;
  let notification = await findPushableNotification(platform, delivery);
  if (notification && isScheduledNotification(notification)) {
    const quietHoursEnd = getQuietHoursEnd(platform.getNow(), delivery.time_zone);
    if (quietHoursEnd !== null) return { action: 'postpone', sendAt: quietHoursEnd };
    notification = await revalidateNotification(platform, notification, { userId, eventKey });
  }
  if (!notification) return { action: 'drop' };
  return { action: 'send', message: { token, ...createPushContent(notification, userId) } };
}
