import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  listCatalogueUpcomingRoute,
  type TitleKey,
  type TitleSummary,
} from '@tracker/core/catalogue';
import { HOUR_MS } from '@tracker/core/common';
import {
  listPopularFallbackRoute,
  listSuggestionsRoute,
  refreshSuggestionsRoute,
  setSuggestionDismissedRoute,
  type Suggestion,
} from '@tracker/core/discover';
import { useApi } from '../../../platform/api-context.ts';
import { useProfile } from '../../account/index.ts';
import { FRIEND_DATA_KEY } from '../../friends/index.ts';

const SUGGESTIONS_KEY = [FRIEND_DATA_KEY, 'suggestions'];
const POPULAR_KEY = ['popular-fallback'];
const UPCOMING_KEY = ['upcoming'];

export function useSuggestions(): UseQueryResult<Suggestion[]> {
  const api = useApi();
  return useQuery({
    queryKey: SUGGESTIONS_KEY,
    queryFn: async () => (await api.callRoute(listSuggestionsRoute, {})).suggestions,
    refetchOnMount: false,
  });
}

export function usePopularFallback(): UseQueryResult<TitleSummary[]> {
  const api = useApi();
  const { favourite_genres: genres } = useProfile();
  return useQuery({
    queryKey: [...POPULAR_KEY, genres],
    queryFn: async () => (await api.callRoute(listPopularFallbackRoute, {})).titles,
  });
}

export function useRegionalReleases(): UseQueryResult<TitleSummary[]> {
  const api = useApi();
  const { favourite_genres: genres, region } = useProfile();
  const query = { genres: genres.join(','), region };
  return useQuery({
    queryKey: [...UPCOMING_KEY, query],
    queryFn: async () => (await api.callRoute(listCatalogueUpcomingRoute, { query })).results,
    staleTime: HOUR_MS,
    enabled: genres.length > 0,
  });
}

export function useSetSuggestionDismissed(): UseMutationResult<
  unknown,
  Error,
  { titleKey: TitleKey; isDismissed: boolean }
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations in one scope run in order, so an Undo cannot overtake its dismissal.
    scope: { id: 'suggestion-dismissal' },
    mutationFn: ({ titleKey, isDismissed }) =>
      api.callRoute(setSuggestionDismissedRoute, {
        params: { title_key: titleKey },
        body: { is_dismissed: isDismissed },
      }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SUGGESTIONS_KEY }),
  });
}

/** For pull-to-refresh. The returned function makes the server recompute the suggestions. */
export function useRefreshDiscover(): () => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async () => {
    await api.callRoute(refreshSuggestionsRoute, {});
    await Promise.all(
      [SUGGESTIONS_KEY, POPULAR_KEY, UPCOMING_KEY].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
  };
}
