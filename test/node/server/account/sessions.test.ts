import { deleteAllSessionsRoute, deleteSessionRoute, getAccountRoute } from '@tracker/core/account';
import { DAY_MS } from '@tracker/core/common';
import { afterAll, expect, test } from 'vitest';
import {
  createSession,
  createTokenAuthenticator,
} from '../../../../apps/server/src/features/account/index.ts';
import { computeSha256 } from '../../../../apps/server/src/platform/hash.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { createEmail, createSignInClient } from './sign-in-client.ts';

const server = await startTestServer();
afterAll(() => server.stop());

/** `valid`, or the error code that `token` is refused with. */
async function getTokenState(token: string) {
  const response = await server.app.inject({
    url: getAccountRoute.path,
    headers: { authorization: `Bearer ${token}` },
  });
  return response.json().error?.code ?? 'valid';
}

test('a token is stored as its hash', async () => {
  const member = await server.createMember();
  const rows = await server.db
    .selectFrom('sessions')
    .select('token_hash')
    .where('user_id', '=', member.id)
    .execute();
  expect(rows).toEqual([{ token_hash: computeSha256(member.token) }]);
});

test('simultaneous authentications run one query', async () => {
  const members = [await server.createMember(), await server.createMember()];
  let queryCount = 0;
  const db = server.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      queryCount += 1;
      return result;
    },
  });
  const authenticateToken = createTokenAuthenticator({ ...server.platform, db });
  await Promise.all(members.map(({ token }) => authenticateToken(token)));
  expect(queryCount).toBe(1);
});

test('each of several simultaneous tokens opens only its own session', async () => {
  const [first, second] = [await server.createMember(), await server.createMember()];
  const tokens = [first.token, 'unknown', second.token];
  const authenticateToken = createTokenAuthenticator(server.platform);
  expect(await Promise.allSettled(tokens.map((token) => authenticateToken(token)))).toMatchObject([
    { value: { userId: first.id } },
    { reason: { code: 'unauthenticated' } },
    { value: { userId: second.id } },
  ]);
});

test('a session expires after 180 days without use', async () => {
  const { token } = await server.createMember();
  server.advanceClock(180 * DAY_MS);
  expect(await getTokenState(token)).toBe('session_revoked');
});

test('an expired session is still reported as revoked after the clean-up job', async () => {
  const { token } = await server.createMember();
  server.advanceClock(180 * DAY_MS);
  await server.runJob('delete_expired_sign_ins');
  expect(await getTokenState(token)).toBe('session_revoked');
});

test('using a session renews it', async () => {
  const { token } = await server.createMember();
  server.advanceClock(179 * DAY_MS);
  await getTokenState(token);
  server.advanceClock(179 * DAY_MS);
  expect(await getTokenState(token)).toBe('valid');
});

test('a session of a suspended account is refused', async () => {
  const { id, token } = await server.createMember();
  await server.db
    .updateTable('accounts')
    .set({ suspended_at: new Date() })
    .where('id', '=', id)
    .execute();
  expect(await getTokenState(token)).toBe('account_suspended');
});

test('signing out ends only that session', async () => {
  const member = await server.createMember();
  const tabletToken = await createSession(server.platform, member.id);
  await member.api.callRoute(deleteSessionRoute, {});
  expect(await getTokenState(member.token)).toBe('unauthenticated');
  expect(await getTokenState(tabletToken)).toBe('valid');
});

test("signing out everywhere ends only that member's sessions", async () => {
  const [member, stranger] = [await server.createMember(), await server.createMember()];
  const tabletToken = await createSession(server.platform, member.id);
  await member.api.callRoute(deleteAllSessionsRoute, {});
  const states = await Promise.all([member.token, tabletToken, stranger.token].map(getTokenState));
  expect(states).toEqual(['session_revoked', 'session_revoked', 'valid']);
});

test('the clean-up job deletes only expired sessions and codes', async () => {
  await server.createMember();
  await createSignInClient(server).requestCode(createEmail());
  server.advanceClock(181 * DAY_MS);
  const member = await server.createMember();
  await createSignInClient(server).requestCode(member.email);

  await server.runJob('delete_expired_sign_ins');

  expect(await server.db.selectFrom('sessions').select('user_id').execute()).toEqual([
    { user_id: member.id },
  ]);
  expect(await server.db.selectFrom('sign_in_codes').select('email_hash').execute()).toEqual([
    { email_hash: computeSha256(member.email) },
  ]);
});
