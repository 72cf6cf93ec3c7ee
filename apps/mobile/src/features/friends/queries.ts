import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PublicMember } from '@tracker/core/account';
import type { TitleKey } from '@tracker/core/catalogue';
import type { RouteReply } from '@tracker/core/common';
import {
  getFriendProfileRoute,
  getPersonRoute,
  getTitlesInCommonRoute,
  listBlockedMembersRoute,
  listFeedRoute,
  listFriendActivityRoute,
  listFriendEntriesRoute,
  listFriendRatingsRoute,
  listFriendsRoute,
  searchPeopleRoute,
  type FeedCard,
  type FriendEntry,
  type FriendProfile,
  type FriendRating,
  type Page,
  type Person,
  type TitlesInCommon,
} from '@tracker/core/friends';
import { useApi } from '../../platform/api-context.ts';
import {
  fetchFriendList,
  findCachedFriend,
  FRIEND_DATA_KEY,
  FRIEND_LIST_KEY,
  refreshFriendData,
} from './friend-cache.ts';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: string[],
  fetchPage: (query: { cursor?: string }) => Promise<Page<Item>>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.next_cursor,
    select: flattenPages<Item>,
  });
}

/** For pull-to-refresh. The returned function rejects when a query fails. */
export function useRefreshFriendData(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => refreshFriendData(queryClient, { throwOnError: true });
}

export function useFriendList(): UseQueryResult<RouteReply<typeof listFriendsRoute>> {
  const api = useApi();
  return useQuery({
    queryKey: [FRIEND_LIST_KEY],
    queryFn: ({ client }) => fetchFriendList(api, client),
  });
}

export function useReceivedRequestCount(): number {
  return useFriendList().data?.received_requests.length ?? 0;
}

export function usePeopleSearch(query: string): UseQueryResult<Person[]> {
  const api = useApi();
  return useQuery({
    queryKey: [FRIEND_DATA_KEY, 'search', query],
    queryFn: async () => (await api.callRoute(searchPeopleRoute, { query: { query } })).people,
  });
}

/** A member on the cached friend list counts as a friend until the reply arrives. */
export function usePerson(handleOrId: string): UseQueryResult<Person> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [FRIEND_DATA_KEY, 'person', handleOrId],
    queryFn: () => api.callRoute(getPersonRoute, { params: { handle_or_id: handleOrId } }),
    placeholderData: () => findCachedFriend(queryClient, handleOrId),
  });
}

export function useBlockedMembers(): UseQueryResult<PublicMember[]> {
  const api = useApi();
  return useQuery({
    queryKey: [FRIEND_DATA_KEY, 'blocked'],
    queryFn: async () => (await api.callRoute(listBlockedMembersRoute, {})).members,
  });
}

export function useFriendProfile(friendId: string): UseQueryResult<FriendProfile> {
  const api = useApi();
  return useQuery({
    queryKey: [FRIEND_DATA_KEY, 'profile', friendId],
    queryFn: () => api.callRoute(getFriendProfileRoute, { params: { member_id: friendId } }),
  });
}

export function useTitlesInCommon(friendId: string): UseQueryResult<TitlesInCommon> {
  const api = useApi();
  return useQuery({
    queryKey: [FRIEND_DATA_KEY, 'in-common', friendId],
    queryFn: () => api.callRoute(getTitlesInCommonRoute, { params: { member_id: friendId } }),
  });
}

export function useFriendActivity(friendId: string): PagedQuery<FeedCard> {
  const api = useApi();
  return usePagedQuery([FRIEND_DATA_KEY, 'activity', friendId], (query) =>
    api.callRoute(listFriendActivityRoute, { params: { member_id: friendId }, query }),
  );
}

export function useFriendRatings(friendId: string): PagedQuery<FriendRating> {
  const api = useApi();
  return usePagedQuery([FRIEND_DATA_KEY, 'ratings', friendId], (query) =>
    api.callRoute(listFriendRatingsRoute, { params: { member_id: friendId }, query }),
  );
}

export function useFeed(): PagedQuery<FeedCard> {
  const api = useApi();
  return usePagedQuery([FRIEND_DATA_KEY, 'feed'], (query) =>
    api.callRoute(listFeedRoute, { query }),
  );
}

export function useFriendEntries(titleKey: TitleKey): UseQueryResult<FriendEntry[]> {
  const api = useApi();
  const params = { title_key: titleKey };
  return useQuery({
    queryKey: [FRIEND_DATA_KEY, 'entries', titleKey],
    queryFn: async () => (await api.callRoute(listFriendEntriesRoute, { params })).entries,
  });
}
