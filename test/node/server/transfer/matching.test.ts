import { createImportItem, type ImportItem } from '@tracker/core/transfer';
import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { matchItem } from '../../../../apps/server/src/features/transfer/matching/match-item.ts';
import {
  createDataSetTitle,
  createSeason,
  type DataSetTitleFields,
} from '../../../../dev/sample-catalogue/index.ts';
import { createSampleProvider } from '../../../../dev/sample-catalogue/provider.ts';

/** Two seasons of 100 episodes. An episode's TVDB id is its position in the series. */
const LONG_SERIES = {
  id: 'series:1',
  title: 'Long Run',
  tvdb_id: 11,
  schedule: [createSeason(1, '2010-01-01', 100), createSeason(2, '2015-01-01', 100)],
  episode_ids: range(200).map((index) => ({
    season: index < 100 ? 1 : 2,
    episode: (index % 100) + 1,
    tvdb_id: index + 1,
    imdb_id: `tt${900_001 + index}`,
  })),
};

const TITLES: DataSetTitleFields[] = [
  { id: 'film:1', title: 'Dune', year: 2021, imdb_id: 'tt1160419' },
  { id: 'film:2', title: 'Dune', year: 1984 },
  { id: 'film:3', title: 'Lost Country', year: 2023 },
  { id: 'film:4', title: 'Lost Country', year: 2023 },
  { id: 'film:5', title: 'Parasite', original_title: '기생충', year: 2019 },
  {
    id: 'series:2',
    title: 'Chernobyl',
    year: 2019,
    episode_ids: [{ season: 1, episode: 1, tvdb_id: 500 }],
  },
  LONG_SERIES,
  { id: 'book:A', title: 'Mistborn', authors: ['Brandon Sanderson'], year: 2006 },
  { id: 'book:B', title: 'Sapiens', authors: ['Yuval Noah Harari'], isbns: ['9780062316097'] },
  { id: 'book:C', title: 'The Hobbit', authors: ['J. R. R. Tolkien'] },
  { id: 'book:D', title: 'Selected Poems', authors: ['Anne Carter'], year: 1960 },
  { id: 'book:E', title: 'Selected Poems', authors: ['Anne Carter'], year: 1985 },
  { id: 'book:F', title: 'Selected Poems', authors: ['Alan Carter'], year: 1985 },
  { id: 'book:G', title: 'Tideline', authors: ['Mika Sato'], year: 2012 },
  { id: 'book:H', title: 'Tideline', authors: ['Mika Sato'], year: 2012 },
  { id: 'book:I', title: 'Ironwood (Ironwood, #1)', authors: ['Mika Sato'] },
];

function createCatalogue() {
  return createSampleProvider({ titles: TITLES.map(createDataSetTitle), platforms: [] });
}

function matchFields(fields: Partial<ImportItem>, catalogue = createCatalogue()) {
  return matchItem(catalogue, createImportItem({ type: 'film', title: '', ...fields }));
}

function createBook(title: string, author: string): Partial<ImportItem> {
  return { type: 'book', title, authors: [author] };
}

test.each<[string, Partial<ImportItem>, string]>([
  ['a TMDB id, before the title', { title: 'Dune', year: 2021, ids: { tmdb: 2 } }, 'film:2'],
  ['a TMDB id within its type', { type: 'series', ids: { tmdb: 2 } }, 'series:2'],
  ['an IMDb id, when the TMDB id is gone', { ids: { tmdb: 99, imdb: 'tt1160419' } }, 'film:1'],
  ['a TVDB id', { type: 'series', ids: { tvdb: 11 } }, 'series:1'],
  [
    'an ISBN, before the title',
    { ...createBook('Mistborn', 'Brandon Sanderson'), ids: { isbns: ['9780062316097'] } },
    'book:B',
  ],
  ['title and year', { title: 'DUNE', year: 1984 }, 'film:2'],
  ['a year that is off by one', { title: 'Dune', year: 2020 }, 'film:1'],
  ['an original title', { title: '기생충', year: 2019 }, 'film:5'],
  [
    'a mini-series listed as a film',
    { title: 'Chernobyl', year: 2019, is_type_uncertain: true },
    'series:2',
  ],
  [
    'a book with a series suffix and other initials',
    createBook('The Hobbit (Middle-earth, #0)', 'J.R.R. Tolkien'),
    'book:C',
  ],
  ['an author with joined initials', createBook('Sapiens', 'YN Harari'), 'book:B'],
  [
    'a book with a descriptive subtitle',
    createBook('Sapiens: A Brief History of Humankind', 'Yuval Noah Harari'),
    'book:B',
  ],
  [
    "the one of an author's namesake books that has the year",
    { ...createBook('Selected Poems', 'Anne Carter'), year: 1985 },
    'book:E',
  ],
])('matches %s', async (_name, fields, expectedKey) => {
  expect(await matchFields(fields)).toMatchObject({ kind: 'matched', title: { id: expectedKey } });
});

