import { CompiledQuery, type Kysely } from 'kysely';
import type { Tables } from './tables/index.ts';

export type PreparedQuery = Pick<CompiledQuery, 'sql' | 'parameters'>;

const statementNamesBySql = new Map<string, string>();

/** Kysely sends unnamed statements. Only those that `executePrepared` has seen have a name. */
export function getStatementName(sql: string): string | undefined {
  return statementNamesBySql.get(sql);
}

/**
 * Runs a statement that each connection parses and plans only once. For the busiest queries:
 * `sql` must come from a small fixed set of texts, since each stays in memory.
 */
export async function executePrepared<Row>(
  db: Kysely<Tables>,
  { sql, parameters }: CompiledQuery<Row> | PreparedQuery,
): Promise<Row[]> {
  if (!statementNamesBySql.has(sql)) {
    statementNamesBySql.set(sql, `tracker_${statementNamesBySql.size}`);
  }
  const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(sql, [...parameters]));
  return rows;
}
