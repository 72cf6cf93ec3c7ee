import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { RouteReply } from '@tracker/core/common';
import {
  getWatchedStateRoute,
  setWatchedStateRoute,
  type WatchedStateSettings,
} from '@tracker/core/transfer';
import { useApi } from '../../../platform/api-context.ts';
import { IMPORTS_KEY, useInvalidateImports } from '../queries.ts';

export function useWatchedState(
  linkId: string,
): UseQueryResult<RouteReply<typeof getWatchedStateRoute>> {
  const api = useApi();
  return useQuery({
    queryKey: [IMPORTS_KEY, 'watched-state', linkId],
    queryFn: () => api.callRoute(getWatchedStateRoute, { params: { id: linkId } }),
  });
}

export function useSetWatchedState(
  linkId: string,
): UseMutationResult<unknown, Error, WatchedStateSettings> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => api.callRoute(setWatchedStateRoute, { params: { id: linkId }, body }),
    onSuccess: useInvalidateImports(),
  });
}
