import { CO_OCCURRENCE_WINDOW, createCoOccurrenceCounter } from '@tracker/core/discover';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFilmKeys } from './titles.ts';

function computeWeights(histories: string[][], titleKey: string) {
  const counter = createCoOccurrenceCounter();
  for (const history of histories) counter.addHistory(history);
  return Object.fromEntries(new Map(counter.generateNeighbours()).get(titleKey) ?? []);
}

const PAIR = ['film:1', 'film:2'];

test('a pair that two members back is left out', () => {
  expect(computeWeights([PAIR, PAIR, ['film:1'], ['film:2']], 'film:1')).toEqual({});
});

test("the weight is the pair's count over the geometric mean of the titles' counts", () => {
  const histories = [PAIR, PAIR, PAIR, ['film:1'], ['film:2']];
  expect(computeWeights(histories, 'film:1')).toEqual({ 'film:2': 3 / 4 });
});

test('titles further apart than the window do not co-occur', () => {
  const history = createFilmKeys(1, CO_OCCURRENCE_WINDOW + 2);
  const weights = computeWeights([history, history, history], 'film:1');
  expect(Object.keys(weights)).toEqual(history.slice(1, -1));
});

test('the weights equal a direct count over any histories', () => {
  const titleKeys = createFilmKeys(1, 70);
  const historyArbitrary = fc.shuffledSubarray(titleKeys);
  fc.assert(
    fc.property(fc.array(historyArbitrary, { maxLength: 10 }), (histories) => {
      const listHolders = (key: string) => histories.filter((history) => history.includes(key));
      const holders = listHolders('film:1');
      const expectedEntries = titleKeys.slice(1).flatMap((key) => {
        const pairCount = holders.filter(
          (history) =>
            history.includes(key) &&
            Math.abs(history.indexOf(key) - history.indexOf('film:1')) <= CO_OCCURRENCE_WINDOW,
        ).length;
        const weight = pairCount / Math.sqrt(holders.length * listHolders(key).length);
        return pairCount >= 3 ? [[key, weight]] : [];
      });
      expect(computeWeights(histories, 'film:1')).toEqual(Object.fromEntries(expectedEntries));
    }),
  );
});
