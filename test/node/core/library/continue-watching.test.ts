import { listContinueWatching, markEpisode, setStatus } from '@tracker/core/library';
import { expect, test } from 'vitest';
import { AIRED, createSeries, createTestLibrary, createTitle, TOMORROW } from './test-library.ts';

const series = createSeries({ 1: [AIRED, AIRED] });
const firstEpisode = { season: 1, episode: 1 };

test('lists the most recently watched series first', () => {
  const laterSeries = createSeries({ 1: [AIRED, AIRED] }, 'series:2');
  const library = createTestLibrary();
  library.runAction(series, markEpisode, firstEpisode);
  library.runAction(laterSeries, markEpisode, firstEpisode);
  const entries = listContinueWatching([series, laterSeries].map(library.getEntry));
  expect(entries.map(({ title }) => title.id)).toEqual([laterSeries.id, series.id]);
});

test.each(['watchlist', 'done', 'paused', 'dropped'] as const)(
  'leaves out a %s series',
  (status) => {
    const library = createTestLibrary();
    library.runAction(series, markEpisode, firstEpisode);
    library.runAction(series, setStatus, status);
    expect(listContinueWatching([library.getEntry(series)])).toEqual([]);
  },
);

test.each([createTitle('film:1'), createSeries({ 1: [TOMORROW] })])(
  'leaves out a $type in progress without an aired episode',
  (title) => {
    const library = createTestLibrary();
    library.runAction(title, setStatus, 'in_progress');
    expect(listContinueWatching([library.getEntry(title)])).toEqual([]);
  },
);
