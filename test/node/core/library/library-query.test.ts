import { MINUTE_MS } from '@tracker/core/common';
import { addToLibrary, queryLibrary, setRating, type LibraryQuery } from '@tracker/core/library';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestLibrary, createTitle } from './test-library.ts';

const DEFAULT_QUERY: LibraryQuery = { type: null, status: null, text: '', sort: 'added' };

const library = createTestLibrary();
const entries = [
  { title: createTitle('film:1', { title: 'Zodiac' }), rating: 7.5 },
  { title: createTitle('film:2', { title: 'Amélie' }), rating: 9 },
  {
    title: createTitle('book:OL1W', { title: 'beloved', authors: ['Toni Morrison'] }),
    rating: 7.5,
  },
  { title: createTitle('series:1', { title: 'Élite' }) },
  { title: createTitle('film:3', { title: '七人の侍' }) },
].map(({ title, rating }) => {
  library.advanceTime(MINUTE_MS);
  library.runAction(title, addToLibrary);
  if (rating) library.runAction(title, setRating, rating);
  return library.getEntry(title);
});

function queryTitles(query: Partial<LibraryQuery>) {
  return queryLibrary(entries, { ...DEFAULT_QUERY, ...query }).map(({ title }) => title.title);
}

test('sorts by date added, newest first', () => {
  expect(queryTitles({ sort: 'added' })).toEqual([
    '七人の侍',
    'Élite',
    'beloved',
    'Amélie',
    'Zodiac',
  ]);
});

test('sorts by rating, with ties newest first and unrated entries last', () => {
  expect(queryTitles({ sort: 'rating' })).toEqual([
    'Amélie',
    'beloved',
    'Zodiac',
    '七人の侍',
    'Élite',
  ]);
});

test('sorts by title, ignoring case and accents', () => {
  expect(queryTitles({ sort: 'title' })).toEqual([
    'Amélie',
    'beloved',
    'Élite',
    'Zodiac',
    '七人の侍',
  ]);
});

test('applies the type and status filters together', () => {
  expect(queryTitles({ type: 'film', status: 'done' })).toEqual(['Amélie', 'Zodiac']);
});

test.each([
  ['AMELIE', ['Amélie']],
  ['zödi', ['Zodiac']],
  ['morrison beloved', ['beloved']],
  ['侍', ['七人の侍']],
  ['amelie zodiac', []],
])('the text %j finds %j', (text, expectedTitles) => {
  expect(queryTitles({ text })).toEqual(expectedTitles);
});

test('the order of tied entries does not depend on the input order', () => {
  const tiedEntries = ['film:7', 'film:8', 'film:9'].map((id) =>
    library.getEntry(createTitle(id, { title: 'Dune' })),
  );
  fc.assert(
    fc.property(
      fc.shuffledSubarray(tiedEntries, { minLength: 3 }),
      fc.constantFrom('added', 'rating', 'title'),
      (shuffledEntries, sort) => {
        expect(queryLibrary(shuffledEntries, { ...DEFAULT_QUERY, sort })).toEqual(tiedEntries);
      },
    ),
  );
});
