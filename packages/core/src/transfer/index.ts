export {
  createImportItem,
  FILE_SOURCE_LABELS,
  fileSourceSchema,
  importItemSchema,
  type FileSource,
  type ImportEpisode,
  type ImportItem,
} from './import-item.ts';
export { memberValuesSchema, type MemberValues } from './library-values.ts';
export { IMPORT_LIMITS } from './limits.ts';
