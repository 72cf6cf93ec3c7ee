import type { Page } from '@playwright/test';
import { getAccountRoute } from '@tracker/core/account';
import { expect, test } from './support/fixtures.ts';
import { openAppAs } from './support/sign-in.ts';
import { pauseClock } from './support/timers.ts';

const DUNE_PATH = '/title/film/438631';
const LOGO_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="92" height="92"><rect width="92" height="92"/></svg>';

// Other tests share this backend, and a reply that they cached would hide an outage.
test.beforeEach(async ({ backend }) => {
  await backend.db.deleteFrom('catalogue_replies').execute();
  backend.tmdb.reset();
});

test.afterEach(({ backend }) => {
  backend.tmdb.reset();
  backend.openLibrary.reset();
});

const getSearchField = (page: Page) => page.getByRole('searchbox', { name: 'Search titles' });
const getResult = (page: Page, name: string) => page.getByRole('link', { name });
const getWhereToWatch = (page: Page) => page.getByRole('region', { name: 'Where to watch' });

test('check 9: a film lists the names and logos of its platforms in France', async ({
  page,
  backend,
}) => {
  await page.route('https://image.tmdb.org/**', (route) =>
    route.fulfill({ contentType: 'image/svg+xml', body: LOGO_SVG }),
  );
  await openAppAs(page, await backend.createMember({ region: 'FR' }), '/search');
  await getSearchField(page).fill('Dune');
  await getResult(page, 'Dune, Film, 2021').click();

  const section = getWhereToWatch(page);
  const subscriptions = section.getByRole('group', { name: 'Subscription' });
  for (const name of ['Lanterna', 'Orbiteo+']) {
    await expect(subscriptions.getByText(name)).toBeVisible();
    const logo = subscriptions.getByRole('img', { name: `${name} logo` });
    await logo.scrollIntoViewIfNeeded();
    await expect(logo.locator('img')).toHaveJSProperty('naturalWidth', 92);
  }
  await expect(section.getByRole('heading', { level: 3 })).toHaveText([
    'Subscription',
    'Free',
    'Rent',
    'Buy',
  ]);
  await expect(section).toContainText('JustWatch');
});

test('a film that streams only elsewhere says so', async ({ page, backend }) => {
  await openAppAs(page, await backend.createMember({ region: 'FR' }), '/title/film/841');
  await expect(getWhereToWatch(page)).toContainText('No streaming info for your region');
});

test('a service ticked in Settings comes first in Where to watch', async ({ page, backend }) => {
  const member = await backend.createMember({ region: 'FR' });
  await openAppAs(page, member, '/settings/services');
  await page.getByRole('checkbox', { name: 'Orbiteo+' }).click();
  await expect
    .poll(() => member.api.callRoute(getAccountRoute, {}))
    .toMatchObject({ profile: { streaming_services: [2] } });

  await page.goto(DUNE_PATH);
  await expect(page.getByRole('group', { name: 'Subscription' })).toHaveText(
    /Orbiteo\+Your service.*Lanterna/,
  );
});

test('a search is sent 400 ms after the last key, from two characters', async ({
  page,
  backend,
}) => {
  const sentQueries: (string | null)[] = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/catalogue/search') sentQueries.push(searchParams.get('query'));
  });
  await page.clock.install();
  await openAppAs(page, await backend.createMember(), '/search');
  await expect(page.getByRole('heading', { name: 'Popular now' })).toBeVisible();
  await pauseClock(page);

  for (const [text, pauseMs] of [
    ['I', 1000],
    ['In', 399],
    ['It', 400],
  ] as const) {
    await getSearchField(page).fill(text);
    await page.clock.runFor(pauseMs);
  }
  await expect.poll(() => sentQueries).toEqual(['It']);
  await page.clock.resume();
  await expect(getResult(page, 'It, Book')).toBeVisible();
});

test('a segment narrows the results to its type', async ({ page, backend }) => {
  await openAppAs(page, await backend.createMember(), '/search');
  await getSearchField(page).fill('Dune');
  await expect(getResult(page, 'Dune, Film, 2021')).toBeVisible();
  await page.getByRole('radio', { name: 'Books' }).click();
  await expect(getResult(page, 'Dune, Film, 2021')).toBeHidden();
  await expect(getResult(page, 'Dune, Book, 1965')).toBeVisible();
});

test('a search without matches says so', async ({ page, backend }) => {
  await openAppAs(page, await backend.createMember(), '/search');
  await getSearchField(page).fill('zzzz');
  await expect(page.getByText('No results for “zzzz”')).toBeVisible();
});

test('a failed search is retried once in all, then offers Retry', async ({ page, backend }) => {
  const restoreTmdb = backend.tmdb.failRequests(503, { match: /search/ });
  await openAppAs(page, await backend.createMember(), '/search?mode=film');
  await getSearchField(page).fill('Dune');
  await expect(page.getByText('Catalogue unavailable, try again')).toBeVisible();
  expect(backend.tmdb.requests.filter(({ path }) => path === '/3/search/movie')).toHaveLength(2);

  restoreTmdb();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getResult(page, 'Dune, Film, 2021')).toBeVisible();
});

test('with one source down, All shows the other and says so', async ({ page, backend }) => {
  const restoreOpenLibrary = backend.openLibrary.failRequests(403);
  await openAppAs(page, await backend.createMember(), '/search');
  await getSearchField(page).fill('Dune');
  await expect(page.getByText('One catalogue is unavailable, so no books are shown')).toBeVisible();
  await expect(getResult(page, 'Dune, Film, 2021')).toBeVisible();

  restoreOpenLibrary();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getResult(page, 'Dune, Book, 1965')).toBeVisible();
});

test('a newer search cancels a slow one', async ({ page, backend }) => {
  await page.route(/\/catalogue\/search\?query=Alien/, () => {});
  await openAppAs(page, await backend.createMember(), '/search');
  const slowRequest = page.waitForRequest(/query=Alien/);
  await getSearchField(page).fill('Alien');
  await slowRequest;

  await getSearchField(page).fill('Dune');
  await expect(getResult(page, 'Dune, Film, 2021')).toBeVisible();
  await expect.poll(async () => (await slowRequest).failure()?.errorText).toBe('net::ERR_ABORTED');
});

test('offline, Search needs a connection and then resumes the typed query', async ({
  page,
  context,
  backend,
}) => {
  await openAppAs(page, await backend.createMember(), '/search');
  await expect(page.getByRole('heading', { name: 'Popular now' })).toBeVisible();
  await context.setOffline(true);
  await getSearchField(page).fill('Dune');
  await expect(page.getByText('Search needs a connection')).toBeVisible();

  await context.setOffline(false);
  await expect(getResult(page, 'Dune, Film, 1984')).toBeVisible();
});

test('a title opened once opens after a restart without the backend', async ({ page, backend }) => {
  await openAppAs(page, await backend.createMember({ region: 'FR' }), DUNE_PATH);
  await expect(getWhereToWatch(page)).toContainText('Lanterna');

  await page.route(/\/(catalogue\/|sync$|me$)/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(backend.tmdb.getTitle('film:438631').synopsis ?? '')).toBeVisible();
  await expect(getWhereToWatch(page)).toContainText('Lanterna');
});
