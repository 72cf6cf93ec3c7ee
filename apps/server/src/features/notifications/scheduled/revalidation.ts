import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import {
  listAnnounceableDates,
  listAnnouncements,
  notificationSchema,
  type Notification,
} from '@tracker/core/notifications';
import { compact, uniq } from 'es-toolkit';
import type { Database } from '../../../platform/database/connection.ts';
import { readTrackedTitles } from '../../catalogue/index.ts';
import { raiseInboxVersion } from '../../library/index.ts';
import { listFollowers, type FollowerRow } from './followers.ts';

/** An unread notification of a scheduled kind. */
interface AnnouncedRow {
  notification_id: string;
  user_id: string;
  title_key: TitleKey | null;
  event_key: string;
  created_at: Date;
}

function rebuildNotification(
  row: AnnouncedRow,
  title: TrackedTitle,
  follower: FollowerRow,
): Notification | undefined {
  // Evaluated at created_at, or the grace period could end while the push waits for the morning.
  const createdAt = row.created_at.getTime();
  const knownEpisodes = follower.markedEpisodes;
  const announcements = listAnnouncements(title, { ...follower, knownEpisodes }, createdAt);
  const announcement = announcements.find(({ eventKey }) => eventKey === row.event_key);
  if (!announcement) return undefined;
  return notificationSchema.parse({
    ...announcement.payload,
    id: row.notification_id,
    kind: announcement.kind,
    read: false,
    created_at: createdAt,
    title,
  });
}

async function rebuildTitleNotifications(
  db: Database,
  title: TrackedTitle,
  rows: AnnouncedRow[],
): Promise<Notification[]> {
  const dates = uniq(rows.map((row) => row.created_at.getTime())).flatMap(listAnnounceableDates);
  const userIds = rows.map((row) => row.user_id);
  const followers = await listFollowers(db, title, dates, { userIds });
  const notifications = rows.map((row) => {
    const follower = followers.find(({ userId }) => userId === row.user_id);
    return follower && rebuildNotification(row, title, follower);
  });
  return compact(notifications);
}

/**
 * Returns the notifications that still apply, by id, without the episodes marked since their
 * creation. The others are deleted, so that a postponed title is announced on its new date.
 */
export async function revalidateNotifications(
  db: Database,
  rows: AnnouncedRow[],
): Promise<Map<string, Notification>> {
  const titles = await readTrackedTitles(db, uniq(compact(rows.map((row) => row.title_key))));
  const notificationsById = new Map<string, Notification>();
  for (const title of titles.values()) {
    const titleRows = rows.filter((row) => row.title_key === title.id);
    for (const notification of await rebuildTitleNotifications(db, title, titleRows)) {
      notificationsById.set(notification.id, notification);
    }
  }

  const obsoleteRows = rows.filter((row) => !notificationsById.has(row.notification_id));
  if (obsoleteRows.length > 0) {
    const obsoleteIds = obsoleteRows.map((row) => row.notification_id);
    await db.deleteFrom('notifications').where('id', 'in', obsoleteIds).execute();
    await raiseInboxVersion(db, uniq(obsoleteRows.map((row) => row.user_id)));
  }
  return notificationsById;
}
