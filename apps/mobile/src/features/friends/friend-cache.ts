import type { InvalidateOptions, QueryClient } from '@tanstack/react-query';
import type { RouteReply } from '@tracker/core/common';
import { listFriendsRoute, type Person } from '@tracker/core/friends';
import { differenceBy } from 'es-toolkit';
import type { ApiClient } from '../../platform/api-client.ts';

/**
 * Start the key of every query that holds other members' data with this. Such a query is refetched
 * when the inbox version changes, and its data is discarded when a friendship ends.
 */
export const FRIEND_DATA_KEY = 'friend-data';
export const FRIEND_LIST_KEY = 'friend-list';

type FriendList = RouteReply<typeof listFriendsRoute>;

function listCachedFriends(queryClient: QueryClient): FriendList['friends'] {
  return queryClient.getQueryData<FriendList>([FRIEND_LIST_KEY])?.friends ?? [];
}

/** Discards all friend data if the reply lacks a friend whom the cached list has. */
export async function fetchFriendList(
  api: ApiClient,
  queryClient: QueryClient,
): Promise<FriendList> {
  const friendList = await api.callRoute(listFriendsRoute, {});
  const cachedFriends = listCachedFriends(queryClient);
  if (differenceBy(cachedFriends, friendList.friends, ({ id }) => id).length > 0) {
    // Invalidating is not enough: an inactive query, or one whose refetch fails, keeps its data.
    void queryClient.resetQueries({ queryKey: [FRIEND_DATA_KEY] });
  }
  return friendList;
}

export function findCachedFriend(queryClient: QueryClient, memberId: string): Person | undefined {
  const friend = listCachedFriends(queryClient).find(({ id }) => id === memberId);
  return friend && { ...friend, relationship: { kind: 'friend' } };
}

export async function refreshFriendData(
  queryClient: QueryClient,
  options?: InvalidateOptions,
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: [FRIEND_LIST_KEY] }, options),
    queryClient.invalidateQueries({ queryKey: [FRIEND_DATA_KEY] }, options),
  ]);
}
