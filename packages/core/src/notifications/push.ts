import { z } from 'zod';
import {
  DAY_MS,
  getBackoffDelayMs,
  MINUTE_MS,
  truncateText,
  type Backoff,
} from '../common/index.ts';
import { describeNotification, type NotificationText } from './notification-text.ts';
import { notificationKindSchema, type Notification } from './notification.ts';
import { getNotificationTarget, notificationTargetSchema } from './target.ts';

/** An older notification is no longer pushed. */
export const PUSH_LIFETIME_MS = DAY_MS;

// JSON takes at most 6 bytes per code unit, so a message stays below the limit of 4,096 bytes.
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 300;

const RETRY_BACKOFF: Backoff = { firstDelayMs: 5_000, maxDelayMs: 30 * MINUTE_MS };

export const deviceTokenSchema = z.object({
  token: z
    .string()
    .regex(/^Expo(?:nent)?PushToken\[[\w+/=:.-]{1,200}\]$/, 'Expected an Expo push token'),
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

/** What the app receives when a push is tapped. */
export const pushDataSchema = z.object({
  notification_id: z.uuid(),
  kind: notificationKindSchema,
  /** The recipient. Another account may be signed in by the time of the tap. */
  user_id: z.uuid(),
  target: notificationTargetSchema,
});
export type PushData = z.infer<typeof pushDataSchema>;

export interface PushContent extends NotificationText {
  data: PushData;
}

export function createPushContent(notification: Notification, userId: string): PushContent {
  const { title, body } = describeNotification(notification);
  return {
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
    data: {
      notification_id: notification.id,
      kind: notification.kind,
      user_id: userId,
      target: getNotificationTarget(notification),
    },
  };
}

/** Exponential backoff. `attemptCount` includes the attempt that has just failed. */
export function getPushRetryDelayMs(attemptCount: number): number {
  return getBackoffDelayMs(RETRY_BACKOFF, attemptCount);
}
