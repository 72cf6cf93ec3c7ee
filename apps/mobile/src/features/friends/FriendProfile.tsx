import type { ReactElement, ReactNode } from 'react';
import { ErrorState, ListSkeleton, Notice, PosterRowSkeleton, Section } from '../../ui/index.ts';
import { FinishedCounts, ProfileHeader, TopTenSection } from '../profile/index.ts';
import { ActivityCard } from './ActivityCard.tsx';
import { InCommonSection } from './InCommonSection.tsx';
import { PagedRows } from './PagedRows.tsx';
import { useFriendActivity, useFriendProfile } from './queries.ts';
import { RatingsSection } from './RatingsSection.tsx';

export function ProfileSkeleton(): ReactElement {
  return (
    <>
      <ListSkeleton leading="avatar" rowCount={1} />
      <PosterRowSkeleton />
    </>
  );
}

interface FriendProfileProps {
  friendId: string;
  sections?: ReactNode;
}

export function FriendProfile({ friendId, sections }: FriendProfileProps): ReactElement {
  const { data: friend, error, refetch } = useFriendProfile(friendId);
  const activityQuery = useFriendActivity(friendId);
  if (!friend && error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!friend) return <ProfileSkeleton />;
  return (
    <>
      <ProfileHeader member={friend} />
      <FinishedCounts counts={friend.finished_counts} />
      <TopTenSection titles={friend.top_ten} emptyMessage="No favourites chosen yet." />
      {sections}
      <InCommonSection friendId={friendId} />
      <Section title="Recent activity">
        <PagedRows
          query={activityQuery}
          itemsName="activity"
          getKey={({ id }) => id}
          renderItem={(card) => <ActivityCard card={card} isFriendShown={false} />}
          emptyState={<Notice icon="activity" message="No activity yet." />}
        />
      </Section>
      <RatingsSection friend={friend} />
    </>
  );
}
