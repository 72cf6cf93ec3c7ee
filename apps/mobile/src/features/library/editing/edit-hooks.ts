import type { TitleSummary, TrackedTitle } from '@tracker/core/catalogue';
import {
  addToLibrary,
  getSeriesProgress,
  getStatusLabel,
  setStatus,
  type LibraryEntry,
  type Status,
  type TitleAction,
} from '@tracker/core/library';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { playHaptic, showErrorToast, showUndoToast } from '../../../ui/index.ts';
import { useFetchTitleDetails } from '../../catalogue/index.ts';
import { useLibraryEditor, useToday } from '../../sync/index.ts';
import { getEpisodesHref } from '../title-href.ts';

/** Returns a function that runs `action` and confirms it with a haptic, `message` and Undo. */
export function useUndoableEdit(): (
  title: TitleSummary | TrackedTitle,
  action: TitleAction,
  message: string,
) => void {
  const editor = useLibraryEditor();
  return useCallback(
    (title, action, message) => {
      const undoEdit = editor.editTitle(title, action);
      playHaptic();
      showUndoToast(message, undoEdit);
    },
    [editor],
  );
}

/** The tap does not wait for the catalogue: a series' schedule arrives with a later sync. */
export function useAddToWatchlist(): (title: TitleSummary) => void {
  const editWithUndo = useUndoableEdit();
  return (title) => editWithUndo(title, addToLibrary, `${title.title} added to your watchlist`);
}

/** The returned function takes the title's `entry`, or undefined when it is not in the library. */
export function useChooseStatus(): (
  title: TrackedTitle,
  entry: LibraryEntry | undefined,
  status: Status,
) => void {
  const editWithUndo = useUndoableEdit();
  const fetchTitleDetails = useFetchTitleDetails();
  const today = useToday();

  function applyStatus(title: TrackedTitle, entry: LibraryEntry | undefined, status: Status): void {
    const record = entry?.record ?? { title_key: title.id };
    const { airedCount, percent } = getSeriesProgress(record, title.schedule, today);
    if (title.type === 'series' && status === 'done' && airedCount === 0) {
      showErrorToast('No aired episodes to mark yet');
    } else if (status === 'in_progress' && percent === 100) {
      if (entry?.status !== 'done') {
        editWithUndo(title, (context) => setStatus(context, status), 'All caught up');
      }
      // Only unmarking an episode can put a fully watched series in progress.
      router.push(getEpisodesHref(title.id));
    } else if (status !== entry?.status) {
      editWithUndo(
        title,
        (context) => setStatus(context, status),
        `Moved to ${getStatusLabel(status, title.type)}`,
      );
    }
  }

  return (title, entry, status) => {
    // Done marks episodes, and a series that was added from a list has no schedule until it syncs.
    if (title.type === 'series' && status === 'done' && title.schedule.length === 0) {
      fetchTitleDetails(title.id).then(
        (details) => applyStatus(details, entry, status),
        showErrorToast,
      );
    } else {
      applyStatus(title, entry, status);
    }
  };
}
