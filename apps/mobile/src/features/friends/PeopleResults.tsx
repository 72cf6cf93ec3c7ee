import { MIN_SEARCH_LENGTH } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState, ListSkeleton, ScreenList } from '../../ui/index.ts';
import { InviteButton } from './InviteButton.tsx';
import { PersonRow } from './PersonRow.tsx';
import { usePeopleSearch } from './queries.ts';

function MatchingPeople({ query }: { query: string }): ReactElement {
  const { data: people, error, refetch } = usePeopleSearch(query);
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!people) return <ListSkeleton leading="avatar" />;
  return (
    <ScreenList
      data={people}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PersonRow person={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="users"
          title="No one found"
          message="Check the start of their handle, or send them your invite link."
        >
          <InviteButton />
        </EmptyState>
      }
    />
  );
}

/** The content of Search in People mode. */
export function PeopleResults({ query }: { query: string }): ReactElement {
  if (query.length >= MIN_SEARCH_LENGTH) return <MatchingPeople query={query} />;
  return (
    <EmptyState
      icon="users"
      title="Find your friends"
      message={`Type at least the first ${MIN_SEARCH_LENGTH} characters of a handle.`}
    >
      <InviteButton />
    </EmptyState>
  );
}
