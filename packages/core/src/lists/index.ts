export * from './actions.ts';
export * from './lists.ts';
export * from './ordering.ts';
export * from './routes.ts';
