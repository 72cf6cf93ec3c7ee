import { groupBy, memoize } from 'es-toolkit';
import { CompiledQuery, type Selectable } from 'kysely';
import { executePrepared } from '../../platform/database/prepared.ts';
import type { LibraryTables } from '../../platform/database/tables/library.ts';
import type { Platform } from '../../platform/platform.ts';
import type { LibraryHead } from './queries.ts';

const PRIMARY_KEYS = {
  entries: 'user_id, title_key',
  episode_marks: 'user_id, title_key, season, episode',
  viewings: 'user_id, title_key, id',
  list_items: 'user_id, title_key, list_id',
  activities: 'user_id, title_key, local_date',
  top_tens: 'user_id',
  top_ten_items: 'user_id, position',
  lists: 'user_id, id',
  list_sharing: 'user_id, list_id',
  reading_goals: 'user_id, year',
  spoiler_settings: 'user_id',
};

type TableName = keyof typeof PRIMARY_KEYS;
export type Row<Table extends TableName> = Omit<
  Selectable<LibraryTables[Table]>,
  'user_id' | 'inserted_at'
>;

export interface RowChange {
  operation: 'upsert' | 'delete';
  table: TableName;
  row: object;
}

export interface Write {
  previousHead: LibraryHead;
  head: LibraryHead;
  changes: RowChange[];
}

export function createUpsert<Table extends TableName>(table: Table, row: Row<Table>): RowChange {
  return { operation: 'upsert', table, row };
}

/** Deletes the member's rows that match every column of `row`. */
export function createDelete<Table extends TableName>(
  table: Table,
  row: Partial<Row<Table>>,
): RowChange {
  return { operation: 'delete', table, row };
}

// Yields one row if the library is still at the head that was read, and holds its row lock.
// That head becomes a checkpoint.
const GUARD_SQL = `guard as (
  insert into libraries (user_id, version, token, member_record_version, record_count)
  values ($1, $2, $3, $4, $5)
  on conflict (user_id) do update
  set version = $2, token = $3, member_record_version = $4, record_count = $5
  where libraries.token = $6
  returning user_id
), checkpoint as (
  insert into library_checkpoints (user_id, token, version, created_at)
  select $1, $6, $7, $8 from guard
  on conflict (user_id, version) do update set token = $6, created_at = $8
)`;
const GUARD_PARAMETER_COUNT = 8;

function createChangeSql({ operation, table, row }: RowChange, parameterIndex: number): string {
  const columns = Object.keys(row);
  const source = `guard, json_populate_recordset(null::${table}, $${parameterIndex}) as change`;
  if (operation === 'delete') {
    const conditions = columns.map((column) => `and ${table}.${column} = change.${column}`);
    // OFFSET keeps this one index look-up per change. As a join it scans all of the member's rows.
    return `delete from ${table} where ctid = any(array(
      select matched.ctid from ${source}, lateral (
        select ctid from ${table} where ${table}.user_id = guard.user_id ${conditions.join(' ')} offset 0
      ) as matched
    ))`;
  }
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return `insert into ${table} (user_id, ${columns.join()}) select $1, ${columns.join()} from ${source}
    on conflict (${PRIMARY_KEYS[table]}) do update set ${assignments.join()}`;
}

function getGroupKey({ operation, table, row }: RowChange): string {
  return operation === 'upsert' ? table : `${table} delete ${Object.keys(row).join()}`;
}

/** A tap changes at most this many groups. Larger combinations are too many to keep prepared. */
const MAX_PREPARED_GROUP_COUNT = 3;

/** `firstChanges` holds one change of each group, in the order of the groups' parameters. */
function createWriteSql(firstChanges: RowChange[]): string {
  const clauses = firstChanges.map(
    (change, index) =>
      `change_${index} as (${createChangeSql(change, GUARD_PARAMETER_COUNT + index + 1)})`,
  );
  return `with ${[GUARD_SQL, ...clauses].join()} select from guard`;
}

const getPreparedWriteSql = memoize(createWriteSql, {
  getCacheKey: (firstChanges) => firstChanges.map(getGroupKey).join(';'),
});

/**
 * Moves the library from `previousHead` to `head` and applies `changes`, in one atomic statement.
 * Returns false, and writes nothing, when another write has replaced `previousHead`.
 */
export async function writeChanges(
  { db, getNow }: Platform,
  userId: string,
  { previousHead, head, changes }: Write,
): Promise<boolean> {
  const groups = Object.values(groupBy(changes, getGroupKey));
  const firstChanges = groups.flatMap((group) => group.slice(0, 1));
  const parameters = [
    userId,
    head.version,
    head.token,
    head.member_record_version,
    head.record_count,
    previousHead.token,
    previousHead.version,
    new Date(getNow()),
    ...groups.map((group) => JSON.stringify(group.map(({ row }) => row))),
  ];
  const rows =
    groups.length <= MAX_PREPARED_GROUP_COUNT
      ? await executePrepared(db, { sql: getPreparedWriteSql(firstChanges), parameters })
      : (await db.executeQuery(CompiledQuery.raw(createWriteSql(firstChanges), parameters))).rows;
  return rows.length > 0;
}
