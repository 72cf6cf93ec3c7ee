import type { AliasableExpression, Selectable } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables/index.ts';
import { selectFriendIds } from './members.ts';

export type VisibleRecommendation = Omit<
  Selectable<Tables['recommendations']>,
  'from_id' | 'to_id'
> & { friend_id: string };

/** Recommendations between the viewer and current friends. `friend_id` is the other member. */
export function selectRecommendations(
  db: Database,
  viewerId: string,
  direction: 'received' | 'sent',
): AliasableExpression<VisibleRecommendation> {
  const viewerColumn = direction === 'sent' ? 'from_id' : 'to_id';
  const friendColumn = direction === 'sent' ? 'to_id' : 'from_id';
  return db
    .selectFrom('recommendations')
    .innerJoin(selectFriendIds(db, viewerId).as('friends'), 'friends.id', friendColumn)
    .select(['recommendations.id', 'friends.id as friend_id', 'title_key', 'note'])
    .select(['seen', 'is_dismissed', 'created_at'])
    .where(viewerColumn, '=', viewerId);
}
