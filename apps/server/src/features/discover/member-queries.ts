import type { Profile } from '@tracker/core/account';
import type { Genre, TitleKey } from '@tracker/core/catalogue';
import { MIN_LIKED_RATING, type LikedTitle } from '@tracker/core/discover';
import type { Status } from '@tracker/core/library';
import { sql, type AliasableExpression, type NotNull } from 'kysely';
import { selectFriendEntries, type SharedEntry } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { executePrepared } from '../../platform/database/prepared.ts';

/** As JSON, which pg parses natively. It parses an array in JavaScript. */
export const GENRES_COLUMN = sql<Genre[]>`to_json(titles.genres)`.as('genres');

/** The entries of one member's library. */
export type EntriesQuery = AliasableExpression<
  Pick<SharedEntry, 'title_key' | 'status' | 'rating' | 'added_at' | 'finished_at'>
>;

export interface LibrarySummary {
  statusesByKey: Map<TitleKey, Status>;
  /** Newest first. */
  likedTitles: LikedTitle[];
}

export function selectOwnEntries(db: Database, userId: string): EntriesQuery {
  return db
    .selectFrom('entries')
    .select(['title_key', 'status', 'rating', 'added_at', 'finished_at'])
    .where('user_id', '=', userId)
    .where('added_at', 'is not', null)
    .$narrowType<{ status: NotNull; added_at: NotNull }>();
}

export function selectEntriesOfFriend(
  db: Database,
  viewerId: string,
  friendId: string,
): EntriesQuery {
  return db
    .selectFrom(selectFriendEntries(db, viewerId).as('entries'))
    .selectAll()
    .where('user_id', '=', friendId);
}

export async function readLibrarySummary(
  db: Database,
  entries: EntriesQuery,
): Promise<LibrarySummary> {
  const statusQuery = db.selectFrom(entries.as('entries')).select(['title_key', 'status']);
  const likedQuery = db
    .selectFrom(entries.as('entries'))
    .innerJoin('titles', 'titles.key', 'entries.title_key')
    .select(['titles.key as id', GENRES_COLUMN, 'rating'])
    .where('rating', '>=', MIN_LIKED_RATING)
    .orderBy(sql`coalesce(finished_at, added_at)`, 'desc')
    .orderBy('titles.key')
    .$narrowType<{ rating: NotNull }>();
  const [statusRows, likedTitles] = await Promise.all([
    executePrepared(db, statusQuery.compile()),
    executePrepared(db, likedQuery.compile()),
  ]);
  const statusesByKey = new Map(statusRows.map((row) => [row.title_key, row.status]));
  return { statusesByKey, likedTitles };
}

export function readPreferences(
  db: Database,
  userId: string,
): Promise<Pick<Profile, 'favourite_genres' | 'streaming_services'> | undefined> {
  return db
    .selectFrom('profiles')
    .select(['favourite_genres', 'streaming_services'])
    .where('id', '=', userId)
    .executeTakeFirst();
}
