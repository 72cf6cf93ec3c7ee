import { mean, orderBy, range } from 'es-toolkit';
import type { Genre, TitleType } from '../catalogue/index.ts';
import { getYear } from '../common/index.ts';
import { MAX_RATING, type LibraryEntry } from '../library/index.ts';
import { getPageCount } from '../reading/index.ts';
import { listHistoryDates } from './history-dates.ts';

const MONTH_COUNT = 12;

/** Rewatches and rereads count again. */
export interface Totals {
  films: number;
  episodes: number;
  books: number;
  minutes: number;
  pages: number;
}

export interface Statistics {
  totals: Totals;
  /** Distinct titles. A series counts from its first watched episode. */
  titleCounts: Record<TitleType, number>;
  /** Titles that add no minutes or pages, because their length is unknown. */
  unknownLengthCount: number;
  /** January to December. Undated history is in no month. */
  months: Totals[];
  /** The years that have history, in ascending order. */
  years: { year: number; totals: Totals }[];
  /** Titles by rating rounded to a whole number. Index 0 is a rating of 1. */
  ratingCounts: number[];
  meanRating: number | null;
  /** Most frequent first. */
  genres: { genre: Genre; titleCount: number }[];
}

function createTotals(): Totals {
  return { films: 0, episodes: 0, books: 0, minutes: 0, pages: 0 };
}

/** Adds one viewing or episode. `length` is in pages for a book, and in minutes otherwise. */
function addToTotals(totals: Totals, type: TitleType, length: number): void {
  if (type === 'book') {
    totals.books += 1;
    totals.pages += length;
    return;
  }
  if (type === 'film') totals.films += 1;
  else totals.episodes += 1;
  totals.minutes += length;
}

function getLength(entry: LibraryEntry): number {
  return (entry.title.type === 'book' ? getPageCount(entry) : entry.title.runtime_min) ?? 0;
}

function summarizeHistory(
  entries: readonly LibraryEntry[],
  year: number | null,
): Pick<Statistics, 'totals' | 'months' | 'years'> & { activeEntries: LibraryEntry[] } {
  const totals = createTotals();
  const months = range(MONTH_COUNT).map(createTotals);
  const totalsByYear = new Map<number, Totals>();
  const activeEntries: LibraryEntry[] = [];

  for (const entry of entries) {
    const { type } = entry.title;
    const length = getLength(entry);
    let isActive = false;
    for (const date of listHistoryDates(entry)) {
      const dateYear = date === null ? null : getYear(date);
      if (year !== null && dateYear !== year) continue;
      isActive = true;
      addToTotals(totals, type, length);
      if (date === null || dateYear === null) continue;

      const monthTotals = months[Number(date.slice(5, 7)) - 1];
      if (monthTotals) addToTotals(monthTotals, type, length);
      const yearTotals = totalsByYear.get(dateYear) ?? createTotals();
      addToTotals(yearTotals, type, length);
      totalsByYear.set(dateYear, yearTotals);
    }
    if (isActive) activeEntries.push(entry);
  }

  const years = Array.from(totalsByYear, ([year, totals]) => ({ year, totals }));
  return { totals, months, years: orderBy(years, ['year'], ['asc']), activeEntries };
}

function summarizeTitles(
  entries: readonly LibraryEntry[],
): Pick<Statistics, 'titleCounts' | 'unknownLengthCount' | 'genres'> {
  const titleCounts = { film: 0, series: 0, book: 0 };
  const countsByGenre = new Map<Genre, number>();
  let unknownLengthCount = 0;
  for (const entry of entries) {
    const { type, genres } = entry.title;
    titleCounts[type] += 1;
    if (getLength(entry) === 0) unknownLengthCount += 1;
    for (const genre of genres) countsByGenre.set(genre, (countsByGenre.get(genre) ?? 0) + 1);
  }
  const genres = Array.from(countsByGenre, ([genre, titleCount]) => ({ genre, titleCount }));
  return {
    titleCounts,
    unknownLengthCount,
    genres: orderBy(genres, ['titleCount', 'genre'], ['desc', 'asc']),
  };
}

function summarizeRatings(
  entries: readonly LibraryEntry[],
): Pick<Statistics, 'ratingCounts' | 'meanRating'> {
  const ratings = entries.map(({ rating }) => rating).filter((rating) => rating !== null);
  const ratingCounts = new Array<number>(MAX_RATING).fill(0);
  for (const rating of ratings) {
    const index = Math.round(rating) - 1;
    ratingCounts[index] = (ratingCounts[index] ?? 0) + 1;
  }
  return { ratingCounts, meanRating: ratings.length > 0 ? mean(ratings) : null };
}

/** The statistics of `year`, or of all time when it is null. Only all time counts undated history. */
export function computeStatistics(
  entries: readonly LibraryEntry[],
  year: number | null,
): Statistics {
  const { activeEntries, ...history } = summarizeHistory(entries, year);
  return {
    ...history,
    ...summarizeTitles(activeEntries),
    // A rating without a viewing or a mark is undated history too.
    ...summarizeRatings(year === null ? entries : activeEntries),
  };
}
