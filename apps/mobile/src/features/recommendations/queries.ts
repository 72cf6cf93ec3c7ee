import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { TitleKey } from '@tracker/core/catalogue';
import type { RouteInput } from '@tracker/core/common';
import {
  countUnseenRecommendationsRoute,
  getTitleRecommendationsRoute,
  listReceivedRecommendationsRoute,
  listSentRecommendationsRoute,
  markRecommendationsSeenRoute,
  sendRecommendationRoute,
  setRecommendationDismissedRoute,
  type ReceivedRecommendation,
  type SendResult,
  type SentRecommendation,
} from '@tracker/core/recommendations';
import { useApi } from '../../platform/api-context.ts';
import { showErrorToast } from '../../ui/index.ts';
import { FRIEND_DATA_KEY, usePagedQuery, type PagedQuery } from '../friends/index.ts';

const QUERY_KEY = [FRIEND_DATA_KEY, 'recommendations'];
const DISMISSAL_KEY = 'recommendation-dismissal';

type SendRequest = RouteInput<typeof sendRecommendationRoute>['body'];

interface Dismissal {
  id: string;
  isDismissed: boolean;
}

function useRefreshRecommendations(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

export function useReceivedRecommendations(): PagedQuery<ReceivedRecommendation> {
  const api = useApi();
  return usePagedQuery([...QUERY_KEY, 'received'], (query) =>
    api.callRoute(listReceivedRecommendationsRoute, { query }),
  );
}

export function useSentRecommendations(): PagedQuery<SentRecommendation> {
  const api = useApi();
  return usePagedQuery([...QUERY_KEY, 'sent'], (query) =>
    api.callRoute(listSentRecommendationsRoute, { query }),
  );
}

export function useUnseenRecommendationCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...QUERY_KEY, 'unseen-count'],
    queryFn: () => api.callRoute(countUnseenRecommendationsRoute, {}),
  });
  return data?.unseen_count ?? 0;
}

export function useTitleRecommendations(
  titleKey: TitleKey,
): UseQueryResult<Omit<ReceivedRecommendation, 'title'>[]> {
  const api = useApi();
  const params = { title_key: titleKey };
  return useQuery({
    queryKey: [...QUERY_KEY, 'title', titleKey],
    queryFn: async () => (await api.callRoute(getTitleRecommendationsRoute, { params })).received,
  });
}

export function useSendRecommendation(): UseMutationResult<SendResult[], Error, SendRequest> {
  const api = useApi();
  const refreshRecommendations = useRefreshRecommendations();
  return useMutation({
    mutationFn: async (body) => (await api.callRoute(sendRecommendationRoute, { body })).results,
    onSuccess: () => void refreshRecommendations(),
  });
}

export function useMarkSeen(): UseMutationResult<unknown, Error, string[]> {
  const api = useApi();
  return useMutation({
    mutationFn: (ids) => api.callRoute(markRecommendationsSeenRoute, { body: { ids } }),
    onSuccess: useRefreshRecommendations(),
  });
}

export function useSetRecommendationDismissed(): UseMutationResult<unknown, Error, Dismissal> {
  const api = useApi();
  return useMutation({
    mutationKey: [DISMISSAL_KEY],
    // Mutations in one scope run in order, so Undo cannot overtake its dismissal.
    scope: { id: DISMISSAL_KEY },
    mutationFn: ({ id, isDismissed }) =>
      api.callRoute(setRecommendationDismissedRoute, {
        params: { id },
        body: { is_dismissed: isDismissed },
      }),
    onError: (error) => showErrorToast(error),
    onSuccess: useRefreshRecommendations(),
  });
}

/** The ids whose dismissal the server has not confirmed yet. The inbox hides them meanwhile. */
export function usePendingDismissalIds(): string[] {
  const dismissals = useMutationState({
    filters: { mutationKey: [DISMISSAL_KEY], status: 'pending' },
    select: ({ state }) => state.variables as Dismissal,
  });
  return dismissals.filter(({ isDismissed }) => isDismissed).map(({ id }) => id);
}
