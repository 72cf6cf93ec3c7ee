export { createLibraryFeature } from './feature.ts';
export { raiseInboxVersion } from './inbox-version.ts';
export { listRecordKeys, readLibrary, rewriteLibrary, type Library } from './library.ts';
export { applyPatches } from './patches.ts';
export { findTrackedTitleKeys } from './queries.ts';
export { TITLE_VALUES_SQL } from './record-sql.ts';
