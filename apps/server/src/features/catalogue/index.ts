export { createTitleRow } from './cache/title-store.ts';
export { createCatalogue, type Catalogue } from './catalogue.ts';
export { createCatalogueFeature } from './feature.ts';
export { fetchTitleDetailsJob, titleChangedJob } from './job-definitions.ts';
export type * from './provider.ts';
export { createHttpCatalogueProvider } from './sources/http-provider.ts';
export {
  readTitleSummaries,
  readTrackedTitles,
  TITLE_SUMMARY_COLUMNS,
  TRACKED_TITLE_COLUMNS,
} from './title-queries.ts';
