export * from './announcements.ts';
export * from './notification-text.ts';
export * from './notification.ts';
export * from './push.ts';
export * from './quiet-hours.ts';
export * from './refresh-interval.ts';
export * from './routes.ts';
export * from './target.ts';
