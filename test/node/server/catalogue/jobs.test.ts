import { DAY_MS } from '@tracker/core/common';
import { intersection, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { fetchTitleDetailsJob } from '../../../../apps/server/src/features/catalogue/index.ts';
import { createCleanupHandler } from '../../../../apps/server/src/features/catalogue/jobs.ts';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import { startCatalogueServer, UNRETRIED_STATUS } from './catalogue-server.ts';

const server = await startCatalogueServer();
const { catalogue, tmdb, openLibrary, db } = server;
const { duneFilm, duneBook, breakingBad } = SAMPLE_KEYS;

async function listCachedKeys() {
  const rows = await db.selectFrom('titles').select('key').orderBy('key').execute();
  return rows.map((row) => row.key);
}

describe('fetching missing details', () => {
  const runFetchJob = (titleKeys: string[]) =>
    server.runJob(fetchTitleDetailsJob.name, { title_keys: titleKeys });

  test('only titles without details are fetched', async () => {
    await runFetchJob([duneFilm]);
    server.advanceClock(20 * DAY_MS);
    await runFetchJob([duneFilm, breakingBad]);
    expect(tmdb.requests.map((request) => request.path)).toEqual(['/3/movie/438631', '/3/tv/1396']);
  });

  test('a key that no source knows does not fail the job', async () => {
    await runFetchJob(['film:7', duneFilm]);
    expect(await listCachedKeys()).toEqual([duneFilm]);
  });

  test("an outage fails the job after the other source's titles are stored", async () => {
    openLibrary.failRequests(UNRETRIED_STATUS);
    await expect(runFetchJob([duneBook, duneFilm])).rejects.toThrow('could not be fetched');
    expect(await listCachedKeys()).toEqual([duneFilm]);
  });

  test('a long list continues in one job, and its failed keys in another', async () => {
    const unknownKeys = range(25).map((index) => `film:${8_000_000_000 + index}`);
    openLibrary.failRequests(UNRETRIED_STATUS);
    await runFetchJob([duneBook, ...unknownKeys]);
    expect(await server.takeJobPayloads(fetchTitleDetailsJob.name)).toEqual([
      { title_keys: unknownKeys.slice(-1) },
      { title_keys: [duneBook] },
    ]);
  });
});

test('a refresh a day later fetches a series again, but not a released film', async () => {
  await catalogue.refreshTitles([duneFilm, breakingBad]);
  tmdb.reset();
  server.advanceClock(DAY_MS);
  await catalogue.refreshTitles([duneFilm, breakingBad]);
  expect(tmdb.requests.map((request) => request.path)).toEqual(['/3/tv/1396']);
});

describe('clean-up', () => {
  function runCleanupAfter(dayCount: number, usedKeys: string[] = []) {
    server.advanceClock(dayCount * DAY_MS);
    const handler = createCleanupHandler(server.platform, catalogue, [
      async (_db, titleKeys) => intersection(titleKeys, usedKeys),
    ]);
    return handler.run({});
  }

  test('a recent title is kept', async () => {
    await catalogue.refreshTitles([duneFilm]);
    await runCleanupAfter(149);
    expect(await listCachedKeys()).toEqual([duneFilm]);
  });

  test('old replies and unused titles are deleted', async () => {
    await catalogue.searchTitles({ query: 'dune', type: 'film' }, 'live');
    await catalogue.getSeason(breakingBad, 1, 'live');
    await runCleanupAfter(151);
    expect(await listCachedKeys()).toEqual([]);
    expect(await db.selectFrom('catalogue_replies').selectAll().execute()).toEqual([]);
  });

  test('a title in use is refreshed, and so outlives six months', async () => {
    await catalogue.refreshTitles([duneFilm]);
    await runCleanupAfter(181, [duneFilm]);
    expect(await listCachedKeys()).toEqual([duneFilm]);
    expect(tmdb.requests).toHaveLength(2);
  });

  test('a title in use survives a failed refresh within six months', async () => {
    await catalogue.refreshTitles([duneFilm]);
    tmdb.failRequests(UNRETRIED_STATUS);
    await runCleanupAfter(151, [duneFilm]);
    expect(await listCachedKeys()).toEqual([duneFilm]);
  });

  test("past six months TMDB's title is deleted and queued for fetching, and a book is kept", async () => {
    await catalogue.refreshTitles([duneFilm, duneBook]);
    tmdb.failRequests(UNRETRIED_STATUS);
    openLibrary.failRequests(UNRETRIED_STATUS);
    await runCleanupAfter(181, [duneFilm, duneBook]);
    expect(await listCachedKeys()).toEqual([duneBook]);
    expect(await server.takeJobPayloads(fetchTitleDetailsJob.name)).toEqual([
      { title_keys: [duneFilm] },
    ]);
  });
});
