import { DAY_MS } from '@tracker/core/common';
import {
  addToLibrary,
  clearRating,
  getStatusLabel,
  isInLibrary,
  markEpisode,
  markSeason,
  setComment,
  setPrivacy,
  setRating,
  setStatus,
  unmarkEpisode,
} from '@tracker/core/library';
import { describe, expect, test } from 'vitest';
import {
  AIRED,
  createSeries,
  createTestLibrary,
  createTitle,
  NOW,
  TOMORROW,
} from './test-library.ts';

const film = createTitle('film:1');
const book = createTitle('book:OL1W');
const series = createSeries({ 0: [AIRED], 1: [AIRED, AIRED, TOMORROW] });
const firstEpisode = { season: 1, episode: 1 };

describe('any title', () => {
  test.each([film, book, series])('adding a $type creates it as watchlist', (title) => {
    const library = createTestLibrary();
    library.runAction(title, addToLibrary);
    expect(library.getEntry(title)).toMatchObject({
      status: 'watchlist',
      record: { added_at: { value: NOW } },
    });
  });

  test('adding a title again keeps its status and date added', () => {
    const library = createTestLibrary();
    library.runAction(film, setStatus, 'done');
    library.advanceTime(DAY_MS);
    library.runAction(film, addToLibrary);
    expect(library.getEntry(film)).toMatchObject({
      status: 'done',
      record: { added_at: { value: NOW } },
    });
  });

  test('a comment adds the title, and is stored trimmed', () => {
    const library = createTestLibrary();
    library.runAction(film, setComment, { text: ' Vast \n', is_spoiler: true });
    expect(isInLibrary(library.getRecord(film))).toBe(true);
    expect(library.getRecord(film).comment?.value).toEqual({ text: 'Vast', is_spoiler: true });
  });

  test('a comment loses only the characters that cannot be stored', () => {
    const library = createTestLibrary();
    library.runAction(film, setComment, { text: 'Va\0st 🎬\ud83c', is_spoiler: false });
    expect(library.getRecord(film).comment?.value?.text).toBe('Vast 🎬');
  });

  test('a blank comment clears the stored one', () => {
    const library = createTestLibrary();
    library.runAction(film, setComment, { text: 'Vast', is_spoiler: false });
    library.runAction(film, setComment, { text: '  ', is_spoiler: false });
    expect(library.getRecord(film).comment?.value).toBeNull();
  });

  test('setting privacy does not add the title', () => {
    const library = createTestLibrary();
    library.runAction(film, setPrivacy, true);
    expect(isInLibrary(library.getRecord(film))).toBe(false);
  });
});

describe('films and books', () => {
  test.each(['watchlist', 'in_progress', 'paused'] as const)(
    'rating moves %s to done, finished now',
    (status) => {
      const library = createTestLibrary();
      library.runAction(book, setStatus, status);
      library.runAction(book, setRating, 8);
      expect(library.getRecord(book).status?.value).toEqual({ choice: 'done', finished_at: NOW });
    },
  );

  test('rating a dropped title leaves it dropped', () => {
    const library = createTestLibrary();
    library.runAction(film, setStatus, 'dropped');
    library.runAction(film, setRating, 2);
    expect(library.getEntry(film)).toMatchObject({ status: 'dropped', rating: 2 });
  });

  test('rating a done title keeps its finish time', () => {
    const library = createTestLibrary();
    library.runAction(film, setStatus, 'done');
    library.advanceTime(DAY_MS);
    library.runAction(film, setRating, 8);
    expect(library.getRecord(film).status?.value?.finished_at).toBe(NOW);
  });

  test('clearing a rating keeps the status', () => {
    const library = createTestLibrary();
    library.runAction(film, setRating, 8);
    library.runAction(film, clearRating);
    expect(library.getEntry(film)).toMatchObject({ status: 'done', rating: null });
  });

  test('a book is Reading, then Read', () => {
    expect([getStatusLabel('in_progress', 'book'), getStatusLabel('done', 'book')]).toEqual([
      'Reading',
      'Read',
    ]);
  });
});

describe('series', () => {
  test('rating moves watchlist to in progress while aired episodes are unmarked', () => {
    const library = createTestLibrary();
    library.runAction(series, setRating, 8);
    expect(library.getEntry(series).status).toBe('in_progress');
  });

  test('rating moves watchlist to done when every aired episode is marked', () => {
    const library = createTestLibrary();
    library.runAction(series, markSeason, 1);
    library.runAction(series, setStatus, 'watchlist');
    library.runAction(series, setRating, 8);
    expect(library.getEntry(series).status).toBe('done');
  });

  test.each(['paused', 'dropped'] as const)('rating does not end %s', (status) => {
    const library = createTestLibrary();
    library.runAction(series, setStatus, status);
    library.runAction(series, setRating, 8);
    expect(library.getEntry(series).status).toBe(status);
  });

  test.each(['watchlist', 'paused', 'dropped'] as const)(
    'marking an episode moves %s to in progress',
    (status) => {
      const library = createTestLibrary();
      library.runAction(series, setStatus, status);
      library.runAction(series, markEpisode, firstEpisode);
      expect(library.getEntry(series).status).toBe('in_progress');
    },
  );

  test.each(['watchlist', 'paused', 'dropped'] as const)(
    'choosing %s keeps the marks, and outlasts a new episode',
    (status) => {
      const library = createTestLibrary();
      library.runAction(series, markSeason, 1);
      library.runAction(series, setStatus, status);
      library.advanceTime(DAY_MS);
      expect(library.getEntry(series)).toMatchObject({
        status,
        progress: { markedCount: 2, airedCount: 3 },
      });
    },
  );

  test('marking every aired regular episode makes it done', () => {
    const library = createTestLibrary();
    library.runAction(series, markEpisode, firstEpisode);
    library.runAction(series, markEpisode, { season: 1, episode: 2 });
    expect(library.getEntry(series).status).toBe('done');
  });

  test('choosing Done marks the aired regular episodes only', () => {
    const library = createTestLibrary();
    library.runAction(series, setStatus, 'done');
    expect(library.listMarkedKeys(series)).toEqual(['1:1', '1:2']);
  });

  test('choosing In progress leaves a fully marked series done', () => {
    const library = createTestLibrary();
    library.runAction(series, setStatus, 'done');
    library.runAction(series, setStatus, 'in_progress');
    expect(library.getEntry(series).status).toBe('done');
  });

  test('unmarking an episode moves done back to in progress', () => {
    const library = createTestLibrary();
    library.runAction(series, setStatus, 'done');
    library.runAction(series, unmarkEpisode, firstEpisode);
    expect(library.getEntry(series).status).toBe('in_progress');
  });

  test('done becomes in progress on the day a new episode airs', () => {
    const library = createTestLibrary();
    library.runAction(series, setStatus, 'done');
    expect(library.getEntry(series).status).toBe('done');
    library.advanceTime(DAY_MS);
    expect(library.getEntry(series).status).toBe('in_progress');
  });

  test('a series with nothing aired is never done', () => {
    const unairedSeries = createSeries({ 1: [TOMORROW, null] });
    const library = createTestLibrary();
    library.runAction(unairedSeries, setStatus, 'done');
    expect(library.getEntry(unairedSeries).status).toBe('in_progress');
  });

  test('marking a special leaves the status unchanged', () => {
    const library = createTestLibrary();
    library.runAction(series, markEpisode, { season: 0, episode: 1 });
    expect(library.listMarkedKeys(series)).toEqual(['0:1']);
    expect(library.getEntry(series).status).toBe('watchlist');
  });
});
