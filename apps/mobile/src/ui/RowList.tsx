import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from './screen-context.ts';
import { ScreenList } from './ScreenList.tsx';
import { sizes, spacing } from './tokens.ts';

interface RowListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** A row is recycled only for an item of the same type. */
  getItemType?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
}

const CELL_PADDING = spacing.lg;

/** A virtualised list of rows that fills a non-scrollable Screen, in two columns on a wide one. */
export function RowList<Item>({
  items,
  getKey,
  getItemType,
  renderItem,
  header,
}: RowListProps<Item>): ReactElement {
  const { contentWidth } = useScreenLayout();
  return (
    <ScreenList
      data={items}
      numColumns={contentWidth > sizes.regularContent ? 2 : 1}
      keyExtractor={getKey}
      getItemType={getItemType}
      horizontalOutset={CELL_PADDING}
      ListHeaderComponent={<View style={styles.cell}>{header}</View>}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingHorizontal: CELL_PADDING } });
