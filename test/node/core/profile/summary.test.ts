import { DAY_MS } from '@tracker/core/common';
import { addToLibrary, setRating, setStatus } from '@tracker/core/library';
import { countFinishedTitles, listRatedTitles, listRecentActivity } from '@tracker/core/profile';
import { expect, test } from 'vitest';
import {
  AIRED,
  createSeries,
  createTestLibrary,
  createTitle,
  NOW,
  TOMORROW,
} from '../library/test-library.ts';

const FILM = createTitle('film:1');
const BOOK = createTitle('book:OL1W');
const SERIES = createSeries({ 1: [AIRED, TOMORROW] });
const TITLES = [FILM, BOOK, SERIES];

function createImportEdit(titleKey: string, addedAt: number) {
  const importedCell = { stamp: 1, source: 1 };
  return {
    title: {
      title_key: titleKey,
      added_at: { ...importedCell, value: addedAt },
      rating: { ...importedCell, value: 7.5 },
    },
  };
}

test('only finished titles are counted', () => {
  const library = createTestLibrary();
  library.runAction(FILM, setStatus, 'done');
  library.runAction(SERIES, setStatus, 'done');
  library.runAction(BOOK, setStatus, 'in_progress');
  expect(countFinishedTitles(TITLES.map(library.getEntry))).toEqual({
    film: 1,
    series: 1,
    book: 0,
  });
});

test('a series stops counting when a new episode airs', () => {
  const library = createTestLibrary();
  library.runAction(SERIES, setStatus, 'done');
  library.advanceTime(DAY_MS);
  expect(countFinishedTitles([library.getEntry(SERIES)]).series).toBe(0);
});

test('rated titles are listed with the latest rating first', () => {
  const library = createTestLibrary();
  library.runAction(FILM, setRating, 9);
  library.runAction(BOOK, setRating, 6);
  library.runAction(SERIES, addToLibrary);
  expect(listRatedTitles(TITLES.map(library.getEntry))).toEqual([
    { title: BOOK, rating: 6 },
    { title: FILM, rating: 9 },
  ]);
});

test('imported ratings are ordered by the dates of their entries', () => {
  const library = createTestLibrary();
  library.applyPatch(createImportEdit(FILM.id, NOW - 2 * DAY_MS));
  library.applyPatch(createImportEdit(BOOK.id, NOW - DAY_MS));
  expect(listRatedTitles(TITLES.map(library.getEntry)).map(({ title }) => title)).toEqual([
    BOOK,
    FILM,
  ]);
});

test("recent activity holds each title's latest activity, newest first", () => {
  const library = createTestLibrary();
  library.runAction(FILM, addToLibrary);
  library.runAction(SERIES, addToLibrary);
  library.runAction(BOOK, addToLibrary);
  library.runAction(FILM, setStatus, 'done');
  expect(listRecentActivity(TITLES.map(library.getEntry), 'UTC', 2)).toMatchObject([
    { title: FILM, kind: 'finished' },
    { title: BOOK, kind: 'watchlisted' },
  ]);
});

test('an edit that is not activity does not displace newer activity', () => {
  const library = createTestLibrary();
  library.runAction(FILM, setStatus, 'done');
  library.runAction(BOOK, setStatus, 'done');
  library.applyPatch({
    title: { title_key: FILM.id, added_at: { value: NOW, stamp: NOW + DAY_MS } },
  });
  expect(listRecentActivity(TITLES.map(library.getEntry), 'UTC', 1)).toMatchObject([
    { title: BOOK },
  ]);
});

test('an import is not activity', () => {
  const library = createTestLibrary();
  library.applyPatch(createImportEdit(FILM.id, NOW));
  expect(listRecentActivity([library.getEntry(FILM)], 'UTC', 5)).toEqual([]);
});
