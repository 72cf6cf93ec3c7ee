import { beforeEach, expect, test } from 'vitest';
import type { ServerLogin } from '../../../../apps/mobile/src/features/media-servers/clients/connection-test.ts';
import { openServerClient } from '../../../../apps/mobile/src/features/media-servers/clients/open-client.ts';
import type { WatchedStateClient } from '../../../../apps/mobile/src/features/media-servers/clients/server-client.ts';
import type { MediaEpisode } from '../../../../dev/media-servers/index.ts';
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

async function openClient(login?: Partial<ServerLogin>) {
  return (await openServerClient(await servers.testLogin('jellyfin', login))) as WatchedStateClient;
}

async function listWatchedNumbers(episode: MediaEpisode, login?: Partial<ServerLogin>) {
  const episodes = [{ season: 1, watchedAt: Date.UTC(2025, 0, 1), ...episode }];
  servers.jellyfin.state.items = [{ type: 'series', name: 'Lost', episodes }];
  const watchedItems = await (await openClient(login)).listWatchedItems();
  return watchedItems.map((item) => item.episode?.episode);
}

test('signing in keeps the session token and not the password', async () => {
  const { credential } = await servers.testLogin('jellyfin', { method: 'password' });
  const [[device_id, token]] = servers.jellyfin.state.sessionTokensByDeviceId;
  expect(credential).toEqual({ kind: 'jellyfin', token, device_id, is_own_session: true });
});

test('a wrong password is sent once and refused', async () => {
  await expect(openClient({ method: 'password', password: 'wrong' })).rejects.toMatchObject({
    reason: 'unauthorized',
  });
  expect(servers.jellyfin.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
});

test('a server under a sub-path is reached from a copied page address', async () => {
  servers.jellyfin.state.subPath = '/jellyfin';
  const baseUrl = `${servers.jellyfin.url}/jellyfin`;
  const address = `${baseUrl}/web/index.html#/home.html`;
  expect(await servers.testLogin('jellyfin', { address })).toMatchObject({ base_url: baseUrl });
});

test('an address without the required sub-path fails', async () => {
  servers.jellyfin.state.subPath = '/jellyfin';
  await expect(openClient()).rejects.toMatchObject({ reason: 'redirected' });
});

test('a film in a collection is listed under its own id', async () => {
  servers.jellyfin.state.items = [
    { type: 'film', name: 'Dune', tmdbId: 438631, collection: 'Dune' },
  ];
  expect(await readAllTitles(await openClient())).toMatchObject([{ tmdbId: 438631 }]);
});

test('provider names are read in any letter case', async () => {
  const Items = [{ Id: 'a', Type: 'Movie', Name: 'Dune', ProviderIds: { TMDB: '5', imdb: 'tt7' } }];
  servers.jellyfin.failRequests({ body: { Items, TotalRecordCount: 1 } }, { match: /Items/ });
  expect(await readAllTitles(await openClient())).toMatchObject([{ tmdbId: 5, imdbId: 'tt7' }]);
});

test('a watched file of several episodes lists each of them', async () => {
  expect(await listWatchedNumbers({ episode: 23, lastEpisode: 25 })).toEqual([23, 24, 25]);
});

test('an implausible episode range lists only its first episode', async () => {
  expect(await listWatchedNumbers({ episode: 1, lastEpisode: 1080 })).toEqual([1]);
});

test('a placeholder for a missing episode is not listed as watched', async () => {
  expect(await listWatchedNumbers({ episode: 1, isMissing: true })).toEqual([]);
});

test('an API key gives no watched state on a server with several users', async () => {
  servers.jellyfin.state.userIds.push('second-user');
  await expect(listWatchedNumbers({ episode: 1 })).rejects.toMatchObject({
    reason: 'user_required',
  });
});

test('a user token gives a watched state on a server with several users', async () => {
  servers.jellyfin.state.userIds.push('second-user');
  expect(await listWatchedNumbers({ episode: 1 }, { method: 'password' })).toEqual([1]);
});
