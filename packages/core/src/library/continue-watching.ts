import type { LibraryEntry } from './entry.ts';
import type { EpisodeNumber } from './episode.ts';
import type { SeriesProgress } from './series-progress.ts';

export interface ContinueWatchingEntry extends LibraryEntry {
  progress: SeriesProgress & { nextEpisode: EpisodeNumber };
}

export function canContinueWatching(entry: LibraryEntry): entry is ContinueWatchingEntry {
  return entry.status === 'in_progress' && Boolean(entry.progress?.nextEpisode);
}

/** Marking an episode restamps the status, so its stamp orders series without a scan of marks. */
function getStatusStamp({ record }: LibraryEntry): number {
  return record.status?.stamp ?? 0;
}

/** Series in progress that have an aired, unmarked episode, most recently watched first. */
export function listContinueWatching(entries: readonly LibraryEntry[]): ContinueWatchingEntry[] {
  return entries
    .filter(canContinueWatching)
    .sort((left, right) => getStatusStamp(right) - getStatusStamp(left));
}
