import { EXPORT_DOCUMENT_NAME } from '../export/export-document.ts';
import { ImportError, SAVE_AS_UTF8 } from '../files/import-error.ts';
import { getBaseName, type PickedFile } from '../files/picked-files.ts';
import { readTable, type Table } from '../files/table.ts';
import type { FileSource } from '../import-item.ts';
import { goodreadsSource } from './goodreads.ts';
import { imdbSource } from './imdb.ts';
import { letterboxdSource } from './letterboxd.ts';
import { isOwnExport } from './own-export.ts';
import { storygraphSource } from './storygraph.ts';
import { isTraktContent } from './trakt.ts';
import { TV_TIME_FILE_NAME, TV_TIME_MARKER_NAME, tvTimeSource } from './tvtime.ts';

export const TABLE_SOURCES = [
  imdbSource,
  goodreadsSource,
  storygraphSource,
  tvTimeSource,
  letterboxdSource,
];

export type RecognizedFile =
  | { kind: 'table'; source: FileSource; table: Table }
  | { kind: 'trakt'; source: 'trakt'; path: string; elements: unknown[] }
  | {
      kind: 'own_export';
      source: 'movie_book_tracker';
      path: string;
      content: Record<string, unknown>;
    }
  | { kind: 'empty' | 'unknown'; source: null; message: string };

const SYSTEM_PATH = /(?:^|\/)(?:__MACOSX\/|\.[^/]*$)/;
const UNUSED_LETTERBOXD_PATH = /(?:^|\/)(?:profile|comments|likes\/(?:reviews|lists))\.csv$/i;
const UNUSED_TRAKT_PATH = /(?:^|\/)(?:user|network|collection|likes)-[^/]*\.json$/i;

/** Chooses the files to open by path alone, so that account data is never unpacked. */
export function selectNeededPaths(allPaths: string[]): string[] {
  const paths = allPaths.filter((path) => !SYSTEM_PATH.test(path));
  // The CSV files of our own export repeat a part of its JSON.
  const ownExportPaths = paths.filter((path) => getBaseName(path) === EXPORT_DOCUMENT_NAME);
  if (ownExportPaths.length > 0) return ownExportPaths;

  const tvTimePaths = paths.filter((path) => TV_TIME_FILE_NAME.test(getBaseName(path)));
  if (tvTimePaths.length > 0 || paths.some((path) => TV_TIME_MARKER_NAME.test(getBaseName(path))))
    return tvTimePaths;
  return paths.filter(
    (path) => !UNUSED_LETTERBOXD_PATH.test(path) && !UNUSED_TRAKT_PATH.test(path),
  );
}

function createUnknownFile(path: string): RecognizedFile {
  return {
    kind: 'unknown',
    source: null,
    message:
      `${path} does not have the columns or fields of an export from Letterboxd, Goodreads, ` +
      'StoryGraph, IMDb, Trakt, TV Time or this app.',
  };
}

function parseJson(path: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(`${path} is incomplete or is not valid JSON. Download it again.`, {
      cause: error,
    });
  }
}

function recognizeJson(path: string, text: string): RecognizedFile {
  const content = parseJson(path, text);
  if (isOwnExport(content)) {
    // The export writes a genuine U+FFFD as an escape, so this one comes from the decoder.
    if (text.includes('\ufffd'))
      throw new ImportError(`${path} has unreadable characters. ${SAVE_AS_UTF8}`);
    return { kind: 'own_export', source: 'movie_book_tracker', path, content };
  }
  if (isTraktContent(content)) return { kind: 'trakt', source: 'trakt', path, elements: content };
  return createUnknownFile(path);
}

/** Decides from the content, whatever the file is called. */
export async function recognizeFile({ name: path, bytes }: PickedFile): Promise<RecognizedFile> {
  const text = new TextDecoder().decode(bytes);
  if (/^(?:\[\s*\])?$/.test(text.trim()))
    return { kind: 'empty', source: null, message: `${path} is empty.` };
  if (text.includes('\0')) {
    return { kind: 'unknown', source: null, message: `${path} is not UTF-8 text. ${SAVE_AS_UTF8}` };
  }
  if (/^\s*[[{]/.test(text)) return recognizeJson(path, text);

  const table = await readTable(
    path,
    text,
    TABLE_SOURCES.flatMap(({ signatures }) => signatures),
  );
  const source = TABLE_SOURCES.find(({ signatures }) =>
    signatures.some((columns) => table?.hasColumns(...columns)),
  );
  return table && source ? { kind: 'table', source: source.name, table } : createUnknownFile(path);
}
