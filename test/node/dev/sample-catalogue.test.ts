import { getSourceId, OFFER_KINDS, titleDetailsSchema } from '@tracker/core/catalogue';
import { listAiredRegularEpisodes } from '@tracker/core/library';
import { describe, expect, test } from 'vitest';
import { loadSampleCatalogue, SAMPLE_KEYS } from '../../../dev/sample-catalogue/index.ts';
import { createSampleProvider } from '../../../dev/sample-catalogue/provider.ts';

const TODAY = '2030-03-01';
const dataSet = loadSampleCatalogue(TODAY);
const provider = createSampleProvider(dataSet);

function getSchedule(titleKey: string) {
  return dataSet.titles.find(({ id }) => id === titleKey)?.schedule ?? [];
}

describe('sample catalogue', () => {
  test('every title satisfies the details schema', () => {
    expect(dataSet.titles.filter((title) => !titleDetailsSchema.safeParse(title).success)).toEqual(
      [],
    );
  });

  test('title keys are unique', () => {
    expect(new Set(dataSet.titles.map(({ id }) => id)).size).toBe(dataSet.titles.length);
  });

  test('holds every title that SAMPLE_KEYS names', () => {
    const titleKeys = dataSet.titles.map(({ id }) => id);
    expect(titleKeys).toEqual(expect.arrayContaining(Object.values(SAMPLE_KEYS)));
  });

  test("no title dated from today has an id in TMDB's range", () => {
    const laterTitles = loadSampleCatalogue('2031-03-01').titles;
    const sourceIds = dataSet.titles
      .filter((title, index) => title.release_date !== laterTitles[index]?.release_date)
      .map(({ id }) => Number(getSourceId(id)));
    expect(sourceIds).not.toEqual([]);
    expect(Math.min(...sourceIds)).toBeGreaterThan(2 ** 31);
  });

  test('the airing series is partway through its second season', () => {
    const airedEpisodes = listAiredRegularEpisodes(getSchedule(SAMPLE_KEYS.airingSeries), TODAY);
    expect(airedEpisodes.at(-1)).toEqual({ season: 2, episode: 4 });
  });

  test('the long series numbers its 1,100 episodes across seasons', () => {
    const airedEpisodes = listAiredRegularEpisodes(getSchedule(SAMPLE_KEYS.longSeries), TODAY);
    const expectedNumbers = Array.from({ length: 1100 }, (_, index) => index + 1);
    expect(airedEpisodes.map(({ episode }) => episode)).toEqual(expectedNumbers);
  });
});

describe('sample provider', () => {
  test.each([
    [{ query: 'dune', type: 'film' }, SAMPLE_KEYS.duneFilm],
    [{ query: 'dune', type: 'film', year: 1984 }, SAMPLE_KEYS.duneFilm1984],
    [{ query: 'amelie', type: 'film' }, SAMPLE_KEYS.accentedFilm],
    [{ query: 'It', type: 'book' }, SAMPLE_KEYS.itBook],
    [{ query: 'herbert', type: 'book' }, SAMPLE_KEYS.duneBook],
  ] as const)('the first result for %j is %s', async (search, expectedKey) => {
    const [firstResult] = await provider.searchTitles(search, 'live');
    expect(firstResult?.id).toBe(expectedKey);
  });

  test.each([
    [{ source: 'imdb', id: 'tt1160419' }, SAMPLE_KEYS.duneFilm],
    [{ source: 'tvdb', id: '81189' }, SAMPLE_KEYS.breakingBad],
    [{ source: 'isbn', id: '9780340839935' }, SAMPLE_KEYS.duneBook],
  ] as const)('resolves %j to %s', async (externalId, expectedKey) => {
    expect((await provider.findTitle(externalId, 'live'))?.id).toBe(expectedKey);
  });

  test.each(['FR', 'GB', 'US'])('Dune has every kind of offer in %s', async (region) => {
    const { providers } = await provider.getOffers(SAMPLE_KEYS.duneFilm, region, 'live');
    expect(new Set(providers.map(({ kind }) => kind))).toEqual(new Set(OFFER_KINDS));
  });

  test('other regions have no offers', async () => {
    expect((await provider.getOffers(SAMPLE_KEYS.duneFilm, 'JP', 'live')).providers).toEqual([]);
  });

  test('upcoming titles are filtered by genre and date range', async () => {
    const filter = { genre: 'SF', region: 'FR', startDate: TODAY, endDate: '2030-03-15' } as const;
    expect(await provider.listUpcomingTitles(filter, 'live')).toMatchObject([
      { id: SAMPLE_KEYS.upcomingFilm, release_date: '2030-03-13' },
    ]);
  });
});
