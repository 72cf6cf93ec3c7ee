import type { Friendship } from '@tracker/core/friends';
import { sql, type Selectable } from 'kysely';
import { requireVisibleMember } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import { raiseInboxVersion } from '../library/index.ts';
import { deleteNotificationsFrom } from '../notifications/index.ts';

/** The member who makes a request, and the member it is about. */
export interface MemberPair {
  viewerId: string;
  otherId: string;
}

/**
 * Serializes changes between members until the transaction ends, including between two that have no
 * friendship row yet. Locking in id order prevents deadlocks.
 */
export async function lockMembers(transaction: Database, memberIds: string[]): Promise<void> {
  await transaction
    .selectFrom('profiles')
    .select('id')
    .where('id', 'in', memberIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function convertToFriendship(row: Selectable<Tables['friendships']>): Friendship {
  return {
    ...row,
    created_at: row.created_at.getTime(),
    declined_at: row.declined_at?.getTime() ?? null,
  };
}

/** The viewer's friendship rows in any state, by the other member's id. */
export async function readFriendships(
  db: Database,
  viewerId: string,
  otherIds: string[],
): Promise<Map<string, Friendship>> {
  const rows = await db
    .selectFrom('friendships')
    .selectAll()
    .where(
      sql<boolean>`(requester_id = ${viewerId} and addressee_id = any(${otherIds}))
        or (addressee_id = ${viewerId} and requester_id = any(${otherIds}))`,
    )
    .execute();
  return new Map(
    rows.map((row) => [
      row.requester_id === viewerId ? row.addressee_id : row.requester_id,
      convertToFriendship(row),
    ]),
  );
}

/** Runs `change` in a transaction that locks the pair. Throws `not_found` if the other is hidden. */
export function changePair<Result>(
  db: Database,
  { viewerId, otherId }: MemberPair,
  change: (transaction: Database, friendship: Friendship | undefined) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await lockMembers(transaction, [viewerId, otherId]);
    await requireVisibleMember(transaction, viewerId, otherId);
    const friendships = await readFriendships(transaction, viewerId, [otherId]);
    return change(transaction, friendships.get(otherId));
  });
}

/** Also deletes the notifications that either member caused for the other. */
export async function deleteFriendship(
  transaction: Database,
  { id, requester_id: requesterId, addressee_id: addresseeId }: Friendship,
): Promise<void> {
  await transaction.deleteFrom('friendships').where('id', '=', id).execute();
  await deleteNotificationsFrom(transaction, { userId: requesterId, actorId: addresseeId });
  await deleteNotificationsFrom(transaction, { userId: addresseeId, actorId: requesterId });
  await raiseInboxVersion(transaction, [requesterId, addresseeId]);
}
