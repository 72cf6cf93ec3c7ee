import type { TrackedTitle } from '@tracker/core/catalogue';
import {
  addToLibrary,
  isInLibrary,
  markEpisode,
  MIN_MEMBER_STAMP,
  setRating,
  createUndoPatch,
  type TitleAction,
} from '@tracker/core/library';
import { undoTitleImport } from '@tracker/core/transfer';
import { describe, expect, test } from 'vitest';
import { getTitleValues } from '../../../support/title-values.ts';
import { CONTEXT, editRecord, FILM, importTitle, SERIES } from './library-fixtures.ts';

/** The record after `action` has added `title`, has been sent, and has been undone. */
function createUndoneRecord(title: TrackedTitle, action: TitleAction) {
  const before = { record: { title_key: title.id }, memberRecord: {}, stamp: MIN_MEMBER_STAMP };
  const addedRecord = editRecord(title, action);
  const current = { ...before, record: addedRecord, stamp: MIN_MEMBER_STAMP + 1 };
  return editRecord(
    title,
    () => createUndoPatch(before, { title: addedRecord }, current),
    addedRecord,
  );
}

describe('after an add is undone', () => {
  const record = createUndoneRecord(FILM, addToLibrary);

  test('the title is imported', () => {
    const imported = importTitle(FILM, { status: 'done', rating: 8 }, { record });
    expect(imported.record).toMatchObject({ added_at: { value: null }, rating: { value: 8 } });
  });

  test('an exported entry without a status cell is imported', () => {
    const exported_values = getTitleValues(editRecord(FILM, addToLibrary));
    expect(isInLibrary(importTitle(FILM, { exported_values }, { record }).record)).toBe(true);
  });

  test('undoing an import restores the record', () => {
    const target = {
      title: FILM,
      record: importTitle(FILM, {}, { record }).record,
      memberRecord: {},
    };
    expect(undoTitleImport(CONTEXT.source, target, [])).toEqual(record);
  });
});

test('a series whose first mark was undone gets the other imported marks', () => {
  const record = createUndoneRecord(SERIES, (context) =>
    markEpisode(context, { season: 1, episode: 1 }),
  );
  const episodes = [{ season: 1, episode: 2, watched_on: '2020-02-01' }];
  expect(importTitle(SERIES, { episodes }, { record }).record).toMatchObject({
    added_at: { value: null },
    marks: { '1:2': { value: '2020-02-01' } },
  });
});

test('an item that has only values that an undo has cleared changes nothing', () => {
  const record = createUndoneRecord(FILM, (context) => setRating(context, 3));
  expect(importTitle(FILM, { rating: 8 }, { record }).outcome).toBe('already_there');
});
