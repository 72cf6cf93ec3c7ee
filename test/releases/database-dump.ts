import { sql } from 'kysely';
import type { Database } from '../../apps/server/src/platform/database/connection.ts';

interface Table {
  name: string;
  columns: string[];
}

/** In order of creation, so that a table follows those that it references. */
async function listTables(db: Database) {
  const { rows } = await sql<Table>`
    select relname as name, json_agg(attname order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relname not like 'kysely%'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by pg_class.oid, relname
    order by pg_class.oid
  `.execute(db);
  return rows;
}

async function dumpTable(db: Database, { name, columns }: Table) {
  const literals = columns.map((column) => sql`quote_nullable(${sql.id(column)})`);
  const { rows } = await sql<{ text: string }>`
    select concat_ws(', ', ${sql.join(literals)}) as text from ${sql.id(name)} order by 1
  `.execute(db);
  if (rows.length === 0) throw new Error(`The table ${name} is empty. Fill it in seed.ts`);
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const valueList = rows.map(({ text }) => `  (${text})`).join(',\n');
  return `insert into ${name} (${columnList}) overriding system value values\n${valueList};`;
}

/** Data only, without the job queue's schema. Throws if a table is empty. */
export async function dumpDatabase(db: Database) {
  const tables = await listTables(db);
  const insertions = await Promise.all(tables.map((table) => dumpTable(db, table)));
  const { rows: sequences } = await sql<{ statement: string }>`
    select format('select setval(%L, %s);', sequencename, last_value) as statement
    from pg_sequences where schemaname = 'public' and last_value is not null order by sequencename
  `.execute(db);
  return [...insertions, ...sequences.map(({ statement }) => statement)].join('\n\n');
}

export async function countRowsByTable(db: Database) {
  const rowCounts: Record<string, number> = {};
  for (const { name } of await listTables(db)) {
    rowCounts[name] = (await sql`select from ${sql.id(name)}`.execute(db)).rows.length;
  }
  return rowCounts;
}
