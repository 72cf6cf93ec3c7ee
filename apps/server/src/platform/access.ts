/**
 * Every read of another member's data starts from a query in this module. Each query lists the rows
 * and columns that `viewerId` may see, so new data is private until it is added here.
 * Use them as subqueries: `db.selectFrom(selectFriends(db, viewerId).as('friends'))`.
 */
export {
  selectFriendActivities,
  selectFriendActivityTimes,
  selectFriendEntries,
  selectFriendFinishEvents,
  selectFriendListItems,
  selectFriendLists,
  selectFriendTopTenItems,
  type SharedActivity,
  type SharedEntry,
} from './access/library.ts';
export {
  createNotFoundError,
  requireFriend,
  requireVisibleMember,
  selectBlockedMembers,
  selectFriendIds,
  selectFriends,
  selectVisibleMembers,
} from './access/members.ts';
export {
  selectReceivedRecommendations,
  selectSentRecommendations,
  type VisibleRecommendation,
} from './access/recommendations.ts';
export { selectSuggestionFriends, streamAnonymousLikeHistories } from './access/suggestions.ts';
