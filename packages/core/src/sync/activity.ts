import { groupBy, maxBy } from 'es-toolkit';
import { getTitleType } from '../catalogue/index.ts';
import { getLocalDate, HOUR_MS, MINUTE_MS, type LocalDate } from '../common/index.ts';
import {
  combineTitleCells,
  compareEpisodes,
  getStatusChoice,
  MIN_MEMBER_STAMP,
  parseEpisodeKey,
  SPECIALS_SEASON,
  UNKNOWN_DATE,
  type Cell,
  type EpisodeKey,
  type EpisodeNumber,
  type Status,
  type TitleRecord,
} from '../library/index.ts';
import { pickDifferingCell } from './diff.ts';
import { getHighestStamp } from './stamps.ts';

/** In order of precedence: a day's activity takes the first kind that happened on that day. */
export const ACTIVITY_KINDS = [
  'finished',
  'dropped',
  'paused',
  'watched_episodes',
  'started',
  'read_pages',
  'rated',
  'reviewed',
  'watchlisted',
  'added',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** What a member did with one title on one local date. */
export interface Activity {
  date: LocalDate;
  occurredAt: number;
  kind: ActivityKind;
  /** The rating given on that date. */
  rating: number | null;
  hasComment: boolean;
  episodeCount: number;
  lastEpisode: EpisodeNumber | null;
}

export interface ActivityChanges {
  activities: Activity[];
  /** Dates on which nothing is left to report. */
  clearedDates: LocalDate[];
}

interface ActivityEvent {
  kind: ActivityKind;
  date: LocalDate;
  stamp: number;
  episodeKey?: EpisodeKey;
}

// Done is absent because finishing logs a viewing, which carries the date.
const KINDS_BY_CHOICE: Partial<Record<Status, ActivityKind>> = {
  watchlist: 'watchlisted',
  in_progress: 'started',
  paused: 'paused',
  dropped: 'dropped',
};

/** Replacing the cell behind one of these corrects an earlier day. Other kinds stay as history. */
const CORRECTABLE_KINDS: ActivityKind[] = ['finished', 'watched_episodes', 'rated', 'reviewed'];

function isSetByMember<Value>(cell?: Cell<Value>): cell is Cell<Value> & { value: Value } {
  return (
    cell !== undefined && cell.value !== null && !cell.source && cell.stamp >= MIN_MEMBER_STAMP
  );
}

/** Undoing a removal restamps old cells. Unlike adding again, it keeps the old `added_at`. */
function isUndoOfRemoval({ removed_at, added_at }: TitleRecord, stamp: number): boolean {
  if (!removed_at || stamp > removed_at + MINUTE_MS) return false;
  return (added_at?.value ?? 0) < removed_at - MINUTE_MS;
}

function listEvents(record: TitleRecord, timeZone: string): ActivityEvent[] {
  const events: ActivityEvent[] = [];
  const addEvent = (kind: ActivityKind | undefined, { stamp }: Cell<unknown>): void => {
    if (!kind || isUndoOfRemoval(record, stamp)) return;
    events.push({ kind, stamp, date: getLocalDate(stamp, timeZone) });
  };
  const { added_at: addedAt, status, rating, comment, reading_progress: progress } = record;

  // Every edit restamps `added_at`, and every mark restamps the status of its series.
  if (
    isSetByMember(addedAt) &&
    getLocalDate(addedAt.value, timeZone) === getLocalDate(addedAt.stamp, timeZone)
  ) {
    addEvent(getStatusChoice(record) === 'watchlist' ? 'watchlisted' : 'added', addedAt);
  }
  if (isSetByMember(status)) {
    const kind = KINDS_BY_CHOICE[status.value.choice];
    if (kind !== 'started' || getTitleType(record.title_key) !== 'series') addEvent(kind, status);
  }
  if (isSetByMember(rating)) addEvent('rated', rating);
  if (isSetByMember(comment)) addEvent('reviewed', comment);
  if (isSetByMember(progress)) addEvent('read_pages', progress);

  for (const [episodeKey, mark] of Object.entries(record.marks ?? {})) {
    if (isSetByMember(mark) && mark.value !== UNKNOWN_DATE) {
      events.push({ kind: 'watched_episodes', stamp: mark.stamp, date: mark.value, episodeKey });
    }
  }
  for (const viewing of Object.values(record.viewings ?? {})) {
    if (isSetByMember(viewing) && viewing.value.viewed_on) {
      events.push({ kind: 'finished', stamp: viewing.stamp, date: viewing.value.viewed_on });
    }
  }
  return events;
}

interface ActivityContext {
  /** The effective status after the change. */
  status: Status;
  timeZone: string;
}

/** `events` are those of `allEvents` that fall on `date`. */
function summarizeDate(
  date: LocalDate,
  events: ActivityEvent[],
  allEvents: ActivityEvent[],
  record: TitleRecord,
  { status, timeZone }: ActivityContext,
): Activity | undefined {
  const kinds = new Set(events.map((event) => event.kind));
  const kind = ACTIVITY_KINDS.find((candidate) => kinds.has(candidate));
  const latestEvent = maxBy(events, (event) => event.stamp);
  if (!kind || !latestEvent) return undefined;

  const episodes = events.flatMap(({ episodeKey }) =>
    episodeKey ? parseEpisodeKey(episodeKey) : [],
  );
  const lastEpisode = episodes.sort(compareEpisodes).at(-1) ?? null;
  const isSeriesFinished =
    status === 'done' &&
    lastEpisode !== null &&
    lastEpisode.season !== SPECIALS_SEASON &&
    !allEvents.some((event) => event.episodeKey && event.date > date);
  const isBackdated = getLocalDate(latestEvent.stamp, timeZone) > date;
  const noonUtc = Date.parse(date) + 12 * HOUR_MS;
  return {
    date,
    occurredAt: isBackdated ? Math.min(noonUtc, latestEvent.stamp) : latestEvent.stamp,
    kind: isSeriesFinished ? 'finished' : kind,
    rating: kinds.has('rated') ? (record.rating?.value ?? null) : null,
    hasComment: kinds.has('reviewed'),
    episodeCount: episodes.length,
    lastEpisode,
  };
}

/**
 * The activity of each date that the change from `before` to `after` affects. Dates come from the
 * cells and never from the time of arrival, so a late or repeated patch does not look new.
 */
export function getActivityChanges(
  before: TitleRecord,
  after: TitleRecord,
  context: ActivityContext,
): ActivityChanges {
  const { timeZone } = context;
  const writtenCells = combineTitleCells(after, before, pickDifferingCell);
  const replacedCells = combineTitleCells(before, after, pickDifferingCell);
  const editDate = getLocalDate(getHighestStamp({ title: writtenCells }), timeZone);
  const affectedEvents = [
    ...listEvents(writtenCells, timeZone),
    ...listEvents(replacedCells, timeZone).filter(
      ({ kind, date }) => date === editDate || CORRECTABLE_KINDS.includes(kind),
    ),
  ];

  const changes: ActivityChanges = { activities: [], clearedDates: [] };
  const allEvents = affectedEvents.length > 0 ? listEvents(after, timeZone) : [];
  const eventsByDate = groupBy(allEvents, (event) => event.date);
  for (const date of new Set(affectedEvents.map((event) => event.date))) {
    const activity = summarizeDate(date, eventsByDate[date] ?? [], allEvents, after, context);
    if (activity) changes.activities.push(activity);
    else changes.clearedDates.push(date);
  }
  return changes;
}
