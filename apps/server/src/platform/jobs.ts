import { DAY_MS } from '@tracker/core/common';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from './database/connection.ts';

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

const FAILED_JOB_RETENTION_MS = 30 * DAY_MS;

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

/** The queue keeps a job that has used all its attempts, for the operator to inspect. */
export function createFailedJobCleanupHandler(db: Database, getNow: () => number): JobHandler {
  return {
    name: 'delete_failed_jobs',
    schedule: '29 4 * * *',
    async run() {
      await sql`
        select from graphile_worker.complete_jobs(array(
          select id from graphile_worker.jobs
          where attempts >= max_attempts
            and updated_at < ${new Date(getNow() - FAILED_JOB_RETENTION_MS)}
        ))
      `.execute(db);
    },
  };
}
