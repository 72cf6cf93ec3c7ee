export type { Catalogue, UpcomingRequest } from './catalogue.ts';
export { fetchTitleDetailsJob, titleChangedJob } from './job-definitions.ts';
export type * from './provider.ts';
export {
  readTitleSummaries,
  readTrackedTitles,
  TITLE_SUMMARY_COLUMNS,
  TRACKED_TITLE_COLUMNS,
} from './title-queries.ts';
