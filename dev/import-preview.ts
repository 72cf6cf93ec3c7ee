import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join, resolve, sep } from 'node:path';
import {
  assertPickedSize,
  ImportError,
  readImportFiles,
  summarizeImport,
  type PickedFile,
} from '@tracker/core/transfer';

function readPickedFiles(inputPath: string): PickedFile[] {
  const files = statSync(inputPath).isDirectory()
    ? readdirSync(inputPath, { recursive: true, encoding: 'utf8' })
        .sort()
        .map((name) => ({ name: name.replaceAll(sep, '/'), path: join(inputPath, name) }))
        .filter(({ path }) => statSync(path).isFile())
    : [{ name: basename(inputPath), path: inputPath }];
  assertPickedSize(files.reduce((byteCount, { path }) => byteCount + statSync(path).size, 0));
  return files.map(({ name, path }) => ({ name, bytes: readFileSync(path) }));
}

async function printPreview(pathArgument: string): Promise<void> {
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const inputPath = resolve(process.env.INIT_CWD ?? '.', pathArgument);
  if (!existsSync(inputPath)) throw new ImportError(`${inputPath} does not exist.`);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const content = await readImportFiles(readPickedFiles(inputPath), timeZone);
  const { warnings, skipped_rows, member_values, items } = content;
  const preview = { ...summarizeImport(content), warnings, skipped_rows, member_values, items };
  console.log(JSON.stringify(preview, null, 2));
}

const [pathArgument, ...extraArguments] = process.argv.slice(2);
if (!pathArgument || extraArguments.length > 0) {
  console.error('Usage: npm run -s import:preview -- PATH, where PATH is a file, ZIP or directory');
  process.exit(2);
}

try {
  await printPreview(pathArgument);
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
