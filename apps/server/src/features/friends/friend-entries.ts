import type { TitleKey } from '@tracker/core/catalogue';
import {
  createPage,
  type FriendEntry,
  type FriendRating,
  type Page,
  type PageCursor,
  type Review,
} from '@tracker/core/friends';
import { MIN_MEMBER_STAMP } from '@tracker/core/library';
import { sql, type NotNull } from 'kysely';
import { selectFriendEntries, type SharedEntry } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isBeforeCursor } from '../../platform/database/page-cursor.ts';
import { attachFriends, attachTitles } from './attach-details.ts';

const RATINGS_PAGE_SIZE = 30;

// An imported rating's stamp is not a time, so the entry's dates stand in for it.
const RATED_AT = sql<Date>`case
  when rating_stamp >= ${sql.lit(MIN_MEMBER_STAMP)} then to_timestamp(rating_stamp::float8 / 1000)
  else coalesce(finished_at, added_at)
end`;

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
  const rows = await db
    .selectFrom(selectFriendEntries(db, viewerId).as('entries'))
    .select(['title_key', 'status', 'rating', 'comment', 'is_spoiler', RATED_AT.as('rated_at')])
    .where('user_id', '=', friendId)
    .where('rating', 'is not', null)
    .where(isBeforeCursor({ timestamp: RATED_AT, id: sql`title_key` }, cursor))
    .orderBy('rated_at', 'desc')
    .orderBy('title_key', 'desc')
    .limit(RATINGS_PAGE_SIZE + 1)
    .$narrowType<{ rating: NotNull }>()
    .execute();
  const { items, next_cursor } = createPage(rows, RATINGS_PAGE_SIZE, (row) => ({
    timestamp: row.rated_at.getTime(),
    id: row.title_key,
  }));
  const ratings = (await attachTitles(db, items)).map((row) => ({
    title: row.title,
    // An unknown date is stored as the epoch.
    rated_at: row.rated_at.getTime() || null,
    status: row.status,
    rating: row.rating,
    review: convertToReview(row),
  }));
  return { items: ratings, next_cursor };
}
