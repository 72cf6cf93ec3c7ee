import { DAY_MS, MINUTE_MS } from '@tracker/core/common';
import { setStatus } from '@tracker/core/library';
import {
  countUnseenRecommendationsRoute,
  getTitleRecommendationsRoute,
  listReceivedRecommendationsRoute,
  listSentRecommendationsRoute,
  markRecommendationsSeenRoute,
  sendRecommendationRoute,
  setRecommendationDismissedRoute,
} from '@tracker/core/recommendations';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { loadSampleCatalogue, SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import {
  cacheTitles,
  createFriendship,
  createReviewActions,
  readInboxVersion,
  removeFriend,
} from '../../../support/friends.ts';
import { editTitle } from '../../../support/library.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';

const BOOK_KEY: string = SAMPLE_KEYS.duneBook;

const server = await startTestServer();
afterAll(() => server.stop());

let sender: TestMember;
let recipient: TestMember;
beforeEach(async () => {
  [sender, recipient] = await Promise.all([server.createMember(), server.createMember()]);
  await createFriendship(sender, recipient);
});

/** Resolves to the message for each recipient. */
async function recommendTitle({ to = [recipient], note = 'short read', titleKey = BOOK_KEY } = {}) {
  const body = { title_key: titleKey, friend_ids: to.map(({ id }) => id), note };
  const { results } = await sender.api.callRoute(sendRecommendationRoute, { body });
  return results.map(({ message }) => message);
}

const readInbox = (cursor?: string) =>
  recipient.api.callRoute(listReceivedRecommendationsRoute, { query: { cursor } });
const countUnseenRecommendations = async () =>
  (await recipient.api.callRoute(countUnseenRecommendationsRoute, {})).unseen_count;

async function receiveRecommendation() {
  await recommendTitle();
  return (await readInbox()).items[0].id;
}

function setRecommendationDismissed(id: string, isDismissed: boolean) {
  return recipient.api.callRoute(setRecommendationDismissedRoute, {
    params: { id },
    body: { is_dismissed: isDismissed },
  });
}

test('the inbox shows the sender, title and note', async () => {
  await recommendTitle();
  expect((await readInbox()).items).toMatchObject([
    { sender: { id: sender.id }, title: { id: BOOK_KEY }, note: 'short read', seen: false },
  ]);
});

test("sending raises the recipient's inbox version", async () => {
  const versionBefore = await readInboxVersion(recipient);
  await recommendTitle();
  expect(await readInboxVersion(recipient)).toBeGreaterThan(versionBefore);
});

test('simultaneous sends make one recommendation and one notification', async () => {
  const messages = await Promise.all([recommendTitle(), recommendTitle(), recommendTitle()]);
  const notifications = await server.db
    .selectFrom('notifications')
    .select('payload')
    .where('user_id', '=', recipient.id)
    .where('kind', '=', 'recommendation')
    .execute();
  expect(messages.flat().sort()).toEqual(['Already recommended', 'Already recommended', 'Sent']);
  expect((await readInbox()).items).toHaveLength(1);
  expect(notifications).toMatchObject([{ payload: { member_id: sender.id, title_key: BOOK_KEY } }]);
});

test.each([
  [30 * DAY_MS - MINUTE_MS, 'Already recommended'],
  [30 * DAY_MS, 'Sent'],
])('a repeat after %i ms gives "%s"', async (elapsedMs, expectedMessage) => {
  await recommendTitle();
  server.advanceClock(elapsedMs);
  expect(await recommendTitle()).toEqual([expectedMessage]);
});

test('each distinct recipient gets a result of their own', async () => {
  const [otherFriend, stranger] = await Promise.all([server.createMember(), server.createMember()]);
  await createFriendship(sender, otherFriend);
  await recommendTitle();
  expect(await recommendTitle({ to: [recipient, stranger, otherFriend, otherFriend] })).toEqual([
    'Already recommended',
    'Not allowed',
    'Sent',
  ]);
});

test('a note holds at most 280 characters', async () => {
  await expect(recommendTitle({ note: 'x'.repeat(281) })).rejects.toMatchObject({ field: 'note' });
  expect(await recommendTitle({ note: 'x'.repeat(280) })).toEqual(['Sent']);
});

test('a title that the catalogue lacks is refused', async () => {
  await expect(recommendTitle({ titleKey: 'film:123456789' })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('only the recipient can mark a recommendation as seen', async () => {
  const body = { ids: [await receiveRecommendation()] };
  await sender.api.callRoute(markRecommendationsSeenRoute, { body });
  expect(await countUnseenRecommendations()).toBe(1);
  await recipient.api.callRoute(markRecommendationsSeenRoute, { body });
  expect(await countUnseenRecommendations()).toBe(0);
});

test('dismissing removes it from the inbox, and can be undone', async () => {
  const id = await receiveRecommendation();
  await setRecommendationDismissed(id, true);
  expect((await readInbox()).items).toEqual([]);
  await setRecommendationDismissed(id, false);
  expect((await readInbox()).items).toMatchObject([{ id }]);
});

test('a dismissed recommendation still counts as a repeat', async () => {
  await setRecommendationDismissed(await receiveRecommendation(), true);
  expect(await recommendTitle()).toEqual(['Already recommended']);
});

test('the title remembers a dismissed recommendation', async () => {
  await setRecommendationDismissed(await receiveRecommendation(), true);
  const { received } = await recipient.api.callRoute(getTitleRecommendationsRoute, {
    params: { title_key: BOOK_KEY },
  });
  expect(received).toMatchObject([{ sender: { id: sender.id }, note: 'short read' }]);
});

test("a former friend's recommendations leave the inbox and its badge", async () => {
  await recommendTitle();
  await removeFriend(recipient, sender);
  expect((await readInbox()).items).toEqual([]);
  expect(await countUnseenRecommendations()).toBe(0);
});

test('the sent list shows when the recipient finished the title, and their rating', async () => {
  await recommendTitle();
  await editTitle(recipient, BOOK_KEY, ...createReviewActions(9));
  const { items } = await sender.api.callRoute(listSentRecommendationsRoute, { query: {} });
  expect(items).toMatchObject([
    {
      recipient: { id: recipient.id },
      recipient_entry: { status: 'done', rating: 9, finished_at: expect.any(Number) },
    },
  ]);
});

test('the sent list dates a finished series', async () => {
  const [series] = await cacheTitles(recipient, [SAMPLE_KEYS.twoSeasonSeries]);
  await recommendTitle({ titleKey: series.id });
  await editTitle(recipient, series, (context) => setStatus(context, 'done'));
  const { items } = await sender.api.callRoute(listSentRecommendationsRoute, { query: {} });
  expect(items).toMatchObject([
    { recipient_entry: { status: 'done', finished_at: expect.any(Number) } },
  ]);
});

test('the second inbox page continues after the first', async () => {
  const titleKeys = loadSampleCatalogue('2026-06-15')
    .titles.filter(({ type }) => type === 'film')
    .slice(0, 31)
    .map(({ id }) => id);
  for (const titleKey of titleKeys) await recommendTitle({ titleKey });
  const { next_cursor } = await readInbox();
  expect(await readInbox(next_cursor ?? undefined)).toMatchObject({
    items: [{ title: { id: titleKeys[0] } }],
    next_cursor: null,
  });
});

test('the 61st send in an hour is refused', async () => {
  await Promise.all(Array.from({ length: 60 }, () => recommendTitle()));
  await expect(recommendTitle()).rejects.toMatchObject({ code: 'rate_limited' });
});
