import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, runAdminQuery } from '../../dev/postgres.ts';

/** An empty database with a unique name. */
export async function createTestDatabase() {
  const name = `tracker_test_${randomBytes(6).toString('hex')}`;
  const url = await createDatabaseIfMissing(name);
  return { name, url, drop: () => dropDatabase(name) };
}

/**
 * Commits of later sessions do not wait for the disk. Each dropped database forces a checkpoint,
 * which would otherwise stall the other workers' requests past the server's timeouts.
 */
export async function disableSynchronousCommit(databaseName: string) {
  await runAdminQuery(`alter database ${databaseName} set synchronous_commit = off`);
}
