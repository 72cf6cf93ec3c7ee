import type { TrackedTitle } from '../catalogue/index.ts';
import type { LocalDate } from '../common/index.ts';
import {
  areSpoilersHidden,
  formatEpisode,
  formatEpisodeRanges,
  isEpisodeMarked,
  SPECIALS_SEASON,
  type EpisodeNumber,
  type LibraryEntry,
  type MemberRecord,
  type TitleRecord,
} from '../library/index.ts';
import { getScheduledKind } from '../notifications/index.ts';
import { applyRegionalDate, type RegionalDates } from './regional-dates.ts';

/** Both ends are included. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** A release, or the episodes of one series on one day. */
export interface CalendarEvent {
  /** Holds no date, so a calendar app moves a rescheduled event and does not copy it. */
  id: string;
  date: LocalDate;
  title: TrackedTitle;
  /** In ascending order. Empty for a release. */
  episodes: EpisodeNumber[];
}

function isInRange(date: LocalDate | null, { start, end }: DateRange): date is LocalDate {
  return date !== null && date >= start && date <= end;
}

function listEpisodeEvents(title: TrackedTitle, dateRange: DateRange): CalendarEvent[] {
  const eventsByDate = new Map<LocalDate, CalendarEvent>();
  for (const { season, episodes } of title.schedule) {
    if (season === SPECIALS_SEASON) continue;
    for (const [episode, date] of episodes) {
      if (!isInRange(date, dateRange)) continue;
      const id = `${title.id}/${formatEpisode({ season, episode })}`;
      const event = eventsByDate.get(date) ?? { id, date, title, episodes: [] };
      event.episodes.push({ season, episode });
      eventsByDate.set(date, event);
    }
  }
  return [...eventsByDate.values()];
}

function compareEvents(left: CalendarEvent, right: CalendarEvent): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  if (left.title.title !== right.title.title) return left.title.title < right.title.title ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

/**
 * The rule of both the calendar screen and the iCalendar feed: episodes of series that are in
 * progress or done, and releases of titles on the watchlist. In order of date, then name.
 */
export function listCalendarEvents(
  entries: readonly Pick<LibraryEntry, 'title' | 'status'>[],
  dateRange: DateRange,
  regionalDates?: RegionalDates,
): CalendarEvent[] {
  const events: CalendarEvent[] = [];
  for (const { title, status } of entries) {
    const kind = getScheduledKind(title, status);
    if (kind === 'new_episode') events.push(...listEpisodeEvents(title, dateRange));
    if (kind === 'release') {
      const date = applyRegionalDate(title, regionalDates).release_date;
      if (isInRange(date, dateRange)) events.push({ id: title.id, date, title, episodes: [] });
    }
  }
  return events.sort(compareEvents);
}

/** The episode whose name the event shows: its only one, unless No spoilers hides that name. */
export function getNamedEpisode(
  { episodes }: CalendarEvent,
  record: TitleRecord,
  memberRecord: MemberRecord,
): EpisodeNumber | null {
  const [episode] = episodes;
  if (!episode || episodes.length > 1) return null;
  return areSpoilersHidden(memberRecord) && !isEpisodeMarked(record, episode) ? null : episode;
}

/** "Release", "S2E5 · The Storm" or "S1E1–E8". */
export function describeCalendarEvent(
  { title, episodes }: CalendarEvent,
  episodeName?: string,
): string {
  const [firstEpisode] = episodes;
  if (!firstEpisode) return title.type === 'series' ? 'Premiere' : 'Release';
  const numbers = formatEpisodeRanges(episodes);
  // TMDB's placeholder for an unannounced name only repeats the number.
  const hasName = episodeName && episodeName !== `Episode ${firstEpisode.episode}`;
  return hasName ? `${numbers} · ${episodeName}` : numbers;
}
