import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { TitleKey } from '@tracker/core/catalogue';
import { getBackoffDelayMs, MINUTE_MS, type Backoff, type RouteReply } from '@tracker/core/common';
import {
  listHeldTitlesRoute,
  listServerLinksRoute,
  listTitleHoldingsRoute,
  type ServerLink,
  type TitleHolding,
} from '@tracker/core/media-servers';
import type { ApiClient } from '../../platform/api-client.ts';
import { useApi } from '../../platform/api-context.ts';

const LINKS_KEY = ['media-servers', 'links'];
export const HELD_TITLES_KEY = ['media-servers', 'held-titles'];

const SYNC_POLL_INTERVAL_MS = 5_000;
const HELD_TITLES_STALE_TIME_MS = 10 * MINUTE_MS;
const HELD_TITLES_TIMEOUT_MS = 30_000;
const PENDING_MATCH_BACKOFF: Backoff = {
  firstDelayMs: 2_000,
  maxDelayMs: HELD_TITLES_STALE_TIME_MS,
};

async function fetchLinks(api: ApiClient): Promise<ServerLink[]> {
  return (await api.callRoute(listServerLinksRoute, {})).links;
}

/** Replaces any read that is in flight, since it may predate a write. */
export async function refetchServerLinks(
  queryClient: QueryClient,
  api: ApiClient,
): Promise<ServerLink[]> {
  const links = await fetchLinks(api);
  await queryClient.cancelQueries({ queryKey: LINKS_KEY });
  queryClient.setQueryData(LINKS_KEY, links);
  return links;
}

export function useServerLinks(): UseQueryResult<ServerLink[]> {
  const api = useApi();
  return useQuery({
    queryKey: LINKS_KEY,
    queryFn: () => fetchLinks(api),
    staleTime: MINUTE_MS,
    refetchInterval: ({ state }) =>
      state.data?.some((link) => link.status === 'syncing') ? SYNC_POLL_INTERVAL_MS : false,
  });
}

/**
 * Changes whenever the items of any link change, so it belongs in the key of each query on them.
 * Empty when no link has items, and undefined until the links are known.
 */
function useItemsVersion(): string | undefined {
  return useServerLinks()
    .data?.filter((link) => link.last_sync !== null)
    .map((link) => `${link.id}:${link.last_sync}`)
    .join();
}

export function useHeldTitlesQuery(): UseQueryResult<RouteReply<typeof listHeldTitlesRoute>> {
  const api = useApi();
  const itemsVersion = useItemsVersion();
  return useQuery({
    queryKey: [...HELD_TITLES_KEY, itemsVersion],
    async queryFn({ signal }) {
      if (itemsVersion === '') return { title_keys: [], has_pending_matches: false };
      const options = { signal, timeoutMs: HELD_TITLES_TIMEOUT_MS };
      return api.callRoute(listHeldTitlesRoute, {}, options);
    },
    enabled: itemsVersion !== undefined,
    staleTime: HELD_TITLES_STALE_TIME_MS,
    refetchInterval: ({ state }) =>
      state.data?.has_pending_matches
        ? getBackoffDelayMs(PENDING_MATCH_BACKOFF, state.dataUpdateCount + state.errorUpdateCount)
        : false,
    gcTime: 0,
  });
}

export function useTitleHoldings(
  titleKey: TitleKey,
  isEnabled: boolean,
): UseQueryResult<TitleHolding[]> {
  const api = useApi();
  const params = { title_key: titleKey };
  return useQuery({
    queryKey: ['media-servers', 'holdings', titleKey, useItemsVersion()],
    queryFn: async () => (await api.callRoute(listTitleHoldingsRoute, { params })).holdings,
    enabled: isEnabled,
    gcTime: 0,
  });
}
