import { countBy } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { convertTmdbGenres } from '../../apps/server/src/features/catalogue/sources/tmdb-genres.ts';
import { startCatalogueAdapters } from '../support/catalogue-adapters.ts';
import { readRecording } from './reference-path.ts';

const source = await startCatalogueAdapters();
const { tmdb, openLibrary } = source;
afterAll(() => source.stop());
beforeEach(() => source.reset());

function serveRecording(path: string, name: string, status = 200) {
  source.setReply(path, { status, body: readRecording(name) });
}

describe('TMDB', () => {
  test('film search', async () => {
    serveRecording('/search/movie', 'tmdb/search-movie');
    const titles = await tmdb.searchTitles({ query: 'game of thrones', type: 'film' }, 'live');
    expect(titles).toHaveLength(8);
    expect(titles[0]).toMatchObject({
      id: 'film:591278',
      title: 'Game of Thrones: The Last Watch',
      year: 2019,
      genres: ['Documentary'],
      poster_url: 'https://image.tmdb.org/t/p/w342/tVyKpOYDtKzs4SOYCbZn4YNFWHI.jpg',
    });
    expect(titles.find(({ id }) => id === 'film:1020649')).toMatchObject({
      year: null,
      release_date: null,
    });
  });

  test('regional releases skip premieres, re-releases and discs', async () => {
    serveRecording('/movie/550/release_dates', 'tmdb/movie-release-dates');
    const releases = await tmdb.listRegionalReleases('film:550', 'live');
    expect(releases.filter(({ region }) => ['AE', 'FR', 'US'].includes(region))).toEqual([
      { region: 'FR', release_date: '1999-11-10' },
      { region: 'US', release_date: '1999-10-15' },
    ]);
  });

  test('series search', async () => {
    serveRecording('/search/tv', 'tmdb/search-tv');
    const titles = await tmdb.searchTitles({ query: 'game of thrones', type: 'series' }, 'live');
    expect(titles).toHaveLength(4);
    expect(titles[0]).toMatchObject({
      id: 'series:1399',
      title: 'Game of Thrones',
      year: 2011,
      genres: ['SF', 'Fantasy', 'Drama', 'Action', 'Adventure'],
    });
    expect(titles[3]).toMatchObject({ id: 'series:224372', year: null, poster_url: null });
  });

  test('film details', async () => {
    serveRecording('/movie/550', 'tmdb/movie-details');
    expect(await tmdb.getTitleDetails('film:550', 'live')).toMatchObject({
      id: 'film:550',
      title: 'Fight Club',
      release_date: '1999-10-15',
      runtime_min: 139,
      genres: ['Drama'],
      imdb_id: 'tt0137523',
      synopsis: expect.stringMatching(/^A ticking-time-bomb insomniac/),
      backdrop_url: 'https://image.tmdb.org/t/p/w1280/hZkgoQYus5vegHoetLkCJzb17zJ.jpg',
    });
  });

  test('sparse film details', async () => {
    serveRecording('/movie/1236474', 'tmdb/movie-details-sparse');
    expect(await tmdb.getTitleDetails('film:1236474', 'live')).toMatchObject({
      title: 'Better Than Me',
      year: null,
      release_date: null,
      runtime_min: null,
      synopsis: null,
      poster_url: null,
      imdb_id: null,
      genres: [],
    });
  });

  test('series details without episode_run_time', async () => {
    serveRecording('/tv/1399', 'tmdb/tv-details');
    serveRecording('/tv/1399/season/1', 'tmdb/tv-season');
    const details = await tmdb.getTitleDetails('series:1399', 'live');
    expect(details).toMatchObject({
      title: 'Game of Thrones',
      year: 2011,
      runtime_min: 80,
      schedule: [{ season: 1 }],
    });
    expect(details?.schedule[0]?.episodes.at(-1)).toEqual([10, '2011-06-19']);
    expect(source.listPaths().filter((path) => path.includes('/season/'))).toHaveLength(9);
  });

  test('series details with external ids', async () => {
    serveRecording('/tv/4607', 'tmdb/tv-details-external-ids');
    expect(await tmdb.getTitleDetails('series:4607', 'live')).toMatchObject({
      title: 'Lost',
      runtime_min: 45,
      imdb_id: 'tt0411008',
      tvdb_id: 73739,
      genres: ['Action', 'Adventure', 'Mystery'],
    });
  });

  test('a season', async () => {
    serveRecording('/tv/1399/season/1', 'tmdb/tv-season');
    const episodes = await tmdb.getSeason('series:1399', 1, 'live');
    expect(episodes).toHaveLength(10);
    expect(episodes?.[0]).toEqual({
      episode_number: 1,
      name: 'Winter Is Coming',
      air_date: '2011-04-17',
      runtime: 62,
    });
  });

  test('specials, one without a date', async () => {
    serveRecording('/tv/4607/season/0', 'tmdb/tv-season-specials');
    const episodes = await tmdb.getSeason('series:4607', 0, 'live');
    expect(episodes).toHaveLength(33);
    expect(episodes?.at(-1)).toEqual({
      episode_number: 33,
      name: 'Bloopers',
      air_date: null,
      runtime: null,
    });
  });

  test('offers in France', async () => {
    serveRecording('/movie/550/watch/providers', 'tmdb/movie-watch-providers');
    const { providers, link } = await tmdb.getOffers('film:550', 'FR', 'live');
    expect(countBy(providers, (offer) => offer.kind)).toEqual({ subscription: 6, rent: 9, buy: 8 });
    expect(providers[1]).toEqual({
      kind: 'subscription',
      provider_id: 8,
      provider_name: 'Netflix',
      logo_url: 'https://image.tmdb.org/t/p/w154/pbpMk2JmcoNnQwx5JGpXngfoWtp.jpg',
    });
    expect(link).toBe('https://www.themoviedb.org/movie/550-fight-club/watch?locale=FR');
  });

  test('discover, for films and series', async () => {
    serveRecording('/discover/movie', 'tmdb/discover-movie');
    serveRecording('/discover/tv', 'tmdb/discover-tv');
    const filter = { genre: null, region: 'US', startDate: '2022-10-01', endDate: '2022-12-30' };
    const titles = await tmdb.listUpcomingTitles(filter, 'live');
    expect(countBy(titles, (title) => title.type)).toEqual({ film: 20, series: 20 });
    expect(titles[0]).toMatchObject({ title: 'Black Adam', release_date: '2022-10-19' });
    expect(titles[20]).toMatchObject({ title: '1899', release_date: '2022-11-17' });
  });

  test('recommendations, with a page of 21 rows', async () => {
    serveRecording('/movie/550/recommendations', 'tmdb/movie-recommendations');
    const titles = await tmdb.listSimilarTitles('film:550', 'live');
    expect(titles).toHaveLength(21);
    expect(titles.at(-1)).toMatchObject({ id: 'film:73', title: 'American History X' });
  });

  test.each([
    ['tmdb/find-imdb-movie', 'tt1375666', { id: 'film:27205', title: 'Inception', year: 2010 }],
    ['tmdb/find-imdb-tv', 'tt0436992', { id: 'series:57243', title: 'Doctor Who', year: 2005 }],
  ])('%s', async (name, id, expectedTitle) => {
    serveRecording(`/find/${id}`, name);
    expect(await tmdb.findTitle({ source: 'imdb', id }, 'live')).toMatchObject(expectedTitle);
  });

  test.each([
    ['tmdb/genres-movie', ['TV Movie']],
    ['tmdb/genres-tv', ['News', 'Talk']],
  ])('every genre of %s is mapped, except %j', (name, expectedNames) => {
    const genres: { id: number; name: string }[] = readRecording(name).genres;
    const unmappedGenres = genres.filter(({ id }) => convertTmdbGenres([id]).length === 0);
    expect(unmappedGenres.map((genre) => genre.name)).toEqual(expectedNames);
  });

  test('a wrong key is a failure', async () => {
    serveRecording('/movie/550', 'tmdb/error-401', 401);
    await expect(tmdb.getTitleDetails('film:550', 'live')).rejects.toThrow('HTTP status 401');
  });

  test('an unknown id is not found', async () => {
    serveRecording('/movie/1', 'tmdb/error-404', 404);
    expect(await tmdb.getTitleDetails('film:1', 'live')).toBeNull();
  });
});

