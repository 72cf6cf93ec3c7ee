import { sql } from 'kysely';
import { afterAll, beforeEach } from 'vitest';
import { createCatalogue } from '../../../../apps/server/src/features/catalogue/index.ts';
import { startTestServer } from '../../../support/test-server.ts';

/** A failure that is not retried, so a test does not wait for the retry delay. */
export const UNRETRIED_STATUS = 403;

/** A test server whose cache, job queue, clock and sources are reset before each test. */
export async function startCatalogueServer() {
  const server = await startTestServer();
  afterAll(() => server.stop());
  beforeEach(async () => {
    server.tmdb.reset();
    server.openLibrary.reset();
    server.setNow(Date.now());
    await sql`
      delete from titles;
      delete from catalogue_replies;
      select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
    `.execute(server.db);
  });

  return {
    ...server,
    catalogue: createCatalogue(server.platform, server.parts.catalogueProvider),
    /** Removes the queued jobs named `name`, and returns their payloads. */
    async takeJobPayloads(name: string) {
      const { rows } = await sql<{ payload: unknown }>`
        select payload from graphile_worker.complete_jobs(
          array(select id from graphile_worker.jobs where task_identifier = ${name})
        ) order by id
      `.execute(server.db);
      return rows.map((row) => row.payload);
    },
  };
}
