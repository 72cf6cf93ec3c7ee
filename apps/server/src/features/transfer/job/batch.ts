import { compact } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Database } from '../../../platform/database/connection.ts';
import { createJobHandler, type JobHandler } from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';
import type { Catalogue } from '../../catalogue/index.ts';
import { findImportRow, runWithImportLock, updateImportRow, type ItemRow } from '../import-rows.ts';
import { readCachedMatches } from '../matching/cached-matches.ts';
import { matchItem } from '../matching/match-item.ts';
import { saveAttempts, type MatchAttempt } from './save-attempts.ts';
import { importBatchJob, scheduleBatch } from './scheduling.ts';

const BATCH_SIZE = 100;
const MATCH_CONCURRENCY = 4;
/** A batch starts no further item after this long, so progress shows and a shutdown is quick. */
const BATCH_DURATION_MS = 3_000;

/** Items that have failed come last, so one of them cannot block the rest. */
function listPendingRows(db: Database, importId: number, limit: number): Promise<ItemRow[]> {
  return db
    .selectFrom('import_items')
    .selectAll()
    .where('import_id', '=', importId)
    .where('outcome', '=', 'pending')
    .orderBy('attempt_count')
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** Stops early after a failure, or after BATCH_DURATION_MS. */
async function attemptMatches(
  { db, logger, getNow }: Platform,
  catalogue: Catalogue,
  rows: ItemRow[],
): Promise<MatchAttempt[]> {
  const cachedTitlesByRowId = await readCachedMatches(db, rows);
  const deadline = getNow() + BATCH_DURATION_MS;
  let hasFailed = false;
  const attempts = await pLimit(MATCH_CONCURRENCY).map(rows, async (row) => {
    if (hasFailed || getNow() > deadline) return null;
    try {
      const known = { titleKey: row.title_key, cachedTitle: cachedTitlesByRowId.get(row.id) };
      return { row, result: await matchItem(catalogue, row.item, known) };
    } catch (error) {
      hasFailed = true;
      logger.warn({ err: error, importId: row.import_id }, 'An import item could not be matched');
      return { row, result: null };
    }
  });
  return compact(attempts);
}

async function runBatch(platform: Platform, catalogue: Catalogue, importId: number): Promise<void> {
  const importRow = await findImportRow(platform.db, importId);
  if (importRow?.state !== 'matching') return;
  const rows = await listPendingRows(platform.db, importId, BATCH_SIZE);
  const attempts = await attemptMatches(platform, catalogue, rows);

  await runWithImportLock(platform, importRow.user_id, async (lockedPlatform) => {
    const { db } = lockedPlatform;
    await saveAttempts(lockedPlatform, importRow.user_id, attempts);
    const [nextRow] = await listPendingRows(db, importId, 1);
    if (!nextRow) return updateImportRow(db, importId, { state: 'complete', failure_count: 0 });
    const isStalled = attempts.length > 0 && attempts.every(({ result }) => result === null);
    await scheduleBatch(lockedPlatform, importId, isStalled ? importRow.failure_count + 1 : 0);
  });
}

export function createBatchHandler(platform: Platform, catalogue: Catalogue): JobHandler {
  return createJobHandler(importBatchJob, ({ import_id }) =>
    runBatch(platform, catalogue, import_id),
  );
}
