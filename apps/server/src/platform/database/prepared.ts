import { CompiledQuery, type Kysely, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Tables } from './tables/index.ts';

const statementNamesBySql = new Map<string, string>();

/** Kysely sends unnamed statements. This pool names those that `executePrepared` has seen. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      return {
        query: (text: string, values: unknown[]) =>
          client.query({ name: statementNamesBySql.get(text), text, values }),
        release: (shouldDestroy?: boolean) => client.release(shouldDestroy),
      } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

/**
 * Runs a statement that each connection parses and plans only once. For the busiest queries:
 * `sql` must come from a small fixed set of texts, since each stays in memory.
 */
export async function executePrepared<Row>(
  db: Kysely<Tables>,
  { sql, parameters }: CompiledQuery<Row> | Pick<CompiledQuery, 'sql' | 'parameters'>,
): Promise<Row[]> {
  if (!statementNamesBySql.has(sql)) {
    statementNamesBySql.set(sql, `tracker_${statementNamesBySql.size}`);
  }
  const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(sql, [...parameters]));
  return rows;
}
