export * from './data-set.ts';
export * from './load.ts';
export * from './sample-keys.ts';
export * from './title-index.ts';
