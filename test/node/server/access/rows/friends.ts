import {
  acceptFriendRequestRoute,
  blockMemberRoute,
  cancelFriendRequestRoute,
  createReportRoute,
  declineFriendRequestRoute,
  getFriendProfileRoute,
  getPersonRoute,
  getTitlesInCommonRoute,
  listBlockedMembersRoute,
  listFeedRoute,
  listFriendActivityRoute,
  listFriendEntriesRoute,
  listFriendRatingsRoute,
  listFriendsRoute,
  removeFriendRoute,
  searchPeopleRoute,
  sendFriendRequestRoute,
  unblockMemberRoute,
} from '@tracker/core/friends';
import { createMemberInput } from '../../../../support/friends.ts';
import { ANY_MEMBER, defineAccessRow, FRIEND_ONLY, NOBODY, type AccessRow } from '../access-row.ts';
import {
  FRIENDS_ONLY_TEXTS,
  PRIVATE_TITLE_KEY,
  SHARED_TITLE_KEY,
  type Scenario,
} from '../scenario.ts';

const getInput = ({ owner }: Scenario) => createMemberInput(owner);
const revealToFriend = (text: string): AccessRow['reveals'] => ({ text, to: ['friend'] });
const ANY_OTHER_VISIBLE_MEMBER = { ...ANY_MEMBER, blocked: 404, owner: 400 };

function defineReportRow(titleKey: string | undefined, statuses: AccessRow['statuses']) {
  return defineAccessRow({
    route: createReportRoute,
    statuses,
    getInput: ({ owner }) => ({
      body: { member_id: owner.id, title_key: titleKey, reason: 'spam' as const },
    }),
  });
}

export const rows = [
  defineAccessRow({
    route: searchPeopleRoute,
    statuses: ANY_MEMBER,
    getInput: ({ owner }) => ({ query: { query: owner.handle } }),
  }),
  ...(['handle', 'id'] as const).map((field) =>
    defineAccessRow({
      route: getPersonRoute,
      statuses: { ...ANY_MEMBER, blocked: 404 },
      getInput: ({ owner }) => ({ params: { handle_or_id: owner[field] } }),
    }),
  ),
  defineAccessRow({
    route: listFriendsRoute,
    statuses: ANY_MEMBER,
    reveals: revealToFriend(FRIENDS_ONLY_TEXTS.displayName),
  }),
  defineAccessRow({
    route: sendFriendRequestRoute,
    statuses: { ...ANY_OTHER_VISIBLE_MEMBER, declined: 409 },
    getInput,
  }),
  defineAccessRow({
    route: cancelFriendRequestRoute,
    statuses: { ...NOBODY, pending: 200 },
    getInput,
  }),
  // The owner has sent no request, so nobody has one to answer.
  defineAccessRow({ route: acceptFriendRequestRoute, statuses: NOBODY, getInput }),
  defineAccessRow({ route: declineFriendRequestRoute, statuses: NOBODY, getInput }),
  defineAccessRow({ route: removeFriendRoute, statuses: FRIEND_ONLY, getInput }),
  defineAccessRow({
    route: listBlockedMembersRoute,
    statuses: ANY_MEMBER,
    reveals: { text: '"handle"', to: ['owner'] },
  }),
  defineAccessRow({ route: blockMemberRoute, statuses: ANY_OTHER_VISIBLE_MEMBER, getInput }),
  defineAccessRow({ route: unblockMemberRoute, statuses: ANY_MEMBER, getInput }),
  defineReportRow(undefined, ANY_OTHER_VISIBLE_MEMBER),
  defineReportRow(SHARED_TITLE_KEY, { ...FRIEND_ONLY, owner: 400 }),
  defineReportRow(PRIVATE_TITLE_KEY, { ...NOBODY, owner: 400 }),
  defineAccessRow({
    route: getFriendProfileRoute,
    statuses: FRIEND_ONLY,
    getInput,
    reveals: revealToFriend(SHARED_TITLE_KEY),
  }),
  defineAccessRow({
    route: getTitlesInCommonRoute,
    statuses: FRIEND_ONLY,
    getInput,
    reveals: revealToFriend(SHARED_TITLE_KEY),
  }),
  defineAccessRow({
    route: listFriendActivityRoute,
    statuses: FRIEND_ONLY,
    getInput: (scenario) => ({ ...getInput(scenario), query: {} }),
    reveals: revealToFriend(FRIENDS_ONLY_TEXTS.review),
  }),
  defineAccessRow({
    route: listFriendRatingsRoute,
    statuses: FRIEND_ONLY,
    getInput: (scenario) => ({ ...getInput(scenario), query: {} }),
    reveals: revealToFriend(FRIENDS_ONLY_TEXTS.review),
  }),
  defineAccessRow({
    route: listFeedRoute,
    statuses: ANY_MEMBER,
    reveals: revealToFriend(FRIENDS_ONLY_TEXTS.review),
  }),
  defineAccessRow({
    route: listFriendEntriesRoute,
    statuses: ANY_MEMBER,
    getInput: () => ({ params: { title_key: SHARED_TITLE_KEY } }),
    reveals: revealToFriend(FRIENDS_ONLY_TEXTS.review),
  }),
  defineAccessRow({
    route: listFriendEntriesRoute,
    statuses: ANY_MEMBER,
    getInput: () => ({ params: { title_key: PRIVATE_TITLE_KEY } }),
    reveals: { text: FRIENDS_ONLY_TEXTS.displayName, to: [] },
  }),
];
