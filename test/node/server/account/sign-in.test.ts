import { DAY_MS, MINUTE_MS } from '@tracker/core/common';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { getClientNetwork } from '../../../../apps/server/src/features/account/client-network.ts';
import { computeSha256 } from '../../../../apps/server/src/platform/hash.ts';
import { readSignInCode } from '../../../support/sign-in-code.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { createEmail, createSignInClient } from './sign-in-client.ts';

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => vi.restoreAllMocks());

function runConcurrently<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

async function startSignIn() {
  const client = createSignInClient(server);
  const email = createEmail();
  const code = await client.receiveCode(email);
  return { client, email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

describe('signing in', () => {
  test('a first sign-in gives a token and no profile', async () => {
    const { body } = await createSignInClient(server).signIn(createEmail());
    expect(body).toEqual({ token: expect.any(String), user_id: expect.any(String), profile: null });
  });

  test('a returning member gets their own profile', async () => {
    const member = await server.createMember();
    const { body } = await createSignInClient(server).signIn(member.email);
    expect(body).toMatchObject({ user_id: member.id, profile: { handle: member.handle } });
  });

  test('a pasted address and a spaced code reach the same account', async () => {
    const member = await server.createMember();
    const client = createSignInClient(server);
    await client.requestCode(` Mila <${member.email.toUpperCase()}> `);
    const code = readSignInCode(server.smtp.messages, member.email);
    const { body } = await client.submitCode(member.email, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(body.user_id).toBe(member.id);
  });

  test('known and unknown addresses get the same reply', async () => {
    const member = await server.createMember();
    const client = createSignInClient(server);
    expect(await client.requestCode(member.email)).toEqual({ status: 200, body: {} });
    expect(await client.requestCode(createEmail())).toEqual({ status: 200, body: {} });
  });

  test('a suspended account is told whom to contact', async () => {
    const member = await server.createMember();
    await server.db
      .updateTable('accounts')
      .set({ suspended_at: new Date() })
      .where('id', '=', member.id)
      .execute();
    const { body } = await createSignInClient(server).signIn(member.email);
    expect(body.error).toEqual({
      code: 'account_suspended',
      message: `This account is suspended. Contact ${server.parts.operatorEmail}`,
    });
  });
});

describe('a code', () => {
  test('is stored as a hash', async () => {
    const { email, code } = await startSignIn();
    const row = await server.db
      .selectFrom('sign_in_codes')
      .select('code_hash')
      .where('email_hash', '=', computeSha256(email))
      .executeTakeFirstOrThrow();
    expect(row.code_hash).toHaveLength(32);
    expect(row.code_hash.includes(code)).toBe(false);
  });

  test('opens one session when it is submitted concurrently', async () => {
    const { client, email, code } = await startSignIn();
    const replies = await runConcurrently(4, () => client.submitCode(email, code));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  test.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes gives status %i', async (minuteCount, expectedStatus) => {
    const { client, email, code } = await startSignIn();
    server.advanceClock(minuteCount * MINUTE_MS);
    expect((await client.submitCode(email, code)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts gives status %i', async (attemptCount, expectedStatus) => {
    const { client, email, code, wrongCode } = await startSignIn();
    await runConcurrently(attemptCount, () => client.submitCode(email, wrongCode));
    expect((await client.submitCode(email, code)).status).toBe(expectedStatus);
  });

  test('is compared with only 5 of 30 concurrent guesses', async () => {
    const { client, email, wrongCode } = await startSignIn();
    const replies = await runConcurrently(30, () => client.submitCode(email, wrongCode));
    const uncomparedReplies = replies.filter(({ body }) =>
      /no longer works/.test(body.error.message),
    );
    expect(uncomparedReplies).toHaveLength(25);
  });

  test('is replaced by the next one', async () => {
    const { client, email, code } = await startSignIn();
    await client.requestCode(email);
    expect((await client.submitCode(email, code)).status).toBe(401);
  });

  test('does not work for another address', async () => {
    const [first, second] = [await startSignIn(), await startSignIn()];
    expect((await first.client.submitCode(second.email, first.code)).status).toBe(401);
  });
});

describe('rate limits', () => {
  async function countSentCodes(email: string, requestCount: number) {
    const replies = await runConcurrently(requestCount, () =>
      createSignInClient(server).requestCode(email),
    );
    return replies.filter(({ status }) => status === 200).length;
  }

  test('an address gets 5 codes in 15 minutes and 20 a day, from all clients together', async () => {
    vi.spyOn(server.parts.mailer, 'sendMail').mockResolvedValue();
    const email = createEmail();
    const sentCounts = [];
    for (const delayMs of [...Array(5).fill(15 * MINUTE_MS), DAY_MS]) {
      server.advanceClock(delayMs);
      sentCounts.push(await countSentCodes(email, 6));
    }
    expect(sentCounts).toEqual([5, 5, 5, 5, 0, 5]);
  });

  test('a code that led to a sign-in does not count against the address', async () => {
    const email = createEmail();
    await createSignInClient(server).signIn(email);
    expect(await countSentCodes(email, 6)).toBe(5);
  });

  test('the addresses of one IPv6 /64 share 60 codes an hour', async () => {
    vi.spyOn(server.parts.mailer, 'sendMail').mockResolvedValue();
    const replies = await runConcurrently(62, (index) =>
      createSignInClient(server, `2001:db8:0:1::${index + 1}`).requestCode(createEmail()),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test('one client has 180 attempts an hour', async () => {
    const client = createSignInClient(server);
    const replies = await runConcurrently(181, () => client.submitCode(createEmail(), '123456'));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test.each([
    ['192.0.2.7', '192.0.2.7'],
    ['::ffff:192.0.2.7', '192.0.2.7'],
    ['2001:DB8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
    ['not an address', 'unknown'],
  ])('client %s counts as %s', (clientAddress, expectedNetwork) => {
    expect(getClientNetwork(clientAddress)).toBe(expectedNetwork);
  });
});

describe('when the SMTP server refuses connections', () => {
  afterEach(() => server.smtp.setIsRefusingConnections(false));

  test('the reply says to retry', async () => {
    server.smtp.setIsRefusingConnections(true);
    expect(await createSignInClient(server).requestCode(createEmail())).toEqual({
      status: 503,
      body: { error: { code: 'unavailable', message: 'Sign-in unavailable, retry' } },
    });
  });

  test('the earlier code still works', async () => {
    const { client, email, code } = await startSignIn();
    server.smtp.setIsRefusingConnections(true);
    await client.requestCode(email);
    expect((await client.submitCode(email, code)).status).toBe(200);
  });

  test('retries do not count against the address', async () => {
    const [client, email] = [createSignInClient(server), createEmail()];
    server.smtp.setIsRefusingConnections(true);
    await runConcurrently(5, () => client.requestCode(email));
    server.smtp.setIsRefusingConnections(false);
    expect((await client.signIn(email)).status).toBe(200);
  });
});

test('an address that the mail server rejects as malformed is an error in the email field', async () => {
  const { status, body } = await createSignInClient(server).requestCode('reader@host-.example.org');
  expect([status, body.error.field]).toEqual([400, 'email']);
});
