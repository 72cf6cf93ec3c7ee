import type { Genre } from '@tracker/core/catalogue';
import { computeTaste, createGroupPool, type Participant } from '@tracker/core/discover';
import type { Status } from '@tracker/core/library';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFilmKeys, createTitle, listKeys, TODAY } from './titles.ts';

function createParticipant(
  friendName: string | null,
  genres: Genre[],
  statuses: Record<string, Status> = {},
): Participant {
  const taste = computeTaste([{ genres, rating: 9 }]);
  return { friendName, taste, statusesByKey: new Map(Object.entries(statuses)) };
}

const SF_FILMS = createFilmKeys(1, 3).map((key) => createTitle(key, { genres: ['SF'] }));

test('each watchlist that holds a title doubles its weight among equal tastes', () => {
  const participants = [
    createParticipant(null, ['SF'], { 'film:1': 'watchlist', 'film:2': 'watchlist' }),
    createParticipant('Friend', ['SF'], { 'film:1': 'watchlist' }),
  ];
  const pool = createGroupPool(participants, SF_FILMS, [], TODAY);
  expect(pool.map(({ weight }) => weight)).toEqual([1, 0.5, 0.25]);
});

test('a title that everyone would like outweighs one that only its owner would', () => {
  const participants = [
    createParticipant(null, ['Horror', 'Comedy'], { 'film:1': 'watchlist' }),
    createParticipant('Friend', ['Comedy', 'Family']),
  ];
  const titles = [
    createTitle('film:1', { genres: ['Horror'] }),
    createTitle('film:2', { genres: ['Comedy'] }),
  ];
  const [horror, comedy] = createGroupPool(participants, titles, [], TODAY);
  expect(comedy.weight).toBeGreaterThan(2 * horror.weight);
});

test('the reason names who has the title on a watchlist, and a genre that all like', () => {
  const participants = [
    createParticipant(null, ['SF']),
    createParticipant('First friend', ['SF'], { 'film:1': 'watchlist' }),
    createParticipant('Second friend', ['SF', 'War']),
  ];
  expect(createGroupPool(participants, SF_FILMS, [], TODAY)[0].reason).toEqual({
    kind: 'group',
    is_on_own_watchlist: false,
    friend_names: ['First friend'],
    genre: 'SF',
  });
});

test("only the group's best 30 suggested titles enter", () => {
  const otherFilms = createFilmKeys(100, 40).map((key) => createTitle(key));
  const participants = [createParticipant(null, ['SF']), createParticipant('Friend', [])];
  const pool = createGroupPool(participants, [], [...otherFilms, ...SF_FILMS], TODAY);
  expect(listKeys(pool)).toEqual([...createFilmKeys(1, 3), ...createFilmKeys(100, 27)]);
});

test('a title is left out exactly when someone has finished, paused or dropped it', () => {
  const statusArbitrary = fc.constantFrom('watchlist', 'in_progress', 'done', 'paused', 'dropped');
  fc.assert(
    fc.property(fc.array(statusArbitrary, { minLength: 2, maxLength: 4 }), (statuses) => {
      const participants = statuses.map((status) =>
        createParticipant(null, [], { 'film:1': status }),
      );
      const pool = createGroupPool(participants, SF_FILMS, SF_FILMS, TODAY);
      const isAllowed = statuses.every((status) => ['watchlist', 'in_progress'].includes(status));
      expect(listKeys(pool).includes('film:1')).toBe(isAllowed);
    }),
  );
});
