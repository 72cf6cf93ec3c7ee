import { getTitleDetailsRoute, getTitleType, type TitleKey } from '@tracker/core/catalogue';
import {
  acceptFriendRequestRoute,
  blockMemberRoute,
  cancelFriendRequestRoute,
  declineFriendRequestRoute,
  removeFriendRoute,
  sendFriendRequestRoute,
  unblockMemberRoute,
} from '@tracker/core/friends';
import { setComment, setRating, type TitleAction } from '@tracker/core/library';
import { syncRoute } from '@tracker/core/sync';
import type { TestMember } from './members.ts';

type OtherMember = Pick<TestMember, 'id'>;

export function createMemberInput(other: OtherMember) {
  return { params: { member_id: other.id } };
}

export function sendRequest(member: TestMember, other: OtherMember) {
  return member.api.callRoute(sendFriendRequestRoute, createMemberInput(other));
}

export function acceptRequest(member: TestMember, other: OtherMember) {
  return member.api.callRoute(acceptFriendRequestRoute, createMemberInput(other));
}

export function declineRequest(member: TestMember, other: OtherMember) {
  return member.api.callRoute(declineFriendRequestRoute, createMemberInput(other));
}

export function cancelRequest(member: TestMember, other: OtherMember) {
  return member.api.callRoute(cancelFriendRequestRoute, createMemberInput(other));
}

export function removeFriend(member: TestMember, other: OtherMember) {
  return member.api.callRoute(removeFriendRoute, createMemberInput(other));
}

export function blockMember(member: TestMember, other: OtherMember) {
  return member.api.callRoute(blockMemberRoute, createMemberInput(other));
}

export function unblockMember(member: TestMember, other: OtherMember) {
  return member.api.callRoute(unblockMemberRoute, createMemberInput(other));
}

export async function createFriendship(requester: TestMember, addressee: TestMember) {
  await sendRequest(requester, addressee);
  await acceptRequest(addressee, requester);
}

export async function readInboxVersion({ api }: TestMember) {
  return (await api.callRoute(syncRoute, { body: { cursor: null, patches: [] } })).inbox_version;
}

/** Opens each title, as a member does before editing it. Friends see only cached titles. */
export function cacheTitles({ api }: TestMember, titleKeys: TitleKey[]) {
  return Promise.all(
    titleKeys.map((id) =>
      api.callRoute(getTitleDetailsRoute, { params: { type: getTitleType(id), id } }),
    ),
  );
}

/** The actions that rate a title, and review it unless `text` is empty. */
export function createReviewActions(rating: number, text = '', isSpoiler = false): TitleAction[] {
  return [
    (context) => setRating(context, rating),
    (context) => setComment(context, { text, is_spoiler: isSpoiler }),
  ];
}
