import { z } from 'zod';
import { memoizeBounded } from './memoize.ts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date without a time zone, as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;

export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= '1000-01-01', 'The year must be 1000 or later');

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));

type DateFormatter = (timestamp: number) => LocalDate;

/** One edit formats the same few stamps about ten times. */
const CACHED_TIMESTAMP_COUNT = 16;

function createDateFormatter(timeZone: string): DateFormatter {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return memoizeBounded((timestamp: number) => {
    const [month, day, year] = format.format(timestamp).split('/');
    return `${year}-${month}-${day}`;
  }, CACHED_TIMESTAMP_COUNT);
}

// Constructing an Intl.DateTimeFormat costs far more than using one.
const dateFormattersByTimeZone = new Map<string, DateFormatter>();

function getDateFormatter(timeZone: string): DateFormatter {
  const cacheKey = timeZone.toLowerCase();
  let formatDate = dateFormattersByTimeZone.get(cacheKey);
  if (!formatDate) {
    formatDate = createDateFormatter(timeZone);
    dateFormattersByTimeZone.set(cacheKey, formatDate);
  }
  return formatDate;
}

/** The only definition of a member's "today": the date of `timestamp` in `timeZone`. */
export function getLocalDate(timestamp: number, timeZone: string): LocalDate {
  return getDateFormatter(timeZone)(timestamp);
}

export function isTimeZone(name: string): boolean {
  try {
    getDateFormatter(name);
    return true;
  } catch {
    return false;
  }
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}
