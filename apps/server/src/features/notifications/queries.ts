import type { TitleKey, TitleSummary } from '@tracker/core/catalogue';
import { createPage, type Page, type PageCursor } from '@tracker/core/friends';
import {
  notificationSchema,
  type Notification,
  type NotificationContent,
  type NotificationKind,
} from '@tracker/core/notifications';
import { compact } from 'es-toolkit';
import { sql, type AliasableExpression } from 'kysely';
import {
  selectFriends,
  selectReceivedRecommendations,
  selectVisibleMembers,
} from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isBeforeCursor } from '../../platform/database/page-cursor.ts';
import { executePrepared } from '../../platform/database/prepared.ts';
import { readTitleSummaries } from '../catalogue/index.ts';

const PAGE_SIZE = 30;

interface NotificationRow {
  id: string;
  kind: NotificationKind;
  payload: NotificationContent['payload'];
  read: boolean;
  created_at: Date;
  title_key: TitleKey | null;
  actor_id: string | null;
  handle: string | null;
  avatar_url: string | null;
  display_name: string | null;
  note: string | null;
}

/** Accepting a request, or seeing a recommendation in the inbox, also reads its notification. */
const IS_READ = sql<boolean>`
  notifications.read
  or recommendations.seen is true
  or (notifications.kind = 'friend_request' and friends.id is not null)
`;

/** Leaves out those whose actor is hidden from the viewer, or whose title is not cached. */
function selectNotifications(db: Database, viewerId: string): AliasableExpression<NotificationRow> {
  return db
    .selectFrom('notifications')
    .leftJoin(selectVisibleMembers(db, viewerId).as('actors'), 'actors.id', 'actor_id')
    .leftJoin(selectFriends(db, viewerId).as('friends'), 'friends.id', 'actor_id')
    .leftJoin(selectReceivedRecommendations(db, viewerId).as('recommendations'), (join) =>
      join.on('recommendations.id', '=', sql<string>`(payload ->> 'recommendation_id')::uuid`),
    )
    .leftJoin('titles', 'titles.key', 'notifications.title_key')
    .select(['notifications.id', 'kind', 'payload', IS_READ.as('read')])
    .select(['notifications.created_at', 'notifications.title_key', 'recommendations.note'])
    .select(['actor_id', 'actors.handle', 'actors.avatar_url', 'friends.display_name'])
    .where('user_id', '=', viewerId)
    .where(sql<boolean>`(actor_id is null or actors.id is not null)`)
    .where(sql<boolean>`(notifications.title_key is null or titles.key is not null)`);
}

/** Undefined if the row lacks a part that its kind needs. */
function convertToNotification(
  row: NotificationRow,
  titles: Map<TitleKey, TitleSummary>,
): Notification | undefined {
  const { actor_id, handle, avatar_url, display_name } = row;
  // The schema keeps only the fields of the row's kind.
  return notificationSchema.safeParse({
    ...row,
    ...row.payload,
    created_at: row.created_at.getTime(),
    member: { id: actor_id, handle, avatar_url, display_name },
    title: row.title_key && titles.get(row.title_key),
  }).data;
}

async function resolveRows(db: Database, rows: NotificationRow[]): Promise<Notification[]> {
  const titles = await readTitleSummaries(db, compact(rows.map((row) => row.title_key)));
  return compact(rows.map((row) => convertToNotification(row, titles)));
}

export async function listNotifications(
  db: Database,
  viewerId: string,
  cursor: PageCursor | undefined,
): Promise<Page<Notification>> {
  const rows = await db
    .selectFrom(selectNotifications(db, viewerId).as('visible'))
    .selectAll()
    .where(isBeforeCursor({ timestamp: sql`created_at`, id: sql`id::text` }, cursor))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = createPage(rows, PAGE_SIZE, ({ id, created_at }) => ({
    timestamp: created_at.getTime(),
    id,
  }));
  return { ...page, items: await resolveRows(db, page.items) };
}

export async function findNotification(
  db: Database,
  viewerId: string,
  id: string,
): Promise<Notification | undefined> {
  const query = db
    .selectFrom(selectNotifications(db, viewerId).as('visible'))
    .selectAll()
    .where('id', '=', id);
  const rows = await executePrepared(db, query.compile());
  const [notification] = await resolveRows(db, rows);
  return notification;
}

export async function countUnreadNotifications(db: Database, viewerId: string): Promise<number> {
  const { unread_count } = await db
    .selectFrom(selectNotifications(db, viewerId).as('visible'))
    .select(({ fn }) => fn.countAll<number>().as('unread_count'))
    .where('read', '=', false)
    .executeTakeFirstOrThrow();
  return unread_count;
}
