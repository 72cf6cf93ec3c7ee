export { ImportScreen } from './pick/ImportScreen.tsx';
export { ImportReportScreen } from './report/ImportReportScreen.tsx';
export { ImportReviewScreen } from './review/ImportReviewScreen.tsx';
export { ImportPrompt } from './ImportPrompt.tsx';
export { TransferSettingsRows } from './TransferSettingsRows.tsx';
export { uploadWatchedState } from './watched-state/upload-watched-state.ts';
export { WatchedStateOption } from './watched-state/WatchedStateOption.tsx';
