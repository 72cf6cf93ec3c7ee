import type { Page } from '@playwright/test';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { waitForRender } from '../../dev/screenshots/visit-screens.ts';
import { addToWatchlist, cacheFilmOffers, createList, rateTitles } from '../support/discover.ts';
import { createFriendship } from '../support/friends.ts';
import { expect, test } from './support/fixtures.ts';
import { openAppAs } from './support/sign-in.ts';

const SHORTAGE_TEXT = 'Add a few titles to your watchlist first';
/** Dune, Blade Runner 2049 and Inception, all on Lanterna. */
const FILM_KEYS = [SAMPLE_KEYS.duneFilm, SAMPLE_KEYS.bladeRunner2049, 'film:27205'];
const FILM_NAMES = /^(Dune|Blade Runner 2049|Inception)$/;

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getPick(page: Page) {
  return page.getByRole('alert', { name: "Tonight's pick" });
}

test('check 8: the roulette asks for more titles', async ({ page, backend }) => {
  const member = await backend.createMember({ favourite_genres: ['SF'] });
  await addToWatchlist(member, FILM_KEYS.slice(0, 2));
  await openAppAs(page, member, '/');
  await getButton(page, 'Roulette').click();
  await expect(page.getByText(SHORTAGE_TEXT)).toBeVisible();
  await expect(getButton(page, 'Spin')).toBeDisabled();
});

test('a solo spin lands on its pick, and says why and where it plays', async ({
  page,
  backend,
}) => {
  const member = await backend.createMember({ streaming_services: [1] });
  await addToWatchlist(member, [...FILM_KEYS, SAMPLE_KEYS.filmWithoutOffers, 'series:1399']);
  await cacheFilmOffers(member, FILM_KEYS);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openAppAs(page, member, '/roulette');
  await page.getByRole('radio', { name: 'Film', exact: true }).click();
  await page.getByRole('switch', { name: 'Available to me' }).click();
  await expect(page.getByText('3 titles in the draw')).toBeVisible();
  await getButton(page, 'Spin').click();

  await expect(getPick(page)).toContainText('From your watchlist');
  const name = await getPick(page).getByRole('heading').innerText();
  expect(name).toMatch(FILM_NAMES);
  const winningPoster = page.getByTestId('roulette-reel').getByText('Tonight').locator('../../..');
  await expect(winningPoster).toContainText(name);
  await expect(winningPoster).toBeInViewport({ ratio: 0.95 });
  await expect(page.getByRole('region', { name: 'Where to watch' })).toContainText('Lanterna');
});

test('the pick stays centred when the window is resized', async ({ page, backend }) => {
  const member = await backend.createMember();
  await addToWatchlist(member, FILM_KEYS);
  await openAppAs(page, member, '/roulette');
  await getButton(page, 'Spin').click();
  const reel = page.getByTestId('roulette-reel');
  await expect(reel.getByText('Tonight')).toBeInViewport();

  await page.setViewportSize({ width: 320, height: 568 });

  await expect(reel).toHaveCSS('width', '320px');
  await waitForRender(page);
  await expect(reel.getByText('Tonight')).toBeInViewport({ ratio: 0.95 });
});

test('a spin for three skips what one has finished', async ({ page, backend }) => {
  const member = await backend.createMember();
  await addToWatchlist(member, [SAMPLE_KEYS.film1917]);
  for (const name of ['First Friend', 'Second Friend']) {
    const friend = await backend.createMember({ display_name: name });
    await createFriendship(member, friend);
    await addToWatchlist(friend, FILM_KEYS);
    if (name === 'Second Friend') await rateTitles(friend, [SAMPLE_KEYS.film1917], 5);
  }
  await openAppAs(page, member, '/roulette');
  await getButton(page, 'Who is watching: Just me').click();
  await page.getByRole('checkbox', { name: 'First Friend' }).click();
  await page.getByRole('checkbox', { name: 'Second Friend' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('3 titles in the draw')).toBeVisible();
  await getButton(page, 'Spin').click();

  await expect(getPick(page).getByRole('heading')).toHaveText(FILM_NAMES);
  await expect(getPick(page)).toContainText('First Friend and Second Friend want to watch it');
});

test('a suggested pick can be added to the watchlist and opened', async ({ page, backend }) => {
  const member = await backend.createMember();
  await rateTitles(member, [SAMPLE_KEYS.duneFilm], 9);
  await openAppAs(page, member, '/roulette');
  await getButton(page, 'Spin').click();
  await getButton(page, 'Add to watchlist').click();
  await getButton(page, 'Open').click();
  await expect(page.getByRole('radio', { name: 'Watchlist' })).toBeChecked();
});

test('a list that recent picks exhaust offers to include them', async ({ page, backend }) => {
  const member = await backend.createMember();
  const listId = await createList(member, 'Film night', FILM_KEYS);
  await openAppAs(page, member, `/roulette?list=${listId}`);
  await getButton(page, 'Spin').click();
  await expect(getPick(page)).toContainText('From your list');

  await getButton(page, 'Spin again').click();
  await expect(page.getByText(SHORTAGE_TEXT)).toBeVisible();
  await getButton(page, 'Include recent picks').click();
  await expect(page.getByText('3 titles from Film night')).toBeVisible();
});

test('the pool includes a title whose addition is still unsent', async ({ page, backend }) => {
  const member = await backend.createMember();
  await addToWatchlist(member, FILM_KEYS.slice(1));
  await openAppAs(page, member, '/');
  const addButton = getButton(page, 'Add Dune (2021) to watchlist');
  await expect(addButton).toBeVisible();

  const rouletteOpening = getButton(page, 'Spin').waitFor();
  await page.route('**/sync', (route) => rouletteOpening.then(() => route.continue()));
  await addButton.click();
  await getButton(page, 'Roulette').click();
  await expect(page.getByText('3 titles in the draw')).toBeVisible();
});

test('spinning is disabled while offline', async ({ page, context, backend }) => {
  const member = await backend.createMember();
  await addToWatchlist(member, FILM_KEYS);
  await openAppAs(page, member, '/roulette');
  await expect(getButton(page, 'Spin')).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByText('Spinning needs a connection')).toBeVisible();
  await expect(getButton(page, 'Spin')).toBeDisabled();
});
