import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { EXPORT_DOCUMENT_NAME, EXPORT_FORMAT, type ExportDocument } from './export-document.ts';
import { getMemberDate } from './exported-title.ts';
import { createGoodreadsFiles } from './goodreads-files.ts';
import { createLetterboxdFiles } from './letterboxd-files.ts';
import { createSpreadsheetFiles } from './spreadsheet-files.ts';

/** Escapes U+FFFD, so that an import can tell the member's own from a decoding error. */
function writeJson(document: ExportDocument): string {
  return JSON.stringify(document, null, 2).replace(/\ufffd/g, '\\ufffd');
}

export function createExportArchive(document: ExportDocument): { name: string; bytes: Uint8Array } {
  const exportedAt = Date.parse(document.exported_at);
  const textsByPath = {
    [EXPORT_DOCUMENT_NAME]: writeJson(document),
    ...createSpreadsheetFiles(document),
    ...createLetterboxdFiles(document),
    ...createGoodreadsFiles(document),
  };
  return {
    name: `${EXPORT_FORMAT}-${getMemberDate(document, exportedAt)}.zip`,
    bytes: zipSync(
      mapValues(textsByPath, (text) => strToU8(text)),
      { mtime: exportedAt },
    ),
  };
}
