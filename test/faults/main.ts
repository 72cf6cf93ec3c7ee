import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { withTimeout } from 'es-toolkit';
import { startCluster, type Cluster } from '../support/cluster.ts';
import { waitUntil } from '../support/wait-until.ts';
import { FAULTS } from './faults.ts';
import {
  countUnfinishedJobs,
  readHealthStatuses,
  retryFailedJobsNow,
  searchCatalogues,
  signInByMail,
  triggerPush,
} from './probes.ts';
import { runRestoreScenario } from './restore.ts';
import { startWriteLoad, type WriteLoad } from './write-load.ts';

const SERVER_SETTINGS = { JOB_LOCK_TIMEOUT_SECONDS: '5' };
const FAULT_INTERVAL_MS = 1_500;
const LOG_LINE_COUNT = 5;
const RUN_TIMEOUT_MS = 240_000;

async function checkRecovery(cluster: Cluster, load: WriteLoad) {
  await waitUntil('every outbox is empty', () => load.countUnsentEdits() === 0);
  assert.deepEqual(await readHealthStatuses(cluster), [200, 200]);

  const member = await cluster.createMember();
  assert.deepEqual((await searchCatalogues(member)).unavailable_types, []);
  assert.equal((await signInByMail(cluster, member)).user_id, member.id);
  const deviceToken = await triggerPush(cluster, member);
  await waitUntil('a push arrives', () => cluster.expoPush.listMessages(deviceToken).length > 0);
  await retryFailedJobsNow(cluster);
  await waitUntil('every job is finished', async () => (await countUnfinishedJobs(cluster)) === 0);
  console.log('Recovered: outboxes, both servers, search, sign-in, push and the job queue');
}

async function runScenarios(cluster: Cluster, load: WriteLoad) {
  console.log(
    `${load.deviceCount} devices write to ${cluster.servers.length} servers behind one address`,
  );
  for (const { description, inject } of FAULTS) {
    await sleep(FAULT_INTERVAL_MS);
    console.log(`  ${description}`);
    await inject(cluster, load);
  }
  load.stopWriting();
  await checkRecovery(cluster, load);
  load.stop();

  const acknowledgedCount = load.countAcknowledgedWrites();
  const lostCount = await load.countLostWrites();
  try {
    console.log('An older backup is restored');
    await runRestoreScenario(cluster);
  } finally {
    console.log(`\nAcknowledged writes: ${acknowledgedCount}\nLost writes: ${lostCount}`);
  }
  assert.equal(lostCount, 0, 'Acknowledged writes were lost');
  assert.equal(acknowledgedCount, load.countWrites(), 'Some writes were never acknowledged');
  assert.deepEqual(load.listErrorCodes(), ['unavailable']);
}

const cluster = await startCluster([SERVER_SETTINGS, SERVER_SETTINGS]);
try {
  const load = await startWriteLoad(cluster);
  await withTimeout(() => runScenarios(cluster, load), RUN_TIMEOUT_MS).finally(load.stop);
} catch (error) {
  for (const { url, logLines } of cluster.servers) {
    console.error([`Last log lines of ${url}:`, ...logLines.slice(-LOG_LINE_COUNT)].join('\n'));
  }
  throw error;
} finally {
  await cluster.stop();
}
