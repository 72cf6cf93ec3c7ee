import { ApiError, DAY_MS, HOUR_MS } from '@tracker/core/common';
import { formatResendDelay, getRelationship, type Friendship } from '@tracker/core/friends';
import { createNotFoundError } from '../../platform/access.ts';
import type { Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { raiseInboxVersion } from '../library/index.ts';
import { createNotification, deleteNotificationsFrom } from '../notifications/index.ts';
import { changePair, convertToFriendship, deleteFriendship, type MemberPair } from './pair.ts';

const REQUEST_LIMIT: RateLimit = {
  name: 'friend_request',
  maxRequestCount: 50,
  windowMs: HOUR_MS,
  message: 'Too many friend requests. Try again in an hour',
};

/** Without it, cancelling and resending would notify one member again and again. */
const REQUEST_PER_ADDRESSEE_LIMIT: RateLimit = {
  name: 'friend_request_per_addressee',
  maxRequestCount: 5,
  windowMs: DAY_MS,
  message: 'Too many requests to this member. Try again tomorrow',
};

async function insertRequest(
  platform: Platform,
  { viewerId, otherId }: MemberPair,
  declinedRequest: Friendship | undefined,
): Promise<Friendship> {
  const { db, getNow } = platform;
  await consumeRateLimit(platform, REQUEST_PER_ADDRESSEE_LIMIT, `${viewerId}:${otherId}`);
  if (declinedRequest) {
    await db.deleteFrom('friendships').where('id', '=', declinedRequest.id).execute();
  }
  const row = await db
    .insertInto('friendships')
    .values({
      requester_id: viewerId,
      addressee_id: otherId,
      state: 'pending',
      created_at: new Date(getNow()),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await raiseInboxVersion(db, [viewerId, otherId]);
  await createNotification(db, {
    userId: otherId,
    kind: 'friend_request',
    payload: { member_id: viewerId },
    eventKey: row.id,
    createdAt: getNow(),
  });
  return convertToFriendship(row);
}

async function acceptRequest({ db, getNow }: Platform, request: Friendship): Promise<Friendship> {
  await db
    .updateTable('friendships')
    .set('state', 'accepted')
    .where('id', '=', request.id)
    .execute();
  await raiseInboxVersion(db, [request.requester_id, request.addressee_id]);
  await createNotification(db, {
    userId: request.requester_id,
    kind: 'friend_accept',
    payload: { member_id: request.addressee_id },
    eventKey: request.id,
    createdAt: getNow(),
  });
  return { ...request, state: 'accepted' };
}

export async function sendFriendRequest(platform: Platform, pair: MemberPair): Promise<Friendship> {
  if (pair.viewerId === pair.otherId) {
    throw new ApiError('invalid_input', 'You cannot add yourself as a friend', 'member_id');
  }
  await consumeRateLimit(platform, REQUEST_LIMIT, pair.viewerId);
  return changePair(platform.db, pair, async (transaction, friendship) => {
    const transactionPlatform = { ...platform, db: transaction };
    if (!friendship || friendship.state === 'declined') {
      const relationship = getRelationship(friendship, pair.viewerId, platform.getNow());
      if (relationship.kind === 'declined') {
        throw new ApiError('conflict', formatResendDelay(relationship.resend_in_days));
      }
      return insertRequest(transactionPlatform, pair, friendship);
    }
    const isCrossed = friendship.state === 'pending' && friendship.addressee_id === pair.viewerId;
    return isCrossed ? acceptRequest(transactionPlatform, friendship) : friendship;
  });
}

/** Accepting twice succeeds, so that a client can repeat a request whose reply was lost. */
export function acceptFriendRequest(platform: Platform, pair: MemberPair): Promise<void> {
  return changePair(platform.db, pair, async (transaction, friendship) => {
    if (friendship?.addressee_id !== pair.viewerId || friendship.state === 'declined') {
      throw createNotFoundError();
    }
    if (friendship.state === 'pending') {
      await acceptRequest({ ...platform, db: transaction }, friendship);
    }
  });
}

/** Declining twice succeeds, and does not restart the 7 days. */
export function declineFriendRequest({ db, getNow }: Platform, pair: MemberPair): Promise<void> {
  const { viewerId, otherId } = pair;
  return changePair(db, pair, async (transaction, friendship) => {
    if (friendship?.addressee_id !== viewerId || friendship.state === 'accepted') {
      throw createNotFoundError();
    }
    if (friendship.state === 'declined') return;
    await transaction
      .updateTable('friendships')
      .set({ state: 'declined', declined_at: new Date(getNow()) })
      .where('id', '=', friendship.id)
      .execute();
    await deleteNotificationsFrom(transaction, {
      userId: viewerId,
      actorId: otherId,
      kind: 'friend_request',
    });
    await raiseInboxVersion(transaction, [viewerId, otherId]);
  });
}

/** A declined request cannot be cancelled, since its row enforces the 7-day rule. */
export function cancelFriendRequest({ db }: Platform, pair: MemberPair): Promise<void> {
  return changePair(db, pair, async (transaction, friendship) => {
    if (friendship?.state !== 'pending' || friendship.requester_id !== pair.viewerId) {
      throw createNotFoundError();
    }
    await deleteFriendship(transaction, friendship);
  });
}

export function removeFriend({ db }: Platform, pair: MemberPair): Promise<void> {
  return changePair(db, pair, async (transaction, friendship) => {
    if (friendship?.state !== 'accepted') throw createNotFoundError();
    await deleteFriendship(transaction, friendship);
  });
}
