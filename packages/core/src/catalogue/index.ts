export * from './genres.ts';
export * from './title.ts';
export * from './title-key.ts';
