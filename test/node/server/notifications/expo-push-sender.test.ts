import { randomUUID } from 'node:crypto';
import { createPushContent } from '@tracker/core/notifications';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createExpoPushSender } from '../../../../apps/server/src/features/notifications/index.ts';
import { createDataSetTitle } from '../../../../dev/sample-catalogue/index.ts';
import { PUSH_SEND_PATH, startExpoPushServer } from '../../../support/expo-push-server.ts';
import { reservePort } from '../../../support/ports.ts';

const expoPush = await startExpoPushServer();
const sender = createExpoPushSender(expoPush.url);
afterAll(() => expoPush.stop());
beforeEach(() => expoPush.reset());

/** A recommendation whose name, title and note have their maximum lengths. */
function createMessage(character = 'a', token = `ExponentPushToken[${randomUUID()}]`) {
  const member = { id: randomUUID(), handle: 'sender', avatar_url: null };
  const notification = {
    id: randomUUID(),
    kind: 'recommendation' as const,
    read: false,
    created_at: 0,
    member: { ...member, display_name: character.repeat(50) },
    title: createDataSetTitle({ id: 'film:1', title: character.repeat(300) }),
    note: character.repeat(280),
  };
  return { token, ...createPushContent(notification, randomUUID()) };
}

test.each(['', PUSH_SEND_PATH])('both endpoints are found from the URL path "%s"', async (path) => {
  const pathSender = createExpoPushSender(expoPush.url + path);
  const [ticket] = await pathSender.sendMessages([createMessage()]);
  const ticketId = ticket?.status === 'accepted' ? ticket.id : '';
  const receipts = await pathSender.fetchReceipts([ticketId]);
  expect(receipts.get(ticketId)).toEqual({ status: 'accepted' });
});

test('an access token is sent as a Bearer token', async () => {
  await createExpoPushSender(expoPush.url, 'access-token').sendMessages([createMessage()]);
  expect(expoPush.requests[0]?.headers.authorization).toBe('Bearer access-token');
});

test.each(['🎬', '映', '\u0001'])('the longest message of %j fits the size limit', async (text) => {
  const message = createMessage(text, `ExponentPushToken[${'x'.repeat(200)}]`);
  expect(await sender.sendMessages([message])).toMatchObject([{ status: 'accepted' }]);
});

test.each([
  [429, 'retryable'],
  [500, 'retryable'],
  [400, 'rejected'],
  [401, 'rejected'],
  [200, 'rejected'],
])('HTTP %i with no tickets gives the status %s', async (httpStatus, status) => {
  expoPush.failRequests(httpStatus);
  expect(await sender.sendMessages([createMessage()])).toMatchObject([{ status }]);
});

test('a refused connection is retryable', async () => {
  const closedPortUrl = `http://127.0.0.1:${await reservePort()}`;
  const tickets = await createExpoPushSender(closedPortUrl).sendMessages([createMessage()]);
  expect(tickets).toEqual([{ status: 'retryable', reason: 'NetworkError' }]);
});

test.each([
  ['DeviceNotRegistered', 'unregistered'],
  ['MessageRateExceeded', 'retryable'],
  ['InvalidCredentials', 'rejected'],
])('the ticket error %s gives only its message the status %s', async (ticketError, status) => {
  const failingMessage = createMessage();
  expoPush.setTokenBehaviour(failingMessage.token, { ticketError });
  const tickets = await sender.sendMessages([createMessage(), failingMessage]);
  expect(tickets).toMatchObject([{ status: 'accepted' }, { status }]);
});

test("a token of another Expo project does not fail the batch's other messages", async () => {
  const foreignMessage = createMessage();
  expoPush.setTokenBehaviour(foreignMessage.token, {
    project: '@example/other',
    ticketError: 'InvalidCredentials',
  });
  const tickets = await sender.sendMessages([createMessage(), foreignMessage, createMessage()]);
  expect(tickets.map(({ status }) => status)).toEqual(['accepted', 'rejected', 'accepted']);
});
