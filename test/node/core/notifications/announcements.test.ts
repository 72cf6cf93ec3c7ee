import type { Schedule } from '@tracker/core/catalogue';
import { addDays, getLocalDate } from '@tracker/core/common';
import {
  getUpcomingKind,
  listAnnounceableDates,
  listAnnouncements,
  type Follower,
} from '@tracker/core/notifications';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createDataSetTitle, createSeason } from '../../../../dev/sample-catalogue/data-set.ts';

const TODAY = '2030-06-15';
const NOW = Date.parse(`${TODAY}T12:00:00Z`);

function createSeries(...schedule: Schedule) {
  return createDataSetTitle({ id: 'series:1', title: 'Series', schedule });
}

function createFilm(releaseDate: string | null) {
  return createDataSetTitle({ id: 'film:1', title: 'Film', release_date: releaseDate });
}

function createFollower(overrides: Partial<Follower> = {}): Follower {
  return {
    status: 'in_progress',
    timeZone: 'UTC',
    addedAt: 0,
    isImported: false,
    regionalReleaseDate: null,
    knownEpisodes: [],
    ...overrides,
  };
}

/** S1E3 airs today. */
const weeklySeries = createSeries(createSeason(1, addDays(TODAY, -14), 6));

describe('new episodes', () => {
  test.each(['in_progress', 'done'] as const)("status %s gets only today's episode", (status) => {
    expect(listAnnouncements(weeklySeries, createFollower({ status }), NOW)).toMatchObject([
      { kind: 'new_episode', payload: { season: 1, episodes: [3] } },
    ]);
  });

  test.each(['paused', 'dropped', 'watchlist'] as const)('status %s gets none', (status) => {
    expect(listAnnouncements(weeklySeries, createFollower({ status }), NOW)).toEqual([]);
  });

  test('a season released at once is one announcement', () => {
    const series = createSeries(createSeason(2, TODAY, 4, { intervalDays: 0 }));
    expect(listAnnouncements(series, createFollower(), NOW)).toMatchObject([
      { payload: { season: 2, episodes: [1, 2, 3, 4] } },
    ]);
  });

  test('a known episode is left out', () => {
    const follower = createFollower({ knownEpisodes: [{ season: 1, episode: 3 }] });
    expect(listAnnouncements(weeklySeries, follower, NOW)).toEqual([]);
  });

  test('a special is left out', () => {
    const series = createSeries(createSeason(0, TODAY, 1));
    expect(listAnnouncements(series, createFollower(), NOW)).toEqual([]);
  });

  test.each([
    [2, 1],
    [3, 0],
  ])('an episode of %i days ago gives %i', (dayCount, expectedCount) => {
    const series = createSeries(createSeason(1, addDays(TODAY, -dayCount), 1));
    expect(listAnnouncements(series, createFollower(), NOW)).toHaveLength(expectedCount);
  });

  test('an episode that aired before the series was added is left out', () => {
    const series = createSeries(createSeason(1, addDays(TODAY, -1), 1));
    expect(listAnnouncements(series, createFollower({ addedAt: NOW }), NOW)).toEqual([]);
  });

  test('an episode that airs on the day of an import is left out', () => {
    const follower = createFollower({ addedAt: NOW, isImported: true });
    expect(listAnnouncements(weeklySeries, follower, NOW)).toEqual([]);
  });
});

describe('releases', () => {
  const follower = createFollower({ status: 'watchlist' });

  test('the premiere of a watchlisted series is one release', () => {
    const series = createSeries(createSeason(1, TODAY, 3, { intervalDays: 0 }));
    expect(listAnnouncements(series, follower, NOW)).toMatchObject([{ kind: 'release' }]);
  });

  test('a film with no date is not announced', () => {
    expect(listAnnouncements(createFilm(null), follower, NOW)).toEqual([]);
  });

  test('a film that is already done is not announced', () => {
    const doneFollower = createFollower({ status: 'done' });
    expect(listAnnouncements(createFilm(TODAY), doneFollower, NOW)).toEqual([]);
  });
});

test('every date that is due in some time zone is an announceable date', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: NOW, max: Date.parse('2031-06-15') }),
      fc.constantFrom('Pacific/Kiritimati', 'Asia/Kathmandu', 'UTC', 'Etc/GMT+12'),
      fc.integer({ min: -4, max: 2 }),
      (now, timeZone, dayOffset) => {
        const date = addDays(getLocalDate(now, 'UTC'), dayOffset);
        const follower = createFollower({ status: 'watchlist', timeZone });
        fc.pre(listAnnouncements(createFilm(date), follower, now).length > 0);
        expect(listAnnounceableDates(now)).toContain(date);
      },
    ),
  );
});

test.each([
  ['a started series with episodes ahead', weeklySeries, 'in_progress', 'new_episode'],
  ['a paused series', weeklySeries, 'paused', null],
  ['an unreleased film', createFilm(addDays(TODAY, 1)), 'watchlist', 'release'],
  ['a released film', createFilm(TODAY), 'watchlist', null],
] as const)('the upcoming kind of %s', (_name, title, status, expectedKind) => {
  expect(getUpcomingKind(title, status, TODAY)).toBe(expectedKind);
});
