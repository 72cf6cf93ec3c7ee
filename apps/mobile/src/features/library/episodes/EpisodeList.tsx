import type { Schedule, TrackedTitle } from '@tracker/core/catalogue';
import {
  formatEpisode,
  markEpisode,
  markEpisodesUpTo,
  unmarkEpisode,
  type EpisodeNumber,
  type SeasonEpisode,
} from '@tracker/core/library';
import { keyBy } from 'es-toolkit';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { playHaptic, ScreenList } from '../../../ui/index.ts';
import { useSeason } from '../../catalogue/index.ts';
import { useLibraryEditor } from '../../sync/index.ts';
import { useUndoableEdit } from '../editing/edit-hooks.ts';
import { EpisodeRow } from './EpisodeRow.tsx';

interface SeasonProps {
  title: TrackedTitle;
  seasonSchedule: Schedule[number];
  areUnwatchedNamesHidden: boolean;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

/** Rows before this index are on or near the first screen, and need no initial scroll. */
const MIN_SCROLLED_INDEX = 10;

function getInitialScrollIndex(episodes: SeasonEpisode[]): number | undefined {
  const nextIndex = episodes.findIndex(({ isAired, isMarked }) => isAired && !isMarked);
  return nextIndex >= MIN_SCROLLED_INDEX ? nextIndex - 1 : undefined;
}

/** The rows come from the stored schedule. Names and runtimes are added when they load. */
const EpisodeRows = memo(function EpisodeRows({
  title,
  seasonSchedule: { season, episodes },
  areUnwatchedNamesHidden,
  header,
  initialScrollIndex,
}: SeasonProps & { initialScrollIndex: number | undefined }): ReactElement {
  const editor = useLibraryEditor();
  const editWithUndo = useUndoableEdit();
  const { data: seasonDetails } = useSeason(title.id, season);
  const detailsByEpisode = useMemo(
    () => keyBy(seasonDetails ?? [], (details) => details.episode_number),
    [seasonDetails],
  );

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
      keyExtractor={([episode]) => String(episode)}
      initialScrollIndex={initialScrollIndex}
      ListHeaderComponent={header}
      renderItem={({ item: [episode, airDate] }) => (
        <EpisodeRow
          titleKey={title.id}
          season={season}
          episode={episode}
          airDate={airDate}
          name={detailsByEpisode[episode]?.name}
          isUnwatchedNameHidden={areUnwatchedNamesHidden}
          runtimeMinutes={detailsByEpisode[episode]?.runtime}
          onChange={changeMark}
          onMarkUpTo={markUpTo}
        />
      )}
    />
  );
});

/** Opens at the first unmarked item of `episodes`. */
export function EpisodeList({
  episodes,
  ...seasonProps
}: SeasonProps & { episodes: SeasonEpisode[] }): ReactElement {
  const [initialScrollIndex] = useState(() => getInitialScrollIndex(episodes));
  return <EpisodeRows {...seasonProps} initialScrollIndex={initialScrollIndex} />;
}
