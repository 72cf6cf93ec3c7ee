import { addToLibrary, addToTopTen } from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { pullLibrary } from '../support/library.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';

const { duneBook, duneFilm, twoSeasonSeries } = SAMPLE_KEYS;

test('Done on a series whose schedule is not on the device fetches the schedule', async ({
  page,
  backend,
}) => {
  await page.route('**/sync', (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'unavailable', message: 'Try again' } } }),
  );
  await openAppAs(page, await backend.createMember(), '/search?mode=series');
  await page.getByRole('searchbox', { name: 'Search titles' }).fill('Breaking Bad');
  await page.getByRole('button', { name: 'Add Breaking Bad (2008) to watchlist' }).click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: 'Options for Breaking Bad' }).click();
  await page.getByRole('dialog').getByText('Done', { exact: true }).click();
  await expect(page.getByRole('link', { name: 'Breaking Bad, Series, 2008, Done' })).toBeVisible();
});

test('a new device cannot overwrite a Top 10 that it has not received', async ({
  page,
  backend,
}) => {
  const member = await createMemberWithLibrary(backend, [[duneBook, addToTopTen]]);
  await page.route('**/sync', (route) => route.abort());
  await openAppAs(page, member, '/title/film/438631');
  const addButton = page.getByRole('button', { name: 'Add to Top 10' });
  await expect(addButton).toBeDisabled();

  await page.unroute('**/sync');
  await addButton.click();
  await expect
    .poll(async () => (await pullLibrary(member)).memberRecord.top_ten?.value)
    .toEqual([duneBook, duneFilm]);
});

test('a first sync that brings no marks keeps the chosen season', async ({ page, backend }) => {
  const member = await createMemberWithLibrary(backend, [[twoSeasonSeries, addToLibrary]]);
  await page.route('**/sync', (route) => route.abort());
  await openAppAs(page, member, '/title/series/85720/episodes');
  await page.getByRole('button', { name: 'change season' }).click();
  await page.getByRole('radio', { name: 'Season 2' }).click();

  await page.unroute('**/sync');
  await expect(page.getByRole('main').getByText('Watchlist')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'S2E1' })).toBeVisible();
});
