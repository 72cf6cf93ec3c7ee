import { uniqBy } from 'es-toolkit';
import { applyRegionalDate, type RegionalDates } from '../calendar/index.ts';
import type { TitleSummary } from '../catalogue/index.ts';
import { getYear, type LocalDate } from '../common/index.ts';
import type { PickReason, SuggestionReason } from './reasons.ts';

export const POOL_SUGGESTION_COUNT = 30;
export const WATCHLIST_WEIGHT = 1;

export type PoolTitle = Pick<
  TitleSummary,
  'id' | 'type' | 'year' | 'genres' | 'runtime_min' | 'release_date'
>;

export interface Candidate {
  title: PoolTitle;
  /** Positive. The chance of being picked is proportional to it. */
  weight: number;
  reason: PickReason;
}

/** A released film or series. Without a release date, only a past year shows that it is out. */
export function isWatchable({ type, year, release_date }: PoolTitle, today: LocalDate): boolean {
  if (type === 'book') return false;
  if (release_date !== null) return release_date <= today;
  return year !== null && year < getYear(today);
}

/** Removes the films that are out elsewhere, but not yet in the region of `regionalDates`. */
export function excludeUnreleasedInRegion(
  pool: readonly Candidate[],
  regionalDates: RegionalDates,
  today: LocalDate,
): Candidate[] {
  return pool.filter(({ title }) => isWatchable(applyRegionalDate(title, regionalDates), today));
}

export function createUniformPool(
  titles: readonly PoolTitle[],
  kind: 'watchlist' | 'list',
  today: LocalDate,
): Candidate[] {
  return titles
    .filter((title) => isWatchable(title, today))
    .map((title) => ({ title, weight: WATCHLIST_WEIGHT, reason: { kind } }));
}

/** `suggestions` are best first. */
export function createSoloPool(
  watchlist: readonly PoolTitle[],
  suggestions: readonly { title: PoolTitle; score: number; reason: SuggestionReason }[],
  today: LocalDate,
): Candidate[] {
  const suggestedCandidates = suggestions
    .filter(({ title }) => isWatchable(title, today))
    .slice(0, POOL_SUGGESTION_COUNT)
    .map(({ title, score, reason }): Candidate => ({ title, weight: score, reason }));
  return uniqBy(
    [...createUniformPool(watchlist, 'watchlist', today), ...suggestedCandidates],
    ({ title }) => title.id,
  );
}
