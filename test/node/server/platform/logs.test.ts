import { createCalendarFeedRoute } from '@tracker/core/calendar';
import { sql } from 'kysely';
import { ofetch } from 'ofetch';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createLogger } from '../../../../apps/server/src/platform/logger.ts';
import { redactText } from '../../../../apps/server/src/platform/redaction.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { TMDB_API_KEY } from '../../../support/tmdb-server.ts';
import { createEmail, createSignInClient } from '../account/sign-in-client.ts';

const logLines: string[] = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const server = await startTestServer({}, logger);
afterAll(() => server.stop());
beforeEach(() => void logLines.splice(0));

/** Omits the fields that every line has. */
function readLogEntries() {
  return logLines.map((line) => {
    const { level, time, pid, hostname, ...entry } = JSON.parse(line);
    return entry;
  });
}

function createRequestEntry(method: string, route: string) {
  const variableFields = { reqId: expect.any(String), durationMs: expect.any(Number) };
  return { msg: 'Request completed', method, route, status: 200, ...variableFields };
}

describe('requests are logged without their input', () => {
  test('for a sign-in', async () => {
    await createSignInClient(server).signIn(createEmail());
    expect(readLogEntries()).toEqual([
      createRequestEntry('POST', '/auth/code'),
      createRequestEntry('POST', '/auth/session'),
    ]);
  });

  test('for a secret calendar address', async () => {
    const { url } = await (await server.createMember()).api.callRoute(createCalendarFeedRoute, {});
    await server.app.inject(new URL(url).pathname);
    expect(readLogEntries()).toEqual([
      createRequestEntry('POST', '/me/calendar-feed'),
      createRequestEntry('GET', '/calendar-feeds/:token.ics'),
    ]);
  });
});

describe('a logged error keeps its reason and loses', () => {
  async function expectRedactedLog(failingCall: Promise<unknown>, reason: string, secret: string) {
    // Fastify's logger, which would use Fastify's serializers if it ignored ours.
    await failingCall.catch((error) => server.app.log.error({ err: error }));
    expect(logLines.join('')).toContain(reason);
    expect(logLines.join('')).not.toContain(secret);
  }

  test("the row values in PostgreSQL's detail", async () => {
    const { email, handle } = await server.createMember();
    const insertion = server.db.insertInto('accounts').values({ email }).execute();
    await expectRedactedLog(insertion, 'duplicate key', handle);
  });

  test("a token in PostgreSQL's message", async () => {
    const { token } = await server.createMember();
    await expectRedactedLog(sql`select ${token}::uuid`.execute(server.db), 'type uuid', token);
  });

  test('the recipient that a mail server refused', async () => {
    const message = { to: 'refused_reader@host-.example.org', subject: 'Subject', text: 'Text' };
    await expectRedactedLog(server.parts.mailer.sendMail(message), '501', 'refused_reader');
  });

  test("the API key in ofetch's URL", async () => {
    const request = ofetch(`${server.tmdb.url}/missing`, { query: { api_key: TMDB_API_KEY } });
    await expectRedactedLog(request, '404', TMDB_API_KEY);
  });
});

test.each([
  ["550 <Mila.O'R+x@Example.org>: unknown", '550 <[email]>: unknown'],
  ['554 Spam: "012345 is your code"', '554 Spam: "[code] is your code"'],
  ['smtps://user:p@ss@mail.example:465/?a=b failed', 'smtps://mail.example:465 failed'],
  ['"ExponentPushToken[abc]" is unknown', '"[token]" is unknown'],
  [`/calendar-feeds/${'a1'.repeat(32)}.ics`, '/calendar-feeds/[token].ics'],
])('%s is redacted to %s', (text, expectedText) => {
  expect(redactText(text)).toBe(expectedText);
});

test.each([
  'TMDB request /movie/438631 failed',
  'violates constraint "recommendations_from_id_to_id_title_key_fkey"',
  'at send (file:///srv/tracker/node_modules/@fastify/static/index.js:10:2)',
])('%s is kept', (text) => {
  expect(redactText(text)).toBe(text);
});
