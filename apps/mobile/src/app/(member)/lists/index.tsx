export { ListsScreen as default } from '../../../features/lists/index.ts';
