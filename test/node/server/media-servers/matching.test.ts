import { searchTitlesRoute, type TitleKey } from '@tracker/core/catalogue';
import { addToLibrary } from '@tracker/core/library';
import {
  createServerItem,
  listHeldTitlesRoute,
  listTitleHoldingsRoute,
  parseXtreamName,
  type ServerItem,
} from '@tracker/core/media-servers';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import { cacheTitles } from '../../../support/friends.ts';
import { editTitle } from '../../../support/library.ts';
import { createItem, listHeldKeys, saveLink, syncItems } from '../../../support/media-servers.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const { duneFilm, duneFilm1984, film1917, bladeRunner2049, accentedFilm } = SAMPLE_KEYS;

let nextSourceId = 8_000_000;
function addTitle(type: string, title: string, year: number, fields = {}) {
  return server.tmdb.addTitle({
    id: `${type}:${nextSourceId++}`,
    title,
    release_date: `${year}-06-01`,
    ...fields,
  }).id;
}

const deathRace2000 = addTitle('film', 'Death Race 2000', 1975);
const deathRace = addTitle('film', 'Death Race', 2000);
const brother = addTitle('film', 'Brother', 1997, { original_title: 'Брат' });
const cargo2017 = addTitle('film', 'Cargo', 2017);
const cargo2018 = addTitle('film', 'Cargo', 2018);
const sameYearFilms = [addTitle('film', 'Noise', 2007), addTitle('film', 'Noise', 2007)];
const narcos = addTitle('series', 'Narcos', 2015, { tvdb_id: 282670 });

let member: TestMember;
beforeEach(async () => {
  server.tmdb.reset();
  await sql`delete from titles; delete from catalogue_replies; delete from searched_title_names`.execute(
    server.db,
  );
  member = await server.createMember();
});

async function linkServer(...items: ServerItem[]) {
  return syncItems(member, (await saveLink(member)).id, items);
}

function createXtreamItem(rawName: string) {
  return createServerItem({
    serverItemId: '1',
    type: 'film',
    tmdbId: null,
    imdbId: null,
    tvdbId: null,
    ...parseXtreamName(rawName, null, 2026),
  });
}

/** A run can end while the queue is still locked by its last job, so it is repeated. */
async function runNameSearches() {
  const pendingJobs = sql`
    select from graphile_worker.jobs where task_identifier = 'search_server_item_names' and attempts = 0
  `;
  while ((await pendingJobs.execute(server.db)).rows.length > 0) await server.runQueuedJobs();
}

/** Makes the two requests of Title Detail. */
async function openTitle(titleKey: TitleKey) {
  await cacheTitles(member, [titleKey]);
  const params = { title_key: titleKey };
  return (await member.api.callRoute(listTitleHoldingsRoute, { params })).holdings;
}

describe('a title first opened after the sync is held', () => {
  test.each([
    ['TMDB id', duneFilm, createItem('Other', { tmdb_id: 438631 })],
    ['IMDb id', duneFilm, createItem('Other', { imdb_id: 'tt1160419' })],
    ['TVDB id', narcos, createItem('Other', { type: 'series', tvdb_id: 282670 })],
    ['name and year', duneFilm, createXtreamItem('EN - Dune (2021) HEVC')],
    ['name and a year that is one off', duneFilm, createXtreamItem('Dune.2020.1080p')],
    ['unique name', narcos, createItem('Narcos', { type: 'series' })],
    ['name, which is a year', film1917, createXtreamItem('|EN| 1917')],
    ['name, which ends in a year', bladeRunner2049, createXtreamItem('[4K] Blade Runner 2049')],
    ['name without its accent', accentedFilm, createXtreamItem('Amelie (2001)')],
    ['non-Latin original name', brother, createXtreamItem('RU - БРАТ (1997)')],
  ])('by its %s', async (_description, titleKey, item) => {
    const link = await linkServer(item);
    expect(await openTitle(titleKey)).toMatchObject([{ link_id: link.id }]);
    expect(await listHeldKeys(member)).toEqual([titleKey]);
  });
});

describe('the only cached title with a name is not held', () => {
  test.each([
    ["has its remake's year", duneFilm, createItem('Dune', { year: 1984 })],
    ['has no year, and the remake is not cached', duneFilm, createItem('Dune')],
    [
      'has the year of an uncached film from the next year',
      cargo2017,
      createItem('Cargo', { year: 2018 }),
    ],
    ['has another TMDB id', duneFilm, createItem('Dune', { year: 2021, tmdb_id: 841 })],
    ['has another IMDb id', duneFilm, createItem('Dune', { year: 2021, imdb_id: 'tt0087182' })],
    ['is a series with that name', duneFilm, createItem('Dune', { type: 'series', year: 2021 })],
    [
      'is a series with that TMDB id',
      duneFilm,
      createItem('Dune', { type: 'series', tmdb_id: 438631 }),
    ],
    ['has another non-Latin name', brother, createItem('Вор', { year: 1997 })],
  ])('when the item %s', async (_description, titleKey, item) => {
    await linkServer(item);
    await cacheTitles(member, [titleKey]);
    expect(await listHeldKeys(member)).not.toContain(titleKey);
    expect(await openTitle(titleKey)).toEqual([]);
  });
});

