export * from './avatar.ts';
export * from './profile.ts';
export * from './regions.ts';
export * from './routes.ts';
export * from './sign-in.ts';
