import { GENRES, type TitleType } from '@tracker/core/catalogue';
import { addDays } from '@tracker/core/common';
import { MIN_MEMBER_STAMP, STATUSES, UNKNOWN_DATE, type TitleRecord } from '@tracker/core/library';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createDataSetTitle, createSeason } from '../../../../dev/sample-catalogue/index.ts';

const TITLE_COUNTS: [TitleType, number][] = [
  ['film', 3_000],
  ['series', 1_000],
  ['book', 1_000],
];
const SCHEDULE = range(5).map((season) => createSeason(season, '2010-01-01', 10));
// Season 0 holds the specials, and no season has an eleventh episode.
const EPISODE_KEYS = range(5).flatMap((season) =>
  range(1, 12).map((episode) => `${season}:${episode}`),
);

const dates = fc.nat(3_652).map((dayCount) => addDays('2015-01-01', dayCount));
const lengths = fc.option(fc.integer({ min: 1, max: 900 }));
const viewings = fc.option(dates).map((date) => ({ viewed_on: date, rating: null, note: null }));

const entryFields = fc.record({
  genres: fc.subarray([...GENRES], { maxLength: 3 }),
  runtime: lengths,
  pageCount: lengths,
  correctedPageCount: fc.option(lengths, { freq: 2 }),
  choice: fc.constantFrom(...STATUSES),
  rating: fc.option(
    fc.integer({ min: 10, max: 100 }).map((tenths) => tenths / 10),
    { freq: 3 },
  ),
  viewings: fc.array(fc.option(viewings), { maxLength: 3 }),
  isRemoved: fc.nat(19).map((value) => value === 0),
});

const markLists = fc.array(fc.option(fc.option(dates, { nil: UNKNOWN_DATE }), { freq: 3 }), {
  minLength: EPISODE_KEYS.length,
  maxLength: EPISODE_KEYS.length,
});

function createCell<Value>(value: Value | null) {
  return { value, stamp: MIN_MEMBER_STAMP };
}

function generateEntries(type: TitleType, titleCount: number, seed: number) {
  const samples = fc.sample(
    fc.tuple(entryFields, type === 'series' ? markLists : fc.constant([])),
    {
      seed,
      numRuns: titleCount,
      unbiased: true,
    },
  );
  return samples.map(([fields, marks], titleIndex) => {
    const title = createDataSetTitle({
      id: `${type}:${8_000_000 + titleIndex}`,
      title: `Generated ${type} ${titleIndex}`,
      genres: fields.genres,
      runtime_min: fields.runtime,
      page_count: fields.pageCount,
      schedule: type === 'series' ? SCHEDULE : [],
    });
    const history =
      type === 'series'
        ? {
            marks: Object.fromEntries(
              marks.map((mark, index) => [EPISODE_KEYS[index], createCell(mark)]),
            ),
          }
        : { viewings: Object.fromEntries(fields.viewings.map(createCell).entries()) };
    const record: TitleRecord = {
      title_key: title.id,
      added_at: createCell(MIN_MEMBER_STAMP),
      status: createCell({ choice: fields.choice, finished_at: null }),
      rating: createCell(fields.rating),
      page_count: createCell(fields.correctedPageCount),
      ...history,
      ...(fields.isRemoved && { removed_at: MIN_MEMBER_STAMP }),
    };
    return { title, record };
  });
}

/**
 * 5,000 titles with history from 2015 to 2024. It includes rewatches, unknown dates and lengths,
 * deleted viewings, cleared marks, specials, marks outside the schedule and removed entries.
 */
export function generateLibrary(seed: number) {
  return TITLE_COUNTS.flatMap(([type, count], index) => generateEntries(type, count, seed + index));
}
