import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  advanceReel,
  createReel,
  type Reel,
} from '../../../../apps/mobile/src/features/discover/roulette/reel.ts';
import { createFilmKeys, createTitle } from '../../core/discover/titles.ts';

const TITLES = createFilmKeys(1, 14).map((key) => createTitle(key));

function assertForAllSpins(assertSpin: (before: Reel, after: Reel, winnerKey: string) => void) {
  const winnersArbitrary = fc.array(fc.constantFrom(...TITLES), { minLength: 1 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10 }), winnersArbitrary, (titleCount, winners) => {
      let reel = createReel(TITLES.slice(0, titleCount));
      for (const winner of winners) {
        const nextReel = advanceReel(reel, winner);
        assertSpin(reel, nextReel, winner.id);
        reel = nextReel;
      }
    }),
  );
}

test('the reel lands on the winner', () => {
  assertForAllSpins((_before, { slots, position }, winnerKey) => {
    expect(slots[position % slots.length].id).toBe(winnerKey);
  });
});

test('the five posters in view stay the same when a spin starts', () => {
  assertForAllSpins((before, after) => {
    const listVisibleTitles = ({ slots }: Reel) =>
      [-2, -1, 0, 1, 2].map((offset) => slots.at((before.position + offset) % slots.length));
    expect(listVisibleTitles(after)).toEqual(listVisibleTitles(before));
  });
});
