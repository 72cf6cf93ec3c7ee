import { inspect } from 'node:util';
import { SERVER_KINDS } from '@tracker/core/media-servers';
import { beforeEach, describe, expect, test } from 'vitest';
import { openServerClient } from '../../../../apps/mobile/src/features/media-servers/clients/open-client.ts';
import type { WatchedStateClient } from '../../../../apps/mobile/src/features/media-servers/clients/server-client.ts';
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

describe.each(SERVER_KINDS)('%s', (kind) => {
  test('a wrong credential fails the connection test', async () => {
    await expect(
      servers.testLogin(kind, { token: 'wrong', password: 'wrong' }),
    ).rejects.toMatchObject({ reason: 'unauthorized' });
  });

  test('films and series are listed with their ids, names and years', async () => {
    servers[kind].state.items = [
      { type: 'film', name: 'Dune', year: 2021, tmdbId: 438631 },
      { type: 'series', name: 'Breaking Bad', year: 2008, tmdbId: 1396 },
    ];
    expect(
      await readAllTitles(await openServerClient(await servers.testLogin(kind))),
    ).toMatchObject([
      { type: 'film', tmdbId: 438631, name: { title: 'Dune', year: 2021 } },
      { type: 'series', tmdbId: 1396, name: { title: 'Breaking Bad', year: 2008 } },
    ]);
  });

  test('an empty server lists nothing', async () => {
    expect(await readAllTitles(await openServerClient(await servers.testLogin(kind)))).toEqual([]);
  });

  test.each([
    [{ body: '<html>Router sign-in</html>' }, 'unexpected_reply'],
    [{ body: '' }, 'unexpected_reply'],
    [
      { body: '{"Items":[{"Id":', headers: { 'content-type': 'application/json' } },
      'unexpected_reply',
    ],
    [{ status: 401 }, 'unauthorized'],
    [{ status: 403 }, 'forbidden'],
    [{ status: 503 }, 'unavailable'],
  ])('the reply %j fails as %s', async (reply, reason) => {
    const client = await openServerClient(await servers.testLogin(kind));
    servers[kind].failRequests(reply);
    await expect(client.checkCredential()).rejects.toMatchObject({ reason });
  });

  test('every request forbids caching', async () => {
    await servers.testLogin(kind);
    const directives = servers[kind].requests.map(({ headers }) => headers['cache-control']);
    expect(new Set(directives)).toEqual(new Set(['no-cache, no-store']));
  });

  test('a redirect is not followed', async () => {
    const client = await openServerClient(await servers.testLogin(kind));
    servers[kind].failRequests({ status: 307, headers: { location: servers.plexTv.url } });
    await expect(client.checkCredential()).rejects.toMatchObject({ reason: 'redirected' });
    expect(servers.plexTv.requests).toEqual([]);
  });

  test("a connection error holds no part of the request's URL", async () => {
    const controller = new AbortController();
    const client = await openServerClient(await servers.testLogin(kind), controller.signal);
    controller.abort();
    const error = await client.checkCredential().catch((rejection: unknown) => rejection);
    expect(error).toMatchObject({ reason: 'unreachable' });
    expect(inspect(error, { depth: null })).not.toMatch(/127\.0\.0\.1|password=/);
  });
});

describe.each(['plex', 'jellyfin'] as const)('%s', (kind) => {
  const isLaterPage = ({ query }: { query: Record<string, string | undefined> }) =>
    Number(query.startIndex ?? query['X-Plex-Container-Start']) > 0;

  async function openPagedClient() {
    servers[kind].state.maxPageSize = 3;
    servers[kind].state.items = Array.from({ length: 8 }, (_, index) => ({
      type: 'film',
      name: `Film ${index}`,
    }));
    return openServerClient(await servers.testLogin(kind));
  }

  function listCredentialRequests() {
    return servers[kind].requests.filter(
      ({ headers }) => headers.authorization ?? headers['x-plex-token'],
    );
  }

  test('pages that are shorter than requested are all read', async () => {
    expect(await readAllTitles(await openPagedClient())).toHaveLength(8);
  });

  test('a page that fails once is requested again', async () => {
    servers[kind].failRequests(503, { match: isLaterPage, count: 1 });
    expect(await readAllTitles(await openPagedClient())).toHaveLength(8);
  });

  test('every batch reports the total', async () => {
    const totalCounts: (number | null)[] = [];
    await (await openPagedClient()).readTitles(async (_, total) => void totalCounts.push(total));
    expect(totalCounts).toEqual([8, 8, 8]);
  });

  test('another server at the saved address receives no saved credential', async () => {
    const connection = await servers.testLogin(kind);
    servers[kind].reset();
    servers[kind].state.serverId = 'other-server';
    await expect(openServerClient(connection)).rejects.toMatchObject({
      reason: 'different_server',
    });
    expect(listCredentialRequests()).toEqual([]);
  });

  test('another server than the expected one receives no typed credential', async () => {
    await expect(servers.testLogin(kind, {}, 'expected-server')).rejects.toMatchObject({
      reason: 'different_server',
    });
    expect(listCredentialRequests()).toEqual([]);
  });

  test('watched films and episodes are listed with their dates', async () => {
    const [filmTime, episodeTime] = [Date.UTC(2024, 2, 1, 20), Date.UTC(2025, 0, 5, 21)];
    servers[kind].state.maxPageSize = 1;
    servers[kind].state.items = [
      { type: 'film', name: 'Unwatched', tmdbId: 1 },
      { type: 'film', name: 'Dune', tmdbId: 438631, watchedAt: filmTime },
      {
        type: 'series',
        name: 'Breaking Bad',
        tmdbId: 1396,
        episodes: [
          { season: 1, episode: 1 },
          { season: 2, episode: 4, watchedAt: episodeTime },
          { season: 2, watchedAt: episodeTime },
        ],
      },
    ];
    const client = (await openServerClient(await servers.testLogin(kind))) as WatchedStateClient;
    expect(await client.listWatchedItems()).toMatchObject([
      { title: { type: 'film', tmdbId: 438631 }, episode: null, watchedAt: filmTime },
      {
        title: { type: 'series', tmdbId: 1396 },
        episode: { season: 2, episode: 4 },
        watchedAt: episodeTime,
      },
    ]);
  });
});
