export { createFriendsFeature } from './feature.ts';
export { sendFriendRequest } from './friend-requests.ts';
export { attachFriends, attachTitles } from './list-queries.ts';
export { OperatorInputError, runOperatorCommand } from './operator-commands.ts';
export { lockMembers } from './pair.ts';
