import {
  createServerItem,
  parseLibraryName,
  parseNumericId,
  parseXtreamName,
  serverItemSchema,
} from '@tracker/core/media-servers';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const CURRENT_YEAR = 2026;

function createXtreamItem(rawName: string, listedYear: number | null = null) {
  return createServerItem({
    serverItemId: '1',
    type: 'film',
    tmdbId: null,
    imdbId: null,
    tvdbId: null,
    ...parseXtreamName(rawName, listedYear, CURRENT_YEAR),
  });
}

test.each([
  ['EN - Dune (2021)', 'dune', 2021],
  ['|EN| Dune (2021) HEVC', 'dune', 2021],
  ['┃UK┃ Dune [2021] MULTI-SUB', 'dune', 2021],
  ['[4K] FR | Dune(2021) [MULTI SUB]', 'dune', 2021],
  ['4K-EN - Dune 1080p (2021).', 'dune', 2021],
  ['NF: Narcos', 'narcos', null],
  ['1917', '1917', null],
  ['EN - 1917 (2019)', '1917', 2019],
  ['Blade Runner 2049', 'blade runner 2049', null],
  ['Blade Runner 2049 (2017) 4K', 'blade runner 2049', 2017],
  ['Wonder Woman 1984 (2020)', 'wonder woman 1984', 2020],
  ['CSI: Miami', 'csi miami', null],
  ['EN - CSI: Miami', 'csi miami', null],
  ['UFC 226: Miocic vs. Cormier', 'ufc 226 miocic vs cormier', null],
  ['[Rec] (2007)', 'rec', 2007],
  ['(500) Days of Summer', '500 days of summer', null],
  ['Madame Web (2024)', 'madame web', 2024],
  ['This Is Us', 'this is us', null],
  ['Cam 1080p WEB', 'cam', null],
  ['FR - Amélie (2001)', 'amelie', 2001],
  ['|RU| Брат (1997)', 'брат', 1997],
  ['EN - 千と千尋の神隠し (2001)', '千と千尋の神隠し', 2001],
])('%j has the single reading %j, %j', (rawName, normalized_title, year) => {
  expect(createXtreamItem(rawName)).toMatchObject({
    normalized_title,
    year,
    alternative_title: null,
  });
});

test.each([
  ['EN - Wonder Woman 1984', 'wonder woman 1984', 'wonder woman', 1984],
  ['Sinners - 2025', 'sinners 2025', 'sinners', 2025],
  ['12.Strong.2018.1080p', '12 strong 2018', '12 strong', 2018],
  ['Early Man 2018 1080', 'early man 2018 1080', 'early man', 2018],
  ['1917 2019', '1917 2019', '1917', 2019],
  ['IT - Chapter Two', 'it chapter two', 'chapter two', null],
])(
  '%j is read as %j first, then as %j, %j',
  (rawName, normalized_title, alternative_title, alternative_year) => {
    expect(createXtreamItem(rawName)).toMatchObject({
      normalized_title,
      year: null,
      alternative_title,
      alternative_year,
    });
  },
);

test('a number that differs from the listed year is part of the title', () => {
  expect(createXtreamItem('Wonder Woman 1984', 2020)).toMatchObject({
    year: 2020,
    alternative_title: null,
  });
});

test('a library name loses its bracketed year', () => {
  expect(parseLibraryName('Doctor Who (2005)', null)).toEqual({ title: 'Doctor Who', year: 2005 });
});

test.each([0, '0', '', null, undefined, -1, 1.5, 'tt123', '12abc', true, [], 2 ** 31])(
  '%j is not an id',
  (value) => {
    expect(parseNumericId(value)).toBeNull();
  },
);

test('any name gives an item that the backend accepts', () => {
  const unit = fc.oneof(
    fc.constantFrom('\0', '\ud800', 'ﷺ', 'EN - ', '(2021)', '|', '['),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (rawName) => {
      expect(serverItemSchema.safeParse(createXtreamItem(rawName)).success).toBe(true);
    }),
  );
});
