import { describeCalendarEvent } from '@tracker/core/calendar';
import { getSourceId } from '@tracker/core/catalogue';
import { addDays } from '@tracker/core/common';
import { ICalCalendar, ICalEventTransparency } from 'ical-generator';
import type { FeedEvent } from './feed-events.ts';

const CALENDAR_NAME = 'Movie Book Tracker';
const REFRESH_INTERVAL_SECONDS = 6 * 60 * 60;

/** Events last all day and have no time zone, so they keep their date wherever they are read. */
export function formatICalendar(events: FeedEvent[], publicUrl: string, now: number): string {
  const { hostname } = new URL(publicUrl);
  const calendar = new ICalCalendar({
    name: CALENDAR_NAME,
    prodId: { company: CALENDAR_NAME, product: 'Calendar', language: 'EN' },
    ttl: REFRESH_INTERVAL_SECONDS,
  });
  for (const event of events) {
    const { id, date, title, episodeName } = event;
    calendar.createEvent({
      id: `${id}@${hostname}`,
      stamp: new Date(now),
      allDay: true,
      start: new Date(date),
      end: new Date(addDays(date, 1)),
      summary: `${title.title} · ${describeCalendarEvent(event, episodeName)}`,
      url: `${publicUrl}/title/${title.type}/${getSourceId(title.id)}`,
      transparency: ICalEventTransparency.TRANSPARENT,
    });
  }
  return calendar.toString();
}
