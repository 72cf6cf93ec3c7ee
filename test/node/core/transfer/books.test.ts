import { describe, expect, test } from 'vitest';
import { readItem, readRows } from './fixtures.ts';

describe('Goodreads', () => {
  const DUNE = {
    'Book Id': 1,
    Title: 'Dune (Dune, #1)',
    Author: 'Frank  Herbert',
    'My Rating': 0,
    'Exclusive Shelf': 'read',
  };

  test('identifies the work rather than the edition', async () => {
    const item = await readItem('goodreads', {
      ...DUNE,
      ISBN: '="0441013597"',
      ISBN13: '="9780441013593"',
      'Year Published': 2005,
      'Original Publication Year': 1965,
    });
    expect(item).toMatchObject({
      title: 'Dune',
      alternative_titles: ['Dune (Dune, #1)'],
      authors: ['Frank Herbert'],
      year: 1965,
      ids: { isbns: ['9780441013593', '0441013597'] },
    });
  });

  test.each(['=""', '9.78044E+12', '441013597', '9780441013594', '9780530000000', 'B07MNWKF2M'])(
    'does not use %s as an ISBN',
    async (isbn) => {
      const item = await readItem('goodreads', { ...DUNE, ISBN13: isbn });
      expect(item.ids.isbns).toEqual([]);
    },
  );

  test.each([
    [0, null],
    [4, 8],
  ])('reads %i stars as %s', async (stars, rating) => {
    expect(await readItem('goodreads', { ...DUNE, 'My Rating': stars })).toMatchObject({ rating });
  });

  test.each([
    ['to-read', 'watchlist'],
    ['currently-reading', 'in_progress'],
    ['stopped-reading', 'dropped'],
    ['did-not-finish', 'dropped'],
    ['on-hold', 'paused'],
  ])('reads the shelf %s as %s', async (shelf, status) => {
    expect(await readItem('goodreads', { ...DUNE, 'Exclusive Shelf': shelf })).toMatchObject({
      status,
    });
  });

  test('accepts a year before the common era', async () => {
    const item = await readItem('goodreads', { ...DUNE, 'Original Publication Year': -700 });
    expect(item.year).toBe(-700);
  });

  test('a reread keeps its earlier reading and does not count the current one', async () => {
    const item = await readItem('goodreads', {
      ...DUNE,
      'Exclusive Shelf': 'currently-reading',
      'Date Read': '2020/12/27',
      'Read Count': 2,
    });
    expect(item).toMatchObject({ status: 'in_progress', viewings: [{ viewed_on: '2020-12-27' }] });
  });

  test('a spoiler tag flags the review', async () => {
    const item = await readItem('goodreads', {
      ...DUNE,
      'My Review': 'He <spoiler>wins</spoiler>',
    });
    expect(item.review).toMatchObject({ text: 'He wins', is_spoiler: true });
  });

  test('private notes are not a review', async () => {
    const item = await readItem('goodreads', { ...DUNE, 'Private Notes': 'Lent out' });
    expect(item).toMatchObject({ review: null, private_notes: 'Lent out' });
  });

  test('only custom shelves become lists', async () => {
    const { items, member_values } = await readRows('goodreads', [
      {
        ...DUNE,
        Bookshelves: 'to-read, desert',
        'Bookshelves with positions': 'to-read (#3), desert (#7)',
      },
    ]);
    expect(Object.values(member_values.lists)).toMatchObject([{ name: 'desert' }]);
    expect(items[0].lists).toMatchObject([{ position: 7 }]);
  });
});

describe('StoryGraph', () => {
  const OMENS = {
    Title: 'Good Omens',
    Authors: 'Terry Pratchett, Neil Gaiman',
    'Read Status': 'read',
  };

  test('splits the authors', async () => {
    const item = await readItem('storygraph', OMENS);
    expect(item.authors).toEqual(['Terry Pratchett', 'Neil Gaiman']);
  });

  test.each([
    [3.75, 7.5],
    [0.25, 1],
  ])('reads %d stars as %d', async (stars, rating) => {
    expect(await readItem('storygraph', { ...OMENS, 'Star Rating': stars })).toMatchObject({
      rating,
    });
  });

  test.each([
    ['2021/01/05, 2023/05/23-2023/06/07', ['2021-01-05', '2023-06-07']],
    ['2023-06-07', ['2023-06-07']],
    ['Jun 7, 2023', ['2023-06-07']],
    ['2023/05/23-', []],
    ['2019, 2020/04', []],
  ])('takes the last day of each reading in %s', async (text, dates) => {
    const item = await readItem('storygraph', { ...OMENS, 'Dates Read': text });
    expect(item.viewings.map(({ viewed_on }) => viewed_on)).toEqual(dates);
  });

  test.each(['978-0-441-01359-3', '9780441013593.0', '9,780,441,013,593'])(
    'reads the ISBN %s',
    async (isbn) => {
      const item = await readItem('storygraph', { ...OMENS, 'ISBN/UID': isbn });
      expect(item.ids.isbns).toEqual(['9780441013593']);
    },
  );

  test('a row of totals is not a book', async () => {
    const { skipped_rows } = await readRows('storygraph', [
      OMENS,
      { Title: 'Total', 'Read Count': 1 },
    ]);
    expect(skipped_rows).toMatchObject([{ line: 3 }]);
  });

  test('an unfinished book has no viewing', async () => {
    const item = await readItem('storygraph', {
      ...OMENS,
      'Read Status': 'did-not-finish',
      'Dates Read': '2021/07/11',
    });
    expect(item).toMatchObject({ status: 'dropped', viewings: [] });
  });
});
