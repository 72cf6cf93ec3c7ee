export { createFriendsFeature } from './feature.ts';
export { attachFriends, attachTitles } from './list-queries.ts';
export { OperatorInputError, runOperatorCommand } from './operator-commands.ts';
export { lockMembers } from './pair.ts';
export { listPendingRequests } from './people.ts';
