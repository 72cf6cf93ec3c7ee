import { userInfo } from 'node:os';
import pg from 'pg';

/** The PostgreSQL server on which development, tests and the benchmark create their databases. */
function getServerUrl(): string {
  const userName = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${userName}@127.0.0.1:5432/postgres`;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runAdminQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getServerUrl(),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${(error as Error).message}).\n` +
        'Start it, or set DATABASE_URL for a role that may create databases, for example:\n' +
        '  DATABASE_URL=postgres://user:password@localhost:5432/postgres',
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Returns the database's URL. */
export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template1',
): Promise<string> {
  const existing = await runAdminQuery('select 1 from pg_database where datname = $1', [
    databaseName,
  ]);
  if (existing.rowCount === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`,
    );
  }
  return getDatabaseUrl(databaseName);
}

/** Ends this role's sessions first. `with (force)` needs more privileges while autovacuum runs. */
export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}
