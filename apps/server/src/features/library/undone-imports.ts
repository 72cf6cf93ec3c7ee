import type { Patch } from '@tracker/core/sync';
import { listPatchSources, undoPatchImport } from '@tracker/core/transfer';
import { compact, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';

/**
 * After a database restore a device sends all its records, which may predate the undo of an import.
 * Other patches have no imported cell, and cost no query.
 */
export async function omitUndoneImports(
  db: Database,
  userId: string,
  patches: (Patch | null)[],
): Promise<(Patch | null)[]> {
  const sources = uniq(compact(patches).flatMap(listPatchSources));
  if (sources.length === 0) return patches;
  const rows = await db
    .selectFrom('undone_imports')
    .select('import_id')
    .where('user_id', '=', userId)
    .where(sql<boolean>`import_id = any(${sources}::bigint[])`)
    .execute();
  let keptPatches = patches;
  for (const { import_id } of rows) {
    keptPatches = keptPatches.map((patch) => patch && undoPatchImport(import_id, patch));
  }
  return keptPatches;
}
