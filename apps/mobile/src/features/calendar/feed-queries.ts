import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createCalendarFeedRoute,
  getCalendarFeedStatusRoute,
  revokeCalendarFeedRoute,
} from '@tracker/core/calendar';
import type { RouteReply } from '@tracker/core/common';
import { useApi } from '../../platform/api-context.ts';
import { showErrorToast } from '../../ui/index.ts';

const FEED_STATUS_KEY = ['calendar-feed'];

export type FeedChange = 'create' | 'revoke';

type FeedStatus = RouteReply<typeof getCalendarFeedStatusRoute>;
type ChangedFeed = FeedStatus & { url?: string };

export function useFeedStatus(): UseQueryResult<FeedStatus> {
  const api = useApi();
  return useQuery({
    queryKey: FEED_STATUS_KEY,
    queryFn: () => api.callRoute(getCalendarFeedStatusRoute, {}),
    // A cached status could offer to create an address when another device already has one.
    gcTime: 0,
  });
}

/** After `create`, `data.url` holds the address, which the server cannot return again. */
export function useChangeFeed(): UseMutationResult<ChangedFeed, Error, FeedChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(change: FeedChange): Promise<ChangedFeed> {
      if (change === 'create') return api.callRoute(createCalendarFeedRoute, {});
      await api.callRoute(revokeCalendarFeedRoute, {});
      return { created_at: null };
    },
    async onSuccess({ created_at }) {
      await queryClient.cancelQueries({ queryKey: FEED_STATUS_KEY });
      queryClient.setQueryData<FeedStatus>(FEED_STATUS_KEY, { created_at });
    },
    onError: (error) => showErrorToast(error),
  });
}
