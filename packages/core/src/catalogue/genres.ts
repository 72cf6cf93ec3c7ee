import { z } from 'zod';

/** One vocabulary for films, series and books. */
export const GENRES = [
  'Action',
  'Adventure',
  'Animation',
  'Biography',
  'Comedy',
  'Crime',
  'Documentary',
  'Drama',
  'Family',
  'Fantasy',
  'History',
  'Horror',
  'Music',
  'Mystery',
  'Non-fiction',
  'Poetry',
  'Politics',
  'Reality',
  'Romance',
  'SF',
  'Thriller',
  'War',
  'Western',
] as const;

export const genreSchema = z.enum(GENRES);
export type Genre = z.infer<typeof genreSchema>;

export function getGenreLabel(genre: Genre): string {
  return genre === 'SF' ? 'Science fiction' : genre;
}

/** Matches a genre's name or label, in any letter case. */
export function findGenre(name: string): Genre | undefined {
  return GENRES.find((genre) =>
    [genre, getGenreLabel(genre)].some((known) => known.toLowerCase() === name.toLowerCase()),
  );
}
