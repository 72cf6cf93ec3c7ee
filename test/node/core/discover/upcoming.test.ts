import type { Genre, TitleSummary } from '@tracker/core/catalogue';
import { addDays } from '@tracker/core/common';
import { listUpcomingReleases } from '@tracker/core/discover';
import { expect, test } from 'vitest';
import { createTitle, TODAY } from './titles.ts';

function createRelease(id: string, dayCount: number, genres: Genre[] = ['SF', 'War']) {
  return createTitle(id, { genres, release_date: addDays(TODAY, dayCount) });
}

function listReleases(regionalTitles: TitleSummary[], watchlist: TitleSummary[] = []) {
  return listUpcomingReleases({ regionalTitles, watchlist, favouriteGenres: ['SF'], today: TODAY });
}

test('releases run from today to 90 days ahead, soonest first', () => {
  const titles = [91, 90, 0, -1].map((days, index) => createRelease(`film:${index + 1}`, days));
  expect(listReleases(titles)).toEqual([titles[2], titles[1]]);
});

test('a title needs a favourite genre', () => {
  expect(listReleases([createRelease('film:1', 5, ['War'])])).toEqual([]);
});

test('a watchlisted title needs no favourite genre', () => {
  const watchlisted = createRelease('film:1', 5, ['War']);
  expect(listReleases([], [watchlisted])).toEqual([watchlisted]);
});

test("a watchlisted film has the region's date, even if the regional list lacks it", () => {
  const titles = listUpcomingReleases({
    regionalTitles: [],
    regionalDates: { 'film:1': addDays(TODAY, 20), 'film:2': addDays(TODAY, -1) },
    watchlist: [createRelease('film:1', -10), createRelease('film:2', 5)],
    favouriteGenres: ['SF'],
    today: TODAY,
  });
  expect(titles).toEqual([createRelease('film:1', 20)]);
});

test('books are left out', () => {
  expect(listReleases([], [createRelease('book:OL1W', 5)])).toEqual([]);
});

test('a watchlisted title comes first, even if the regional list lacks it', () => {
  const [soon, watchlisted] = [createRelease('film:1', 1), createRelease('series:2', 60)];
  expect(listReleases([soon], [watchlisted])).toEqual([watchlisted, soon]);
});

test("the regional date replaces a watchlisted title's own", () => {
  const regional = createRelease('film:1', 20);
  expect(listReleases([regional], [createRelease('film:1', -10)])).toEqual([regional]);
});
