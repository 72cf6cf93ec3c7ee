export * from './recommendation.ts';
export * from './routes.ts';
