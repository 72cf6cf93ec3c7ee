import { titleKeySchema, type TitleKey } from '@tracker/core/catalogue';
import { z } from 'zod';
import type { Database } from '../../../platform/database/connection.ts';
import { enqueueJob, type JobDefinition } from '../../../platform/jobs.ts';

/** With the queue's backoff, the last attempt is about 3.5 hours after the first. */
const MAX_ATTEMPTS = 10;

interface TitleJob extends JobDefinition<{ title_key: TitleKey }> {
  priority: number;
}

const payloadSchema = z.object({ title_key: titleKeySchema });

export const announceTitleJob: TitleJob = { name: 'announce_title', payloadSchema, priority: 5 };

/** Runs after every other job, since no member is waiting for it. */
export const refreshTitleJob: TitleJob = { name: 'refresh_title', payloadSchema, priority: 30 };

/** One job per title, so that one title's failure does not hold back the others. */
export async function enqueueTitleJobs(
  db: Database,
  job: TitleJob,
  titles: { key: TitleKey }[],
): Promise<void> {
  const options = { priority: job.priority, maxAttempts: MAX_ATTEMPTS };
  for (const { key } of titles) {
    await enqueueJob(db, job, { title_key: key }, { ...options, jobKey: `${job.name}:${key}` });
  }
}
