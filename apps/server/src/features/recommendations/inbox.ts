import type { Friend } from '@tracker/core/account';
import type { TitleKey } from '@tracker/core/catalogue';
import { createPage, type Page, type PageCursor } from '@tracker/core/friends';
import type { ReceivedRecommendation, SentRecommendation } from '@tracker/core/recommendations';
import { sql } from 'kysely';
import {
  createNotFoundError,
  selectFriendEntries,
  selectFriendFinishEvents,
  selectReceivedRecommendations,
  selectSentRecommendations,
  type VisibleRecommendation,
} from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isBeforeCursor } from '../../platform/database/page-cursor.ts';
import { attachFriends, attachTitles } from '../friends/index.ts';
import { raiseInboxVersion } from '../library/index.ts';

const PAGE_SIZE = 30;
const SORT_KEY = { timestamp: sql`recommendations.created_at`, id: sql`recommendations.id::text` };

function getCursor({
  created_at,
  id,
}: Pick<VisibleRecommendation, 'created_at' | 'id'>): PageCursor {
  return { timestamp: created_at.getTime(), id };
}

function convertToReceived(
  row: VisibleRecommendation & { friend: Friend },
): Omit<ReceivedRecommendation, 'title'> {
  const { id, friend, note, seen, created_at } = row;
  return { id, sender: friend, note, seen, created_at: created_at.getTime() };
}

export async function listReceivedRecommendations(
  db: Database,
  viewerId: string,
  cursor: PageCursor | undefined,
): Promise<Page<ReceivedRecommendation>> {
  const rows = await db
    .selectFrom(selectReceivedRecommendations(db, viewerId).as('recommendations'))
    .selectAll()
    .where('is_dismissed', '=', false)
    .where(isBeforeCursor(SORT_KEY, cursor))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, next_cursor } = createPage(rows, PAGE_SIZE, getCursor);
  const titledRows = await attachTitles(db, await attachFriends(db, viewerId, items));
  return {
    items: titledRows.map((row) => ({ ...convertToReceived(row), title: row.title })),
    next_cursor,
  };
}

export async function listTitleRecommendations(
  db: Database,
  viewerId: string,
  titleKey: TitleKey,
): Promise<Omit<ReceivedRecommendation, 'title'>[]> {
  const rows = await db
    .selectFrom(selectReceivedRecommendations(db, viewerId).as('recommendations'))
    .selectAll()
    .where('title_key', '=', titleKey)
    .orderBy('created_at', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return (await attachFriends(db, viewerId, rows)).map(convertToReceived);
}

export async function countUnseenRecommendations(db: Database, viewerId: string): Promise<number> {
  const { unseen_count } = await db
    .selectFrom(selectReceivedRecommendations(db, viewerId).as('recommendations'))
    .select(({ fn }) => fn.countAll<number>().as('unseen_count'))
    .where('seen', '=', false)
    .executeTakeFirstOrThrow();
  return unseen_count;
}

export async function listSentRecommendations(
  db: Database,
  viewerId: string,
  cursor: PageCursor | undefined,
): Promise<Page<SentRecommendation>> {
  const rows = await db
    .selectFrom(selectSentRecommendations(db, viewerId).as('recommendations'))
    .leftJoin(selectFriendEntries(db, viewerId).as('entries'), (join) =>
      join
        .onRef('entries.user_id', '=', 'recommendations.friend_id')
        .onRef('entries.title_key', '=', 'recommendations.title_key'),
    )
    .select(['recommendations.id', 'recommendations.title_key', 'friend_id', 'note', 'created_at'])
    .select(({ fn, selectFrom }) => {
      const lastFinishEvent = selectFrom(selectFriendFinishEvents(db, viewerId).as('events'))
        .select((events) => events.fn.max('occurred_at').as('occurred_at'))
        .whereRef('events.user_id', '=', 'recommendations.friend_id')
        .whereRef('events.title_key', '=', 'recommendations.title_key');
      return [
        'entries.status',
        'entries.rating',
        fn.coalesce('entries.finished_at', lastFinishEvent).as('finished_at'),
      ];
    })
    .where(isBeforeCursor(SORT_KEY, cursor))
    .orderBy('created_at', 'desc')
    .orderBy('recommendations.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, next_cursor } = createPage(rows, PAGE_SIZE, getCursor);
  const titledRows = await attachTitles(db, await attachFriends(db, viewerId, items));
  return {
    items: titledRows.map(
      ({ id, title, note, friend, created_at, status, rating, finished_at }) => ({
        id,
        title,
        note,
        created_at: created_at.getTime(),
        recipient: friend,
        recipient_entry: status && { status, rating, finished_at: finished_at?.getTime() ?? null },
      }),
    ),
    next_cursor,
  };
}

/** Returns the number of rows changed. Ids of other members' recommendations match nothing. */
function updateReceivedRecommendations(
  db: Database,
  viewerId: string,
  ids: string[],
  values: { seen: true; is_dismissed?: boolean },
): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    const rows = await transaction
      .updateTable('recommendations')
      .set(values)
      .where('to_id', '=', viewerId)
      .where('id', 'in', ids)
      .returning('id')
      .execute();
    if (rows.length > 0) await raiseInboxVersion(transaction, [viewerId]);
    return rows.length;
  });
}

export async function markRecommendationsSeen(
  db: Database,
  viewerId: string,
  ids: string[],
): Promise<void> {
  await updateReceivedRecommendations(db, viewerId, ids, { seen: true });
}

export async function setRecommendationDismissed(
  db: Database,
  viewerId: string,
  id: string,
  isDismissed: boolean,
): Promise<void> {
  const rowCount = await updateReceivedRecommendations(db, viewerId, [id], {
    seen: true,
    is_dismissed: isDismissed,
  });
  if (rowCount === 0) throw createNotFoundError();
}

/** The subset of `titleKeys` that the title cache must keep for inboxes. */
export async function findRecommendedTitleKeys(
  db: Database,
  titleKeys: readonly TitleKey[],
): Promise<TitleKey[]> {
  const rows = await db
    .selectFrom('recommendations')
    .select('title_key')
    .distinct()
    .where(sql<boolean>`title_key = any(${titleKeys})`)
    .execute();
  return rows.map((row) => row.title_key);
}
