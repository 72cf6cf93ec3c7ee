import { DAY_MS } from '@tracker/core/common';
import {
  findUpcomingEpisode,
  getCurrentSeason,
  markEpisode,
  markEpisodesUpTo,
  markSeason,
  setStatus,
} from '@tracker/core/library';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  AIRED,
  createSeries,
  createTestLibrary,
  createTitle,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from './test-library.ts';

const series = createSeries({ 0: [AIRED, AIRED], 1: [AIRED, null, AIRED], 2: [TODAY, TOMORROW] });

describe('next episode', () => {
  test('is the lowest unmarked regular episode, even before a marked one', () => {
    const library = createTestLibrary();
    library.runAction(series, markEpisode, { season: 1, episode: 3 });
    expect(library.getEntry(series).progress?.nextEpisode).toEqual({ season: 1, episode: 1 });
  });

  test('skips an undated episode, and includes one that airs today', () => {
    const library = createTestLibrary();
    library.runAction(series, markSeason, 1);
    expect(library.getEntry(series).progress?.nextEpisode).toEqual({ season: 2, episode: 1 });
  });

  test('is null when only specials and unaired episodes remain', () => {
    const library = createTestLibrary();
    library.runAction(series, setStatus, 'done');
    expect(library.getEntry(series).progress?.nextEpisode).toBeNull();
  });

  test('marking it repeatedly visits each aired regular episode once', () => {
    const airDates = fc.array(fc.constantFrom(AIRED, TODAY, TOMORROW, null), { maxLength: 6 });
    fc.assert(
      fc.property(airDates, airDates, airDates, (specials, firstSeason, secondSeason) => {
        const title = createSeries({ 0: specials, 1: firstSeason, 2: secondSeason });
        const airedCount = [...firstSeason, ...secondSeason].filter(
          (date) => date === AIRED || date === TODAY,
        ).length;
        const library = createTestLibrary();
        for (let markCount = 0; markCount < airedCount; markCount++) {
          const nextEpisode = library.getEntry(title).progress?.nextEpisode;
          if (!nextEpisode) throw new Error(`nextEpisode is null after ${markCount} marks`);
          library.runAction(title, markEpisode, nextEpisode);
        }
        expect(library.getEntry(title).progress).toMatchObject({
          markedCount: airedCount,
          nextEpisode: null,
        });
      }),
    );
  });
});

describe('progress', () => {
  test('is marked over aired episodes, rounded down', () => {
    const library = createTestLibrary();
    library.runAction(series, markSeason, 1);
    expect(library.getEntry(series).progress).toMatchObject({
      markedCount: 2,
      airedCount: 3,
      percent: 66,
    });
  });

  test('does not count specials', () => {
    const library = createTestLibrary();
    library.runAction(series, markSeason, 0);
    expect(library.getEntry(series).progress?.percent).toBe(0);
  });

  test('is 0 when nothing has aired', () => {
    expect(createTestLibrary().getEntry(createSeries({ 1: [TOMORROW] })).progress?.percent).toBe(0);
  });

  test('keeps and does not count a mark whose episode left the catalogue', () => {
    const library = createTestLibrary();
    library.runAction(series, markSeason, 2);
    const shortenedSeries = createSeries({ 1: [AIRED, AIRED] });
    library.runAction(shortenedSeries, markEpisode, { season: 1, episode: 1 });
    expect(library.listMarkedKeys(shortenedSeries)).toEqual(['1:1', '2:1']);
    expect(library.getEntry(shortenedSeries).progress?.percent).toBe(50);
  });
});

