import { DAY_MS } from '@tracker/core/common';
import {
  addToLibrary,
  createTitlePatch,
  markEpisode,
  needsRemovalConfirmation,
  removeEntry,
  setComment,
  setPrivacy,
  setRating,
  setStatus,
  summarizeRemoval,
  unmarkEpisode,
  type TitleRecord,
} from '@tracker/core/library';
import { describe, expect, test } from 'vitest';
import { AIRED, createSeries, createTestLibrary, createTitle, NOW, TODAY } from './test-library.ts';

const film = createTitle('film:1');
const series = createSeries({ 1: [AIRED, AIRED] });
const firstEpisode = { season: 1, episode: 1 };
const comment = { text: 'Vast', is_spoiler: false };

test.each([film, series])('a removed $type comes back empty when added again', (title) => {
  const library = createTestLibrary();
  library.runAction(title, setStatus, 'done');
  library.runAction(title, setRating, 8);
  library.runAction(title, setComment, comment);
  library.runAction(title, removeEntry);
  library.runAction(title, addToLibrary);
  expect(Object.keys(library.getRecord(title)).sort()).toEqual([
    'added_at',
    'removed_at',
    'title_key',
  ]);
});

test('a removal keeps privacy and list positions', () => {
  const listPositions = { '7b0c2c0e-5f0a-4a52-9d53-0d6a3f1f8a11': { value: 1, stamp: NOW } };
  const library = createTestLibrary();
  library.runAction(film, setPrivacy, true);
  library.runAction(film, createTitlePatch, { list_positions: listPositions });
  library.runAction(film, removeEntry);
  expect(library.getRecord(film)).toMatchObject({
    is_private: { value: true },
    list_positions: listPositions,
  });
});

describe('confirmation', () => {
  const needsConfirmation = (record: TitleRecord) =>
    needsRemovalConfirmation(summarizeRemoval(record));

  test('is not needed for a rating and one viewing', () => {
    const library = createTestLibrary();
    library.runAction(film, setRating, 8);
    expect(needsConfirmation(library.getRecord(film))).toBe(false);
  });

  test('is needed for a comment', () => {
    const library = createTestLibrary();
    library.runAction(film, setComment, comment);
    expect(needsConfirmation(library.getRecord(film))).toBe(true);
  });

  test('is needed for a diary note', () => {
    const viewing = {
      value: { viewed_on: TODAY, rating: null, note: 'At the cinema' },
      stamp: NOW,
    };
    expect(needsConfirmation({ title_key: film.id, viewings: { [TODAY]: viewing } })).toBe(true);
  });

  test('is needed for two viewings', () => {
    const library = createTestLibrary();
    library.runAction(film, setStatus, 'done');
    library.advanceTime(DAY_MS);
    library.runAction(film, setStatus, 'in_progress');
    library.runAction(film, setStatus, 'done');
    expect(needsConfirmation(library.getRecord(film))).toBe(true);
  });

  test('is needed for a mark until it is cleared', () => {
    const library = createTestLibrary();
    library.runAction(series, markEpisode, firstEpisode);
    expect(needsConfirmation(library.getRecord(series))).toBe(true);
    library.runAction(series, unmarkEpisode, firstEpisode);
    expect(needsConfirmation(library.getRecord(series))).toBe(false);
  });
});
