import type { PublicMember } from '@tracker/core/account';
import { ApiError } from '@tracker/core/common';
import { requireVisibleMember, selectBlockedMembers } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { deleteFriendship, lockMembers, readFriendships, type MemberPair } from './pair.ts';

export function listBlockedMembers(db: Database, viewerId: string): Promise<PublicMember[]> {
  return db
    .selectFrom(selectBlockedMembers(db, viewerId).as('members'))
    .selectAll()
    .orderBy('handle')
    .execute();
}

/** Like `requireVisibleMember`, but also passes for a member whom the viewer has blocked. */
export async function requireKnownMember(db: Database, pair: MemberPair): Promise<void> {
  const blockedMember = await db
    .selectFrom(selectBlockedMembers(db, pair.viewerId).as('members'))
    .select('id')
    .where('id', '=', pair.otherId)
    .executeTakeFirst();
  if (!blockedMember) await requireVisibleMember(db, pair.viewerId, pair.otherId);
}

export async function blockMember({ db }: Platform, pair: MemberPair): Promise<void> {
  const { viewerId, otherId } = pair;
  if (viewerId === otherId) {
    throw new ApiError('invalid_input', 'You cannot block yourself', 'member_id');
  }
  await db.transaction().execute(async (transaction) => {
    await lockMembers(transaction, [viewerId, otherId]);
    await requireKnownMember(transaction, pair);
    await transaction
      .insertInto('blocks')
      .values({ blocker_id: viewerId, blocked_id: otherId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const friendship = (await readFriendships(transaction, viewerId, [otherId])).get(otherId);
    // A declined row stays, or blocking and unblocking would reset the 7-day rule.
    if (friendship && friendship.state !== 'declined') {
      await deleteFriendship(transaction, friendship);
    }
  });
}

export async function unblockMember({ db }: Platform, pair: MemberPair): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blocker_id', '=', pair.viewerId)
    .where('blocked_id', '=', pair.otherId)
    .execute();
}
