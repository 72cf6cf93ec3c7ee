import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import { listAnnounceableDates, listAnnouncements } from '@tracker/core/notifications';
import { sql } from 'kysely';
import { createJobHandler, type JobHandler } from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';
import { readTrackedTitles, type Catalogue } from '../../catalogue/index.ts';
import { raiseInboxVersion } from '../../library/index.ts';
import { createNotifications, type NewNotification } from '../create-notification.ts';
import { IS_TITLE_FOLLOWED, listFollowers, type FollowerRow } from './followers.ts';
import { refreshReleaseDates } from './release-dates.ts';
import { announceTitleJob, enqueueTitleJobs } from './title-jobs.ts';

/** Each branch reads a date index, so titles with nothing to announce cost nothing. */
async function listAnnounceableTitles({ db, getNow }: Platform): Promise<{ key: TitleKey }[]> {
  const dates = listAnnounceableDates(getNow());
  const { rows } = await sql<{ key: TitleKey }>`
    with dated_titles as materialized (
      select key, type from titles
      where type = 'series'
        and jsonb_path_query_array(schedule::jsonb, '$[*].episodes[*][1]') ?| ${dates}
      union
      select key, type from titles where release_date = any(${dates})
      union
      select title_key, 'film' from regional_release_dates where release_date = any(${dates})
    )
    select key from dated_titles as titles where ${IS_TITLE_FOLLOWED}
  `.execute(db);
  return rows;
}

function listNewNotifications(
  title: TrackedTitle,
  follower: FollowerRow,
  now: number,
): NewNotification[] {
  const knownEpisodes = [...follower.markedEpisodes, ...follower.announcedEpisodes];
  return listAnnouncements(title, { ...follower, knownEpisodes }, now).map((announcement) => ({
    ...announcement,
    userId: follower.userId,
    createdAt: now,
  }));
}

export async function notifyFollowers(
  { db, getNow }: Platform,
  title: TrackedTitle,
): Promise<void> {
  const now = getNow();
  const dates = listAnnounceableDates(now);
  let followers = await listFollowers(db, title, dates, { afterUserId: undefined });
  while (followers.length > 0) {
    const notifications = followers.flatMap((row) => listNewNotifications(title, row, now));
    if (notifications.length > 0) {
      await db.transaction().execute(async (transaction) => {
        const userIds = await createNotifications(transaction, notifications);
        await raiseInboxVersion(transaction, userIds);
      });
    }
    followers = await listFollowers(db, title, dates, { afterUserId: followers.at(-1)?.userId });
  }
}

export function createAnnouncementHandlers(platform: Platform, catalogue: Catalogue): JobHandler[] {
  const { db } = platform;
  return [
    {
      name: 'announce_titles',
      schedule: '1 * * * *',
      async run() {
        await enqueueTitleJobs(db, announceTitleJob, await listAnnounceableTitles(platform));
      },
    },
    createJobHandler(announceTitleJob, async ({ title_key: titleKey }) => {
      const title = (await readTrackedTitles(db, [titleKey])).get(titleKey);
      if (!title) return;
      // A film first watchlisted after the daily refresh has no regional dates yet.
      if (title.type === 'film') await refreshReleaseDates(db, catalogue, titleKey);
      await notifyFollowers(platform, title);
    }),
  ];
}
