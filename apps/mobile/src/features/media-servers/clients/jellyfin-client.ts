import type { ServerTitle, WatchedItem } from '@tracker/core/media-servers';
import { z } from 'zod';
import {
  convertJellyfinItem,
  getWatchedAt,
  jellyfinItemSchema,
  listEpisodes,
  type JellyfinItem,
} from './jellyfin-item.ts';
import { createJellyfinHeaders } from './jellyfin-session.ts';
import { PAGE_SIZE, PAGE_TIMEOUT_MS, readPages, type Page, type PageHandler } from './paging.ts';
import type { CredentialOf, WatchedStateClient } from './server-client.ts';
import { MediaServerError } from './server-error.ts';
import {
  fetchJson,
  parseReply,
  sendServerRequest,
  type QueryParameters,
} from './server-request.ts';

const LIST_QUERY = {
  recursive: true,
  fields: 'ProviderIds,OriginalTitle',
  // Depending on the server's settings, a box set otherwise replaces the films in it.
  collapseBoxSetItems: false,
  excludeLocationTypes: 'Virtual',
  enableImages: false,
  // The second key keeps the order of items with the same name stable between pages.
  sortBy: 'SortName,DateCreated',
  limit: PAGE_SIZE,
};

const pageSchema = z.object({
  Items: z.array(jellyfinItemSchema),
  TotalRecordCount: z.int().optional(),
});
const userSchema = z.object({ Id: z.string() });

export function createJellyfinClient(
  baseUrl: string,
  credential: CredentialOf<'jellyfin'>,
  signal?: AbortSignal,
): WatchedStateClient {
  const itemsUrl = `${baseUrl}/Items`;
  const request = {
    headers: createJellyfinHeaders(credential.device_id, credential.token),
    signal,
  };

  async function fetchPage(query: QueryParameters): Promise<Page<JellyfinItem>> {
    const { Items, TotalRecordCount } = await fetchJson(itemsUrl, pageSchema, {
      ...request,
      timeoutMs: PAGE_TIMEOUT_MS,
      query: { ...LIST_QUERY, ...query },
    });
    return { rows: Items, totalCount: TotalRecordCount ?? null };
  }

  function readItems(
    types: string[],
    query: QueryParameters,
    onPage: PageHandler<JellyfinItem>,
  ): Promise<void> {
    const isRequested = (item: JellyfinItem): boolean =>
      types.includes(item.Type) && item.LocationType !== 'Virtual';
    return readPages(
      (startIndex) => fetchPage({ ...query, includeItemTypes: types.join(','), startIndex }),
      (item) => item.Id,
      (page) => onPage({ ...page, rows: page.rows.filter(isRequested) }),
    );
  }

  /** An API key has no user, so it gives a watched state only on a server with a single user. */
  async function fetchUserId(): Promise<string> {
    const reply = await sendServerRequest(`${baseUrl}/Users/Me`, request);
    const isApiKey = reply.status === 400;
    if (!isApiKey) return parseReply(reply, userSchema).Id;
    const [user, ...otherUsers] = await fetchJson(`${baseUrl}/Users`, z.array(userSchema), request);
    if (!user || otherUsers.length > 0) throw new MediaServerError('user_required');
    return user.Id;
  }

  return {
    async checkCredential() {
      // The one call that accepts both a user token and an API key, and always refuses a wrong one.
      await fetchJson(itemsUrl, pageSchema, { ...request, query: { recursive: true, limit: 1 } });
    },

    readTitles(onTitles) {
      return readItems(['Movie', 'Series'], { enableUserData: false }, ({ rows, totalCount }) =>
        onTitles(rows.map(convertJellyfinItem), totalCount),
      );
    },

    async listWatchedItems() {
      const userId = await fetchUserId();
      const seriesById = new Map<JellyfinItem['SeriesId'], ServerTitle>();
      await readItems(['Series'], { userId, enableUserData: false }, ({ rows }) => {
        for (const item of rows) seriesById.set(item.Id, convertJellyfinItem(item));
      });

      function convertPlayedItem(item: JellyfinItem): WatchedItem[] {
        const watchedAt = getWatchedAt(item);
        if (item.Type === 'Movie') {
          return [{ title: convertJellyfinItem(item), episode: null, watchedAt }];
        }
        const title = seriesById.get(item.SeriesId);
        return title ? listEpisodes(item).map((episode) => ({ title, episode, watchedAt })) : [];
      }

      const itemsByPage: WatchedItem[][] = [];
      await readItems(['Movie', 'Episode'], { userId, isPlayed: true }, ({ rows }) => {
        itemsByPage.push(rows.filter((item) => item.UserData?.Played).flatMap(convertPlayedItem));
      });
      return itemsByPage.flat();
    },
  };
}
