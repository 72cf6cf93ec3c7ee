import {
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listRegionalDatesRoute, type RegionalDates } from '@tracker/core/calendar';
import {
  getOffersRoute,
  getSeasonRoute,
  getSourceId,
  getTitleDetailsRoute,
  getTitleType,
  listCataloguePopularRoute,
  listStreamingServicesRoute,
  searchTitlesRoute,
  type EpisodeDetails,
  type SearchResults,
  type SearchType,
  type StreamingService,
  type TitleDetails,
  type TitleKey,
  type TitleOffers,
} from '@tracker/core/catalogue';
import { MINUTE_MS } from '@tracker/core/common';
import { useCallback } from 'react';
import type { ApiClient } from '../../platform/api-client.ts';
import { useApi } from '../../platform/api-context.ts';
import { useProfile } from '../account/index.ts';
import { getCatalogueCache } from './device-cache.ts';

const STALE_TIME_MS = 5 * MINUTE_MS;

/** A query that shows the device's copy while it fetches, and falls back on that copy. */
function createPersistedQuery<Value>(
  userId: string,
  keyParts: (string | number)[],
  fetchValue: () => Promise<Value>,
): FetchQueryOptions<Value> {
  const cache = getCatalogueCache(userId);
  const cacheKey = keyParts.join('/');
  return {
    queryKey: ['catalogue', ...keyParts],
    staleTime: STALE_TIME_MS,
    async queryFn({ client, queryKey }) {
      const savedValue = await cache.readValue<Value>(cacheKey);
      if (client.getQueryData(queryKey) === undefined) client.setQueryData(queryKey, savedValue);
      try {
        const value = await fetchValue();
        void cache.writeValue(cacheKey, value);
        return value;
      } catch (error) {
        if (savedValue === undefined) throw error;
        return savedValue;
      }
    },
  };
}

function createDetailsQuery(
  api: ApiClient,
  userId: string,
  titleKey: TitleKey,
): FetchQueryOptions<TitleDetails> {
  const params = { type: getTitleType(titleKey), id: getSourceId(titleKey) };
  return createPersistedQuery(userId, ['details', titleKey], () =>
    api.callRoute(getTitleDetailsRoute, { params }),
  );
}

export function useTitleDetails(titleKey: TitleKey): UseQueryResult<TitleDetails> {
  return useQuery(createDetailsQuery(useApi(), useProfile().id, titleKey));
}

/** Returns a function that fetches a title's details, for use in an event handler. */
export function useFetchTitleDetails(): (titleKey: TitleKey) => Promise<TitleDetails> {
  const api = useApi();
  const userId = useProfile().id;
  const queryClient = useQueryClient();
  return useCallback(
    (titleKey) => queryClient.fetchQuery(createDetailsQuery(api, userId, titleKey)),
    [api, userId, queryClient],
  );
}

export function useSeason(titleKey: TitleKey, season: number): UseQueryResult<EpisodeDetails[]> {
  const api = useApi();
  return useQuery(
    createPersistedQuery(useProfile().id, ['season', titleKey, season], async () => {
      const params = { id: getSourceId(titleKey), n: season };
      return (await api.callRoute(getSeasonRoute, { params })).episodes;
    }),
  );
}

/** A book has no offers. */
export function useOffers(titleKey: TitleKey, region: string): UseQueryResult<TitleOffers> {
  const api = useApi();
  return useQuery(
    createPersistedQuery<TitleOffers>(useProfile().id, ['offers', titleKey, region], async () => {
      const type = getTitleType(titleKey);
      if (type === 'book') return { providers: [], link: null };
      const params = { type, id: getSourceId(titleKey) };
      return api.callRoute(getOffersRoute, { params, query: { region } });
    }),
  );
}

export function useStreamingServices(region: string): UseQueryResult<StreamingService[]> {
  const api = useApi();
  return useQuery(
    createPersistedQuery(useProfile().id, ['services', region], async () => {
      return (await api.callRoute(listStreamingServicesRoute, { query: { region } })).services;
    }),
  );
}

/** The dates of watchlisted films in the member's region. Undefined while they are unknown. */
export function useRegionalDates(): RegionalDates | undefined {
  const api = useApi();
  const { id, region } = useProfile();
  const query = createPersistedQuery(id, ['regional-dates', region], async () => {
    return (await api.callRoute(listRegionalDatesRoute, {})).regional_dates;
  });
  // The reply depends on the watchlist, so each screen that opens fetches it again.
  return useQuery({ ...query, staleTime: 0 }).data;
}

/** Results that lack a type are fetched again the next time they are shown. */
function getResultsStaleTime(results: SearchResults | undefined): number {
  return results?.unavailable_types.length === 0 ? STALE_TIME_MS : 0;
}

/** Each search has its own query key, so a slow reply cannot replace a newer one. */
export function useTitleSearch(query: string, type: SearchType): UseQueryResult<SearchResults> {
  const api = useApi();
  return useQuery({
    queryKey: ['catalogue', 'search', type, query],
    queryFn: ({ signal }) =>
      api.callRoute(searchTitlesRoute, { query: { query, type } }, { signal }),
    staleTime: ({ state }) => getResultsStaleTime(state.data),
  });
}

export function usePopularTitles(type: SearchType): UseQueryResult<SearchResults> {
  const api = useApi();
  return useQuery({
    queryKey: ['catalogue', 'popular', type],
    queryFn: () => api.callRoute(listCataloguePopularRoute, { query: { type } }),
    staleTime: ({ state }) => getResultsStaleTime(state.data),
  });
}
