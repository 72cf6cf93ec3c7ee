import { addDays, DAY_MS, MINUTE_MS } from '@tracker/core/common';
import {
  getPushRetryDelayMs,
  getQuietHoursEnd,
  isSeriesRefreshDue,
} from '@tracker/core/notifications';
import { describe, expect, test } from 'vitest';
import { createSeason } from '../../../../dev/sample-catalogue/data-set.ts';

describe('quiet hours', () => {
  test.each(['2030-01-10T09:00:00+01:00', '2030-01-10T21:59:59+01:00'])('exclude %s', (time) => {
    expect(getQuietHoursEnd(Date.parse(time), 'Europe/Paris')).toBeNull();
  });

  test.each([
    ['at 22:00', 'Europe/Paris', '2030-01-10T22:00+01:00', '2030-01-11T09:00+01:00'],
    ['at midnight', 'Europe/Paris', '2030-01-11T00:00+01:00', '2030-01-11T09:00+01:00'],
    ['at 08:59', 'Europe/Paris', '2030-01-11T08:59+01:00', '2030-01-11T09:00+01:00'],
    ['when clocks go forward', 'Europe/Paris', '2030-03-30T23:07+01:00', '2030-03-31T09:00+02:00'],
    ['when clocks go back', 'Europe/Paris', '2030-10-26T23:07+02:00', '2030-10-27T09:00+01:00'],
    ['at a 45-minute offset', 'Asia/Kathmandu', '2030-01-11T03:20+05:45', '2030-01-11T09:00+05:45'],
  ])('end at 09:00 local time, seen %s', (_name, timeZone, time, expectedEnd) => {
    expect(getQuietHoursEnd(Date.parse(time), timeZone)).toBe(Date.parse(expectedEnd));
  });
});

test('the retry delay doubles up to 30 minutes', () => {
  expect([1, 2, 3, 50].map(getPushRetryDelayMs)).toEqual([5_000, 10_000, 20_000, 30 * MINUTE_MS]);
});

test.each([
  { idleDays: -10, fetchAgeDays: 1, isDue: true },
  { idleDays: 20, fetchAgeDays: 1, isDue: true },
  { idleDays: 200, fetchAgeDays: 6, isDue: false },
  { idleDays: 200, fetchAgeDays: 7, isDue: true },
  { idleDays: 2000, fetchAgeDays: 29, isDue: false },
  { idleDays: 2000, fetchAgeDays: 30, isDue: true },
])(
  'a series idle for $idleDays days and fetched $fetchAgeDays days ago is due: $isDue',
  ({ idleDays, fetchAgeDays, isDue }) => {
    const today = '2030-06-15';
    const now = Date.parse(today);
    const schedule = [createSeason(1, addDays(today, -idleDays), 1)];
    expect(isSeriesRefreshDue(schedule, now - fetchAgeDays * DAY_MS, now)).toBe(isDue);
  },
);
