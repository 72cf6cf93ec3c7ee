export { TopTenEditorScreen as default } from '../../../features/profile/index.ts';
