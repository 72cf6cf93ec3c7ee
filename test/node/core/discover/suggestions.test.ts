import {
  computeSuggestions,
  rankNeighbours,
  SHORTLIST_SIZE,
  type Neighbour,
  type SuggestionRequest,
} from '@tracker/core/discover';
import { expect, test, vi } from 'vitest';
import { createFilmKeys, createTitle, listKeys, TODAY } from './titles.ts';

const REQUEST: SuggestionRequest = {
  likedTitles: [{ id: 'film:1', rating: 9, genres: ['SF'] }],
  friendLikes: [],
  excludedKeys: new Set(['film:1']),
  previousKeys: [],
  types: ['film'],
  today: TODAY,
};
const FULL_NEIGHBOUR_KEYS = createFilmKeys(100, SHORTLIST_SIZE + 5);

function createSources(
  neighbourKeys: string[],
  similarKeys: string[] = [],
  popularKeys: string[] = [],
) {
  const neighbours = neighbourKeys.map((key, rank): Neighbour => [key, 1 / (rank + 1)]);
  return {
    readNeighbours: async () => new Map([['film:1', neighbours]]),
    readTitles: async (keys: string[]) =>
      new Map(keys.map((key) => [key, createTitle(key, { genres: ['SF'] })])),
    listSimilarKeys: vi.fn(async () => similarKeys),
    listPopularKeys: vi.fn(async () => popularKeys),
  };
}

test('enough neighbours fill the shortlist without the catalogue', async () => {
  const sources = createSources(FULL_NEIGHBOUR_KEYS);
  const suggestions = await computeSuggestions(REQUEST, sources);
  expect(listKeys(suggestions)).toEqual(FULL_NEIGHBOUR_KEYS.slice(0, SHORTLIST_SIZE));
  expect(sources.listSimilarKeys).not.toHaveBeenCalled();
  expect(sources.listPopularKeys).not.toHaveBeenCalled();
});

test('similar and then popular titles fill what neighbours leave', async () => {
  const sources = createSources(['film:2'], ['film:3', 'film:2'], ['film:1', 'film:4']);
  const suggestions = await computeSuggestions(REQUEST, sources);
  expect(listKeys(suggestions)).toEqual(['film:2', 'film:3', 'film:4']);
});

test("friends' two favourites enter a full shortlist", async () => {
  const friendLikes = [
    { title_key: 'film:2', friend_count: 1, mean_rating: 7 },
    { title_key: 'film:3', friend_count: 3, mean_rating: 8 },
    { title_key: 'film:4', friend_count: 1, mean_rating: 10 },
  ];
  const sources = createSources(FULL_NEIGHBOUR_KEYS);
  const suggestions = await computeSuggestions({ ...REQUEST, friendLikes }, sources);
  expect(listKeys(suggestions).slice(0, 3)).toEqual(['film:4', 'film:3', 'film:100']);
});

test('the neighbour of a newer liked title ranks higher', () => {
  const neighboursByKey = new Map<string, Neighbour[]>([
    ['film:1', [['film:10', 0.5]]],
    ['film:2', [['film:20', 0.51]]],
  ]);
  expect(rankNeighbours(['film:1', 'film:2'], neighboursByKey)).toEqual(['film:10', 'film:20']);
});
