import { beforeEach, expect, test } from 'vitest';
import { openServerClient } from '../../../../apps/mobile/src/features/media-servers/clients/open-client.ts';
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

async function readFilmList(body: unknown) {
  servers.xtream.failRequests(
    { body },
    { match: ({ query }) => query.action === 'get_vod_streams' },
  );
  return readAllTitles(await openServerClient(await servers.testLogin('xtream')));
}

test('an expired account fails the connection test', async () => {
  servers.xtream.state.accountStatus = 'Expired';
  await expect(servers.testLogin('xtream')).rejects.toMatchObject({ reason: 'account_inactive' });
});

test("an expired account's empty lists are not taken for an empty server", async () => {
  const client = await openServerClient(await servers.testLogin('xtream'));
  servers.xtream.state.accountStatus = 'Expired';
  await expect(readAllTitles(client)).rejects.toMatchObject({ reason: 'account_inactive' });
});

test('auth is accepted as a string', async () => {
  servers.xtream.failRequests({ body: { user_info: { auth: '1', status: 'Active' } } });
  expect(await servers.testLogin('xtream')).toMatchObject({ server_id: null });
});

test('a refusal in place of a list fails the listing', async () => {
  await expect(readFilmList({ user_info: { auth: 0 } })).rejects.toMatchObject({
    reason: 'unauthorized',
  });
});

test('an error object in place of a list fails the listing', async () => {
  await expect(readFilmList({ error: 'busy' })).rejects.toMatchObject({
    reason: 'unexpected_reply',
  });
});

test('a list that is encoded as an object is read', async () => {
  expect(await readFilmList({ 3: { stream_id: 7, name: 'Dune' } })).toMatchObject([
    { serverItemId: '7' },
  ]);
});

test('field types may vary between rows', async () => {
  const rows = [
    { stream_id: '1', name: 1917, tmdb: '530915', year: '2019' },
    { stream_id: 2, name: 'Dune', tmdb: '', tmdb_id: 438631, year: null },
    { stream_id: 3, name: null, title: 'Heat', tmdb: '0', year: 1995 },
  ];
  expect(await readFilmList(rows)).toMatchObject([
    { serverItemId: '1', tmdbId: 530915, name: { title: '1917', year: 2019 } },
    { serverItemId: '2', tmdbId: 438631, name: { title: 'Dune', year: null } },
    { serverItemId: '3', tmdbId: null, name: { title: 'Heat', year: 1995 } },
  ]);
});

test('rows without an id are skipped', async () => {
  expect(await readFilmList([null, [], { num: 1, name: 'Dune' }])).toEqual([]);
});
