import { getLocalDate } from '@tracker/core/common';
import {
  getStatus,
  isInLibrary,
  mergeTitleRecords,
  MIN_MEMBER_STAMP,
  removeEntry,
  setRating,
  setStatus,
  unmarkEpisode,
  type TitleRecord,
} from '@tracker/core/library';
import { applyImportItem, applyMemberValues } from '@tracker/core/transfer';
import { describe, expect, test } from 'vitest';
import {
  CONTEXT,
  createItem,
  createViewing,
  editRecord,
  FILM,
  importTitle,
  LIST_ID,
  SERIES,
} from './library-fixtures.ts';

const LONG_REVIEW = { text: 'a'.repeat(9_000), is_spoiler: true, viewed_on: CONTEXT.today };

function listViewings(record: TitleRecord) {
  return Object.values(record.viewings ?? {}).flatMap(({ value }) => value ?? []);
}

function createEpisode(episode: number, date: string | null = null) {
  return { season: 1, episode, watched_on: date };
}

function getSeriesStatus(record: TitleRecord) {
  return getStatus(record, SERIES.schedule, CONTEXT.today);
}

describe('dates', () => {
  test('unknown dates stay unknown', () => {
    expect(importTitle(FILM, { viewings: [createViewing(null)] }).record).toEqual({
      title_key: FILM.id,
      added_at: { value: null, stamp: 1, source: 1 },
      status: { value: { choice: 'done', finished_at: null }, stamp: 1, source: 1 },
    });
  });

  test.each(['Pacific/Pago_Pago', 'UTC', 'Pacific/Kiritimati'])(
    'the finish time falls on the last viewing in %s',
    (timeZone) => {
      const viewings = [createViewing('2024-03-05'), createViewing('2020-01-01')];
      const { record } = importTitle(FILM, { viewings }, { timeZone });
      expect(getLocalDate(record.status?.value?.finished_at ?? 0, timeZone)).toBe('2024-03-05');
    },
  );
});

describe("the member's edits", () => {
  test('a rating and status stay', () => {
    const record = editRecord(FILM, (context) => setRating(context, 3));
    expect(importTitle(FILM, { rating: 9 }, { record })).toMatchObject({
      outcome: 'already_there',
      titlePatch: null,
    });
  });

  test('an edit that arrives after the import wins', () => {
    const unsentEdit = editRecord(FILM, (context) => setRating(context, 3));
    expect(
      mergeTitleRecords(importTitle(FILM, { rating: 9 }).record, unsentEdit).rating?.value,
    ).toBe(3);
  });

  test('a removed entry is not brought back', () => {
    const record = editRecord(FILM, removeEntry, importTitle(FILM, {}).record);
    expect(importTitle(FILM, {}, { record }).outcome).toBe('already_there');
  });

  test('an unmarked episode is not marked again', () => {
    const item = { episodes: [createEpisode(1)] };
    const record = editRecord(
      SERIES,
      (context) => unmarkEpisode(context, createEpisode(1)),
      importTitle(SERIES, item).record,
    );
    expect(importTitle(SERIES, item, { record }).outcome).toBe('already_there');
  });

  test('a deleted viewing and its note are not brought back', () => {
    const item = { viewings: [createViewing('2020-01-01')], private_notes: 'Secret' };
    const record = mergeTitleRecords(importTitle(FILM, item).record, {
      title_key: FILM.id,
      viewings: { '2020-01-01': { value: null, stamp: MIN_MEMBER_STAMP } },
    });
    expect(importTitle(FILM, item, { record }).outcome).toBe('already_there');
  });

  test('a deleted list is neither brought back nor filled', () => {
    const memberRecord = { lists: { [LIST_ID]: { value: null, stamp: MIN_MEMBER_STAMP } } };
    const values = {
      top_ten: [],
      reading_goals: {},
      lists: { [LIST_ID]: { name: 'Best', is_shared: false } },
    };
    const item = createItem(FILM, { status: null, lists: [{ list_id: LIST_ID, position: 1 }] });
    expect(applyMemberValues(values, memberRecord, CONTEXT)).toEqual({});
    expect(
      applyImportItem(item, { title: FILM, record: { title_key: FILM.id }, memberRecord }, CONTEXT)
        .titlePatch,
    ).toBeNull();
  });
});

describe('overlapping sources', () => {
  test('give one viewing per day', () => {
    const { record } = importTitle(FILM, { viewings: [createViewing('2020-01-01')] });
    const viewings = [{ ...createViewing('2020-01-01'), rating: 8 }, createViewing('2021-01-01')];
    expect(listViewings(importTitle(FILM, { viewings }, { record, source: 2 }).record)).toEqual(
      viewings,
    );
  });

  test('a play count adds only the viewings that are missing', () => {
    const { record } = importTitle(FILM, {
      viewings: ['2020-01-01', '2021-01-01'].map(createViewing),
    });
    const viewings = ['2021-01-01', null, null].map(createViewing);
    expect(
      listViewings(importTitle(FILM, { viewings }, { record, source: 2 }).record),
    ).toHaveLength(3);
  });

  test.each([
    ['watchlist', 'done'],
    ['done', 'watchlist'],
  ] as const)('%s then %s is done', (first, second) => {
    const { record } = importTitle(FILM, { status: first });
    expect(
      importTitle(FILM, { status: second }, { record, source: 2 }).record.status?.value?.choice,
    ).toBe('done');
  });
});

