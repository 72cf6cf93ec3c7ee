import { range } from 'es-toolkit';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTmdbProvider } from '../../../../apps/server/src/features/catalogue/sources/tmdb.ts';
import { createSeason } from '../../../../dev/sample-catalogue/index.ts';
import {
  startCatalogueAdapters,
  UNLIMITED_RATE_BUDGET,
} from '../../../support/catalogue-adapters.ts';
import { startTmdbServer, TMDB_TOKEN } from '../../../support/tmdb-server.ts';

const source = await startCatalogueAdapters();
afterAll(() => source.stop());
beforeEach(() => source.reset());

function getSeriesDetails(fields: object) {
  const seasons = [{ season_number: 1, episode_count: 10 }];
  source.setBody('/tv/1', { id: 1, name: 'Dark', seasons, ...fields });
  return source.tmdb.getTitleDetails('series:1', 'live');
}

function createSeasonPart(...episodeNumbers: number[]) {
  return { episodes: episodeNumbers.map((episode_number) => ({ episode_number })) };
}

test('the schedule follows the episode list, and not episode_count', async () => {
  const details = await getSeriesDetails({ 'season/1': createSeasonPart(62, 63) });
  expect(details?.schedule[0]?.episodes.map(([episode]) => episode)).toEqual([62, 63]);
});

test('episodes are sorted, and a repeated number is kept once', async () => {
  const details = await getSeriesDetails({ 'season/1': createSeasonPart(10, 2, 2, 1) });
  expect(details?.schedule[0]?.episodes.map(([episode]) => episode)).toEqual([1, 2, 10]);
});

test('specials are in the schedule, but are not counted as a season', async () => {
  const details = await getSeriesDetails({
    seasons: [{ season_number: 1 }, { season_number: 0 }],
    'season/0': createSeasonPart(1),
    'season/1': createSeasonPart(1),
  });
  expect(details).toMatchObject({ season_count: 1, schedule: [{ season: 0 }, { season: 1 }] });
});

test.each(['', null, undefined])('the air date %j becomes null', async (airDate) => {
  const episodes = [{ episode_number: 1, air_date: airDate }];
  const details = await getSeriesDetails({ 'season/1': { episodes } });
  expect(details?.schedule).toEqual([{ season: 1, episodes: [[1, null]] }]);
});

test.each([
  { origin: 'episode_run_time', statedRuntimes: [45], lastRuntime: 80, expectedRuntime: 45 },
  { origin: 'the last episode', statedRuntimes: [], lastRuntime: 80, expectedRuntime: 80 },
  { origin: "a season's episodes", statedRuntimes: [], lastRuntime: null, expectedRuntime: 50 },
])(
  'the runtime can come from $origin',
  async ({ statedRuntimes, lastRuntime, expectedRuntime }) => {
    const episodes = [40, 50, 90, null].map((runtime, index) => ({
      episode_number: index + 1,
      runtime,
    }));
    const details = await getSeriesDetails({
      episode_run_time: statedRuntimes,
      last_episode_to_air: { runtime: lastRuntime },
      'season/1': { episodes },
    });
    expect(details?.runtime_min).toBe(expectedRuntime);
  },
);

test('an announced series has no runtime and an empty schedule', async () => {
  const details = await getSeriesDetails({
    last_episode_to_air: null,
    'season/1': createSeasonPart(),
  });
  expect(details).toMatchObject({ runtime_min: null, schedule: [], season_count: 0 });
});

test('an adult series is not found', async () => {
  expect(await getSeriesDetails({ adult: true })).toBeNull();
});

test('a season that the reply omits is fetched on its own', async () => {
  source.setBody('/tv/1/season/1', createSeasonPart(1));
  expect((await getSeriesDetails({}))?.schedule).toEqual([{ season: 1, episodes: [[1, null]] }]);
});

test('a season that cannot be fetched fails the series, instead of leaving a gap', async () => {
  source.setReply('/tv/1/season/1', { status: 401 });
  await expect(getSeriesDetails({})).rejects.toThrow('HTTP status 401');
});

test('a season keeps no crew or guest lists', async () => {
  const episode = { episode_number: 1, name: 'Secrets', air_date: '2017-12-01', runtime: 52 };
  source.setBody('/tv/1/season/1', { episodes: [{ ...episode, crew: [{}], guest_stars: [{}] }] });
  expect(await source.tmdb.getSeason('series:1', 1, 'live')).toEqual([episode]);
});

test('45 seasons arrive in three requests of at most 20 appended parts', async ({
  onTestFinished,
}) => {
  const server = await startTmdbServer({ titles: [], platforms: [] });
  onTestFinished(() => server.stop());
  const schedule = range(1, 46).map((season) => createSeason(season, '2000-01-01', 2));
  server.addTitle({ id: 'series:1', title: 'Long Runner', schedule });
  const tmdb = createTmdbProvider({
    baseUrl: server.url,
    token: TMDB_TOKEN,
    rateBudget: UNLIMITED_RATE_BUDGET,
  });

  expect((await tmdb.getTitleDetails('series:1', 'live'))?.schedule).toEqual(schedule);
  const partCounts = server.requests.map(
    ({ query }) => query.append_to_response?.split(',').length,
  );
  expect(partCounts).toEqual([20, 20, 7]);
});
