export * from './genres.ts';
export * from './offers.ts';
export * from './routes.ts';
export * from './search-ranking.ts';
export * from './title.ts';
export * from './title-key.ts';
