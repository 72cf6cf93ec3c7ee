import type { LibraryEntry } from '@tracker/core/library';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { sizes, spacing, useScreenLayout } from '../../../ui/index.ts';

const MAX_CARD_WIDTH = 324;
const NEXT_CARD_PEEK = spacing.lg;

interface ProgressShelfProps<Entry> {
  entries: Entry[];
  renderCard: (entry: Entry, width: number) => ReactElement;
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualised row of ProgressCards that scrolls sideways. */
export function ProgressShelf<Entry extends LibraryEntry>({
  entries,
  renderCard,
}: ProgressShelfProps<Entry>): ReactElement {
  const { contentWidth } = useScreenLayout();
  const cardWidth =
    entries.length === 1
      ? Math.min(contentWidth, sizes.dialog)
      : Math.min(contentWidth - NEXT_CARD_PEEK, MAX_CARD_WIDTH);
  return (
    <FlatList
      horizontal
      data={entries}
      keyExtractor={({ title }) => title.id}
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
