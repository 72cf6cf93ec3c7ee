import { DAY_MS } from '@tracker/core/common';
import {
  addToLibrary,
  addToTopTen,
  isInLibrary,
  markEpisode,
  markSeason,
  removeEntry,
  setComment,
  setRating,
  setStatus,
  summarizeRemoval,
} from '@tracker/core/library';
import { expect, test } from 'vitest';
import { AIRED, createSeries, createTestLibrary, createTitle, NOW, TODAY } from './test-library.ts';

const film = createTitle('film:1');
const series = createSeries({ 1: [AIRED, AIRED, AIRED] });

test('undoing the first add takes the title out of the library', () => {
  const library = createTestLibrary();
  const undoAdd = library.runAction(film, addToLibrary);
  undoAdd();
  expect(isInLibrary(library.getRecord(film))).toBe(false);
});

test('a title can be added again after its add was undone', () => {
  const library = createTestLibrary();
  const undoAdd = library.runAction(film, addToLibrary);
  undoAdd();
  library.runAction(film, addToLibrary);
  expect(isInLibrary(library.getRecord(film))).toBe(true);
});

test('undoing the rating that added a title takes it out of the library', () => {
  const library = createTestLibrary();
  const undoRating = library.runAction(film, setRating, 8);
  undoRating();
  expect(isInLibrary(library.getRecord(film))).toBe(false);
});

test('undoing the first add keeps an entry that was edited since', () => {
  const library = createTestLibrary();
  const undoRating = library.runAction(film, setRating, 8);
  library.runAction(film, setComment, { text: 'Slow start', is_spoiler: false });
  undoRating();
  expect(library.getEntry(film)).toMatchObject({
    status: 'watchlist',
    rating: null,
    record: { added_at: { value: NOW }, comment: { value: { text: 'Slow start' } } },
  });
});

test('an undo keeps a later edit of the same field', () => {
  const library = createTestLibrary();
  const undoStatus = library.runAction(series, setStatus, 'watchlist');
  library.runAction(series, markEpisode, { season: 1, episode: 1 });
  undoStatus();
  expect(library.getEntry(series).status).toBe('in_progress');
});

test('undoing a bulk mark keeps the earlier marks', () => {
  const library = createTestLibrary();
  library.runAction(series, markEpisode, { season: 1, episode: 2 });
  const undoMarks = library.runAction(series, markSeason, 1);
  undoMarks();
  expect(library.listMarkedKeys(series)).toEqual(['1:2']);
});

test('undoing a mark restores the status that it ended', () => {
  const library = createTestLibrary();
  library.runAction(series, setStatus, 'paused');
  const undoMark = library.runAction(series, markEpisode, { season: 1, episode: 1 });
  undoMark();
  expect(library.getEntry(series).status).toBe('paused');
});

test('undoing a rating also reverts the status and viewing that it implied', () => {
  const library = createTestLibrary();
  library.runAction(film, addToLibrary);
  const undoRating = library.runAction(film, setRating, 8);
  undoRating();
  expect(library.getEntry(film)).toMatchObject({ status: 'watchlist', rating: null });
  expect(summarizeRemoval(library.getRecord(film)).viewingCount).toBe(0);
});

test('an undo keeps a later edit of another field', () => {
  const library = createTestLibrary();
  library.runAction(series, addToLibrary);
  const undoMarks = library.runAction(series, markSeason, 1);
  library.runAction(series, setRating, 9);
  undoMarks();
  expect(library.getEntry(series).rating).toBe(9);
});

test('undoing a removal restores every field with its dates', () => {
  const library = createTestLibrary();
  library.runAction(series, markEpisode, { season: 1, episode: 1 });
  library.runAction(series, setRating, 7);
  library.runAction(series, setComment, { text: 'Slow start', is_spoiler: false });
  library.advanceTime(DAY_MS);
  const undoRemoval = library.runAction(series, removeEntry);
  undoRemoval();
  expect(library.getRecord(series)).toMatchObject({
    added_at: { value: NOW },
    status: { value: { choice: 'in_progress' } },
    rating: { value: 7 },
    comment: { value: { text: 'Slow start' } },
    marks: { '1:1': { value: TODAY } },
  });
});

test('undoing a removal restores the Top 10 position', () => {
  const library = createTestLibrary();
  library.runAction(film, addToTopTen);
  library.runAction(series, addToTopTen);
  const undoRemoval = library.runAction(film, removeEntry);
  undoRemoval();
  expect(library.listTopTen()).toEqual([film.id, series.id]);
});
