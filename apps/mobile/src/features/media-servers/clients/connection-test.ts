import { parseServerAddress, type ServerKind } from '@tracker/core/media-servers';
import type { PlexTvUrls } from '../../../platform/plex-tv-urls.ts';
import { startJellyfinSession } from './jellyfin-session.ts';
import { fetchServerId, openServerClient } from './open-client.ts';
import { fetchPlexAccountServers, type PlexAccountServer } from './plex-tv.ts';
import type { ServerConnection, ServerCredential } from './server-client.ts';
import { MediaServerError } from './server-error.ts';

/** What a member enters to reach a server. */
export interface ServerLogin {
  kind: ServerKind;
  address: string;
  /** Ignored for Xtream, which always takes a password. */
  method: 'token' | 'password';
  token: string;
  username: string;
  password: string;
  verificationCode: string;
}

export interface ConnectionContext {
  plexTvUrls: PlexTvUrls;
  /** One per installation. */
  plexClientId: string;
  /** One per link on each device. */
  jellyfinDeviceId: string;
  /** When set, a server with another id receives no credential. */
  expectedServerId?: string | null;
}

function getBaseUrl(kind: ServerKind, address: string): string {
  const parsedAddress = parseServerAddress(kind, address);
  if (parsedAddress.problem) throw new MediaServerError(parsedAddress.problem);
  return parsedAddress.baseUrl;
}

async function checkConnection(connection: ServerConnection): Promise<ServerConnection> {
  const client = await openServerClient(connection);
  await client.checkCredential();
  return connection;
}

async function fetchPlexServerToken(
  login: ServerLogin,
  server: Omit<ServerConnection, 'credential'>,
  { plexTvUrls, plexClientId }: ConnectionContext,
): Promise<string> {
  const accountServers = await fetchPlexAccountServers(plexTvUrls, plexClientId, login);
  // An https address also identifies a server. A local http address exists on many networks.
  const hasAddress = ({ baseUrls }: PlexAccountServer): boolean =>
    server.base_url.startsWith('https:') && baseUrls.includes(server.base_url);
  const accountServer =
    accountServers.find(({ id }) => id === server.server_id) ?? accountServers.find(hasAddress);
  if (!accountServer) throw new MediaServerError('server_not_in_account');
  return accountServer.accessToken;
}

async function obtainCredential(
  login: ServerLogin,
  server: Omit<ServerConnection, 'credential'>,
  context: ConnectionContext,
): Promise<ServerCredential> {
  const { kind, method, token, username, password } = login;
  switch (kind) {
    case 'plex':
      return {
        kind,
        token: method === 'token' ? token : await fetchPlexServerToken(login, server, context),
        client_id: context.plexClientId,
      };
    case 'jellyfin':
      return method === 'token'
        ? { kind, token, device_id: context.jellyfinDeviceId, is_own_session: false }
        : startJellyfinSession(server.base_url, context.jellyfinDeviceId, login);
    case 'xtream':
      return { kind, username, password };
  }
}

/** Signs in if needed, and resolves only when the server accepts the credential. Saves nothing. */
export async function testServerLogin(
  login: ServerLogin,
  context: ConnectionContext,
): Promise<ServerConnection> {
  const baseUrl = getBaseUrl(login.kind, login.address);
  const server = { base_url: baseUrl, server_id: await fetchServerId(login.kind, baseUrl) };
  if (context.expectedServerId && context.expectedServerId !== server.server_id) {
    throw new MediaServerError('different_server');
  }
  return checkConnection({ ...server, credential: await obtainCredential(login, server, context) });
}

/** Tests a saved credential at `address`, where the same server must answer. */
export async function testSavedConnection(
  connection: ServerConnection,
  address: string,
): Promise<ServerConnection> {
  const baseUrl = getBaseUrl(connection.credential.kind, address);
  return checkConnection({ ...connection, base_url: baseUrl });
}

/** Connects to the first of the server's addresses at which that server answers. */
export async function testPlexAccountServer(
  server: PlexAccountServer,
  plexClientId: string,
): Promise<ServerConnection> {
  // The probes run together, since each unreachable address takes a whole timeout.
  const probes = server.baseUrls.map((baseUrl) => ({
    baseUrl,
    serverId: fetchServerId('plex', baseUrl).catch(() => null),
  }));
  for (const probe of probes) {
    if ((await probe.serverId) !== server.id) continue;
    return checkConnection({
      base_url: probe.baseUrl,
      server_id: server.id,
      credential: { kind: 'plex', token: server.accessToken, client_id: plexClientId },
    });
  }
  throw new MediaServerError('unreachable');
}
