import { createEntryPatch } from '@tracker/core/library';
import type { DemoSeed } from './context.ts';
import { createStatusEvent } from './events.ts';
import { replayHistory, type HistoryEvent } from './history.ts';

function createRewatchEvent(name: string, daysAgo: number, note: string): HistoryEvent {
  return {
    type: 'film',
    name,
    daysAgo,
    action(context) {
      const { today, stamp } = context;
      const viewing = { viewed_on: today, rating: null, note };
      return createEntryPatch(context, { viewings: { [today]: { value: viewing, stamp } } });
    },
  };
}

function createReadingEvent(name: string, daysAgo: number, page: number): HistoryEvent {
  return {
    type: 'book',
    name,
    daysAgo,
    action: (context) =>
      createEntryPatch(context, {
        reading_progress: { value: { unit: 'page', amount: page }, stamp: context.stamp },
      }),
  };
}

/** Rewatches with notes, and two books being read. */
export const diarySeed: DemoSeed = {
  name: 'diary',
  run: (context, demo) =>
    replayHistory(context, demo, [
      createRewatchEvent('Spirited Away', 210, 'Open-air screening, with subtitles this time.'),
      createRewatchEvent('Arrival', 84, 'A different film once you know.'),
      createRewatchEvent('Dune', 4, 'A refresher before part two.'),
      createStatusEvent('book', 'Sapiens', 50, 'in_progress'),
      createReadingEvent('Sapiens', 11, 120),
      createStatusEvent('book', 'Neuromancer', 4, 'in_progress'),
      createReadingEvent('Neuromancer', 1, 168),
    ]),
};