describe('text', () => {
  test('a long review is shortened in the comment and whole in the diary', () => {
    const { record } = importTitle(FILM, {
      review: LONG_REVIEW,
      viewings: [createViewing(CONTEXT.today)],
    });
    expect(record.comment?.value).toEqual({ text: `${'a'.repeat(1_999)}…`, is_spoiler: true });
    expect(listViewings(record)).toMatchObject([
      { viewed_on: CONTEXT.today, note: LONG_REVIEW.text },
    ]);
  });

  test('a long review about a day that the member has logged gets an undated row', () => {
    const record = editRecord(FILM, (context) => setStatus(context, 'done'));
    const item = { review: LONG_REVIEW, viewings: [createViewing(CONTEXT.today)] };
    expect(listViewings(importTitle(FILM, item, { record }).record)).toContainEqual({
      ...createViewing(null),
      note: LONG_REVIEW.text,
    });
  });

  test('private notes about a day that the member has logged get an undated row, once', () => {
    const loggedRecord = editRecord(FILM, (context) => setStatus(context, 'done'));
    const item = { private_notes: 'Secret', viewings: [createViewing(CONTEXT.today)] };
    const { record } = importTitle(FILM, item, { record: loggedRecord });
    expect(listViewings(record)).toContainEqual({ ...createViewing(null), note: 'Secret' });
    expect(importTitle(FILM, item, { record, source: 2 }).outcome).toBe('already_there');
  });

  test('an older review about a day that the member has logged gets an undated row', () => {
    const record = editRecord(FILM, (context) => setStatus(context, 'done'));
    const item = { viewings: [{ ...createViewing(CONTEXT.today), note: 'First review' }] };
    expect(listViewings(importTitle(FILM, item, { record }).record)).toContainEqual({
      ...createViewing(null),
      note: 'First review',
    });
  });

  test('private notes go only to the diary', () => {
    const { record } = importTitle(FILM, { private_notes: 'Secret' });
    expect(listViewings(record)).toMatchObject([{ note: 'Secret' }]);
    expect(JSON.stringify({ ...record, viewings: undefined })).not.toContain('Secret');
  });
});

describe('series', () => {
  const RATED = { status: 'paused', rating: 9 } as const;

  test('a rated series that was not watched in full is paused', () => {
    expect(getSeriesStatus(importTitle(SERIES, RATED).record)).toBe('paused');
  });

  test('watched in full marks the aired episodes, on unknown dates', () => {
    const { record } = importTitle(SERIES, RATED, { areRatedSeriesWatched: true });
    expect(Object.entries(record.marks ?? {})).toMatchObject([
      ['1:1', { value: 'unknown' }],
      ['1:2', { value: 'unknown' }],
    ]);
    expect(getSeriesStatus(record)).toBe('done');
  });

  test('a second run does not mark episodes that have aired since', () => {
    const { record } = importTitle(SERIES, RATED, { areRatedSeriesWatched: true });
    expect(
      importTitle(SERIES, RATED, { record, areRatedSeriesWatched: true, today: '2031-01-01' })
        .outcome,
    ).toBe('already_there');
  });

  test('watched in full does not finish a series that the member is watching', () => {
    const record = editRecord(SERIES, (context) => setStatus(context, 'in_progress'));
    expect(
      importTitle(SERIES, RATED, { record, areRatedSeriesWatched: true }).record.marks,
    ).toBeUndefined();
  });

  test('a mini-series logged as a film is marked on its viewing date', () => {
    const { record } = importTitle(SERIES, {
      type: 'film',
      viewings: [createViewing('2021-02-03')],
    });
    expect(Object.values(record.marks ?? {})).toMatchObject([
      { value: '2021-02-03' },
      { value: '2021-02-03' },
    ]);
  });

  test.each([
    [[1], 'dropped'],
    [[1, 2], 'done'],
  ])('an archived series with episodes %j is %s', (numbers, status) => {
    const episodes = numbers.map((number) => createEpisode(number));
    expect(getSeriesStatus(importTitle(SERIES, { status: 'dropped', episodes }).record)).toBe(
      status,
    );
  });

  test("an episode's rating does not rate the series", () => {
    const item = { is_episode: true, rating: 9, episodes: [createEpisode(1)] };
    expect(importTitle(SERIES, item).record.rating).toBeUndefined();
  });

  test('episodes without numbers are counted and not marked', () => {
    const episodes = [
      createEpisode(0),
      { season: null, episode: null, tvdb_id: 5, watched_on: null },
    ];
    const { record, unnumberedEpisodeCount } = importTitle(SERIES, {
      status: 'in_progress',
      episodes,
    });
    expect([record.marks, unnumberedEpisodeCount]).toEqual([undefined, 2]);
  });

  test('a later source supplies the date of an undated mark', () => {
    const { record } = importTitle(SERIES, { episodes: [createEpisode(1)] });
    const item = { episodes: [createEpisode(1, '2021-01-01')] };
    expect(importTitle(SERIES, item, { record, source: 2 }).record.marks?.['1:1'].value).toBe(
      '2021-01-01',
    );
  });
});

test('a title that is only in a list stays out of the library', () => {
  const { record } = importTitle(FILM, {
    status: null,
    lists: [{ list_id: LIST_ID, position: 4 }],
  });
  expect([isInLibrary(record), record.list_positions?.[LIST_ID].value]).toEqual([false, 4]);
});
