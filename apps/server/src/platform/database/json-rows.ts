import { sql, type Expression } from 'kysely';
import type { Database } from './connection.ts';
import { executePrepared } from './prepared.ts';

/**
 * Reads the rows of `query` as one JSON value, which Node parses several times faster than pg
 * parses rows with arrays. Timestamps and bytes would arrive as text, so `query` must select none.
 * It is prepared, with the conditions of `executePrepared`.
 */
export async function readRowsAsJson<Row>(db: Database, query: Expression<Row>): Promise<Row[]> {
  const jsonQuery = sql<{
    rows: Row[] | null;
  }>`select json_agg(rows) as rows from ${query} as rows`;
  const [result] = await executePrepared(db, jsonQuery.compile(db));
  return result?.rows ?? [];
}
