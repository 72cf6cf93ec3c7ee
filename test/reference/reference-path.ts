import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A path inside the directory passed to `npm run test:reference`. */
export function getReferencePath(...segments: string[]) {
  const directory = process.env.REFERENCE_DIRECTORY;
  if (!directory)
    throw new Error('REFERENCE_DIRECTORY is unset: use npm run test:reference -- DIR');
  return join(directory, ...segments);
}

/** The parsed body of a recorded reply. `name` is its path without the suffix. */
export function readRecording(name: string) {
  return JSON.parse(
    readFileSync(getReferencePath('services', 'responses', `${name}.json`), 'utf8'),
  );
}
