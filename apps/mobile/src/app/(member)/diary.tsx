export { DiaryScreen as default } from '../../features/diary/index.ts';
