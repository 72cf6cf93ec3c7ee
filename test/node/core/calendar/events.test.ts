import { getCalendarPage, getNamedEpisode, listCalendarEvents } from '@tracker/core/calendar';
import type { TrackedTitle } from '@tracker/core/catalogue';
import { STATUSES, type Status } from '@tracker/core/library';
import { describe, expect, test } from 'vitest';
import {
  AIRED,
  createSeries,
  createTitle,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../library/test-library.ts';

function listEvents(title: TrackedTitle, status: Status = 'in_progress') {
  return listCalendarEvents([{ title, status }], { start: TODAY, end: TOMORROW });
}

const listShownStatuses = (title: TrackedTitle) =>
  STATUSES.filter((status) => listEvents(title, status).length > 0);

test('a series shows its episodes while in progress or done', () => {
  expect(listShownStatuses(createSeries({ 1: [AIRED, TOMORROW] }))).toEqual([
    'in_progress',
    'done',
  ]);
});

test('a film shows its release while on the watchlist', () => {
  expect(listShownStatuses(createTitle('film:1', { release_date: TOMORROW }))).toEqual([
    'watchlist',
  ]);
});

test('a series on the watchlist shows only its premiere', () => {
  const series = { ...createSeries({ 1: [TODAY, TOMORROW] }), release_date: TODAY };
  expect(listEvents(series, 'watchlist')).toMatchObject([{ date: TODAY, episodes: [] }]);
});

test('the range includes both of its ends', () => {
  const series = createSeries({ 1: [YESTERDAY, TODAY, TOMORROW, '2026-03-12'] });
  expect(listEvents(series).map(({ date }) => date)).toEqual([TODAY, TOMORROW]);
});

test('specials and undated episodes are left out', () => {
  expect(listEvents(createSeries({ 0: [TODAY], 1: [null] }))).toEqual([]);
});

test('a season released at once is one event', () => {
  const events = listEvents(createSeries({ 2: [TODAY, TODAY, TODAY] }));
  expect(events.map(({ episodes }) => episodes.length)).toEqual([3]);
});

test('a rescheduled episode keeps its id', () => {
  const events = [TODAY, TOMORROW].flatMap((date) => listEvents(createSeries({ 1: [date] })));
  expect(events.map(({ id }) => id)).toEqual(['series:1/S1E1', 'series:1/S1E1']);
});

test.each([
  { hidesSpoilers: false, mark: null, isNamed: true },
  { hidesSpoilers: true, mark: null, isNamed: false },
  { hidesSpoilers: true, mark: TODAY, isNamed: true },
])('an episode name follows No spoilers: %j', ({ hidesSpoilers, mark, isNamed }) => {
  const episode = { season: 1, episode: 1 };
  const event = { id: '', date: TODAY, title: createSeries({}), episodes: [episode] };
  const record = { title_key: 'series:1', marks: { '1:1': { value: mark, stamp: 1 } } };
  const memberRecord = { hides_spoilers: { value: hidesSpoilers, stamp: 1 } };
  expect(getNamedEpisode(event, record, memberRecord)).toEqual(isNamed ? episode : null);
});

describe('getCalendarPage', () => {
  test.each(['2026-03-09', '2026-03-15'])('starts the week of %s on Monday', (today) => {
    const { weeks, dateRange } = getCalendarPage(today, 0);
    expect(weeks[0]?.[0]).toBe('2026-03-09');
    expect(dateRange).toEqual({ start: today, end: '2026-04-19' });
  });

  test('continues on the next page without a gap', () => {
    expect(getCalendarPage(TODAY, 1).dateRange).toEqual({ start: '2026-04-20', end: '2026-05-31' });
  });
});
