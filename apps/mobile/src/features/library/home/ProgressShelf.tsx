import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { sizes, spacing, useScreenLayout } from '../../../ui/index.ts';

const MAX_CARD_WIDTH = 324;
const NEXT_CARD_PEEK = spacing.lg;

interface ProgressShelfProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item, width: number) => ReactElement;
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualised row of ProgressCards that scrolls sideways. */
export function ProgressShelf<Item>({
  items,
  getKey,
  renderCard,
}: ProgressShelfProps<Item>): ReactElement {
  const { contentWidth } = useScreenLayout();
  const cardWidth =
    items.length === 1
      ? Math.min(contentWidth, sizes.dialog)
      : Math.min(contentWidth - NEXT_CARD_PEEK, MAX_CARD_WIDTH);
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={getKey}
      initialNumToRender={Math.ceil(contentWidth / cardWidth)}
      windowSize={5}
      ItemSeparatorComponent={CardSeparator}
      style={styles.shelf}
      contentContainerStyle={styles.shelfContent}
      renderItem={({ item }) => renderCard(item, cardWidth)}
    />
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -sizes.gutter },
  shelfContent: { paddingHorizontal: sizes.gutter },
  separator: { width: spacing.md },
});
