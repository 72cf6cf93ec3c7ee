import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type pg from 'pg';
import type { Logger } from '../logger.ts';
import { createWorkerLogger } from '../worker/runner-options.ts';
import { createDatabase, createPool } from './connection.ts';
import { migrations } from './migrations/index.ts';

const MIGRATION_LOCK_ID = 7_201_001;

async function applyMigrations(pool: pg.Pool, logger: Logger): Promise<void> {
  await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  const migrator = new Migrator({
    db: createDatabase(pool),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}

/** Holds an advisory lock, so servers that start together migrate one after another. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger, { statementTimeoutMs: null });
  const lockConnection = await pool.connect().catch((error: unknown) => {
    throw new Error('Cannot connect to the database at DATABASE_URL', { cause: error });
  });
  try {
    await lockConnection.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await applyMigrations(pool, logger);
  } finally {
    lockConnection.release();
    // Closing the connection releases the lock.
    await pool.end();
  }
}
