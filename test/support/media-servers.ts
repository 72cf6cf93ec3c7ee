import { randomUUID } from 'node:crypto';
import { normalizeText } from '@tracker/core/common';
import {
  completeServerSyncRoute,
  listHeldTitlesRoute,
  listServerLinksRoute,
  saveServerLinkRoute,
  startServerSyncRoute,
  uploadServerItemsRoute,
  type ServerItem,
  type ServerKind,
  type ServerLinkInput,
  type ServerTitle,
} from '@tracker/core/media-servers';
import {
  testServerLogin,
  type ServerLogin,
} from '../../apps/mobile/src/features/media-servers/clients/connection-test.ts';
import type { ServerClient } from '../../apps/mobile/src/features/media-servers/clients/server-client.ts';
import {
  JELLYFIN_CREDENTIALS,
  PLEX_CREDENTIALS,
  startJellyfinServer,
  startPlexServer,
  startPlexTvServer,
  startXtreamServer,
  XTREAM_CREDENTIALS,
} from '../../dev/media-servers/index.ts';
import type { TestMember } from './members.ts';

const CREDENTIALS = {
  plex: PLEX_CREDENTIALS,
  jellyfin: JELLYFIN_CREDENTIALS,
  xtream: XTREAM_CREDENTIALS,
};

/** One empty stand-in of each kind, and a plex.tv that lists the Plex one. */
export async function startMediaServers() {
  const plex = await startPlexServer();
  const servers = {
    plex,
    jellyfin: await startJellyfinServer(),
    xtream: await startXtreamServer(),
  };
  const plexTv = await startPlexTvServer([
    {
      name: 'Living room',
      serverId: plex.state.serverId,
      connections: [{ uri: plex.url, local: true }],
    },
  ]);
  const plexTvUrls = { accountUrl: plexTv.url, clientsUrl: plexTv.url };

  return {
    ...servers,
    plexTv,
    plexTvUrls,
    /** Runs the app's connection test. Fields that `login` omits hold correct values. */
    testLogin: (kind: ServerKind, login: Partial<ServerLogin> = {}, expectedServerId?: string) =>
      testServerLogin(
        {
          kind,
          address: servers[kind].url,
          method: 'token',
          token: '',
          ...CREDENTIALS[kind],
          verificationCode: '',
          ...login,
        },
        { plexTvUrls, plexClientId: 'client-id', jellyfinDeviceId: randomUUID(), expectedServerId },
      ),
    async stop() {
      await Promise.all([...Object.values(servers), plexTv].map((server) => server.stop()));
    },
  };
}

export type MediaServers = Awaited<ReturnType<typeof startMediaServers>>;

export async function readAllTitles(client: ServerClient) {
  const titles: ServerTitle[] = [];
  await client.readTitles(async (batch) => void titles.push(...batch));
  return titles;
}

/** A film without ids, unless `fields` says otherwise. */
export function createItem(title: string, fields: Partial<ServerItem> = {}): ServerItem {
  return {
    server_item_id: randomUUID(),
    type: 'film',
    tmdb_id: null,
    imdb_id: null,
    tvdb_id: null,
    normalized_title: normalizeText(title),
    year: null,
    alternative_title: null,
    alternative_year: null,
    ...fields,
  };
}

/** Adds a link through the API alone. The backend only stores the address. */
export function saveLink(
  { api }: TestMember,
  fields: Partial<ServerLinkInput> = {},
  id: string = randomUUID(),
) {
  const body = {
    kind: 'plex',
    name: 'Living room',
    base_url: 'https://media.example',
    server_id: 'server-1',
    ...fields,
  } as const;
  return api.callRoute(saveServerLinkRoute, { params: { id }, body });
}

/** Starts a sync and uploads `items`. Resolves to the path parameters of that sync. */
export async function stageItems({ api }: TestMember, linkId: string, items: ServerItem[]) {
  const { sync_number } = await api.callRoute(startServerSyncRoute, { params: { id: linkId } });
  const params = { id: linkId, sync_number };
  await api.callRoute(uploadServerItemsRoute, { params, body: { items } });
  return params;
}

export async function syncItems(member: TestMember, linkId: string, items: ServerItem[]) {
  const params = await stageItems(member, linkId, items);
  return member.api.callRoute(completeServerSyncRoute, {
    params,
    body: { item_count: items.length },
  });
}

export async function listLinks({ api }: TestMember) {
  return (await api.callRoute(listServerLinksRoute, {})).links;
}

export async function listHeldKeys({ api }: TestMember) {
  return (await api.callRoute(listHeldTitlesRoute, {})).title_keys.sort();
}
