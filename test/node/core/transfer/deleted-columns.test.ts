import { expect, test } from 'vitest';
import { createCsv, deleteColumn, readFiles, type HEADERS, type Row } from './fixtures.ts';

function readWithoutColumn(header: keyof typeof HEADERS, column: string, ...rows: Row[]) {
  return readFiles({ 'export.csv': deleteColumn(createCsv(header, rows), column) });
}

const HEAT = {
  Const: 'tt0113277',
  URL: 'https://www.imdb.com/title/tt0113277/',
  Title: 'Heat',
  'Title Type': 'Movie',
  'Your Rating': 9,
  'Date Rated': '2024-01-11',
};

test('IMDb ratings without Your Rating are not a watchlist', async () => {
  const { items } = await readWithoutColumn('imdbRatings', 'Your Rating', HEAT);
  expect(items).toMatchObject([{ status: 'done', rating: null }]);
});

test('IMDb rows without Const take their id from the URL', async () => {
  const { items } = await readWithoutColumn('imdbRatings', 'Const', HEAT);
  expect(items).toMatchObject([{ ids: { imdb: 'tt0113277' } }]);
});

test.each([
  [{ Bookshelves: 'sci-fi', 'Read Count': 1 }, 'done'],
  [{ Bookshelves: 'sci-fi, currently-reading', 'Read Count': 1 }, 'in_progress'],
  [{ Bookshelves: 'to-read', 'My Rating': 4 }, 'watchlist'],
])('a Goodreads row without Exclusive Shelf and with %j is %s', async (cells, status) => {
  const row = { Title: 'Dune', ...cells };
  const { items } = await readWithoutColumn('goodreads', 'Exclusive Shelf', row);
  expect(items).toMatchObject([{ status }]);
});

test('StoryGraph namesakes without Authors stay apart', async () => {
  const rows = ['9780441013593', '9780062316097'].map((isbn) => ({
    Title: 'Home',
    'ISBN/UID': isbn,
  }));
  const { items } = await readWithoutColumn('storygraph', 'Authors', ...rows);
  expect(items).toHaveLength(2);
});

test.each<[keyof typeof HEADERS, string, Row]>([
  ['imdbRatings', 'Title Type', HEAT],
  ['letterboxdDiary', 'Year', { Name: 'Heat' }],
  ['storygraph', 'Read Status', { Title: 'Dune', Authors: 'Frank Herbert' }],
])('%s without %s gives a warning that names the column', async (header, column, row) => {
  const { warnings } = await readWithoutColumn(header, column, row);
  expect(warnings).toMatchObject([{ message: expect.stringContaining(`no ${column} column`) }]);
});
