import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import {
  canContinueWatching,
  formatEpisode,
  listContinueWatching,
  markEpisode,
} from '@tracker/core/library';
import { sortBy } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useStableCallback } from '../../../platform/stable-callback.ts';
import { formatNumber, Section } from '../../../ui/index.ts';
import { useLibraryEntry, useLibrarySelection } from '../../sync/index.ts';
import { useUndoableEdit } from '../editing/edit-hooks.ts';
import { formatNextEpisode } from '../episodes/episode-text.ts';
import { ProgressCard } from './ProgressCard.tsx';
import { ProgressShelf } from './ProgressShelf.tsx';

interface SeriesCardProps {
  title: TrackedTitle;
  width: number;
  onMark: () => void;
}

const SeriesCard = memo(function SeriesCard({
  title,
  width,
  onMark,
}: SeriesCardProps): ReactElement | null {
  const entry = useLibraryEntry(title.id);
  const editWithUndo = useUndoableEdit();
  if (!entry || !canContinueWatching(entry)) return null;

  const { progress } = entry;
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
  // Titles and not entries, so that a mark that keeps the order does not render the shelf.
  const recentTitles = useLibrarySelection((entries) =>
    listContinueWatching(entries).map(({ title }) => title),
  );
  // A mark would move its card to the front, and a second tap would then mark another series.
  // So the order is pinned from the first mark until the screen loses focus.
  const [pinnedIndexes, setPinnedIndexes] = useState<Map<TitleKey, number>>();
  useFocusEffect(useCallback(() => () => setPinnedIndexes(undefined), []));

  const titles = useMemo(
    () =>
      pinnedIndexes
        ? sortBy(recentTitles, [({ id }) => pinnedIndexes.get(id) ?? pinnedIndexes.size])
        : recentTitles,
    [recentTitles, pinnedIndexes],
  );

  // Stable, so that a mark renders only its own card.
  const pinOrder = useStableCallback(() => {
    if (!pinnedIndexes) setPinnedIndexes(new Map(titles.map(({ id }, index) => [id, index])));
  });

  if (titles.length === 0) return null;
  return (
    <Section title="Continue watching">
      <ProgressShelf
        items={titles}
        getKey={({ id }) => id}
        renderCard={(title, width) => <SeriesCard title={title} width={width} onMark={pinOrder} />}
      />
    </Section>
  );
}
