import { expect, test } from 'vitest';
import { createCsv, createZip, readFiles, readItem, readRows } from './fixtures.ts';

const SERIES = {
  key: 'user-series-a',
  s_id: 279121,
  series_name: 'The Flash (2014)',
  is_followed: 'true',
};
const EPISODE = {
  key: 'watch-episode-a',
  s_id: 279121,
  ep_id: 50,
  season_number: 1,
  episode_number: 2,
  s_no: 3,
  ep_no: 4,
  created_at: '2022-04-10 23:27:17',
};
const FILM = {
  uuid: 'f-1',
  entity_type: 'movie',
  type: 'follow',
  movie_name: '기생충',
  release_date: '0001-01-01 00:00:00',
};

function createVote(code: number) {
  return { uuid: 'f-1', vote_key: `f-1-1000001-${code}`, episode_id: 0, movie_name: 'Heat' };
}

test('an episode keeps its TVDB id, its numbers and its local date', async () => {
  const { items } = await readRows('tvTimeSeries', [EPISODE, SERIES], 'Europe/Paris');
  expect(items).toMatchObject([
    {
      title: 'The Flash',
      year: 2014,
      ids: { tvdb: 279121 },
      status: 'in_progress',
      episodes: [{ tvdb_id: 50, season: 1, episode: 2, watched_on: '2022-04-11' }],
    },
  ]);
});

test('a rewatch does not repeat the episode', async () => {
  const item = await readItem(
    'tvTimeSeries',
    { ...EPISODE, key: 'rewatch-episode-a', created_at: '2024-01-01 10:00:00' },
    EPISODE,
  );
  expect(item.episodes).toMatchObject([{ watched_on: '2022-04-10' }]);
});

test('episodes numbered 0 stay apart by id', async () => {
  const item = await readItem(
    'tvTimeSeries',
    { ...EPISODE, episode_number: 0 },
    { ...EPISODE, episode_number: 0, ep_id: 51 },
  );
  expect(item.episodes).toHaveLength(2);
});

test.each([
  [{ is_archived: 'true' }, 'dropped'],
  [{ is_followed: 'false' }, 'dropped'],
  [{ is_for_later: 'true' }, 'paused'],
])('a started series with %j is %s', async (flags, status) => {
  expect(await readItem('tvTimeSeries', { ...SERIES, ...flags }, EPISODE)).toMatchObject({
    status,
  });
});

test('a followed series without episodes is on the watchlist', async () => {
  expect(await readItem('tvTimeSeries', SERIES)).toMatchObject({ status: 'watchlist' });
});

test("a film's year and English title come from any of its rows", async () => {
  const item = await readItem('tvTimeFilms', FILM, {
    ...FILM,
    type: 'watch',
    release_date: '2019-05-30 00:00:00',
    alpha_range_key: 'watch-alpha-parasite',
    created_at: '2020-02-01 20:00:00',
  });
  expect(item).toMatchObject({
    title: '기생충',
    alternative_titles: ['parasite'],
    year: 2019,
    status: 'done',
    viewings: [{ viewed_on: '2020-02-01' }],
  });
});

test.each([
  [1, 2],
  [27, 4],
  [28, 6],
  [29, 8],
  [3, 10],
])('vote code %i is the rating %i', async (code, rating) => {
  expect(await readItem('tvTimeFilmVotes', createVote(code))).toMatchObject({ rating });
});

test('of several votes for a film the highest is kept, with a warning', async () => {
  const { items, warnings } = await readRows('tvTimeFilmVotes', [createVote(3), createVote(28)]);
  expect(items).toMatchObject([{ rating: 10 }]);
  expect(warnings[0].message).toContain('several ratings');
});

test('series ratings are plain stars', async () => {
  const item = await readItem('tvTimeSeriesRatings', { tv_show_id: 279121, rating: '4.50' });
  expect(item.rating).toBe(9);
});

test('totals and episode votes are skipped', async () => {
  const { skipped_rows } = await readFiles({
    'a.csv': createCsv('tvTimeSeries', [SERIES, { key: 'tracking-stats' }]),
    'b.csv': createCsv('tvTimeEpisodeVotes', [{ vote_key: '50-1000001-3', episode_id: 50 }]),
  });
  expect(skipped_rows.map(({ reason }) => reason)).toEqual([
    expect.stringContaining('totals'),
    expect.stringContaining('single episodes'),
  ]);
});

test('a list is read from printed Go maps', async () => {
  const objects =
    '[map[created_at:1.5e+09 id:0 type:movie uuid:f-1] map[id:279121 type:series uuid:<nil>]]';
  const { items } = await readFiles({
    'a.csv': createCsv('tvTimeLists', [{ s_key: 'a', name: 'Best', objects }]),
    'b.csv': createCsv('tvTimeSeries', [SERIES]),
    'c.csv': createCsv('tvTimeFilms', [FILM]),
  });
  expect(items).toMatchObject([
    { type: 'series', lists: [{ position: 2 }] },
    { type: 'film', lists: [{ position: 1 }] },
  ]);
});

test('the file of login tokens is never inflated', async () => {
  const tokenPath = 'access_token.csv';
  const archive = createZip({
    [tokenPath]: 'token\nsecret',
    'tracking-prod-records-v2.csv': createCsv('tvTimeSeries', [SERIES]),
  });
  // 0xff starts an invalid DEFLATE block, so inflating the first member would throw.
  const localHeaderLength = 30;
  archive[localHeaderLength + tokenPath.length] = 0xff;
  expect(await readFiles({ 'data.zip': archive })).toMatchObject({ row_count: 1, warnings: [] });
});

test.each([
  ['WAHR', 'FALSCH'],
  ['VRAI', 'FAUX'],
])(
  'a followed series is not dropped when a spreadsheet writes %s and %s',
  async (trueText, falseText) => {
    const row = { key: 'user-series-1', s_id: 1, is_followed: trueText, is_archived: falseText };
    expect(await readItem('tvTimeSeries', row)).toMatchObject({ status: 'watchlist' });
  },
);

test('the fraction of a serial date is a UTC time', async () => {
  const row = { key: 'watch-episode-1', s_id: 1, ep_id: 2, created_at: '46130.05' };
  const { items } = await readRows('tvTimeSeries', [row], 'America/Denver');
  expect(items[0].episodes).toMatchObject([{ watched_on: '2026-04-17' }]);
});
