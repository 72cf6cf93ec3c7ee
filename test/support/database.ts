import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/postgres.ts';

/** An empty database with a unique name. */
export async function createTestDatabase() {
  const name = `tracker_test_${randomBytes(6).toString('hex')}`;
  const url = await createDatabaseIfMissing(name);
  return { name, url, drop: () => dropDatabase(name) };
}
