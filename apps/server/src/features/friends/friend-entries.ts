import type { TitleKey } from '@tracker/core/catalogue';
import {
  createPage,
  type FriendEntry,
  type FriendRating,
  type Page,
  type PageCursor,
  type Review,
} from '@tracker/core/friends';
import { sql } from 'kysely';
import { selectFriendEntries, type SharedEntry } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isBeforeCursor } from '../../platform/database/page-cursor.ts';
import { attachFriends, attachTitles } from './list-queries.ts';

const RATINGS_PAGE_SIZE = 30;

export function convertToReview({
  comment,
  is_spoiler,
}: Pick<SharedEntry, 'comment' | 'is_spoiler'>): Review | null {
  return comment === null ? null : { text: comment, is_spoiler };
}

/** Reviews come first, then the highest ratings. */
export async function listFriendEntries(
  db: Database,
  viewerId: string,
  titleKey: TitleKey,
): Promise<FriendEntry[]> {
  const rows = await db
    .selectFrom(selectFriendEntries(db, viewerId).as('entries'))
    .select(['user_id as friend_id', 'status', 'rating', 'comment', 'is_spoiler'])
    .where('title_key', '=', titleKey)
    .orderBy(sql`comment is null`)
    .orderBy('rating', (order) => order.desc().nullsLast())
    .orderBy('user_id')
    .execute();
  return (await attachFriends(db, viewerId, rows)).map((row) => ({
    friend: row.friend,
    status: row.status,
    rating: row.rating,
    review: convertToReview(row),
  }));
}

export async function listFriendRatings(
  db: Database,
  viewerId: string,
  friendId: string,
  cursor: PageCursor | undefined,
): Promise<Page<FriendRating>> {
  const loggedAt = sql<Date>`coalesce(finished_at, added_at)`;
  const rows = await db
    .selectFrom(selectFriendEntries(db, viewerId).as('entries'))
    .select(['title_key', 'status', 'rating', 'comment', 'is_spoiler', loggedAt.as('logged_at')])
    .where('user_id', '=', friendId)
    .where('rating', 'is not', null)
    .where(isBeforeCursor({ timestamp: loggedAt, id: sql`title_key` }, cursor))
    .orderBy('logged_at', 'desc')
    .orderBy('title_key', 'desc')
    .limit(RATINGS_PAGE_SIZE + 1)
    .execute();
  const { items, next_cursor } = createPage(rows, RATINGS_PAGE_SIZE, (row) => ({
    timestamp: row.logged_at.getTime(),
    id: row.title_key,
  }));
  const ratings = (await attachTitles(db, items)).map((row) => ({
    title: row.title,
    status: row.status,
    rating: row.rating,
    review: convertToReview(row),
  }));
  return { items: ratings, next_cursor };
}
