import { createPage, type FeedCard, type Page, type PageCursor } from '@tracker/core/friends';
import { sql, type Expression } from 'kysely';
import { selectFriendActivities, type SharedActivity } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isBeforeCursor } from '../../platform/database/page-cursor.ts';
import { convertToReview } from './friend-entries.ts';
import { attachFriends, attachTitles } from './list-queries.ts';

const PAGE_SIZE = 20;

// A slash sorts before every character of a title key, so this order agrees with the column order.
const CARD_ID = sql<string>`concat_ws('/', activities.title_key, activities.local_date, activities.user_id)`;

type ActivityRow = SharedActivity & { id: string; friend_id: string };

interface ActivityQuery {
  viewerId: string;
  /** Defaults to all friends. */
  friendIds?: string[];
  cursor: PageCursor | undefined;
}

function createPageCondition(cursor: PageCursor | undefined): Expression<boolean> {
  const sortKey = { timestamp: sql`activities.occurred_at`, id: CARD_ID };
  // A diary row can be dated before 1970, and timestamps in the API cannot.
  return sql`activities.occurred_at >= 'epoch' and ${isBeforeCursor(sortKey, cursor)}`;
}

function readLatestActivities(
  db: Database,
  { viewerId, friendIds, cursor }: ActivityQuery,
  countPerFriend: number,
): Promise<ActivityRow[]> {
  const activities = selectFriendActivities(
    db,
    viewerId,
    createPageCondition(cursor),
    countPerFriend,
  );
  const query = db
    .selectFrom(activities.as('activities'))
    .selectAll()
    .select([CARD_ID.as('id'), 'user_id as friend_id'])
    .orderBy('occurred_at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  return (friendIds ? query.where('user_id', 'in', friendIds) : query).execute();
}

export async function listActivity(db: Database, query: ActivityQuery): Promise<Page<FeedCard>> {
  const rows = await readLatestActivities(db, query, PAGE_SIZE + 1);
  const { items, next_cursor } = createPage(rows, PAGE_SIZE, ({ occurred_at, id }) => ({
    timestamp: occurred_at.getTime(),
    id,
  }));
  const cardRows = await attachTitles(db, await attachFriends(db, query.viewerId, items));
  const cards = cardRows.map(({ last_season: season, last_episode: episode, ...row }) => ({
    id: row.id,
    friend: row.friend,
    title: row.title,
    kind: row.kind,
    occurred_at: row.occurred_at.getTime(),
    rating: row.rating,
    review: row.has_comment ? convertToReview(row) : null,
    episode_count: row.episode_count,
    last_episode: season === null || episode === null ? null : { season, episode },
  }));
  return { items: cards, next_cursor };
}

/**
 * Reads one row per friend first. Only the friends with the newest of those rows can appear on the
 * page, so the second query reads a bounded number of rows however many friends there are.
 */
export async function listFeed(
  db: Database,
  viewerId: string,
  cursor: PageCursor | undefined,
): Promise<Page<FeedCard>> {
  const latestRows = await readLatestActivities(db, { viewerId, cursor }, 1);
  if (latestRows.length === 0) return { items: [], next_cursor: null };
  return listActivity(db, { viewerId, cursor, friendIds: latestRows.map((row) => row.friend_id) });
}