test.each([
  ['Dune (1984)', [duneFilm1984, duneFilm]],
  ['Cargo (2018)', [cargo2018, cargo2017]],
  ['Death Race 2000', [deathRace2000, deathRace]],
])('%j matches only the first of two cached titles', async (rawName, titleKeys) => {
  await linkServer(createXtreamItem(rawName));
  await cacheTitles(member, titleKeys);
  const holdingCounts = [
    (await openTitle(titleKeys[0])).length,
    (await openTitle(titleKeys[1])).length,
  ];
  expect(holdingCounts).toEqual([1, 0]);
});

test('a name and year that two titles share match neither', async () => {
  await linkServer(createItem('Noise', { year: 2007 }));
  await cacheTitles(member, sameYearFilms);
  expect(await listHeldKeys(member)).toEqual([]);
});

describe('an uncached title that fits as well', () => {
  const cases = [
    ['Noise (2007)', sameYearFilms[0]],
    ['Death Race 2000', deathRace],
  ];

  test.each(cases)('keeps %j off the Title Detail of the cached one', async (rawName, titleKey) => {
    await linkServer(createXtreamItem(rawName));
    expect(await openTitle(titleKey)).toEqual([]);
  });

  test.each(cases)('gives %j no badge before the search', async (rawName, titleKey) => {
    await linkServer(createXtreamItem(rawName));
    await cacheTitles(member, [titleKey]);
    expect(await listHeldKeys(member)).not.toContain(titleKey);
  });

  test.each(cases)('gives %j no badge after the search', async (rawName, titleKey) => {
    await linkServer(createXtreamItem(rawName));
    await openTitle(titleKey);
    expect(await listHeldKeys(member)).not.toContain(titleKey);
  });
});

test('a search result that is cached after the sync gets its badge without being opened', async () => {
  await linkServer(createItem('Dune', { year: 2021, imdb_id: 'tt1160419' }));
  await member.api.callRoute(searchTitlesRoute, { query: { query: 'Dune', type: 'film' } });

  const firstReply = await member.api.callRoute(listHeldTitlesRoute, {});
  await runNameSearches();
  const secondReply = await member.api.callRoute(listHeldTitlesRoute, {});

  expect([firstReply, secondReply]).toEqual([
    { title_keys: [], has_pending_matches: true },
    { title_keys: [duneFilm], has_pending_matches: false },
  ]);
});

test('each server is listed once, however many copies it has', async () => {
  const copies = [createItem('Dune', { tmdb_id: 438631 }), createItem('Dune', { year: 2021 })];
  const links = [await linkServer(...copies), await linkServer(...copies)];
  expect(await openTitle(duneFilm)).toMatchObject(links.map(({ id }) => ({ link_id: id })));
});

test('no search is made for an item that has an id or fits no cached title', async () => {
  await cacheTitles(member, [duneFilm]);
  server.tmdb.reset();
  await linkServer(
    createItem('Narcos', { type: 'series' }),
    createItem('Dune', { imdb_id: 'tt1160419' }),
  );
  await server.runJob('search_server_item_names', { user_id: member.id });
  expect(server.tmdb.requests).toEqual([]);
});

test("one member's search serves another", async () => {
  await cacheTitles(member, [duneFilm]);
  await linkServer(createItem('Dune', { year: 2021 }));
  await server.runJob('search_server_item_names', { user_id: member.id });
  member = await server.createMember();
  await linkServer(createItem('Dune', { year: 2021 }));
  expect(await listHeldKeys(member)).toEqual([duneFilm]);
});

test('a library title matches an item without a year before it is opened', async () => {
  await cacheTitles(member, [narcos]);
  await editTitle(member, narcos, addToLibrary);
  await linkServer(createItem('Narcos', { type: 'series' }));
  await listHeldKeys(member);
  await runNameSearches();
  expect(await listHeldKeys(member)).toEqual([narcos]);
});

test('opening a title makes at most three searches, however many names its copies have', async () => {
  const fields = { alternative_title: 'dune', alternative_year: 2021 };
  await linkServer(...range(10).map((index) => createItem(`Copy ${index}`, fields)));
  await cacheTitles(member, [duneFilm]);
  server.tmdb.reset();
  await openTitle(duneFilm);
  expect(server.tmdb.requests).toHaveLength(3);
});

test('a catalogue outage hides only the match that needs a search', async () => {
  await linkServer(createItem('Dune', { year: 2021 }));
  const linkWithId = await linkServer(createItem('Dune', { imdb_id: 'tt1160419' }));
  server.tmdb.failRequests(503, { match: /search/ });
  expect(await openTitle(duneFilm)).toMatchObject([{ link_id: linkWithId.id }]);
});
