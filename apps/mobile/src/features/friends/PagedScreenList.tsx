import type { ReactElement } from 'react';
import { ErrorState, ListSkeleton, ScreenList } from '../../ui/index.ts';
import type { PagedQuery } from './queries.ts';

interface PagedScreenListProps<Item> {
  query: PagedQuery<Item>;
  hiddenIds?: string[];
  header?: ReactElement;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** A paged list that fills a non-scrollable Screen, and loads the next page at its end. */
export function PagedScreenList<Item extends { id: string }>({
  query,
  hiddenIds = [],
  header,
  renderItem,
  emptyState,
}: PagedScreenListProps<Item>): ReactElement {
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
      renderItem={({ item }) => renderItem(item)}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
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
