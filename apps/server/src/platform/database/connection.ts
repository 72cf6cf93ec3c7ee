import { noop } from 'es-toolkit';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger.ts';
import { createKyselyPool } from './kysely-pool.ts';
import type { Tables } from './tables/index.ts';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

// By default pg returns bigint and numeric as strings, and date as a Date in the server's zone.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

/** Includes the wait for a free connection. Below the app's own timeout, so the 503 reaches it. */
const CONNECTION_TIMEOUT_MS = 8_000;
const REQUEST_STATEMENT_TIMEOUT_MS = 15_000;
/** How long past the statement timeout a silent database is waited for. */
const REPLY_MARGIN_MS = 2_000;
/** Above the app's poll interval, so a connection keeps its prepared statements between polls. */
const IDLE_TIMEOUT_MS = 60_000;

export interface PoolOptions {
  size?: number;
  /** Null disables the timeout. The default suits requests. */
  statementTimeoutMs?: number | null;
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  { size, statementTimeoutMs = REQUEST_STATEMENT_TIMEOUT_MS }: PoolOptions = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    // The planner overestimates reads of a large library, and compiling them takes longer than running them.
    options: '-c jit=off',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: IDLE_TIMEOUT_MS,
    ...(statementTimeoutMs !== null && {
      statement_timeout: statementTimeoutMs,
      query_timeout: statementTimeoutMs + REPLY_MARGIN_MS,
      // Frees the row locks of a server that lost its network in the middle of a transaction.
      idle_in_transaction_session_timeout: statementTimeoutMs,
    }),
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection failed'));
  });
  pool.on('error', noop);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: createKyselyPool(pool) }) });
}
