import type { ServerKind } from '@tracker/core/media-servers';
import { noop } from 'es-toolkit';
import { createJellyfinClient } from './jellyfin-client.ts';
import { endJellyfinSession, fetchJellyfinServerId } from './jellyfin-session.ts';
import { createPlexClient, fetchPlexServerId } from './plex-client.ts';
import type { ServerClient, ServerConnection, WatchedStateClient } from './server-client.ts';
import { hasErrorReason, MediaServerError } from './server-error.ts';
import { createXtreamClient } from './xtream-client.ts';

/** Sends no credential. Resolves to null for Xtream, which has no server id. */
export async function fetchServerId(
  kind: ServerKind,
  baseUrl: string,
  signal?: AbortSignal,
): Promise<string | null> {
  if (kind === 'plex') return fetchPlexServerId(baseUrl, signal);
  if (kind === 'jellyfin') return fetchJellyfinServerId(baseUrl, signal);
  return null;
}

async function verifyServerId(connection: ServerConnection, signal?: AbortSignal): Promise<void> {
  const serverId = await fetchServerId(connection.credential.kind, connection.base_url, signal);
  if (serverId !== connection.server_id) throw new MediaServerError('different_server');
}

/**
 * On another network, a saved local address is someone else's machine. So this compares the
 * server's id with `connection.server_id` before it returns a client that sends the credential.
 */
export async function openServerClient(
  connection: ServerConnection,
  signal?: AbortSignal,
): Promise<ServerClient | WatchedStateClient> {
  await verifyServerId(connection, signal);
  const { base_url: baseUrl, credential } = connection;
  switch (credential.kind) {
    case 'plex':
      return createPlexClient(baseUrl, credential, signal);
    case 'jellyfin':
      return createJellyfinClient(baseUrl, credential, signal);
    case 'xtream':
      return createXtreamClient(baseUrl, credential, signal);
  }
}

/** True when the linked server itself answers, whether or not it accepts the credential. */
export async function isServerReachable(
  connection: ServerConnection,
  signal?: AbortSignal,
): Promise<boolean> {
  const client = await openServerClient(connection, signal).catch(() => null);
  if (!client) return false;
  try {
    await client.checkCredential();
    return true;
  } catch (error) {
    return hasErrorReason(error, 'unauthorized', 'forbidden', 'account_inactive');
  }
}

/**
 * Ends a Jellyfin session that the app started. A token that the member entered stays valid.
 * Never rejects: an unreachable server keeps the session in its device list.
 */
export async function endServerSession(connection: ServerConnection): Promise<void> {
  const { base_url: baseUrl, credential } = connection;
  if (credential.kind !== 'jellyfin' || !credential.is_own_session) return;
  await verifyServerId(connection)
    .then(() => endJellyfinSession(baseUrl, credential))
    .catch(noop);
}
