import { addDays } from '@tracker/core/common';
import {
  createSoloPool,
  drawCandidate,
  filterPool,
  findShortageCauses,
  rouletteFiltersSchema,
  sampleReel,
  type PoolTitle,
  type RouletteFilters,
} from '@tracker/core/discover';
import { countBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createFilmKeys, createTitle, listKeys, TODAY } from './titles.ts';

const randomValueArbitrary = fc.nat(2 ** 30 - 1).map((integer) => integer / 2 ** 30);

function createSuggestion(title: PoolTitle, score = 0.5) {
  return { title, score, reason: { kind: 'genre' as const, genre: null, friend_names: [] } };
}

function createFilms(count: number) {
  return createFilmKeys(1, count).map((key) => createTitle(key, { runtime_min: 120 }));
}

describe('the pool', () => {
  test('holds the watchlist and the top 30 suggestions', () => {
    const suggestions = createFilms(35).map((title) => createSuggestion(title));
    const pool = createSoloPool([createTitle('series:1')], suggestions, TODAY);
    expect(listKeys(pool)).toEqual(['series:1', ...createFilmKeys(1, 30)]);
  });

  test.each([
    ['excludes a book', createTitle('book:OL1W'), 0],
    ['includes a film released today', createTitle('film:1', { release_date: TODAY }), 1],
    [
      'excludes a film released tomorrow',
      createTitle('film:1', { release_date: addDays(TODAY, 1) }),
      0,
    ],
    ['excludes an undated film', createTitle('film:1', { release_date: null }), 0],
    [
      'includes an undated film of a past year',
      createTitle('film:1', { release_date: null, year: 1950 }),
      1,
    ],
  ])('%s', (_name, title, expectedCount) => {
    expect(createSoloPool([title], [], TODAY)).toHaveLength(expectedCount);
  });

  test.each([
    [4, 4],
    [45, 10],
  ])('of %i titles fills a reel of %i distinct posters', (titleCount, expectedCount) => {
    const reel = sampleReel(createSoloPool(createFilms(titleCount), [], TODAY));
    expect(new Set(listKeys(reel)).size).toBe(expectedCount);
  });
});

test('seeded draws match the weights: 1 for the watchlist, and the score for a suggestion', () => {
  const [watchlisted, strong, weak] = createFilms(3);
  const suggestions = [createSuggestion(strong, 0.8), createSuggestion(weak, 0.2)];
  const pool = createSoloPool([watchlisted], suggestions, TODAY);
  const randomValues = fc.sample(randomValueArbitrary, {
    numRuns: 20_000,
    seed: 7,
    unbiased: true,
  });
  const counts = countBy(randomValues, (value) => drawCandidate(pool, value).title.id);

  const expectedShares = { 'film:1': 0.5, 'film:2': 0.4, 'film:3': 0.1 };
  for (const [titleKey, expectedShare] of Object.entries(expectedShares)) {
    expect(Math.abs(counts[titleKey] / randomValues.length - expectedShare)).toBeLessThan(0.012);
  }
});

test('no pick breaks a filter or an exclusion', () => {
  const factsArbitrary = fc.record({
    type: fc.constantFrom('film', 'series', 'book'),
    runtime: fc.constantFrom(null, 30, 90, 91),
    daysToRelease: fc.constantFrom(-400, -1, 0, 1),
    isOnWatchlist: fc.boolean(),
    isAvailable: fc.boolean(),
    isRecentlySpun: fc.boolean(),
  });
  const filtersArbitrary = fc.record<RouletteFilters>({
    type: fc.constantFrom('any', 'film', 'series'),
    max_runtime_min: fc.constantFrom(null, 30, 90),
    is_available_only: fc.boolean(),
    includes_recent_spins: fc.boolean(),
  });
  const libraryArbitrary = fc.array(factsArbitrary, { minLength: 20, maxLength: 60 });
  fc.assert(
    fc.property(
      libraryArbitrary,
      filtersArbitrary,
      randomValueArbitrary,
      (library, filters, value) => {
        const items = library.map((facts, index) => ({
          ...facts,
          title: createTitle(`${facts.type}:${index + 1}`, {
            runtime_min: facts.runtime,
            release_date: addDays(TODAY, facts.daysToRelease),
          }),
        }));
        const pool = createSoloPool(
          items.filter((item) => item.isOnWatchlist).map(({ title }) => title),
          items.filter((item) => !item.isOnWatchlist).map(({ title }) => createSuggestion(title)),
          TODAY,
        );
        const candidates = filterPool(pool, filters, {
          recentSpinKeys: new Set(listKeys(items.filter((item) => item.isRecentlySpun))),
          availableKeys: new Set(listKeys(items.filter((item) => item.isAvailable))),
        });
        fc.pre(candidates.length > 0);

        const pickedTitle = drawCandidate(candidates, value).title;
        const [pick] = items.filter((item) => item.title === pickedTitle);
        expect(filters.type === 'any' ? ['film', 'series'] : [filters.type]).toContain(pick.type);
        expect(pick.daysToRelease).toBeLessThanOrEqual(0);
        expect(pick.runtime ?? Infinity).toBeLessThanOrEqual(filters.max_runtime_min ?? Infinity);
        expect(pick.isAvailable || !filters.is_available_only).toBe(true);
        expect(!pick.isRecentlySpun || filters.includes_recent_spins).toBe(true);
      },
    ),
    { numRuns: 500 },
  );
});

describe('a shortage', () => {
  function findCauses(
    titleCount: number,
    filters: Partial<RouletteFilters>,
    spunKeys: string[] = [],
  ) {
    return findShortageCauses(
      createSoloPool(createFilms(titleCount), [], TODAY),
      rouletteFiltersSchema.parse(filters),
      { recentSpinKeys: new Set(spunKeys), availableKeys: new Set() },
    );
  }

  test('does not occur with three titles', () => {
    expect(findCauses(3, {})).toBeNull();
  });

  test('has no cause to lift when the unfiltered pool has two titles', () => {
    expect(findCauses(2, { type: 'series' })).toEqual([]);
  });

  test('names only the constraint whose lifting ends it', () => {
    expect(findCauses(4, { max_runtime_min: 90 }, ['film:1'])).toEqual(['runtime']);
  });

  test('names every excluding constraint when lifting one is not enough', () => {
    const filters = { type: 'film', is_available_only: true } as const;
    expect(findCauses(3, filters, ['film:1'])).toEqual(['availability', 'recent_spins']);
  });
});
