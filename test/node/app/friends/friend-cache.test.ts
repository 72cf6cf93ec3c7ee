import { QueryClient } from '@tanstack/react-query';
import { getFriendProfileRoute } from '@tracker/core/friends';
import { afterAll, expect, test } from 'vitest';
import {
  fetchFriendList,
  FRIEND_DATA_KEY,
  FRIEND_LIST_KEY,
} from '../../../../apps/mobile/src/features/friends/friend-cache.ts';
import {
  blockMember,
  createFriendship,
  createMemberInput,
  removeFriend,
} from '../../../support/friends.ts';
import { startTestServer } from '../../../support/test-server.ts';

const FRIEND_NAME = 'Cached Friend';

const server = await startTestServer();
afterAll(() => server.stop());

/** A cache that holds a friend's profile in a query that no screen is showing. */
async function createFilledCache() {
  const viewer = await server.createMember();
  const friend = await server.createMember({ display_name: FRIEND_NAME });
  await createFriendship(viewer, friend);
  const queryClient = new QueryClient();
  const refetchFriendList = () =>
    queryClient.fetchQuery({
      queryKey: [FRIEND_LIST_KEY],
      queryFn: () => fetchFriendList(viewer.api, queryClient),
    });
  await refetchFriendList();
  await queryClient.fetchQuery({
    queryKey: [FRIEND_DATA_KEY, 'profile', friend.id],
    queryFn: () => viewer.api.callRoute(getFriendProfileRoute, createMemberInput(friend)),
  });
  const serializeCache = () => JSON.stringify(queryClient.getQueriesData({}));
  return { viewer, friend, refetchFriendList, serializeCache };
}

test("a friend's data stays cached while the friendship lasts", async () => {
  const { refetchFriendList, serializeCache } = await createFilledCache();
  await refetchFriendList();
  expect(serializeCache()).toContain(FRIEND_NAME);
  expect(serializeCache()).toContain('finished_counts');
});

test.each([
  ['unfriends', removeFriend],
  ['blocks', blockMember],
])(
  "a member's data leaves the cache when that member %s the viewer",
  async (_name, endFriendship) => {
    const { viewer, friend, refetchFriendList, serializeCache } = await createFilledCache();
    await endFriendship(friend, viewer);
    await refetchFriendList();
    expect(serializeCache()).not.toContain(FRIEND_NAME);
  },
);
