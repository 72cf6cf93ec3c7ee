export { BlockedMembersScreen as default } from '../../../features/friends/index.ts';
