import { strToU8 } from 'fflate';
import { getSourceId, getTitleType } from '../../catalogue/index.ts';
import { MEGABYTE } from '../limits.ts';
import { convertTextToHtml } from '../text.ts';
import type { ExportDocument, ExportedTitle } from './export-document.ts';
import { listSortedViewings } from './exported-title.ts';
import { writeCsv, type CsvValue } from './write-csv.ts';

/** The largest file that Letterboxd's importer accepts. */
const MAX_FILE_BYTES = MEGABYTE;
const FILM_COLUMNS = ['tmdbID', 'imdbID', 'Title', 'Year'];
const WATCHED_COLUMNS = [...FILM_COLUMNS, 'Rating10', 'WatchedDate', 'Rewatch', 'Review'];

function getFilmCells({ title_key, imdb_id, title, year }: ExportedTitle): CsvValue[] {
  return [getSourceId(title_key), imdb_id, title, year];
}

/** One row per dated viewing. The last has the rating and comment. Diary notes stay private. */
function createWatchedRows(film: ExportedTitle): CsvValue[][] {
  const { rating, comment } = film.values;
  const viewings = listSortedViewings(film);
  if (viewings.length === 0 && film.status === 'done')
    viewings.push({ viewed_on: null, rating: null, note: null });
  return viewings.flatMap((viewing, index) => {
    const isLast = index === viewings.length - 1;
    if (!isLast && viewing.viewed_on === null) return [];
    const rowRating = isLast ? (rating ?? viewing.rating) : viewing.rating;
    const review = isLast && comment ? convertTextToHtml(comment.text) : null;
    return [
      [
        ...getFilmCells(film),
        rowRating && Math.round(rowRating),
        viewing.viewed_on,
        index > 0,
        review,
      ],
    ];
  });
}

/** Writes `name`.csv, then `name`-2.csv and so on, each within `MAX_FILE_BYTES`. */
function createSplitFiles(
  name: string,
  columns: string[],
  rows: CsvValue[][],
): Record<string, string> {
  const header = writeCsv([columns]);
  const parts: { text: string; byteCount: number }[] = [];
  for (const row of rows) {
    const line = writeCsv([row]);
    const byteCount = strToU8(line).length;
    let part = parts.at(-1);
    if (!part || part.byteCount + byteCount > MAX_FILE_BYTES) {
      part = { text: header, byteCount: header.length };
      parts.push(part);
    }
    part.text += line;
    part.byteCount += byteCount;
  }
  return Object.fromEntries(
    parts.map(({ text }, index) => [
      index === 0 ? `${name}.csv` : `${name}-${index + 1}.csv`,
      text,
    ]),
  );
}

/** File contents by path, in Letterboxd's import format. */
export function createLetterboxdFiles({ titles }: ExportDocument): Record<string, string> {
  const films = titles.filter(({ title_key }) => getTitleType(title_key) === 'film');
  const watchlistRows = films.filter(({ status }) => status === 'watchlist').map(getFilmCells);
  return {
    ...createSplitFiles('letterboxd/watched', WATCHED_COLUMNS, films.flatMap(createWatchedRows)),
    ...createSplitFiles('letterboxd/watchlist', FILM_COLUMNS, watchlistRows),
  };
}
