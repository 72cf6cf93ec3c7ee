import { z } from 'zod';
import { addDays, DAY_MS, memoizeBounded, type LocalDate } from '../common/index.ts';
import { UNKNOWN_DATE } from '../library/index.ts';

/** A date is the number of days since the previous date of its list, or since 1970-01-01. */
export const packedDateSchema = z.union([z.int(), z.literal(UNKNOWN_DATE)]).nullable();
export type PackedDate = z.infer<typeof packedDateSchema>;

/** A large library repeats a few thousand dates many times. */
const CACHED_DATE_COUNT = 50_000;
const getEpochDate = memoizeBounded(
  (dayCount: number) => addDays('1970-01-01', dayCount),
  CACHED_DATE_COUNT,
);
const getEpochDayCount = memoizeBounded(
  (date: LocalDate) => Math.round(Date.parse(date) / DAY_MS),
  CACHED_DATE_COUNT,
);

export function packDates(dates: readonly (LocalDate | null)[]): PackedDate[] {
  let previousDayCount = 0;
  return dates.map((date) => {
    if (date === null || date === UNKNOWN_DATE) return date;
    const difference = getEpochDayCount(date) - previousDayCount;
    previousDayCount += difference;
    return difference;
  });
}

export function unpackDates(packedDates: readonly PackedDate[]): (LocalDate | null)[] {
  let dayCount = 0;
  return packedDates.map((packedDate) => {
    if (typeof packedDate !== 'number') return packedDate;
    dayCount += packedDate;
    return getEpochDate(dayCount);
  });
}
