import { delay } from 'es-toolkit';

/** In UTF-16 code units. */
const CHUNK_LENGTH = 250_000;

/** Undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The index of the first comma after `startIndex` that stands between `}` and `{`. */
function findRowSeparator(text: string, startIndex: number): number | undefined {
  const separatorPattern = /\}\s*,(?=\s*\{)/g;
  separatorPattern.lastIndex = startIndex;
  return separatorPattern.test(text) ? separatorPattern.lastIndex - 1 : undefined;
}

/** As `parseJson`, but parses an array of objects in chunks, and lets taps run between them. */
export async function parseJsonInChunks(
  text: string,
  chunkLength = CHUNK_LENGTH,
): Promise<unknown> {
  let startIndex = /^[ \t\r\n]*\[/.exec(text)?.[0].length;
  if (startIndex === undefined) return parseJson(text);

  const chunks: unknown[][] = [];
  let minLength = chunkLength;
  while (true) {
    await delay(0);
    const endIndex = findRowSeparator(text, startIndex + minLength);
    if (endIndex === undefined) {
      const lastRows = parseJson(`[${text.slice(startIndex)}`);
      return Array.isArray(lastRows) ? [...chunks, lastRows].flat() : undefined;
    }
    const rows = parseJson(`[${text.slice(startIndex, endIndex)}]`);
    if (Array.isArray(rows)) {
      chunks.push(rows);
      startIndex = endIndex + 1;
      minLength = chunkLength;
    } else {
      // A chunk that ends inside a string or a nested array never parses, so try a longer one.
      minLength = 2 * (endIndex - startIndex);
    }
  }
}
