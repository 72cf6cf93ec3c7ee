import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { z } from 'zod';
import type { Database } from './database/connection.ts';
import type { Logger } from './logger.ts';

/** Payloads hold ids only, since queued jobs outlive account deletion. */
export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

/** A job can run more than once, and on several servers at a time, so it must be idempotent. */
export interface JobHandler {
  name: string;
  /** A crontab expression in UTC. */
  schedule?: string;
  run(payload: unknown): Promise<void>;
}

export interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a pending job with the same key. */
  jobKey?: string;
  /** Jobs with the same queue name run one at a time, across all servers. */
  queueName?: string;
  /** Lower values run first. */
  priority?: number;
  maxAttempts?: number;
}

const WORKER_CONCURRENCY = 4;

export function createJobHandler<Payload>(
  job: JobDefinition<Payload>,
  runJob: (payload: Payload) => Promise<void>,
): JobHandler {
  return { name: job.name, run: (payload) => runJob(job.payloadSchema.parse(payload)) };
}

/** With a transaction as `db`, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  db: Database,
  job: JobDefinition<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      queue_name => ${options.queueName ?? null},
      run_at => ${options.runAt ?? null},
      job_key => ${options.jobKey ?? null},
      priority => ${options.priority ?? null},
      max_attempts => ${options.maxAttempts ?? null}
    )
  `.execute(db);
}

/** Forwards errors and warnings. The queue logs every finished job at info level. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') logger.error(message);
    if (level === 'warning') logger.warn(message);
  });
}

export function startWorker(
  pool: pg.Pool,
  handlers: JobHandler[],
  logger: Logger,
): Promise<Runner> {
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { backfillPeriod: 0, jobKey: name } }] : [],
  );
  return run({
    pgPool: pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.name, (payload: unknown) => handler.run(payload)]),
    ),
    parsedCronItems: parseCronItems(cronItems),
  });
}
