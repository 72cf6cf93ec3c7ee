import {
  createPushContent,
  getQuietHoursEnd,
  isScheduledKind,
  PUSH_LIFETIME_MS,
} from '@tracker/core/notifications';
import { memoize } from 'es-toolkit';
import type { Platform } from '../../../platform/platform.ts';
import { findNotification } from '../queries.ts';
import { revalidateNotifications } from '../scheduled/revalidation.ts';
import type { Delivery, RescheduledDelivery } from './outbox.ts';
import type { PushMessage } from './push-sender.ts';

export interface DeliveryPlan {
  messagesByDelivery: Map<Delivery, PushMessage>;
  postponedDeliveries: RescheduledDelivery[];
  droppedDeliveries: Delivery[];
}

/** Decides from the current state, since hours can pass between a notification and its push. */
export async function planDeliveries(
  { db, getNow }: Platform,
  deliveries: Delivery[],
): Promise<DeliveryPlan> {
  const now = getNow();
  const getZoneQuietHoursEnd = memoize((timeZone: string) => getQuietHoursEnd(now, timeZone));
  const dueDeliveries: Delivery[] = [];
  const postponedDeliveries: RescheduledDelivery[] = [];
  const droppedDeliveries: Delivery[] = [];
  for (const delivery of deliveries) {
    const isExpired = now - delivery.created_at.getTime() > PUSH_LIFETIME_MS;
    const sendAt = isScheduledKind(delivery.kind) ? getZoneQuietHoursEnd(delivery.time_zone) : null;
    if (isExpired || !delivery.is_pushable) droppedDeliveries.push(delivery);
    else if (sendAt !== null) postponedDeliveries.push({ ...delivery, send_at: new Date(sendAt) });
    else dueDeliveries.push(delivery);
  }

  const scheduledDeliveries = dueDeliveries.filter(({ kind }) => isScheduledKind(kind));
  const scheduledNotificationsById = await revalidateNotifications(db, scheduledDeliveries);
  const messagesByDelivery = new Map<Delivery, PushMessage>();
  for (const delivery of dueDeliveries) {
    const { user_id: userId, notification_id: notificationId, device_token: token } = delivery;
    const notification = isScheduledKind(delivery.kind)
      ? scheduledNotificationsById.get(notificationId)
      : await findNotification(db, userId, notificationId);
    if (notification) {
      messagesByDelivery.set(delivery, { token, ...createPushContent(notification, userId) });
    } else {
      droppedDeliveries.push(delivery);
    }
  }
  return { messagesByDelivery, postponedDeliveries, droppedDeliveries };
}
