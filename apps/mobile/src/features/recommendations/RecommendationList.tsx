import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, spacing } from '../../ui/index.ts';
import { PagedScreenList, type PagedQuery } from '../friends/index.ts';

interface RecommendationListProps<Item> {
  query: PagedQuery<Item>;
  hiddenIds?: string[];
  renderCardContent: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

export function RecommendationList<Item extends { id: string }>({
  renderCardContent,
  ...listProps
}: RecommendationListProps<Item>): ReactElement {
  return (
    <PagedScreenList
      {...listProps}
      renderItem={(item) => (
        <Card variant="rows" style={styles.card}>
          {renderCardContent(item)}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: spacing.sm },
});
