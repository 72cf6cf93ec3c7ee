import { readdirSync } from 'node:fs';
import type { AccessRow } from './access-row.ts';

const rowsDirectory = new URL('./rows/', import.meta.url);
const rowModules: { rows: AccessRow[] }[] = await Promise.all(
  readdirSync(rowsDirectory).map((fileName) => import(new URL(fileName, rowsDirectory).pathname)),
);

/** The rows of every file in rows/. */
export const ACCESS_ROWS = rowModules.flatMap(({ rows }) => rows);
