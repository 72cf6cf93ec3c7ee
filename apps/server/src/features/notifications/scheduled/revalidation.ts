import {
  listAnnouncements,
  type Announcement,
  type ScheduledNotification,
} from '@tracker/core/notifications';
import type { TitleKey } from '@tracker/core/catalogue';
import type { Platform } from '../../../platform/platform.ts';
import { readTrackedTitles } from '../../catalogue/index.ts';
import { raiseInboxVersion } from '../../library/index.ts';
import { listFollowers } from './followers.ts';

/** What the member would be told about the title now, had nothing been announced yet. */
async function listCurrentAnnouncements(
  platform: Platform,
  userId: string,
  titleKey: TitleKey,
): Promise<Announcement[]> {
  const title = (await readTrackedTitles(platform.db, [titleKey])).get(titleKey);
  if (!title) return [];
  const [follower] = await listFollowers(platform, title, { userId });
  if (!follower) return [];
  const knownEpisodes = follower.markedEpisodes;
  return listAnnouncements(title, { ...follower, knownEpisodes }, platform.getNow());
}

/**
 * Returns `notification` without the episodes marked since its creation. If it no longer applies it
 * is deleted, so that a postponed title is announced on its new date.
 */
export async function revalidateNotification(
  platform: Platform,
  notification: ScheduledNotification,
  { userId, eventKey }: { userId: string; eventKey: string },
): Promise<ScheduledNotification | undefined> {
  const announcements = await listCurrentAnnouncements(platform, userId, notification.title.id);
  const announcement = announcements.find((candidate) => candidate.eventKey === eventKey);
  if (announcement) return { ...notification, ...announcement.payload };

  await platform.db.deleteFrom('notifications').where('id', '=', notification.id).execute();
  await raiseInboxVersion(platform.db, [userId]);
  return undefined;
}
