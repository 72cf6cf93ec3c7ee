export { AddToListAction } from './AddToListAction.tsx';
export { ListScreen } from './ListScreen.tsx';
export { ListsScreen } from './ListsScreen.tsx';
export { SharedListScreen } from './SharedListScreen.tsx';
export { SharedListsSection } from './SharedListsSection.tsx';
