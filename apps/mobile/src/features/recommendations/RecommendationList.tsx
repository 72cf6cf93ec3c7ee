import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ErrorState, ListSkeleton, ScreenList, spacing } from '../../ui/index.ts';
import type { PagedQuery } from '../friends/index.ts';

interface RecommendationListProps<Item> {
  query: PagedQuery<Item>;
  hiddenIds?: string[];
  renderCardContent: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

export function RecommendationList<Item extends { id: string }>({
  query,
  hiddenIds = [],
  renderCardContent,
  emptyState,
}: RecommendationListProps<Item>): ReactElement {
  const { data: items, error } = query;
  if (!items && error) return <ErrorState error={error} onRetry={() => void query.refetch()} />;
  if (!items) return <ListSkeleton />;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <ScreenList
      data={items.filter(({ id }) => !hiddenIds.includes(id))}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card variant="rows" style={styles.card}>
          {renderCardContent(item)}
        </Card>
      )}
      onEndReached={loadNextPage}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <ListSkeleton rowCount={1} />}
          {query.isFetchNextPageError && (
            <ErrorState isCompact error={error} onRetry={loadNextPage} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: spacing.sm },
});
