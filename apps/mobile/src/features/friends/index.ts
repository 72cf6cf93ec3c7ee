export { BlockedMembersRow, BlockedMembersScreen } from './BlockedMembersScreen.tsx';
export { FRIEND_DATA_KEY } from './friend-cache.ts';
export { FriendDataRefresher } from './FriendDataRefresher.tsx';
export { FriendEntries } from './FriendEntries.tsx';
export { FriendFeed } from './FriendFeed.tsx';
export { FriendsScreen } from './FriendsScreen.tsx';
export { MemberRow } from './MemberRow.tsx';
export { MemberScreen } from './MemberScreen.tsx';
export { openMemberProfile, openPeopleSearch } from './navigation.ts';
export { PagedScreenList } from './PagedScreenList.tsx';
export { PeopleResults } from './PeopleResults.tsx';
export {
  useFriendEntries,
  useFriendList,
  usePagedQuery,
  useReceivedRequestCount,
  useRefreshFriendData,
  type PagedQuery,
} from './queries.ts';
