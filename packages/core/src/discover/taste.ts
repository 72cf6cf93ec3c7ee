import { orderBy, sumBy } from 'es-toolkit';
import type { Genre } from '../catalogue/index.ts';

export const MIN_LIKED_RATING = 7;
const NEUTRAL_RATING = 6;

/** A positive weight for each genre of the titles that a member liked. */
export type Taste = ReadonlyMap<Genre, number>;

export interface RatedTitle {
  genres: readonly Genre[];
  rating: number;
}

/** From 1 for a rating of 7 to 4 for a rating of 10. */
export function getLikeStrength(rating: number): number {
  return rating - NEUTRAL_RATING;
}

export function computeTaste(ratedTitles: readonly RatedTitle[]): Taste {
  const taste = new Map<Genre, number>();
  for (const { genres, rating } of ratedTitles) {
    if (rating < MIN_LIKED_RATING) continue;
    const share = getLikeStrength(rating) / genres.length;
    for (const genre of genres) taste.set(genre, (taste.get(genre) ?? 0) + share);
  }
  return taste;
}

/** The cosine between `genres` and `taste`, from 0 to 1. */
export function computeGenreOverlap(genres: readonly Genre[], taste: Taste): number {
  const dotProduct = sumBy(genres, (genre) => taste.get(genre) ?? 0);
  if (dotProduct === 0) return 0;
  return dotProduct / (Math.sqrt(genres.length) * Math.hypot(...taste.values()));
}

/** The genres of `taste`, heaviest first. */
export function rankGenres(taste: Taste): Genre[] {
  return orderBy([...taste], [([, weight]) => weight], ['desc']).map(([genre]) => genre);
}
