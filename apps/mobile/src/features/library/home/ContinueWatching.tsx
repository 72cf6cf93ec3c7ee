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
import { formatNumber, Section } from '../../../ui/index.ts';
import { useLibraryEntries } from '../../sync/index.ts';
import { useUndoableEdit } from '../editing/edit-hooks.ts';
import { formatNextEpisode } from '../episodes/episode-text.ts';
import { ProgressCard } from './ProgressCard.tsx';
import { ProgressShelf } from './ProgressShelf.tsx';

export function ContinueWatching(): ReactElement | null {
  const libraryEntries = useLibraryEntries();
  const editWithUndo = useUndoableEdit();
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

  function renderCard(entry: ContinueWatchingEntry, width: number): ReactElement {
    const { title, progress } = entry;
    return (
      <ProgressCard
        title={title}
        width={width}
        headline={formatNextEpisode(progress.nextEpisode)}
        caption={`${formatNumber(progress.airedCount - progress.markedCount)} left`}
        percent={progress.percent}
        action={{
          label: `Mark ${title.title} ${formatEpisode(progress.nextEpisode)} watched`,
          icon: 'check',
          onPress: () => markNextEpisode(entry),
        }}
      />
    );
  }

  if (entries.length === 0) return null;
  return (
    <Section title="Continue watching">
      <ProgressShelf entries={entries} renderCard={renderCard} />
    </Section>
  );
}
