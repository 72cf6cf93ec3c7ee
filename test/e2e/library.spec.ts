import type { Locator, Page } from '@playwright/test';
import {
  addToLibrary,
  markEpisodesUpTo,
  markSeason,
  setComment,
  setRating,
} from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';
import { keepToastsVisible } from './support/timers.ts';

const { accentedFilm, airingSeries, duneBook, duneFilm, longSeries, twoSeasonSeries } = SAMPLE_KEYS;

async function searchFilms(page: Page, query: string) {
  await page.getByRole('radio', { name: 'Films' }).click();
  await page.getByRole('searchbox', { name: 'Search titles' }).fill(query);
}

async function swipeLeft(row: Locator) {
  // Hovering waits until the row has stopped moving.
  await row.hover();
  const bounds = await row.boundingBox();
  if (!bounds) throw new Error('The row is not visible');
  const { mouse } = row.page();
  const y = bounds.y + bounds.height / 2;
  await mouse.move(bounds.x + bounds.width - 10, y);
  await mouse.down();
  await mouse.move(bounds.x + 10, y, { steps: 10 });
  await mouse.up();
}

test('check 2: a watchlist film that is rated 8 shows as done with 8', async ({
  page,
  backend,
}) => {
  await openAppAs(page, await backend.createMember());
  await page.getByRole('button', { name: 'Go to Search' }).click();
  await searchFilms(page, 'Dune');
  await page.getByRole('link', { name: 'Dune, Film, 2021' }).click();
  await page.getByRole('radio', { name: 'Watchlist' }).click();
  await expect(page.getByRole('radio', { name: 'Watchlist' })).toBeChecked();

  await page.getByTestId('rating-8').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Library' }).click();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Dune, Film, 2021, Done, rated 8' })).toContainText(
    'Done8',
  );
});

test('one tap adds a search result to the watchlist', async ({ page, backend }) => {
  await openAppAs(page, await backend.createMember(), '/search');
  await searchFilms(page, 'Dune');
  await page.getByRole('button', { name: 'Add Dune (2021) to watchlist' }).click();
  await expect(page.getByRole('link', { name: 'Dune, Film, 2021, Watchlist' })).toBeVisible();
});

