import type { Genre } from '@tracker/core/catalogue';
import type { DataSetTitle } from '../../../dev/sample-catalogue/index.ts';

/** TMDB's id and name, then the app's genres that are filed under it. */
type GenreRow = [id: number, name: string, genres: Genre[]];

const SHARED_ROWS: GenreRow[] = [
  [16, 'Animation', ['Animation']],
  [35, 'Comedy', ['Comedy']],
  [80, 'Crime', ['Crime']],
  [99, 'Documentary', ['Documentary']],
  [18, 'Drama', ['Drama']],
  [10751, 'Family', ['Family']],
  [9648, 'Mystery', ['Mystery']],
  [37, 'Western', ['Western']],
];

const FILM_ROWS: GenreRow[] = [
  ...SHARED_ROWS,
  [28, 'Action', ['Action']],
  [12, 'Adventure', ['Adventure']],
  [14, 'Fantasy', ['Fantasy']],
  [36, 'History', ['History']],
  [27, 'Horror', ['Horror']],
  [10402, 'Music', ['Music']],
  [10749, 'Romance', ['Romance']],
  [878, 'Science Fiction', ['SF']],
  [10770, 'TV Movie', []],
  [53, 'Thriller', ['Thriller']],
  [10752, 'War', ['War']],
];

const SERIES_ROWS: GenreRow[] = [
  ...SHARED_ROWS,
  [10759, 'Action & Adventure', ['Action', 'Adventure']],
  [10762, 'Kids', []],
  [10763, 'News', []],
  [10764, 'Reality', ['Reality']],
  [10765, 'Sci-Fi & Fantasy', ['SF', 'Fantasy']],
  [10766, 'Soap', []],
  [10767, 'Talk', []],
  [10768, 'War & Politics', ['War', 'Politics']],
];

function getGenreRows(type: DataSetTitle['type']) {
  return type === 'film' ? FILM_ROWS : SERIES_ROWS;
}

export function listTmdbGenres(type: DataSetTitle['type']) {
  return getGenreRows(type).map(([id, name]) => ({ id, name }));
}

/** Genres that TMDB lacks for the title's type are dropped. */
export function getTmdbGenres(title: DataSetTitle) {
  const rows = title.genres.flatMap((genre) =>
    getGenreRows(title.type).filter(([, , genres]) => genres.includes(genre)),
  );
  return [...new Set(rows)].map(([id, name]) => ({ id, name }));
}

export function hasTmdbGenre(title: DataSetTitle, genreId: number) {
  const row = getGenreRows(title.type).find(([id]) => id === genreId);
  return row !== undefined && row[2].some((genre) => title.genres.includes(genre));
}
