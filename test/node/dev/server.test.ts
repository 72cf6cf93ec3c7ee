import { createSessionRoute, requestSignInCodeRoute } from '@tracker/core/account';
import { getOffersRoute } from '@tracker/core/catalogue';
import { listFeedRoute, listFriendsRoute } from '@tracker/core/friends';
import { listReceivedRecommendationsRoute } from '@tracker/core/recommendations';
import { NOTIFICATION_KINDS } from '@tracker/core/notifications';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../../../apps/mobile/src/platform/api-client.ts';
import { DEMO_EMAIL } from '../../../dev/demo/demo-email.ts';
import { getLatestMailRoute } from '../../../dev/mailbox-route.ts';
import { getDevAddresses } from '../../../dev/network.ts';
import { SAMPLE_KEYS } from '../../../dev/sample-catalogue/index.ts';
import { startDevServer } from '../../../dev/server.ts';
import { devSettingsSchema, getDevDatabaseName } from '../../../dev/settings.ts';
import { createTestDatabase } from '../../support/database.ts';
import { pullLibrary } from '../../support/library.ts';
import { listNotifications } from '../../support/notifications.ts';
import { startOutsideServices } from '../../support/outside-services.ts';
import { reservePort } from '../../support/ports.ts';

async function signInAsDemo(baseUrl: string) {
  const api = createApiClient({ baseUrl });
  await api.callRoute(requestSignInCodeRoute, { body: { email: DEMO_EMAIL } });
  const mail = await api.callRoute(getLatestMailRoute, { query: { to: DEMO_EMAIL } });
  const code = /\d{6}/.exec(mail.text)?.[0] ?? '';
  const { token } = await api.callRoute(createSessionRoute, { body: { email: DEMO_EMAIL, code } });
  return createApiClient({ baseUrl, token });
}

async function startSignedInServer(databaseUrl: string, environment: Record<string, string> = {}) {
  const settings = devSettingsSchema.parse({ ...environment, PORT: await reservePort() });
  const addresses = getDevAddresses(settings, false);
  const server = await startDevServer(settings, addresses, databaseUrl);
  return { ...server, ...addresses, api: await signInAsDemo(addresses.apiUrl) };
}

type SignedInServer = Awaited<ReturnType<typeof startSignedInServer>>;

describe('with the sample catalogue', () => {
  let server: SignedInServer;

  beforeAll(async () => {
    const database = await createTestDatabase();
    server = await startSignedInServer(database.url);
    return database.drop;
  });
  beforeAll(() => server.seedDemo());
  afterAll(() => server.stop());

  function sendPreflight(origin: string) {
    const headers = { origin, 'access-control-request-method': 'PUT' };
    return fetch(`${server.apiUrl}/me/profile`, { method: 'OPTIONS', headers });
  }

  test("allows requests from the app's origin", async () => {
    const response = await sendPreflight(server.appUrl);
    expect(response.headers.get('access-control-allow-origin')).toBe(server.appUrl);
    expect(response.headers.get('access-control-allow-methods')).toContain('PUT');
  });

  test("lets the app's origin read an error reply", async () => {
    const headers = { origin: server.appUrl };
    const response = await fetch(`${server.apiUrl}/catalogue/search?query=dune`, { headers });
    expect(response.status).toBe(401);
    expect(response.headers.get('access-control-allow-origin')).toBe(server.appUrl);
  });

  test('allows no other origin', async () => {
    const response = await sendPreflight('https://other.example');
    expect(response.headers.get('access-control-allow-origin')).toBeNull();
  });

  test('serves the logo of an offer', async () => {
    const input = { params: { type: 'film', id: SAMPLE_KEYS.duneFilm }, query: {} } as const;
    const { providers } = await server.api.callRoute(getOffersRoute, input);
    const response = await fetch(`${server.apiUrl}${providers[0]?.logo_url}`);
    expect(await response.text()).toContain(`<title>${providers[0]?.provider_name}</title>`);
  });

  test('the demo account has a full Top 10 and two lists', async () => {
    const { memberRecord } = await pullLibrary(server);
    expect(memberRecord?.top_ten?.value).toHaveLength(10);
    expect(Object.keys(memberRecord?.lists ?? {})).toHaveLength(2);
  });

  test('the demo account has friends, a feed and an inbox', async () => {
    const { api } = server;
    expect((await api.callRoute(listFriendsRoute, {})).friends).toHaveLength(3);
    expect((await api.callRoute(listFeedRoute, { query: {} })).items).toHaveLength(20);
    const inbox = await api.callRoute(listReceivedRecommendationsRoute, { query: {} });
    expect(inbox.items).toHaveLength(3);
  });

  test('the demo account has a notification of every kind', async () => {
    const kinds = (await listNotifications(server)).map(({ kind }) => kind);
    expect(new Set(kinds)).toEqual(new Set(NOTIFICATION_KINDS));
  });

  test('seeding again leaves the library unchanged', async () => {
    const { records: expectedRecords } = await pullLibrary(server);
    await server.seedDemo();
    expect((await pullLibrary(server)).records).toEqual(expectedRecords);
  });
});

describe('with TMDB_TOKEN', () => {
  const REAL_DUNE_KEY = 'book:OL893415W';
  let server: SignedInServer;
  let titleKeys: string[];

  beforeAll(async () => {
    const outside = await startOutsideServices();
    const dune = outside.openLibrary.getTitle(SAMPLE_KEYS.duneBook);
    outside.openLibrary.removeTitle(dune.id);
    outside.openLibrary.addTitle({ ...dune, id: REAL_DUNE_KEY });
    outside.tmdb.removeTitle(SAMPLE_KEYS.airingSeries);
    server = await startSignedInServer(outside.database.url, outside.environment);
    return outside.stop;
  });
  beforeAll(async () => {
    await server.seedDemo();
    titleKeys = [...(await pullLibrary(server)).records.keys()];
  });
  afterAll(() => server.stop());

  test('uses a database of its own', () => {
    expect(getDevDatabaseName(devSettingsSchema.parse({ TMDB_TOKEN: 'token' }))).not.toBe(
      getDevDatabaseName(devSettingsSchema.parse({})),
    );
  });

  test("the demo's books have Open Library's keys", () => {
    expect(titleKeys).toContain(REAL_DUNE_KEY);
    expect(titleKeys).not.toContain(SAMPLE_KEYS.duneBook);
  });

  test('the demo holds only the series that TMDB knows', () => {
    expect(titleKeys).toContain(SAMPLE_KEYS.breakingBad);
    expect(titleKeys).not.toContain(SAMPLE_KEYS.airingSeries);
  });
});
