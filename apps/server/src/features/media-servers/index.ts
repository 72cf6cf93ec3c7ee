export { createMediaServersFeature } from './feature.ts';
export { readHeldTitles } from './held-titles.ts';
export { listServerLinks, requireServerLink } from './links.ts';
