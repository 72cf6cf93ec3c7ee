import type { TitleKey } from '@tracker/core/catalogue';
import { DAY_MS, getLocalDate } from '@tracker/core/common';
import { groupBy } from 'es-toolkit';
import { createJobHandler, type JobHandler } from '../../platform/jobs.ts';
import type { Platform } from '../../platform/platform.ts';
import { titleChangedJob } from '../catalogue/index.ts';
import { IS_ENTRY_TRACKED } from './queries.ts';
import { updateLibrary } from './update-library.ts';

/** A device that stays away for longer offers its whole library again, as after a restore. */
const CHECKPOINT_LIFETIME_MS = 400 * DAY_MS;
/** UTC+14, where each date begins first. */
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

/** Writes the records back unchanged, which derives their status again and raises their versions. */
async function refreshEntries(
  platform: Platform,
  userId: string,
  titleKeys: TitleKey[],
  { hasTitleChanged }: { hasTitleChanged: boolean },
): Promise<void> {
  const scope = { titleKeys, includesMemberRecord: false };
  await updateLibrary(platform, userId, scope, ({ titles, memberRecord }) => ({
    records: [...titles.values()].map(({ record }) => record),
    memberRecord,
    hasTitleChanged,
  }));
}

async function refreshFollowers(platform: Platform, titleKey: TitleKey): Promise<void> {
  const followers = await platform.db
    .selectFrom('entries')
    .select('user_id')
    .where('title_key', '=', titleKey)
    .where(IS_ENTRY_TRACKED)
    .execute();
  for (const follower of followers) {
    await refreshEntries(platform, follower.user_id, [titleKey], { hasTitleChanged: true });
  }
}

async function refreshExpiredStatuses(platform: Platform): Promise<void> {
  const now = platform.getNow();
  const candidates = await platform.db
    .selectFrom('entries')
    .innerJoin('profiles', 'profiles.id', 'entries.user_id')
    .select(['user_id', 'title_key', 'status_expires_on', 'time_zone'])
    .where('status_expires_on', '<=', getLocalDate(now, EARLIEST_TIME_ZONE))
    .$narrowType<{ status_expires_on: string }>()
    .execute();
  const expiredEntries = candidates.filter(
    (entry) => entry.status_expires_on <= getLocalDate(now, entry.time_zone),
  );
  for (const [userId, entries] of Object.entries(groupBy(expiredEntries, (row) => row.user_id))) {
    const titleKeys = entries.map((entry) => entry.title_key);
    await refreshEntries(platform, userId, titleKeys, { hasTitleChanged: false });
  }
}

async function deleteOldCheckpoints({ db, getNow }: Platform): Promise<void> {
  await db
    .deleteFrom('library_checkpoints')
    .where('created_at', '<', new Date(getNow() - CHECKPOINT_LIFETIME_MS))
    .execute();
}

export function createLibraryJobHandlers(platform: Platform): JobHandler[] {
  return [
    createJobHandler(titleChangedJob, ({ title_key }) => refreshFollowers(platform, title_key)),
    {
      name: 'refresh_expired_statuses',
      // Every time zone's midnight falls on a quarter of an hour.
      schedule: '*/15 * * * *',
      run: () => refreshExpiredStatuses(platform),
    },
    {
      name: 'delete_old_checkpoints',
      schedule: '40 3 * * 0',
      run: () => deleteOldCheckpoints(platform),
    },
  ];
}
