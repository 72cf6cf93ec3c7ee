import { z } from 'zod';

export const SPECIALS_SEASON = 0;

export interface EpisodeNumber {
  season: number;
  episode: number;
}

/** `season:episode`, the key of a mark within a record. */
export type EpisodeKey = string;

export const episodeKeySchema = z
  .string()
  .regex(/^(?:0|[1-9]\d{0,3}):(?:0|[1-9]\d{0,5})$/, 'Expected season:episode, such as 2:4');

export function createEpisodeKey(season: number, episode: number): EpisodeKey {
  return `${season}:${episode}`;
}

// Indexed by season, then episode.
const scheduleEpisodeKeys: EpisodeKey[][] = [];

/**
 * Reuses one string per episode, which is a much faster property key than a new one. The strings
 * are never released, so the numbers must come from a schedule and not from a member's input.
 */
export function getScheduleEpisodeKey(season: number, episode: number): EpisodeKey {
  const seasonKeys = (scheduleEpisodeKeys[season] ??= []);
  return (seasonKeys[episode] ??= createEpisodeKey(season, episode));
}

export function parseEpisodeKey(episodeKey: EpisodeKey): EpisodeNumber {
  const [season, episode] = episodeKey.split(':');
  return { season: Number(season), episode: Number(episode) };
}

export function compareEpisodes(left: EpisodeNumber, right: EpisodeNumber): number {
  return left.season - right.season || left.episode - right.episode;
}

export function formatEpisode({ season, episode }: EpisodeNumber): string {
  return `S${season}E${episode}`;
}

/** "S1E1–E3, S1E5, S2E1". `episodes` must be in ascending order. */
export function formatEpisodeRanges(episodes: readonly EpisodeNumber[]): string {
  const ranges: { first: EpisodeNumber; lastEpisode: number }[] = [];
  for (const current of episodes) {
    const range = ranges.at(-1);
    if (range?.first.season === current.season && range.lastEpisode === current.episode - 1) {
      range.lastEpisode = current.episode;
    } else {
      ranges.push({ first: current, lastEpisode: current.episode });
    }
  }
  return ranges
    .map(({ first, lastEpisode }) =>
      lastEpisode === first.episode
        ? formatEpisode(first)
        : `${formatEpisode(first)}–E${lastEpisode}`,
    )
    .join(', ');
}
