import {
  MIN_MEMBER_STAMP,
  STATUSES,
  type MemberRecord,
  type TitleRecord,
} from '@tracker/core/library';
import fc from 'fast-check';

export const LIST_IDS = [
  '00000000-0000-4000-8000-000000000001',
  '00000000-0000-4000-8000-000000000002',
] as const;

// Few distinct stamps, so that ties and removals at the same stamp are common.
const stamps = fc.constantFrom(1, 2, MIN_MEMBER_STAMP, 1_700_000_000_001, 1_700_000_000_002);
const timestamps = fc.constantFrom(0, 1_600_000_000_123, Date.UTC(9998, 0) + 999);
const dates = fc.constantFrom('1000-01-01', '2020-02-29', '2023-11-14', '9999-12-31');
const texts = fc.constantFrom('a', 'It\'s "good"\n\\', '🎬 日本語', 'null');
const ratings = fc.constantFrom(1, 7.5, 10);

function createObjects<Model>(model: { [Key in keyof Model]: fc.Arbitrary<Model[Key]> }) {
  return fc.record(model, { noNullPrototype: true });
}

function createCells<Value>(values: fc.Arbitrary<Value>) {
  return fc.record(
    { value: fc.option(values), stamp: stamps, source: fc.constantFrom(1, 2) },
    { requiredKeys: ['value', 'stamp'], noNullPrototype: true },
  );
}

function createCellMaps<Value>(keys: readonly string[], values: fc.Arbitrary<Value>) {
  return fc.dictionary(fc.constantFrom(...keys), createCells(values), { noNullPrototype: true });
}

export const titleRecords: fc.Arbitrary<TitleRecord> = fc.record(
  {
    title_key: fc.constant('series:1'),
    removed_at: stamps,
    add_undone_at: stamps,
    added_at: createCells(timestamps),
    status: createCells(
      createObjects({ choice: fc.constantFrom(...STATUSES), finished_at: fc.option(timestamps) }),
    ),
    rating: createCells(ratings),
    comment: createCells(createObjects({ text: texts, is_spoiler: fc.boolean() })),
    reading_progress: createCells(
      createObjects({ unit: fc.constantFrom('page', 'percent'), amount: fc.nat(100) }),
    ),
    page_count: createCells(fc.integer({ min: 1, max: 900 })),
    marks: createCellMaps(['0:1', '1:1', '9999:999999'], fc.oneof(dates, fc.constant('unknown'))),
    viewings: createCellMaps(
      ['2023-11-14', LIST_IDS[0]],
      createObjects({
        viewed_on: fc.option(dates),
        rating: fc.option(ratings),
        note: fc.option(texts),
      }),
    ),
    is_private: createCells(fc.boolean()),
    list_positions: createCellMaps(LIST_IDS, fc.constantFrom(-1, 0, 1 / 3, 5e-324, 1e308)),
  },
  { requiredKeys: ['title_key'], noNullPrototype: true },
);

export const memberRecords: fc.Arbitrary<MemberRecord> = fc.record(
  {
    top_ten: createCells(fc.shuffledSubarray(['film:1', 'film:2', 'series:1', 'book:OL1W'])),
    lists: createCellMaps(LIST_IDS, texts),
    list_sharing: createCellMaps(LIST_IDS, fc.boolean()),
    hides_spoilers: createCells(fc.boolean()),
    reading_goals: createCellMaps(['2023', '2024'], fc.integer({ min: 1, max: 100 })),
  },
  { requiredKeys: [], noNullPrototype: true },
);
