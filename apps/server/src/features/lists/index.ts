export { createListsFeature } from './feature.ts';
