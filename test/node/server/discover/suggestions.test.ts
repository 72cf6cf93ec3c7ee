import { deleteAccountRoute } from '@tracker/core/account';
import { HOUR_MS } from '@tracker/core/common';
import {
  listPopularFallbackRoute,
  listSuggestionsRoute,
  refreshSuggestionsRoute,
  setSuggestionDismissedRoute,
} from '@tracker/core/discover';
import { setPrivacy } from '@tracker/core/library';
import { orderBy, range, uniq } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import { addToWatchlist, applyToTitles, rateTitles } from '../../../support/discover.ts';
import { createFriendship, removeFriend } from '../../../support/friends.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { listKeys } from '../../core/discover/titles.ts';

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(async () => {
  await server.db.deleteFrom('friendships').execute();
  await server.db.deleteFrom('accounts').execute();
  server.tmdb.reset();
  server.openLibrary.reset();
});

const { duneFilm, bladeRunner2049, filmWithoutOffers: casablanca } = SAMPLE_KEYS;

async function listSuggestions({ api }: TestMember) {
  return (await api.callRoute(listSuggestionsRoute, {})).suggestions;
}

async function refreshSuggestions({ api }: TestMember) {
  return (await api.callRoute(refreshSuggestionsRoute, {})).suggestions;
}

function setSuggestionDismissed({ api }: TestMember, titleKey: string, isDismissed: boolean) {
  const input = { params: { title_key: titleKey }, body: { is_dismissed: isDismissed } };
  return api.callRoute(setSuggestionDismissedRoute, input);
}

function makeEntryPrivate(member: TestMember, titleKey: string) {
  return applyToTitles(member, [titleKey], (context) => setPrivacy(context, true));
}

async function createRater(titleKeys: string[], rating = 9, displayName = 'Rater') {
  const member = await server.createMember({ display_name: displayName });
  await rateTitles(member, titleKeys, rating);
  return member;
}

/** A 401 is not retried, so the failure takes no time. */
async function disableCatalogues() {
  await server.db.deleteFrom('catalogue_replies').execute();
  server.tmdb.failRequests(401);
  server.openLibrary.failRequests(401);
}

describe('suggestions', () => {
  test('are empty without ratings or friends', async () => {
    const member = await server.createMember({ favourite_genres: ['SF'] });
    await addToWatchlist(member, [duneFilm]);
    expect(await listSuggestions(member)).toEqual([]);
  });

  test('cover films, series and books after one good rating', async () => {
    const member = await server.createMember();
    await listSuggestions(member);
    await rateTitles(member, [duneFilm], 8);
    const types = (await listSuggestions(member)).map(({ title }) => title.type);
    expect(uniq(types).sort()).toEqual(['book', 'film', 'series']);
  });

  test('are ordered by score', async () => {
    const suggestions = await listSuggestions(await createRater([duneFilm, casablanca]));
    expect(suggestions).toEqual(orderBy(suggestions, ['score'], ['desc']));
  });

  test('lose a title as soon as it is added', async () => {
    const member = await createRater([duneFilm]);
    const [addedKey, ...otherKeys] = listKeys(await listSuggestions(member));
    await addToWatchlist(member, [addedKey]);
    expect(listKeys(await listSuggestions(member))).toEqual(otherKeys);
  });

  test('are computed again once the last one has been rated', async () => {
    const member = await server.createMember();
    await createFriendship(member, await createRater([duneFilm]));
    expect(listKeys(await listSuggestions(member))).toEqual([duneFilm]);
    await rateTitles(member, [duneFilm], 9);
    expect(listKeys(await listSuggestions(member))).toContain(SAMPLE_KEYS.duneBook);
  });

  test('lose a dismissed title, also after a refresh', async () => {
    const member = await createRater([duneFilm]);
    const [dismissedKey] = listKeys(await listSuggestions(member));
    await setSuggestionDismissed(member, dismissedKey, true);
    expect(listKeys(await listSuggestions(member))).not.toContain(dismissedKey);
    expect(listKeys(await refreshSuggestions(member))).not.toContain(dismissedKey);
  });

  test('regain a title whose dismissal is undone', async () => {
    const member = await createRater([duneFilm]);
    const titleKeys = listKeys(await listSuggestions(member));
    await setSuggestionDismissed(member, titleKeys[0], true);
    await setSuggestionDismissed(member, titleKeys[0], false);
    expect(listKeys(await listSuggestions(member))).toEqual(titleKeys);
  });

  test('survive a refresh while the catalogues are down', async () => {
    const member = await createRater([duneFilm]);
    const expectedKeys = listKeys(await listSuggestions(member)).sort();
    await disableCatalogues();
    expect(listKeys(await refreshSuggestions(member)).sort()).toEqual(expectedKeys);
  });

  test('can be refreshed by two devices at once', async () => {
    const member = await createRater([duneFilm]);
    const [first, second] = await Promise.all([
      refreshSuggestions(member),
      refreshSuggestions(member),
    ]);
    expect(listKeys(first)).toEqual(listKeys(second));
  });

  test('get their runtimes in the background', async () => {
    const member = await createRater([duneFilm]);
    await listSuggestions(member);
    await server.runQueuedJobs();
    const sequel = (await listSuggestions(member)).find(
      ({ title }) => title.title === 'Dune: Part Two',
    );
    expect(sequel?.title.runtime_min).toBe(167);
  });
});

