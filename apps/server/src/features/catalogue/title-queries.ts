import type { TitleKey, TitleSummary, TrackedTitle } from '@tracker/core/catalogue';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { readRowsAsJson } from '../../platform/database/json-rows.ts';

/** Selecting these from a query that joins `titles` gives a TitleSummary. */
export const TITLE_SUMMARY_COLUMNS = [
  'titles.key as id',
  'titles.type',
  'titles.title',
  'titles.year',
  'titles.poster_url',
  'titles.genres',
  'titles.authors',
  'titles.runtime_min',
  'titles.page_count',
  'titles.release_date',
] as const;

/** Selecting these from a query that joins `titles` gives a TrackedTitle. */
export const TRACKED_TITLE_COLUMNS = [...TITLE_SUMMARY_COLUMNS, 'titles.schedule'] as const;

/** One array parameter, so the condition works for any number of keys, zero included. */
export function matchTitleKeys(titleKeys: readonly TitleKey[]): RawBuilder<boolean> {
  return sql<boolean>`titles.key = any(${titleKeys})`;
}

/** Reads the cache only. A key that is not cached is absent from the result. */
export async function readTitleSummaries(
  db: Database,
  titleKeys: readonly TitleKey[],
): Promise<Map<TitleKey, TitleSummary>> {
  if (titleKeys.length === 0) return new Map();
  const query = db
    .selectFrom('titles')
    .select(TITLE_SUMMARY_COLUMNS)
    .where(matchTitleKeys(titleKeys));
  const titles = await readRowsAsJson(db, query);
  return new Map(titles.map((title) => [title.id, title]));
}

/** Reads the cache only. A series known only from a list has an empty schedule. */
export async function readTrackedTitles(
  db: Database,
  titleKeys: readonly TitleKey[],
): Promise<Map<TitleKey, TrackedTitle>> {
  if (titleKeys.length === 0) return new Map();
  const query = db
    .selectFrom('titles')
    .select(TRACKED_TITLE_COLUMNS)
    .where(matchTitleKeys(titleKeys));
  const titles = await readRowsAsJson(db, query);
  return new Map(titles.map((title) => [title.id, title]));
}
