export { applyImportItem, applyMemberValues } from './apply/apply-import.ts';
export type { ImportContext } from './apply/import-context.ts';
export { listPatchSources, undoPatchImport } from './apply/patch-sources.ts';
export {
  undoMemberImport,
  undoTitleImport,
  type RemainingItem,
  type RemainingMemberValues,
} from './apply/undo-import.ts';
export { createExportArchive } from './export/export-archive.ts';
export {
  createExportedTitles,
  createExportEnvelope,
  exportDocumentSchema,
  exportedTitleSchema,
  type ExportDocument,
  type ExportRow,
} from './export/export-document.ts';
export { ImportError } from './files/import-error.ts';
export { assertPickedSize, type PickedFile } from './files/picked-files.ts';
export {
  createImportItem,
  FILE_SOURCE_LABELS,
  fileSourceSchema,
  importItemSchema,
  type FileSource,
  type ImportEpisode,
  type ImportItem,
} from './import-item.ts';
export * from './import-record.ts';
export { summarizeImport, type ImportSummary } from './import-summary.ts';
export type { MemberValues } from './library-values.ts';
export { IMPORT_LIMITS, MEGABYTE, UPLOAD_LIMITS } from './limits.ts';
export { findBookMatch, getSurname, parseBookTitle } from './match/book-match.ts';
export * from './match/screen-match.ts';
export { readImportFiles, type ImportContent } from './read-import.ts';
export * from './routes.ts';
export { ENTRY_LIMIT_REASON, planUpload, type UploadPlan } from './upload-plan.ts';
export { convertWatchedItems, getWatchedItemKey, mergeWatchedItems } from './watched-items.ts';
