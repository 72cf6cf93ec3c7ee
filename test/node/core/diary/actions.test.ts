import { DAY_MS, getLocalDate } from '@tracker/core/common';
import {
  commitViewingDraft,
  deleteViewing,
  getMaxNoteLength,
  getViewingDateError,
  listViewings,
  saveViewing,
  saveViewingDraft,
  setEpisodeDates,
} from '@tracker/core/diary';
import {
  markEpisode,
  MAX_VIEWING_NOTE_LENGTH,
  setRating,
  setStatus,
  titleRecordSchema,
  UNKNOWN_DATE,
  type Viewing,
} from '@tracker/core/library';
import { updateReading } from '@tracker/core/reading';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  AIRED,
  createSeries,
  createTestLibrary,
  createTitle,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../library/test-library.ts';

const film = createTitle('film:1');
let library: ReturnType<typeof createTestLibrary>;
beforeEach(() => {
  library = createTestLibrary();
});

function saveFilmViewing(viewingId: string, fields: Partial<Viewing>) {
  const viewing = { viewed_on: TODAY, rating: null, note: null, ...fields };
  return library.runAction(film, saveViewing, viewingId, viewing);
}

const getViewings = () => listViewings(library.getRecord(film).viewings);

function getFinishDate() {
  const finishedAt = library.getRecord(film).status?.value?.finished_at;
  return finishedAt && getLocalDate(finishedAt, 'UTC');
}

describe('saveViewing', () => {
  test('adds an untracked film as done', () => {
    saveFilmViewing('a', { viewed_on: YESTERDAY });
    expect(library.getEntry(film).status).toBe('done');
    expect(getFinishDate()).toBe(YESTERDAY);
  });

  test('keeps a rewatch beside a viewing of the same day', () => {
    library.runAction(film, setStatus, 'done');
    saveFilmViewing('a', {});
    expect(getViewings().map(({ viewed_on }) => viewed_on)).toEqual([TODAY, TODAY]);
  });

  test.each([
    ['2019-05-04', '2019-05-04'],
    [null, null],
    ['1962-10-05', null],
  ])('with the date %s sets the finish date to %s', (date, expectedDate) => {
    library.runAction(film, setStatus, 'done');
    saveFilmViewing(TODAY, { viewed_on: date });
    expect(getFinishDate()).toBe(expectedDate);
  });

  test('stores a future date as today', () => {
    saveFilmViewing('a', { viewed_on: TOMORROW });
    expect(getViewings()).toMatchObject([{ viewed_on: TODAY }]);
  });

  test.each([
    ['2015-01-01', 'in_progress'],
    [null, 'in_progress'],
    [TOMORROW, 'done'],
  ])('dated %s leaves a title that was started on TODAY %s', (date, expectedStatus) => {
    library.runAction(film, setStatus, 'in_progress');
    library.advanceTime(3 * DAY_MS);
    saveFilmViewing('a', { viewed_on: date });
    expect(library.getEntry(film).status).toBe(expectedStatus);
  });

  test('leaves the status alone when it edits an old viewing', () => {
    saveFilmViewing('a', {});
    library.runAction(film, setStatus, 'watchlist');
    saveFilmViewing('a', { note: 'Worth another look' });
    expect(library.getEntry(film).status).toBe('watchlist');
  });

  test('rates the title from its latest viewing', () => {
    saveFilmViewing('a', { viewed_on: YESTERDAY, rating: 6 });
    saveFilmViewing('b', { rating: 9 });
    expect(library.getEntry(film).rating).toBe(9);
  });

  test('does not rate the title from an earlier viewing', () => {
    library.runAction(film, setRating, 9);
    saveFilmViewing('a', { viewed_on: YESTERDAY, rating: 6 });
    expect(library.getEntry(film).rating).toBe(9);
  });

  test('does not restore an old rating when only the note changes', () => {
    saveFilmViewing('a', { rating: 6 });
    library.runAction(film, setRating, 9);
    saveFilmViewing('a', { rating: 6, note: 'It grew on me' });
    expect(library.getEntry(film).rating).toBe(9);
  });

  test.each([
    ['a blank note', ' \n', null],
    ['a NUL and half an emoji', 'a\0b\ud83c', 'ab'],
    ['the longest note', 'x'.repeat(MAX_VIEWING_NOTE_LENGTH), 'x'.repeat(MAX_VIEWING_NOTE_LENGTH)],
  ])('turns %s into a valid record', (_name, note, expectedNote) => {
    saveFilmViewing('a', { note });
    const { viewings } = titleRecordSchema.parse(library.getRecord(film));
    expect(viewings?.a?.value?.note).toBe(expectedNote);
  });
});

