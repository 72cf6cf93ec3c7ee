import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createTmdbProvider } from '../../../../apps/server/src/features/catalogue/sources/tmdb.ts';
import {
  startCatalogueAdapters,
  UNLIMITED_RATE_BUDGET,
} from '../../../support/catalogue-adapters.ts';

const source = await startCatalogueAdapters();
const { tmdb } = source;
afterAll(() => source.stop());
beforeEach(() => source.reset());

const FILM = { id: 1, title: 'Dune', release_date: '2021-09-15' };
const SERIES = { id: 1, name: 'Dark', first_air_date: '2017-12-01' };
const API_KEY = '0123456789abcdef0123456789abcdef';

function searchFilms(rows: unknown[]) {
  source.setBody('/search/movie', { results: rows });
  return tmdb.searchTitles({ query: 'dune', type: 'film' }, 'live');
}

function searchSeries(rows: unknown[], year?: number) {
  source.setBody('/search/tv', { results: rows });
  return tmdb.searchTitles({ query: 'dark', type: 'series', year }, 'live');
}

describe('credentials', () => {
  test('a read token is sent as a Bearer token', async () => {
    await searchFilms([]);
    expect(source.requests[0]?.headers.authorization).toBe('Bearer read-token');
    expect(source.requests[0]?.query).not.toHaveProperty('api_key');
  });

  test('a short key is sent as api_key', async () => {
    const options = { baseUrl: source.url, rateBudget: UNLIMITED_RATE_BUDGET, token: API_KEY };
    await createTmdbProvider(options).getTitleDetails('film:1', 'live');
    expect(source.requests[0]?.query.api_key).toBe(API_KEY);
    expect(source.requests[0]?.headers).not.toHaveProperty('authorization');
  });
});

describe('search', () => {
  test('a film and a series with the same id have different keys', async () => {
    expect(await searchFilms([FILM])).toMatchObject([{ id: 'film:1', title: 'Dune', year: 2021 }]);
    expect(await searchSeries([SERIES])).toMatchObject([
      { id: 'series:1', title: 'Dark', year: 2017 },
    ]);
  });

  test('reserved characters in a query reach TMDB unchanged', async () => {
    const query = 'Romeo + Juliet & 100% #1?';
    source.setBody('/search/movie', { results: [] });
    await tmdb.searchTitles({ query, type: 'film', year: 1996 }, 'live');
    expect(source.getQuery('/search/movie')).toEqual({
      query,
      primary_release_year: '1996',
      include_adult: 'false',
    });
  });

  test('a series is narrowed by the year of its first episode', async () => {
    await searchSeries([], 2017);
    expect(source.getQuery('/search/tv')).toMatchObject({ first_air_date_year: '2017' });
  });

  test.each(['', null, undefined, '2021-02-30'])('the date %j is unknown', async (date) => {
    const titles = await searchFilms([{ ...FILM, release_date: date }]);
    expect(titles).toMatchObject([{ year: null, release_date: null }]);
  });

  test('a poster path becomes a URL, and a null path stays null', async () => {
    const titles = await searchFilms([
      { ...FILM, poster_path: '/a.jpg' },
      { ...FILM, id: 2, poster_path: null },
    ]);
    expect(titles.map((title) => title.poster_url)).toEqual([
      'https://image.tmdb.org/t/p/w342/a.jpg',
      null,
    ]);
  });

  test('invalid rows and people are dropped from a list', async () => {
    const person = { id: 3, media_type: 'person', name: 'Frank Herbert' };
    expect(await searchFilms([null, { id: 2 }, person, FILM])).toMatchObject([{ id: 'film:1' }]);
  });

  test('adult titles are dropped from a list', async () => {
    expect(await searchFilms([{ ...FILM, adult: true }])).toEqual([]);
  });

  test('a merged series genre maps to both halves', async () => {
    const [series] = await searchSeries([{ ...SERIES, genre_ids: [10759, 10765, 10768, 10767] }]);
    expect(series?.genres).toEqual(['Action', 'Adventure', 'SF', 'Fantasy', 'War', 'Politics']);
  });
});

describe('film details', () => {
  test('genres, runtime and the IMDb id are read', async () => {
    const genres = [{ id: 878, name: 'Science Fiction' }];
    source.setBody('/movie/1', { ...FILM, genres, runtime: 155, imdb_id: 'tt1160419' });
    expect(await tmdb.getTitleDetails('film:1', 'live')).toMatchObject({
      genres: ['SF'],
      runtime_min: 155,
      imdb_id: 'tt1160419',
    });
  });

  test('a runtime of 0 is unknown', async () => {
    source.setBody('/movie/1', { ...FILM, runtime: 0 });
    expect(await tmdb.getTitleDetails('film:1', 'live')).toMatchObject({ runtime_min: null });
  });

  test('an adult film is not found', async () => {
    source.setBody('/movie/1', { ...FILM, adult: true });
    expect(await tmdb.getTitleDetails('film:1', 'live')).toBeNull();
  });
});

