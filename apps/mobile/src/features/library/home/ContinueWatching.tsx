import type { TitleKey } from '@tracker/core/catalogue';
import {
  formatEpisode,
  listContinueWatching,
  markEpisode,
  type ContinueWatchingEntry,
} from '@tracker/core/library';
import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useStableCallback } from '../../../platform/stable-callback.ts';
import { formatNumber, Section } from '../../../ui/index.ts';
import { useLibraryEntries } from '../../sync/index.ts';
import { useUndoableEdit } from '../editing/edit-hooks.ts';
import { formatNextEpisode } from '../episodes/episode-text.ts';
import { ProgressCard } from './ProgressCard.tsx';
import { ProgressShelf } from './ProgressShelf.tsx';

interface SeriesCardProps {
  entry: ContinueWatchingEntry;
  width: number;
  onMark: () => void;
}

const SeriesCard = memo(function SeriesCard({
  entry: { title, progress },
  width,
  onMark,
}: SeriesCardProps): ReactElement {
  const editWithUndo = useUndoableEdit();
  const { nextEpisode } = progress;
  const episodeName = `${title.title} ${formatEpisode(nextEpisode)}`;

  function markNextEpisode(): void {
    onMark();
    editWithUndo(title, (context) => markEpisode(context, nextEpisode), `${episodeName} watched`);
  }

  return (
    <ProgressCard
      title={title}
      width={width}
      headline={formatNextEpisode(nextEpisode)}
      caption={`${formatNumber(progress.airedCount - progress.markedCount)} left`}
      percent={progress.percent}
      action={{ label: `Mark ${episodeName} watched`, icon: 'check', onPress: markNextEpisode }}
    />
  );
});

export function ContinueWatching(): ReactElement | null {
  const libraryEntries = useLibraryEntries();
  // A mark would move its card to the front, and a second tap would then mark another series.
  // So the order is pinned from the first mark until the screen loses focus.
  const [pinnedIndexes, setPinnedIndexes] = useState<Map<TitleKey, number>>();
  useFocusEffect(useCallback(() => () => setPinnedIndexes(undefined), []));

  const entries = useMemo(() => {
    const recentFirst = listContinueWatching(libraryEntries);
    if (!pinnedIndexes) return recentFirst;
    const getPinnedIndex = ({ title }: ContinueWatchingEntry): number =>
      pinnedIndexes.get(title.id) ?? pinnedIndexes.size;
    return recentFirst.sort((left, right) => getPinnedIndex(left) - getPinnedIndex(right));
  }, [libraryEntries, pinnedIndexes]);

  // Stable, so that a mark renders only its own card.
  const pinOrder = useStableCallback(() => {
    if (!pinnedIndexes)
      setPinnedIndexes(new Map(entries.map(({ title }, index) => [title.id, index])));
  });

  if (entries.length === 0) return null;
  return (
    <Section title="Continue watching">
      <ProgressShelf
        entries={entries}
        renderCard={(entry, width) => <SeriesCard entry={entry} width={width} onMark={pinOrder} />}
      />
    </Section>
  );
}
