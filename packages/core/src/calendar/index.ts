export * from './events.ts';
export * from './regional-dates.ts';
export * from './routes.ts';
export * from './weeks.ts';