describe('bulk marks', () => {
  test('marking a season touches its aired episodes only', () => {
    const library = createTestLibrary();
    library.runAction(series, markSeason, 2);
    expect(library.listMarkedKeys(series)).toEqual(['2:1']);
  });

  test('marking up to an episode covers aired episodes of earlier regular seasons', () => {
    const library = createTestLibrary();
    library.runAction(series, markEpisodesUpTo, { season: 2, episode: 2 });
    expect(library.listMarkedKeys(series)).toEqual(['1:1', '1:3', '2:1']);
  });

  test('marking up to an episode stops at that episode', () => {
    const library = createTestLibrary();
    library.runAction(series, markEpisodesUpTo, { season: 1, episode: 1 });
    expect(library.listMarkedKeys(series)).toEqual(['1:1']);
  });

  test('marking up to a special covers specials only', () => {
    const library = createTestLibrary();
    library.runAction(series, markEpisodesUpTo, { season: 0, episode: 2 });
    expect(library.listMarkedKeys(series)).toEqual(['0:1', '0:2']);
  });

  test('earlier watch dates are kept', () => {
    const library = createTestLibrary();
    library.runAction(series, markEpisode, { season: 1, episode: 1 });
    library.advanceTime(DAY_MS);
    library.runAction(series, markSeason, 1);
    expect(library.getRecord(series).marks).toMatchObject({
      '1:1': { value: TODAY },
      '1:3': { value: TOMORROW },
    });
  });
});

describe('seasons', () => {
  test('the current season is that of the next episode', () => {
    const library = createTestLibrary();
    library.runAction(series, markSeason, 2);
    expect(getCurrentSeason(library.getRecord(series), series.schedule, TODAY)).toBe(1);
  });

  test('the current season of a finished series is its last', () => {
    const endedSeries = createSeries({ 1: [AIRED], 2: [AIRED] });
    const library = createTestLibrary();
    library.runAction(endedSeries, setStatus, 'done');
    expect(getCurrentSeason(library.getRecord(endedSeries), endedSeries.schedule, TODAY)).toBe(2);
  });

  test('the upcoming episode is the first dated regular one after today', () => {
    const { schedule } = createSeries({ 0: [TOMORROW], 1: [TODAY, null, TOMORROW] });
    expect(findUpcomingEpisode(schedule, TODAY)).toEqual({
      season: 1,
      episode: 3,
      airDate: TOMORROW,
    });
  });
});

// At 10:30 UTC these zones are on three different dates.
describe.each([
  {
    offset: 'UTC-11',
    timeZone: 'Pacific/Pago_Pago',
    localDate: YESTERDAY,
    airedCount: 1,
    status: 'done',
    nextEpisode: null,
  },
  {
    offset: 'UTC',
    timeZone: 'UTC',
    localDate: TODAY,
    airedCount: 2,
    status: 'done',
    nextEpisode: null,
  },
  {
    offset: 'UTC+14',
    timeZone: 'Pacific/Kiritimati',
    localDate: TOMORROW,
    airedCount: 3,
    status: 'in_progress',
    nextEpisode: { season: 1, episode: 3 },
  },
])('in $offset', ({ timeZone, localDate, airedCount, status, nextEpisode }) => {
  const dailySeries = createSeries({ 1: [YESTERDAY, TODAY, TOMORROW] });

  test('episodes count as aired by the local date', () => {
    expect(createTestLibrary(timeZone).getEntry(dailySeries).progress?.airedCount).toBe(airedCount);
  });

  test('Done marks the episodes aired by the local date', () => {
    const library = createTestLibrary(timeZone);
    library.runAction(dailySeries, setStatus, 'done');
    expect(library.listMarkedKeys(dailySeries)).toHaveLength(airedCount);
  });

  test('status and next episode follow the local date', () => {
    const library = createTestLibrary(timeZone);
    library.runAction(dailySeries, markEpisodesUpTo, { season: 1, episode: 2 });
    expect(library.getEntry(dailySeries)).toMatchObject({ status, progress: { nextEpisode } });
  });

  test('a mark carries the local date', () => {
    const library = createTestLibrary(timeZone);
    library.runAction(dailySeries, markEpisode, { season: 1, episode: 1 });
    expect(library.getRecord(dailySeries).marks?.['1:1']?.value).toBe(localDate);
  });

  test('finishing a film logs the local date', () => {
    const film = createTitle('film:1');
    const library = createTestLibrary(timeZone);
    library.runAction(film, setStatus, 'done');
    expect(Object.values(library.getRecord(film).viewings ?? {})).toMatchObject([
      { value: { viewed_on: localDate } },
    ]);
  });
});
