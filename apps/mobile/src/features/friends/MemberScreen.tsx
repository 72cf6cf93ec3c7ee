import { ApiError } from '@tracker/core/common';
import { handleOrIdSchema, type Person } from '@tracker/core/friends';
import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Column, EmptyState, ErrorState, Notice, Screen, Text } from '../../ui/index.ts';
import { FriendProfile, ProfileSkeleton } from './FriendProfile.tsx';
import { MemberMenu } from './MemberMenu.tsx';
import { openPeopleSearch } from './navigation.ts';
import { describeRelationship } from './PersonRow.tsx';
import { usePerson, useRefreshFriendData } from './queries.ts';
import { RelationshipButtons } from './RelationshipButtons.tsx';

const AVATAR_SIZE = 112;

function StrangerProfile({ person }: { person: Person }): ReactElement {
  const description = describeRelationship(person.relationship);
  return (
    <>
      <Column align="center" gap="md">
        <Avatar name={person.handle} url={person.avatar_url} size={AVATAR_SIZE} />
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          align="center"
          style={{ alignSelf: 'stretch' }}
        >
          @{person.handle}
        </Text>
        {description && (
          <Text color="textMuted" align="center">
            {description}
          </Text>
        )}
        <RelationshipButtons person={person} />
      </Column>
      <Notice icon="lock" message="Only friends see each other's Top 10, activity and ratings." />
    </>
  );
}

interface MemberScreenProps {
  handleOrId: string;
  /** Sections of other features, shown under a friend's Top 10. */
  renderFriendSections?: (friendId: string) => ReactNode;
}

/** Another member's profile, which is also where their invite link leads. */
export function MemberScreen({
  handleOrId,
  renderFriendSections,
}: MemberScreenProps): ReactElement {
  const { data, error, refetch } = usePerson(handleOrId);
  const refreshFriendData = useRefreshFriendData();
  const isMissing =
    !handleOrIdSchema.safeParse(handleOrId).success ||
    (error instanceof ApiError && error.code === 'not_found');
  const person = isMissing ? undefined : data;
  if (person?.relationship.kind === 'self') return <Redirect href="/profile" />;

  function renderContent(): ReactElement {
    if (isMissing) {
      return (
        <EmptyState
          icon="user"
          title="Member not found"
          message="Check the link, or search for their handle."
          action={{ label: 'Find people', onPress: openPeopleSearch }}
        />
      );
    }
    if (!person && error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    if (!person) return <ProfileSkeleton />;
    if (person.relationship.kind === 'friend') {
      return <FriendProfile member={person} sections={renderFriendSections?.(person.id)} />;
    }
    return <StrangerProfile person={person} />;
  }

  return (
    <Screen
      title="Profile"
      backHref="/friends"
      onRefresh={refreshFriendData}
      actions={person && <MemberMenu person={person} />}
    >
      {renderContent()}
    </Screen>
  );
}
