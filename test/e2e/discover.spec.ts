import type { Page } from '@playwright/test';
import { listSuggestionsRoute } from '@tracker/core/discover';
import { markEpisode } from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { addToWatchlist, applyToTitles, rateTitles } from '../support/discover.ts';
import { createFriendship } from '../support/friends.ts';
import type { TestMember } from '../support/members.ts';
import { expect, test } from './support/fixtures.ts';
import { openAppAs } from './support/sign-in.ts';
import { keepToastsVisible } from './support/timers.ts';

function getSection(page: Page, name: string) {
  return page.getByRole('region', { name, exact: true });
}

function startSeries(member: TestMember) {
  return applyToTitles(member, [SAMPLE_KEYS.breakingBad], (context) =>
    markEpisode(context, { season: 1, episode: 1 }),
  );
}

test('Home shows its five sections', async ({ page, backend }) => {
  const member = await backend.createMember({ favourite_genres: ['SF'] });
  const friend = await backend.createMember({ display_name: 'Film Fan' });
  await createFriendship(member, friend);
  await rateTitles(friend, [SAMPLE_KEYS.bladeRunner2049], 9);
  await rateTitles(member, [SAMPLE_KEYS.duneFilm], 9);
  await addToWatchlist(member, [SAMPLE_KEYS.upcomingSeries]);
  await startSeries(member);
  await openAppAs(page, member, '/');

  await expect(getSection(page, 'Continue watching')).toContainText('S1E2');
  await expect(getSection(page, 'Friend activity')).toContainText('Blade Runner 2049');
  await expect(getSection(page, 'Suggestions')).toContainText('Liked by Film Fan');
  await expect(getSection(page, 'Suggestions')).toContainText('Because you like science fiction');
  const releases = getSection(page, 'Upcoming releases');
  await expect(releases).toContainText('The Salt Meridian');
  await expect(releases.getByRole('link').first()).toContainText('Orbit Nine Canteen');
  await expect(page.getByRole('button', { name: 'Roulette' })).toBeVisible();
});

test('a first rating replaces popular titles with suggestions', async ({ page, backend }) => {
  await openAppAs(page, await backend.createMember({ favourite_genres: ['SF'] }), '/');
  await expect(page.getByText("Search for something you've seen")).toBeInViewport();
  await getSection(page, 'Popular in your genres')
    .getByRole('link', { name: /^Dune, Film, 2021/ })
    .click();
  await page.getByTestId('rating-8').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getSection(page, 'Suggestions')).toContainText('Dune: Part Two');
});

test('a suggestion leaves Home when it is dismissed or added', async ({ page, backend }) => {
  const member = await backend.createMember();
  await rateTitles(member, [SAMPLE_KEYS.duneFilm], 9);
  await openAppAs(page, member, '/');
  const card = page.getByRole('link', { name: /^Dune: Part Two/ });

  await keepToastsVisible(page);
  await page.getByRole('button', { name: 'Not interested in Dune: Part Two' }).click();
  await expect(card).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: /^Add Dune: Part Two/ }).click();
  await expect(card).toBeHidden();
});

test('Refresh recomputes the suggestions', async ({ page, backend }) => {
  const member = await backend.createMember();
  await rateTitles(member, [SAMPLE_KEYS.duneFilm], 7);
  await openAppAs(page, member, '/');
  await expect(getSection(page, 'Suggestions')).toContainText('Dune: Part Two');

  await rateTitles(member, [SAMPLE_KEYS.itFilm], 10);
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(getSection(page, 'Suggestions')).toContainText('Because you like horror');
});

test('Home and the roulette work while the catalogues are down', async ({ page, backend }) => {
  const member = await backend.createMember({ favourite_genres: ['SF'] });
  await rateTitles(member, [SAMPLE_KEYS.duneFilm], 9);
  await startSeries(member);
  await member.api.callRoute(listSuggestionsRoute, {});
  await backend.db.deleteFrom('catalogue_replies').execute();
  const restorers = [backend.tmdb.failRequests(503), backend.openLibrary.failRequests(503)];
  try {
    await openAppAs(page, member, '/');
    await expect(getSection(page, 'Continue watching')).toContainText('S1E2');
    await expect(getSection(page, 'Suggestions')).toContainText('Dune: Part Two');
    await expect(getSection(page, 'Upcoming releases')).toContainText('Catalogue unavailable');

    await page.getByRole('button', { name: 'Roulette' }).click();
    await page.getByRole('button', { name: 'Spin', exact: true }).click();
    await expect(page.getByRole('alert', { name: "Tonight's pick" })).toBeVisible();
  } finally {
    for (const restoreRequests of restorers) restoreRequests();
  }
});
