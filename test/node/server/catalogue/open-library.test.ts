import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { convertDescription } from '../../../../apps/server/src/features/catalogue/sources/open-library-description.ts';
import { convertSubjects } from '../../../../apps/server/src/features/catalogue/sources/open-library-genres.ts';
import { searchReplySchema } from '../../../../apps/server/src/features/catalogue/sources/open-library-replies.ts';
import { startCatalogueAdapters } from '../../../support/catalogue-adapters.ts';

const source = await startCatalogueAdapters();
const { openLibrary } = source;
afterAll(() => source.stop());
beforeEach(() => {
  source.reset();
  source.setBody('/search.json', { docs: [] });
});

const WORK = { key: '/works/OL1W', title: 'Dune' };
const SEARCH_ROW = {
  ...WORK,
  author_name: ['Frank Herbert'],
  author_key: ['OL1A'],
  first_publish_year: 1965,
  number_of_pages_median: 604,
};

function searchBooks(query: string, docs: unknown[] = []) {
  source.setBody('/search.json', { docs });
  return openLibrary.searchTitles({ query, type: 'book' }, 'live');
}

function getWorkDetails(fields: object) {
  source.setBody('/works/OL1W.json', { ...WORK, ...fields });
  return openLibrary.getTitleDetails('book:OL1W', 'live');
}

function mergeRecord(key: string, location: string) {
  source.setBody(`${key}.json`, { key, type: { key: '/type/redirect' }, location });
}

describe('search', () => {
  test('the User-Agent names the app and a contact', async () => {
    await searchBooks('dune');
    expect(source.requests[0]?.headers['user-agent']).toBe(
      'MovieBookTracker/1.0 (operator@example.org)',
    );
  });

  test('a search asks for subjects and one small page', async () => {
    await searchBooks('dune');
    expect(source.getQuery('/search.json')).toEqual({
      q: 'dune',
      limit: '20',
      fields: expect.stringContaining('subject'),
    });
  });

  test.each(['It', 'The', '三体'])(
    '%s is searched by title, since q would reject it',
    async (query) => {
      await searchBooks(query);
      expect(source.getQuery('/search.json')?.title).toBe(query);
      expect(source.getQuery('/search.json')).not.toHaveProperty('q');
    },
  );

  test('an author narrows a search by title', async () => {
    await openLibrary.searchTitles({ query: 'Dune', type: 'book', author: 'Herbert' }, 'live');
    expect(source.getQuery('/search.json')).toMatchObject({ title: 'Dune', author: 'Herbert' });
  });

  test('a book filed as erotica is left out', async () => {
    const subject = ['Fiction, romance, erotica', 'Love stories'];
    expect(await searchBooks('dune', [{ ...WORK, subject }])).toEqual([]);
  });

  test('one erotic subject among many does not hide a book', async () => {
    const subject = ['Erotic fiction', ...Array<string>(30).fill('Classic literature')];
    expect(await searchBooks('dune', [{ ...WORK, subject }])).toHaveLength(1);
  });

  test('a row needs only a key and a title', async () => {
    expect(await searchBooks('dune', [WORK, { key: '/works/OL2W' }])).toMatchObject([
      { id: 'book:OL1W', authors: [], genres: [], year: null, poster_url: null, page_count: null },
    ]);
  });

  test('no value in an optional field loses the row', () => {
    const field = fc.constantFrom('author_name', 'first_publish_year', 'cover_i', 'subject');
    fc.assert(
      fc.property(fc.dictionary(field, fc.jsonValue()), (fields) => {
        expect(searchReplySchema.parse({ docs: [{ ...WORK, ...fields }] })).toHaveLength(1);
      }),
    );
  });

  test("similar books are the author's other books", async () => {
    source.setBody('/search.json', {
      docs: [SEARCH_ROW, { key: '/works/OL2W', title: 'Dune Messiah' }],
    });
    expect(await openLibrary.listSimilarTitles('book:OL1W', 'live')).toMatchObject([
      { id: 'book:OL2W' },
    ]);
    expect(source.requests.at(-1)?.query.author_key).toBe('OL1A');
  });
});

