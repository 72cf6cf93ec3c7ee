import {
  MAX_LISTS_PER_MEMBER,
  MAX_MARKS_PER_RECORD,
  MAX_VIEWINGS_PER_RECORD,
} from '../sync/index.ts';

export const MEGABYTE = 1_000_000;

export const IMPORT_LIMITS = {
  /** All picked files together. */
  pickedBytes: 100 * MEGABYTE,
  /** All files that are read, after unpacking. */
  unpackedBytes: 200 * MEGABYTE,
  fileCount: 5_000,
  rowCount: 500_000,
  itemCount: 50_000,
  listCount: MAX_LISTS_PER_MEMBER,
  episodesPerTitle: MAX_MARKS_PER_RECORD,
  viewingsPerTitle: MAX_VIEWINGS_PER_RECORD,
} as const;

export const UPLOAD_LIMITS = {
  itemsPerChunk: 500,
  /** A chunk is larger only when it holds a single item. */
  chunkBytes: MEGABYTE / 2,
  itemBytes: 4 * MEGABYTE,
  requestBytes: 5 * MEGABYTE,
  /** The items of all of a member's imports, which are kept for Undo. */
  storedBytes: 300 * MEGABYTE,
  importsPerDay: 50,
  skipGroupCount: 100,
} as const;
