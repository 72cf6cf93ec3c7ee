import {
  getNamedEpisode,
  listCalendarEvents,
  type CalendarEvent,
  type DateRange,
} from '@tracker/core/calendar';
import type { EpisodeDetails, TitleKey } from '@tracker/core/catalogue';
import { addDays, getLocalDate, getYear } from '@tracker/core/common';
import { memoize, range, uniq, withTimeout } from 'es-toolkit';
import { sql, type Expression, type NotNull } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { readRowsAsJson } from '../../platform/database/json-rows.ts';
import type { Platform } from '../../platform/platform.ts';
import { TRACKED_TITLE_COLUMNS, type Catalogue } from '../catalogue/index.ts';
import { readLibrary } from '../library/index.ts';
import type { FeedOwner } from './feed-tokens.ts';
import { readRegionalDates } from './regional-dates.ts';

const PAST_DAY_COUNT = 14;
const FUTURE_DAY_COUNT = 365;
/** Bounds the catalogue look-ups of one request. Later events have episode numbers only. */
const MAX_NAMED_EVENT_COUNT = 50;
const NAME_TIMEOUT_MS = 3000;

export interface FeedEvent extends CalendarEvent {
  episodeName?: string;
}

/** A condition on `titles` that skips long-ended series without parsing their schedules. */
function hasAirDateInYearsOf({ start, end }: DateRange): Expression<boolean> {
  const patterns = range(getYear(start), getYear(end) + 1).map((year) => `%${year}-%`);
  return sql`titles.schedule::text like any(${patterns})`;
}

async function readCalendarEvents(
  db: Database,
  userId: string,
  dateRange: DateRange,
): Promise<CalendarEvent[]> {
  const regionalDates = await readRegionalDates(db, userId);
  const query = db
    .selectFrom('entries')
    .innerJoin('titles', 'titles.key', 'entries.title_key')
    .select([...TRACKED_TITLE_COLUMNS, 'entries.status'])
    .where('entries.user_id', '=', userId)
    .where('entries.status', 'is not', null)
    .where((where) =>
      where('titles.release_date', '>=', dateRange.start)
        .or(hasAirDateInYearsOf(dateRange))
        .or(sql<boolean>`entries.title_key = any(${Object.keys(regionalDates)})`),
    )
    .$narrowType<{ status: NotNull }>();
  const rows = await readRowsAsJson(db, query);
  const entries = rows.map(({ status, ...title }) => ({ status, title }));
  return listCalendarEvents(entries, dateRange, regionalDates);
}

/** Null when the catalogue fails or is slow, since the feed is useful without names. */
function findSeason(
  catalogue: Catalogue,
  titleKey: TitleKey,
  season: number,
): Promise<EpisodeDetails[] | null> {
  return withTimeout(
    () => catalogue.getSeason(titleKey, season, 'background'),
    NAME_TIMEOUT_MS,
  ).catch(() => null);
}

export async function readFeedEvents(
  { db, getNow }: Platform,
  catalogue: Catalogue,
  owner: FeedOwner,
): Promise<FeedEvent[]> {
  const today = getLocalDate(getNow(), owner.time_zone);
  const events = await readCalendarEvents(db, owner.id, {
    start: addDays(today, -PAST_DAY_COUNT),
    end: addDays(today, FUTURE_DAY_COUNT),
  });
  const namedEvents = events
    .filter(({ date, episodes }) => date >= today && episodes.length > 0)
    .slice(0, MAX_NAMED_EVENT_COUNT);
  const titleKeys = uniq(namedEvents.map(({ title }) => title.id));
  const { records, memberRecord } = await readLibrary(db, owner.id, titleKeys);

  const findSeasonOnce = memoize(
    ([titleKey, season]: [TitleKey, number]) => findSeason(catalogue, titleKey, season),
    { getCacheKey: String },
  );

  async function addEpisodeName(event: CalendarEvent): Promise<FeedEvent> {
    if (!namedEvents.includes(event)) return event;
    const record = records.find(({ title_key }) => title_key === event.title.id);
    const episode = record && getNamedEpisode(event, record, memberRecord);
    if (!episode) return event;
    const season = await findSeasonOnce([event.title.id, episode.season]);
    const details = season?.find(({ episode_number }) => episode_number === episode.episode);
    return { ...event, episodeName: details?.name };
  }

  return Promise.all(events.map(addEpisodeName));
}
