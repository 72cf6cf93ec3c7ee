import type { Genre } from '@tracker/core/catalogue';
import { addDays } from '@tracker/core/common';
import { computeTaste, scoreTitle } from '@tracker/core/discover';
import { expect, test } from 'vitest';
import { TODAY } from './titles.ts';

// SF 4 and Drama 3, so the taste vector has length 5.
const taste = computeTaste([
  { rating: 10, genres: ['SF'] },
  { rating: 9, genres: ['Drama'] },
]);
const LONG_AGO = -1000;

function computeScore(genres: Genre[], meanFriendRating: number | null, daysToRelease: number) {
  const title = { genres, release_date: addDays(TODAY, daysToRelease) };
  return scoreTitle(title, { taste, meanFriendRating, today: TODAY });
}

test('a liked title adds its rating minus 6 to the taste, split among its genres', () => {
  const splitTaste = computeTaste([
    { rating: 9, genres: ['SF', 'Drama'] },
    { rating: 7, genres: ['SF'] },
  ]);
  expect(Object.fromEntries(splitTaste)).toEqual({ SF: 2.5, Drama: 1.5 });
});

test('a rating below 7 adds nothing to the taste', () => {
  expect(computeTaste([{ rating: 6.5, genres: ['SF'] }]).size).toBe(0);
});

test.each<[string, Genre[], number | null, number, number]>([
  ['0.5 × 4/5', ['SF'], null, LONG_AGO, 0.4],
  ['0.5 × 7/(5√2)', ['SF', 'Drama'], null, LONG_AGO, 0.49497],
  ['0.5 × 4/(5√4)', ['SF', 'War', 'Crime', 'Music'], null, LONG_AGO, 0.2],
  ['0.4 × 8.5/10', ['War'], 8.5, LONG_AGO, 0.34],
  ['0.5 × 3/5 + 0.4 × 9/10 + 0.1', ['Drama'], 9, -30, 0.76],
  ['0.4 × 7/10 without genres', [], 7, LONG_AGO, 0.28],
])('the score is %s', (_formula, genres, meanFriendRating, daysToRelease, expectedScore) => {
  expect(computeScore(genres, meanFriendRating, daysToRelease)?.score).toBeCloseTo(
    expectedScore,
    4,
  );
});

test.each([
  [-91, 0.4],
  [-90, 0.5],
  [90, 0.5],
  [91, 0.4],
])('a release %i days from today scores %f', (daysToRelease, expectedScore) => {
  expect(computeScore(['SF'], null, daysToRelease)?.score).toBeCloseTo(expectedScore);
});

test('the release term alone makes no suggestion', () => {
  expect(computeScore(['War'], null, 0)).toBeNull();
});

test.each([
  ['friends', 8, 10],
  ['upcoming', null, 10],
  ['genre', null, -10],
])('the reason is %s with friend rating %s, %i days from release', (reason, rating, dayCount) => {
  expect(computeScore(['SF'], rating, dayCount)?.reason).toBe(reason);
});

test('the named genre is the one that the member likes most', () => {
  expect(computeScore(['War', 'Drama', 'SF'], null, LONG_AGO)?.genre).toBe('SF');
});
