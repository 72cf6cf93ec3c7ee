import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tracker/core/common';
import { expect, test } from 'vitest';
import {
  formatCount,
  formatList,
  formatRelativeDate,
  formatRelativeTime,
  formatRuntime,
  formatWeekday,
  getInitials,
} from '../../../../apps/mobile/src/ui/format.ts';

test.each([
  [0, '0 films'],
  [1, '1 film'],
  [1200, '1,200 films'],
])('a count of %i reads %j', (count, expected) => {
  expect(formatCount(count, 'film')).toBe(expected);
});

test.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('the list %j reads %j', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each([
  [45, '45\u00A0min'],
  [119.6, '2\u00A0h'],
  [155, '2\u00A0h 35\u00A0min'],
])('a runtime of %d minutes reads %j', (minutes, expected) => {
  expect(formatRuntime(minutes)).toBe(expected);
});

test.each([
  ['2026-01-01', 'Today'],
  ['2026-01-02', 'Tomorrow'],
  ['2025-12-31', 'Yesterday'],
  ['2026-01-07', 'In 6 days'],
  ['2025-12-30', '2 days ago'],
  ['2026-01-08', '8 Jan'],
  ['2025-12-25', '25 Dec 2025'],
])('on 1 January 2026, the date %s reads %j', (date, expected) => {
  expect(formatRelativeDate(date, '2026-01-01')).toBe(expected);
});

test('a weekday comes from the date alone', () => {
  expect(formatWeekday('2026-01-01')).toBe('Thursday');
});

test.each([
  [-HOUR_MS, 'Just now'],
  [MINUTE_MS - 1, 'Just now'],
  [MINUTE_MS, '1 minute ago'],
  [DAY_MS - 1, '23 hours ago'],
  [2 * DAY_MS, '2 days ago'],
  [364 * DAY_MS, '11 months ago'],
  [800 * DAY_MS, '2 years ago'],
])('%i elapsed milliseconds read %j', (elapsedMs, expected) => {
  expect(formatRelativeTime(0, elapsedMs)).toBe(expected);
});

test.each([
  ['mila_r', 'MR'],
  [' émile  zola junior', 'ÉZ'],
  ['🎬 fan', '🎬F'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
