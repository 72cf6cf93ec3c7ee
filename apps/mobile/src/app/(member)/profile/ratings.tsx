export { MyRatingsScreen as default } from '../../../features/profile/index.ts';
