import type { Schedule } from '../catalogue/index.ts';
import type { LocalDate } from '../common/index.ts';
import { SPECIALS_SEASON, type EpisodeNumber } from './episode.ts';
import { getSeriesProgress, hasAired, isEpisodeMarked } from './series-progress.ts';
import type { TitleRecord } from './title-record.ts';

export interface SeasonEpisode extends EpisodeNumber {
  airDate: LocalDate | null;
  isAired: boolean;
  isMarked: boolean;
}

export function listSeasonEpisodes(
  record: TitleRecord,
  { season, episodes }: Schedule[number],
  today: LocalDate,
): SeasonEpisode[] {
  return episodes.map(([episode, airDate]) => ({
    season,
    episode,
    airDate,
    isAired: hasAired(airDate, today),
    isMarked: isEpisodeMarked(record, { season, episode }),
  }));
}

/** The first regular episode with an air date after `today`. */
export function findUpcomingEpisode(
  schedule: Schedule,
  today: LocalDate,
): (EpisodeNumber & { airDate: LocalDate }) | null {
  for (const { season, episodes } of schedule) {
    if (season === SPECIALS_SEASON) continue;
    for (const [episode, airDate] of episodes) {
      if (airDate !== null && airDate > today) return { season, episode, airDate };
    }
  }
  return null;
}

/** The season where the member stopped, or the latest one. Undefined for an empty schedule. */
export function getCurrentSeason(
  record: TitleRecord,
  schedule: Schedule,
  today: LocalDate,
): number | undefined {
  const { nextEpisode } = getSeriesProgress(record, schedule, today);
  return (nextEpisode ?? findUpcomingEpisode(schedule, today) ?? schedule.at(-1))?.season;
}

/** Counts aired episodes only. */
export function countSeasonEpisodes(episodes: SeasonEpisode[]): {
  airedCount: number;
  markedCount: number;
} {
  const airedEpisodes = episodes.filter(({ isAired }) => isAired);
  return {
    airedCount: airedEpisodes.length,
    markedCount: airedEpisodes.filter(({ isMarked }) => isMarked).length,
  };
}
