import { trackedTitleSchema } from '@tracker/core/catalogue';
import { mergeTitleRecords } from '@tracker/core/library';
import { createUnknownTitle, unpackRecordColumns, unpackTitleColumns } from '@tracker/core/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadSampleCatalogue } from '../../../../dev/sample-catalogue/index.ts';
import { titleRecords } from '../../../support/record-arbitraries.ts';
import { packPage, packTitles } from '../../../support/sync-pages.ts';

test('any page of records is unchanged by packing and unpacking', () => {
  // Merging drops empty cell maps, which no stored record has.
  const storedRecords = titleRecords.map((record) => mergeTitleRecords(record, record));
  fc.assert(
    fc.property(fc.array(storedRecords), (records) => {
      const packedRecords = JSON.parse(JSON.stringify(packPage(records, []).records));
      expect(unpackRecordColumns(packedRecords)).toEqual(records);
    }),
  );
});

test('stamps and watch dates are packed as differences', () => {
  const record = {
    title_key: 'series:1',
    added_at: { value: 0, stamp: 5_000 },
    marks: {
      '1:1': { value: '1970-01-11', stamp: 4_000 },
      '1:2': { value: 'unknown', stamp: 4_500 },
      '1:3': { value: '1970-01-13', stamp: 5_000 },
    },
  };
  expect(packPage([record], []).records?.marks).toMatchObject({
    values: [10, 'unknown', 2],
    stamps: [-1_000, 500, 500],
  });
});

test('the sample titles are unchanged by packing and unpacking', () => {
  const titles = loadSampleCatalogue().titles.map((title) => trackedTitleSchema.parse(title));
  expect(unpackTitleColumns(packTitles(titles))).toEqual(titles);
});

test('a schedule keeps its gaps, missing dates and dates that are out of order', () => {
  const title = createUnknownTitle('series:1');
  title.schedule = [
    { season: 0, episodes: [] },
    {
      season: 2,
      episodes: [
        [3, '2020-03-01'],
        [7, null],
        [8, '1959-10-02'],
      ],
    },
  ];
  expect(unpackTitleColumns(packTitles([title]))).toEqual([title]);
});
