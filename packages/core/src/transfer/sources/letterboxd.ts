import { ImportError } from '../files/import-error.ts';
import { getBaseName, getParentName } from '../files/picked-files.ts';
import { matchesSignature, Table, type TableRow } from '../files/table.ts';
import type { ImportItem } from '../import-item.ts';
import type { ItemCollector } from './collector.ts';
import {
  addReview,
  createReview,
  ensureViewing,
  lowerAddedDate,
  padViewings,
  raiseStatus,
  readRating,
  readTitle,
} from './item-fields.ts';
import type { TableSource } from './table-source.ts';

// Tables whose URI names the film come first, so that log entries can be joined to their films.
const READING_ORDER = [
  'watched',
  'ratings',
  'watchlist',
  'log',
  'likes',
  'list',
  'deleted',
  'orphaned',
] as const;
type TableKind = (typeof READING_ORDER)[number];

const LIST_DETAILS_SIGNATURE = ['Date', 'Name', 'URL'];
const LIST_FILMS_SIGNATURE = ['Position', 'Name'];
const LIKES_LIST_NAME = 'Liked films';

function getTableKind(table: Table): TableKind {
  const baseName = getBaseName(table.path);
  if (/(?:^|\/)deleted\/(?:lists\/)?[^/]+$/i.test(table.path)) return 'deleted';
  if (getParentName(table.path) === 'orphaned') return 'orphaned';
  if (table.hasColumns(...LIST_DETAILS_SIGNATURE) || table.hasColumns(...LIST_FILMS_SIGNATURE))
    return 'list';
  if (['Watched Date', 'Rewatch', 'Review'].some((column) => table.hasColumns(column)))
    return 'log';
  if (table.hasColumns('Rating')) return 'ratings';
  // The remaining three kinds have the same header.
  if (baseName.includes('watchlist')) return 'watchlist';
  if (baseName.includes('watched')) return 'watched';
  if (getParentName(table.path) === 'likes' || /like|^films\.csv$/.test(baseName)) return 'likes';
  throw new ImportError(
    `${table.path} could hold watched films or a watchlist: Letterboxd gives both the same columns. ` +
      'Rename it to watched.csv or watchlist.csv.',
  );
}

class LetterboxdReader {
  private readonly collector: ItemCollector;
  private readonly hasRatingsTable: boolean;
  private readonly filmsByNameAndYear = new Map<string, ImportItem>();
  private readonly rewatchDatesByFilm = new Map<ImportItem, Set<string>>();
  private readonly ratingDatesByFilm = new Map<ImportItem, string>();

  constructor(collector: ItemCollector, hasRatingsTable: boolean) {
    this.collector = collector;
    this.hasRatingsTable = hasRatingsTable;
  }

  async readTable(table: Table, kind: TableKind): Promise<void> {
    switch (kind) {
      case 'watched':
      case 'ratings':
        return this.collector.readTable(table, (row) => this.readFilmRow(row, 'done'));
      case 'watchlist':
        return this.collector.readTable(table, (row) => this.readFilmRow(row, 'watchlist'));
      case 'log':
        return this.collector.readTable(table, (row) => this.readLogRow(row));
      case 'likes':
        return table.rows.length > 0 ? this.readListFilms(table, LIKES_LIST_NAME) : undefined;
      case 'list':
        return this.readList(table);
      case 'deleted':
        return this.collector.skipTable(table, 'You deleted this entry on Letterboxd');
      case 'orphaned':
        return this.collector.skipTable(table, 'Letterboxd no longer lists this film');
    }
  }

  /** A film whose every diary row is a rewatch was first seen on an unknown date. */
  completeItems(): void {
    for (const [film, dates] of this.rewatchDatesByFilm) padViewings(film, dates.size + 1);
  }

