import type { Friend } from '@tracker/core/account';
import { MIN_LIKED_RATING } from '@tracker/core/discover';
import { sql, type AliasableExpression } from 'kysely';
import type { Database } from '../database/connection.ts';
import { selectSharedEntries, type SharedEntry } from './library.ts';
import { isNotSuspended, selectFriends } from './members.ts';

const HISTORY_PAGE_SIZE = 50;
const MAX_HISTORY_LENGTH = 2000;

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
