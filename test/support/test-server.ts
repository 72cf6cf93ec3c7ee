import type { Profile } from '@tracker/core/account';
import { runOnce } from 'graphile-worker';
import {
  createJobHandlers,
  createServer,
  type ServerParts,
} from '../../apps/server/src/create-server.ts';
import { createDatabase, createPool } from '../../apps/server/src/platform/database/connection.ts';
import { migrateDatabase } from '../../apps/server/src/platform/database/migrate.ts';
import { createLogger } from '../../apps/server/src/platform/logger.ts';
import { parseSettings, settingsSchema } from '../../apps/server/src/platform/settings.ts';
import { createWorkerLogger } from '../../apps/server/src/platform/worker/runner-options.ts';
import { createProductionParts } from '../../apps/server/src/production-parts.ts';
import { disableSynchronousCommit } from './database.ts';
import { createTestMember } from './members.ts';
import { startOutsideServices } from './outside-services.ts';

/** The production wiring in this process, with an adjustable clock. Jobs run only on request. */
export async function startTestServer(
  overrides: Partial<ServerParts> = {},
  logger = createLogger('error'),
  prepareDatabase?: (databaseUrl: string) => Promise<void>,
) {
  const outside = await startOutsideServices();
  await disableSynchronousCommit(outside.database.name);
  await prepareDatabase?.(outside.database.url);
  await migrateDatabase(outside.database.url, logger);
  const pool = createPool(outside.database.url, logger);

  let clockOffsetMs = 0;
  const platform = { db: createDatabase(pool), logger, getNow: () => Date.now() + clockOffsetMs };
  const settings = parseSettings(settingsSchema, outside.environment);
  const parts = { ...createProductionParts(settings, platform), ...overrides };
  const app = await createServer(parts);
  const jobHandlers = createJobHandlers(parts);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...outside,
    url,
    app,
    parts,
    platform,
    db: platform.db,
    createMember: (profile?: Partial<Profile>) => createTestMember(platform, url, profile),
    setNow(timestamp: number) {
      clockOffsetMs = timestamp - Date.now();
    },
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
    async runJob(name: string, payload: unknown = {}) {
      const handler = jobHandlers.find((candidate) => candidate.name === name);
      if (!handler) throw new Error(`No job handler is named ${name}`);
      await handler.run(payload);
    },
    /** Runs every queued job that is due by the database's clock. */
    async runQueuedJobs() {
      await runOnce({
        pgPool: pool,
        logger: createWorkerLogger(logger),
        noHandleSignals: true,
        taskList: Object.fromEntries(jobHandlers.map(({ name, run }) => [name, run])),
      });
    },
    async stop() {
      await app.close();
      await pool.end();
      await outside.stop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
