import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { getStatementName } from './prepared.ts';
import { DatabaseUnavailableError, isTransientQueryError } from './unavailable-error.ts';

function createKyselyClient(client: pg.PoolClient): PostgresPoolClient {
  // After a transient error the connection may be closing, or still busy with its query.
  let isReusable = true;
  return {
    async query(text: string, values: unknown[]) {
      try {
        return await client.query({ name: getStatementName(text), text, values });
      } catch (error) {
        if (!isTransientQueryError(error)) throw error;
        isReusable = false;
        throw new DatabaseUnavailableError(error);
      }
    },
    release: (shouldDestroy?: boolean) => client.release(shouldDestroy || !isReusable),
  } as unknown as PostgresPoolClient;
}

/** Names prepared statements, and reports every outage as a DatabaseUnavailableError. */
export function createKyselyPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      try {
        return createKyselyClient(await pool.connect());
      } catch (error) {
        throw new DatabaseUnavailableError(error);
      }
    },
    end: () => pool.end(),
  };
}
