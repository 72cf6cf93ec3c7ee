import { deleteAllSessionsRoute, deleteSessionRoute } from '@tracker/core/account';
import { DAY_MS, MINUTE_MS } from '@tracker/core/common';
import { updateNotificationSettingsRoute } from '@tracker/core/notifications';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createApiClient } from '../../../../apps/mobile/src/platform/api-client.ts';
import { createSession } from '../../../../apps/server/src/features/account/index.ts';
import { claimDeliveries } from '../../../../apps/server/src/features/notifications/push/outbox.ts';
import { blockMember, sendRequest } from '../../../support/friends.ts';
import type { TestMember } from '../../../support/members.ts';
import { listNotifications, registerDevice } from '../../../support/notifications.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
const { expoPush } = server;
afterAll(() => server.stop());
beforeEach(async () => {
  expoPush.reset();
  await server.db.deleteFrom('device_tokens').execute();
});

async function createSecondSession({ id }: TestMember) {
  const token = await createSession(server.platform, id);
  return { api: createApiClient({ baseUrl: server.url, token }) };
}

/** A member with one device, and a friend request whose push has not been sent yet. */
async function createQueuedPush() {
  const [requester, member] = [await server.createMember(), await server.createMember()];
  const token = await registerDevice(member);
  await sendRequest(requester, member);
  return { requester, member, token };
}

async function listStoredTokens() {
  const rows = await server.db.selectFrom('device_tokens').select('token').execute();
  return rows.map(({ token }) => token);
}

function sendPushesAfter(durationMs: number) {
  server.advanceClock(durationMs);
  return server.runJob('send_pushes');
}

function checkReceiptsAfter(durationMs: number) {
  server.advanceClock(durationMs);
  return server.runJob('check_push_receipts');
}

describe('delivery', () => {
  test('the action queues a job that pushes the notification with its target', async () => {
    const { requester, member, token } = await createQueuedPush();
    await server.runQueuedJobs();
    expect(expoPush.listMessages(token)).toMatchObject([
      {
        title: `@${requester.handle}`,
        body: 'Sent you a friend request',
        channelId: 'friend_request',
        data: { user_id: member.id, target: { screen: 'friends' } },
      },
    ]);
  });

  test('an action succeeds while a request to the push service hangs', async () => {
    const { member } = await createQueuedPush();
    const releaseRequests = expoPush.holdRequests();
    const pendingRun = server.runJob('send_pushes');
    await vi.waitUntil(() => expoPush.requests.length > 0, { timeout: 10_000 });
    await sendRequest(await server.createMember(), member);
    expect(await listNotifications(member)).toHaveLength(2);
    releaseRequests();
    await pendingRun;
  });

  test('concurrent and repeated runs send one push', async () => {
    const { token } = await createQueuedPush();
    await Promise.all(range(4).map(() => server.runJob('send_pushes')));
    await sendPushesAfter(60 * MINUTE_MS);
    expect(expoPush.listMessages(token)).toHaveLength(1);
  });

  test('101 pushes go in batches of 100 and 1', async () => {
    const member = await server.createMember();
    await Promise.all(range(101).map(() => createSecondSession(member).then(registerDevice)));
    await sendRequest(await server.createMember(), member);
    await server.runJob('send_pushes');
    expect(expoPush.requests.map(({ body }) => JSON.parse(body).length)).toEqual([100, 1]);
  });

  test('a push claimed by a server that crashed is sent when its lease ends', async () => {
    const { token } = await createQueuedPush();
    await claimDeliveries(server.platform, 1);
    await sendPushesAfter(5 * MINUTE_MS);
    expect(expoPush.listMessages(token)).toHaveLength(1);
  });

  test('a queued push is dropped when its sender is blocked', async () => {
    const { requester, member } = await createQueuedPush();
    await blockMember(member, requester);
    await server.runJob('send_pushes');
    expect(expoPush.requests).toEqual([]);
  });

  test('a queued push is dropped when its kind is turned off', async () => {
    const { member } = await createQueuedPush();
    const body = { friend_request: false };
    await member.api.callRoute(updateNotificationSettingsRoute, { body });
    await server.runJob('send_pushes');
    expect(expoPush.requests).toEqual([]);
  });
});