describe('Open Library', () => {
  const firstHarryPotter = {
    id: 'book:OL82563W',
    title: "Harry Potter and the Philosopher's Stone",
    authors: ['J. K. Rowling'],
    year: 1997,
  };

  test('search', async () => {
    serveRecording('/search.json', 'openlibrary/search');
    const books = await openLibrary.searchTitles({ query: 'Harry Potter', type: 'book' }, 'live');
    expect(books).toHaveLength(4);
    expect(books[0]).toMatchObject({
      ...firstHarryPotter,
      page_count: 296,
      poster_url: 'https://covers.openlibrary.org/b/id/10521270-L.jpg?default=false',
    });
  });

  test('a work whose description is Markdown', async () => {
    serveRecording('/search.json', 'openlibrary/search');
    serveRecording('/works/OL82563W.json', 'openlibrary/work-description-string');
    expect(await openLibrary.getTitleDetails('book:OL82563W', 'live')).toMatchObject({
      ...firstHarryPotter,
      genres: ['Fantasy', 'Family', 'Adventure'],
      synopsis: expect.stringMatching(/^Harry Potter #1\n\nWhen mysterious.*is set to begin\.$/s),
    });
  });

  test('a work whose description is an object', async () => {
    source.setBody('/search.json', { docs: [] });
    serveRecording('/works/OL2019091W.json', 'openlibrary/work-description-object');
    expect(await openLibrary.getTitleDetails('book:OL2019091W', 'live')).toMatchObject({
      title: 'Oraciones y pensamientos',
      year: 2009,
      poster_url: 'https://covers.openlibrary.org/b/id/5732360-L.jpg?default=false',
      synopsis: expect.stringMatching(/^En medio del ritmo/),
    });
  });

  test('an edition and its author', async () => {
    source.setBody('/search.json', { docs: [] });
    serveRecording('/isbn/9780140328721.json', 'openlibrary/edition');
    serveRecording('/authors/OL34184A.json', 'openlibrary/author');
    source.setBody('/works/OL45804W.json', {
      key: '/works/OL45804W',
      title: 'Fantastic Mr Fox',
      authors: [{ author: { key: '/authors/OL34184A' } }],
    });
    const book = await openLibrary.findTitle({ source: 'isbn', id: '9780140328721' }, 'live');
    expect(book).toMatchObject({ id: 'book:OL45804W', authors: ['Roald Dahl'] });
  });
});
