import type { Friend } from '@tracker/core/account';
import type { TitleKey, TitleSummary } from '@tracker/core/catalogue';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { selectFriends } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { executePrepared } from '../../platform/database/prepared.ts';
import { readTitleSummaries } from '../catalogue/index.ts';

/** Leaves out a row whose title is not cached yet, which can happen during a catalogue outage. */
export async function attachTitles<Row extends { title_key: TitleKey }>(
  db: Database,
  rows: Row[],
): Promise<(Row & { title: TitleSummary })[]> {
  const titleKeys = rows.map((row) => row.title_key);
  const titles = await readTitleSummaries(db, titleKeys);
  return rows.flatMap((row) => {
    const title = titles.get(row.title_key);
    return title ? [{ ...row, title }] : [];
  });
}

/** Leaves out a row whose `friend_id` has stopped being a friend since the row was read. */
export async function attachFriends<Row extends { friend_id: string }>(
  db: Database,
  viewerId: string,
  rows: Row[],
): Promise<(Row & { friend: Friend })[]> {
  if (rows.length === 0) return [];
  const query = db
    .selectFrom(selectFriends(db, viewerId).as('friends'))
    .select(['id', 'handle', 'avatar_url', 'display_name'])
    .where(sql<boolean>`id = any(${uniq(rows.map((row) => row.friend_id))})`);
  const friends = await executePrepared(db, query.compile());
  return rows.flatMap((row) => {
    const friend = friends.find(({ id }) => id === row.friend_id);
    return friend ? [{ ...row, friend }] : [];
  });
}
