import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { setRating } from '@tracker/core/library';
import { createUnknownTitle } from '@tracker/core/sync';
import { difference, range } from 'es-toolkit';
import { createDatabaseIfMissing } from '../../dev/postgres.ts';
import type { Cluster } from '../support/cluster.ts';
import { openDevice, type TestDevice } from '../support/sync-device.ts';
import { listWriteIds, readStoredWriteIds } from './writes.ts';

const MAX_DUMP_BYTES = 200_000_000;

function listDeviceWriteIds(device: TestDevice) {
  return [...device.getState().records.values()].flatMap(listWriteIds);
}

/** Returns the ids of the writes, once the server has acknowledged them. */
async function rateFilms(device: TestDevice, filmIds: number[]) {
  await device.syncNow();
  const earlierIds = listDeviceWriteIds(device);
  for (const filmId of filmIds) {
    device.editTitle(createUnknownTitle(`film:${filmId}`), (context) => setRating(context, 7));
    await device.syncNow();
  }
  return difference(listDeviceWriteIds(device), earlierIds);
}

function dumpDatabase({ database }: Cluster) {
  return execFileSync('pg_dump', ['--format=custom', `--dbname=${database.url}`], {
    maxBuffer: MAX_DUMP_BYTES,
  });
}

async function restoreDatabase(cluster: Cluster, dump: Buffer) {
  const { servers, database } = cluster;
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
  await createDatabaseIfMissing(database.name);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${database.url}`], {
    input: dump,
  });
  await Promise.all(servers.map((_server, index) => cluster.replaceServer(index)));
}

/** Restores a backup that lacks writes of both devices of one member. */
export async function runRestoreScenario(cluster: Cluster) {
  const member = await cluster.createMember();
  const [phone, tablet] = [await openDevice(member), await openDevice(member)];

  const backedUpIds = await rateFilms(phone, range(1, 6));
  const dump = dumpDatabase(cluster);
  const phoneIds = await rateFilms(phone, range(11, 21));
  // The phone does not sync again before the restore, so only the tablet holds these.
  const tabletIds = await rateFilms(tablet, range(21, 31));
  const writeIds = [...backedUpIds, ...phoneIds, ...tabletIds];

  async function checkMissingWrites(step: string, expectedIds: string[]) {
    const missingIds = difference(writeIds, await readStoredWriteIds(member));
    console.log(`  ${step}, the server lacks ${missingIds.length} of ${writeIds.length} writes`);
    assert.deepEqual(missingIds, expectedIds);
  }

  await restoreDatabase(cluster, dump);
  await checkMissingWrites('After pg_restore', [...phoneIds, ...tabletIds]);
  // These take the member's version past the tablet's cursor, which must still be found stale.
  writeIds.push(...(await rateFilms(phone, range(31, 51))));
  await checkMissingWrites('After the phone syncs and writes more', tabletIds);
  await tablet.syncNow();
  await checkMissingWrites('After the tablet syncs', []);

  await phone.syncNow();
  for (const device of [phone, tablet]) {
    assert.deepEqual(new Set(listDeviceWriteIds(device)), new Set(writeIds));
  }
  console.log('  Both devices hold every write');
}
