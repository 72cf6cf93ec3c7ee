import type { TitleKey } from '@tracker/core/catalogue';
import { MIN_LIKED_RATING, type ScoredTitle, type Suggestion } from '@tracker/core/discover';
import { groupBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { selectSuggestionFriends } from '../../../platform/access.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { readRowsAsJson } from '../../../platform/database/json-rows.ts';
import { executePrepared } from '../../../platform/database/prepared.ts';
import type { Tables } from '../../../platform/database/tables/index.ts';
import type { Platform } from '../../../platform/platform.ts';
import { TITLE_SUMMARY_COLUMNS } from '../../catalogue/index.ts';

export interface ComputedSuggestion extends ScoredTitle {
  friendIds: string[];
}

/**
 * Best first. Leaves out titles that were added or dismissed since the computation, and those
 * whose named friends' ratings are all no longer visible.
 */
export async function readSuggestions(db: Database, userId: string): Promise<Suggestion[]> {
  const suggestionsQuery = db
    .selectFrom('suggestions')
    .innerJoin('titles', 'titles.key', 'suggestions.title_key')
    .select([...TITLE_SUMMARY_COLUMNS, 'score', 'reason', 'genre'])
    .where('suggestions.user_id', '=', userId)
    .where(
      // Scalar subqueries are index look-ups. An anti-join could scan the whole of a large library.
      sql<boolean>`
        (select added_at from entries
          where user_id = suggestions.user_id and title_key = suggestions.title_key) is null
        and (select title_key from dismissed_suggestions
          where user_id = suggestions.user_id and title_key = suggestions.title_key) is null`,
    )
    .orderBy('suggestions.position');
  const friendsQuery = db
    .selectFrom(selectSuggestionFriends(db, userId).as('friends'))
    .select(['title_key', 'display_name'])
    .where('rating', '>=', MIN_LIKED_RATING)
    .orderBy('rating', 'desc')
    .orderBy('display_name');
  const [rows, friendRows] = await Promise.all([
    readRowsAsJson(db, suggestionsQuery),
    executePrepared(db, friendsQuery.compile()),
  ]);
  const friendsByKey = groupBy(friendRows, (row) => row.title_key);
  return rows.flatMap(({ score, reason: kind, genre, ...title }) => {
    const friendNames = (friendsByKey[title.id] ?? []).map((friend) => friend.display_name);
    if (kind === 'friends' && friendNames.length === 0) return [];
    return [{ title, score, reason: { kind, genre, friend_names: friendNames } }];
  });
}

export async function readTitleKeys(
  db: Database,
  table: 'suggestions' | 'dismissed_suggestions',
  userId: string,
): Promise<TitleKey[]> {
  const query = db.selectFrom(table).select('title_key').where('user_id', '=', userId);
  const rows = await executePrepared(db, query.compile());
  return rows.map((row) => row.title_key);
}

async function hasStoredSuggestions(db: Database, userIds: string[]): Promise<boolean> {
  const row = await db
    .selectFrom('suggestions')
    .select('user_id')
    .where(sql<boolean>`user_id = any(${userIds})`)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns those of `userIds` that exist, and blocks their deletion until the transaction ends. */
async function lockExistingMembers(transaction: Database, userIds: string[]): Promise<Set<string>> {
  const rows = await transaction
    .selectFrom('profiles')
    .select('id')
    .where(sql<boolean>`id = any(${uniq(userIds)})`)
    .forKeyShare()
    .execute();
  return new Set(rows.map((row) => row.id));
}

/** The scheduled job and a refresh can replace one member's rows at the same time. */
async function lockSuggestions(transaction: Database, userIds: string[]): Promise<void> {
  // Transactions that lock in the same order cannot deadlock.
  const lockNames = userIds.map((userId) => `suggestions:${userId}`).sort();
  await sql`
    select pg_advisory_xact_lock(hashtextextended(name, 0)) from unnest(${lockNames}::text[]) as name
  `.execute(transaction);
}

/** The rows travel as one JSON parameter, so the statement can be prepared. */
async function replaceRows<Table extends 'suggestions' | 'suggestion_friends'>(
  transaction: Database,
  tableName: Table,
  userIds: string[],
  rows: Tables[Table][],
): Promise<void> {
  const table = sql.table(tableName);
  const insertion = sql`
    insert into ${table}
    select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`;
  await sql`delete from ${table} where user_id = any(${userIds})`.execute(transaction);
  await executePrepared(transaction, insertion.compile(transaction));
}

/** One transaction for all members. A member or friend who has been deleted is skipped. */
export async function replaceSuggestions(
  { db, getNow }: Platform,
  suggestionsByUserId: Map<string, ComputedSuggestion[]>,
): Promise<void> {
  const userIds = [...suggestionsByUserId.keys()];
  const computedAt = new Date(getNow());
  const rows: Tables['suggestions'][] = [];
  const friendRows: Tables['suggestion_friends'][] = [];
  for (const [userId, suggestions] of suggestionsByUserId) {
    for (const [position, { title, score, reason, genre, friendIds }] of suggestions.entries()) {
      const rowKey = { user_id: userId, title_key: title.id };
      rows.push({ ...rowKey, position, score, reason, genre, computed_at: computedAt });
      friendRows.push(...friendIds.map((friendId) => ({ ...rowKey, friend_id: friendId })));
    }
  }
  if (rows.length === 0 && !(await hasStoredSuggestions(db, userIds))) return;

  await db.transaction().execute(async (transaction) => {
    const friendIds = friendRows.map((row) => row.friend_id);
    const existingIds = await lockExistingMembers(transaction, [...userIds, ...friendIds]);
    const keptRows = rows.filter((row) => existingIds.has(row.user_id));
    const keptFriendRows = friendRows.filter(
      (row) => existingIds.has(row.user_id) && existingIds.has(row.friend_id),
    );
    await lockSuggestions(transaction, userIds);
    await replaceRows(transaction, 'suggestions', userIds, keptRows);
    await replaceRows(transaction, 'suggestion_friends', userIds, keptFriendRows);
  });
}

export async function setSuggestionDismissed(
  db: Database,
  userId: string,
  titleKey: TitleKey,
  isDismissed: boolean,
): Promise<void> {
  const query = isDismissed
    ? db
        .insertInto('dismissed_suggestions')
        .values({ user_id: userId, title_key: titleKey })
        .onConflict((conflict) => conflict.doNothing())
    : db
        .deleteFrom('dismissed_suggestions')
        .where('user_id', '=', userId)
        .where('title_key', '=', titleKey);
  await query.execute();
}

/** The subset of `titleKeys` that the title cache must keep for stored suggestions. */
export async function findSuggestedTitleKeys(
  db: Database,
  titleKeys: readonly TitleKey[],
): Promise<TitleKey[]> {
  const rows = await db
    .selectFrom('suggestions')
    .select('title_key')
    .distinct()
    .where(sql<boolean>`title_key = any(${titleKeys})`)
    .execute();
  return rows.map((row) => row.title_key);
}
