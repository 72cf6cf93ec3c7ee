import { DAY_MS, getBackoffDelayMs, MINUTE_MS, type Backoff } from '@tracker/core/common';
import { z } from 'zod';
import type { Database } from '../../../platform/database/connection.ts';
import { enqueueJob, type JobDefinition, type JobHandler } from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';
import { updateImportRow } from '../import-rows.ts';

/** Behind jobs with the default priority of 0, such as push delivery. */
const BATCH_JOB_PRIORITY = 5;
const RETRY_BACKOFF: Backoff = { firstDelayMs: 5_000, maxDelayMs: 5 * MINUTE_MS };
/** A batch that is overdue by this long is assumed to have stopped with its process. */
const BATCH_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = DAY_MS;

export const importBatchJob: JobDefinition<{ import_id: number }> = {
  name: 'run_import_batch',
  payloadSchema: z.object({ import_id: z.int() }),
};

function enqueueBatch(db: Database, importId: number, runAt?: Date): Promise<void> {
  const jobKey = `${importBatchJob.name}:${importId}`;
  const options = { jobKey, runAt, priority: BATCH_JOB_PRIORITY };
  return enqueueJob(db, importBatchJob, { import_id: importId }, options);
}

/** Queues the next batch: at once, or with exponential backoff when `failureCount` is above zero. */
export async function scheduleBatch(
  { db, getNow }: Platform,
  importId: number,
  failureCount = 0,
): Promise<void> {
  const retryDelayMs = getBackoffDelayMs(RETRY_BACKOFF, failureCount);
  const retryAt = failureCount > 0 ? new Date(getNow() + retryDelayMs) : undefined;
  await updateImportRow(db, importId, {
    state: 'matching',
    due_at: retryAt ?? new Date(getNow()),
    failure_count: failureCount,
  });
  await enqueueBatch(db, importId, retryAt);
}

/**
 * The queue keeps a killed worker's job locked for four hours. A new job under the same key
 * replaces it at once, and is harmless if the old one is still running.
 */
async function resumeOverdueImports({ db, getNow }: Platform): Promise<void> {
  const overdueImports = await db
    .selectFrom('imports')
    .select(['id', 'due_at'])
    .where('state', '=', 'matching')
    .where('due_at', '<', new Date(getNow() - BATCH_TIMEOUT_MS))
    .execute();
  // Passing due_at keeps the queue position of a job that was only waiting for a worker.
  for (const { id, due_at } of overdueImports) await enqueueBatch(db, id, due_at);
}

async function deleteAbandonedUploads({ db, getNow }: Platform): Promise<void> {
  await db
    .deleteFrom('imports')
    .where('state', '=', 'uploading')
    .where('due_at', '<', new Date(getNow() - UPLOAD_TIMEOUT_MS))
    .execute();
}

export function createRecoveryHandler(platform: Platform): JobHandler {
  return {
    name: 'recover_imports',
    schedule: '* * * * *',
    async run() {
      await resumeOverdueImports(platform);
      await deleteAbandonedUploads(platform);
    },
  };
}
