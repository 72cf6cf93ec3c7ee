import { DAY_MS } from '@tracker/core/common';
import type { JobHandler } from '../../platform/jobs.ts';
import type { Feature, Platform } from '../../platform/platform.ts';
import type { Catalogue } from '../catalogue/index.ts';
import type { PushSender } from './push/push-sender.ts';
import { createReceiptHandler } from './push/receipts.ts';
import { createSendHandler } from './push/send-pushes.ts';
import { registerNotificationRoutes } from './routes.ts';
import { createAnnouncementHandlers } from './scheduled/announcement-jobs.ts';
import { createRefreshHandlers } from './scheduled/refresh-jobs.ts';

const RETENTION_MS = 90 * DAY_MS;

function createCleanupHandler({ db, getNow }: Platform): JobHandler {
  return {
    name: 'delete_old_notifications',
    schedule: '17 4 * * *',
    async run() {
      const cutoff = new Date(getNow() - RETENTION_MS);
      await db.deleteFrom('notifications').where('created_at', '<', cutoff).execute();
    },
  };
}

export function createNotificationsFeature(
  platform: Platform,
  catalogue: Catalogue,
  pushSender: PushSender,
): Feature {
  return {
    registerRoutes: (router) => registerNotificationRoutes(router, platform),
    jobHandlers: [
      ...createRefreshHandlers(platform, catalogue),
      ...createAnnouncementHandlers(platform, catalogue),
      createSendHandler(platform, pushSender),
      createReceiptHandler(platform, pushSender),
      createCleanupHandler(platform),
    ],
  };
}
