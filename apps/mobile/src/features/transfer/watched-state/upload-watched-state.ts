import type { WatchedItem } from '@tracker/core/media-servers';
import {
  convertWatchedItems,
  getWatchedStateRoute,
  planUpload,
  uploadWatchedItemsRoute,
} from '@tracker/core/transfer';
import type { ApiClient } from '../../../platform/api-client.ts';
import { LONG_REQUEST_OPTIONS } from '../upload-import.ts';

interface SyncedServer {
  api: ApiClient;
  linkId: string;
  signal: AbortSignal;
  listWatchedItems: () => Promise<WatchedItem[]>;
}

/** Runs after each sync of a Plex or Jellyfin server. Reads nothing unless the member has opted in. */
export async function uploadWatchedState({
  api,
  linkId,
  signal,
  listWatchedItems,
}: SyncedServer): Promise<void> {
  const params = { id: linkId };
  const requestOptions = { ...LONG_REQUEST_OPTIONS, signal };
  const settings = await api.callRoute(getWatchedStateRoute, { params }, requestOptions);
  if (!settings.is_enabled) return;
  const { chunks } = await planUpload(
    convertWatchedItems(await listWatchedItems(), settings.time_zone),
  );
  for (const items of chunks)
    await api.callRoute(uploadWatchedItemsRoute, { params, body: { items } }, requestOptions);
}
