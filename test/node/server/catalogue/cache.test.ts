import { DAY_MS } from '@tracker/core/common';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import {
  createCatalogue,
  readTitleSummaries,
  readTrackedTitles,
  titleChangedJob,
} from '../../../../apps/server/src/features/catalogue/index.ts';
import { createSeason, SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import { startCatalogueServer, UNRETRIED_STATUS } from './catalogue-server.ts';

const server = await startCatalogueServer();
const { catalogue, tmdb, db } = server;
const { duneFilm } = SAMPLE_KEYS;

const getDetails = (titleKey: string) => catalogue.getTitleDetails(titleKey, 'live');
const searchFilms = (query: string) => catalogue.searchTitles({ query, type: 'film' }, 'live');
const expireCache = () => server.advanceClock(20 * DAY_MS);

describe('sharing', () => {
  test('a second server reads what the first one cached', async () => {
    const details = await getDetails(duneFilm);
    const secondCatalogue = createCatalogue(server.platform, server.parts.catalogueProvider);
    expect(await secondCatalogue.getTitleDetails(duneFilm, 'live')).toEqual(details);
    expect(tmdb.requests).toHaveLength(1);
  });

  test('simultaneous identical requests share one call', async () => {
    await Promise.all(range(30).map(() => searchFilms('dune')));
    expect(tmdb.requests).toHaveLength(1);
  });

  test('searches that differ in letter case and spacing share a reply', async () => {
    expect(await searchFilms('Blade  Runner')).toEqual(await searchFilms('blade runner'));
    expect(tmdb.requests).toHaveLength(1);
  });

  test('a search narrowed by year has its own reply', async () => {
    await searchFilms('dune');
    const titles = await catalogue.searchTitles(
      { query: 'dune', type: 'film', year: 1984 },
      'live',
    );
    expect(titles).toMatchObject([{ id: SAMPLE_KEYS.duneFilm1984 }]);
  });

  test.each([
    ['series', 1],
    ['film', 2],
  ] as const)('popular SF and Fantasy of type %s take %i calls', async (type, expectedCount) => {
    await catalogue.listPopularTitles({ type, genre: 'SF' }, 'live');
    await catalogue.listPopularTitles({ type, genre: 'Fantasy' }, 'live');
    expect(tmdb.requests).toHaveLength(expectedCount);
  });

  test('simultaneous reads of the cache each get their own reply', async () => {
    const queries = ['dune', 'blade runner'];
    const expectedReplies = [await searchFilms(queries[0]), await searchFilms(queries[1])];
    expect(await Promise.all(queries.map(searchFilms))).toEqual(expectedReplies);
  });

  test('a live request does not wait for an identical background request', async () => {
    const releaseRequest = tmdb.holdRequests({ count: 1 });
    const backgroundCall = catalogue.getTitleDetails(duneFilm, 'background');
    await expect.poll(() => tmdb.requests, { timeout: 10_000 }).toHaveLength(1);
    expect(await getDetails(duneFilm)).toMatchObject({ title: 'Dune' });
    releaseRequest();
    await backgroundCall;
  });

  test('an unknown title is asked for once', async () => {
    expect([await getDetails('film:7'), await getDetails('film:7')]).toEqual([null, null]);
    expect(tmdb.requests).toHaveLength(1);
  });

  test('a look-up without a match is asked for once', async () => {
    const findEpisode = () => catalogue.findEpisode({ source: 'tvdb', id: '7' }, 'background');
    expect([await findEpisode(), await findEpisode()]).toEqual([null, null]);
    expect(tmdb.requests).toHaveLength(1);
  });
});

describe('expiry and outages', () => {
  test('expired details are replaced', async () => {
    tmdb.addTitle({ id: 'film:1', title: 'Working Title' });
    await getDetails('film:1');
    tmdb.updateTitle('film:1', { title: 'Final Title' });
    expireCache();
    await expect
      .poll(() => getDetails('film:1'), { timeout: 10_000 })
      .toMatchObject({ title: 'Final Title' });
  });

  test('an expired reply is served while the source fails', async () => {
    const titles = await searchFilms('alien');
    expireCache();
    tmdb.failRequests(UNRETRIED_STATUS);
    expect(await searchFilms('alien')).toEqual(titles);
    await expect.poll(() => tmdb.requests, { timeout: 10_000 }).toHaveLength(2);
  });

  test('expired details are served while the source still hangs', async () => {
    const details = await getDetails(duneFilm);
    expireCache();
    const releaseRequests = tmdb.holdRequests();
    expect(await getDetails(duneFilm)).toEqual(details);

    // The held call had not timed out: it completes, and no third request is needed.
    releaseRequests();
    expect(await catalogue.refreshTitles([duneFilm])).toEqual([]);
    expect(tmdb.requests).toHaveLength(2);
  });

  test('a failure is reported, and is not cached', async () => {
    tmdb.failRequests(UNRETRIED_STATUS, { count: 1 });
    await expect(searchFilms('dune')).rejects.toMatchObject({ code: 'catalogue_unavailable' });
    expect(await searchFilms('dune')).not.toEqual([]);
  });

  test('a title that its source removed still opens', async () => {
    tmdb.addTitle({ id: 'film:2', title: 'Withdrawn' });
    await getDetails('film:2');
    tmdb.removeTitle('film:2');
    expireCache();
    await catalogue.refreshTitles(['film:2']);
    expect(await getDetails('film:2')).toMatchObject({ title: 'Withdrawn' });
  });
});

describe('the titles table', () => {
  test('a listed title can be read by key, and an uncached key is absent', async () => {
    await searchFilms('dune');
    const summaries = await readTitleSummaries(db, [duneFilm, 'film:7']);
    expect([...summaries.values()]).toMatchObject([{ id: duneFilm, title: 'Dune', year: 2021 }]);
  });

  test('a list row is not mistaken for details', async () => {
    await searchFilms('dune');
    expect((await getDetails(duneFilm))?.runtime_min).toBe(tmdb.getTitle(duneFilm).runtime_min);
  });

  test('a list row never overwrites details', async () => {
    const { breakingBad } = SAMPLE_KEYS;
    await getDetails(breakingBad);
    await catalogue.searchTitles({ query: 'breaking bad', type: 'series' }, 'live');
    const { schedule, runtime_min } = tmdb.getTitle(breakingBad);
    expect((await readTrackedTitles(db, [breakingBad])).get(breakingBad)).toMatchObject({
      schedule,
      runtime_min,
    });
  });

  test('both titles are stored in normalised form', async () => {
    tmdb.addTitle({ id: 'film:3', title: 'Léon: The Professional', original_title: 'Léon' });
    await getDetails('film:3');
    const rows = await db
      .selectFrom('titles')
      .select(['normalized_title', 'normalized_original_title'])
      .execute();
    expect(rows).toEqual([
      { normalized_title: 'leon the professional', normalized_original_title: 'leon' },
    ]);
  });

  test('repeated rows, NUL characters and huge titles from a source can be stored', async () => {
    const row = { id: 4, title: `A\0B ${range(5000).join(' ')}` };
    tmdb.failRequests({ status: 200, body: { results: [row, row] } });
    const titles = await searchFilms('odd');
    expect(titles).toHaveLength(1);
    expect((await readTitleSummaries(db, ['film:4'])).get('film:4')?.title).toMatch(/^AB 0 1 2/);
  });
});

test('cached offers are read per region, without a call', async () => {
  const offers = await catalogue.getOffers(duneFilm, 'FR', 'live');
  const titleKeys = [SAMPLE_KEYS.itFilm, duneFilm];
  expect(await catalogue.readCachedOffers(titleKeys, 'FR')).toEqual(
    new Map([[duneFilm, { value: offers, isFresh: true }]]),
  );
  expect(await catalogue.readCachedOffers(titleKeys, 'US')).toEqual(new Map());
  expect(tmdb.requests).toHaveLength(1);
});

describe('the title change job', () => {
  const takeChanges = () => server.takeJobPayloads(titleChangedJob.name);

  async function refreshSeriesWith(changes: object) {
    tmdb.addTitle({ id: 'series:1', title: 'Pilot', schedule: [createSeason(1, '2020-01-01', 2)] });
    await getDetails('series:1');
    await takeChanges();
    tmdb.updateTitle('series:1', changes);
    expireCache();
    await catalogue.refreshTitles(['series:1']);
  }

  test('is enqueued when details first arrive', async () => {
    await searchFilms('dune');
    await getDetails(duneFilm);
    expect(await takeChanges()).toEqual([{ title_key: duneFilm }]);
  });

  test.each([
    ['schedule', { schedule: [createSeason(1, '2020-01-01', 3)] }],
    ['summary', { title: 'Renamed' }],
  ])('is enqueued when the %s changes', async (_part, changes) => {
    await refreshSeriesWith(changes);
    expect(await takeChanges()).toEqual([{ title_key: 'series:1' }]);
  });

  test('is not enqueued when only the synopsis changes', async () => {
    await refreshSeriesWith({ synopsis: 'Rewritten.' });
    expect(await getDetails('series:1')).toMatchObject({ synopsis: 'Rewritten.' });
    expect(await takeChanges()).toEqual([]);
  });
});