test.each<[string, Partial<ImportItem>, string[]]>([
  ['two films of one name and year', { title: 'Lost Country', year: 2023 }, ['film:3', 'film:4']],
  ['a title without a year', { title: 'Parasite' }, ['film:5']],
  ['remakes without a year', { title: 'Dune' }, ['film:1', 'film:2']],
  ['a year that is off by two', { title: 'Parasite', year: 2017 }, ['film:5']],
  [
    'a namesake with another IMDb id',
    { title: 'Dune', year: 2021, ids: { imdb: 'tt0000001' } },
    ['film:1'],
  ],
  ['an author with the same initial', createBook('Mistborn', 'Betty Sanderson'), ['book:A']],
  ["another author's book", createBook('Mistborn', 'Jane Austen'), ['book:A']],
  [
    'a sequel named after its series',
    createBook('Mistborn: The Hero of Ages', 'Brandon Sanderson'),
    ['book:A'],
  ],
  [
    "an author's two books of one name",
    createBook('Selected Poems', 'Anne Carter'),
    ['book:D', 'book:E', 'book:F'],
  ],
  [
    'an initial that fits two authors',
    { ...createBook('Selected Poems', 'A. Carter'), year: 1985 },
    ['book:D', 'book:E', 'book:F'],
  ],
  [
    'two volumes of one name and year',
    { ...createBook('Tideline (Tideline, #2)', 'Mika Sato'), year: 2012 },
    ['book:G', 'book:H'],
  ],
  ['another volume of a series', createBook('Ironwood (Ironwood, #2)', 'Mika Sato'), ['book:I']],
  ['an unknown id without a title', { type: 'series', ids: { tvdb: 99 } }, []],
])('does not guess at %s', async (_name, fields, candidateKeys) => {
  expect(await matchFields(fields)).toEqual({ kind: 'ambiguous', candidateKeys });
});

test('a rated IMDb row without a type is paused when it matches a series', async () => {
  const item = createImportItem({
    type: 'film',
    title: 'Chernobyl',
    is_type_uncertain: true,
    ids: { imdb: 'tt7366338' },
    status: 'done',
    rating: 9,
  });
  const result = await matchItem(createCatalogue(), item, { titleKey: 'series:2' });
  expect(result).toMatchObject({ kind: 'matched', item: { status: 'paused' } });
});

describe('an IMDb episode', () => {
  function matchEpisode(imdb: string, name: string) {
    return matchFields({
      type: 'series',
      is_episode: true,
      title: `Long Run: ${name}`,
      alternative_titles: ['Long Run'],
      year: 2015,
      ids: { imdb },
      episodes: [{ season: null, episode: null, imdb_id: imdb, watched_on: null }],
    });
  }

  test.each([
    ['its id', 'tt900103', 'Renamed'],
    ['its name and year', 'tt0000001', 'Episode 3'],
  ])('gets its series and number from %s', async (_name, imdb, name) => {
    expect(await matchEpisode(imdb, name)).toMatchObject({
      title: { id: LONG_SERIES.id },
      item: { episodes: [{ season: 2, episode: 3 }] },
    });
  });

  test('is skipped when the catalogue lacks it', async () => {
    expect(await matchEpisode('tt0000001', 'Unaired Pilot')).toMatchObject({ kind: 'skipped' });
  });
});

describe('episodes with TVDB ids', () => {
  async function getRenumberingResult(
    episodes: [season: number, episode: number, tvdbId: number][],
  ) {
    const catalogue = createCatalogue();
    const findEpisode = vi.spyOn(catalogue, 'findEpisode');
    const result = await matchFields(
      {
        type: 'series',
        ids: { tvdb: LONG_SERIES.tvdb_id },
        episodes: episodes.map(([season, episode, tvdb_id]) => ({
          season,
          episode,
          tvdb_id,
          watched_on: null,
        })),
      },
      catalogue,
    );
    if (result.kind !== 'matched') throw new Error(`Expected a match, received ${result.kind}`);
    return {
      numbers: result.item.episodes.map(({ season, episode }) => [season, episode]),
      lookupCount: findEpisode.mock.calls.length,
    };
  }
  const catalogueNumbers = LONG_SERIES.episode_ids.map(({ season, episode }) => [season, episode]);

  test('cost one look-up a season when the numberings agree', async () => {
    expect(
      await getRenumberingResult(
        LONG_SERIES.episode_ids.map((ids) => [ids.season, ids.episode, ids.tvdb_id]),
      ),
    ).toEqual({ numbers: catalogueNumbers, lookupCount: 2 });
  });

  test('are renumbered in a few look-ups when the seasons are split elsewhere', async () => {
    const { numbers, lookupCount } = await getRenumberingResult(
      range(1, 201).map((id) => (id <= 130 ? [1, id, id] : [2, id - 130, id])),
    );
    expect(numbers).toEqual(catalogueNumbers);
    expect(lookupCount).toBeLessThan(20);
  });

  test('get back a lost number', async () => {
    expect((await getRenumberingResult([[2, 0, 105]])).numbers).toEqual([[2, 5]]);
  });

  test('keep their numbers when the id is unknown', async () => {
    expect((await getRenumberingResult([[1, 4, 999]])).numbers).toEqual([[1, 4]]);
  });

  test('lose their numbers when they belong to another series', async () => {
    expect((await getRenumberingResult([[2, 1, 500]])).numbers).toEqual([[null, null]]);
  });
});
