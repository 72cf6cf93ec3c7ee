import { compact } from 'es-toolkit';
import type { LocalDate } from '../../common/index.ts';
import { SkipRowError } from '../files/import-error.ts';
import type { TableRow } from '../files/table.ts';
import type { ImportItem } from '../import-item.ts';
import { splitCommaList } from '../text.ts';
import { getShelfStatus, parseIsbn } from './books.ts';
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

// The start of "2023/05/23-2023/06/07". Either end can be a year or month, and the last can be absent.
const RANGE_START = /^\d{4}(?:[/-]\d{1,2}){0,2} ?- ?(?=\d{4}|$)/;

/** The last day of each reading. A spreadsheet respells the cell only when it is a single date. */
function readFinishDates(row: TableRow): LocalDate[] {
  const text = row.getText('Dates Read');
  const readings = /^\d{4}/.test(text) ? splitCommaList(text) : [text];
  return compact(
    readings.map((reading) => row.parseDate('Dates Read', reading.replace(RANGE_START, ''))),
  );
}

function readBookRow(row: TableRow, rowIndex: number, collector: ItemCollector): ImportItem {
  const title = readTitle(row, 'Title');
  const authors = splitCommaList(row.getText('Authors'));
  const isbn = parseIsbn(row.getText('ISBN/UID'));
  // Title is the first column, where a spreadsheet's "Total" row has its label.
  if (authors.length === 0 && !isbn && row.getText('Read Status') === '') {
    throw new SkipRowError('The row has no author, ISBN or read status');
  }
  const rating = readRating(row, 'Star Rating', 5);
  const addedOn = row.getDate('Date Added');
  const lastReadOn = row.getDate('Last Date Read');
  const finishDates = compact([...readFinishDates(row), lastReadOn]);
  const readCount = row.getInteger('Read Count') ?? 0;
  const hasBeenRead = Boolean(rating ?? finishDates[0] ?? readCount);
  const status = getShelfStatus(row.getText('Read Status'), hasBeenRead);

  const bookKey = `${title}|${authors.join() || row.getText('ISBN/UID')}`.toLowerCase();
  const book = collector.ensureItem(bookKey, {
    type: 'book',
    title,
    authors,
    ids: { isbns: compact([isbn]) },
  });
  raiseStatus(book, status);
  lowerAddedDate(book, addedOn);
  book.rating ??= rating;
  book.review ??= createReview(row.getMultilineText('Review'), lastReadOn);
  // The dates of an unfinished book say when the member stopped.
  if (status !== 'dropped') {
    for (const date of finishDates) ensureViewing(book, date);
    padViewings(book, readCount);
  }
  for (const tag of splitCommaList(row.getText('Tags'))) {
    collector.addToList(book, collector.ensureList(tag), rowIndex + 1);
  }
  return book;
}

export const storygraphSource: TableSource = {
  name: 'storygraph',
  signatures: [
    ['Title', 'Read Status'],
    ['Title', 'ISBN/UID'],
    ['Title', 'Authors', 'Star Rating'],
  ],
  async readTables(tables, collector) {
    for (const table of tables) {
      collector.warnIfColumnMissing(
        table,
        'Read Status',
        'books that you are reading or did not finish come in as read or as for later',
      );
      await collector.readTable(table, (row, index) => readBookRow(row, index, collector));
    }
  },
};
