import type { Page, Route } from '@playwright/test';
import { addToLibrary } from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { checkBothThemes } from './support/axe.ts';
import { pressButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';

const SERVER_ERROR = { code: 'internal', message: 'Something went wrong on the server' };

function routeApiRequests(page: Page, handleRoute: (route: Route) => Promise<void>) {
  return page.route('**', (route) =>
    route.request().resourceType() === 'fetch' ? handleRoute(route) : route.fallback(),
  );
}

function getFilmLink(page: Page) {
  return page.getByRole('link', { name: 'Dune, Film, 2021' });
}

/** Runs axe once `text` is visible. */
async function checkState(page: Page, text: string) {
  await expect(page.getByRole('main').getByText(text, { exact: true }).first()).toBeVisible();
  await checkBothThemes(page, text);
}

/** From Title Detail. No other screen loads this list. */
async function openSentRecommendations(page: Page) {
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Friends' }).click();
  await page.getByRole('radio', { name: 'Sent' }).click();
}

test.beforeEach(async ({ page, backend }) => {
  const member = await createMemberWithLibrary(backend, [[SAMPLE_KEYS.duneFilm, addToLibrary]]);
  await openAppAs(page, member, '/library');
  await getFilmLink(page).waitFor();
});

// Screens share the banner and ErrorState, so one section and one whole screen represent them.
test('axe reports nothing serious in the offline states', async ({ page }) => {
  await routeApiRequests(page, (route) => route.abort());

  await getFilmLink(page).click();
  await checkState(page, 'Needs a connection');
  await openSentRecommendations(page);
  await checkState(page, 'No connection');
});

test('axe reports nothing serious in the failed states', async ({ page }) => {
  await routeApiRequests(page, (route) =>
    route.fulfill({ status: 500, json: { error: SERVER_ERROR } }),
  );

  await getFilmLink(page).click();
  await checkState(page, SERVER_ERROR.message);
  await openSentRecommendations(page);
  await checkState(page, SERVER_ERROR.message);
});

test('the offline roulette leads to the Library', async ({ page }) => {
  await routeApiRequests(page, (route) => route.abort());
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByText('Roulette', { exact: true }).click();

  await pressButton(page, 'Go to Library');

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
