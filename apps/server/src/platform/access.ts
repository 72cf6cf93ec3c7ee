/**
 * Every read of another member's data starts from a query in this module. Each query lists the rows
 * and columns that `viewerId` may see, so new data is private until it is added here.
 * Use them as subqueries: `db.selectFrom(selectFriends(db, viewerId).as('friends'))`.
 */
import type { Friend, PublicMember } from '@tracker/core/account';
import type { Genre } from '@tracker/core/catalogue';
import { ApiError } from '@tracker/core/common';
import { MIN_LIKED_RATING } from '@tracker/core/discover';
import type { Status } from '@tracker/core/library';
import {
  sql,
  type AliasableExpression,
  type Expression,
  type NotNull,
  type Selectable,
} from 'kysely';
import type { Database } from './database/connection.ts';
import type { Tables } from './database/tables/index.ts';

export type SharedEntry = Pick<
  Tables['entries'],
  'user_id' | 'title_key' | 'rating' | 'rating_stamp' | 'comment' | 'is_spoiler' | 'finished_at'
> & { status: Status; added_at: Date };

export type SharedActivity = Tables['activities'] & Pick<SharedEntry, 'comment' | 'is_spoiler'>;

export type VisibleRecommendation = Omit<
  Selectable<Tables['recommendations']>,
  'from_id' | 'to_id'
> & { friend_id: string };

const HISTORY_PAGE_SIZE = 50;
const MAX_HISTORY_LENGTH = 2000;
const PUBLIC_MEMBER_COLUMNS = ['profiles.id', 'profiles.handle', 'profiles.avatar_url'] as const;

/** The one answer for missing and forbidden, so that a reply reveals neither data nor a block. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'This is not available');
}

function isNotSuspended(idColumn: string): Expression<boolean> {
  return sql`${sql.ref(idColumn)} not in (select id from accounts where suspended_at is not null)`;
}

/** The join condition between `entries` and another table of the same member and title. */
function isEntryOf(table: string): Expression<boolean> {
  return sql`entries.user_id = ${sql.id(table, 'user_id')}
    and entries.title_key = ${sql.id(table, 'title_key')}`;
}

/** Everyone, the viewer included, except suspended members and blocks in either direction. */
export function selectVisibleMembers(
  db: Database,
  viewerId: string,
): AliasableExpression<PublicMember> {
  const hiddenIds = db
    .selectFrom('blocks')
    .select('blocked_id as id')
    .where('blocker_id', '=', viewerId)
    .unionAll(
      db.selectFrom('blocks').select('blocker_id as id').where('blocked_id', '=', viewerId),
    );
  return db
    .selectFrom('profiles')
    .select(PUBLIC_MEMBER_COLUMNS)
    .where('profiles.id', 'not in', hiddenIds)
    .where(isNotSuspended('profiles.id'));
}

export async function requireVisibleMember(
  db: Database,
  viewerId: string,
  memberId: string,
): Promise<void> {
  await db
    .selectFrom(selectVisibleMembers(db, viewerId).as('members'))
    .select('id')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError());
}

export function selectBlockedMembers(
  db: Database,
  viewerId: string,
): AliasableExpression<PublicMember> {
  return db
    .selectFrom('blocks')
    .innerJoin('profiles', 'profiles.id', 'blocks.blocked_id')
    .select(PUBLIC_MEMBER_COLUMNS)
    .where('blocker_id', '=', viewerId);
}

/** Accepted friends who are not suspended. A block deletes the friendship, so it needs no check. */
export function selectFriendIds(
  db: Database,
  viewerId: string,
): AliasableExpression<{ id: string }> {
  const accepted = db.selectFrom('friendships').where('state', '=', 'accepted');
  const friendIds = accepted
    .select('addressee_id as id')
    .where('requester_id', '=', viewerId)
    .unionAll(accepted.select('requester_id as id').where('addressee_id', '=', viewerId));
  return db.selectFrom(friendIds.as('accepted')).select('id').where(isNotSuspended('accepted.id'));
}