describe('details', () => {
  const expectedRowFields = { authors: ['Frank Herbert'], year: 1965, page_count: 604 };

  test('authors, year and page count come from the search row', async () => {
    source.setBody('/search.json', { docs: [SEARCH_ROW] });
    expect(await getWorkDetails({})).toMatchObject(expectedRowFields);
  });

  test('a known search row saves the second request', async () => {
    const [listedTitle] = await searchBooks('dune', [SEARCH_ROW]);
    source.setBody('/works/OL1W.json', WORK);
    expect(await openLibrary.getTitleDetails('book:OL1W', 'live', listedTitle)).toMatchObject(
      expectedRowFields,
    );
    expect(source.listPaths()).toEqual(['/search.json', '/works/OL1W.json']);
  });

  test.each([
    ['Sand.', 'Sand.'],
    [{ type: '/type/text', value: 'Sand.' }, 'Sand.'],
    [undefined, null],
  ])('the description %j gives the synopsis %j', async (description, synopsis) => {
    expect(await getWorkDetails({ description })).toMatchObject({ synopsis });
  });

  test('the year is read from a free-text date', async () => {
    expect(await getWorkDetails({ first_publish_date: 'August 1, 1965' })).toMatchObject({
      year: 1965,
    });
  });

  test('the cover is the first positive cover id, with no blank default', async () => {
    expect((await getWorkDetails({ covers: [-1, 0, 42] }))?.poster_url).toBe(
      'https://covers.openlibrary.org/b/id/42-L.jpg?default=false',
    );
  });
});

describe('merged and deleted records', () => {
  test('a chain of merges is followed, and the requested key is kept', async () => {
    mergeRecord('/works/OL3W', '/works/OL2W');
    mergeRecord('/works/OL2W', '/works/OL1W');
    source.setBody('/works/OL1W.json', WORK);
    expect(await openLibrary.getTitleDetails('book:OL3W', 'live')).toMatchObject({
      id: 'book:OL3W',
      title: 'Dune',
    });
  });

  test('a cycle of merges ends as not found', async () => {
    mergeRecord('/works/OL1W', '/works/OL1W');
    expect(await openLibrary.getTitleDetails('book:OL1W', 'live')).toBeNull();
  });

  test('a merged author is followed', async () => {
    mergeRecord('/authors/OL2A', '/authors/OL1A');
    source.setBody('/authors/OL1A.json', { name: 'Frank Herbert' });
    const details = await getWorkDetails({ authors: [{ author: { key: '/authors/OL2A' } }] });
    expect(details?.authors).toEqual(['Frank Herbert']);
  });

  test('a deleted work is not found', async () => {
    expect(await getWorkDetails({ type: { key: '/type/delete' } })).toBeNull();
  });
});

describe('ISBN', () => {
  const isbn = { source: 'isbn', id: '9780441172719' } as const;

  function addEdition(workKey: string) {
    source.setReply(`/isbn/${isbn.id}.json`, {
      status: 302,
      headers: { location: '/books/OL1M.json' },
    });
    source.setBody('/books/OL1M.json', { title: 'Dune (paperback)', works: [{ key: workKey }] });
  }

  test('an ISBN gives the work, and not the edition', async () => {
    addEdition('/works/OL1W');
    source.setBody('/search.json', { docs: [SEARCH_ROW] });
    expect(await openLibrary.findTitle(isbn, 'live')).toMatchObject({
      id: 'book:OL1W',
      title: 'Dune',
      year: 1965,
    });
  });

  test('an edition of a merged work gives the surviving work', async () => {
    addEdition('/works/OL2W');
    mergeRecord('/works/OL2W', '/works/OL1W');
    source.setBody('/works/OL1W.json', WORK);
    expect(await openLibrary.findTitle(isbn, 'live')).toMatchObject({ id: 'book:OL1W' });
  });

  test('an unknown ISBN, answered with an HTML page, is not found', async () => {
    expect(await openLibrary.findTitle(isbn, 'live')).toBeNull();
  });
});

describe('subjects', () => {
  test.each([
    'Science fiction',
    'Science-fiction',
    'Fiction, science fiction, general',
    'FICTION / Science Fiction / General',
  ])('"%s" is SF, and not science', (subject) => {
    expect(convertSubjects([subject])).toEqual(['SF']);
  });

  test('tags and formats are not genres', () => {
    expect(
      convertSubjects([
        'nyt:science=2020-01-05',
        'award:fantasy',
        'Large type books',
        'History and criticism',
      ]),
    ).toEqual([]);
  });

  test('the three most frequent genres are kept', () => {
    const subjects = [
      'Crime',
      'War',
      'War stories',
      'War fiction',
      'Humor',
      'Satire',
      'Poems',
      'Poetry',
    ];
    expect(convertSubjects(subjects)).toEqual(['War', 'Comedy', 'Poetry']);
  });
});

test.each([
  ['***Dune*** is a *novel*.', 'Dune is a novel.'],
  ['By [Frank Herbert](https://example.org/a).', 'By Frank Herbert.'],
  ['Sand.\r\n([source][1])\r\n\r\n  [1]: https://example.org', 'Sand.'],
  ['Sand.\n\n----------\nAlso contained in: an omnibus', 'Sand.'],
  ['One.\r\n\r\nTwo * three.', 'One.\n\nTwo * three.'],
])('the Markdown %j becomes %j', (markdown, expectedText) => {
  expect(convertDescription(markdown)).toBe(expectedText);
});
