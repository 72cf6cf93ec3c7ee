import { readImportFiles, type PickedFile } from '@tracker/core/transfer';
import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

export type Row = Record<string, string | number>;
type FileContents = Record<string, string | Uint8Array>;

/** The header lines of real exports. */
export const HEADERS = {
  letterboxdFilms: 'Date,Name,Year,Letterboxd URI',
  letterboxdRatings: 'Date,Name,Year,Letterboxd URI,Rating',
  letterboxdDiary: 'Date,Name,Year,Letterboxd URI,Rating,Rewatch,Tags,Watched Date',
  letterboxdReviews: 'Date,Name,Year,Letterboxd URI,Rating,Rewatch,Review,Tags,Watched Date',
  goodreads:
    'Book Id,Title,Author,Author l-f,Additional Authors,ISBN,ISBN13,My Rating,Average Rating,Publisher,Binding,Number of Pages,Year Published,Original Publication Year,Date Read,Date Added,Bookshelves,Bookshelves with positions,Exclusive Shelf,My Review,Spoiler,Private Notes,Read Count,Owned Copies',
  storygraph:
    'Title,Authors,Contributors,ISBN/UID,Format,Read Status,Date Added,Last Date Read,Dates Read,Read Count,Moods,Pace,Character- or Plot-Driven?,Strong Character Development?,Loveable Characters?,Diverse Characters?,Flawed Characters?,Star Rating,Review,Content Warnings,Content Warning Description,Tags,Owned?',
  imdbRatings:
    'Const,Your Rating,Date Rated,Title,Original Title,URL,Title Type,IMDb Rating,Runtime (mins),Year,Genres,Num Votes,Release Date,Directors',
  imdbWatchlist:
    'Position,Const,Created,Modified,Description,Title,Original Title,URL,Title Type,IMDb Rating,Runtime (mins),Year,Genres,Num Votes,Release Date,Directors,Your Rating,Date Rated',
  imdb2013:
    'position,const,created,modified,description,Title,Title type,Directors,You rated,IMDb Rating,Runtime (mins),Year,Genres,Num. Votes,Release Date (month/day/year),URL',
  tvTimeSeries:
    'ep_id,episode_id,season_number,episode_number,key,s_id,series_name,s_no,user_id,created_at,ep_no,runtime,gsi,total_movies_runtime,series_follow_count,ep_watch_count,updated_at,total_series_runtime,movie_watch_count,followed_at,uuid,is_followed,is_for_later,most_recent_ep_watched,is_archived,is_unitary,bulk_type,rewatch_count,is_special',
  tvTimeFilms:
    'user_id,updated_at,created_at,type,uuid,series_name,series_id,type-uuid-n,watch_count,watches,release_date,runtime,release_date_range_key,movie_name,follow_date_range_key,alpha_range_key,entity_type,rewatch_count,watch_date,season_number,episode_id,episode_number,series_uuid,total_movies_runtime,total_series_runtime,bulk_type,watch_date_range_key,unitarian,country,watched_episode_range_key',
  tvTimeFilmVotes: 'uuid,vote_key,user_id,episode_id,movie_name',
  tvTimeEpisodeVotes: 'vote_key,user_id,episode_id,series_name,season_number,episode_number',
  tvTimeSeriesRatings: 'rating,created_at,updated_at,tv_show_name,user_id,tv_show_id',
  tvTimeLists:
    'user_id,ordering,created_at,objects,name,is_public,s_key,type,description,lists,list_count,updated_at',
};

/** Throws for a column that the real file does not have. */
export function createCsv(header: keyof typeof HEADERS, rows: Row[]): string {
  const columns = HEADERS[header].split(',');
  const unknownColumn = rows.flatMap(Object.keys).find((column) => !columns.includes(column));
  if (unknownColumn) throw new Error(`Header ${header} has no column ${unknownColumn}`);
  return Papa.unparse([columns, ...rows.map((row) => columns.map((column) => row[column]))]);
}

export function deleteColumn(csv: string, column: string): string {
  const rows = Papa.parse<string[]>(csv).data;
  const columnIndex = rows[0].indexOf(column);
  if (columnIndex < 0) throw new Error(`The CSV has no column ${column}`);
  return Papa.unparse(rows.map((cells) => cells.filter((_cell, index) => index !== columnIndex)));
}

function encodeContent(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? strToU8(content) : content;
}

export function createZip(contents: FileContents): Uint8Array {
  return zipSync(mapValues(contents, encodeContent));
}

export function readFiles(contents: FileContents, timeZone = 'UTC') {
  const files: PickedFile[] = Object.entries(contents).map(([name, content]) => ({
    name,
    bytes: encodeContent(content),
  }));
  return readImportFiles(files, timeZone);
}

export function readRows(header: keyof typeof HEADERS, rows: Row[], timeZone?: string) {
  return readFiles({ 'export.csv': createCsv(header, rows) }, timeZone);
}

export async function readItem(header: keyof typeof HEADERS, ...rows: Row[]) {
  const { items } = await readRows(header, rows);
  if (items.length !== 1) throw new Error(`Expected 1 item, received ${items.length}`);
  return items[0];
}
