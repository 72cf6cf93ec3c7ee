import type { ExportDocument } from '@tracker/core/transfer';
import type { AliasableExpression } from 'kysely';
import {
  createNotFoundError,
  selectBlockedMembers,
  selectFriends,
  selectReceivedRecommendations,
  selectSentRecommendations,
} from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { readFeedCreationTime } from '../calendar/index.ts';
import { listPendingRequests } from '../friends/index.ts';
import { listServerLinks } from '../media-servers/index.ts';
import { readNotificationSettings } from '../notifications/index.ts';
import { listImports } from './reports.ts';

function readRows(db: Database, query: AliasableExpression<object>): Promise<unknown[]> {
  return db.selectFrom(query.as('visible')).selectAll().execute();
}

/** What the member owns outside the library. Other members appear only as the access module shows them. */
export async function readAccountData(
  platform: Platform,
  userId: string,
): Promise<ExportDocument['account_data']> {
  const { db } = platform;
  const { jpeg, ...account } = await db
    .selectFrom('accounts')
    .leftJoin('avatars', 'avatars.user_id', 'accounts.id')
    .select(['email', 'created_at', 'jpeg'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError());
  return {
    account,
    avatar_jpeg_base64: jpeg?.toString('base64') ?? null,
    friends: await readRows(db, selectFriends(db, userId)),
    received_friend_requests: await listPendingRequests(db, userId, 'received'),
    sent_friend_requests: await listPendingRequests(db, userId, 'sent'),
    blocked_members: await readRows(db, selectBlockedMembers(db, userId)),
    received_recommendations: await readRows(db, selectReceivedRecommendations(db, userId)),
    sent_recommendations: await readRows(db, selectSentRecommendations(db, userId)),
    reports: await db
      .selectFrom('reports')
      .select(['reason', 'details', 'title_key', 'created_at'])
      .where('reporter_id', '=', userId)
      .execute(),
    notifications: await db
      .selectFrom('notifications')
      .select(['kind', 'title_key', 'read', 'created_at'])
      .where('user_id', '=', userId)
      .execute(),
    notification_settings: await readNotificationSettings(db, userId),
    calendar_feed_created_at: await readFeedCreationTime(db, userId),
    dismissed_suggestions: await db
      .selectFrom('dismissed_suggestions')
      .select('title_key')
      .where('user_id', '=', userId)
      .execute(),
    roulette_spins: await db
      .selectFrom('roulette_spins')
      .select(['title_key', 'spun_at'])
      .where('user_id', '=', userId)
      .execute(),
    server_links: await listServerLinks(platform, userId),
    imports: await listImports(db, userId),
  };
}
