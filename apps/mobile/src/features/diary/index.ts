export { DiaryScreen } from './DiaryScreen.tsx';
export { ViewingsSection } from './ViewingsSection.tsx';
