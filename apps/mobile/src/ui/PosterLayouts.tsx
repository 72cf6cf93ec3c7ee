import { Fragment, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePosterScale } from './font-scale.ts';
import { getGridLayout, GRID_GAP } from './grid-layout.ts';
import { useScreenLayout } from './screen-context.ts';
import { ScreenList } from './ScreenList.tsx';
import { sizes, spacing, type SpacingName } from './tokens.ts';

interface PosterCollectionProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, posterWidth: number) => ReactElement;
}

/** A row that scrolls sideways under the screen's gutters. */
export function HorizontalScroller({
  gap = 'md',
  children,
}: {
  gap?: SpacingName;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.scrollerContent, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

/** A shelf of up to a few dozen posters. Those that start off screen are rendered after the first paint. */
export function PosterRow<Item>({
  items,
  getKey,
  renderItem,
}: PosterCollectionProps<Item>): ReactElement {
  const posterWidth = sizes.posterCard * usePosterScale();
  const visibleCount = Math.ceil(useScreenLayout().contentWidth / posterWidth);
  const renderedCount = useDeferredValue(Infinity, visibleCount);
  return (
    <HorizontalScroller>
      {items.slice(0, renderedCount).map((item) => (
        <Fragment key={getKey(item)}>{renderItem(item, posterWidth)}</Fragment>
      ))}
    </HorizontalScroller>
  );
}

/** A virtualised grid that fills a non-scrollable Screen and gains columns with its width. */
export function PosterGrid<Item>({
  items,
  getKey,
  renderItem,
  header,
}: PosterCollectionProps<Item> & { header?: ReactNode }): ReactElement {
  const { contentWidth } = useScreenLayout();
  const { columnCount, posterWidth } = getGridLayout(contentWidth, usePosterScale());
  return (
    <ScreenList
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      horizontalOutset={GRID_GAP / 2}
      ListHeaderComponent={<View style={styles.gridHeader}>{header}</View>}
      renderItem={({ item }) => (
        <View style={styles.gridCell}>{renderItem(item, posterWidth)}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  scrollerContent: { paddingHorizontal: sizes.gutter },
  gridHeader: { paddingHorizontal: GRID_GAP / 2 },
  gridCell: { paddingHorizontal: GRID_GAP / 2, paddingBottom: spacing.lg },
});
