import type { Status } from '@tracker/core/library';
import { sql, type AliasableExpression, type Expression, type NotNull } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables/index.ts';
import { selectFriendIds } from './members.ts';

export type SharedEntry = Pick<
  Tables['entries'],
  'user_id' | 'title_key' | 'rating' | 'rating_stamp' | 'comment' | 'is_spoiler' | 'finished_at'
> & { status: Status; added_at: Date };

export type SharedActivity = Tables['activities'] & Pick<SharedEntry, 'comment' | 'is_spoiler'>;

/** The join condition between `entries` and another table of the same member and title. */
function isEntryOf(table: string): Expression<boolean> {
  return sql`entries.user_id = ${sql.id(table, 'user_id')}
    and entries.title_key = ${sql.id(table, 'title_key')}`;
}

/** Internal to access: it applies entry privacy, and leaves the friendship check to its callers. */
export function selectSharedEntries(db: Database): AliasableExpression<SharedEntry> {
  return db
    .selectFrom('entries')
    .select(['user_id', 'title_key', 'status', 'added_at', 'finished_at'])
    .select(['rating', 'rating_stamp', 'comment', 'is_spoiler'])
    .where('added_at', 'is not', null)
    .where('is_private', '=', false)
    .$narrowType<{ status: NotNull; added_at: NotNull }>();
}

/** Friends' entries that are in their libraries and not private. */
export function selectFriendEntries(
  db: Database,
  viewerId: string,
): AliasableExpression<SharedEntry> {
  return db
    .selectFrom(selectFriendIds(db, viewerId).as('friends'))
    .innerJoin(selectSharedEntries(db).as('entries'), 'entries.user_id', 'friends.id')
    .selectAll('entries');
}

/** Each friend's latest `countPerFriend` rows that meet `condition`, which refers to `activities`. */
export function selectFriendActivities(
  db: Database,
  viewerId: string,
  condition: Expression<boolean>,
  countPerFriend: number,
): AliasableExpression<SharedActivity> {
  return db
    .selectFrom(selectFriendIds(db, viewerId).as('friends'))
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('activities')
        .crossJoinLateral(
          db
            .selectFrom(selectSharedEntries(db).as('entries'))
            .select(['comment', 'is_spoiler'])
            .where(isEntryOf('activities'))
            // Keeps this one index look-up per row. A plain join sorts the friend's whole history.
            .limit(sql.lit(1))
            .as('entry'),
        )
        .select(['activities.title_key', 'local_date', 'occurred_at', 'kind'])
        .select(['activities.rating', 'has_comment', 'comment', 'is_spoiler'])
        .select(['episode_count', 'last_season', 'last_episode'])
        .whereRef('activities.user_id', '=', 'friends.id')
        .where(condition)
        .orderBy('occurred_at', 'desc')
        .orderBy('activities.title_key', 'desc')
        .orderBy('local_date', 'desc')
        .limit(sql.lit(countPerFriend))
        .as('latest'),
    )
    .select('friends.id as user_id')
    .selectAll('latest');
}

/**
 * The times of each friend's latest activities, read from the index alone. They include private
 * entries' times, so use them only to narrow `selectFriendActivities`, and never send them.
 */
export function selectFriendActivityTimes(
  db: Database,
  viewerId: string,
  condition: Expression<boolean>,
  countPerFriend: number,
): AliasableExpression<{ user_id: string; occurred_at: Date }> {
  return db
    .selectFrom(selectFriendIds(db, viewerId).as('friends'))
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('activities')
        .select('occurred_at')
        .whereRef('activities.user_id', '=', 'friends.id')
        .where(condition)
        .orderBy('occurred_at', 'desc')
        .limit(sql.lit(countPerFriend))
        .as('latest'),
    )
    .select(['friends.id as user_id', 'occurred_at']);
}

/** When friends finished titles. A series has no `finished_at`, since its status is derived. */
export function selectFriendFinishEvents(
  db: Database,
  viewerId: string,
): AliasableExpression<{ user_id: string; title_key: string; occurred_at: Date }> {
  return db
    .selectFrom('activities')
    .innerJoin(selectFriendEntries(db, viewerId).as('entries'), (join) =>
      join.on(isEntryOf('activities')),
    )
    .select(['activities.user_id', 'activities.title_key', 'occurred_at'])
    .where('kind', '=', 'finished');
}

/** Never send `position` to a client: a gap in it would reveal a private entry. */
export function selectFriendTopTenItems(
  db: Database,
  viewerId: string,
): AliasableExpression<{ user_id: string; title_key: string; position: number }> {
  return db
    .selectFrom('top_ten_items as items')
    .innerJoin(selectFriendEntries(db, viewerId).as('entries'), (join) =>
      join.on(isEntryOf('items')),
    )
    .select(['items.user_id', 'items.title_key', 'items.position']);
}

/** The lists that friends have shared. */
export function selectFriendLists(
  db: Database,
  viewerId: string,
): AliasableExpression<{ user_id: string; id: string; name: string }> {
  return db
    .selectFrom(selectFriendIds(db, viewerId).as('friends'))
    .innerJoin('lists', 'lists.user_id', 'friends.id')
    .innerJoin('list_sharing as sharing', (join) =>
      join.onRef('sharing.user_id', '=', 'lists.user_id').onRef('sharing.list_id', '=', 'lists.id'),
    )
    .select(['lists.user_id', 'lists.id', 'lists.name'])
    .where('is_shared', '=', true)
    .where('name', 'is not', null)
    .$narrowType<{ name: NotNull }>();
}

/** A listed title need not be in the library, and its privacy outlives its removal from there. */
export function selectFriendListItems(
  db: Database,
  viewerId: string,
): AliasableExpression<{ user_id: string; list_id: string; title_key: string; position: number }> {
  return db
    .selectFrom(selectFriendLists(db, viewerId).as('lists'))
    .innerJoin('list_items as items', (join) =>
      join.onRef('items.user_id', '=', 'lists.user_id').onRef('items.list_id', '=', 'lists.id'),
    )
    .innerJoin('entries', (join) => join.on(isEntryOf('items')))
    .select(['items.user_id', 'items.list_id', 'items.title_key', 'items.position'])
    .where('items.position', 'is not', null)
    .where('entries.is_private', '=', false)
    .$narrowType<{ position: NotNull }>();
}
