import { describeCalendarEvent } from '@tracker/core/calendar';
import { getSourceId } from '@tracker/core/catalogue';
import { addDays } from '@tracker/core/common';
import ICAL from 'ical.js';
import type { FeedEvent } from './feed-events.ts';

// jCal (RFC 7265) is the JSON form of iCalendar. ical.js escapes its values and folds the lines.
type JCalProperty = [name: string, parameters: object, valueType: string, value: string];
type JCalComponent = [name: string, properties: JCalProperty[], components: JCalComponent[]];

// A line may have 75 bytes, and ical.js does not count the space that starts a continuation line.
ICAL.foldLength = 74;

const CALENDAR_NAME = 'Movie Book Tracker';
const REFRESH_INTERVAL = 'PT6H';

// Many calendar apps read only the X- forms of the name and the interval.
const CALENDAR_PROPERTIES: JCalProperty[] = [
  ['version', {}, 'text', '2.0'],
  ['prodid', {}, 'text', `-//${CALENDAR_NAME}//Calendar//EN`],
  ['name', {}, 'unknown', CALENDAR_NAME],
  ['x-wr-calname', {}, 'unknown', CALENDAR_NAME],
  ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
  ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
];

function formatSummary(event: FeedEvent): string {
  const summary = `${event.title.title} · ${describeCalendarEvent(event, event.episodeName)}`;
  // ical.js escapes a line feed but not a carriage return, at which some readers end the line.
  return summary.replace(/\r\n?/g, '\n');
}

/** Events last all day and have no time zone, so they keep their date wherever they are read. */
export function formatICalendar(events: FeedEvent[], publicUrl: string, now: number): string {
  const { hostname } = new URL(publicUrl);
  const stamp = ICAL.Time.fromJSDate(new Date(now), true).toString();
  const components = events.map((event): JCalComponent => {
    const { id, date, title } = event;
    const properties: JCalProperty[] = [
      ['uid', {}, 'text', `${id}@${hostname}`],
      ['dtstamp', {}, 'date-time', stamp],
      ['dtstart', {}, 'date', date],
      ['dtend', {}, 'date', addDays(date, 1)],
      ['x-microsoft-cdo-alldayevent', {}, 'unknown', 'TRUE'],
      ['summary', {}, 'text', formatSummary(event)],
      ['transp', {}, 'text', 'TRANSPARENT'],
      ['url', {}, 'uri', `${publicUrl}/title/${title.type}/${getSourceId(title.id)}`],
    ];
    return ['vevent', properties, []];
  });
  return ICAL.stringify(['vcalendar', CALENDAR_PROPERTIES, components]);
}
