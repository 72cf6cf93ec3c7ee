import {
  isInLibrary,
  markEpisode,
  mergeTitleRecords,
  MIN_MEMBER_STAMP,
  setRating,
  STATUSES,
  titleRecordSchema,
  type TitleRecord,
} from '@tracker/core/library';
import { applyMemberValues, undoMemberImport, undoTitleImport } from '@tracker/core/transfer';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  CONTEXT,
  createItem,
  createPatch,
  editRecord,
  FILM,
  importTitle,
  LIST_ID,
  SERIES,
} from './library-fixtures.ts';

function undoFilmImport(source: number, record: TitleRecord) {
  return undoTitleImport(source, { title: FILM, record, memberRecord: {} }, []);
}

describe('for any two items', () => {
  const date = fc.constantFrom(null, '2020-01-05', '2021-01-01');
  const rating = fc.constantFrom(null, 4, 7.5);
  const note = fc.constantFrom(null, 'First note', 'Second note', 'n'.repeat(19_000));
  const item = fc.record({
    status: fc.constantFrom(...STATUSES),
    rating,
    added_on: date,
    private_notes: note,
    review: fc.option(
      fc.record({
        text: fc.constantFrom('Short', 'r'.repeat(3_000)),
        is_spoiler: fc.boolean(),
        viewed_on: date,
      }),
    ),
    viewings: fc.array(fc.record({ viewed_on: date, rating, note }), { maxLength: 4 }),
    episodes: fc.array(fc.record({ season: fc.nat(1), episode: fc.nat(3), watched_on: date }), {
      maxLength: 4,
    }),
    lists: fc.array(fc.record({ list_id: fc.constant(LIST_ID), position: fc.nat(9) }), {
      maxLength: 1,
    }),
  });
  const options = fc.record({
    areRatedSeriesWatched: fc.boolean(),
    areNewEntriesPrivate: fc.boolean(),
  });
  const imports = fc
    .tuple(fc.constantFrom(FILM, SERIES), item, item, options)
    .map(([title, first, second, context]) => {
      const { record } = importTitle(title, first, context);
      return {
        title,
        items: [first, second],
        context,
        record: importTitle(title, second, { ...context, record, source: 2 }).record,
      };
    });

  test('the record is valid', () => {
    fc.assert(
      fc.property(imports, ({ record }) => {
        expect(titleRecordSchema.safeParse(record).error).toBeUndefined();
      }),
    );
  });

  test('a second run of either changes nothing', () => {
    fc.assert(
      fc.property(imports, fc.nat(1), ({ title, items, context, record }, index) => {
        expect(
          importTitle(title, items[index], { ...context, record, source: 3 }).titlePatch,
        ).toBeNull();
      }),
      { numRuns: 500 },
    );
  });

  test('undoing one leaves what the other alone would have written', () => {
    fc.assert(
      fc.property(imports, fc.nat(1), ({ title, items, context, record }, keptIndex) => {
        const keptContext = { ...CONTEXT, ...context, source: keptIndex + 1 };
        const remainingItems = [
          { item: createItem(title, items[keptIndex]), context: keptContext },
        ];
        const undoneSource = keptIndex === 0 ? 2 : 1;
        expect(
          undoTitleImport(undoneSource, { title, record, memberRecord: {} }, remainingItems),
        ).toEqual(importTitle(title, items[keptIndex], keptContext).record);
      }),
      { numRuns: 300 },
    );
  });
});

test('undo leaves no cell, so the file can be imported again', () => {
  const { record } = importTitle(FILM, { rating: 9 }, { areNewEntriesPrivate: true });
  expect(undoFilmImport(1, record)).toEqual({ title_key: FILM.id });
});

test('an entry that the member edited stays, with only the edit', () => {
  const { record } = importTitle(FILM, {
    review: { text: 'Good', is_spoiler: false, viewed_on: null },
  });
  const undone = undoFilmImport(
    1,
    editRecord(FILM, (context) => setRating(context, 3), record),
  );
  expect([isInLibrary(undone), undone.rating?.value, undone.comment]).toEqual([true, 3, undefined]);
});

test('an entry that stays does not lose its privacy', () => {
  const { record } = importTitle(FILM, {}, { areNewEntriesPrivate: true });
  const undone = undoFilmImport(
    1,
    editRecord(FILM, (context) => setRating(context, 3), record),
  );
  expect(undone.is_private?.value).toBe(true);
});

test('an edit that arrives after the undo does not make its private entry visible', () => {
  const { record } = importTitle(FILM, {}, { areNewEntriesPrivate: true });
  const unsentPatch = createPatch(FILM, (context) => setRating(context, 3), record);
  expect(mergeTitleRecords(undoFilmImport(1, record), unsentPatch).is_private?.value).toBe(true);
});

test('a series that another import marked in full keeps its marks after a later edit', () => {
  const fields = { status: 'paused', rating: 9 } as const;
  const context = { ...CONTEXT, areRatedSeriesWatched: true };
  const firstRecord = importTitle(SERIES, fields, context).record;
  const secondRecord = importTitle(
    SERIES,
    { status: 'watchlist' },
    { record: firstRecord, source: 2 },
  ).record;
  const record = editRecord(
    SERIES,
    (action) => markEpisode(action, { season: 1, episode: 3 }),
    secondRecord,
  );

  const undone = undoTitleImport(2, { title: SERIES, record, memberRecord: {} }, [
    { item: createItem(SERIES, fields), context },
  ]);
  expect(undone).toEqual(record);
});

test('an entry with cells of a later import stays until that one is undone too', () => {
  const { record } = importTitle(
    FILM,
    { rating: 9 },
    { record: importTitle(FILM, {}).record, source: 2 },
  );
  const undone = undoFilmImport(1, record);
  expect(isInLibrary(undone)).toBe(true);
  expect(undoFilmImport(2, undone)).toEqual({ title_key: FILM.id });
});

describe('lists', () => {
  const values = {
    top_ten: [FILM.id],
    reading_goals: { 2025: 12 },
    lists: { [LIST_ID]: { name: 'Best', is_shared: false } },
  };
  const memberRecord = applyMemberValues(values, {}, CONTEXT);

  test('go with the import, like its Top 10 and goals', () => {
    expect(undoMemberImport(1, memberRecord, new Set(), [])).toEqual({});
  });

  test('stay while they hold a title', () => {
    expect(undoMemberImport(1, memberRecord, new Set([LIST_ID]), [])).toEqual({
      lists: memberRecord.lists,
      list_sharing: memberRecord.list_sharing,
    });
  });

  test('stay when the member has set their sharing', () => {
    const list_sharing = { [LIST_ID]: { value: true, stamp: MIN_MEMBER_STAMP } };
    expect(undoMemberImport(1, { ...memberRecord, list_sharing }, new Set(), [])).toEqual({
      lists: memberRecord.lists,
      list_sharing,
    });
  });

  test('stay when another import has them', () => {
    const remainingImports = [{ values, context: { ...CONTEXT, source: 2 } }];
    expect(
      undoMemberImport(1, memberRecord, new Set(), remainingImports).lists?.[LIST_ID].source,
    ).toBe(2);
  });
});
