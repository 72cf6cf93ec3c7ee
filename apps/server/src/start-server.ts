import { MINUTE_MS } from '@tracker/core/common';
import type pg from 'pg';
import { createHealthServer, createJobHandlers, createServer } from './create-server.ts';
import { createDatabase, createPool } from './platform/database/connection.ts';
import { migrateDatabase } from './platform/database/migrate.ts';
import type { Logger } from './platform/logger.ts';
import type { Settings } from './platform/settings.ts';
import { startWorker } from './platform/worker/worker.ts';
import { createProductionParts, type ProductionParts } from './production-parts.ts';

const JOB_STATEMENT_TIMEOUT_MS = 10 * MINUTE_MS;

/** Resolves when the requests or jobs in progress have ended. */
export type StopFunction = () => Promise<void>;

function createParts(settings: Settings, pool: pg.Pool, logger: Logger): ProductionParts {
  return createProductionParts(settings, { db: createDatabase(pool), logger, getNow: Date.now });
}

async function startHttpServer(
  settings: Settings,
  webDirectory: string,
  logger: Logger,
): Promise<StopFunction> {
  const pool = createPool(settings.DATABASE_URL, logger, { size: settings.DATABASE_POOL_SIZE });
  const parts = createParts(settings, pool, logger);
  const app =
    settings.SERVER_ROLE === 'worker'
      ? await createHealthServer(parts.platform)
      : await createServer({ ...parts, webDirectory });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  return async () => {
    await app.close();
    parts.mailer.close();
    await pool.end();
  };
}

/** Jobs have a pool of their own, so they never take a connection that a request needs. */
function startJobs(settings: Settings, logger: Logger): StopFunction {
  const pool = createPool(settings.DATABASE_URL, logger, {
    size: settings.DATABASE_POOL_SIZE,
    statementTimeoutMs: JOB_STATEMENT_TIMEOUT_MS,
  });
  const parts = createParts(settings, pool, logger);
  const handlers = createJobHandlers(parts);
  const worker = startWorker(pool, handlers, logger, settings.JOB_LOCK_TIMEOUT_SECONDS * 1000);
  return async () => {
    await worker.stop();
    parts.mailer.close();
    await pool.end();
  };
}

/** Migrates the database, then starts what SERVER_ROLE names. */
export async function startServer(
  settings: Settings,
  webDirectory: string,
  logger: Logger,
): Promise<StopFunction> {
  await migrateDatabase(settings.DATABASE_URL, logger);
  const stopHttpServer = await startHttpServer(settings, webDirectory, logger);
  const stopJobs = settings.SERVER_ROLE === 'web' ? undefined : startJobs(settings, logger);
  return async () => {
    await Promise.all([stopHttpServer(), stopJobs?.()]);
  };
}
