import { createPage, type FeedCard, type Page, type PageCursor } from '@tracker/core/friends';
import { uniq } from 'es-toolkit';
import { sql, type Expression } from 'kysely';
import {
  selectFriendActivities,
  selectFriendActivityTimes,
  type SharedActivity,
} from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isBeforeCursor } from '../../platform/database/page-cursor.ts';
import { executePrepared } from '../../platform/database/prepared.ts';
import { convertToReview } from './friend-entries.ts';
import { attachFriends, attachTitles } from './attach-details.ts';

const PAGE_SIZE = 20;
const SAMPLE_SIZE = 2 * PAGE_SIZE;
const SAMPLE_COUNT_PER_FRIEND = 5;

// A slash sorts before every character of a title key, so this order agrees with the column order.
const CARD_ID = sql<string>`concat_ws('/', activities.title_key, activities.local_date, activities.user_id)`;

type ActivityRow = SharedActivity & { id: string; friend_id: string };

function createPageCondition(cursor: PageCursor | undefined): Expression<boolean> {
  const sortKey = { timestamp: sql`activities.occurred_at`, id: CARD_ID };
  // A diary row can be dated before 1970, and timestamps in the API cannot.
  return sql`activities.occurred_at >= 'epoch' and ${isBeforeCursor(sortKey, cursor)}`;
}

/** One row more than a page. `friendIds` defaults to all friends. */
function readPageRows(
  db: Database,
  viewerId: string,
  condition: Expression<boolean>,
  friendIds?: string[],
): Promise<ActivityRow[]> {
  const query = db
    .selectFrom(selectFriendActivities(db, viewerId, condition, PAGE_SIZE + 1).as('activities'))
    .selectAll()
    .select([CARD_ID.as('id'), 'user_id as friend_id'])
    .orderBy('occurred_at', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1));
  const isListedFriend = sql<boolean>`user_id = any(${friendIds})`;
  return executePrepared(db, (friendIds ? query.where(isListedFriend) : query).compile());
}

/**
 * Checking the privacy of a page of rows for every friend is slow. A sample of the newest times
 * gives a short period and its few active friends, which usually fill the page.
 */
async function readFeedRows(
  db: Database,
  viewerId: string,
  condition: Expression<boolean>,
): Promise<ActivityRow[]> {
  const sampleQuery = db
    .selectFrom(
      selectFriendActivityTimes(db, viewerId, condition, SAMPLE_COUNT_PER_FRIEND).as('times'),
    )
    .selectAll()
    .orderBy('occurred_at', 'desc')
    .limit(sql.lit(SAMPLE_SIZE));
  const sample = await executePrepared(db, sampleQuery.compile());
  const periodStart = sample[SAMPLE_SIZE - 1]?.occurred_at;
  if (periodStart) {
    const isInPeriod = sql<boolean>`${condition} and activities.occurred_at > ${periodStart}`;
    const activeFriendIds = uniq(sample.map((row) => row.user_id));
    const rows = await readPageRows(db, viewerId, isInPeriod, activeFriendIds);
    if (rows.length > PAGE_SIZE) return rows;
  }
  return readPageRows(db, viewerId, condition);
}

async function createCardPage(
  db: Database,
  viewerId: string,
  rows: ActivityRow[],
): Promise<Page<FeedCard>> {
  const { items, next_cursor } = createPage(rows, PAGE_SIZE, ({ occurred_at, id }) => ({
    timestamp: occurred_at.getTime(),
    id,
  }));
  const cardRows = await attachTitles(db, await attachFriends(db, viewerId, items));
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

export async function listFeed(
  db: Database,
  viewerId: string,
  cursor: PageCursor | undefined,
): Promise<Page<FeedCard>> {
  const rows = await readFeedRows(db, viewerId, createPageCondition(cursor));
  return createCardPage(db, viewerId, rows);
}

export async function listFriendActivity(
  db: Database,
  viewerId: string,
  friendId: string,
  cursor: PageCursor | undefined,
): Promise<Page<FeedCard>> {
  const rows = await readPageRows(db, viewerId, createPageCondition(cursor), [friendId]);
  return createCardPage(db, viewerId, rows);
}
