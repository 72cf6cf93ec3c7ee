import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { addDays, DAY_MS, type LocalDate } from '../common/index.ts';
import { UNKNOWN_DATE } from '../library/index.ts';

/** A date is the number of days since the previous date of its list, or since 1970-01-01. */
export const packedDateSchema = z.union([z.int(), z.literal(UNKNOWN_DATE)]).nullable();
export type PackedDate = z.infer<typeof packedDateSchema>;

// A large library repeats a few thousand dates many times.
const getEpochDate = memoize((dayCount: number) => addDays('1970-01-01', dayCount));

export function packDates(dates: readonly (LocalDate | null)[]): PackedDate[] {
  let previousDayCount = 0;
  return dates.map((date) => {
    if (date === null || date === UNKNOWN_DATE) return date;
    const difference = Date.parse(date) / DAY_MS - previousDayCount;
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
