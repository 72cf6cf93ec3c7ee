import type { TitleKey } from '@tracker/core/catalogue';
import { moveInTopTen, removeFromTopTen, type LibraryEntry } from '@tracker/core/library';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {
  EmptyState,
  playHaptic,
  Screen,
  showUndoToast,
  spacing,
  Text,
  useScreenLayout,
} from '../../ui/index.ts';
import { FirstSyncGate } from '../library/index.ts';
import { useLibraryEditor, useTopTen } from '../sync/index.ts';
import { SEARCH_ACTION } from './search-action.ts';
import { TopTenEditorRow } from './TopTenEditorRow.tsx';

function SortableTopTen({ entries }: { entries: LibraryEntry[] }): ReactElement {
  const { editMember } = useLibraryEditor();
  const { contentPadding } = useScreenLayout();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  function moveTitle(titleKey: TitleKey, targetIndex: number): void {
    if (entries[targetIndex]?.title.id === titleKey) return;
    editMember((context) => moveInTopTen(context, titleKey, targetIndex));
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(`Moved to number ${targetIndex + 1}`);
  }

  function removeTitle(titleKey: TitleKey): void {
    const undoEdit = editMember((context) => removeFromTopTen(context, titleKey));
    showUndoToast('Removed from your Top 10', undoEdit);
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      style={{ marginHorizontal: -contentPadding.paddingHorizontal }}
      contentContainerStyle={[contentPadding, { gap: spacing.md }]}
    >
      <Text color="textMuted">Drag a title by its handle, or use the arrows.</Text>
      <Sortable.Grid
        data={entries}
        keyExtractor={({ title }) => title.id}
        rowGap={spacing.sm}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.03}
        overDrag="vertical"
        onDragEnd={({ key, toIndex }) => moveTitle(key, toIndex)}
        renderItem={({ item: { title }, index }) => (
          <TopTenEditorRow
            title={title}
            index={index}
            isLast={index === entries.length - 1}
            onMove={(targetIndex) => moveTitle(title.id, targetIndex)}
            onRemove={() => removeTitle(title.id)}
          />
        )}
      />
    </Animated.ScrollView>
  );
}

export function TopTenEditorScreen(): ReactElement {
  const topTen = useTopTen();
  return (
    <Screen title="My Top 10" backHref="/profile" isScrollable={false}>
      {topTen.length > 0 ? (
        <SortableTopTen entries={topTen} />
      ) : (
        <FirstSyncGate>
          <EmptyState
            icon="trophy"
            title="Your Top 10 is empty"
            message="Open a favourite and choose Add to Top 10."
            action={SEARCH_ACTION}
          />
        </FirstSyncGate>
      )}
    </Screen>
  );
}
