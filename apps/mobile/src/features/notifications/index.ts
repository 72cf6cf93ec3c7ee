export { NotificationBell } from './list/NotificationBell.tsx';
export { NotificationsScreen } from './list/NotificationsScreen.tsx';
export { FriendsPushPrompt, TitlePushPrompt } from './push/ContextualPushPrompts.tsx';
export { PushConnector, PushDisconnector } from './push/PushConnector.tsx';
export { NotificationSettingsRow } from './settings/NotificationSettingsRow.tsx';
export { NotificationSettingsScreen } from './settings/NotificationSettingsScreen.tsx';
