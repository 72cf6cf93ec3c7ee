import { sumBy } from 'es-toolkit';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { yieldToEventLoop } from '../files/event-loop.ts';

const CHUNK_BYTES = 131_072;

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Deflates one chunk at a time. fflate's asynchronous API needs workers, which React Native lacks. */
export async function writeZip(
  textsByPath: Record<string, string>,
  modifiedAt: number,
): Promise<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });
  for (const [path, text] of Object.entries(textsByPath)) {
    const file = new ZipDeflate(path);
    file.mtime = modifiedAt;
    zip.add(file);
    const bytes = strToU8(text);
    for (let start = 0; start <= bytes.length; start += CHUNK_BYTES) {
      await yieldToEventLoop();
      const end = start + CHUNK_BYTES;
      file.push(bytes.subarray(start, end), end > bytes.length);
    }
  }
  zip.end();
  return concatenateBytes(outputChunks);
}
