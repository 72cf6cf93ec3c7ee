import type { TitleKey } from '@tracker/core/catalogue';
import type { ExportRow } from '@tracker/core/transfer';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { readRowsAsJson } from '../../platform/database/json-rows.ts';
import { TITLE_VALUES_SQL } from '../library/index.ts';

type IsbnsByKey = ReadonlyMap<TitleKey | null, string>;

/** The catalogue holds works, which have no ISBN. An imported book has that of the member's edition. */
export async function readImportedIsbns(db: Database, userId: string): Promise<IsbnsByKey> {
  const isbn = sql<string>`item #>> '{ids,isbns,0}'`;
  const rows = await db
    .selectFrom('imports')
    .innerJoin('import_items', 'import_items.import_id', 'imports.id')
    .select(['title_key', isbn.as('isbn')])
    .where('user_id', '=', userId)
    .where('title_key', 'like', 'book:%')
    .where(isbn, 'is not', null)
    .orderBy('import_items.id')
    .execute();
  return new Map(rows.map((row) => [row.title_key, row.isbn]));
}

export async function readExportRows(
  db: Database,
  userId: string,
  titleKeys: TitleKey[],
  isbnsByKey: IsbnsByKey,
): Promise<ExportRow[]> {
  // The LIMIT and the subquery keep this one index look-up per key. Otherwise each batch could
  // scan the whole library of a member whom the planner's statistics lack.
  const entry = db
    .selectFrom('entries')
    .select(['title_key', 'status'])
    .select(sql.raw<ExportRow['values']>(TITLE_VALUES_SQL).as('values'))
    .where(sql<boolean>`user_id = (select ${userId}::uuid) and title_key = batch_key`)
    .limit(sql.lit(1));
  const query = db
    .selectFrom(sql`json_array_elements_text(${JSON.stringify(titleKeys)})`.as('batch_key'))
    .crossJoinLateral(entry.as('entry'))
    .leftJoin('titles', 'titles.key', 'entry.title_key')
    .selectAll('entry')
    .select(['title', 'year', 'authors', 'imdb_id']);
  const rows = await readRowsAsJson(db, query);
  return rows.map((row) => ({ isbn: isbnsByKey.get(row.title_key) ?? null, ...row }));
}
