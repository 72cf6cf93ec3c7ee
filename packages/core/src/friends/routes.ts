import { z } from 'zod';
import { friendSchema, publicMemberSchema } from '../account/index.ts';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '../catalogue/index.ts';
import { createTextSchema, defineRoute, emptyReplySchema } from '../common/index.ts';
import { friendshipSchema, handleOrIdSchema, memberIdSchema, personSchema } from './friendship.ts';
import { reportSchema } from './report.ts';

export const memberParamsSchema = z.object({ member_id: memberIdSchema });

export const searchPeopleRoute = defineRoute({
  method: 'GET',
  path: '/people',
  summary: 'Search members by the start of their handle',
  access: 'member',
  query: z.object({
    query: createTextSchema(MAX_SEARCH_LENGTH)
      .trim()
      .toLowerCase()
      .min(MIN_SEARCH_LENGTH, `Enter at least ${MIN_SEARCH_LENGTH} characters`)
      .transform((text) => text.replace(/^@/, '')),
  }),
  reply: z.object({ people: z.array(personSchema) }),
});

export const getPersonRoute = defineRoute({
  method: 'GET',
  path: '/people/:handle_or_id',
  summary: "Get a member's handle, avatar and relationship to the caller",
  access: 'member',
  params: z.object({ handle_or_id: handleOrIdSchema }),
  reply: personSchema,
});

export const listFriendsRoute = defineRoute({
  method: 'GET',
  path: '/me/friends',
  summary: "List friends and pending requests, with the caller's invite link",
  access: 'member',
  reply: z.object({
    friends: z.array(friendSchema),
    received_requests: z.array(publicMemberSchema),
    sent_requests: z.array(publicMemberSchema),
    invite_url: z.string(),
  }),
});

export const removeFriendRoute = defineRoute({
  method: 'DELETE',
  path: '/me/friends/:member_id',
  summary: 'End a friendship',
  access: 'member',
  params: memberParamsSchema,
  reply: emptyReplySchema,
});

export const sendFriendRequestRoute = defineRoute({
  method: 'POST',
  path: '/me/friend-requests/:member_id',
  summary: 'Send a friend request. A duplicate returns the existing one; a crossed one is accepted',
  access: 'member',
  params: memberParamsSchema,
  reply: friendshipSchema,
});

export const cancelFriendRequestRoute = defineRoute({
  method: 'DELETE',
  path: '/me/friend-requests/:member_id',
  summary: 'Cancel a pending request to a member',
  access: 'member',
  params: memberParamsSchema,
  reply: emptyReplySchema,
});

export const acceptFriendRequestRoute = defineRoute({
  method: 'POST',
  path: '/me/friend-requests/:member_id/accept',
  summary: "Accept a member's pending request",
  access: 'member',
  params: memberParamsSchema,
  reply: emptyReplySchema,
});

export const declineFriendRequestRoute = defineRoute({
  method: 'POST',
  path: '/me/friend-requests/:member_id/decline',
  summary: "Decline a member's pending request. They can resend it after 7 days",
  access: 'member',
  params: memberParamsSchema,
  reply: emptyReplySchema,
});

export const listBlockedMembersRoute = defineRoute({
  method: 'GET',
  path: '/me/blocks',
  summary: 'List the members that the caller has blocked',
  access: 'member',
  reply: z.object({ members: z.array(publicMemberSchema) }),
});

export const blockMemberRoute = defineRoute({
  method: 'PUT',
  path: '/me/blocks/:member_id',
  summary: 'Block a member, ending any friendship or pending request',
  access: 'member',
  params: memberParamsSchema,
  reply: emptyReplySchema,
});

export const unblockMemberRoute = defineRoute({
  method: 'DELETE',
  path: '/me/blocks/:member_id',
  summary: 'Unblock a member',
  access: 'member',
  params: memberParamsSchema,
  reply: emptyReplySchema,
});

export const createReportRoute = defineRoute({
  method: 'POST',
  path: '/reports',
  summary: "Report a member, or a friend's review, to the operator",
  access: 'member',
  body: reportSchema,
  reply: emptyReplySchema,
});
