import { randomUUID } from 'node:crypto';
import { createSessionRoute, requestSignInCodeRoute } from '@tracker/core/account';
import { searchTitlesRoute } from '@tracker/core/catalogue';
import { sql } from 'kysely';
import type { Cluster } from '../support/cluster.ts';
import { sendRequest } from '../support/friends.ts';
import type { TestMember } from '../support/members.ts';
import { registerDevice } from '../support/notifications.ts';
import { readSignInCode } from '../support/sign-in-code.ts';

/** Above every timeout that the server applies to an outside service. */
const REQUEST_OPTIONS = { timeoutMs: 20_000 };

export function readHealthStatuses({ servers }: Cluster) {
  return Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/health`)).status));
}

/** The query is unique, so the cache cannot answer it. */
export function searchCatalogues({ api }: TestMember) {
  return api.callRoute(searchTitlesRoute, { query: { query: randomUUID() } }, REQUEST_OPTIONS);
}

export async function signInByMail({ smtp }: Cluster, { api, email }: TestMember) {
  await api.callRoute(requestSignInCodeRoute, { body: { email } }, REQUEST_OPTIONS);
  const code = readSignInCode(smtp.messages, email);
  return api.callRoute(createSessionRoute, { body: { email, code } });
}

/** Sends a friend request to a new member. Returns the device token that should get a push. */
export async function triggerPush(cluster: Cluster, sender: TestMember) {
  const recipient = await cluster.createMember();
  const deviceToken = await registerDevice(recipient);
  await sendRequest(sender, recipient);
  return deviceToken;
}

/** Counts the jobs that are due, locked, or waiting for a retry. */
export async function countUnfinishedJobs({ db }: Cluster) {
  const { rows } = await sql`
    select from graphile_worker.jobs
    where locked_at is not null or (attempts < max_attempts and (attempts > 0 or run_at <= now()))
  `.execute(db);
  return rows.length;
}

/** Skips the queue's backoff, which is nearly a minute after a job's fourth attempt. */
export async function retryFailedJobsNow({ db }: Cluster) {
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where attempts > 0), run_at => now()
    )
  `.execute(db);
}
