import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { Page } from '@tracker/core/friends';
import {
  countUnreadNotificationsRoute,
  listNotificationsRoute,
  markAllNotificationsReadRoute,
  markNotificationReadRoute,
  type Notification,
} from '@tracker/core/notifications';
import { useApi } from '../../platform/api-context.ts';
import { showErrorToast } from '../../ui/index.ts';
import { FRIEND_DATA_KEY, usePagedQuery, type PagedQuery } from '../friends/index.ts';

const NOTIFICATIONS_KEY = [FRIEND_DATA_KEY, 'notifications'];
const LIST_KEY = [...NOTIFICATIONS_KEY, 'list'];
const UNREAD_COUNT_KEY = [...NOTIFICATIONS_KEY, 'unread-count'];

type CachedList = InfiniteData<Page<Notification>>;

export function useNotifications(): PagedQuery<Notification> {
  const api = useApi();
  return usePagedQuery(LIST_KEY, (query) => api.callRoute(listNotificationsRoute, { query }));
}

export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: () => api.callRoute(countUnreadNotificationsRoute, {}),
  });
  return data?.unread_count ?? 0;
}

/** Returns the list as it was before the change. */
function markCachedRead(
  queryClient: QueryClient,
  isAffected: (notification: Notification) => boolean,
): CachedList | undefined {
  const list = queryClient.getQueryData<CachedList>(LIST_KEY);
  if (!list) return undefined;
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (isAffected(item) ? { ...item, read: true } : item)),
  }));
  queryClient.setQueryData<CachedList>(LIST_KEY, { ...list, pages });
  return list;
}

/** A failure shows no message: the notification's screen has opened, and the row stays unread. */
export function useMarkRead(): (id: string) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.callRoute(markNotificationReadRoute, { params: { id } }),
    onMutate: (id) => markCachedRead(queryClient, (item) => item.id === id),
    onError: (_error, _id, previousList) => queryClient.setQueryData(LIST_KEY, previousList),
    onSettled: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  }).mutate;
}

export function useMarkAllRead(): (createdUntil: number) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (createdUntil: number) =>
      api.callRoute(markAllNotificationsReadRoute, { body: { created_until: createdUntil } }),
    onMutate: () => markCachedRead(queryClient, () => true),
    onError(error, _createdUntil, previousList) {
      queryClient.setQueryData(LIST_KEY, previousList);
      showErrorToast(error);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  }).mutate;
}
