import type { Genre, TitleSummary } from '../catalogue/index.ts';
import { countDaysBetween, type LocalDate } from '../common/index.ts';
import { MAX_RATING } from '../library/index.ts';
import type { SuggestionReason } from './reasons.ts';
import { computeGenreOverlap, rankGenres, type Taste } from './taste.ts';
import { isUpcoming, RELEASE_WINDOW_DAYS } from './upcoming.ts';

export const GENRE_WEIGHT = 0.5;
const FRIEND_WEIGHT = 0.4;
const RELEASE_WEIGHT = 0.1;

export interface ScoreContext {
  taste: Taste;
  /** The mean of the friends' ratings of 7 or more. Null when there is none. */
  meanFriendRating: number | null;
  today: LocalDate;
}

export interface TitleScore {
  score: number;
  reason: SuggestionReason['kind'];
  genre: Genre | null;
}

function isNearRelease(releaseDate: LocalDate | null, today: LocalDate): boolean {
  if (releaseDate === null) return false;
  return Math.abs(countDaysBetween(today, releaseDate)) <= RELEASE_WINDOW_DAYS;
}

/** Null when the genre and friend terms are both zero: the release term alone suggests nothing. */
export function scoreTitle(
  { genres, release_date: releaseDate }: Pick<TitleSummary, 'genres' | 'release_date'>,
  { taste, meanFriendRating, today }: ScoreContext,
): TitleScore | null {
  const genreTerm = GENRE_WEIGHT * computeGenreOverlap(genres, taste);
  const friendTerm = (FRIEND_WEIGHT * (meanFriendRating ?? 0)) / MAX_RATING;
  if (genreTerm + friendTerm === 0) return null;

  const score = genreTerm + friendTerm + (isNearRelease(releaseDate, today) ? RELEASE_WEIGHT : 0);
  const genre = rankGenres(taste).find((likedGenre) => genres.includes(likedGenre)) ?? null;
  if (friendTerm > 0) return { score, genre, reason: 'friends' };
  return { score, genre, reason: isUpcoming(releaseDate, today) ? 'upcoming' : 'genre' };
}
