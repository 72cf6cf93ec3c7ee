import type { Schedule } from '../catalogue/index.ts';
import { DAY_MS } from '../common/index.ts';
import { listDatedEpisodes } from './announcements.ts';

const AIRING_MAX_IDLE_MS = 30 * DAY_MS;
const BETWEEN_SEASONS_MAX_IDLE_MS = 3 * 365 * DAY_MS;

const REFRESH_INTERVALS_MS = { airing: 0, betweenSeasons: 7 * DAY_MS, ended: 30 * DAY_MS };

/** Judged from air dates alone, since a series that was declared ended can be revived. */
function getSeriesPhase(schedule: Schedule, now: number): keyof typeof REFRESH_INTERVALS_MS {
  const agesMs = listDatedEpisodes(schedule).map(({ airDate }) => now - Date.parse(airDate));
  if (agesMs.length === 0) return 'betweenSeasons';
  if (agesMs.some((ageMs) => ageMs <= AIRING_MAX_IDLE_MS)) return 'airing';
  return agesMs.some((ageMs) => ageMs <= BETWEEN_SEASONS_MAX_IDLE_MS) ? 'betweenSeasons' : 'ended';
}

/** Whether the daily refresh fetches a followed series that was last fetched at `fetchedAt`. */
export function isSeriesRefreshDue(schedule: Schedule, fetchedAt: number, now: number): boolean {
  return now - fetchedAt >= REFRESH_INTERVALS_MS[getSeriesPhase(schedule, now)];
}