export function selectFriends(
  db: Database,
  viewerId: string,
): AliasableExpression<Friend & { favourite_genres: Genre[] }> {
  return db
    .selectFrom(selectFriendIds(db, viewerId).as('friends'))
    .innerJoin('profiles', 'profiles.id', 'friends.id')
    .select([...PUBLIC_MEMBER_COLUMNS, 'display_name', 'favourite_genres']);
}

export function requireFriend(
  db: Database,
  viewerId: string,
  memberId: string,
): Promise<Friend & { favourite_genres: Genre[] }> {
  return db
    .selectFrom(selectFriends(db, viewerId).as('friends'))
    .selectAll()
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError());
}

/** Not exported: it applies entry privacy, and leaves the friendship check to its callers. */
function selectSharedEntries(db: Database): AliasableExpression<SharedEntry> {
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
        .innerJoin(selectSharedEntries(db).as('entries'), (join) =>
          join.on(isEntryOf('activities')),
        )
        .select(['activities.title_key', 'local_date', 'occurred_at', 'kind'])
        .select(['activities.rating', 'has_comment', 'comment', 'is_spoiler'])
        .select(['episode_count', 'last_season', 'last_episode'])
        .whereRef('activities.user_id', '=', 'friends.id')
        .where(condition)
        .orderBy('occurred_at', 'desc')
        .orderBy('activities.title_key', 'desc')
        .orderBy('local_date', 'desc')
        .limit(countPerFriend)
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
        .limit(countPerFriend)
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

/** Recommendations between the viewer and current friends. `friend_id` is the other member. */
export function selectRecommendations(
  db: Database,
  viewerId: string,
  direction: 'received' | 'sent',
): AliasableExpression<VisibleRecommendation> {
  const viewerColumn = direction === 'sent' ? 'from_id' : 'to_id';
  const friendColumn = direction === 'sent' ? 'to_id' : 'from_id';
  return db
    .selectFrom('recommendations')
    .innerJoin(selectFriendIds(db, viewerId).as('friends'), 'friends.id', friendColumn)
    .select(['recommendations.id', 'friends.id as friend_id', 'title_key', 'note'])
    .select(['seen', 'is_dismissed', 'created_at'])
    .where(viewerColumn, '=', viewerId);
}

/** The friends whom the viewer's stored suggestions name, while their entries are still visible. */
export function selectSuggestionFriends(
  db: Database,
  viewerId: string,
): AliasableExpression<Pick<SharedEntry, 'title_key' | 'rating'> & Pick<Friend, 'display_name'>> {
  return db
    .selectFrom('suggestion_friends as named')
    .innerJoin(selectFriends(db, viewerId).as('friends'), 'friends.id', 'named.friend_id')
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom(selectSharedEntries(db).as('entries'))
        .select('rating')
        .whereRef('entries.user_id', '=', 'named.friend_id')
        .whereRef('entries.title_key', '=', 'named.title_key')
        // Keeps this one index look-up per row. As a plain join it could scan each friend's library.
        .limit(sql.lit(1))
        .as('entry'),
    )
    .select(['named.title_key', 'entry.rating', 'display_name'])
    .where('named.user_id', '=', viewerId);
}

/**
 * Each member's latest liked titles that are not private, newest first, without the member's id.
 * For statistics over many members only: a single history must never reach a client.
 */
export async function* streamAnonymousLikeHistories(db: Database): AsyncGenerator<string[]> {
  const history = db
    .selectFrom(selectSharedEntries(db).as('entries'))
    .select('title_key')
    .where('user_id', '=', sql.ref<string>('profiles.id'))
    .where('rating', '>=', MIN_LIKED_RATING)
    .orderBy(sql`coalesce(finished_at, added_at)`, 'desc')
    .orderBy('title_key')
    .limit(MAX_HISTORY_LENGTH);
  const firstPage = db
    .selectFrom('profiles')
    .select(['id', sql<string[]>`to_json(array${history})`.as('title_keys')])
    .where(isNotSuspended('profiles.id'))
    .orderBy('id')
    .limit(HISTORY_PAGE_SIZE);

  let lastId: string | undefined;
  do {
    const rows = await (lastId ? firstPage.where('id', '>', lastId) : firstPage).execute();
    yield* rows.map((row) => row.title_keys);
    lastId = rows.at(-1)?.id;
  } while (lastId);
}