describe("friends' ratings", () => {
  test('of 7 or more are averaged and named', async () => {
    const member = await server.createMember();
    for (const rating of [8, 10, 3]) {
      await createFriendship(member, await createRater([casablanca], rating, `Rated ${rating}`));
    }
    expect(await listSuggestions(member)).toMatchObject([
      {
        title: { id: casablanca },
        score: expect.closeTo(0.4 * 0.9, 6),
        reason: { kind: 'friends', friend_names: ['Rated 10', 'Rated 8'] },
      },
    ]);
  });

  test.each<[string, (friend: TestMember, member: TestMember) => Promise<unknown>]>([
    ['makes the entry private', (friend) => makeEntryPrivate(friend, casablanca)],
    ['lowers the rating', (friend) => rateTitles(friend, [casablanca], 4)],
    ['ends the friendship', removeFriend],
    ['deletes the account', ({ api }) => api.callRoute(deleteAccountRoute, {})],
  ])('stop counting at once when the friend %s', async (_name, withdrawRating) => {
    const [member, friend] = [await server.createMember(), await createRater([casablanca])];
    await createFriendship(member, friend);
    expect(listKeys(await listSuggestions(member))).toEqual([casablanca]);
    await withdrawRating(friend, member);
    expect(await listSuggestions(member)).toEqual([]);
    expect(await refreshSuggestions(member)).toEqual([]);
  });
});

describe('co-occurrence', () => {
  function createCoRaters() {
    return Promise.all(range(3).map(() => createRater([duneFilm, bladeRunner2049])));
  }

  async function listNeighbourSuggestions() {
    const member = await createRater([duneFilm]);
    await server.runJob('compute_title_neighbours');
    await disableCatalogues();
    return listKeys(await listSuggestions(member));
  }

  test('suggests a title that three strangers like together with a liked one', async () => {
    await createCoRaters();
    expect(await listNeighbourSuggestions()).toEqual([bladeRunner2049]);
  });

  test('drops the pair once one of the three entries is private', async () => {
    const [coRater] = await createCoRaters();
    await server.runJob('compute_title_neighbours');
    await makeEntryPrivate(coRater, bladeRunner2049);
    expect(await listNeighbourSuggestions()).toEqual([]);
  });
});

describe('the scheduled job', () => {
  test.each([
    [11.9, false],
    [12, true],
  ])('after %f hours recomputes: %s', async (hourCount, isRecomputed) => {
    const member = await createRater([duneFilm]);
    await server.runJob('refresh_suggestions');
    await createFriendship(member, await createRater([casablanca]));
    server.advanceClock(hourCount * HOUR_MS);
    await server.runJob('refresh_suggestions');
    expect(listKeys(await listSuggestions(member)).includes(casablanca)).toBe(isRecomputed);
  });

  test('repeats no catalogue call for members with the same taste', async () => {
    await Promise.all(range(4).map(() => createRater([duneFilm])));
    await server.db.deleteFrom('catalogue_replies').execute();
    server.tmdb.reset();
    await server.runJob('refresh_suggestions');
    const calls = server.tmdb.requests.map(({ path, query }) => path + JSON.stringify(query));
    expect(calls).not.toEqual([]);
    expect(calls).toEqual(uniq(calls));
  });

  test('skips a member whose computation fails', async () => {
    const member = await createRater([duneFilm]);
    const failingMember = await createRater([duneFilm]);
    await server.db
      .updateTable('profiles')
      .set({ time_zone: 'Unknown/Zone' })
      .where('id', '=', failingMember.id)
      .execute();
    await server.runJob('refresh_suggestions');
    const rows = await server.db.selectFrom('suggestions').select('user_id').distinct().execute();
    expect(rows).toEqual([{ user_id: member.id }]);
  });

  test('reaches the members past its first batch', async () => {
    const rater = await createRater([casablanca]);
    const members = await Promise.all(range(105).map(() => server.createMember()));
    await server.db
      .insertInto('friendships')
      .values(
        members.map(({ id }) => ({ requester_id: id, addressee_id: rater.id, state: 'accepted' })),
      )
      .execute();
    await server.runJob('refresh_suggestions');
    await server.runQueuedJobs();
    const rows = await server.db.selectFrom('suggestions').select('user_id').distinct().execute();
    expect(rows).toHaveLength(members.length + 1);
  });
});

describe('the popular fallback', () => {
  test("holds titles in the favourite genres that are not in the member's library", async () => {
    const member = await server.createMember({ favourite_genres: ['SF'] });
    await addToWatchlist(member, [duneFilm]);
    const { titles } = await member.api.callRoute(listPopularFallbackRoute, {});
    expect(titles.map((title) => title.id)).toContain(bladeRunner2049);
    expect(titles.filter(({ id, genres }) => id === duneFilm || !genres.includes('SF'))).toEqual(
      [],
    );
  });

  test('reports catalogues that are down', async () => {
    const member = await server.createMember();
    await disableCatalogues();
    await expect(member.api.callRoute(listPopularFallbackRoute, {})).rejects.toMatchObject({
      code: 'catalogue_unavailable',
    });
  });
});
