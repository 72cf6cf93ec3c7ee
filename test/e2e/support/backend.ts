import type { Profile } from '@tracker/core/account';
import {
  createDatabase,
  createPool,
} from '../../../apps/server/src/platform/database/connection.ts';
import { createLogger } from '../../../apps/server/src/platform/logger.ts';
import { createTestMember } from '../../support/members.ts';
import { startOutsideServices } from '../../support/outside-services.ts';
import { startServerProcess } from '../../support/server-process.ts';

/** The built production server and web app, connected to local outside services. */
export async function startBackend() {
  const outside = await startOutsideServices();
  // Each browser profile sends its own X-Forwarded-For, so tests share no per-client rate limit.
  const server = await startServerProcess({ ...outside.environment, TRUST_PROXY: '127.0.0.1' });
  const logger = createLogger('error');
  const pool = createPool(outside.database.url, logger);
  const platform = { db: createDatabase(pool), logger, getNow: Date.now };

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
