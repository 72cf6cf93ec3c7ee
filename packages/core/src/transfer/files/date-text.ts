import { addDays, DAY_MS, MINUTE_MS, type LocalDate } from '../../common/index.ts';

export type DayMonthOrder = 'day_first' | 'month_first';

/** What a date means under each order. Null where it is not a valid date under that order. */
export type DateReadings = Record<DayMonthOrder, LocalDate | null>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MAX_DATE_TEXT_LENGTH = 64;
// POSIX reads two-digit years from 69 as 19xx.
const TWO_DIGIT_YEAR_PIVOT = 69;

// A spreadsheet cell without a date format shows days since this date. Five digits start in 1927.
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_DATE = /^(\d{5})(?:[.,](\d+))?$/;
const MAX_SERIAL_DATE = '2099-12-31';

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME =
  /[t ](\d{1,2}):(\d{2})(?::\d{2}(?:[.,]\d+)?)? ?([ap]m)? ?(?:z|utc|gmt)?(?:([+-]\d{2}):?(\d{2})(?!\d))?/;

function createDate(yearText: string, month: number, day: number): LocalDate | null {
  if (!/^(?:\d{2}|(?:19|20)\d{2})$/.test(yearText)) return null;
  let year = Number(yearText);
  if (yearText.length === 2) year += year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

/** From 1 to 12, or 0 when `text` is not an English month name or its abbreviation. */
function parseMonthName(text: string): number {
  return text.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

function createSingleReading(date: LocalDate | null): DateReadings {
  return { day_first: date, month_first: date };
}

/** Reads the date as it is written, and ignores any weekday and time of day. */
export function parseDateText(text: string): DateReadings {
  if (text.length > MAX_DATE_TEXT_LENGTH) return createSingleReading(null);
  const [, serialDayCount] = SERIAL_DATE.exec(text) ?? [];
  if (serialDayCount) {
    const date = addDays(SERIAL_EPOCH, Number(serialDayCount));
    return createSingleReading(date <= MAX_SERIAL_DATE ? date : null);
  }
  const [first, second, third, ...extraParts] = text
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME, ' ')
    .replace(/^(\d{4})(\d{2})(\d{2})\b/, '$1-$2-$3')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .split(/[\s,./-]+/)
    .filter((part) => part !== '');
  if (!first || !second || !third || extraParts.length > 0) return createSingleReading(null);

  if (/^\d{4}$/.test(first)) {
    const month = parseMonthName(second) || Number(second);
    return createSingleReading(createDate(first, month, Number(third)));
  }
  if (parseMonthName(first)) {
    return createSingleReading(createDate(third, parseMonthName(first), Number(second)));
  }
  if (parseMonthName(second)) {
    return createSingleReading(createDate(third, parseMonthName(second), Number(first)));
  }
  return {
    day_first: createDate(third, Number(second), Number(first)),
    month_first: createDate(third, Number(first), Number(second)),
  };
}

/** The order that the unambiguous values show. Null when they show none, or both. */
export function inferDayMonthOrder(dateTexts: string[]): DayMonthOrder | null {
  const readings = [...new Set(dateTexts)].map(parseDateText);
  const hasDayFirst = readings.some((dates) => dates.day_first && !dates.month_first);
  const hasMonthFirst = readings.some((dates) => dates.month_first && !dates.day_first);
  if (hasDayFirst === hasMonthFirst) return null;
  return hasDayFirst ? 'day_first' : 'month_first';
}

/** The time in `text`, as minutes after 00:00 UTC of its date. Null when it has no time. */
export function parseUtcMinutes(text: string): number | null {
  const [, , dayFraction] = SERIAL_DATE.exec(text) ?? [];
  if (dayFraction) return Math.floor((Number(`0.${dayFraction}`) * DAY_MS) / MINUTE_MS);
  const match = TIME.exec(text.toLowerCase());
  if (!match) return null;
  const [, hourText, minuteText, meridiem, offsetHours = '+00', offsetMinutes = '00'] = match;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'pm' ? 12 : 0) : Number(hourText);
  const offsetSign = offsetHours.startsWith('-') ? -1 : 1;
  const offset = Number(offsetHours) * 60 + offsetSign * Number(offsetMinutes);
  return hour * 60 + Number(minuteText) - offset;
}
