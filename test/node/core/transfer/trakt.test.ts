import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readFiles } from './fixtures.ts';

const movie = { title: 'Heat', year: 1995, ids: { trakt: 1, slug: 'heat', imdb: null, tmdb: 949 } };
const show = { title: 'Dark', year: null, ids: { trakt: 1, tvdb: 334824, tmdb: 949 } };
const episode = { season: 1, number: 2, ids: { trakt: 9, tvdb: 77, imdb: null, tmdb: 0 } };
const TIME = '2025-04-06T04:13:14.000Z';

function readJson(contents: Record<string, unknown[]>, timeZone?: string) {
  return readFiles(
    mapValues(contents, (rows) => JSON.stringify(rows)),
    timeZone,
  );
}

test('a film and a series with the same numbers stay apart', async () => {
  const { items } = await readJson({
    'a.json': [{ rated_at: TIME, rating: 9, type: 'movie', movie }],
    'b.json': [{ rated_at: TIME, rating: 7, type: 'show', show }],
    'ratings-seasons.json': [],
  });
  expect(items).toMatchObject([
    { type: 'film', ids: { tmdb: 949 }, rating: 9, status: 'done' },
    { type: 'series', ids: { tmdb: 949 }, rating: 7, status: 'paused' },
  ]);
});

test("a UTC time becomes a date in the member's time zone", async () => {
  const { items } = await readJson({ 'a.json': [{ watched_at: TIME, movie }] }, 'America/Denver');
  expect(items[0].viewings).toMatchObject([{ viewed_on: '2025-04-05' }]);
});

test('the Unix epoch is an unknown date', async () => {
  const { items } = await readJson({
    'a.json': [{ watched_at: '1970-01-01T00:00:00.000Z', episode, show }],
  });
  expect(items[0].episodes).toMatchObject([{ watched_on: null }]);
});

test('an episode in both history and watched-shows counts once, on its first date', async () => {
  const seasons = [{ number: 1, episodes: [{ number: 2, plays: 2, last_watched_at: TIME }] }];
  const { items } = await readJson({
    'watched-shows.json': [{ plays: 2, last_watched_at: TIME, show, seasons }],
    'watched-history-2.json': [
      { watched_at: '2020-01-01T12:00:00.000Z', type: 'episode', episode, show },
    ],
  });
  expect(items).toMatchObject([
    { status: 'in_progress', episodes: [{ season: 1, episode: 2, watched_on: '2020-01-01' }] },
  ]);
});

test('the plays of a series are not progress', async () => {
  const { items, warnings } = await readJson({
    'a.json': [{ plays: 26, last_watched_at: TIME, show }],
  });
  expect(items).toMatchObject([{ status: 'paused', episodes: [], viewings: [] }]);
  expect(warnings[0].message).toContain('watched-history');
});

test('the plays of a film add undated viewings', async () => {
  const { items } = await readJson({ 'a.json': [{ plays: 3, last_watched_at: TIME, movie }] });
  expect(items[0].viewings.map(({ viewed_on }) => viewed_on)).toEqual(['2025-04-06', null, null]);
});

test("an episode's rating does not rate its series", async () => {
  const { items } = await readJson({
    'a.json': [{ rated_at: TIME, rating: 6, type: 'episode', episode, show }],
  });
  expect(items).toMatchObject([{ rating: null }]);
});

test('a dropped series stays dropped despite its episodes', async () => {
  const { items } = await readJson({
    'hidden-dropped.json': [{ hidden_at: TIME, type: 'show', show }],
    'watched-history-1.json': [{ watched_at: TIME, episode, show }],
  });
  expect(items).toMatchObject([{ status: 'dropped' }]);
});

test('a list takes its name from lists-lists.json and is not the watchlist', async () => {
  const { items, member_values } = await readJson({
    'lists-list-5-best.json': [{ rank: 4, listed_at: TIME, type: 'movie', movie }],
    'lists-watchlist.json': [{ rank: 1, listed_at: TIME, type: 'show', show }],
    'lists-lists.json': [{ name: 'Best!', ids: { slug: 'best', trakt: 5 } }],
  });
  expect(Object.values(member_values.lists)).toEqual([{ name: 'Best!', is_shared: false }]);
  expect(items).toMatchObject([
    { status: null, lists: [{ position: 4 }] },
    { status: 'watchlist', lists: [] },
  ]);
});

test('a renamed watchlist gives a warning that names the fix', async () => {
  const { warnings } = await readJson({ 'export.json': [{ rank: 1, listed_at: TIME, movie }] });
  expect(warnings).toMatchObject([{ message: expect.stringContaining('watchlist.json') }]);
});

test('a comment becomes a review with its spoiler flag', async () => {
  const { items } = await readJson({
    'comments-movies.json': [
      { movie, comment: { comment: 'He [spoiler]runs[/spoiler]', spoiler: false, parent_id: 0 } },
    ],
  });
  expect(items[0].review).toMatchObject({ text: 'He runs', is_spoiler: true });
});

test.each([
  ['a collected film', { collected_at: TIME, movie }, 'not a viewing'],
  ['a hidden series in another file', { hidden_at: TIME, show }, 'hidden-dropped.json'],
  ['a rating out of range', { rated_at: TIME, rating: 11, movie }, 'rating'],
  ['a value that is not an object', 7, 'not a Trakt record'],
])('%s is skipped', async (_name, row, reason) => {
  const { skipped_rows } = await readJson({ 'a.json': [{ watched_at: TIME, movie }, row] });
  expect(skipped_rows).toEqual([
    { file: 'a.json', line: 2, reason: expect.stringContaining(reason) },
  ]);
});
