import { DAY_MS } from '@tracker/core/common';
import {
  getFriendProfileRoute,
  getTitlesInCommonRoute,
  listFeedRoute,
  listFriendActivityRoute,
  listFriendEntriesRoute,
  listFriendRatingsRoute,
  type Page,
} from '@tracker/core/friends';
import {
  addToLibrary,
  addToTopTen,
  removeEntry,
  setPrivacy,
  setStatus,
} from '@tracker/core/library';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { loadSampleCatalogue, SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import {
  cacheTitles,
  createFriendship,
  createMemberInput,
  createReviewActions,
} from '../../../support/friends.ts';
import { editTitle, editTitles, pushPatches } from '../../../support/library.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';

const { duneFilm, duneBook, itFilm, twoSeasonSeries } = SAMPLE_KEYS;
const NOON = Date.UTC(2026, 5, 15, 12);
const filmKeys = loadSampleCatalogue('2026-06-15')
  .titles.filter(({ type }) => type === 'film')
  .slice(0, 35)
  .map(({ id }) => id);

const server = await startTestServer();
afterAll(() => server.stop());
const [series] = await cacheTitles(await server.createMember(), [
  twoSeasonSeries,
  duneFilm,
  duneBook,
  itFilm,
  ...filmKeys,
]);

let viewer: TestMember;
let friend: TestMember;
beforeEach(async () => {
  server.setNow(NOON);
  viewer = await server.createMember();
  friend = await createFriend();
});

async function createFriend() {
  const member = await server.createMember();
  await createFriendship(member, viewer);
  return member;
}

const readFeed = (cursor?: string) => viewer.api.callRoute(listFeedRoute, { query: { cursor } });

async function readAllPages<Item>(readPage: (cursor?: string) => Promise<Page<Item>>) {
  let page = await readPage();
  const items = [...page.items];
  while (page.next_cursor) {
    page = await readPage(page.next_cursor);
    items.push(...page.items);
  }
  return items;
}

function rateTitlesAt(member: TestMember, titleKeys: string[], stamp: number) {
  const cells = { added_at: { value: stamp, stamp }, rating: { value: 7, stamp } };
  return pushPatches(
    member,
    titleKeys.map((titleKey) => ({ title: { title_key: titleKey, ...cells } })),
  );
}

test("a day's edits of one title make one card", async () => {
  await editTitle(friend, duneFilm, addToLibrary);
  await editTitle(friend, duneFilm, ...createReviewActions(8, 'The worm wins', true));
  expect((await readFeed()).items).toMatchObject([
    {
      friend: { id: friend.id },
      title: { id: duneFilm },
      kind: 'finished',
      rating: 8,
      review: { text: 'The worm wins', is_spoiler: true },
    },
  ]);
});

test('edits on two days make two cards, newest first', async () => {
  await editTitle(friend, duneFilm, addToLibrary);
  server.advanceClock(DAY_MS);
  await editTitle(friend, duneFilm, ...createReviewActions(8));
  expect((await readFeed()).items.map(({ kind }) => kind)).toEqual(['finished', 'watchlisted']);
});

test('a removed entry leaves the feed', async () => {
  await editTitle(friend, duneFilm, addToLibrary);
  server.advanceClock(DAY_MS);
  await editTitle(friend, duneFilm, removeEntry);
  expect((await readFeed()).items).toEqual([]);
});

test('feed pages hold every card once and in order, with ties and more friends than a page has cards', async () => {
  await rateTitlesAt(friend, filmKeys, NOON);
  const expectedCards = filmKeys.map((titleKey) => `${friend.id} ${titleKey}`);
  for (let friendIndex = 0; friendIndex < 24; friendIndex++) {
    const member = await createFriend();
    await rateTitlesAt(member, [duneFilm, itFilm], NOON + Math.floor(friendIndex / 2) - 2);
    expectedCards.push(`${member.id} ${duneFilm}`, `${member.id} ${itFilm}`);
  }

  const cards = await readAllPages(readFeed);
  const timestamps = cards.map((card) => card.occurred_at);
  expect(cards.map((card) => `${card.friend.id} ${card.title.id}`).sort()).toEqual(
    expectedCards.sort(),
  );
  expect(timestamps).toEqual(timestamps.toSorted((left, right) => right - left));
});

test('an older card is found behind many newer private entries', async () => {
  await rateTitlesAt(friend, [duneBook], NOON - DAY_MS);
  for (let friendIndex = 0; friendIndex < 9; friendIndex++) {
    await editTitles(
      await createFriend(),
      filmKeys
        .slice(0, 5)
        .map((titleKey) => [titleKey, addToLibrary, (context) => setPrivacy(context, true)]),
    );
  }
  expect((await readFeed()).items).toMatchObject([{ title: { id: duneBook } }]);
});

test('a malformed cursor is refused as invalid input', async () => {
  await expect(readFeed('yesterday')).rejects.toMatchObject({
    code: 'invalid_input',
    field: 'cursor',
  });
});

test('the largest well-formed cursor is accepted', async () => {
  expect(await readFeed('999999999999999_z')).toEqual({ items: [], next_cursor: null });
});

test("a friend's activity leaves out other friends", async () => {
  await editTitle(friend, duneFilm, addToLibrary);
  await editTitle(await createFriend(), itFilm, addToLibrary);
  const { items } = await viewer.api.callRoute(listFriendActivityRoute, {
    ...createMemberInput(friend),
    query: {},
  });
  expect(items).toMatchObject([{ title: { id: duneFilm } }]);
});

test("pages of a friend's ratings hold every rated title once", async () => {
  await rateTitlesAt(friend, filmKeys, NOON);
  await editTitle(friend, duneBook, addToLibrary);
  const ratings = await readAllPages((cursor) =>
    viewer.api.callRoute(listFriendRatingsRoute, {
      ...createMemberInput(friend),
      query: { cursor },
    }),
  );
  expect(ratings.map(({ title }) => title.id).sort()).toEqual(filmKeys.toSorted());
});

test('a profile counts finished titles by type', async () => {
  await editTitles(friend, [
    [duneFilm, ...createReviewActions(8)],
    [itFilm, ...createReviewActions(6)],
    [series, (context) => setStatus(context, 'done')],
    [duneBook, (context) => setStatus(context, 'in_progress')],
  ]);
  const profile = await viewer.api.callRoute(getFriendProfileRoute, createMemberInput(friend));
  expect(profile.finished_counts).toEqual({ film: 2, series: 1, book: 0 });
});

test('a profile lists the Top 10 in order', async () => {
  await editTitles(friend, [
    [itFilm, addToTopTen],
    [duneBook, addToTopTen],
    [duneFilm, addToTopTen],
  ]);
  const profile = await viewer.api.callRoute(getFriendProfileRoute, createMemberInput(friend));
  expect(profile.top_ten.map(({ id }) => id)).toEqual([itFilm, duneBook, duneFilm]);
});

test('titles in common are ranked by both ratings', async () => {
  await editTitles(friend, [
    [duneFilm, ...createReviewActions(9)],
    [itFilm, ...createReviewActions(4)],
    [duneBook, ...createReviewActions(10)],
    [series, addToLibrary],
  ]);
  await editTitles(viewer, [
    [duneFilm, ...createReviewActions(8)],
    [itFilm, ...createReviewActions(8)],
    [duneBook, addToLibrary],
  ]);
  expect(
    await viewer.api.callRoute(getTitlesInCommonRoute, createMemberInput(friend)),
  ).toMatchObject({
    title_count: 3,
    mean_rating_difference: 2.5,
    items: [
      { title: { id: duneFilm }, own_rating: 8, friend_rating: 9 },
      { title: { id: itFilm }, own_rating: 8, friend_rating: 4 },
      { title: { id: duneBook }, own_rating: null, friend_rating: 10 },
    ],
  });
});

test("a title lists friends' reviews before their bare ratings", async () => {
  await editTitle(await createFriend(), duneFilm, ...createReviewActions(10));
  await editTitle(friend, duneFilm, ...createReviewActions(5, 'Too much sand'));
  const { entries } = await viewer.api.callRoute(listFriendEntriesRoute, {
    params: { title_key: duneFilm },
  });
  expect(entries).toMatchObject([
    { status: 'done', rating: 5, review: { text: 'Too much sand' } },
    { status: 'done', rating: 10, review: null },
  ]);
});
