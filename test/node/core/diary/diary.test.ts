import { DAY_MS } from '@tracker/core/common';
import {
  listDiaryMonths,
  listDiaryPeriods,
  saveViewing,
  setEpisodeDates,
} from '@tracker/core/diary';
import {
  formatEpisodeRanges,
  markEpisode,
  markSeason,
  parseEpisodeKey,
  setRating,
  UNKNOWN_DATE,
  unmarkEpisode,
} from '@tracker/core/library';
import { beforeEach, expect, test } from 'vitest';
import {
  AIRED,
  createSeries,
  createTestLibrary,
  createTitle,
  TODAY,
  TOMORROW,
} from '../library/test-library.ts';

const film = createTitle('film:1');
const series = createSeries({ 1: [AIRED, AIRED], 2: [AIRED] });
const firstEpisode = { season: 1, episode: 1 };
let library: ReturnType<typeof createTestLibrary>;
beforeEach(() => {
  library = createTestLibrary();
});

const getEntries = () => [film, series].map(library.getEntry);
const listItems = (period: string) =>
  listDiaryMonths(getEntries(), period).flatMap(({ items }) => items);

function logFilm(...dates: (string | null)[]) {
  for (const [index, date] of dates.entries()) {
    library.runAction(film, saveViewing, String(index), {
      viewed_on: date,
      rating: null,
      note: null,
    });
  }
}

test('periods run from the newest year to undated history', () => {
  logFilm('2019-01-01', null, '2024-12-31', '2024-01-01');
  expect(listDiaryPeriods(getEntries())).toEqual(['2024', '2019', UNKNOWN_DATE]);
});

test('a year lists its months and days newest first', () => {
  logFilm('2024-01-05', '2024-03-01', '2023-12-31', '2024-01-20');
  expect(listDiaryMonths(getEntries(), '2024')).toMatchObject([
    { month: '2024-03', items: [{ date: '2024-03-01' }] },
    { month: '2024-01', items: [{ date: '2024-01-20' }, { date: '2024-01-05' }] },
  ]);
});

test('episodes are grouped by series and day', () => {
  library.runAction(series, markSeason, 1);
  library.advanceTime(DAY_MS);
  library.runAction(series, markSeason, 2);
  expect(listItems('2026')).toMatchObject([
    { date: TOMORROW, episodeKeys: ['2:1'] },
    { date: TODAY, episodeKeys: ['1:1', '1:2'] },
  ]);
});

test('an unmarked episode leaves the diary', () => {
  library.runAction(series, markEpisode, firstEpisode);
  library.runAction(series, unmarkEpisode, firstEpisode);
  expect(listDiaryPeriods(getEntries())).toEqual([]);
  expect(listItems('2026')).toEqual([]);
});

test('undated viewings and episodes share one section', () => {
  logFilm(null);
  library.runAction(series, markEpisode, firstEpisode);
  library.runAction(series, setEpisodeDates, [firstEpisode], null);
  expect(listDiaryMonths(getEntries(), UNKNOWN_DATE)).toMatchObject([
    { month: null, items: [{ kind: 'viewing' }, { kind: 'episodes' }] },
  ]);
});

test("an unrated viewing shows the title's rating", () => {
  library.runAction(film, setRating, 8);
  expect(listItems('2026')).toMatchObject([{ date: TODAY, rating: 8 }]);
});

test.each([
  [['1:4'], 'S1E4'],
  [['1:1', '1:2', '1:3'], 'S1E1–E3'],
  [['1:1', '1:2', '1:5', '2:6'], 'S1E1–E2, S1E5, S2E6'],
])('the episodes %j read %s', (episodeKeys, expectedText) => {
  expect(formatEpisodeRanges(episodeKeys.map(parseEpisodeKey))).toBe(expectedText);
});
