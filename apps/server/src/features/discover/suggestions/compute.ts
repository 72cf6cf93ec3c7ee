import { TITLE_TYPES } from '@tracker/core/catalogue';
import { getLocalDate } from '@tracker/core/common';
import {
  computeSuggestions,
  MAX_NAMED_FRIEND_COUNT,
  MIN_LIKED_RATING,
  type FriendLikes,
  type SuggestionSources,
} from '@tracker/core/discover';
import { sql } from 'kysely';
import { selectFriendEntries } from '../../../platform/access.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { executePrepared } from '../../../platform/database/prepared.ts';
import type { Member } from '../../../platform/http/router.ts';
import type { Platform } from '../../../platform/platform.ts';
import { readLibrarySummary, selectOwnEntries } from '../member-queries.ts';
import { readTitleKeys, type ComputedSuggestion } from './store.ts';

function readFriendLikes(
  db: Database,
  userId: string,
): Promise<(FriendLikes & { friend_ids: string[] })[]> {
  const friendIds = sql<string[]>`
    to_json((array_agg(user_id order by rating desc))[1:${sql.lit(MAX_NAMED_FRIEND_COUNT)}])`;
  const query = db
    .selectFrom(selectFriendEntries(db, userId).as('entries'))
    .select(({ fn }) => [
      'title_key',
      fn.countAll<number>().as('friend_count'),
      fn.avg<number>('rating').as('mean_rating'),
      friendIds.as('friend_ids'),
    ])
    .where('rating', '>=', MIN_LIKED_RATING)
    .groupBy('title_key');
  return executePrepared(db, query.compile());
}

export async function computeMemberSuggestions(
  { db, getNow }: Platform,
  sources: SuggestionSources,
  member: Pick<Member, 'id' | 'timeZone'>,
): Promise<ComputedSuggestion[]> {
  const [friendLikes, library, dismissedKeys, previousKeys] = await Promise.all([
    readFriendLikes(db, member.id),
    readLibrarySummary(db, selectOwnEntries(db, member.id)),
    readTitleKeys(db, 'dismissed_suggestions', member.id),
    readTitleKeys(db, 'suggestions', member.id),
  ]);
  const request = {
    likedTitles: library.likedTitles,
    friendLikes,
    excludedKeys: new Set([...library.statusesByKey.keys(), ...dismissedKeys]),
    previousKeys,
    types: TITLE_TYPES,
    today: getLocalDate(getNow(), member.timeZone),
  };
  const friendIdsByKey = new Map(friendLikes.map((likes) => [likes.title_key, likes.friend_ids]));
  return (await computeSuggestions(request, sources)).map((suggestion) => ({
    ...suggestion,
    friendIds: friendIdsByKey.get(suggestion.title.id) ?? [],
  }));
}
