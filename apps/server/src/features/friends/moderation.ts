/** The operator's actions. They bypass the access module, so no route may call them. */
import type { TitleKey } from '@tracker/core/catalogue';
import { createStamp } from '@tracker/core/sync';
import { mapValues } from 'es-toolkit';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { raiseInboxVersion, rewriteLibrary } from '../library/index.ts';

const MAX_LISTED_TEXT_COUNT = 20;

/** Makes the open apps of the member's friends, and of pending requests, fetch their data again. */
export async function raiseRelatedInboxVersions(db: Database, memberId: string): Promise<void> {
  const members = await db
    .selectFrom('friendships')
    .select('addressee_id as id')
    .where('requester_id', '=', memberId)
    .unionAll(
      db
        .selectFrom('friendships')
        .select('requester_id as id')
        .where('addressee_id', '=', memberId),
    )
    .execute();
  const memberIds = members.map(({ id }) => id);
  await raiseInboxVersion(db, memberIds);
}

/** What other members can see of this member, as JSON. */
export async function describeSharedContent(db: Database, memberId: string): Promise<string> {
  const profile = await db
    .selectFrom('profiles')
    .innerJoin('accounts', 'accounts.id', 'profiles.id')
    .select(['handle', 'display_name', 'avatar_url', 'suspended_at'])
    .where('profiles.id', '=', memberId)
    .executeTakeFirstOrThrow();
  const reviews = await db
    .selectFrom('entries')
    .select(['title_key', 'comment'])
    .where('user_id', '=', memberId)
    .where('comment', 'is not', null)
    .where('is_private', '=', false)
    .orderBy('comment_stamp', 'desc')
    .limit(MAX_LISTED_TEXT_COUNT)
    .execute();
  const notes = await db
    .selectFrom('recommendations')
    .select(['title_key', 'note'])
    .where('from_id', '=', memberId)
    .where('note', 'is not', null)
    .orderBy('created_at', 'desc')
    .limit(MAX_LISTED_TEXT_COUNT)
    .execute();
  const lists = await db
    .selectFrom('lists')
    .innerJoin('list_sharing as sharing', (join) =>
      join.onRef('sharing.user_id', '=', 'lists.user_id').onRef('sharing.list_id', '=', 'lists.id'),
    )
    .select('name')
    .where('lists.user_id', '=', memberId)
    .where('name', 'is not', null)
    .where('is_shared', '=', true)
    .execute();
  return JSON.stringify({ ...profile, reviews, notes, lists }, null, 2);
}

/** Clears the comment with a new stamp, so the author's devices drop it too. False if there is none. */
export async function removeReview(
  platform: Platform,
  memberId: string,
  titleKey: TitleKey,
): Promise<boolean> {
  const entry = await platform.db
    .selectFrom('entries')
    .select('comment')
    .where('user_id', '=', memberId)
    .where('title_key', '=', titleKey)
    .executeTakeFirst();
  if (!entry?.comment) return false;
  await rewriteLibrary(platform, memberId, ({ records, memberRecord }) => ({
    memberRecord,
    records: records
      .filter((record) => record.title_key === titleKey)
      .map((record) => ({
        ...record,
        comment: { value: null, stamp: createStamp(platform.getNow(), { title: record }) },
      })),
  }));
  return true;
}

export function unshareLists(platform: Platform, memberId: string): Promise<void> {
  return rewriteLibrary(platform, memberId, ({ memberRecord }) => {
    if (!memberRecord.list_sharing) return { records: [], memberRecord };
    const stamp = createStamp(platform.getNow(), { member: memberRecord });
    const list_sharing = mapValues(memberRecord.list_sharing, (cell) =>
      cell.value ? { value: false, stamp } : cell,
    );
    return { records: [], memberRecord: { ...memberRecord, list_sharing } };
  });
}

export async function removeRecommendationNotes(db: Database, memberId: string): Promise<void> {
  await db
    .updateTable('recommendations')
    .set('note', null)
    .where('from_id', '=', memberId)
    .execute();
}

export async function setSuspendedAt(
  db: Database,
  memberId: string,
  suspendedAt: Date | null,
): Promise<void> {
  await db
    .updateTable('accounts')
    .set('suspended_at', suspendedAt)
    .where('id', '=', memberId)
    .execute();
}

export async function updateNames(
  db: Database,
  memberId: string,
  names: { handle: string } | { display_name: string },
): Promise<void> {
  await db.updateTable('profiles').set(names).where('id', '=', memberId).execute();
}
