import type { ServerLink } from '@tracker/core/media-servers';
import { attempt, Mutex, union, without } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Keychain } from '../../platform/keychain.ts';
import { serverConnectionSchema, type ServerConnection } from './clients/server-client.ts';

const PLEX_CLIENT_ID_KEY = 'servers.plex-client-id';

export interface CredentialStore {
  /** Null when this device has no credential for the link's present address and server. */
  readConnection(link: ServerLink): Promise<ServerConnection | null>;
  saveConnection(linkId: string, connection: ServerConnection): Promise<void>;
  deleteConnection(linkId: string): Promise<void>;
  listLinkIds(): Promise<string[]>;
}

/** A keychain cannot list its keys, so an index entry names every link that has a credential. */
export function createCredentialStore(keychain: Keychain, userId: string): CredentialStore {
  const indexKey = `servers.${userId}.index`;
  const getConnectionKey = (linkId: string): string => `servers.${userId}.link.${linkId}`;
  const indexMutex = new Mutex();

  async function listLinkIds(): Promise<string[]> {
    return (await keychain.getSecret(indexKey))?.split(',') ?? [];
  }

  async function updateIndex(getLinkIds: (linkIds: string[]) => string[]): Promise<void> {
    await indexMutex.acquire();
    try {
      const linkIds = getLinkIds(await listLinkIds());
      if (linkIds.length > 0) await keychain.setSecret(indexKey, linkIds.join(','));
      else await keychain.deleteSecret(indexKey);
    } finally {
      indexMutex.release();
    }
  }

  return {
    listLinkIds,

    async readConnection(link) {
      const text = await keychain.getSecret(getConnectionKey(link.id));
      const [, connection] = attempt(() => serverConnectionSchema.parse(JSON.parse(text ?? '')));
      // The link comes from the backend, which must not be able to redirect a credential.
      const isSameServer =
        connection?.base_url === link.base_url && connection.server_id === link.server_id;
      return isSameServer ? connection : null;
    },

    // The order of the two writes ensures that a crash leaves no credential outside the index.
    async saveConnection(linkId, connection) {
      await updateIndex((linkIds) => union(linkIds, [linkId]));
      await keychain.setSecret(getConnectionKey(linkId), JSON.stringify(connection));
    },

    async deleteConnection(linkId) {
      await keychain.deleteSecret(getConnectionKey(linkId));
      await updateIndex((linkIds) => without(linkIds, linkId));
    },
  };
}

export async function deleteServerCredentials(keychain: Keychain, userId: string): Promise<void> {
  const credentials = createCredentialStore(keychain, userId);
  for (const linkId of await credentials.listLinkIds()) await credentials.deleteConnection(linkId);
}

/** Plex lists each client id as a device, so an installation keeps one. It is not a secret. */
export async function getPlexClientId(keychain: Keychain): Promise<string> {
  const savedId = await keychain.getSecret(PLEX_CLIENT_ID_KEY);
  if (savedId) return savedId;
  const clientId = createUuid();
  await keychain.setSecret(PLEX_CLIENT_ID_KEY, clientId);
  return clientId;
}
