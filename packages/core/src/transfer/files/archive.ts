import { sumBy } from 'es-toolkit';
import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';
import { IMPORT_LIMITS } from '../limits.ts';
import { yieldToEventLoop } from './event-loop.ts';
import { createLimitError } from './import-error.ts';

// DEFLATE expands at most about 1,000 times, which bounds the output of one chunk.
const CHUNK_BYTES = 16_384;
const BYTES_PER_YIELD = 262_144;

export function isZip(bytes: Uint8Array): boolean {
  const [first, second, third] = bytes;
  return first === 0x50 && second === 0x4b && (third === 0x03 || third === 0x05);
}

/** Reads the central directory and inflates nothing. Throws when `archive` is damaged. */
export function listZipMembers(archive: Uint8Array): UnzipFileInfo[] {
  const members: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter: (member) => {
      if (members.push(member) > IMPORT_LIMITS.fileCount) throw createLimitError('fileCount');
      return false;
    },
  });
  return members;
}

/**
 * Inflates only `members`. Throws when a member's size differs from its declared `originalSize`,
 * so a limit that was checked against the declared sizes holds.
 */
export async function inflateZipMembers(
  archive: Uint8Array,
  members: UnzipFileInfo[],
): Promise<{ name: string; bytes: Uint8Array }[]> {
  const outputs = members.map(({ name, originalSize }) => ({
    name,
    bytes: new Uint8Array(originalSize),
  }));
  const bytesByName = new Map(outputs.map(({ name, bytes }) => [name, bytes]));
  let inflatedByteCount = 0;

  const unzip = new Unzip((member) => {
    const bytes = bytesByName.get(member.name);
    if (!bytes) return;
    let offset = 0;
    member.ondata = (error, chunk) => {
      if (error) throw error;
      // Throws a RangeError past the declared size.
      bytes.set(chunk, offset);
      offset += chunk.length;
      inflatedByteCount += chunk.length;
    };
    member.start();
  });
  unzip.register(UnzipInflate);

  let byteCountAtLastYield = 0;
  for (let start = 0; start < archive.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    unzip.push(archive.subarray(start, end), end >= archive.length);
    if (inflatedByteCount - byteCountAtLastYield >= BYTES_PER_YIELD) {
      byteCountAtLastYield = inflatedByteCount;
      await yieldToEventLoop();
    }
  }

  const declaredByteCount = sumBy(members, ({ originalSize }) => originalSize);
  if (inflatedByteCount !== declaredByteCount) {
    throw new RangeError(`Inflated ${inflatedByteCount} bytes, expected ${declaredByteCount}`);
  }
  return outputs;
}