describe('retries', () => {
  test('a push is sent once after an outage', async () => {
    const { token } = await createQueuedPush();
    expoPush.failRequests(503, { count: 1 });
    await server.runJob('send_pushes');
    await sendPushesAfter(MINUTE_MS);
    expect([expoPush.requests.length, expoPush.listMessages(token).length]).toEqual([2, 1]);
  });

  test('attempts become rarer during a long outage', async () => {
    await createQueuedPush();
    expoPush.failRequests(503);
    for (let runIndex = 0; runIndex < 10; runIndex += 1) await sendPushesAfter(10 * MINUTE_MS);
    // The eighth failure is the first whose delay, 640 s, exceeds the interval between runs.
    expect(expoPush.requests).toHaveLength(9);
  });

  test('a refused request is not repeated', async () => {
    await createQueuedPush();
    expoPush.failRequests(400);
    await server.runJob('send_pushes');
    await sendPushesAfter(60 * MINUTE_MS);
    expect(expoPush.requests).toHaveLength(1);
  });

  test('a push older than a day is dropped', async () => {
    await createQueuedPush();
    await sendPushesAfter(DAY_MS + MINUTE_MS);
    expect(expoPush.requests).toEqual([]);
  });
});

describe('dead tokens', () => {
  test.each(['ticketError', 'receiptError'])('%s DeviceNotRegistered deletes it', async (field) => {
    const { token: liveToken } = await createQueuedPush();
    const { token } = await createQueuedPush();
    expoPush.setTokenBehaviour(token, { [field]: 'DeviceNotRegistered' });
    await server.runJob('send_pushes');
    await checkReceiptsAfter(15 * MINUTE_MS);
    expect(await listStoredTokens()).toEqual([liveToken]);
  });

  test.each(['MessageTooBig', 'MessageRateExceeded', 'InvalidCredentials', 'MismatchSenderId'])(
    'the receipt %s keeps the token',
    async (receiptError) => {
      const { token } = await createQueuedPush();
      expoPush.setTokenBehaviour(token, { receiptError });
      await server.runJob('send_pushes');
      await checkReceiptsAfter(15 * MINUTE_MS);
      expect(await listStoredTokens()).toEqual([token]);
    },
  );

  test('a receipt that is not ready is requested again', async () => {
    const { token } = await createQueuedPush();
    expoPush.setTokenBehaviour(token, { isReceiptPending: true });
    await server.runJob('send_pushes');
    await checkReceiptsAfter(15 * MINUTE_MS);
    expoPush.setTokenBehaviour(token, { receiptError: 'DeviceNotRegistered' });
    await checkReceiptsAfter(15 * MINUTE_MS);
    expect(await listStoredTokens()).toEqual([]);
  });

  test('a token registered again after the failed push is kept', async () => {
    const { member, token } = await createQueuedPush();
    expoPush.setTokenBehaviour(token, { receiptError: 'DeviceNotRegistered' });
    await server.runJob('send_pushes');
    server.advanceClock(MINUTE_MS);
    await registerDevice(member, token);
    await checkReceiptsAfter(15 * MINUTE_MS);
    expect(await listStoredTokens()).toEqual([token]);
  });
});

describe('device tokens', () => {
  test("signing out deletes only that session's token", async () => {
    const { member } = await createQueuedPush();
    const otherToken = await registerDevice(await createSecondSession(member));
    await member.api.callRoute(deleteSessionRoute, {});
    expect(await listStoredTokens()).toEqual([otherToken]);
  });

  test('signing out everywhere deletes every token', async () => {
    const { member } = await createQueuedPush();
    await registerDevice(await createSecondSession(member));
    await member.api.callRoute(deleteAllSessionsRoute, {});
    expect(await listStoredTokens()).toEqual([]);
  });

  test("a session's new token replaces its old one", async () => {
    const { member } = await createQueuedPush();
    const newToken = await registerDevice(member);
    expect(await listStoredTokens()).toEqual([newToken]);
  });

  test('registering the same token again keeps its queued push', async () => {
    const { member, token } = await createQueuedPush();
    await registerDevice(member, token);
    await server.runJob('send_pushes');
    expect(expoPush.listMessages(token)).toHaveLength(1);
  });

  test("a phone that moves to a second account gets only that account's pushes", async () => {
    const { requester, member: firstMember, token } = await createQueuedPush();
    const secondMember = await server.createMember();
    await registerDevice(secondMember, token);
    await sendRequest(requester, secondMember);
    await sendRequest(secondMember, firstMember);
    await server.runJob('send_pushes');
    expect(expoPush.listMessages(token)).toMatchObject([{ data: { user_id: secondMember.id } }]);
  });

  test('a text that is not an Expo token is refused', async () => {
    await expect(registerDevice(await server.createMember(), 'token')).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});
