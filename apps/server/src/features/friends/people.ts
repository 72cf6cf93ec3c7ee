import type { Friend, PublicMember } from '@tracker/core/account';
import { MINUTE_MS } from '@tracker/core/common';
import { getRelationship, memberIdSchema, type Person } from '@tracker/core/friends';
import { createNotFoundError, selectFriends, selectVisibleMembers } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { readFriendships } from './pair.ts';

const MAX_RESULT_COUNT = 20;
const HANDLE_PREFIX_PATTERN = /^[a-z0-9_]+$/;

const SEARCH_LIMIT: RateLimit = {
  name: 'people_search',
  maxRequestCount: 60,
  windowMs: MINUTE_MS,
  message: 'Too many searches. Try again in a minute',
};

async function attachRelationships(
  { db, getNow }: Platform,
  viewerId: string,
  members: PublicMember[],
): Promise<Person[]> {
  const memberIds = members.map(({ id }) => id);
  const friendships = await readFriendships(db, viewerId, memberIds);
  return members.map((member) => ({
    ...member,
    relationship:
      member.id === viewerId
        ? { kind: 'self' }
        : getRelationship(friendships.get(member.id), viewerId, getNow()),
  }));
}

export async function searchPeople(
  platform: Platform,
  viewerId: string,
  prefix: string,
): Promise<Person[]> {
  const { db } = platform;
  await consumeRateLimit(platform, SEARCH_LIMIT, viewerId);
  if (!HANDLE_PREFIX_PATTERN.test(prefix)) return [];
  const members = await db
    .selectFrom(selectVisibleMembers(db, viewerId).as('members'))
    .selectAll()
    .where('handle', 'like', `${prefix.replaceAll('_', '\\_')}%`)
    .where('id', '<>', viewerId)
    .orderBy('handle')
    .limit(MAX_RESULT_COUNT)
    .execute();
  return attachRelationships(platform, viewerId, members);
}

/** Shares the search limit, since it also reveals which handles exist. */
export async function getPerson(
  platform: Platform,
  viewerId: string,
  handleOrId: string,
): Promise<Person> {
  const { db } = platform;
  await consumeRateLimit(platform, SEARCH_LIMIT, viewerId);
  const members = await db
    .selectFrom(selectVisibleMembers(db, viewerId).as('members'))
    .selectAll()
    .where(memberIdSchema.safeParse(handleOrId).success ? 'id' : 'handle', '=', handleOrId)
    .execute();
  const [person] = await attachRelationships(platform, viewerId, members);
  if (!person) throw createNotFoundError();
  return person;
}

export function listFriends(db: Database, viewerId: string): Promise<Friend[]> {
  return db
    .selectFrom(selectFriends(db, viewerId).as('friends'))
    .select(['id', 'handle', 'avatar_url', 'display_name'])
    .orderBy(({ fn }) => fn('lower', ['display_name']))
    .orderBy('handle')
    .execute();
}

/** The other members of the viewer's pending requests, newest first. */
export function listPendingRequests(
  db: Database,
  viewerId: string,
  direction: 'received' | 'sent',
): Promise<PublicMember[]> {
  const viewerColumn = direction === 'sent' ? 'requester_id' : 'addressee_id';
  const otherColumn = direction === 'sent' ? 'addressee_id' : 'requester_id';
  return db
    .selectFrom('friendships')
    .innerJoin(selectVisibleMembers(db, viewerId).as('members'), 'members.id', otherColumn)
    .selectAll('members')
    .where(viewerColumn, '=', viewerId)
    .where('state', '=', 'pending')
    .orderBy('created_at', 'desc')
    .execute();
}
