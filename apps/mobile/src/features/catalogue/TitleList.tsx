import type { TitleSummary } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenList, sizes, spacing, useScreenLayout } from '../../ui/index.ts';

export type ResultRenderer = (title: TitleSummary) => ReactElement;

interface TitleListProps {
  titles: TitleSummary[];
  renderResult: ResultRenderer;
  header?: ReactElement;
}

const CELL_PADDING = spacing.lg;

export function TitleList({ titles, renderResult, header }: TitleListProps): ReactElement {
  const { contentWidth } = useScreenLayout();
  return (
    <ScreenList
      data={titles}
      numColumns={contentWidth > sizes.regularContent ? 2 : 1}
      keyExtractor={(title) => title.id}
      keyboardDismissMode="on-drag"
      horizontalOutset={CELL_PADDING}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      renderItem={({ item }) => <View style={styles.cell}>{renderResult(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CELL_PADDING, paddingVertical: spacing.sm },
  cell: { paddingHorizontal: CELL_PADDING },
});
