import { compact, uniq } from 'es-toolkit';
import { yieldToEventLoop } from './files/event-loop.ts';
import { createLimitError, ImportError } from './files/import-error.ts';
import { unpackPickedFiles, type PickedFile } from './files/picked-files.ts';
import { FILE_SOURCE_LABELS, type FileSource } from './import-item.ts';
import { IMPORT_LIMITS } from './limits.ts';
import { ItemCollector, type CollectedRows } from './sources/collector.ts';
import { readOwnExport } from './sources/own-export.ts';
import {
  recognizeFile,
  selectNeededPaths,
  TABLE_SOURCES,
  type RecognizedFile,
} from './sources/recognize-file.ts';
import { readTraktFiles } from './sources/trakt.ts';

export interface ImportContent extends CollectedRows {
  source: FileSource;
}

async function recognizeFiles(unpackedFiles: PickedFile[]): Promise<RecognizedFile[]> {
  const files: RecognizedFile[] = [];
  let rowCount = 0;
  for (const unpackedFile of unpackedFiles) {
    const file = await recognizeFile(unpackedFile);
    if (file.kind === 'table') rowCount += file.table.rows.length;
    if (file.kind === 'trakt') rowCount += file.elements.length;
    if (rowCount > IMPORT_LIMITS.rowCount) throw createLimitError('rowCount');
    files.push(file);
    await yieldToEventLoop();
  }
  return files;
}

function getSingleSource(files: RecognizedFile[]): FileSource {
  const [source, otherSource] = uniq(compact(files.map((file) => file.source)));
  if (!source) {
    throw new ImportError(
      files.find((file) => file.source === null)?.message ??
        'None of these files holds a viewing or reading history. Pick the whole export as downloaded.',
    );
  }
  if (otherSource) {
    throw new ImportError(
      `These files come from ${FILE_SOURCE_LABELS[source]} and ${FILE_SOURCE_LABELS[otherSource]}. Import one service at a time.`,
    );
  }
  return source;
}

async function readSource(
  source: FileSource,
  files: RecognizedFile[],
  collector: ItemCollector,
  timeZone: string,
): Promise<void> {
  const [ownExport, otherExport] = files.filter((file) => file.kind === 'own_export');
  if (otherExport) throw new ImportError('These files hold several exports. Import one at a time.');
  if (ownExport) return readOwnExport(ownExport.path, ownExport.content, collector);

  const tableSource = TABLE_SOURCES.find(({ name }) => name === source);
  if (tableSource) {
    const tables = files.filter((file) => file.kind === 'table').map(({ table }) => table);
    return tableSource.readTables(tables, collector, timeZone);
  }
  return readTraktFiles(
    files.filter((file) => file.kind === 'trakt'),
    collector,
    timeZone,
  );
}

function assertNotEmpty({ source, items, member_values, skipped_rows }: ImportContent): void {
  if (items.length > 0) return;
  const [firstSkippedRow] = skipped_rows;
  if (firstSkippedRow) {
    const { file, line, reason } = firstSkippedRow;
    throw new ImportError(`No row can be imported. ${file}, line ${line}: ${reason}`);
  }
  if (Object.keys({ ...member_values.lists, ...member_values.reading_goals }).length === 0) {
    throw new ImportError(`This ${FILE_SOURCE_LABELS[source]} export has no rows.`);
  }
}

/**
 * Reads the export of one service. UTC times become dates in `timeZone`.
 * Throws an `ImportError` when the files are ambiguous, past a limit, or yield nothing.
 */
export async function readImportFiles(
  pickedFiles: PickedFile[],
  timeZone: string,
): Promise<ImportContent> {
  const collector = new ItemCollector();
  const files = await recognizeFiles(await unpackPickedFiles(pickedFiles, selectNeededPaths));
  for (const file of files) {
    if (file.kind === 'unknown') collector.addWarning(`Not imported: ${file.message}`);
  }
  const source = getSingleSource(files);
  await readSource(source, files, collector, timeZone);
  const content = { source, ...(await collector.buildResult()) };
  assertNotEmpty(content);
  return content;
}
