import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  getOffersRoute,
  getSeasonRoute,
  getSourceId,
  getTitleDetailsRoute,
  getTitleType,
  listStreamingServicesRoute,
  type EpisodeDetails,
  type StreamingService,
  type TitleDetails,
  type TitleKey,
  type TitleOffers,
} from '@tracker/core/catalogue';
import { useCallback } from 'react';
import type { ApiClient } from '../../platform/api-client.ts';
import { useApi } from '../../platform/api-context.ts';

function fetchTitleDetails(api: ApiClient, titleKey: TitleKey): Promise<TitleDetails> {
  const params = { type: getTitleType(titleKey), id: getSourceId(titleKey) };
  return api.callRoute(getTitleDetailsRoute, { params });
}

export function useTitleDetails(titleKey: TitleKey): UseQueryResult<TitleDetails> {
  const api = useApi();
  return useQuery({
    queryKey: ['catalogue', 'details', titleKey],
    queryFn: () => fetchTitleDetails(api, titleKey),
    retry: false,
  });
}

/** Returns a function that fetches a title's details, for use in an event handler. */
export function useFetchTitleDetails(): (titleKey: TitleKey) => Promise<TitleDetails> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCallback(
    (titleKey) =>
      queryClient.fetchQuery({
        queryKey: ['catalogue', 'details', titleKey],
        queryFn: () => fetchTitleDetails(api, titleKey),
      }),
    [api, queryClient],
  );
}

export function useSeason(titleKey: TitleKey, season: number): UseQueryResult<EpisodeDetails[]> {
  const api = useApi();
  const params = { id: getSourceId(titleKey), n: season };
  return useQuery({
    queryKey: ['catalogue', 'season', titleKey, season],
    queryFn: async () => (await api.callRoute(getSeasonRoute, { params })).episodes,
    retry: false,
  });
}

export function useOffers(titleKey: TitleKey, region: string): UseQueryResult<TitleOffers> {
  const api = useApi();
  const type = getTitleType(titleKey);
  return useQuery({
    queryKey: ['catalogue', 'offers', titleKey, region],
    queryFn: async (): Promise<TitleOffers> => {
      if (type === 'book') return { providers: [], link: null };
      const params = { type, id: getSourceId(titleKey) };
      return api.callRoute(getOffersRoute, { params, query: { region } });
    },
    retry: false,
  });
}

export function useStreamingServices(region: string): UseQueryResult<StreamingService[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['catalogue', 'services', region],
    queryFn: async () =>
      (await api.callRoute(listStreamingServicesRoute, { query: { region } })).services,
    retry: false,
  });
}
