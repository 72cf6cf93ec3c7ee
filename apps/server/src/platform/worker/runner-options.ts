import { DAY_MS } from '@tracker/core/common';
import { Logger as WorkerLogger, parseCronItems, type RunnerOptions } from 'graphile-worker';
import type pg from 'pg';
import type { JobHandler } from '../jobs.ts';
import type { Logger } from '../logger.ts';

const WORKER_CONCURRENCY = 4;

/** Forwards errors and warnings. The queue logs every finished job at info level. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') logger.error(message);
    if (level === 'warning') logger.warn(message);
  });
}

export function createRunnerOptions(
  pool: pg.Pool,
  handlers: JobHandler[],
  logger: Logger,
): RunnerOptions {
  // Runs that were missed while no worker was up are queued at start. The job key merges them.
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { backfillPeriod: DAY_MS, jobKey: name } }]
      : [],
  );
  return {
    pgPool: pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.name, (payload: unknown) => handler.run(payload)]),
    ),
    parsedCronItems: parseCronItems(cronItems),
    // With batching, a failure to record a job's result stops the runner. Without it, that failure
    // is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
