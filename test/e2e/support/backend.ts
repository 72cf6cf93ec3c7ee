import type { Profile } from '@tracker/core/account';
import { sql } from 'kysely';
import {
  createDatabase,
  createPool,
  type Database,
} from '../../../apps/server/src/platform/database/connection.ts';
import { createLogger } from '../../../apps/server/src/platform/logger.ts';
import { disableSynchronousCommit } from '../../support/database.ts';
import { createTestMember } from '../../support/members.ts';
import { startOutsideServices } from '../../support/outside-services.ts';
import { startServerProcess } from '../../support/server-process.ts';
import { waitUntil } from '../../support/wait-until.ts';

/** Records every scheduled job as already run, so the time of day has no effect on a test. */
function disableScheduledJobs(db: Database) {
  const update = sql`update graphile_worker._private_known_crontabs set last_execution = now() + '1 day'`;
  return waitUntil('the worker has registered its schedules', async () =>
    Boolean((await update.execute(db)).numAffectedRows),
  );
}

/** The built production server and web app, connected to local outside services. */
export async function startBackend() {
  const outside = await startOutsideServices();
  await disableSynchronousCommit(outside.database.name);
  const server = await startServerProcess({
    ...outside.environment,
    // Each browser profile sends its own X-Forwarded-For, so tests share no per-client rate limit.
    TRUST_PROXY: '127.0.0.1',
    // With two pools per server and the one below, four workers open at most 72 connections.
    DATABASE_POOL_SIZE: '8',
  });
  const logger = createLogger('error');
  const pool = createPool(outside.database.url, logger, { size: 2 });
  const platform = { db: createDatabase(pool), logger, getNow: Date.now };
  await disableScheduledJobs(platform.db);

  return {
    ...outside,
    url: server.url,
    logLines: server.logLines,
    db: platform.db,
    createMember: (profile?: Partial<Profile>) => createTestMember(platform, server.url, profile),
    async stop() {
      await server.stop();
      await pool.end();
      await outside.stop();
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
