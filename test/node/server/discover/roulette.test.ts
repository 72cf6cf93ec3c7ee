import { DAY_MS, type RouteInput } from '@tracker/core/common';
import {
  listSuggestionsRoute,
  previewRouletteRoute,
  spinRouletteRoute,
} from '@tracker/core/discover';
import { setPrivacy, setStatus } from '@tracker/core/library';
import { deleteList } from '@tracker/core/lists';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import {
  addToWatchlist,
  applyToTitles,
  cacheFilmOffers,
  createList,
  rateTitles,
} from '../../../support/discover.ts';
import { createFriendship } from '../../../support/friends.ts';
import { editMember } from '../../../support/library.ts';
import { createItem, saveLink, syncItems } from '../../../support/media-servers.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { createFilmKeys } from '../../core/discover/titles.ts';

type RequestBody = RouteInput<typeof spinRouletteRoute>['body'];

const server = await startTestServer();
afterAll(() => server.stop());

const SUBSCRIPTION_ID = 1;
const RENTAL_SHOP_ID = 7;
let nextFilmId = 8_000_000;
let member: TestMember;
beforeEach(async () => {
  server.tmdb.reset();
  member = await server.createMember({ streaming_services: [SUBSCRIPTION_ID, RENTAL_SHOP_ID] });
});

/** New films of 100 minutes, in sorted order, that no test has cached. */
function addFilms(count: number, platformIds: number[] = []) {
  const titleKeys = createFilmKeys(nextFilmId, count);
  nextFilmId += count;
  for (const id of titleKeys) {
    server.tmdb.addTitle({
      id,
      title: id,
      release_date: '2000-01-01',
      runtime_min: 100,
      platform_ids: platformIds,
    });
  }
  return titleKeys;
}

async function addWatchlistFilms(owner: TestMember, count: number, platformIds?: number[]) {
  const titleKeys = addFilms(count, platformIds);
  await addToWatchlist(owner, titleKeys);
  return titleKeys;
}

function spinRoulette(body: RequestBody = {}) {
  return member.api.callRoute(spinRouletteRoute, { body });
}

function previewPool(body: RequestBody = {}) {
  return member.api.callRoute(previewRouletteRoute, { body });
}

/** For a pool of at most ten titles. */
async function listPoolKeys(body: RequestBody = {}) {
  const preview = await previewPool(body);
  return preview.outcome === 'ready' ? preview.reel.map((title) => title.id).sort() : [];
}

describe('a solo spin', () => {
  test('needs three titles', async () => {
    await addToWatchlist(member, [...addFilms(2), SAMPLE_KEYS.duneBook, SAMPLE_KEYS.upcomingFilm]);
    expect(await spinRoulette()).toEqual({ outcome: 'shortage', causes: [] });
  });

  test('draws on suggestions', async () => {
    await rateTitles(member, [SAMPLE_KEYS.duneFilm], 9);
    await member.api.callRoute(listSuggestionsRoute, {});
    expect(await spinRoulette()).toMatchObject({ outcome: 'picked', reason: { kind: 'genre' } });
  });

  test("applies the runtime limit to a series' episodes", async () => {
    const seriesKeys = [SAMPLE_KEYS.breakingBad, 'series:1399', 'series:66732'];
    await addToWatchlist(member, [...addFilms(1), ...seriesKeys]);
    expect(await listPoolKeys({ max_runtime_min: 60 })).toEqual(seriesKeys);
  });

  test("leaves out a film that is not out yet in the member's region", async () => {
    const releasedKeys = await addWatchlistFilms(member, 3);
    const { id } = server.tmdb.addTitle({
      id: `film:${nextFilmId++}`,
      title: 'Tide',
      release_date: '2000-01-01',
      regional_releases: [{ region: 'FR', release_date: '2100-01-01' }],
    });
    await addToWatchlist(member, [id]);
    await server.runJob('refresh_title', { title_key: id });
    expect(await listPoolKeys()).toEqual(releasedKeys);
  });

  test('excludes only its winner, for 7 days', async () => {
    const titleKeys = await addWatchlistFilms(member, 4);
    const pick = await spinRoulette();
    const winnerKey = pick.outcome === 'picked' && pick.title.id;
    server.advanceClock(6.9 * DAY_MS);
    expect([...(await listPoolKeys()), winnerKey].sort()).toEqual(titleKeys);
    server.advanceClock(0.1 * DAY_MS);
    expect(await listPoolKeys()).toEqual(titleKeys);
  });

  test('can repeat a winner once recent spins are included', async () => {
    await addWatchlistFilms(member, 3);
    await spinRoulette();
    expect(await spinRoulette()).toEqual({ outcome: 'shortage', causes: ['recent_spins'] });
    for (let spinCount = 0; spinCount < 4; spinCount += 1) {
      expect(await spinRoulette({ includes_recent_spins: true })).toMatchObject({
        outcome: 'picked',
      });
    }
  });

  test('makes no catalogue call', async () => {
    await addWatchlistFilms(member, 3);
    server.tmdb.reset();
    expect(await spinRoulette()).toMatchObject({ reason: { kind: 'watchlist' } });
    expect(server.tmdb.requests).toEqual([]);
  });

  test('is deleted by the clean-up job after 7 days', async () => {
    await addWatchlistFilms(member, 4);
    await spinRoulette();
    server.advanceClock(4 * DAY_MS);
    await spinRoulette();
    server.advanceClock(4 * DAY_MS);
    await server.runJob('delete_old_spins');
    expect(await server.db.selectFrom('roulette_spins').selectAll().execute()).toHaveLength(1);
  });
});

