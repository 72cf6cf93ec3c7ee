import type { PublicMember } from '@tracker/core/account';
import type { FriendRating } from '@tracker/core/friends';
import { getStatusLabel } from '@tracker/core/library';
import { useState, type ReactElement } from 'react';
import { Column, Notice, Section } from '../../ui/index.ts';
import { ActivityRow, RatingsRow } from '../profile/index.ts';
import { PagedRows } from './PagedRows.tsx';
import { useFriendRatings } from './queries.ts';
import { ReviewText } from './ReviewText.tsx';

/** A row of posters that expands into a paged list with the reviews. */
export function RatingsSection({ friend }: { friend: PublicMember }): ReactElement {
  const query = useFriendRatings(friend.id);
  const [isExpanded, setIsExpanded] = useState(false);

  function renderRating({ title, status, rating, review, rated_at }: FriendRating): ReactElement {
    return (
      <Column gap="sm">
        <ActivityRow
          title={title}
          caption={getStatusLabel(status, title.type)}
          rating={rating}
          occurredAt={rated_at}
        />
        {review && <ReviewText review={review} author={friend} titleKey={title.id} />}
      </Column>
    );
  }

  if (!isExpanded && query.data?.length) {
    const action = {
      label: 'See all',
      accessibilityLabel: 'See all ratings',
      onPress: () => setIsExpanded(true),
    };
    return (
      <Section title="Ratings" action={action}>
        <RatingsRow ratings={query.data} />
      </Section>
    );
  }
  return (
    <Section title="Ratings">
      <PagedRows
        query={query}
        itemsName="ratings"
        getKey={({ title }) => title.id}
        renderItem={renderRating}
        emptyState={<Notice icon="star" message="No ratings yet." />}
      />
    </Section>
  );
}
