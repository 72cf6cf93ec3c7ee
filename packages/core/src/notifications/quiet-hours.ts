import { memoize } from 'es-toolkit';
import { MINUTE_MS } from '../common/index.ts';

export const QUIET_START_HOUR = 22;
export const QUIET_END_HOUR = 9;

/** Every UTC offset in use is a multiple of this. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

const getHourFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', hourCycle: 'h23' }),
);

function isInQuietHours(timestamp: number, timeZone: string): boolean {
  const hour = Number(getHourFormat(timeZone.toLowerCase()).format(timestamp));
  return hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR;
}

/** When the current quiet hours end in `timeZone`, or null if `now` is outside them. */
export function getQuietHoursEnd(now: number, timeZone: string): number | null {
  if (!isInQuietHours(now, timeZone)) return null;
  // Adding the remaining hours would be wrong on a night when the clocks change.
  let end = now - (now % OFFSET_STEP_MS);
  while (isInQuietHours(end, timeZone)) end += OFFSET_STEP_MS;
  return end;
}
