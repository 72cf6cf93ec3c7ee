import { beforeEach, expect, test } from 'vitest';
import { testPlexAccountServer } from '../../../../apps/mobile/src/features/media-servers/clients/connection-test.ts';
import { openServerClient } from '../../../../apps/mobile/src/features/media-servers/clients/open-client.ts';
import { fetchPlexAccountServers } from '../../../../apps/mobile/src/features/media-servers/clients/plex-tv.ts';
import { PLEX_ACCOUNT_TOKEN, PLEX_CREDENTIALS } from '../../../../dev/media-servers/index.ts';
import {
  readAllTitles,
  startMediaServers,
  type MediaServers,
} from '../../../support/media-servers.ts';

let servers: MediaServers;
beforeEach(async () => {
  servers = await startMediaServers();
  return servers.stop;
});

const TWO_FACTOR_LOGIN = {
  method: 'password',
  username: PLEX_CREDENTIALS.twoFactorUsername,
} as const;

async function readTitles() {
  return readAllTitles(await openServerClient(await servers.testLogin('plex')));
}

test.each(['full', 'no_total', 'ignored'] as const)(
  'every film section is read once when paging is %s',
  async (paging) => {
    const years = [2001, 2002, 2003, 1981, 1982, 1983];
    const items = years.map((year) => ({ type: 'film', name: 'Film', year }));
    Object.assign(servers.plex.state, { paging, items, maxPageSize: 2 });
    expect((await readTitles()).map(({ name }) => name.year)).toEqual(years);
  },
);

test('a music section is not requested', async () => {
  await readTitles();
  expect(servers.plex.requests.map(({ path }) => path)).not.toContain('/library/sections/2/all');
});

test('a server that repeats a page while it reports more rows fails the listing', async () => {
  const Metadata = [{ ratingKey: '1', type: 'movie', title: 'Dune' }];
  servers.plex.failRequests(
    { body: { MediaContainer: { totalSize: 9, Metadata } } },
    { match: /all$/ },
  );
  await expect(readTitles()).rejects.toMatchObject({ reason: 'unexpected_reply' });
});

test("a legacy agent's id is read from guid", async () => {
  servers.plex.state.usesLegacyAgents = true;
  servers.plex.state.items = [
    { type: 'film', name: 'A', imdbId: 'tt1254207' },
    { type: 'film', name: 'B', tmdbId: 46260 },
    { type: 'film', name: 'Home video' },
    { type: 'series', name: 'C', tvdbId: 268592 },
  ];
  expect(
    (await readTitles()).map(({ tmdbId, imdbId, tvdbId }) => [tmdbId, imdbId, tvdbId]),
  ).toEqual([
    [null, 'tt1254207', null],
    [46260, null, null],
    [null, null, null],
    [null, null, 268592],
  ]);
});

test("signing in keeps only the server's own token", async () => {
  const { credential } = await servers.testLogin('plex', { method: 'password', token: '' });
  expect(credential).toEqual({
    kind: 'plex',
    token: PLEX_CREDENTIALS.token,
    client_id: 'client-id',
  });
});

test('the server receives neither the password nor the account token', async () => {
  await servers.testLogin('plex', { method: 'password' });
  const traffic = JSON.stringify(servers.plex.requests);
  expect(traffic).not.toContain(PLEX_CREDENTIALS.password);
  expect(traffic).not.toContain(PLEX_ACCOUNT_TOKEN);
});

test('a wrong password is refused', async () => {
  await expect(
    servers.testLogin('plex', { method: 'password', password: 'wrong' }),
  ).rejects.toMatchObject({ reason: 'unauthorized' });
});

test('a two-factor account asks for its code', async () => {
  await expect(servers.testLogin('plex', TWO_FACTOR_LOGIN)).rejects.toMatchObject({
    reason: 'verification_code_required',
  });
});

test('a two-factor account signs in with its code', async () => {
  const login = { ...TWO_FACTOR_LOGIN, verificationCode: PLEX_CREDENTIALS.verificationCode };
  expect(await servers.testLogin('plex', login)).toMatchObject({ base_url: servers.plex.url });
});

test('a rate-limited sign-in is not retried', async () => {
  servers.plexTv.state.isRateLimited = true;
  await expect(servers.testLogin('plex', { method: 'password' })).rejects.toMatchObject({
    reason: 'rate_limited',
  });
  expect(servers.plexTv.requests).toHaveLength(1);
});

test("a server outside the account gets no token, even at one of the account's local addresses", async () => {
  servers.plex.state.serverId = 'other-server';
  await expect(servers.testLogin('plex', { method: 'password' })).rejects.toMatchObject({
    reason: 'server_not_in_account',
  });
});

test("an account's addresses are ordered local, remote, relay", async () => {
  const [relay, remote, local] = [servers.xtream.url, servers.jellyfin.url, servers.plex.url];
  const connections = [{ uri: relay, relay: true }, { uri: remote }, { uri: local, local: true }];
  servers.plexTv.state.resources = [{ name: 'Attic', serverId: 'attic', connections }];
  expect(
    await fetchPlexAccountServers(servers.plexTvUrls, 'client-id', PLEX_CREDENTIALS),
  ).toMatchObject([{ name: 'Attic', baseUrls: [local, remote, relay] }]);
});

test('discovery skips an address at which something else answers', async () => {
  const accountServer = {
    id: servers.plex.state.serverId,
    name: 'Attic',
    accessToken: PLEX_CREDENTIALS.token,
    baseUrls: [servers.xtream.url, servers.plex.url],
  };
  expect(await testPlexAccountServer(accountServer, 'client-id')).toMatchObject({
    base_url: servers.plex.url,
  });
  expect(JSON.stringify(servers.xtream.requests)).not.toContain(PLEX_CREDENTIALS.token);
});
