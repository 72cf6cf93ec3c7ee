import { sql } from 'kysely';
import type { Database } from '../../../../../apps/server/src/platform/database/connection.ts';

/** A refused request may still count against a limit or a code's attempts, and fill the catalogue cache. */
const UNLOGGED_TABLES = [
  'rate_limits',
  'sign_in_codes',
  'catalogue_rate_budgets',
  'catalogue_replies',
  'titles',
];

/** Adds triggers that record each written row. A write that is rolled back leaves no record. */
export async function installWriteLog(db: Database) {
  const tables = (await db.introspection.getTables()).filter(
    ({ schema, name, isView }) => schema === 'public' && !isView && !UNLOGGED_TABLES.includes(name),
  );
  const triggers = tables.map(
    ({ name }) => sql`
      create trigger log_write after insert or update or delete on ${sql.table(name)}
      for each row execute function log_write()`,
  );
  await sql`
    create unlogged table write_log (table_name text);
    create function log_write() returns trigger language plpgsql as
      'begin insert into write_log values (tg_table_name); return null; end';
    ${sql.join(triggers, sql`;`)}
  `.execute(db);
}

/** Returns the tables written since the last call. Also resets rate limits, for the next request. */
export async function takeWrittenTables(db: Database) {
  const { rows } = await sql<{ table_name: string }>`
    with limits as (delete from rate_limits), writes as (delete from write_log returning table_name)
    select distinct table_name from writes
  `.execute(db);
  return rows.map(({ table_name }) => table_name);
}
