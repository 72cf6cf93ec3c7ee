import type { AliasableExpression, Selectable } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables/index.ts';
import { selectFriendIds } from './members.ts';

/** `friend_id` is the other member. */
export type VisibleRecommendation = Omit<
  Selectable<Tables['recommendations']>,
  'from_id' | 'to_id'
> & { friend_id: string };

const SHARED_COLUMNS = [
  'recommendations.id',
  'friends.id as friend_id',
  'title_key',
  'note',
  'created_at',
] as const;

/** Recommendations to the viewer from current friends. */
export function selectReceivedRecommendations(
  db: Database,
  viewerId: string,
): AliasableExpression<VisibleRecommendation> {
  return db
    .selectFrom('recommendations')
    .innerJoin(selectFriendIds(db, viewerId).as('friends'), 'friends.id', 'from_id')
    .select([...SHARED_COLUMNS, 'seen', 'is_dismissed'])
    .where('to_id', '=', viewerId);
}

/** Recommendations from the viewer to current friends. `seen` and `is_dismissed` are the recipient's. */
export function selectSentRecommendations(
  db: Database,
  viewerId: string,
): AliasableExpression<Omit<VisibleRecommendation, 'seen' | 'is_dismissed'>> {
  return db
    .selectFrom('recommendations')
    .innerJoin(selectFriendIds(db, viewerId).as('friends'), 'friends.id', 'to_id')
    .select(SHARED_COLUMNS)
    .where('from_id', '=', viewerId);
}
