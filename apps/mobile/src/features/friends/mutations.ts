import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { PublicMember } from '@tracker/core/account';
import {
  acceptFriendRequestRoute,
  blockMemberRoute,
  cancelFriendRequestRoute,
  createReportRoute,
  declineFriendRequestRoute,
  removeFriendRoute,
  sendFriendRequestRoute,
  unblockMemberRoute,
  type Report,
} from '@tracker/core/friends';
import { useApi } from '../../platform/api-context.ts';
import { showErrorToast, showToast } from '../../ui/index.ts';
import { refreshFriendData } from './friend-cache.ts';

const RELATIONSHIP_CHANGES = {
  request: { route: sendFriendRequestRoute, confirmation: 'Request sent to' },
  cancel: { route: cancelFriendRequestRoute, confirmation: 'Cancelled your request to' },
  accept: { route: acceptFriendRequestRoute, confirmation: 'You are now friends with' },
  decline: { route: declineFriendRequestRoute, confirmation: 'Declined the request from' },
  unfriend: { route: removeFriendRoute, confirmation: 'You are no longer friends with' },
  block: { route: blockMemberRoute, confirmation: 'Blocked' },
  unblock: { route: unblockMemberRoute, confirmation: 'Unblocked' },
};

export type RelationshipChange = keyof typeof RELATIONSHIP_CHANGES;

/** Stays pending until the screen's data reflects the change. `onChanged` runs before that refresh. */
export function useChangeRelationship(
  member: PublicMember,
  onChanged?: (change: RelationshipChange) => void,
): UseMutationResult<unknown, Error, RelationshipChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (change) =>
      api.callRoute(RELATIONSHIP_CHANGES[change].route, { params: { member_id: member.id } }),
    onSuccess(_reply, change) {
      showToast(`${RELATIONSHIP_CHANGES[change].confirmation} @${member.handle}`);
      onChanged?.(change);
    },
    onError: (error) => showErrorToast(error),
    // A refusal usually means that the other member acted first, so the data is stale then too.
    onSettled: () => refreshFriendData(queryClient),
  });
}

export function useSendReport(): UseMutationResult<unknown, Error, Report> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.callRoute(createReportRoute, { body }) });
}
