import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop, withTimeout } from 'es-toolkit';
import { run, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import { createDatabase } from '../database/connection.ts';
import type { JobHandler } from '../jobs.ts';
import type { Logger } from '../logger.ts';
import { DEFAULT_JOB_LOCK_TIMEOUT_SECONDS } from '../settings.ts';
import { startHeartbeat } from './heartbeat.ts';
import { createRunnerOptions } from './runner-options.ts';

const RESTART_DELAY_MS = 2_000;
/**
 * How long a stopping runner gets to record the results of its last jobs. graphile-worker 0.17
 * never finishes stopping if it records another result after one has failed.
 */
const RESULT_TIMEOUT_MS = 2_000;

export interface Worker {
  /** Takes no further job, and resolves when the running ones have ended. */
  stop(): Promise<void>;
}

/** Runs queued and scheduled jobs. After a database failure, a new runner replaces the old one. */
export function startWorker(
  pool: pg.Pool,
  handlers: JobHandler[],
  logger: Logger,
  lockTimeoutMs = DEFAULT_JOB_LOCK_TIMEOUT_SECONDS * 1000,
): Worker {
  const db = createDatabase(pool);
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runUntilInterrupted(): Promise<void> {
    const events = new EventEmitter() as WorkerEvents;
    const runnerId = new Promise<string>((resolve) => {
      events.once('pool:create', ({ workerPool }) => resolve(workerPool.id));
    });
    const workerExits: Promise<void>[] = [];
    events.on('worker:create', ({ worker }) => workerExits.push(worker.promise));
    const interruption = new Promise((resolve) => {
      signal.onabort = resolve;
      events.once('pool:gracefulShutdown', resolve);
      // The failed query may have locked a job, which stays locked while this runner lives.
      events.once('worker:getJob:error', resolve);
    });

    const runner = await run({ ...createRunnerOptions(pool, handlers, logger), events });
    const stopHeartbeat = startHeartbeat(db, logger, await runnerId, lockTimeoutMs);
    await interruption;
    // stop() rejects if the runner has already stopped itself.
    const runnerExit = Promise.allSettled([runner.stop(), runner.promise]);
    await Promise.allSettled(workerExits);
    await withTimeout(() => runnerExit, RESULT_TIMEOUT_MS).catch(noop);
    await stopHeartbeat();
  }

  async function superviseRunners(): Promise<void> {
    while (!signal.aborted) {
      try {
        await runUntilInterrupted();
      } catch (error) {
        logger.warn({ err: error }, 'Job runner failed to start');
      }
      await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(noop);
    }
  }

  const supervision = superviseRunners();
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
