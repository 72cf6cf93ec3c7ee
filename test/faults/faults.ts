import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Cluster } from '../support/cluster.ts';
import { waitUntil } from '../support/wait-until.ts';
import { readHealthStatuses, searchCatalogues, signInByMail, triggerPush } from './probes.ts';
import type { WriteLoad } from './write-load.ts';

const TERMINATION_COUNT = 5;
const TERMINATION_INTERVAL_MS = 200;
const DATABASE_OUTAGE_MS = 2_500;

interface Fault {
  description: string;
  /** Resolves once the fault is removed again. */
  inject(cluster: Cluster, load: WriteLoad): Promise<void>;
}

async function killAndReplaceServer(cluster: Cluster, index: number) {
  assert.equal(await cluster.servers[index].stop('SIGKILL'), null, 'The server had already exited');
  await cluster.replaceServer(index);
}

async function restartServer(cluster: Cluster) {
  assert.equal(await cluster.servers[1].stop('SIGTERM'), 0, 'The server did not stop cleanly');
  await cluster.replaceServer(1);
}

/** Affects only this run's database, and needs no superuser. */
async function terminateDatabaseSessions({ db }: Cluster) {
  for (let count = 0; count < TERMINATION_COUNT; count += 1) {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
    `.execute(db);
    await sleep(TERMINATION_INTERVAL_MS);
  }
}

async function disconnectDatabase(cluster: Cluster) {
  cluster.databaseProxy.setMode('reset');
  await sleep(DATABASE_OUTAGE_MS);
  assert.deepEqual(await readHealthStatuses(cluster), [503, 503]);
  cluster.databaseProxy.setMode('forward');
}

async function hangOutsideServices(cluster: Cluster, load: WriteLoad) {
  const { tmdb, openLibrary, expoPush, smtpProxy } = cluster;
  const member = await cluster.createMember(cluster.servers[0].url);
  const releaseFunctions = [tmdb, openLibrary, expoPush].map((server) => server.holdRequests());
  smtpProxy.setMode('hang');
  const deviceToken = await triggerPush(cluster, member);

  async function killServerDuringJobs() {
    await waitUntil('a push is in progress', () =>
      expoPush.requests.some(({ body }) => body.includes(deviceToken)),
    );
    await waitUntil('both servers hold job locks', async () => {
      const query = sql`select distinct locked_by from graphile_worker.jobs where locked_by is not null`;
      return (await query.execute(cluster.db)).rows.length >= cluster.servers.length;
    });
    await killAndReplaceServer(cluster, 1);
  }

  await Promise.all([
    assert.rejects(searchCatalogues(member), { code: 'catalogue_unavailable' }),
    assert.rejects(signInByMail(cluster, member), { code: 'unavailable' }),
    killServerDuringJobs(),
  ]);
  const writeCount = load.countWrites();
  await waitUntil(
    'writes are acknowledged while the services hang',
    () => load.countAcknowledgedWrites() >= writeCount,
  );

  for (const releaseRequests of releaseFunctions) releaseRequests();
  smtpProxy.setMode('forward');
}

export const FAULTS: Fault[] = [
  {
    description: 'Catalogues, SMTP and push hang, and a server is killed during its jobs',
    inject: hangOutsideServices,
  },
  { description: 'PostgreSQL terminates every session', inject: terminateDatabaseSessions },
  {
    description: 'The other server is killed',
    inject: (cluster) => killAndReplaceServer(cluster, 0),
  },
  { description: 'The database is unreachable', inject: disconnectDatabase },
  { description: 'A server is restarted gracefully', inject: restartServer },
];
