import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createDatabase,
  createPool,
  type PoolOptions,
} from '../../../../apps/server/src/platform/database/connection.ts';
import { migrateDatabase } from '../../../../apps/server/src/platform/database/migrate.ts';
import { migrations } from '../../../../apps/server/src/platform/database/migrations/index.ts';
import { DatabaseUnavailableError } from '../../../../apps/server/src/platform/database/unavailable-error.ts';
import { createLogger } from '../../../../apps/server/src/platform/logger.ts';
import { createTestDatabase } from '../../../support/database.ts';
import { startDatabaseProxy } from '../../../support/tcp-proxy.ts';

const logger = createLogger('silent');
const database = await createTestDatabase();
const proxy = await startDatabaseProxy(database.url);
afterAll(async () => {
  await proxy.stop();
  await database.drop();
});

function openDatabase(options: PoolOptions = {}) {
  const db = createDatabase(createPool(proxy.url, logger, { size: 1, ...options }));
  onTestFinished(() => db.destroy());
  return db;
}

test('concurrent migrations of an empty database apply each step once', async () => {
  await Promise.all(range(3).map(() => migrateDatabase(database.url, logger)));
  const { rows } = await sql`select name from kysely_migration order by name`.execute(
    openDatabase(),
  );
  expect(rows).toEqual(
    Object.keys(migrations)
      .sort()
      .map((name) => ({ name })),
  );
});

test('PostgreSQL cancels a statement at the timeout', async () => {
  const query = sql`select pg_sleep(50)`.execute(openDatabase({ statementTimeoutMs: 200 }));
  await expect(query).rejects.toMatchObject({
    message: 'The database is unavailable',
    cause: { code: '57014' },
  });
});

test('a connection that is lost during a transaction is replaced', async () => {
  const db = openDatabase();
  const result = db.transaction().execute(async () => proxy.setMode('forward'));
  await expect(result).rejects.toThrow(DatabaseUnavailableError);
  expect((await sql`select 1`.execute(db)).rows).toHaveLength(1);
});

test('a faulty query is not reported as an outage', async () => {
  await expect(sql`select 1 / 0`.execute(openDatabase())).rejects.toThrow('division by zero');
});
