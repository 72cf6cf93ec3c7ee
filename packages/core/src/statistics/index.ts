export * from './reading-goal.ts';
export * from './statistics.ts';
