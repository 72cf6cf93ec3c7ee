import { truncateText } from '../../common/index.ts';
import { IMPORT_LIMITS, MEGABYTE } from '../limits.ts';

/** Stops the whole import. `message` is for the member, and names the cause and the fix. */
export class ImportError extends Error {
  override name = 'ImportError';
}

/** Skips the row that is being read. `message` is the reason that the member sees. */
export class SkipRowError extends Error {
  override name = 'SkipRowError';
}

export const SAVE_AS_UTF8 = 'Pick the file as downloaded, or save it again as UTF-8.';

const MAX_QUOTED_LENGTH = 60;

export function quoteValue(value: string): string {
  return `"${truncateText(value, MAX_QUOTED_LENGTH)}"`;
}

const LIMIT_DESCRIPTIONS = {
  pickedBytes: `${IMPORT_LIMITS.pickedBytes / MEGABYTE} MB of files`,
  unpackedBytes: `${IMPORT_LIMITS.unpackedBytes / MEGABYTE} MB once unpacked`,
  fileCount: `${IMPORT_LIMITS.fileCount.toLocaleString('en-US')} files`,
  rowCount: `${IMPORT_LIMITS.rowCount.toLocaleString('en-US')} rows`,
  itemCount: `${IMPORT_LIMITS.itemCount.toLocaleString('en-US')} titles`,
  listCount: `${IMPORT_LIMITS.listCount.toLocaleString('en-US')} lists`,
};

export function createLimitError(limit: keyof typeof LIMIT_DESCRIPTIONS): ImportError {
  return new ImportError(
    `One import takes at most ${LIMIT_DESCRIPTIONS[limit]}. Pick fewer or smaller files.`,
  );
}
