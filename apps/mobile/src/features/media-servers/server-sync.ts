import {
  abortServerSyncRoute,
  completeServerSyncRoute,
  createServerItem,
  MAX_ITEMS_PER_UPLOAD,
  startServerSyncRoute,
  SYNC_HEARTBEAT_INTERVAL_MS,
  uploadServerItemsRoute,
  type ServerItem,
  type ServerLink,
  type ServerSyncParams,
} from '@tracker/core/media-servers';
import { chunk, noop } from 'es-toolkit';
import type { ApiClient } from '../../platform/api-client.ts';
import { openServerClient } from './clients/open-client.ts';
import type { ServerConnection } from './clients/server-client.ts';

const UPLOAD_TIMEOUT_MS = 45_000;

export interface SyncProgress {
  uploadedCount: number;
  /** Null until the server has reported it, which some never do. */
  totalCount: number | null;
}

export interface ServerSyncOptions {
  api: ApiClient;
  linkId: string;
  connection: ServerConnection;
  signal?: AbortSignal;
  onProgress?: (progress: SyncProgress) => void;
}

async function uploadItems(
  { api, signal }: ServerSyncOptions,
  params: ServerSyncParams,
  items: ServerItem[],
): Promise<void> {
  const requestOptions = { signal, timeoutMs: UPLOAD_TIMEOUT_MS };
  await api.callRoute(uploadServerItemsRoute, { params, body: { items } }, requestOptions);
}

/** Resolves to the number of distinct items. */
async function uploadAllItems(
  options: ServerSyncOptions,
  params: ServerSyncParams,
): Promise<number> {
  const client = await openServerClient(options.connection, options.signal);
  // Xtream can list an item once per category, and numbers its films and series separately.
  const itemKeys = new Set<string>();
  await client.readTitles(async (titles, totalCount) => {
    for (const titleChunk of chunk(titles, MAX_ITEMS_PER_UPLOAD)) {
      await uploadItems(options, params, titleChunk.map(createServerItem));
      for (const title of titleChunk) itemKeys.add(`${title.type}:${title.serverItemId}`);
      options.onProgress?.({ uploadedCount: itemKeys.size, totalCount });
    }
  });
  return itemKeys.size;
}

/** Copies a server's list to the backend. On any failure the link keeps its old items. */
export async function syncServer(options: ServerSyncOptions): Promise<ServerLink> {
  const { api, linkId } = options;
  const { sync_number } = await api.callRoute(startServerSyncRoute, { params: { id: linkId } });
  const params = { id: linkId, sync_number };
  const heartbeatTimer = setInterval(() => {
    // A lost heartbeat is harmless, and the next upload reports a lasting failure.
    uploadItems(options, params, []).catch(noop);
  }, SYNC_HEARTBEAT_INTERVAL_MS);
  try {
    const body = { item_count: await uploadAllItems(options, params) };
    return await api.callRoute(
      completeServerSyncRoute,
      { params, body },
      { timeoutMs: UPLOAD_TIMEOUT_MS },
    );
  } catch (error) {
    // If this request is lost too, the missing heartbeat marks the sync as failed.
    await api.callRoute(abortServerSyncRoute, { params }).catch(noop);
    throw error;
  } finally {
    clearInterval(heartbeatTimer);
  }
}
