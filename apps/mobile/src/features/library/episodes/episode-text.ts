import type { Schedule } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import {
  findUpcomingEpisode,
  formatEpisode,
  SPECIALS_SEASON,
  type EpisodeNumber,
  type SeriesProgress,
} from '@tracker/core/library';
import { formatDate, formatNumber } from '../../../ui/index.ts';

export function formatSeason(season: number): string {
  return season === SPECIALS_SEASON ? 'Specials' : `Season ${season}`;
}

export function formatNextEpisode(episode: EpisodeNumber): string {
  return `Next: ${formatEpisode(episode)}`;
}

export function formatWatchedCount({
  markedCount,
  airedCount,
}: Pick<SeriesProgress, 'markedCount' | 'airedCount'>): string {
  return airedCount === 0
    ? 'Not aired yet'
    : `${formatNumber(markedCount)} of ${formatNumber(airedCount)} watched`;
}

export function describeNextStep(
  progress: SeriesProgress,
  schedule: Schedule,
  today: LocalDate,
): string {
  if (progress.nextEpisode) return formatNextEpisode(progress.nextEpisode);
  const upcomingEpisode = findUpcomingEpisode(schedule, today);
  if (upcomingEpisode)
    return `${formatEpisode(upcomingEpisode)} airs ${formatDate(upcomingEpisode.airDate, today)}`;
  return progress.airedCount > 0 ? 'All caught up' : 'No air dates yet';
}
