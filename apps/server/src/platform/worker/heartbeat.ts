import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Logger } from '../logger.ts';

const HEARTBEATS_PER_TIMEOUT = 4;

async function recordHeartbeat(db: Database, runnerId: string): Promise<void> {
  await sql`
    insert into job_runners (id, heartbeat_at) values (${runnerId}, now())
    on conflict (id) do update set heartbeat_at = now()
  `.execute(db);
}

/** `runnerId` is alive however old its heartbeat is, so it keeps its own locks. */
async function unlockAbandonedJobs(
  db: Database,
  runnerId: string,
  lockTimeoutMs: number,
): Promise<void> {
  const expiry = sql`now() - make_interval(secs => ${lockTimeoutMs / 1000})`;
  await sql`delete from job_runners where heartbeat_at < ${expiry} and id <> ${runnerId}`.execute(
    db,
  );
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${expiry} and locked_by not in (select id from job_runners)
    having count(*) > 0
  `.execute(db);
}

/**
 * Keeps the job locks of `runnerId` valid, and releases those of runners that have been silent for
 * `lockTimeoutMs`, which graphile-worker does only after four hours. Returns the stop function.
 */
export function startHeartbeat(
  db: Database,
  logger: Logger,
  runnerId: string,
  lockTimeoutMs: number,
): () => Promise<void> {
  async function sendHeartbeat(): Promise<void> {
    try {
      await recordHeartbeat(db, runnerId);
      await unlockAbandonedJobs(db, runnerId, lockTimeoutMs);
    } catch (error) {
      logger.warn({ err: error }, 'Job runner heartbeat failed');
    }
  }

  let latestHeartbeat = sendHeartbeat();
  const timer = setInterval(() => {
    latestHeartbeat = sendHeartbeat();
  }, lockTimeoutMs / HEARTBEATS_PER_TIMEOUT);
  return () => {
    clearInterval(timer);
    return latestHeartbeat;
  };
}
