import {
  getOffersRoute,
  getSeasonRoute,
  listCataloguePopularRoute,
  listCatalogueUpcomingRoute,
  listStreamingServicesRoute,
  searchTitlesRoute,
  type SearchType,
} from '@tracker/core/catalogue';
import { range, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import { startCatalogueServer, UNRETRIED_STATUS } from './catalogue-server.ts';

const server = await startCatalogueServer();
const { tmdb, openLibrary } = server;
const { api, token } = await server.createMember({ region: 'FR', time_zone: 'UTC' });

const searchTitles = (query: string, type?: SearchType) =>
  api.callRoute(searchTitlesRoute, { query: { query, type } });

async function getPath(url: string) {
  const response = await server.app.inject({ url, headers: { authorization: `Bearer ${token}` } });
  return { status: response.statusCode, body: response.json() };
}

describe('search', () => {
  test('All starts with the best match of each source', async () => {
    const { results, unavailable_types } = await searchTitles('dune');
    expect(results.slice(0, 2)).toMatchObject([
      { type: 'film', title: 'Dune', authors: [] },
      { id: SAMPLE_KEYS.duneBook, type: 'book', year: 1965, authors: ['Frank Herbert'] },
    ]);
    expect(unavailable_types).toEqual([]);
  });

  test('one type asks only its own source', async () => {
    const { results } = await searchTitles('dune', 'film');
    expect(uniq(results.map((title) => title.type))).toEqual(['film']);
    expect(openLibrary.requests).toEqual([]);
  });

  test('"It" finds the book', async () => {
    expect((await searchTitles('It', 'book')).results[0]?.id).toBe(SAMPLE_KEYS.itBook);
  });

  test('a 429 is retried before the member sees it', async () => {
    tmdb.failRequests(429, { count: 1 });
    expect((await searchTitles('dune', 'film')).results).not.toEqual([]);
  });

  test('with TMDB down, All gives books and names the missing types', async () => {
    tmdb.failRequests(UNRETRIED_STATUS);
    const { results, unavailable_types } = await searchTitles('dune');
    expect(results[0]?.id).toBe(SAMPLE_KEYS.duneBook);
    expect(unavailable_types).toEqual(['film', 'series']);
  });

  test('with Open Library hanging, All gives films, and the late reply is still cached', async () => {
    const releaseRequests = openLibrary.holdRequests();
    const { results, unavailable_types } = await searchTitles('dune');
    expect(results[0]?.type).toBe('film');
    expect(unavailable_types).toEqual(['book']);

    releaseRequests();
    expect((await searchTitles('dune')).unavailable_types).toEqual([]);
    expect(openLibrary.requests).toHaveLength(1);
  });

  test('with every source down, the reply is an error and not an empty list', async () => {
    tmdb.failRequests(UNRETRIED_STATUS);
    openLibrary.failRequests(UNRETRIED_STATUS);
    expect(await getPath('/catalogue/search?query=dune')).toEqual({
      status: 503,
      body: {
        error: { code: 'catalogue_unavailable', message: 'Catalogue unavailable, try again' },
      },
    });
  });

  test('past 60 uncached searches a minute, a member can make only cached ones', async () => {
    const member = await server.createMember();
    const searchFilms = (query: string) =>
      member.api.callRoute(searchTitlesRoute, { query: { query, type: 'film' } });
    for (const index of range(60)) await searchFilms(`unknown ${index}`);

    await expect(searchFilms('dune')).rejects.toMatchObject({ code: 'rate_limited' });
    const otherMemberResults = await searchTitles('dune', 'film');
    expect(await searchFilms('dune')).toEqual(otherMemberResults);
  });
});

test('popular titles alternate between the types', async () => {
  const { results } = await api.callRoute(listCataloguePopularRoute, { query: {} });
  expect(results.slice(0, 4).map((title) => title.type)).toEqual([
    'film',
    'series',
    'book',
    'film',
  ]);
});

test.each(['438631', 'film:438631'])('the path id %s opens the details', async (id) => {
  expect((await getPath(`/catalogue/film/${id}`)).body).toMatchObject({
    id: 'film:438631',
    title: 'Dune',
    year: 2021,
  });
});

test('a season lists its episodes', async () => {
  const { episodes } = await api.callRoute(getSeasonRoute, { params: { id: '1396', n: 1 } });
  expect(episodes).toHaveLength(7);
  expect(episodes[0]).toEqual({
    episode_number: 1,
    name: 'Episode 1',
    air_date: '2008-01-20',
    runtime: expect.any(Number),
  });
});

test("offers default to the profile's region", async () => {
  const params = { type: 'film', id: SAMPLE_KEYS.duneFilm1984 } as const;
  const getOffers = (region?: string) =>
    api.callRoute(getOffersRoute, { params, query: { region } });
  expect((await getOffers()).providers).toEqual([]);
  expect((await getOffers('us')).providers[0]).toMatchObject({
    provider_name: expect.any(String),
    logo_url: expect.stringMatching(/^https:\/\/image\.tmdb\.org\//),
  });
});

test("a region's services leave out those of other regions", async () => {
  const { services } = await api.callRoute(listStreamingServicesRoute, { query: { region: 'FR' } });
  const names = services.map((service) => service.provider_name);
  expect(names).toContain('Ciné Bobine');
  expect(names).not.toContain('Ridgeline');
});

test('upcoming lists the next 90 days in any of the genres, soonest first', async () => {
  server.setNow(Date.UTC(1901, 0, 1, 12));
  const releases = [
    ['Yesterday', '1900-12-31', ['SF']],
    ['Day 90', '1901-04-01', ['SF', 'Horror']],
    ['Day 91', '1901-04-02', ['SF']],
    ['Today', '1901-01-01', ['Horror']],
    ['Other genre', '1901-01-02', ['Comedy']],
  ] as const;
  releases.forEach(([title, release_date, genres], index) =>
    tmdb.addTitle({ id: `film:${index + 1}`, title, release_date, genres: [...genres] }),
  );
  const { results } = await api.callRoute(listCatalogueUpcomingRoute, {
    query: { genres: 'SF,Horror' },
  });
  expect(results.map(({ title }) => title)).toEqual(['Today', 'Day 90']);
});

test("a region's upcoming dates stay out of the titles that all regions share", async () => {
  server.setNow(Date.UTC(1901, 0, 1, 12));
  const { id } = tmdb.addTitle({
    id: 'film:61',
    title: 'Reissue',
    release_date: '1901-01-05',
    genres: ['War'],
  });
  const { results } = await api.callRoute(listCatalogueUpcomingRoute, { query: { genres: 'War' } });
  expect(results).toMatchObject([{ id }]);
  expect(
    await server.db.selectFrom('titles').select('key').where('key', '=', id).execute(),
  ).toEqual([]);
});

test.each([
  ['search?query=dune&type=', 'search?query=dune'],
  ['search?query=dune&type=all', 'search?query=dune'],
  ['search?query=dune&type=Film', 'search?query=dune&type=film'],
  ['series/series:1396/season/1', 'series/1396/season/1'],
  ['film/438631/providers?region=', 'film/438631/providers?region=FR'],
  ['upcoming?genres=', 'upcoming'],
  ['upcoming?genres=sf,%20DRAMA,', 'upcoming?genres=SF,Drama'],
  ['upcoming?genres=Science%20Fiction', 'upcoming?genres=SF'],
])('%s is read as %s', async (path, canonicalPath) => {
  const { body } = await getPath(`/catalogue/${canonicalPath}`);
  expect(await getPath(`/catalogue/${path}`)).toEqual({ status: 200, body });
});

test.each(['/catalogue/film/7', '/catalogue/book/abc', '/catalogue/series/1396/season/99'])(
  '%s is not found',
  async (path) => {
    expect(await getPath(path)).toMatchObject({
      status: 404,
      body: { error: { code: 'not_found' } },
    });
  },
);

test.each([
  ['/catalogue/search?query=%20d%20', 'query'],
  ['/catalogue/search?query=du%00ne', 'query'],
  ['/catalogue/search?query=dune&type=person', 'type'],
  ['/catalogue/film/99999999999', 'id'],
  ['/catalogue/film/series:1396', 'id'],
  ['/catalogue/book/a%2Fb', 'id'],
  ['/catalogue/series/1396/season/-1', 'n'],
  ['/catalogue/series/1396/season/1e99', 'n'],
  ['/catalogue/book/OL1W/providers', 'type'],
  ['/catalogue/film/1/providers?region=France', 'region'],
  ['/catalogue/upcoming?genres=SF,Opera', 'genres.1'],
])('%s is refused, naming %s', async (path, field) => {
  expect(await getPath(path)).toMatchObject({ status: 400, body: { error: { field } } });
});
