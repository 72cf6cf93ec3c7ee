import { sumBy } from 'es-toolkit';
import { IMPORT_LIMITS } from '../limits.ts';
import { inflateZipMembers, isZip, listZipMembers } from './archive.ts';
import { createLimitError, ImportError } from './import-error.ts';

export interface PickedFile {
  /** A file name, or a path with forward slashes. */
  name: string;
  bytes: Uint8Array;
}

/** Chooses, from the paths of one archive or of the loose files, those that are opened. */
type PathSelector = (paths: string[]) => string[];

/** Throws an `ImportError` past the limit. Call it with the picker's sizes, before reading bytes. */
export function assertPickedSize(byteCount: number): void {
  if (byteCount > IMPORT_LIMITS.pickedBytes) throw createLimitError('pickedBytes');
}

/** The last segment of `path`, in lower case. */
export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1).toLowerCase();
}

/** The name of the directory that holds `path`, in lower case. Empty at the top level. */
export function getParentName(path: string): string {
  return path.split('/').at(-2)?.toLowerCase() ?? '';
}

// Some Windows archivers write backslashes.
function normalizePath(name: string): string {
  return name.replace(/\\/g, '/');
}

function countBytes(files: PickedFile[]): number {
  return sumBy(files, ({ bytes }) => bytes.length);
}

function selectFiles<File extends { name: string }>(
  files: File[],
  selectPaths: PathSelector,
): File[] {
  const selectedPaths = new Set(selectPaths(files.map(({ name }) => normalizePath(name))));
  return files.filter(({ name }) => selectedPaths.has(normalizePath(name)));
}

async function unpackArchive(
  archive: PickedFile,
  selectPaths: PathSelector,
  maxByteCount: number,
): Promise<PickedFile[]> {
  try {
    const allMembers = listZipMembers(archive.bytes);
    const dataMembers = allMembers.filter(({ name }) => /\.(?:csv|tsv|json)$/i.test(name));
    const members = selectFiles(dataMembers, selectPaths);
    if (members.length === 0) {
      throw new ImportError(
        allMembers.some(({ name }) => /\.zip$/i.test(name))
          ? `${archive.name} holds another ZIP file. Unpack it and pick the inner one.`
          : `${archive.name} holds no CSV or JSON file with a viewing or reading history.`,
      );
    }
    if (sumBy(members, ({ originalSize }) => originalSize) > maxByteCount) {
      throw createLimitError('unpackedBytes');
    }
    const files = await inflateZipMembers(archive.bytes, members);
    return files.map(({ name, bytes }) => ({ name: normalizePath(name), bytes }));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(
      `${archive.name} is damaged or has a password. Unpack it and pick its files, or download it again.`,
      { cause: error },
    );
  }
}

/** Replaces each ZIP file by its selected members. */
export async function unpackPickedFiles(
  pickedFiles: PickedFile[],
  selectPaths: PathSelector,
): Promise<PickedFile[]> {
  assertPickedSize(countBytes(pickedFiles));
  if (pickedFiles.length > IMPORT_LIMITS.fileCount) throw createLimitError('fileCount');
  const looseFiles = pickedFiles.filter(({ bytes }) => !isZip(bytes));
  const files = selectFiles(looseFiles, selectPaths);
  for (const archive of pickedFiles.filter(({ bytes }) => isZip(bytes))) {
    const maxByteCount = IMPORT_LIMITS.unpackedBytes - countBytes(files);
    files.push(...(await unpackArchive(archive, selectPaths, maxByteCount)));
  }
  return files;
}
