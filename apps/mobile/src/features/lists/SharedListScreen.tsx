import { ApiError } from '@tracker/core/common';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState, ListSkeleton, Screen, ScreenList } from '../../ui/index.ts';
import { useRefreshFriendData } from '../friends/index.ts';
import { RankedTitleRow } from './RankedTitleRow.tsx';
import { useSharedLists, useSharedListTitles } from './shared-list-queries.ts';

interface SharedListProps {
  friendId: string;
  listId: string;
}

function SharedListTitles({ friendId, listId }: SharedListProps): ReactElement {
  const query = useSharedListTitles(friendId, listId);
  const { data: titles, error, hasNextPage } = query;
  const loadNextPage = (): void => void query.fetchNextPage({ cancelRefetch: false });

  if (error instanceof ApiError && ['not_found', 'invalid_input'].includes(error.code)) {
    return (
      <EmptyState
        icon="lock"
        title="List not available"
        message="It was deleted, or is no longer shared with you."
      />
    );
  }
  if (!titles && error) return <ErrorState error={error} onRetry={() => void query.refetch()} />;
  if (!titles) return <ListSkeleton rowCount={5} />;

  const nextPageState = query.isFetchNextPageError ? (
    <ErrorState isCompact error={error} onRetry={loadNextPage} />
  ) : (
    <ListSkeleton rowCount={1} />
  );
  return (
    <ScreenList
      data={titles}
      // A title appears on two pages if its owner reorders the list between the requests.
      keyExtractor={({ id }, index) => `${index}/${id}`}
      renderItem={({ item, index }) => <RankedTitleRow title={item} index={index} />}
      onEndReached={hasNextPage ? loadNextPage : undefined}
      ListEmptyComponent={<EmptyState icon="list" title="This list is empty" />}
      ListFooterComponent={hasNextPage ? nextPageState : null}
    />
  );
}

export function SharedListScreen({ friendId, listId }: SharedListProps): ReactElement {
  const list = useSharedLists(friendId).data?.find(({ id }) => id === listId);
  const refreshFriendData = useRefreshFriendData();
  return (
    <Screen
      title={list?.name ?? 'List'}
      backHref="/friends"
      isScrollable={false}
      onRefresh={refreshFriendData}
    >
      <SharedListTitles friendId={friendId} listId={listId} />
    </Screen>
  );
}
