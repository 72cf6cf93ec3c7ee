import { groupBy } from 'es-toolkit';
import type { Schedule, TitleType, TrackedTitle } from '../catalogue/index.ts';
import { addDays, getLocalDate, type LocalDate } from '../common/index.ts';
import {
  createEpisodeKey,
  hasAired,
  SPECIALS_SEASON,
  type EpisodeNumber,
  type Status,
} from '../library/index.ts';
import type { ScheduledContent, ScheduledKind } from './notification.ts';

/** How many days late a date is still announced, after an outage or a late catalogue edit. */
const ANNOUNCEMENT_GRACE_DAYS = 2;

/** The statuses of the entries that cause scheduled notifications. */
export const FOLLOWING_STATUSES: Record<TitleType, Status[]> = {
  film: ['watchlist'],
  book: ['watchlist'],
  series: ['watchlist', 'in_progress', 'done'],
};

/** A member who holds a title in their library. */
export interface Follower {
  status: Status;
  timeZone: string;
  /** For an imported entry, the time of the import. */
  addedAt: number;
  isImported: boolean;
  /** A film's date in the member's region, if the catalogue has one. */
  regionalReleaseDate: LocalDate | null;
  /** Episodes that are marked, or were announced before, possibly under another air date. */
  knownEpisodes: EpisodeNumber[];
}

/** A scheduled notification that is due. `eventKey` is the same in every run. */
export type Announcement = ScheduledContent & { eventKey: string };

export interface DatedEpisode extends EpisodeNumber {
  airDate: LocalDate;
}

type DatePredicate = (date: LocalDate) => boolean;

/** Regular episodes that have an air date. */
export function listDatedEpisodes(schedule: Schedule): DatedEpisode[] {
  return schedule
    .filter(({ season }) => season !== SPECIALS_SEASON)
    .flatMap(({ season, episodes }) =>
      episodes.flatMap(([episode, airDate]) => (airDate ? [{ season, episode, airDate }] : [])),
    );
}

/** The episodes that a series' `release` notification stands for. */
export function listPremiereEpisodes(title: TrackedTitle): DatedEpisode[] {
  return listDatedEpisodes(title.schedule).filter(({ airDate }) => airDate === title.release_date);
}

/** Whether an entry awaits its title's release, its new episodes, or neither. */
export function getScheduledKind(title: TrackedTitle, status: Status): ScheduledKind | null {
  if (!FOLLOWING_STATUSES[title.type].includes(status)) return null;
  return status === 'watchlist' ? 'release' : 'new_episode';
}

/** The kind of notification that a known future date will cause for an entry, if any. */
export function getUpcomingKind(
  title: TrackedTitle,
  status: Status,
  today: LocalDate,
): ScheduledKind | null {
  const kind = getScheduledKind(title, status);
  const dates =
    kind === 'release'
      ? [title.release_date]
      : listDatedEpisodes(title.schedule).map(({ airDate }) => airDate);
  return dates.some((date) => date !== null && !hasAired(date, today)) ? kind : null;
}

function createDuePredicate(follower: Follower, now: number): DatePredicate {
  const today = getLocalDate(now, follower.timeZone);
  const oldestDate = addDays(today, -ANNOUNCEMENT_GRACE_DAYS);
  const addedOn = getLocalDate(follower.addedAt, follower.timeZone);
  // Counting the day of an import would announce everything in it that airs on that day.
  const followedFrom = follower.isImported ? addDays(addedOn, 1) : addedOn;
  return (date) => date >= oldestDate && date >= followedFrom && date <= today;
}

function listEpisodeAnnouncements(
  title: TrackedTitle,
  knownEpisodes: EpisodeNumber[],
  isDue: DatePredicate,
): Announcement[] {
  const getKey = ({ season, episode }: EpisodeNumber): string => createEpisodeKey(season, episode);
  const knownKeys = new Set(knownEpisodes.map(getKey));
  return title.schedule.flatMap((seasonSchedule) => {
    const { season } = seasonSchedule;
    const newEpisodes = listDatedEpisodes([seasonSchedule]).filter(
      (episode) => isDue(episode.airDate) && !knownKeys.has(getKey(episode)),
    );
    const episodesByDate = groupBy(newEpisodes, ({ airDate }) => airDate);
    return Object.entries(episodesByDate).map(([airDate, episodes]) => ({
      kind: 'new_episode',
      payload: { title_key: title.id, season, episodes: episodes.map(({ episode }) => episode) },
      eventKey: `${title.id}/${season}/${airDate}`,
    }));
  });
}

/** What `follower` is to be told about `title` at `now`, by their local date. */
export function listAnnouncements(
  title: TrackedTitle,
  follower: Follower,
  now: number,
): Announcement[] {
  const kind = getScheduledKind(title, follower.status);
  if (kind === null) return [];
  const isDue = createDuePredicate(follower, now);
  if (kind === 'new_episode') return listEpisodeAnnouncements(title, follower.knownEpisodes, isDue);

  const releaseDate = follower.regionalReleaseDate ?? title.release_date;
  if (releaseDate === null || !isDue(releaseDate)) return [];
  return [{ kind, payload: { title_key: title.id }, eventKey: title.id }];
}

/** Every date that is due at `now` in some time zone. */
export function listAnnounceableDates(now: number): LocalDate[] {
  // A local date is at most one day before or after the date in UTC.
  const latestDate = addDays(getLocalDate(now, 'UTC'), 1);
  return Array.from({ length: ANNOUNCEMENT_GRACE_DAYS + 3 }, (_, index) =>
    addDays(latestDate, -index),
  );
}