test.describe('Title Detail', () => {
  test('the arrow keys step from an imported rating to whole numbers', async ({
    page,
    backend,
  }) => {
    const member = await createMemberWithLibrary(backend, [
      [duneFilm, (context) => setRating(context, 7.5)],
    ]);
    await openAppAs(page, member, '/title/film/438631');
    const stars = page.getByRole('slider', { name: 'Your rating' });
    await expect(stars).toHaveAttribute('aria-valuetext', '7.5 out of 10');
    await stars.press('ArrowRight');
    await expect(stars).toHaveAttribute('aria-valuetext', '8 out of 10');
    await stars.press('ArrowLeft');
    await expect(stars).toHaveAttribute('aria-valuetext', '7 out of 10');
  });

  test('a comment survives leaving the screen while typing', async ({ page, backend }) => {
    await openAppAs(
      page,
      await createMemberWithLibrary(backend, [[duneFilm, addToLibrary]]),
      '/library',
    );
    await page.getByRole('link', { name: 'Dune' }).click();
    await page.getByRole('switch', { name: 'Contains spoilers' }).click();
    await page.getByRole('textbox', { name: 'Comment' }).fill('The worm wins');
    await page.goBack();

    await page.getByRole('link', { name: 'Dune' }).click();
    await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('The worm wins');
    await expect(page.getByRole('switch', { name: 'Contains spoilers' })).toBeChecked();
  });

  test('Back leads from a mistyped link to Home', async ({ page, backend }) => {
    await openAppAs(page, await backend.createMember(), '/title/podcast/1');
    await expect(page.getByText('Title not found')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });
});

test.describe('Library', () => {
  test.use({ reducedMotion: 'no-preference' });

  const getEntryLinks = (page: Page) => page.getByRole('link', { name: /, (Film|Book), / });

  test.beforeEach(async ({ page, backend }) => {
    const member = await createMemberWithLibrary(backend, [
      [
        duneFilm,
        (context) => setRating(context, 9),
        (context) => setComment(context, { text: 'Vast', is_spoiler: false }),
      ],
      [accentedFilm, addToLibrary],
      [duneBook, (context) => setRating(context, 7)],
    ]);
    await openAppAs(page, member, '/library');
    await expect(getEntryLinks(page)).toHaveCount(3);
  });

  test('the type, status and text filters combine', async ({ page }) => {
    await page.getByRole('radio', { name: 'Films' }).click();
    await expect(getEntryLinks(page)).toHaveCount(2);
    await page.getByRole('searchbox').pressSequentially('amelie');
    await expect(getEntryLinks(page)).toHaveText([/Amélie/]);
    await page.getByRole('button', { name: 'Status' }).click();
    await page.getByRole('radio', { name: 'Done' }).click();
    await expect(page.getByText('No titles match')).toBeVisible();

    await page.getByRole('button', { name: 'Clear filters' }).click();
    await expect(getEntryLinks(page)).toHaveCount(3);
  });

  test('the grid shows the chosen sort', async ({ page }) => {
    await page.getByRole('button', { name: 'Sort by' }).click();
    await page.getByRole('radio', { name: 'Rating' }).click();
    await page.getByRole('button', { name: 'Show as grid' }).click();
    await expect(getEntryLinks(page)).toHaveText([/9Dune$/, /7Dune$/, /Amélie$/]);
  });

  test('a swipe removes an entry, and Undo restores it', async ({ page }) => {
    const row = page.getByRole('link', { name: 'Amélie' });
    await keepToastsVisible(page);
    await swipeLeft(row);
    await expect(getEntryLinks(page)).toHaveCount(2);
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(row).toBeVisible();
  });

  test('removing an entry with a comment first names what goes', async ({ page }) => {
    await page.getByRole('radio', { name: 'Films' }).click();
    await expect(getEntryLinks(page)).toHaveCount(2);
    await keepToastsVisible(page);
    await page.getByRole('button', { name: 'Options for Dune' }).click();
    await page.getByRole('button', { name: 'Remove from library' }).click();
    const dialog = page.getByRole('dialog', { name: 'Remove Dune?' });
    await expect(dialog).toContainText(
      'This also removes your rating, your comment and 1 diary entry.',
    );
    await dialog.getByRole('button', { name: 'Remove' }).click();
    await expect(getEntryLinks(page)).toHaveText([/Amélie/]);
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  });
});

test('check 3: a long press on S1E8 gives 50%, next S2E1 and in progress', async ({
  page,
  backend,
}) => {
  await openAppAs(page, await backend.createMember(), '/title/series/85720/episodes');
  await page.getByRole('checkbox', { name: 'S1E8' }).hover();
  await page.mouse.down();
  await expect(page.getByText('50%')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByRole('main').getByText('Next: S2E1')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(8);
  await expect(page.getByRole('main').getByText('In progress')).toBeVisible();
});

test('check 4: marking season 2 makes the series done, and it leaves Continue watching', async ({
  page,
  backend,
}) => {
  await openAppAs(
    page,
    await createMemberWithLibrary(backend, [
      [twoSeasonSeries, (context) => markSeason(context, 1)],
    ]),
  );
  const continueWatching = page.getByRole('region', { name: 'Continue watching' });
  await continueWatching.getByRole('link', { name: 'Shadow and Bone, Next: S2E1' }).click();
  await page.getByRole('button', { name: 'Episodes' }).click();
  await expect(page.getByRole('button', { name: 'Season 2' })).toBeVisible();
  await page.getByRole('button', { name: 'Mark season watched' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('radio', { name: 'Done' })).toBeChecked();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(continueWatching).toBeHidden();
});

test.describe('Episodes', () => {
  test('repeated taps on one Home card mark the same series, with Undo', async ({
    page,
    backend,
  }) => {
    const member = await createMemberWithLibrary(backend, [
      [twoSeasonSeries, (context) => markSeason(context, 1)],
      [airingSeries, (context) => markSeason(context, 1)],
    ]);
    await openAppAs(page, member);
    await keepToastsVisible(page);
    const shelf = page.getByRole('region', { name: 'Continue watching' });
    await shelf.getByRole('button').nth(1).click();
    await shelf.getByRole('button').nth(1).click();
    await expect(shelf.getByRole('link')).toHaveText([/Next: S2E1/, /Next: S2E3/]);
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(shelf.getByRole('link')).toHaveText([/Next: S2E1/, /Next: S2E2/]);
  });

  test('an unaired episode cannot be marked', async ({ page, backend }) => {
    await openAppAs(page, await backend.createMember(), '/title/series/9000000101/episodes');
    await page.getByRole('button', { name: 'change season' }).click();
    await page.getByRole('radio', { name: 'Season 2' }).click();
    await expect(page.getByRole('checkbox', { name: 'S2E4' })).toBeEnabled();
    await expect(page.getByRole('checkbox', { name: 'S2E5' })).toBeDisabled();
  });

  test('a tracked series that was never opened can be marked offline', async ({
    page,
    backend,
  }) => {
    const member = await createMemberWithLibrary(backend, [[twoSeasonSeries, addToLibrary]]);
    await openAppAs(page, member, '/library');
    const row = page.getByRole('link', { name: 'Shadow and Bone' });
    await expect(row).toBeVisible();
    await page.context().setOffline(true);

    await row.click();
    await page.getByRole('button', { name: 'Episodes' }).click();
    await page.getByRole('button', { name: 'Mark all up to S1E4' }).click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);
  });

  test('a long series opens at its next episode', async ({ page, backend }) => {
    const member = await createMemberWithLibrary(backend, [
      [longSeries, (context) => markEpisodesUpTo(context, { season: 1, episode: 30 })],
    ]);
    await openAppAs(page, member, '/title/series/37854/episodes');
    await expect(page.getByRole('checkbox', { name: 'S1E31,' })).toBeInViewport();
  });
});
