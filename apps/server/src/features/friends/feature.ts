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
import { requireFriend } from '../../platform/access.ts';
import type { Router } from '../../platform/http/router.ts';
import type { Mailer } from '../../platform/mailer.ts';
import type { Feature, Platform } from '../../platform/platform.ts';
import { blockMember, listBlockedMembers, unblockMember } from './blocks.ts';
import { listFeed, listFriendActivity } from './feed.ts';
import { listFriendEntries, listFriendRatings } from './friend-entries.ts';
import { getFriendProfile, getTitlesInCommon } from './friend-profile.ts';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  removeFriend,
  sendFriendRequest,
} from './friend-requests.ts';
import { getPerson, listFriends, listPendingRequests, searchPeople } from './people.ts';
import { createMailReportHandler, createReport } from './reports.ts';

interface FriendsParts {
  mailer: Mailer;
  operatorEmail: string;
  publicUrl: string;
}

const PAIR_CHANGES = [
  [acceptFriendRequestRoute, acceptFriendRequest],
  [declineFriendRequestRoute, declineFriendRequest],
  [cancelFriendRequestRoute, cancelFriendRequest],
  [removeFriendRoute, removeFriend],
  [blockMemberRoute, blockMember],
  [unblockMemberRoute, unblockMember],
] as const;

function registerRelationshipRoutes(router: Router, platform: Platform, publicUrl: string): void {
  const { db } = platform;
  router.addRoute(searchPeopleRoute, async ({ member, query }) => ({
    people: await searchPeople(platform, member.id, query.query),
  }));
  router.addRoute(getPersonRoute, ({ member, params }) =>
    getPerson(platform, member.id, params.handle_or_id),
  );
  router.addRoute(listFriendsRoute, async ({ member }) => ({
    friends: await listFriends(db, member.id),
    received_requests: await listPendingRequests(db, member.id, 'received'),
    sent_requests: await listPendingRequests(db, member.id, 'sent'),
    invite_url: `${publicUrl}/member/${member.id}`,
  }));
  router.addRoute(sendFriendRequestRoute, ({ member, params }) =>
    sendFriendRequest(platform, { viewerId: member.id, otherId: params.member_id }),
  );
  for (const [route, applyChange] of PAIR_CHANGES) {
    router.addRoute(route, async ({ member, params }) => {
      await applyChange(platform, { viewerId: member.id, otherId: params.member_id });
      return {};
    });
  }
  router.addRoute(listBlockedMembersRoute, async ({ member }) => ({
    members: await listBlockedMembers(db, member.id),
  }));
  router.addRoute(createReportRoute, async ({ member, body }) => {
    await createReport(platform, member.id, body);
    return {};
  });
}

function registerActivityRoutes(router: Router, { db }: Platform): void {
  router.addRoute(getFriendProfileRoute, ({ member, params }) =>
    getFriendProfile(db, member.id, params.member_id),
  );
  router.addRoute(listFriendActivityRoute, async ({ member, params, query }) => {
    const friend = await requireFriend(db, member.id, params.member_id);
    return listFriendActivity(db, member.id, friend.id, query.cursor);
  });
  router.addRoute(listFriendRatingsRoute, async ({ member, params, query }) => {
    const friend = await requireFriend(db, member.id, params.member_id);
    return listFriendRatings(db, member.id, friend.id, query.cursor);
  });
  router.addRoute(getTitlesInCommonRoute, async ({ member, params }) => {
    const friend = await requireFriend(db, member.id, params.member_id);
    return getTitlesInCommon(db, member.id, friend.id);
  });
  router.addRoute(listFeedRoute, ({ member, query }) => listFeed(db, member.id, query.cursor));
  router.addRoute(listFriendEntriesRoute, async ({ member, params }) => ({
    entries: await listFriendEntries(db, member.id, params.title_key),
  }));
}

export function createFriendsFeature(platform: Platform, parts: FriendsParts): Feature {
  return {
    jobHandlers: [createMailReportHandler(platform.db, parts.mailer, parts.operatorEmail)],
    registerRoutes(router) {
      registerRelationshipRoutes(router, platform, parts.publicUrl);
      registerActivityRoutes(router, platform);
    },
  };
}
