import { summarizeImport } from '@tracker/core/transfer';
import { expect, test } from 'vitest';
import { createCsv, readFiles, readItem, readRows } from './fixtures.ts';

const HEAT = { Const: 'tt0113277', Title: 'Heat', 'Title Type': 'Movie', 'IMDb Rating': 8.3 };

test('a rated title on the watchlist is done, on an unknown date', async () => {
  const { items } = await readFiles({
    'a.csv': createCsv('imdbRatings', [{ ...HEAT, 'Your Rating': 9, 'Date Rated': '2024-01-11' }]),
    'b.csv': createCsv('imdbWatchlist', [HEAT]),
  });
  expect(items).toMatchObject([
    { ids: { imdb: 'tt0113277' }, status: 'done', rating: 9, viewings: [], row_count: 2 },
  ]);
});

test("the public's rating is not the member's", async () => {
  expect(await readItem('imdbWatchlist', HEAT)).toMatchObject({
    status: 'watchlist',
    rating: null,
  });
});

test('reads the layout of 2013', async () => {
  const item = await readItem('imdb2013', {
    const: 'tt0113277',
    Title: 'Heat',
    'Title type': 'Feature Film',
    created: 'Wed Oct 24 10:33:43 2012',
    'You rated': 7,
  });
  expect(item).toMatchObject({ type: 'film', rating: 7, added_on: '2012-10-24' });
});

test.each(['tvSeries', 'tvMiniSeries', 'TV Mini Series'])(
  'a rated %s is paused, and the preview asks about it',
  async (type) => {
    const content = await readRows('imdbRatings', [
      { ...HEAT, 'Title Type': type, 'Your Rating': 9 },
    ]);
    expect(content.items).toMatchObject([{ type: 'series', status: 'paused' }]);
    expect(summarizeImport(content).rated_series_without_episodes).toBe(1);
  },
);

test('a rated episode is an unnumbered episode of a series that is still to be found', async () => {
  const item = await readItem('imdbRatings', {
    Const: 'tt0708856',
    Title: 'Star Trek: Voyager: Blink of an Eye',
    'Title Type': 'TV Episode',
    'Your Rating': 9,
  });
  expect(item).toMatchObject({
    type: 'series',
    is_episode: true,
    alternative_titles: ['Star Trek', 'Star Trek: Voyager'],
    episodes: [{ season: null, episode: null, imdb_id: 'tt0708856' }],
  });
});

test('a game is skipped', async () => {
  const { skipped_rows } = await readRows('imdbRatings', [
    HEAT,
    { Const: 'tt1648163', 'Title Type': 'Video Game' },
  ]);
  expect(skipped_rows).toMatchObject([{ line: 3, reason: expect.stringContaining('Games') }]);
});

test('a Windows-1252 file imports by id, without its garbled title', async () => {
  const csv = createCsv('imdbWatchlist', [{ ...HEAT, Title: 'Amélie' }]);
  const { items, warnings } = await readFiles({ 'a.csv': Buffer.from(csv, 'latin1') });
  expect(items).toMatchObject([{ title: '', ids: { imdb: 'tt0113277' } }]);
  expect(warnings).toEqual([{ message: expect.stringContaining('UTF-8'), count: 1 }]);
});
