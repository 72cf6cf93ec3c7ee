export { createDiscoverFeature } from './feature.ts';
export { findSuggestedTitleKeys } from './suggestions/store.ts';
