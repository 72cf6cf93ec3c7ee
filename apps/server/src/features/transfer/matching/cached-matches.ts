import { createTitleKey, type TitleKey } from '@tracker/core/catalogue';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import type { ItemRow } from '../import-rows.ts';
import type { MatchedTitle } from './match-result.ts';

function getKnownKey({ title_key, item: { type, ids } }: ItemRow): TitleKey | null {
  return title_key ?? ids.title_key ?? (ids.tmdb ? createTitleKey(type, ids.tmdb) : null);
}

/** The cached titles that `rows` name by id, keyed by row id. One query and no catalogue call. */
export async function readCachedMatches(
  db: Database,
  rows: ItemRow[],
): Promise<Map<number, MatchedTitle | undefined>> {
  const titleKeys = compact(rows.map(getKnownKey));
  const imdbIds = compact(rows.map(({ item }) => item.ids.imdb));
  const tvdbIds = compact(rows.map(({ item }) => item.ids.tvdb));
  const titles = await db
    .selectFrom('titles')
    .select(['key as id', 'type', 'schedule', 'imdb_id', 'tvdb_id'])
    .where('has_details', '=', true)
    .where(
      sql<boolean>`(key = any(${titleKeys}) or imdb_id = any(${imdbIds}) or tvdb_id = any(${tvdbIds}))`,
    )
    .execute();

  function findTitle(row: ItemRow): MatchedTitle | undefined {
    const { ids } = row.item;
    const titleKey = getKnownKey(row);
    if (titleKey) return titles.find(({ id }) => id === titleKey);
    if (ids.imdb) return titles.find(({ imdb_id }) => imdb_id === ids.imdb);
    return row.item.type === 'series'
      ? titles.find(({ tvdb_id }) => tvdb_id === ids.tvdb)
      : undefined;
  }
  return new Map(rows.map((row) => [row.id, findTitle(row)]));
}
