import type { TitleSummary, TitleType } from '@tracker/core/catalogue';
import type { FriendProfile, TitlesInCommon } from '@tracker/core/friends';
import { sql, type AliasedExpression } from 'kysely';
import {
  requireFriend,
  selectFriendEntries,
  selectFriendTopTenItems,
} from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { attachTitles } from './attach-details.ts';

const MAX_COMMON_ITEM_COUNT = 20;

function countTitlesOfType<Type extends TitleType>(type: Type): AliasedExpression<number, Type> {
  return sql<number>`count(*) filter (where title_key like ${`${type}:%`})`.as(type);
}

function countFinishedTitles(
  db: Database,
  viewerId: string,
  friendId: string,
): Promise<Record<TitleType, number>> {
  return db
    .selectFrom(selectFriendEntries(db, viewerId).as('entries'))
    .select([countTitlesOfType('film'), countTitlesOfType('series'), countTitlesOfType('book')])
    .where('user_id', '=', friendId)
    .where('status', '=', 'done')
    .executeTakeFirstOrThrow();
}

async function readTopTen(
  db: Database,
  viewerId: string,
  friendId: string,
): Promise<TitleSummary[]> {
  const items = await db
    .selectFrom(selectFriendTopTenItems(db, viewerId).as('items'))
    .select('title_key')
    .where('user_id', '=', friendId)
    .orderBy('position')
    .execute();
  return (await attachTitles(db, items)).map(({ title }) => title);
}

export async function getFriendProfile(
  db: Database,
  viewerId: string,
  friendId: string,
): Promise<FriendProfile> {
  const [friend, finishedCounts, topTen] = await Promise.all([
    requireFriend(db, viewerId, friendId),
    countFinishedTitles(db, viewerId, friendId),
    readTopTen(db, viewerId, friendId),
  ]);
  return { ...friend, finished_counts: finishedCounts, top_ten: topTen };
}

/** The viewer's private entries count, since only the viewer sees the result. */
export async function getTitlesInCommon(
  db: Database,
  viewerId: string,
  friendId: string,
): Promise<TitlesInCommon> {
  const rows = await db
    .selectFrom(selectFriendEntries(db, viewerId).as('friend'))
    .innerJoin('entries as own', 'own.title_key', 'friend.title_key')
    .select([
      'own.title_key',
      'own.rating as own_rating',
      'friend.rating as friend_rating',
      sql<number>`count(*) over ()`.as('title_count'),
      sql<number | null>`avg(abs(own.rating - friend.rating)) over ()`.as('mean_difference'),
    ])
    .where('friend.user_id', '=', friendId)
    .where('own.user_id', '=', viewerId)
    .where('own.added_at', 'is not', null)
    .orderBy(sql`coalesce(own.rating, 0) + coalesce(friend.rating, 0)`, 'desc')
    .orderBy('own.title_key')
    .limit(MAX_COMMON_ITEM_COUNT)
    .execute();
  const titledRows = await attachTitles(db, rows);
  return {
    title_count: rows[0]?.title_count ?? 0,
    mean_rating_difference: rows[0]?.mean_difference ?? null,
    items: titledRows.map(({ title, own_rating, friend_rating }) => ({
      title,
      own_rating,
      friend_rating,
    })),
  };
}
