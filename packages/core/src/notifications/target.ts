import { z } from 'zod';
import { titleKeySchema } from '../catalogue/index.ts';
import type { Notification } from './notification.ts';

/** The screen that a notification opens. The app maps it to a path. */
export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.enum(['friends', 'inbox']) }),
  z.object({ screen: z.literal('member'), member_id: z.uuid() }),
  z.object({ screen: z.enum(['title', 'episodes']), title_key: titleKeySchema }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export function getNotificationTarget(notification: Notification): NotificationTarget {
  switch (notification.kind) {
    case 'friend_request':
      return { screen: 'friends' };
    case 'friend_accept':
      return { screen: 'member', member_id: notification.member.id };
    case 'recommendation':
      return { screen: 'inbox' };
    case 'new_episode':
      return { screen: 'episodes', title_key: notification.title.id };
    case 'release':
      return { screen: 'title', title_key: notification.title.id };
  }
}
