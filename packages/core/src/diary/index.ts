export * from './actions.ts';
export * from './diary.ts';
export * from './viewings.ts';
