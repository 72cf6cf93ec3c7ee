export { createNotification, deleteNotificationsFrom } from './create-notification.ts';
