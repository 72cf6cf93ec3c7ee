import {
  countUnreadNotificationsRoute,
  getNotificationSettingsRoute,
  listNotificationsRoute,
  markAllNotificationsReadRoute,
  markNotificationReadRoute,
  registerDeviceTokenRoute,
  updateNotificationSettingsRoute,
} from '@tracker/core/notifications';
import type { Router } from '../../platform/http/router.ts';
import type { Platform } from '../../platform/platform.ts';
import { registerDeviceToken } from './push/device-tokens.ts';
import { countUnreadNotifications, listNotifications } from './queries.ts';
import { markAllNotificationsRead, markNotificationRead } from './read-state.ts';
import { readNotificationSettings, updateNotificationSettings } from './settings.ts';

export function registerNotificationRoutes(router: Router, platform: Platform): void {
  const { db } = platform;

  router.addRoute(listNotificationsRoute, ({ member, query }) =>
    listNotifications(db, member.id, query.cursor),
  );

  router.addRoute(countUnreadNotificationsRoute, async ({ member }) => ({
    unread_count: await countUnreadNotifications(db, member.id),
  }));

  router.addRoute(markNotificationReadRoute, async ({ member, params }) => {
    await markNotificationRead(db, member.id, params.id);
    return {};
  });

  router.addRoute(markAllNotificationsReadRoute, async ({ member, body }) => {
    await markAllNotificationsRead(db, member.id, body.created_until);
    return {};
  });

  router.addRoute(getNotificationSettingsRoute, ({ member }) =>
    readNotificationSettings(db, member.id),
  );

  router.addRoute(updateNotificationSettingsRoute, async ({ member, body }) => {
    await updateNotificationSettings(db, member.id, body);
    return readNotificationSettings(db, member.id);
  });

  router.addRoute(registerDeviceTokenRoute, async ({ session, body }) => {
    await registerDeviceToken(platform, session.tokenHash, body);
    return {};
  });
}
