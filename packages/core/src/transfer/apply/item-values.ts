import { mapValues } from 'es-toolkit';
import type { Schedule } from '../../catalogue/index.ts';
import {
  getLocalDate,
  HOUR_MS,
  timestampSchema,
  truncateText,
  type LocalDate,
} from '../../common/index.ts';
import {
  createEpisodeKey,
  listAiredRegularEpisodes,
  MAX_COMMENT_LENGTH,
  UNKNOWN_DATE,
  type EpisodeKey,
  type Status,
} from '../../library/index.ts';
import {
  isRatedSeriesWithoutEpisodes,
  type ImportEpisode,
  type ImportItem,
} from '../import-item.ts';
import type { TitleValues } from '../library-values.ts';
import { getEarlierDate } from '../precedence.ts';
import { isMemberCell } from './fill-cells.ts';
import type { ImportContext, ImportTarget } from './import-context.ts';
import { createItemViewings, getLatestViewingDate } from './item-viewings.ts';

type Progress = Pick<TitleValues, 'status' | 'marks'>;

/** A time whose date in `timeZone` is `date`. Null for a date that a timestamp cannot hold. */
function getTimestampOnDate(date: LocalDate | null, timeZone: string): number | null {
  if (date === null) return null;
  const midnightUtc = Date.parse(date);
  const noonUtc = midnightUtc + 12 * HOUR_MS;
  const timestamp = getLocalDate(noonUtc, timeZone) === date ? noonUtc : midnightUtc;
  return timestampSchema.safeParse(timestamp).data ?? null;
}

/** Null when the episode has no numbers. TV Time writes 0 for a number that it has lost. */
export function getMarkKey(
  { season, episode }: ImportEpisode,
  schedule: Schedule,
): EpisodeKey | null {
  if (season === null || episode === null) return null;
  const isNumbered =
    episode > 0 ||
    schedule.some((entry) => entry.season === season && entry.episodes[0]?.[0] === 0);
  return isNumbered ? createEpisodeKey(season, episode) : null;
}

function listAiredKeys(schedule: Schedule, date: LocalDate): EpisodeKey[] {
  return listAiredRegularEpisodes(schedule, date).map(({ season, episode }) =>
    createEpisodeKey(season, episode),
  );
}

function createStatus(
  choice: Status | null,
  finishedAt: number | null = null,
): TitleValues['status'] {
  return choice && { choice, finished_at: finishedAt };
}

function createWatchedInFullProgress(
  item: ImportItem,
  { title, record }: ImportTarget,
  today: LocalDate,
): Progress {
  // New marks would change a status that the member chose, or, on a second run, cover later episodes.
  if (isMemberCell(record.status) || record.status?.value?.choice === 'done')
    return { status: null, marks: {} };
  const watchedOn = getLatestViewingDate(item);
  const airedKeys = listAiredKeys(title.schedule, getEarlierDate(watchedOn, today) ?? today);
  return {
    status: createStatus('done'),
    marks: Object.fromEntries(airedKeys.map((key) => [key, watchedOn ?? UNKNOWN_DATE])),
  };
}

function createSeriesProgress(
  item: ImportItem,
  target: ImportTarget,
  { today, areRatedSeriesWatched }: ImportContext,
): Progress {
  const isWatchedInFull =
    (item.status === 'done' && item.episodes.length === 0) ||
    (areRatedSeriesWatched && isRatedSeriesWithoutEpisodes(item));
  if (isWatchedInFull) return createWatchedInFullProgress(item, target, today);

  const { schedule } = target.title;
  const datesByKey: Record<EpisodeKey, LocalDate | null> = {};
  for (const episode of item.episodes) {
    const key = getMarkKey(episode, schedule);
    if (key) datesByKey[key] = getEarlierDate(datesByKey[key] ?? null, episode.watched_on);
  }
  // People also archive a series that they have finished.
  const airedKeys = listAiredKeys(schedule, today);
  const isComplete = airedKeys.length > 0 && airedKeys.every((key) => key in datesByKey);
  return {
    status: createStatus(isComplete ? 'done' : item.status),
    marks: mapValues(datesByKey, (date) => date ?? UNKNOWN_DATE),
  };
}

function createFilmOrBookProgress(item: ImportItem, timeZone: string): Progress {
  const finishedOn = item.status === 'done' ? getLatestViewingDate(item) : null;
  return { status: createStatus(item.status, getTimestampOnDate(finishedOn, timeZone)), marks: {} };
}

/** The values that `item` offers for the record of its matched title. */
export function createItemValues(
  item: ImportItem,
  target: ImportTarget,
  context: ImportContext,
): TitleValues {
  const { review } = item;
  return {
    ...(target.title.type === 'series'
      ? createSeriesProgress(item, target, context)
      : createFilmOrBookProgress(item, context.timeZone)),
    is_in_library: item.status !== null,
    added_at: getTimestampOnDate(item.added_on, context.timeZone),
    rating: item.is_episode ? null : item.rating,
    comment: review && {
      text: truncateText(review.text, MAX_COMMENT_LENGTH),
      is_spoiler: review.is_spoiler,
    },
    reading_progress: null,
    page_count: null,
    viewings: createItemViewings(item, target),
    is_private: null,
    list_positions: Object.fromEntries(
      item.lists.map(({ list_id, position }) => [list_id, position]),
    ),
  };
}
