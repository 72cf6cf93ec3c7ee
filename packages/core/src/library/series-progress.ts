import type { Schedule } from '../catalogue/index.ts';
import type { LocalDate } from '../common/index.ts';
import {
  createEpisodeKey,
  getScheduleEpisodeKey,
  SPECIALS_SEASON,
  type EpisodeNumber,
} from './episode.ts';
import type { TitleRecord } from './title-record.ts';

/** Counts aired regular episodes only. */
export interface SeriesProgress {
  airedCount: number;
  markedCount: number;
  /** Rounded down, so 100 means that every aired episode is marked. */
  percent: number;
  nextEpisode: EpisodeNumber | null;
}

export function hasAired(airDate: LocalDate | null, today: LocalDate): boolean {
  return airDate !== null && airDate <= today;
}

export function isEpisodeMarked(record: TitleRecord, { season, episode }: EpisodeNumber): boolean {
  return Boolean(record.marks?.[createEpisodeKey(season, episode)]?.value);
}

/** Includes specials. */
export function listAiredEpisodes(schedule: Schedule, today: LocalDate): EpisodeNumber[] {
  const airedEpisodes: EpisodeNumber[] = [];
  for (const { season, episodes } of schedule) {
    for (const [episode, airDate] of episodes) {
      if (hasAired(airDate, today)) airedEpisodes.push({ season, episode });
    }
  }
  return airedEpisodes;
}

export function listAiredRegularEpisodes(schedule: Schedule, today: LocalDate): EpisodeNumber[] {
  const regularSeasons = schedule.filter(({ season }) => season !== SPECIALS_SEASON);
  return listAiredEpisodes(regularSeasons, today);
}

export function getSeriesProgress(
  record: TitleRecord,
  schedule: Schedule,
  today: LocalDate,
): SeriesProgress {
  let airedCount = 0;
  let markedCount = 0;
  let nextEpisode: EpisodeNumber | null = null;
  // Builds no list of episodes, since it runs for every series of the library at each start.
  for (const { season, episodes } of schedule) {
    if (season === SPECIALS_SEASON) continue;
    for (const [episode, airDate] of episodes) {
      if (!hasAired(airDate, today)) continue;
      airedCount += 1;
      if (record.marks?.[getScheduleEpisodeKey(season, episode)]?.value) markedCount += 1;
      else nextEpisode ??= { season, episode };
    }
  }
  const percent = airedCount === 0 ? 0 : Math.floor((100 * markedCount) / airedCount);
  return { airedCount, markedCount, percent, nextEpisode };
}