describe('"Available to me"', () => {
  const FILTER = { is_available_only: true };

  test("keeps titles on the member's subscriptions, and not rentals or other services", async () => {
    const includedKeys = await addWatchlistFilms(member, 3, [SUBSCRIPTION_ID]);
    const excludedKeys = await addWatchlistFilms(member, 1, [RENTAL_SHOP_ID, 2]);
    await cacheFilmOffers(member, excludedKeys);
    // The preview fetches the other offers, and waits for them only briefly.
    await expect.poll(() => listPoolKeys(FILTER)).toEqual(includedKeys);
  });

  test("keeps titles on the member's servers", async () => {
    const heldKeys = (await addWatchlistFilms(member, 4)).slice(1);
    const items = heldKeys.map((key) => createItem(key, { tmdb_id: Number(key.split(':')[1]) }));
    await syncItems(member, (await saveLink(member)).id, items);
    expect(await listPoolKeys(FILTER)).toEqual(heldKeys);
  });

  test('uses cached offers while the catalogue is down', async () => {
    const includedKeys = await addWatchlistFilms(member, 3, [SUBSCRIPTION_ID]);
    await cacheFilmOffers(member, includedKeys);
    await addWatchlistFilms(member, 1, [SUBSCRIPTION_ID]);
    server.advanceClock(2 * DAY_MS);
    server.tmdb.failRequests(401);
    expect(await listPoolKeys(FILTER)).toEqual(includedKeys);
  });

  test('fetches the offers of a long watchlist in the background', async () => {
    await addWatchlistFilms(member, 43, [SUBSCRIPTION_ID]);
    await previewPool(FILTER);
    await server.runQueuedJobs();
    const countCalls = () =>
      server.tmdb.requests.filter(({ path }) => path.endsWith('/providers')).length;
    await expect.poll(countCalls).toBe(43);
  });
});

describe('a spin on a list', () => {
  test('draws on that list alone, without its dropped titles', async () => {
    await addWatchlistFilms(member, 2);
    const [droppedKey, ...otherKeys] = addFilms(4);
    const listId = await createList(member, 'Film night', [droppedKey, ...otherKeys]);
    await applyToTitles(member, [droppedKey], (context) => setStatus(context, 'dropped'));
    expect(await listPoolKeys({ list_id: listId })).toEqual(otherKeys);
  });

  test('is refused once the list is deleted', async () => {
    const listId = await createList(member, 'Film night', addFilms(3));
    await editMember(member, (context) => deleteList(context, listId));
    await expect(spinRoulette({ list_id: listId })).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a group spin', () => {
  let friend: TestMember;
  beforeEach(async () => {
    friend = await server.createMember();
    await createFriendship(member, friend);
  });

  test("draws on everyone's watchlist, without what anyone has finished", async () => {
    const [seenByFriend, ...ownKeys] = await addWatchlistFilms(member, 3);
    const [seenByHost, ...friendKeys] = await addWatchlistFilms(friend, 3);
    await rateTitles(friend, [seenByFriend], 5);
    await rateTitles(member, [seenByHost], 5);
    expect(await listPoolKeys({ friend_ids: [friend.id] })).toEqual([...ownKeys, ...friendKeys]);
  });

  test("draws on a friend's taste", async () => {
    await rateTitles(friend, [SAMPLE_KEYS.duneFilm], 9);
    // A spin waits only briefly for a catalogue list that is not cached yet.
    await expect
      .poll(() => spinRoulette({ friend_ids: [friend.id] }))
      .toMatchObject({ outcome: 'picked', reason: { kind: 'group', friend_names: [] } });
  });

  test("is unaffected by a friend's private entries and stored suggestions", async () => {
    const ownKeys = await addWatchlistFilms(member, 3);
    const ratedKeys = [ownKeys[0], SAMPLE_KEYS.duneFilm];
    await rateTitles(friend, ratedKeys, 10);
    const privateKeys = [...ratedKeys, ...(await addWatchlistFilms(friend, 1))];
    await applyToTitles(friend, privateKeys, (context) => setPrivacy(context, true));
    await friend.api.callRoute(listSuggestionsRoute, {});
    expect(await listPoolKeys({ friend_ids: [friend.id] })).toEqual(ownKeys);
  });

  test('on a list leaves out what a friend has finished', async () => {
    const [seenKey, ...otherKeys] = addFilms(4);
    const listId = await createList(member, 'Film night', [seenKey, ...otherKeys]);
    await rateTitles(friend, [seenKey], 5);
    expect(await listPoolKeys({ list_id: listId, friend_ids: [friend.id] })).toEqual(otherKeys);
  });
});
