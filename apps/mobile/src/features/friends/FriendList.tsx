import type { PublicMember } from '@tracker/core/account';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  EmptyState,
  ErrorState,
  formatCount,
  ListSkeleton,
  Row,
  ScreenList,
  Section,
  spacing,
  Text,
} from '../../ui/index.ts';
import { InviteButton } from './InviteButton.tsx';
import { MemberRow } from './MemberRow.tsx';
import { openPeopleSearch } from './navigation.ts';
import { PersonRow } from './PersonRow.tsx';
import { useFriendList } from './queries.ts';

interface RequestSectionProps {
  title: string;
  members: PublicMember[];
  kind: 'request_received' | 'request_sent';
}

function RequestSection({ title, members, kind }: RequestSectionProps): ReactElement | null {
  if (members.length === 0) return null;
  return (
    <Section title={title}>
      <Card variant="rows">
        {members.map((member) => (
          <PersonRow key={member.id} person={{ ...member, relationship: { kind } }} />
        ))}
      </Card>
    </Section>
  );
}

export function FriendList(): ReactElement {
  const { data, error, refetch } = useFriendList();
  if (!data && error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!data) return <ListSkeleton leading="avatar" />;
  return (
    <ScreenList
      data={data.friends}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MemberRow member={item} />}
      ListHeaderComponent={
        <Column gap="xl" style={styles.header}>
          <Row gap="sm" isWrapping>
            <Button
              label="Find people"
              icon="user-plus"
              variant={data.friends.length === 0 ? 'primary' : 'secondary'}
              size="small"
              onPress={openPeopleSearch}
              style={styles.action}
            />
            <InviteButton style={styles.action} />
          </Row>
          <RequestSection
            title="Requests"
            members={data.received_requests}
            kind="request_received"
          />
          {data.friends.length > 0 && (
            <Text role="heading" aria-level={2} variant="title">
              {formatCount(data.friends.length, 'friend')}
            </Text>
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="users"
          title="No friends yet"
          message="Find people by their handle, or invite them with a link, to see what they watch and read."
        />
      }
      ListFooterComponent={
        <Column style={styles.footer}>
          <RequestSection
            title="Waiting for a reply"
            members={data.sent_requests}
            kind="request_sent"
          />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: 136 },
  header: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.xl },
});
