import { getTitleType, type Schedule, type TitleKey } from '@tracker/core/catalogue';
import { isSeriesRefreshDue } from '@tracker/core/notifications';
import { createJobHandler, type JobHandler } from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';
import type { Catalogue } from '../../catalogue/index.ts';
import { IS_TITLE_FOLLOWED } from './followers.ts';
import { isRecentFilm, refreshReleaseDates } from './release-dates.ts';
import { enqueueTitleJobs, refreshTitleJob } from './title-jobs.ts';

const SERIES_PAGE_SIZE = 200;

interface SeriesRow {
  key: TitleKey;
  schedule: Schedule;
  fetched_at: Date;
}

function listFollowedSeries({ db }: Platform, afterKey = ''): Promise<SeriesRow[]> {
  return db
    .selectFrom('titles')
    .select(['key', 'schedule', 'fetched_at'])
    .where('type', '=', 'series')
    .where('key', '>', afterKey)
    .where(IS_TITLE_FOLLOWED)
    .orderBy('key')
    .limit(SERIES_PAGE_SIZE)
    .execute();
}

async function enqueueSeriesRefreshes(platform: Platform): Promise<void> {
  let page = await listFollowedSeries(platform);
  while (page.length > 0) {
    const dueSeries = page.filter(({ schedule, fetched_at }) =>
      isSeriesRefreshDue(schedule, fetched_at.getTime(), platform.getNow()),
    );
    await enqueueTitleJobs(platform.db, refreshTitleJob, dueSeries);
    page = await listFollowedSeries(platform, page.at(-1)?.key);
  }
}

async function enqueueFilmRefreshes({ db, getNow }: Platform): Promise<void> {
  const films = await db
    .selectFrom('titles')
    .select('key')
    .where(isRecentFilm(getNow()))
    .where(IS_TITLE_FOLLOWED)
    .execute();
  await enqueueTitleJobs(db, refreshTitleJob, films);
}

export function createRefreshHandlers(platform: Platform, catalogue: Catalogue): JobHandler[] {
  return [
    {
      name: 'refresh_followed_titles',
      // Ends before 10:00 UTC, when the next date begins in the earliest time zone.
      schedule: '10 6 * * *',
      async run() {
        await enqueueSeriesRefreshes(platform);
        await enqueueFilmRefreshes(platform);
      },
    },
    createJobHandler(refreshTitleJob, async ({ title_key: titleKey }) => {
      const failedKeys = await catalogue.refreshTitles([titleKey]);
      if (failedKeys.length > 0) throw new Error(`The details of ${titleKey} could not be fetched`);
      if (getTitleType(titleKey) === 'film') {
        await refreshReleaseDates(platform.db, catalogue, titleKey);
      }
    }),
  ];
}
