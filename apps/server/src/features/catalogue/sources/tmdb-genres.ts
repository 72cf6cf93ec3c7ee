import type { Genre } from '@tracker/core/catalogue';
import { uniq } from 'es-toolkit';

export type TmdbTitleType = 'film' | 'series';

type GenresById = Record<number, Genre[]>;

const SHARED_GENRES: GenresById = {
  16: ['Animation'],
  18: ['Drama'],
  35: ['Comedy'],
  37: ['Western'],
  80: ['Crime'],
  99: ['Documentary'],
  9648: ['Mystery'],
  10751: ['Family'],
};

// TV Movie (10770), News (10763) and Talk (10767) are formats with no genre of ours.
const GENRES_BY_TYPE: Record<TmdbTitleType, GenresById> = {
  film: {
    ...SHARED_GENRES,
    12: ['Adventure'],
    14: ['Fantasy'],
    27: ['Horror'],
    28: ['Action'],
    36: ['History'],
    53: ['Thriller'],
    878: ['SF'],
    10402: ['Music'],
    10749: ['Romance'],
    10752: ['War'],
  },
  series: {
    ...SHARED_GENRES,
    10759: ['Action', 'Adventure'],
    10762: ['Family'], // Kids
    10764: ['Reality'],
    10765: ['SF', 'Fantasy'],
    10766: ['Drama'], // Soap
    10768: ['War', 'Politics'],
  },
};

const ALL_GENRES: GenresById = { ...GENRES_BY_TYPE.film, ...GENRES_BY_TYPE.series };

export function convertTmdbGenres(genreIds: number[]): Genre[] {
  return uniq(genreIds.flatMap((genreId) => ALL_GENRES[genreId] ?? []));
}

/** Empty when TMDB has no such genre for `type`, such as Horror for series. */
export function listTmdbGenreIds(type: TmdbTitleType, genre: Genre): string[] {
  return Object.entries(GENRES_BY_TYPE[type])
    .filter(([, genres]) => genres.includes(genre))
    .map(([genreId]) => genreId);
}

/** The first half of a merged genre such as "Sci-Fi & Fantasy". Any other `genre` is unchanged. */
export function getCanonicalTmdbGenre(type: TmdbTitleType, genre: Genre): Genre {
  return Object.values(GENRES_BY_TYPE[type]).find((genres) => genres.includes(genre))?.[0] ?? genre;
}
