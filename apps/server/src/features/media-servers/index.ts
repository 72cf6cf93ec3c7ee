export { createMediaServersFeature } from './feature.ts';
export { readHeldTitleKeys } from './held-titles.ts';
export { listServerLinks, requireServerLink } from './links.ts';
