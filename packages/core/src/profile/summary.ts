import { maxBy } from 'es-toolkit';
import type { TitleSummary, TitleType } from '../catalogue/index.ts';
import { MIN_MEMBER_STAMP, type LibraryEntry } from '../library/index.ts';
import { getActivityChanges, type Activity } from '../sync/index.ts';

export interface RatedTitle {
  title: TitleSummary;
  rating: number;
}

export interface TitleActivity extends Activity {
  title: TitleSummary;
}

export function countFinishedTitles(entries: readonly LibraryEntry[]): Record<TitleType, number> {
  const counts = { film: 0, series: 0, book: 0 };
  for (const { title, status } of entries) {
    if (status === 'done') counts[title.type] += 1;
  }
  return counts;
}

/** Calls `getTime` once for each entry, and not at each comparison. */
function sortNewestFirst<Entry extends LibraryEntry>(
  entries: readonly Entry[],
  getTime: (entry: Entry) => number,
): Entry[] {
  return entries
    .map((entry) => ({ entry, time: getTime(entry) }))
    .sort((left, right) => right.time - left.time)
    .map(({ entry }) => entry);
}

function isRated(entry: LibraryEntry): entry is LibraryEntry & { rating: number } {
  return entry.rating !== null;
}

/** The stamp of an imported rating is not a time, so the entry's own dates replace it. */
function getRatingTime({ record }: LibraryEntry): number {
  const stamp = record.rating?.stamp ?? 0;
  if (stamp >= MIN_MEMBER_STAMP) return stamp;
  return record.status?.value?.finished_at ?? record.added_at?.value ?? 0;
}

/** Most recently rated first. */
export function listRatedTitles(entries: readonly LibraryEntry[]): RatedTitle[] {
  const ratedEntries = sortNewestFirst(entries.filter(isRated), getRatingTime);
  return ratedEntries.map(({ title, rating }) => ({ title, rating }));
}

/** Every edit restamps `added_at`, so no activity of the entry is later than this. */
function getEditStamp({ record }: LibraryEntry): number {
  return record.added_at?.stamp ?? 0;
}

/** The latest activity of up to `maxCount` titles, newest first. Imports are not activity. */
export function listRecentActivity(
  entries: readonly LibraryEntry[],
  timeZone: string,
  maxCount: number,
): TitleActivity[] {
  const recentActivity: TitleActivity[] = [];

  for (const entry of sortNewestFirst(entries, getEditStamp)) {
    const cutoffTime = recentActivity[maxCount - 1]?.occurredAt ?? MIN_MEMBER_STAMP - 1;
    if (getEditStamp(entry) <= cutoffTime) break;

    const { title, record, status } = entry;
    const { activities } = getActivityChanges({ title_key: title.id }, record, {
      status,
      timeZone,
    });
    const latestActivity = maxBy(activities, ({ occurredAt }) => occurredAt);
    if (!latestActivity) continue;
    recentActivity.push({ ...latestActivity, title });
    recentActivity.sort((left, right) => right.occurredAt - left.occurredAt);
  }
  return recentActivity.slice(0, maxCount);
}
