import type { TitleType } from '@tracker/core/catalogue';
import {
  listAiredRegularEpisodes,
  markEpisodesUpTo,
  setComment,
  setRating,
  setStatus,
  type Status,
  type TitleAction,
  type TitleActionContext,
} from '@tracker/core/library';
import type { Patch } from '@tracker/core/sync';
import type { HistoryEvent } from './history.ts';

export type RatingRow = [name: string, daysAgo: number, rating: number, comment?: string];

export type WatchingRow = [
  name: string,
  episodeCount: number,
  startDaysAgo: number,
  endDaysAgo: number,
];

/** Rating a film or a book also finishes it and logs a viewing. */
export function createRatingEvents(type: TitleType, rows: RatingRow[]): HistoryEvent[] {
  return rows.flatMap(([name, daysAgo, rating, text]) => {
    const actions: TitleAction[] = [(context) => setRating(context, rating)];
    if (text) actions.push((context) => setComment(context, { text, is_spoiler: false }));
    return actions.map((action) => ({ type, name, daysAgo, action }));
  });
}

export function createStatusEvent(
  type: TitleType,
  name: string,
  daysAgo: number,
  status: Status,
): HistoryEvent {
  return { type, name, daysAgo, action: (context) => setStatus(context, status) };
}

function markFirstEpisodes(context: TitleActionContext, episodeCount: number): Patch {
  const lastEpisode = listAiredRegularEpisodes(context.title.schedule, context.today)
    .slice(0, episodeCount)
    .at(-1);
  return lastEpisode ? markEpisodesUpTo(context, lastEpisode) : {};
}

/** Marks the first `episodeCount` episodes of each series, spread evenly over its date range. */
export function createWatchingEvents(rows: WatchingRow[]): HistoryEvent[] {
  return rows.flatMap(([name, episodeCount, startDaysAgo, endDaysAgo]) => {
    const intervalDays = (startDaysAgo - endDaysAgo) / Math.max(1, episodeCount - 1);
    return Array.from({ length: episodeCount }, (_, index): HistoryEvent => ({
      type: 'series',
      name,
      daysAgo: Math.round(startDaysAgo - index * intervalDays),
      action: (context) => markFirstEpisodes(context, index + 1),
    }));
  });
}
