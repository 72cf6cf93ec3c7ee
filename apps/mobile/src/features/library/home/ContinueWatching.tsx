import type { TitleKey } from '@tracker/core/catalogue';
import {
  formatEpisode,
  listContinueWatching,
  markEpisode,
  type ContinueWatchingEntry,
} from '@tracker/core/library';
import { sortBy } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Section, sizes, spacing, useScreenLayout } from '../../../ui/index.ts';
import { useLibraryEntries } from '../../sync/index.ts';
import { useUndoableEdit } from '../editing/edit-hooks.ts';
import { ContinueWatchingCard } from './ContinueWatchingCard.tsx';

const MAX_CARD_WIDTH = 324;
const NEXT_CARD_PEEK = spacing.lg;

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function ContinueWatching(): ReactElement | null {
  const libraryEntries = useLibraryEntries();
  const editWithUndo = useUndoableEdit();
  const { contentWidth } = useScreenLayout();
  // A mark would move its card to the front, and a second tap would then mark another series.
  // So the order is pinned from the first mark until the screen loses focus.
  const [pinnedIndexes, setPinnedIndexes] = useState<Map<TitleKey, number>>();
  useFocusEffect(useCallback(() => () => setPinnedIndexes(undefined), []));

  const entries = useMemo(() => {
    const recentFirst = listContinueWatching(libraryEntries);
    return pinnedIndexes
      ? sortBy(recentFirst, [({ title }) => pinnedIndexes.get(title.id) ?? pinnedIndexes.size])
      : recentFirst;
  }, [libraryEntries, pinnedIndexes]);

  function markNextEpisode({ title, progress: { nextEpisode } }: ContinueWatchingEntry): void {
    setPinnedIndexes(
      pinnedIndexes ?? new Map(entries.map((entry, index) => [entry.title.id, index])),
    );
    editWithUndo(
      title,
      (context) => markEpisode(context, nextEpisode),
      `${title.title} ${formatEpisode(nextEpisode)} watched`,
    );
  }

  if (entries.length === 0) return null;
  const cardWidth =
    entries.length === 1
      ? Math.min(contentWidth, sizes.dialog)
      : Math.min(contentWidth - NEXT_CARD_PEEK, MAX_CARD_WIDTH);
  return (
    <Section title="Continue watching">
      <FlatList
        horizontal
        data={entries}
        keyExtractor={({ title }) => title.id}
        initialNumToRender={4}
        windowSize={5}
        ItemSeparatorComponent={CardSeparator}
        style={styles.shelf}
        contentContainerStyle={styles.shelfContent}
        renderItem={({ item }) => (
          <ContinueWatchingCard
            entry={item}
            width={cardWidth}
            onMarkNext={() => markNextEpisode(item)}
          />
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -sizes.gutter },
  shelfContent: { paddingHorizontal: sizes.gutter },
  separator: { width: spacing.md },
});
