import type { PublicMember } from '@tracker/core/account';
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

function ActivitySection({ friendId }: { friendId: string }): ReactElement {
  const query = useFriendActivity(friendId);
  return (
    <Section title="Recent activity">
      <PagedRows
        query={query}
        itemsName="activity"
        getKey={({ id }) => id}
        renderItem={(card) => <ActivityCard card={card} isFriendShown={false} />}
        emptyState={<Notice icon="activity" message="No activity yet." />}
      />
    </Section>
  );
}

interface FriendProfileProps {
  member: PublicMember;
  sections?: ReactNode;
}

/** The sections mount before the profile has loaded, so that all requests run in parallel. */
export function FriendProfile({ member, sections }: FriendProfileProps): ReactElement {
  const { data: friend, error, refetch } = useFriendProfile(member.id);
  if (!friend && error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <>
      {friend ? (
        <>
          <ProfileHeader member={friend} />
          <FinishedCounts counts={friend.finished_counts} />
          <TopTenSection titles={friend.top_ten} emptyMessage="No favourites chosen yet." />
        </>
      ) : (
        <ProfileSkeleton />
      )}
      {sections}
      <InCommonSection friendId={member.id} />
      <ActivitySection friendId={member.id} />
      <RatingsSection friend={member} />
    </>
  );
}