  /** Two films can share name and year, so `filmUri` decides wherever it is known. */
  private ensureFilm(row: TableRow, filmUri: string): ImportItem {
    const title = readTitle(row, 'Name');
    const year = row.getInteger('Year');
    this.collector.warnIfColumnMissing(
      row.table,
      'Year',
      'its films need your review, and films with the same name may count as one',
    );
    const nameAndYear = `${title.toLowerCase()}|${year}`;
    const knownFilm = filmUri
      ? this.collector.findItem(nameAndYear)
      : this.filmsByNameAndYear.get(nameAndYear);
    const film =
      knownFilm ??
      this.collector.ensureItem(filmUri || nameAndYear, {
        type: 'film',
        is_type_uncertain: true,
        title,
        year,
      });
    if (!this.filmsByNameAndYear.has(nameAndYear)) this.filmsByNameAndYear.set(nameAndYear, film);
    return film;
  }

  private readFilmRow(row: TableRow, status: 'done' | 'watchlist'): ImportItem {
    const loggedOn = row.getDate('Date');
    const rating = readRating(row, 'Rating', 5);
    const film = this.ensureFilm(row, row.getText('Letterboxd URI'));
    raiseStatus(film, status);
    lowerAddedDate(film, loggedOn);
    film.rating = rating ?? film.rating;
    return film;
  }

  private readLogRow(row: TableRow): ImportItem {
    const loggedOn = row.getDate('Date');
    const watchedOn = row.getDate('Watched Date');
    const rating = readRating(row, 'Rating', 5);
    const isRewatch = row.getBoolean('Rewatch');
    const review = createReview(row.getMultilineText('Review'), watchedOn);
    // Here the URI names the log entry, not the film.
    const film = this.ensureFilm(row, '');
    if (watchedOn) {
      const viewing = ensureViewing(film, watchedOn);
      viewing.rating = rating ?? viewing.rating;
      if (isRewatch) {
        const rewatchDates = this.rewatchDatesByFilm.get(film) ?? new Set();
        this.rewatchDatesByFilm.set(film, rewatchDates.add(watchedOn));
      }
    }
    raiseStatus(film, 'done');
    lowerAddedDate(film, loggedOn);
    if (review) addReview(film, review);

    // Log entries hold old ratings. Without ratings.csv the latest of them is the current one.
    const ratedOn = watchedOn ?? loggedOn ?? '';
    if (rating && !this.hasRatingsTable && ratedOn >= (this.ratingDatesByFilm.get(film) ?? '')) {
      film.rating = rating;
      this.ratingDatesByFilm.set(film, ratedOn);
    }
    return film;
  }

  /** A list file holds two tables: one row of details, then the films. */
  private async readList(table: Table): Promise<void> {
    const nameFromPath = getBaseName(table.path).replace(/\.\w+$/, '');
    if (table.hasColumns(...LIST_FILMS_SIGNATURE)) return this.readListFilms(table, nameFromPath);
    const headerIndex = table.rows.findIndex(({ cells }) =>
      matchesSignature(cells, LIST_FILMS_SIGNATURE),
    );
    if (headerIndex < 0) {
      throw new ImportError(
        `${table.path} is a list without its Position and Name columns. Pick the file as downloaded.`,
      );
    }
    const name = headerIndex > 0 ? table.rows[0]?.getText('Name') : '';
    return this.readListFilms(
      new Table(table.path, table.rows.slice(headerIndex)),
      name || nameFromPath,
    );
  }

  private async readListFilms(table: Table, listName: string): Promise<void> {
    const listId = this.collector.ensureList(listName);
    await this.collector.readTable(table, (row, index) => {
      const position = row.getInteger('Position') ?? index + 1;
      const film = this.ensureFilm(row, row.getText('URL') || row.getText('Letterboxd URI'));
      this.collector.addToList(film, listId, position);
      return film;
    });
  }
}

export const letterboxdSource: TableSource = {
  name: 'letterboxd',
  signatures: [
    ['Name', 'Letterboxd URI'],
    ['Name', 'Year', 'Date'],
    ['Name', 'Year', 'Watched Date'],
    ['Name', 'Year', 'Position'],
    LIST_DETAILS_SIGNATURE,
  ],
  async readTables(tables, collector) {
    const kinds = tables.map(getTableKind);
    const reader = new LetterboxdReader(collector, kinds.includes('ratings'));
    for (const kind of READING_ORDER) {
      for (const table of tables.filter((_table, index) => kinds[index] === kind)) {
        await reader.readTable(table, kind);
      }
    }
    reader.completeItems();
  },
};
