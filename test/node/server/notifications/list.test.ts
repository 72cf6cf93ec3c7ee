import { deleteAccountRoute } from '@tracker/core/account';
import { DAY_MS, MINUTE_MS } from '@tracker/core/common';
import {
  listNotificationsRoute,
  markAllNotificationsReadRoute,
  markNotificationReadRoute,
  updateNotificationSettingsRoute,
} from '@tracker/core/notifications';
import {
  listReceivedRecommendationsRoute,
  markRecommendationsSeenRoute,
} from '@tracker/core/recommendations';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { createNotifications } from '../../../../apps/server/src/features/notifications/create-notification.ts';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import {
  acceptRequest,
  blockMember,
  cancelRequest,
  createFriendship,
  readInboxVersion,
  sendRequest,
} from '../../../support/friends.ts';
import type { TestMember } from '../../../support/members.ts';
import { countUnread, listNotifications, recommendTitle } from '../../../support/notifications.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function createPendingRequest() {
  const [requester, member] = [await server.createMember(), await server.createMember()];
  await sendRequest(requester, member);
  return { requester, member };
}

async function createRecommendation() {
  const [sender, recipient] = [await server.createMember(), await server.createMember()];
  await createFriendship(sender, recipient);
  await recommendTitle(sender, recipient, SAMPLE_KEYS.duneBook, 'short read');
  return { sender, recipient };
}

async function markNewestRead(member: TestMember) {
  const [newest] = await listNotifications(member);
  await member.api.callRoute(markNotificationReadRoute, { params: { id: newest?.id ?? '' } });
}

describe('the list', () => {
  test("a friend request shows only the requester's public fields", async () => {
    const { requester, member } = await createPendingRequest();
    expect(await listNotifications(member)).toEqual([
      {
        id: expect.any(String),
        kind: 'friend_request',
        read: false,
        created_at: expect.any(Number),
        member: { id: requester.id, handle: requester.handle, avatar_url: null },
      },
    ]);
  });

  test('accepting a request notifies the requester', async () => {
    const { requester, member } = await createPendingRequest();
    await acceptRequest(member, requester);
    expect(await listNotifications(requester)).toMatchObject([
      { kind: 'friend_accept', member: { id: member.id } },
    ]);
  });

  test('a recommendation has its sender, title and note', async () => {
    const { sender, recipient } = await createRecommendation();
    expect((await listNotifications(recipient))[0]).toMatchObject({
      member: { id: sender.id },
      title: { title: 'Dune' },
      note: 'short read',
    });
  });

  test('pages neither skip nor repeat notifications that share a timestamp', async () => {
    const [actor, member] = [await server.createMember(), await server.createMember()];
    const createdAt = server.platform.getNow();
    await createNotifications(
      server.db,
      range(45).map((index) => ({
        userId: member.id,
        kind: 'friend_request',
        payload: { member_id: actor.id },
        eventKey: String(index),
        createdAt,
      })),
    );
    const firstPage = await member.api.callRoute(listNotificationsRoute, { query: {} });
    const secondPage = await member.api.callRoute(listNotificationsRoute, {
      query: { cursor: firstPage.next_cursor ?? '' },
    });
    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size, secondPage.next_cursor]).toEqual([45, 45, null]);
  });

  test.each<[string, (requester: TestMember, member: TestMember) => Promise<unknown>]>([
    ['is blocked', (requester, member) => blockMember(member, requester)],
    ['blocks the member', blockMember],
    ['cancels', cancelRequest],
    ['deletes their account', ({ api }) => api.callRoute(deleteAccountRoute, {})],
    [
      'is suspended',
      ({ id }) =>
        server.db
          .updateTable('accounts')
          .set('suspended_at', new Date())
          .where('id', '=', id)
          .execute(),
    ],
  ])('a request leaves the list and the count when its sender %s', async (_name, removeSender) => {
    const { requester, member } = await createPendingRequest();
    await removeSender(requester, member);
    expect([await listNotifications(member), await countUnread(member)]).toEqual([[], 0]);
  });

  test('the clean-up deletes only notifications older than 90 days', async () => {
    const { member } = await createPendingRequest();
    server.advanceClock(2 * DAY_MS);
    const laterRequester = await server.createMember();
    await sendRequest(laterRequester, member);
    server.advanceClock(89 * DAY_MS);
    await server.runJob('delete_old_notifications');
    expect(await listNotifications(member)).toMatchObject([{ member: { id: laterRequester.id } }]);
  });
});

describe('read state', () => {
  test('marking one notification leaves the others unread', async () => {
    const { member } = await createPendingRequest();
    await sendRequest(await server.createMember(), member);
    await markNewestRead(member);
    expect(await listNotifications(member)).toMatchObject([{ read: true }, { read: false }]);
  });

  test("marking raises the inbox version for the member's other devices", async () => {
    const { member } = await createPendingRequest();
    const previousVersion = await readInboxVersion(member);
    await markNewestRead(member);
    expect(await readInboxVersion(member)).toBeGreaterThan(previousVersion);
  });

  test('marking all leaves a later notification unread', async () => {
    const { member } = await createPendingRequest();
    const body = { created_until: server.platform.getNow() };
    server.advanceClock(MINUTE_MS);
    await sendRequest(await server.createMember(), member);
    await member.api.callRoute(markAllNotificationsReadRoute, { body });
    expect(await listNotifications(member)).toMatchObject([{ read: false }, { read: true }]);
  });

  test("marking all leaves another member's notifications unread", async () => {
    const { requester, member } = await createPendingRequest();
    const body = { created_until: server.platform.getNow() };
    await requester.api.callRoute(markAllNotificationsReadRoute, { body });
    expect(await countUnread(member)).toBe(1);
  });

  test('accepting a request reads its notification', async () => {
    const { requester, member } = await createPendingRequest();
    await acceptRequest(member, requester);
    expect(await listNotifications(member)).toMatchObject([{ read: true }]);
  });

  test('seeing a recommendation in the inbox reads its notification', async () => {
    const { recipient } = await createRecommendation();
    const { items } = await recipient.api.callRoute(listReceivedRecommendationsRoute, {
      query: {},
    });
    const ids = items.map(({ id }) => id);
    await recipient.api.callRoute(markRecommendationsSeenRoute, { body: { ids } });
    expect(await countUnread(recipient)).toBe(0);
  });
});

describe('toggles', () => {
  test('a kind that is off creates no notification', async () => {
    const member = await server.createMember();
    const body = { friend_request: false };
    await member.api.callRoute(updateNotificationSettingsRoute, { body });
    await sendRequest(await server.createMember(), member);
    expect(await listNotifications(member)).toEqual([]);
  });

  test('an update changes only the kinds that it names', async () => {
    const { api } = await server.createMember();
    const body = { release: false, new_episode: false };
    await api.callRoute(updateNotificationSettingsRoute, { body });
    expect(
      await api.callRoute(updateNotificationSettingsRoute, { body: { release: true } }),
    ).toEqual({
      friend_request: true,
      friend_accept: true,
      recommendation: true,
      new_episode: false,
      release: true,
    });
  });
});
