import { HOUR_MS } from '@tracker/core/common';
import {
  deleteServerLinkRoute,
  isRefreshDue,
  saveServerLinkRoute,
  type ServerLink,
  type WatchedItem,
} from '@tracker/core/media-servers';
import { difference, isEqual, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../platform/api-client.ts';
import { endServerSession, isServerReachable, openServerClient } from './clients/open-client.ts';
import type { ServerConnection } from './clients/server-client.ts';
import type { CredentialStore } from './credential-store.ts';
import { syncServer, type SyncProgress } from './server-sync.ts';

/** Keeps a failed or cancelled sync from restarting each time the app returns to the foreground. */
const MIN_REFRESH_INTERVAL_MS = HOUR_MS;

/** A link's sync on this device. A link has no state before a sync, or after a complete one. */
export type LocalSyncState =
  | ({ phase: 'running' } & SyncProgress)
  | { phase: 'cancelled' }
  | { phase: 'failed'; error: unknown };

export interface ServerManagerOptions {
  api: ApiClient;
  credentials: CredentialStore;
  /** Reads the links from the backend, and updates what the screens show. */
  fetchLinks: () => Promise<ServerLink[]>;
  /** The last step of a Plex or Jellyfin sync. A rejection shows as that sync's failure. */
  syncWatchedState?: (server: {
    api: ApiClient;
    linkId: string;
    signal: AbortSignal;
    listWatchedItems: () => Promise<WatchedItem[]>;
  }) => Promise<void>;
}

export interface ServerManager {
  credentials: CredentialStore;
  /** Keyed by link id. */
  syncStates: StoreApi<Partial<Record<string, LocalSyncState>>>;
  /** Adds or replaces a link. The credential goes to the keychain, and the rest to the backend. */
  saveLink(linkId: string, name: string, connection: ServerConnection): Promise<void>;
  renameLink(link: ServerLink, name: string): Promise<void>;
  removeLink(link: ServerLink): Promise<void>;
  /** Replaces a running sync of the link. Never rejects: a failure goes to `syncStates`. */
  syncLink(linkId: string, connection: ServerConnection): Promise<void>;
  cancelSync(linkId: string): Promise<void>;
  cancelAllSyncs(): void;
  /** Syncs each link that is due and reachable. Any other link is left unchanged. */
  refreshDueLinks(now: number, signal?: AbortSignal): Promise<void>;
}

async function fetchWatchedItems(
  connection: ServerConnection,
  signal: AbortSignal,
): Promise<WatchedItem[]> {
  const client = await openServerClient(connection, signal);
  return 'listWatchedItems' in client ? client.listWatchedItems() : [];
}

export function createServerManager({
  api,
  credentials,
  fetchLinks,
  syncWatchedState,
}: ServerManagerOptions): ServerManager {
  const syncStates: ServerManager['syncStates'] = createStore(() => ({}));
  const runningSyncs = new Map<string, { controller: AbortController; end: Promise<void> }>();
  const syncStartTimes = new Map<string, number>();

  /** The write before it has succeeded, so a failure here must not be reported as that write's. */
  async function reloadLinks(): Promise<void> {
    await fetchLinks().catch(noop);
  }

  async function runSync(
    linkId: string,
    connection: ServerConnection,
    signal: AbortSignal,
  ): Promise<void> {
    const onProgress = (progress: SyncProgress): void =>
      syncStates.setState({ [linkId]: { phase: 'running', ...progress } });
    let endState: LocalSyncState | undefined;
    try {
      onProgress({ uploadedCount: 0, totalCount: null });
      await syncServer({ api, linkId, connection, signal, onProgress });
      if (connection.credential.kind !== 'xtream') {
        await syncWatchedState?.({
          api,
          linkId,
          signal,
          listWatchedItems: () => fetchWatchedItems(connection, signal),
        });
      }
    } catch (error) {
      endState = signal.aborted ? { phase: 'cancelled' } : { phase: 'failed', error };
    }
    await reloadLinks();
    runningSyncs.delete(linkId);
    syncStates.setState({ [linkId]: endState });
  }

  async function cancelSync(linkId: string): Promise<void> {
    const sync = runningSyncs.get(linkId);
    sync?.controller.abort();
    await sync?.end;
  }

  async function syncLink(linkId: string, connection: ServerConnection): Promise<void> {
    while (runningSyncs.has(linkId)) await cancelSync(linkId);
    const controller = new AbortController();
    const end = runSync(linkId, connection, controller.signal);
    runningSyncs.set(linkId, { controller, end });
    syncStartTimes.set(linkId, Date.now());
    await end;
  }

  async function refreshLink(link: ServerLink, signal?: AbortSignal): Promise<void> {
    const connection = await credentials.readConnection(link);
    if (!connection || !(await isServerReachable(connection, signal))) return;
    if (!runningSyncs.has(link.id)) await syncLink(link.id, connection);
  }

  return {
    credentials,
    syncStates,
    syncLink,
    cancelSync,

    cancelAllSyncs() {
      for (const { controller } of runningSyncs.values()) controller.abort();
    },

    async saveLink(linkId, name, connection) {
      const { base_url, server_id, credential } = connection;
      const body = { kind: credential.kind, name, base_url, server_id };
      const link = await api.callRoute(saveServerLinkRoute, { params: { id: linkId }, body });
      const oldConnection = await credentials.readConnection(link);
      await credentials.saveConnection(linkId, connection);
      if (oldConnection && !isEqual(oldConnection, connection))
        void endServerSession(oldConnection);
      await reloadLinks();
    },

    async renameLink({ id, kind, base_url, server_id }, name) {
      const body = { kind, name, base_url, server_id };
      await api.callRoute(saveServerLinkRoute, { params: { id }, body });
      await reloadLinks();
    },

    async removeLink(link) {
      await cancelSync(link.id);
      await api.callRoute(deleteServerLinkRoute, { params: { id: link.id } });
      const connection = await credentials.readConnection(link);
      await credentials.deleteConnection(link.id);
      if (connection) void endServerSession(connection);
      await reloadLinks();
    },

    async refreshDueLinks(now, signal) {
      // Read before the links, so that a link added meanwhile is not taken for a removed one.
      const savedLinkIds = await credentials.listLinkIds();
      if (savedLinkIds.length === 0) return;
      const links = await fetchLinks();
      const linkIds = links.map((link) => link.id);
      for (const linkId of difference(savedLinkIds, linkIds))
        await credentials.deleteConnection(linkId);
      const dueLinks = links
        .filter((link) => isRefreshDue(link, now))
        .filter((link) => now - (syncStartTimes.get(link.id) ?? 0) > MIN_REFRESH_INTERVAL_MS);
      await Promise.all(dueLinks.map((link) => refreshLink(link, signal)));
    },
  };
}
