import { execFileSync, spawnSync } from 'node:child_process';
import {
  createSessionRoute,
  getAccountRoute,
  requestSignInCodeRoute,
  uploadAvatarRoute,
} from '@tracker/core/account';
import { searchTitlesRoute } from '@tracker/core/catalogue';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../../../apps/mobile/src/platform/api-client.ts';
import { startCluster } from '../../../support/cluster.ts';
import { sendRequest } from '../../../support/friends.ts';
import { createImage } from '../../../support/images.ts';
import { registerDevice } from '../../../support/notifications.ts';
import { SERVER_BUNDLE, startServerProcess } from '../../../support/server-process.ts';
import { readSignInCode } from '../../../support/sign-in-code.ts';
import { waitUntil } from '../../../support/wait-until.ts';
import { createEmail } from '../account/sign-in-client.ts';

execFileSync(process.execPath, ['--import', 'tsx', 'apps/server/build.ts']);
const cluster = await startCluster([
  { SERVER_ROLE: 'web' },
  { SERVER_ROLE: 'web', SHUTDOWN_TIMEOUT_SECONDS: '1' },
]);
afterAll(() => cluster.stop());

function searchFilms(baseUrl: string, token: string, query: string) {
  const api = createApiClient({ baseUrl, token });
  return api.callRoute(searchTitlesRoute, { query: { query, type: 'film' } });
}

// The proxy alternates, so consecutive requests reach different processes.
describe('two processes behind one address share', () => {
  const api = createApiClient({ baseUrl: cluster.url });
  const requestCode = (email: string) => api.callRoute(requestSignInCodeRoute, { body: { email } });

  test('sign-in codes and sessions', async () => {
    const email = createEmail();
    await requestCode(email);
    const code = readSignInCode(cluster.smtp.messages, email);
    const { token, user_id } = await api.callRoute(createSessionRoute, { body: { email, code } });
    const memberApi = createApiClient({ baseUrl: cluster.url, token });
    expect(await memberApi.callRoute(getAccountRoute, {})).toMatchObject({ user_id });
  });

  test('sign-in limits', async () => {
    const email = createEmail();
    await Promise.all(range(5).map(() => requestCode(email)));
    await expect(requestCode(email)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('avatars', async () => {
    const member = await cluster.createMember();
    const image = await createImage('teal').png().toBuffer();
    const { avatar_url } = await member.api.callRoute(uploadAvatarRoute, {
      body: { image_base64: image.toString('base64') },
    });
    const response = await fetch(cluster.url + avatar_url);
    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  test("the catalogues' rate budgets", async () => {
    const { token } = await cluster.createMember();
    await searchFilms(cluster.url, token, 'first query');
    await sql`update catalogue_rate_budgets set next_slot_at = now() + '1 hour'`.execute(
      cluster.db,
    );
    onTestFinished(async () => {
      await sql`delete from catalogue_rate_budgets`.execute(cluster.db);
    });

    cluster.tmdb.reset();
    for (const { url } of cluster.servers) {
      await expect(searchFilms(url, token, 'second query')).rejects.toMatchObject({
        code: 'catalogue_unavailable',
      });
    }
    expect(cluster.tmdb.requests).toEqual([]);
  });

  test('a job queue, which only a worker process runs', async () => {
    const recipient = await cluster.createMember();
    const deviceToken = await registerDevice(recipient);
    for (const { url } of cluster.servers)
      await sendRequest(await cluster.createMember(url), recipient);
    expect((await sql`select from job_runners`.execute(cluster.db)).rows).toEqual([]);

    const worker = await startServerProcess({ ...cluster.environment, SERVER_ROLE: 'worker' });
    onTestFinished(async () => void (await worker.stop()));
    await waitUntil(
      'both pushes arrive',
      () => cluster.expoPush.listMessages(deviceToken).length === 2,
    );
    expect((await fetch(`${worker.url}/health`)).status).toBe(200);
    expect((await fetch(`${worker.url}/me`)).status).toBe(404);
  });
});

test('requests get 503 during a database outage, and succeed after it', async () => {
  const { api, id } = await cluster.createMember(cluster.servers[0].url);
  cluster.databaseProxy.setMode('reset');
  const request = api
    .callRoute(getAccountRoute, {})
    .finally(() => cluster.databaseProxy.setMode('forward'));
  await expect(request).rejects.toMatchObject({ code: 'unavailable' });
  expect(await api.callRoute(getAccountRoute, {})).toMatchObject({ user_id: id });
});

describe('after SIGTERM', () => {
  async function stopDuringRequest(serverIndex: number) {
    const server = cluster.servers[serverIndex];
    const { token, handle } = await cluster.createMember();
    cluster.tmdb.reset();
    const releaseRequests = cluster.tmdb.holdRequests();
    onTestFinished(releaseRequests);
    const outcome = searchFilms(server.url, token, handle).catch((error: unknown) => error);
    await waitUntil('the request is in progress', () => cluster.tmdb.requests.length > 0);
    const exitCode = server.stop('SIGTERM');
    onTestFinished(() => exitCode.then(() => cluster.replaceServer(serverIndex)));
    await waitUntil('the server is stopping', () =>
      server.logLines.join().includes('Server stopping'),
    );
    return { outcome, exitCode, releaseRequests };
  }

  test('a request in progress is answered before a clean exit', async () => {
    const { outcome, exitCode, releaseRequests } = await stopDuringRequest(0);
    releaseRequests();
    expect(await outcome).toEqual({ results: [], unavailable_types: [] });
    expect(await exitCode).toBe(0);
  });

  test('a request that outlasts the shutdown timeout is dropped', async () => {
    const { outcome, exitCode } = await stopDuringRequest(1);
    expect(await outcome).toMatchObject({ message: 'The connection failed' });
    expect(await exitCode).toBe(1);
  });
});

describe('a failed start prints one line', () => {
  const missingDatabaseUrl = cluster.database.url.replace(cluster.database.name, 'tracker_missing');

  test.each([
    ['a missing setting', { TMDB_TOKEN: '' }, /^Setting TMDB_TOKEN is required\n$/],
    [
      'a database that it cannot open',
      { DATABASE_URL: missingDatabaseUrl },
      /^Cannot connect to the database at DATABASE_URL: .*tracker_missing.*\n$/,
    ],
    ['a missing web build', { WEB_DIRECTORY: 'docs' }, /^No web build in .*npm run build.*\n$/],
  ])('for %s', (_description, settings, expectedOutput) => {
    const { status, stderr } = spawnSync(process.execPath, [SERVER_BUNDLE], {
      env: {
        ...process.env,
        ...cluster.environment,
        DATABASE_URL: cluster.database.url,
        PORT: '0',
        ...settings,
      },
      encoding: 'utf8',
      timeout: 50_000,
    });
    expect(stderr).toMatch(expectedOutput);
    expect(status).toBe(1);
  });
});
