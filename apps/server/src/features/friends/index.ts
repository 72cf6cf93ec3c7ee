export { createFriendsFeature } from './feature.ts';
export { attachFriends, attachTitles } from './attach-details.ts';
export { OperatorInputError, runOperatorCommand } from './operator-commands.ts';
export { lockMembers } from './pair.ts';
export { listPendingRequests } from './people.ts';
