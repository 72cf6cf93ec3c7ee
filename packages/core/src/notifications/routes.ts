import { z } from 'zod';
import { defineRoute, emptyReplySchema, timestampSchema } from '../common/index.ts';
import { createPageSchema, pageQuerySchema } from '../friends/index.ts';
import {
  notificationKindSchema,
  notificationSchema,
  notificationSettingsSchema,
} from './notification.ts';
import { deviceTokenSchema } from './push.ts';

export const listNotificationsRoute = defineRoute({
  method: 'GET',
  path: '/notifications',
  summary: 'List my notifications, newest first',
  access: 'member',
  query: pageQuerySchema,
  reply: createPageSchema(notificationSchema),
});

export const countUnreadNotificationsRoute = defineRoute({
  method: 'GET',
  path: '/notifications/unread-count',
  summary: 'Count my unread notifications',
  access: 'member',
  reply: z.object({ unread_count: z.int() }),
});

export const markNotificationReadRoute = defineRoute({
  method: 'PUT',
  path: '/notifications/:id/read',
  summary: 'Mark one notification as read',
  access: 'member',
  params: z.object({ id: z.uuid() }),
  reply: emptyReplySchema,
});

export const markAllNotificationsReadRoute = defineRoute({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark as read every notification created at or before created_until',
  access: 'member',
  body: z.object({ created_until: timestampSchema }),
  reply: emptyReplySchema,
});

export const getNotificationSettingsRoute = defineRoute({
  method: 'GET',
  path: '/me/notification-settings',
  summary: 'Get which kinds of notification are turned on',
  access: 'member',
  reply: notificationSettingsSchema,
});

export const updateNotificationSettingsRoute = defineRoute({
  method: 'PATCH',
  path: '/me/notification-settings',
  summary: 'Turn the given kinds of notification on or off',
  access: 'member',
  body: z.partialRecord(notificationKindSchema, z.boolean()),
  reply: notificationSettingsSchema,
});

export const registerDeviceTokenRoute = defineRoute({
  method: 'PUT',
  path: '/me/device-token',
  summary: "Set this session's push token, which is deleted when the session ends",
  access: 'member',
  body: deviceTokenSchema,
  reply: emptyReplySchema,
});
