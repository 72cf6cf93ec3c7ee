import { countDaysBetween, DAY_MS, HOUR_MS, MINUTE_MS, type LocalDate } from '@tracker/core/common';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 film", "1,200 films". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "a, b and c". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Joins the parts that are present: "Film · 2021". */
export function joinDetails(
  parts: readonly (string | number | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** "45 min", "2 h", "2 h 35 min". No-break spaces keep each number on the line of its unit. */
export function formatRuntime(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  const hoursText = `${formatNumber(hours)}\u00A0h`;
  const minutesText = `${minutes}\u00A0min`;
  if (hours === 0) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

function getMonthName(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "3 Mar 2024". The year is left out when it is the year of `today`. */
export function formatDate(date: LocalDate, today?: LocalDate): string {
  const year = date.slice(0, 4);
  const dayAndMonth = `${Number(date.slice(8, 10))} ${getMonthName(date).slice(0, 3)}`;
  return today?.startsWith(year) ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** "March 2024", from YYYY-MM or YYYY-MM-DD. */
export function formatMonth(date: string): string {
  return `${getMonthName(date)} ${date.slice(0, 4)}`;
}

export function formatWeekday(date: LocalDate): string {
  return WEEKDAY_NAMES[new Date(date).getUTCDay()] ?? '';
}

/** "Today", "Tomorrow", "In 3 days" or "2 days ago" within a week, and the date beyond it. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) >= 7) return formatDate(date, today);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`;
}

const TIME_UNITS = [
  { name: 'year', durationMs: 365 * DAY_MS },
  { name: 'month', durationMs: 30.5 * DAY_MS },
  { name: 'week', durationMs: 7 * DAY_MS },
  { name: 'day', durationMs: DAY_MS },
  { name: 'hour', durationMs: HOUR_MS },
  { name: 'minute', durationMs: MINUTE_MS },
];

/** "Just now", "5 minutes ago", "2 days ago". */
export function formatRelativeTime(timestamp: number, now = Date.now()): string {
  const elapsedMs = now - timestamp;
  const unit = TIME_UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
  return unit
    ? `${formatCount(Math.floor(elapsedMs / unit.durationMs), unit.name)} ago`
    : 'Just now';
}

/** The first characters of the first two words, in upper case. */
export function getInitials(name: string): string {
  const words = name.split(/[\s_@]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
