import { saveViewing } from '@tracker/core/diary';
import { computeStatistics, getExpectedBookCount } from '@tracker/core/statistics';
import { expect, test } from 'vitest';
import { createTestLibrary, createTitle } from '../library/test-library.ts';

function createFilmEntries(...dates: (string | null)[]) {
  const film = createTitle('film:1', { runtime_min: 90 });
  const library = createTestLibrary();
  for (const [index, date] of dates.entries()) {
    library.runAction(film, saveViewing, String(index), {
      viewed_on: date,
      rating: null,
      note: null,
    });
  }
  return [library.getEntry(film)];
}

test('a rewatch adds hours and no title', () => {
  expect(computeStatistics(createFilmEntries('2024-01-01', '2024-12-31'), 2024)).toMatchObject({
    totals: { films: 2, minutes: 180 },
    titleCounts: { film: 1 },
  });
});

test('undated history counts for all time only', () => {
  const entries = createFilmEntries('2024-01-01', null);
  expect(computeStatistics(entries, null).totals.films).toBe(2);
  expect(computeStatistics(entries, 2024).totals.films).toBe(1);
});

test('an empty library has no mean rating', () => {
  expect(computeStatistics([], null).meanRating).toBeNull();
});

test.each([
  ['2026-01-01', 0],
  ['2026-07-02', 6],
  ['2024-12-30', 11],
  ['2024-12-31', 12],
])('an even pace towards 12 books has finished, by %s, %i', (today, expectedCount) => {
  expect(getExpectedBookCount(12, today)).toBe(expectedCount);
});
