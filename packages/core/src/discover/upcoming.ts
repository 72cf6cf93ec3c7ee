import { sortBy, uniqBy } from 'es-toolkit';
import type { Genre, TitleSummary } from '../catalogue/index.ts';
import { countDaysBetween, type LocalDate } from '../common/index.ts';

export const RELEASE_WINDOW_DAYS = 90;

export interface UpcomingSources {
  /** The catalogue's coming releases, with the dates of the member's region. */
  regionalTitles: readonly TitleSummary[];
  watchlist: readonly TitleSummary[];
  favouriteGenres: readonly Genre[];
  today: LocalDate;
}

export type UpcomingTitle = TitleSummary & { release_date: LocalDate };

export function isUpcoming(releaseDate: LocalDate | null, today: LocalDate): boolean {
  if (releaseDate === null || releaseDate < today) return false;
  return countDaysBetween(today, releaseDate) <= RELEASE_WINDOW_DAYS;
}

/** Watchlisted titles first, then soonest first. A regional date replaces a title's own. */
export function listUpcomingReleases(sources: UpcomingSources): UpcomingTitle[] {
  const { regionalTitles, watchlist, favouriteGenres, today } = sources;
  const watchlistKeys = new Set(watchlist.map((title) => title.id));
  const titles = uniqBy([...regionalTitles, ...watchlist], (title) => title.id).filter(
    (title): title is UpcomingTitle =>
      title.type !== 'book' &&
      isUpcoming(title.release_date, today) &&
      title.genres.some((genre) => favouriteGenres.includes(genre)),
  );
  return sortBy(titles, [(title) => (watchlistKeys.has(title.id) ? 0 : 1), 'release_date']);
}
