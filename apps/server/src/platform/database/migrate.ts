import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type pg from 'pg';
import { createWorkerLogger } from '../jobs.ts';
import type { Logger } from '../logger.ts';
import { createDatabase } from './connection.ts';
import { migrations } from './migrations/index.ts';

const MIGRATION_LOCK_ID = 7_201_001;

/** Holds an advisory lock, so servers that start together migrate one after another. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const lockConnection = await pool.connect();
  try {
    await lockConnection.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    const migrator = new Migrator({
      db: createDatabase(pool),
      provider: { getMigrations: () => Promise.resolve(migrations) },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('Database migration failed', { cause: error });
  } finally {
    // Destroying the connection releases the lock.
    lockConnection.release(true);
  }
}
