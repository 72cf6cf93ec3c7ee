import type { TitleKey } from '@tracker/core/catalogue';
import {
  REPEAT_WINDOW_MS,
  SEND_OUTCOME_MESSAGES,
  type SendOutcome,
  type SendResult,
} from '@tracker/core/recommendations';
import { uniq } from 'es-toolkit';
import { selectFriendIds } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { lockMembers } from '../friends/index.ts';
import { raiseInboxVersion } from '../library/index.ts';
import { createNotification } from '../notifications/index.ts';

export interface RecommendationRequest {
  senderId: string;
  recipientIds: string[];
  titleKey: TitleKey;
  note: string | null;
}

/** Returns the outcome for each recipient who is the sender's friend. */
async function checkRecipients(
  db: Database,
  { senderId, recipientIds, titleKey }: RecommendationRequest,
  now: number,
): Promise<Map<string, SendOutcome>> {
  const friends = await db
    .selectFrom(selectFriendIds(db, senderId).as('friends'))
    .select(({ exists, selectFrom }) => [
      'friends.id',
      exists(
        selectFrom('recommendations')
          .select('recommendations.id')
          .whereRef('to_id', '=', 'friends.id')
          .where('from_id', '=', senderId)
          .where('title_key', '=', titleKey)
          .where('created_at', '>', new Date(now - REPEAT_WINDOW_MS)),
      ).as('is_repeat'),
    ])
    .where('friends.id', 'in', recipientIds)
    .execute();
  return new Map(
    friends.map(({ id, is_repeat }) => [id, is_repeat ? 'already_recommended' : 'sent']),
  );
}

async function insertRecommendations(
  db: Database,
  { senderId, recipientIds, titleKey, note }: RecommendationRequest,
  now: number,
): Promise<void> {
  if (recipientIds.length === 0) return;
  const values = { from_id: senderId, title_key: titleKey, note, created_at: new Date(now) };
  const rows = await db
    .insertInto('recommendations')
    .values(recipientIds.map((recipientId) => ({ ...values, to_id: recipientId })))
    .returning(['id', 'to_id'])
    .execute();
  await raiseInboxVersion(db, [senderId, ...recipientIds]);
  for (const { id, to_id: userId } of rows) {
    await createNotification(db, {
      userId,
      kind: 'recommendation',
      payload: { member_id: senderId, recommendation_id: id, title_key: titleKey },
      eventKey: id,
      createdAt: now,
    });
  }
}

/** The member locks make the repeat check and the insert atomic, also across servers. */
export function sendRecommendation(
  { db, getNow }: Platform,
  request: RecommendationRequest,
): Promise<SendResult[]> {
  const recipientIds = uniq(request.recipientIds);
  return db.transaction().execute(async (transaction) => {
    await lockMembers(transaction, [request.senderId, ...recipientIds]);
    const now = getNow();
    const outcomes = await checkRecipients(transaction, request, now);
    const acceptedIds = recipientIds.filter((id) => outcomes.get(id) === 'sent');
    await insertRecommendations(transaction, { ...request, recipientIds: acceptedIds }, now);
    return recipientIds.map((id) => {
      const outcome = outcomes.get(id) ?? 'not_allowed';
      return { friend_id: id, outcome, message: SEND_OUTCOME_MESSAGES[outcome] };
    });
  });
}
