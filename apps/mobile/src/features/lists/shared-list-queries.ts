import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TitleSummary } from '@tracker/core/catalogue';
import {
  listSharedListsRoute,
  listSharedListTitlesRoute,
  type SharedList,
} from '@tracker/core/lists';
import { useApi } from '../../platform/api-context.ts';
import { FRIEND_DATA_KEY, usePagedQuery, type PagedQuery } from '../friends/index.ts';

export function useSharedLists(friendId: string): UseQueryResult<SharedList[]> {
  const api = useApi();
  const params = { member_id: friendId };
  return useQuery({
    queryKey: [FRIEND_DATA_KEY, 'lists', friendId],
    queryFn: async () => (await api.callRoute(listSharedListsRoute, { params })).lists,
  });
}

export function useSharedListTitles(friendId: string, listId: string): PagedQuery<TitleSummary> {
  const api = useApi();
  const params = { member_id: friendId, list_id: listId };
  return usePagedQuery([FRIEND_DATA_KEY, 'list-titles', friendId, listId], (query) =>
    api.callRoute(listSharedListTitlesRoute, { params, query }),
  );
}
