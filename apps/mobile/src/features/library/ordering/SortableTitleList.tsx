import type { TitleKey, TitleSummary } from '@tracker/core/catalogue';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useStableCallback } from '../../../platform/stable-callback.ts';
import { spacing, Text, useScreenLayout } from '../../../ui/index.ts';
import { MIN_ROW_HEIGHT, SortableTitleRow } from './SortableTitleRow.tsx';

interface SortableTitleListProps {
  /** Completes the button label "Remove Dune from …". */
  listName: string;
  titles: TitleSummary[];
  /** With `totalCount`, makes `titles` one page of a longer list. */
  firstIndex?: number;
  totalCount?: number;
  /** `targetIndex` is an index of the whole list. */
  onMove: (titleKey: TitleKey, targetIndex: number) => void;
  onRemove: (titleKey: TitleKey) => void;
}

const ROW_GAP = spacing.sm;

/** Fills a non-scrollable Screen with rows that move by drag or by buttons. It is not virtualised. */
export function SortableTitleList({
  listName,
  titles,
  firstIndex = 0,
  totalCount = titles.length,
  onMove,
  onRemove,
}: SortableTitleListProps): ReactElement {
  const { contentPadding } = useScreenLayout();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  // Stable, so that a move renders only the rows whose index changes.
  const moveTitle = useStableCallback(onMove);
  const removeTitle = useStableCallback(onRemove);
  // Rows that start off screen are rendered after the first paint.
  const visibleCount = Math.ceil(useWindowDimensions().height / (MIN_ROW_HEIGHT + ROW_GAP));
  const renderedCount = useDeferredValue(Infinity, visibleCount);
  const renderedTitles = useMemo(() => titles.slice(0, renderedCount), [titles, renderedCount]);
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      style={{ marginHorizontal: -contentPadding.paddingHorizontal }}
      contentContainerStyle={[contentPadding, { gap: spacing.md }]}
    >
      <Text color="textMuted">Drag a title by its handle, or use the arrows.</Text>
      <Sortable.Grid
        data={renderedTitles}
        keyExtractor={({ id }) => id}
        rowGap={ROW_GAP}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.03}
        overDrag="vertical"
        onDragEnd={({ key, toIndex }) => onMove(key, firstIndex + toIndex)}
        renderItem={({ item: title, index }) => (
          <SortableTitleRow
            listName={listName}
            title={title}
            index={firstIndex + index}
            isLast={firstIndex + index === totalCount - 1}
            onMove={moveTitle}
            onRemove={removeTitle}
          />
        )}
      />
    </Animated.ScrollView>
  );
}
