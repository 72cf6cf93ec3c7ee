import { sortBy, uniqBy } from 'es-toolkit';
import { applyRegionalDate, type RegionalDates } from '../calendar/index.ts';
import type { Genre, TitleSummary } from '../catalogue/index.ts';
import { countDaysBetween, type LocalDate } from '../common/index.ts';

export const RELEASE_WINDOW_DAYS = 90;

export interface UpcomingSources {
  /** The catalogue's coming releases, with the dates of the member's region. */
  regionalTitles: readonly TitleSummary[];
  watchlist: readonly TitleSummary[];
  /** For the films of `watchlist`. Undefined while they are unknown. */
  regionalDates?: RegionalDates;
  favouriteGenres: readonly Genre[];
  today: LocalDate;
}

export type UpcomingTitle = TitleSummary & { release_date: LocalDate };

export function isUpcoming(releaseDate: LocalDate | null, today: LocalDate): boolean {
  if (releaseDate === null || releaseDate < today) return false;
  return countDaysBetween(today, releaseDate) <= RELEASE_WINDOW_DAYS;
}

/** Watchlisted titles of any genre first, then those in a favourite genre, each soonest first. */
export function listUpcomingReleases(sources: UpcomingSources): UpcomingTitle[] {
  const { regionalTitles, watchlist, regionalDates, favouriteGenres, today } = sources;
  const watchlistKeys = new Set(watchlist.map((title) => title.id));
  const regionalWatchlist = watchlist.map((title) => applyRegionalDate(title, regionalDates));
  const titles = uniqBy([...regionalTitles, ...regionalWatchlist], (title) => title.id).filter(
    (title): title is UpcomingTitle =>
      title.type !== 'book' &&
      isUpcoming(title.release_date, today) &&
      (watchlistKeys.has(title.id) ||
        title.genres.some((genre) => favouriteGenres.includes(genre))),
  );
  return sortBy(titles, [(title) => (watchlistKeys.has(title.id) ? 0 : 1), 'release_date']);
}
