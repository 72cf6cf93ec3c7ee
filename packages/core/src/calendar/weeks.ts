import { chunk, range } from 'es-toolkit';
import { addDays, type LocalDate } from '../common/index.ts';
import type { DateRange } from './events.ts';

const DAYS_PER_WEEK = 7;
const DAYS_PER_PAGE = 6 * DAYS_PER_WEEK;

export interface CalendarPage {
  /** Six weeks, each from Monday to Sunday. */
  weeks: LocalDate[][];
  /** The dates of `weeks` from today on. */
  dateRange: DateRange;
}

/** Page 0 starts with the week of `today`. */
export function getCalendarPage(today: LocalDate, pageIndex: number): CalendarPage {
  const daysSinceMonday = (new Date(today).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const firstDate = addDays(today, pageIndex * DAYS_PER_PAGE - daysSinceMonday);
  const dates = range(DAYS_PER_PAGE).map((dayIndex) => addDays(firstDate, dayIndex));
  return {
    weeks: chunk(dates, DAYS_PER_WEEK),
    dateRange: {
      start: firstDate < today ? today : firstDate,
      end: addDays(firstDate, DAYS_PER_PAGE - 1),
    },
  };
}