describe('a draft that is rated during a reread', () => {
  const book = createTitle('book:OL1W');

  function saveDraft(date: string) {
    library.runAction(book, saveViewingDraft, 'a', { viewed_on: date, rating: 5, note: null });
  }

  beforeEach(() => {
    library.runAction(book, saveViewing, 'b', { viewed_on: '2020-01-01', rating: 9, note: null });
    library.runAction(book, updateReading, { unit: 'page', amount: 120, pageCount: 300 });
    saveDraft(TODAY);
  });

  test('keeps the progress and the rating when its final date is in the past', () => {
    saveDraft('2015-01-01');
    library.runAction(book, commitViewingDraft, 'a', null);
    expect(library.getEntry(book)).toMatchObject({
      status: 'in_progress',
      rating: 9,
      record: { reading_progress: { value: { amount: 120 } } },
    });
  });

  test("finishes and rates the book when it is committed with today's date", () => {
    library.runAction(book, commitViewingDraft, 'a', null);
    expect(library.getEntry(book)).toMatchObject({ status: 'done', rating: 5 });
  });

  test('is not committed once it is deleted', () => {
    library.runAction(book, deleteViewing, 'a');
    const recordBeforeCommit = library.getRecord(book);
    library.runAction(book, commitViewingDraft, 'a', null);
    expect(library.getRecord(book)).toEqual(recordBeforeCommit);
  });
});

describe('deleteViewing', () => {
  test('moves the finish date to the latest remaining viewing', () => {
    saveFilmViewing('a', { viewed_on: YESTERDAY });
    saveFilmViewing('b', {});
    library.runAction(film, deleteViewing, 'b');
    expect(getFinishDate()).toBe(YESTERDAY);
  });

  test('is undone with its note', () => {
    saveFilmViewing('a', { note: 'Front row' });
    const undoDeletion = library.runAction(film, deleteViewing, 'a');
    expect(getViewings()).toEqual([]);
    undoDeletion();
    expect(getViewings()).toMatchObject([{ note: 'Front row' }]);
  });
});

describe('setEpisodeDates', () => {
  const series = createSeries({ 1: [AIRED, AIRED] });
  const episodes = [1, 2].map((episode) => ({ season: 1, episode }));

  test.each([
    [YESTERDAY, YESTERDAY],
    [null, UNKNOWN_DATE],
    [TOMORROW, TODAY],
  ])('stores %s as %s, on marked episodes only', (date, expectedMark) => {
    library.runAction(series, markEpisode, { season: 1, episode: 1 });
    library.runAction(series, setEpisodeDates, episodes, date);
    expect(library.getRecord(series).marks).toEqual({
      '1:1': { value: expectedMark, stamp: expect.any(Number) },
    });
  });
});

test.each([
  [TODAY, undefined],
  [null, undefined],
  [TOMORROW, 'The date cannot be in the future'],
  ['', 'Enter a complete date'],
  ['2025-02-30', 'Enter a complete date'],
  ['1899-12-31', 'Enter a date in 1900 or later'],
])('the date %j has the error %j', (date, expectedError) => {
  expect(getViewingDateError(date, TODAY)).toBe(expectedError);
});

test("a note is limited to what the title's other notes leave free", () => {
  for (const index of range(20)) saveFilmViewing(String(index), { note: 'x'.repeat(19_990) });
  expect(getMaxNoteLength(library.getRecord(film).viewings, 'a')).toBe(200);
});
