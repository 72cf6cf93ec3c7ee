import type { TrackedTitle } from '@tracker/core/catalogue';
import {
  formatEpisode,
  markEpisode,
  markEpisodesUpTo,
  unmarkEpisode,
  type EpisodeNumber,
  type SeasonEpisode,
} from '@tracker/core/library';
import { keyBy } from 'es-toolkit';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { playHaptic, ScreenList } from '../../../ui/index.ts';
import { useSeason } from '../../catalogue/index.ts';
import { useLibraryEditor } from '../../sync/index.ts';
import { useUndoableEdit } from '../editing/edit-hooks.ts';
import { EpisodeRow } from './EpisodeRow.tsx';

interface EpisodeListProps {
  title: TrackedTitle;
  season: number;
  episodes: SeasonEpisode[];
  areUnwatchedNamesHidden: boolean;
}

/** Rows before this index are on or near the first screen, and need no initial scroll. */
const MIN_SCROLLED_INDEX = 10;

function getInitialScrollIndex(episodes: SeasonEpisode[]): number | undefined {
  const nextIndex = episodes.findIndex(({ isAired, isMarked }) => isAired && !isMarked);
  return nextIndex >= MIN_SCROLLED_INDEX ? nextIndex - 1 : undefined;
}

/** The rows come from the stored schedule. Names and runtimes are added when they load. */
export function EpisodeList({
  title,
  season,
  episodes,
  areUnwatchedNamesHidden,
}: EpisodeListProps): ReactElement {
  const editor = useLibraryEditor();
  const editWithUndo = useUndoableEdit();
  const { data: seasonDetails } = useSeason(title.id, season);
  const detailsByEpisode = useMemo(
    () => keyBy(seasonDetails ?? [], (details) => details.episode_number),
    [seasonDetails],
  );
  const [initialScrollIndex] = useState(() => getInitialScrollIndex(episodes));

  const changeMark = useCallback(
    (episode: EpisodeNumber, isMarked: boolean) => {
      editor.editTitle(title, (context) =>
        isMarked ? markEpisode(context, episode) : unmarkEpisode(context, episode),
      );
      playHaptic();
    },
    [editor, title],
  );
  const markUpTo = useCallback(
    (episode: EpisodeNumber) =>
      editWithUndo(
        title,
        (context) => markEpisodesUpTo(context, episode),
        `Watched up to ${formatEpisode(episode)}`,
      ),
    [editWithUndo, title],
  );

  return (
    <ScreenList
      data={episodes}
      keyExtractor={formatEpisode}
      initialScrollIndex={initialScrollIndex}
      renderItem={({ item }) => {
        const details = detailsByEpisode[item.episode];
        const isNameHidden = areUnwatchedNamesHidden && !item.isMarked;
        return (
          <EpisodeRow
            {...item}
            name={isNameHidden ? undefined : details?.name}
            runtimeMinutes={details?.runtime}
            onChange={changeMark}
            onMarkUpTo={markUpTo}
          />
        );
      }}
    />
  );
}
