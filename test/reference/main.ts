import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const referenceDirectory = process.argv[2];
if (!referenceDirectory || !existsSync(referenceDirectory)) {
  console.error('Usage: npm run test:reference -- DIR, where DIR holds the recorded files');
  process.exit(2);
}

const { status } = spawnSync(
  'vitest',
  ['run', '--project', 'reference', ...process.argv.slice(3)],
  {
    stdio: 'inherit',
    env: { ...process.env, REFERENCE_DIRECTORY: resolve(referenceDirectory) },
  },
);
process.exit(status ?? 1);
