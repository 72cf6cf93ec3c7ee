import type { Friend, PublicMember } from '@tracker/core/account';
import type { Genre } from '@tracker/core/catalogue';
import { ApiError } from '@tracker/core/common';
import { sql, type AliasableExpression, type Expression } from 'kysely';
import type { Database } from '../database/connection.ts';

const PUBLIC_MEMBER_COLUMNS = ['profiles.id', 'profiles.handle', 'profiles.avatar_url'] as const;

/** The one answer for missing and forbidden, so that a reply reveals neither data nor a block. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'This is not available');
}

export function isNotSuspended(idColumn: string): Expression<boolean> {
  return sql`${sql.ref(idColumn)} not in (select id from accounts where suspended_at is not null)`;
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
