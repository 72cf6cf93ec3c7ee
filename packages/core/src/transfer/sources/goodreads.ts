import { compact } from 'es-toolkit';
import type { TableRow } from '../files/table.ts';
import type { ImportItem } from '../import-item.ts';
import { removeSeriesSuffix } from '../match/book-match.ts';
import { convertHtmlToText, splitCommaList } from '../text.ts';
import { getShelfStatus, isStandardShelf, parseIsbn } from './books.ts';
import type { ItemCollector } from './collector.ts';
import {
  createReview,
  ensureViewing,
  lowerAddedDate,
  padViewings,
  raiseStatus,
  readRating,
  readTitle,
} from './item-fields.ts';
import type { TableSource } from './table-source.ts';

/** Goodreads' import format calls the column Shelves. Bookshelves repeats every shelf but "read". */
function readExclusiveShelf(row: TableRow): string {
  const repeatedShelf = splitCommaList(row.getText('Bookshelves')).find(isStandardShelf) ?? '';
  return row.getText('Exclusive Shelf') || row.getText('Shelves') || repeatedShelf;
}

/** Custom shelves become lists. A shelf without a position, "sci-fi (#3)", follows the rows. */
function addShelves(
  book: ImportItem,
  row: TableRow,
  rowIndex: number,
  collector: ItemCollector,
): void {
  const columns = ['Bookshelves with positions', 'Bookshelves', 'Exclusive Shelf'];
  for (const text of columns.flatMap((column) => splitCommaList(row.getText(column)))) {
    const [, shelf = text, position = rowIndex + 1] = /^(.+) \(#(\d{1,9})\)$/.exec(text) ?? [];
    if (!isStandardShelf(shelf))
      collector.addToList(book, collector.ensureList(shelf), Number(position));
  }
}

function readBookRow(row: TableRow, rowIndex: number, collector: ItemCollector): ImportItem {
  const fullTitle = readTitle(row, 'Title');
  const author = row.getText('Author');
  const rating = readRating(row, 'My Rating', 5);
  const readOn = row.getDate('Date Read');
  const addedOn = row.getDate('Date Added');
  const review = createReview(row.getMultilineText('My Review'), readOn, row.getBoolean('Spoiler'));
  const readCount = row.getInteger('Read Count') ?? 0;
  const status = getShelfStatus(readExclusiveShelf(row), Boolean(rating ?? readOn ?? readCount));

  // The title is part of the key because a spreadsheet can round different ids to one number.
  const book = collector.ensureItem(`${row.getText('Book Id')}|${fullTitle}|${author}`, {
    type: 'book',
    title: removeSeriesSuffix(fullTitle),
    alternative_titles: [fullTitle],
    // Year Published is the edition's, and says little about the work.
    year: row.getInteger('Original Publication Year'),
    authors: [author, ...splitCommaList(row.getText('Additional Authors'))],
    ids: { isbns: compact([parseIsbn(row.getText('ISBN13')), parseIsbn(row.getText('ISBN'))]) },
  });
  raiseStatus(book, status);
  lowerAddedDate(book, addedOn);
  book.rating ??= rating;
  book.review ??= review;
  book.private_notes ??= convertHtmlToText(row.getMultilineText('Private Notes')) || null;
  if (readOn && status !== 'dropped') ensureViewing(book, readOn);
  if (status === 'done') padViewings(book, readCount);
  // Read Count includes the reading that is under way.
  if (status === 'in_progress') padViewings(book, readCount - 1);
  addShelves(book, row, rowIndex, collector);
  return book;
}

export const goodreadsSource: TableSource = {
  name: 'goodreads',
  signatures: [
    ['Title', 'Exclusive Shelf'],
    ['Title', 'Book Id'],
    ['Title', 'Author', 'My Rating'],
  ],
  async readTables(tables, collector) {
    for (const table of tables) {
      await collector.readTable(table, (row, index) => readBookRow(row, index, collector));
    }
  },
};
