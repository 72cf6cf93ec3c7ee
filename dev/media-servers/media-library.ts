export interface MediaEpisode {
  season?: number;
  episode?: number;
  /** The last episode in a file that holds several. Jellyfin only. */
  lastEpisode?: number;
  /** Milliseconds since the epoch. Absent when unwatched. */
  watchedAt?: number;
  /** A placeholder for an episode without a file. Jellyfin only. */
  isMissing?: boolean;
}

/** A film or series on a stand-in server. */
export interface MediaItem {
  type: 'film' | 'series';
  name: string;
  originalName?: string;
  year?: number;
  tmdbId?: number;
  imdbId?: string;
  tvdbId?: number;
  /** Milliseconds since the epoch. Absent when unwatched. */
  watchedAt?: number;
  /** Jellyfin can collapse the films of a collection into one BoxSet row. */
  collection?: string;
  episodes?: MediaEpisode[];
}

export type NumberedItem = MediaItem & { id: number };

/** Tests change these fields while the server runs. */
export interface MediaServerState {
  items: MediaItem[];
  serverId: string;
  /** A page never has more rows, whatever size the client requests. */
  maxPageSize: number;
}

/** An item's id on a server is its index plus one. */
export function numberItems(items: MediaItem[]): NumberedItem[] {
  return items.map((item, index) => ({ ...item, id: index + 1 }));
}

/**
 * Caches a list per `items` array and key. Without it, paging through a large library would take
 * quadratic time in the stand-in and distort measurements of the client.
 */
export function createListCache<Row>(): (
  items: MediaItem[],
  key: string,
  buildRows: () => Row[],
) => Row[] {
  const listsByItems = new WeakMap<MediaItem[], Map<string, Row[]>>();
  return (items, key, buildRows) => {
    const listsByKey = listsByItems.get(items) ?? new Map<string, Row[]>();
    const rows = listsByKey.get(key) ?? buildRows();
    listsByItems.set(items, listsByKey.set(key, rows));
    return rows;
  };
}
