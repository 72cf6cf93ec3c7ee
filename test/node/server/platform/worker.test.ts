import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { DAY_MS } from '@tracker/core/common';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createPool } from '../../../../apps/server/src/platform/database/connection.ts';
import { enqueueJob } from '../../../../apps/server/src/platform/jobs.ts';
import { createLogger } from '../../../../apps/server/src/platform/logger.ts';
import { startWorker } from '../../../../apps/server/src/platform/worker/worker.ts';
import { startDatabaseProxy } from '../../../support/tcp-proxy.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { waitUntil } from '../../../support/wait-until.ts';

const LOCK_TIMEOUT_MS = 1_000;

const server = await startTestServer();
const proxy = await startDatabaseProxy(server.database.url);
afterAll(async () => {
  await proxy.stop();
  await server.stop();
});

/** Queues one job, and starts a worker that knows no other. */
async function startJob(run: () => Promise<unknown>, maxAttempts?: number) {
  const name = `job_${randomUUID()}`;
  const logLines: string[] = [];
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  const enqueueCopy = () =>
    enqueueJob(server.db, { name, payloadSchema: z.object({}) }, {}, { maxAttempts });
  await enqueueCopy();
  const pool = createPool(proxy.url, logger);
  const handler = { name, run: async () => void (await run()) };
  const worker = startWorker(pool, [handler], logger, LOCK_TIMEOUT_MS);
  onTestFinished(() => worker.stop().then(() => pool.end()));

  async function isQueued(condition = sql`true`) {
    const query = sql`select from graphile_worker.jobs where task_identifier = ${name} and ${condition}`;
    return (await query.execute(server.db)).rows.length > 0;
  }
  const waitForResultFailure = () =>
    waitUntil('recording a result fails', () =>
      logLines.join().includes('Failed to complete jobs'),
    );
  return { logLines, isQueued, enqueueCopy, waitForResultFailure };
}

async function runFailingJob() {
  const job = await startJob(() => Promise.reject(new Error('550 <mila@example.org>')), 1);
  await waitUntil('the job has failed', () => job.isQueued(sql`last_error is not null`));
  return job;
}

test('a job that ends during a database outage is finished afterwards', async () => {
  const run = vi.fn().mockImplementationOnce(async () => proxy.setMode('reset'));
  const job = await startJob(run);
  await job.waitForResultFailure();

  proxy.setMode('forward');
  await waitUntil('the job is finished', async () => !(await job.isQueued()));
  expect(run).toHaveBeenCalledTimes(2);
});

test('jobs resume after one ends during an outage and a concurrent one ends after it', async () => {
  const run = vi
    .fn()
    .mockImplementationOnce(async () => {
      await job.enqueueCopy();
      await job.waitForResultFailure();
      proxy.setMode('forward');
    })
    .mockImplementationOnce(async () => proxy.setMode('reset'));
  const job = await startJob(run);

  await waitUntil('both jobs are finished', async () => !(await job.isQueued()));
  expect(run.mock.calls.length).toBeGreaterThan(2);
});

test('a job that runs longer than the lock timeout keeps its lock', async () => {
  const controller = new AbortController();
  const completion = once(controller.signal, 'abort');
  const run = vi.fn(() => completion);
  const job = await startJob(run);

  await waitUntil('the lock is older than twice the timeout', () =>
    job.isQueued(sql`locked_at < ${new Date(Date.now() - 2 * LOCK_TIMEOUT_MS)}`),
  ).finally(() => controller.abort());
  expect(run).toHaveBeenCalledTimes(1);
});

test("a job's error is redacted in the log", async () => {
  const log = (await runFailingJob()).logLines.join('');
  expect(log).toContain('550 <[email]>');
  expect(log).not.toContain('mila');
});

test.each([
  [29, true],
  [31, false],
])('%i days after its last attempt, a failed job is kept: %s', async (dayCount, isKept) => {
  const job = await runFailingJob();
  server.setNow(Date.now() + dayCount * DAY_MS);
  await server.runJob('delete_failed_jobs');
  expect(await job.isQueued()).toBe(isKept);
});
