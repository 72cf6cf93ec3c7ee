import {
  assertPickedSize,
  planUpload,
  readImportFiles,
  summarizeImport,
  type ImportContent,
  type ImportSummary,
  type UploadPlan,
} from '@tracker/core/transfer';
import { sumBy } from 'es-toolkit';
import type { ChosenFile } from '../../../platform/file-picker.ts';

export interface PickedImport {
  content: ImportContent;
  summary: ImportSummary;
  plan: UploadPlan;
}

/** Rejects with an ImportError that names the cause when the files cannot be imported. */
export async function readChosenFiles(
  files: ChosenFile[],
  timeZone: string,
): Promise<PickedImport> {
  try {
    assertPickedSize(sumBy(files, ({ byteCount }) => byteCount));
    const pickedFiles = await Promise.all(
      files.map(async (file) => ({ name: file.name, bytes: await file.readBytes() })),
    );
    const content = await readImportFiles(pickedFiles, timeZone);
    const plan = await planUpload(content.items, content.skipped_rows);
    return { content, summary: summarizeImport(content), plan };
  } finally {
    // TV Time's archive holds login tokens, so no copy of it may stay in the app's cache.
    for (const file of files) file.release();
  }
}
