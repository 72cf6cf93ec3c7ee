import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Column,
  ErrorState,
  ListSkeleton,
  Row,
  spacing,
  useScreenLayout,
} from '../../ui/index.ts';
import type { PagedQuery } from './queries.ts';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 10;
const MIN_TWO_COLUMN_WIDTH = 720;

interface PagedRowsProps<Item> {
  query: PagedQuery<Item>;
  /** Completes the button label "More …". */
  itemsName: string;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** A paged list inside a scrolling screen. It grows on request, so later sections stay reachable. */
export function PagedRows<Item>({
  query,
  itemsName,
  getKey,
  renderItem,
  emptyState,
}: PagedRowsProps<Item>): ReactElement {
  const { data: items, error, hasNextPage } = query;
  const { contentWidth } = useScreenLayout();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  if (!items && error)
    return <ErrorState isCompact error={error} onRetry={() => void query.refetch()} />;
  if (!items) return <ListSkeleton rowCount={2} />;
  if (items.length === 0 && !hasNextPage) return emptyState;

  const showMoreRows = (): void => {
    const nextRowCount = Math.min(rowCount, items.length) + ROW_COUNT_INCREMENT;
    setRowCount(nextRowCount);
    if (hasNextPage && nextRowCount > items.length) void query.fetchNextPage();
  };
  const width =
    contentWidth < MIN_TWO_COLUMN_WIDTH ? '100%' : Math.floor((contentWidth - spacing.md) / 2);

  return (
    <Column gap="md">
      <Row gap="md" align="stretch" isWrapping>
        {items.slice(0, rowCount).map((item) => (
          <View key={getKey(item)} style={{ width }}>
            {renderItem(item)}
          </View>
        ))}
      </Row>
      {query.isFetchNextPageError ? (
        <ErrorState isCompact error={error} onRetry={showMoreRows} />
      ) : (
        (hasNextPage || items.length > rowCount) && (
          <Button
            label={`More ${itemsName}`}
            variant="secondary"
            size="small"
            isBusy={query.isFetchingNextPage}
            onPress={showMoreRows}
          />
        )
      )}
    </Column>
  );
}
