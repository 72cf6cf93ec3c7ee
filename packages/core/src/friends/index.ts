export * from './activity.ts';
export * from './activity-routes.ts';
export * from './friendship.ts';
export * from './page.ts';
export * from './report.ts';
export * from './routes.ts';
