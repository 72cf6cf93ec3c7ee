import { getTitleType } from '../../catalogue/index.ts';
import { normalizeText } from '../../common/index.ts';
import type { Status } from '../../library/index.ts';
import { convertTextToHtml } from '../text.ts';
import type { ExportDocument, ExportedTitle } from './export-document.ts';
import { getMemberDate, listSortedViewings } from './exported-title.ts';
import { writeCsv, type CsvValue } from './write-csv.ts';

const SHELVES_BY_STATUS: Record<Status, string> = {
  watchlist: 'to-read',
  in_progress: 'currently-reading',
  done: 'read',
  paused: 'paused',
  dropped: 'did-not-finish',
};

function formatReview({ values: { comment } }: ExportedTitle): string | null {
  if (!comment) return null;
  const html = convertTextToHtml(comment.text);
  return comment.is_spoiler ? `<spoiler>${html}</spoiler>` : html;
}

/** Goodreads separates shelves with spaces, so a shelf's own words are joined with hyphens. */
function formatBookshelves({ member_values }: ExportDocument, { values }: ExportedTitle): string {
  return Object.keys(values.list_positions)
    .flatMap((listId) => member_values.lists[listId] ?? [])
    .map(({ name }) => normalizeText(name).replace(/ /g, '-'))
    .join(' ');
}

/** File contents by path, in Goodreads' import format. Diary notes stay private. */
export function createGoodreadsFiles(document: ExportDocument): Record<string, string> {
  const columns: Record<string, (book: ExportedTitle) => CsvValue> = {
    Title: ({ title }) => title,
    Author: ({ authors }) => authors[0],
    ISBN: ({ isbn }) => isbn,
    'My Rating': ({ values }) => values.rating && Math.round(values.rating / 2),
    'Original Publication Year': ({ year }) => year,
    'Date Read': (book) => listSortedViewings(book).at(-1)?.viewed_on,
    'Date Added': ({ values }) => getMemberDate(document, values.added_at),
    Shelves: ({ status }) => status && SHELVES_BY_STATUS[status],
    Bookshelves: (book) => formatBookshelves(document, book),
    'My Review': formatReview,
  };
  const rows = document.titles
    .filter(({ title_key, values }) => getTitleType(title_key) === 'book' && values.is_in_library)
    .map((book) => Object.values(columns).map((getValue) => getValue(book)));
  return rows.length === 0
    ? {}
    : { 'goodreads/books.csv': writeCsv([Object.keys(columns), ...rows]) };
}
