import { yieldToEventLoop } from '../files/event-loop.ts';
import { EXPORT_DOCUMENT_NAME, EXPORT_FORMAT, type ExportDocument } from './export-document.ts';
import { getMemberDate } from './exported-title.ts';
import { createGoodreadsFiles } from './goodreads-files.ts';
import { createLetterboxdFiles } from './letterboxd-files.ts';
import { createSpreadsheetFiles } from './spreadsheet-files.ts';
import { writeZip } from './write-zip.ts';

/** Escapes U+FFFD, so that an import can tell the member's own from a decoding error. */
function writeJson(document: ExportDocument): string {
  return JSON.stringify(document, null, 2).replace(/\ufffd/g, '\\ufffd');
}

export async function createExportArchive(
  document: ExportDocument,
): Promise<{ name: string; bytes: Uint8Array }> {
  const exportedAt = Date.parse(document.exported_at);
  const textsByPath = { [EXPORT_DOCUMENT_NAME]: writeJson(document) };
  for (const createFiles of [createSpreadsheetFiles, createLetterboxdFiles, createGoodreadsFiles]) {
    await yieldToEventLoop();
    Object.assign(textsByPath, await createFiles(document));
  }
  return {
    name: `${EXPORT_FORMAT}-${getMemberDate(document, exportedAt)}.zip`,
    bytes: await writeZip(textsByPath, exportedAt),
  };
}