describe('offers', () => {
  function createService(id: number, priority = id) {
    return { provider_id: id, provider_name: `Service ${id}`, display_priority: priority };
  }

  async function listOffers(results: object) {
    source.setBody('/tv/1/watch/providers', { results });
    const { providers } = await tmdb.getOffers('series:1', 'FR', 'live');
    return providers.map((offer) => `${offer.kind} ${offer.provider_id}`);
  }

  test('a region that is absent has no offers', async () => {
    expect(await listOffers({ US: { flatrate: [createService(1)] } })).toEqual([]);
  });

  test('a service is listed under each kind of offer', async () => {
    const offers = await listOffers({ FR: { rent: [createService(1)], buy: [createService(1)] } });
    expect(offers).toEqual(['rent 1', 'buy 1']);
  });

  test('offers with advertising are free, and listed once', async () => {
    const region = { free: [createService(1)], ads: [createService(1), createService(2)] };
    expect(await listOffers({ FR: region })).toEqual(['free 1', 'free 2']);
  });

  test('offers follow their display priority', async () => {
    const offers = await listOffers({
      FR: { flatrate: [createService(1, 20), createService(2, 3)] },
    });
    expect(offers).toEqual(['subscription 2', 'subscription 1']);
  });

  test("a region's film and series services merge in that region's order", async () => {
    const regionalService = { ...createService(2), display_priorities: { FR: 0 } };
    source.setBody('/watch/providers/movie', { results: [createService(1)] });
    source.setBody('/watch/providers/tv', { results: [createService(1), regionalService] });
    const services = await tmdb.listStreamingServices('FR', 'live');
    expect(services.map((service) => service.provider_id)).toEqual([2, 1]);
  });
});

describe('discover', () => {
  const dateRange = { region: 'FR', startDate: '2030-01-01', endDate: '2030-04-01' };

  beforeEach(() => {
    source.setBody('/discover/movie', { results: [FILM] });
    source.setBody('/discover/tv', { results: [SERIES] });
  });

  test("upcoming films are selected by the region's release dates", async () => {
    await tmdb.listUpcomingTitles({ ...dateRange, genre: 'SF' }, 'live');
    expect(source.getQuery('/discover/movie')).toMatchObject({
      region: 'FR',
      'release_date.gte': '2030-01-01',
      'release_date.lte': '2030-04-01',
      with_release_type: '3|2|4',
      with_genres: '878',
    });
  });

  test('upcoming series are selected by their first air date', async () => {
    await tmdb.listUpcomingTitles({ ...dateRange, genre: 'SF' }, 'live');
    expect(source.getQuery('/discover/tv')).toMatchObject({
      'first_air_date.gte': '2030-01-01',
      'first_air_date.lte': '2030-04-01',
      with_genres: '10765',
    });
  });

  test('a genre that series lack skips the series request', async () => {
    await tmdb.listUpcomingTitles({ ...dateRange, genre: 'Horror' }, 'live');
    expect(source.listPaths()).toEqual(['/discover/movie']);
  });

  test('the ids of one genre are joined with a pipe', async () => {
    await tmdb.listPopularTitles({ type: 'series', genre: 'Family' }, 'live');
    expect(source.getQuery('/discover/tv')?.with_genres).toBe('10751|10762');
  });
});

describe('external ids', () => {
  test('empty result arrays mean no match', async () => {
    source.setBody('/find/tt1', { movie_results: [], tv_results: [] });
    expect(await tmdb.findTitle({ source: 'imdb', id: 'tt1' }, 'live')).toBeNull();
  });

  test('a TVDB id finds the series, and not a film with the same number', async () => {
    source.setBody('/find/7', { movie_results: [FILM], tv_results: [SERIES] });
    expect(await tmdb.findTitle({ source: 'tvdb', id: '7' }, 'live')).toMatchObject({
      id: 'series:1',
    });
    expect(source.getQuery('/find/7')).toEqual({ external_source: 'tvdb_id' });
  });

  test("an episode's id gives its series, season and number", async () => {
    const episode = { id: 99, show_id: 1, season_number: 2, episode_number: 4 };
    source.setBody('/find/tt2', {
      movie_results: [],
      tv_results: [],
      tv_episode_results: [episode],
    });
    expect(await tmdb.findEpisode({ source: 'imdb', id: 'tt2' }, 'live')).toEqual({
      title_key: 'series:1',
      season: 2,
      episode: 4,
    });
  });
});
