export { createNotification, deleteNotificationsFrom } from './create-notification.ts';
export { createNotificationsFeature } from './feature.ts';
export { createExpoPushSender } from './push/expo-push-sender.ts';
export type { PushSender } from './push/push-sender.ts';
export { isRecentFilm, refreshReleaseDates } from './scheduled/release-dates.ts';
export { readNotificationSettings } from './settings.ts';
