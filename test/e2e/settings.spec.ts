import type { Page } from '@playwright/test';
import { deleteAllSessionsRoute, getAccountRoute } from '@tracker/core/account';
import { addToTopTen } from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { editTitle, pullTopTen } from '../support/library.ts';
import type { TestMember } from '../support/members.ts';
import { expect, test } from './support/fixtures.ts';
import { completeSetup, openAppAs, signInWithEmail } from './support/sign-in.ts';

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
}

/** Presses the row named `name`, then the button of the same name in its dialog. */
async function confirmAction(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Leaves `page` offline on My Profile, with one unsent edit that empties the Top 10. */
async function queueOfflineEdit(page: Page, member: TestMember) {
  await editTitle(member, SAMPLE_KEYS.duneFilm, addToTopTen);
  await openAppAs(page, member, '/profile');
  await page.getByRole('button', { name: 'Reorder Top 10' }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Remove .* from Top 10/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
}

test('check 12: deleting the account empties the server and every device', async ({
  page,
  backend,
  openDevice,
}) => {
  const member = await backend.createMember();
  await editTitle(member, SAMPLE_KEYS.duneFilm, addToTopTen);
  const tablet = await openDevice();
  await tablet.goto('/title/film/438631');
  await signInWithEmail(tablet, backend, member.email);
  await expect.poll(() => readDeviceStorage(tablet)).toContain(`library.${member.id}`);
  await expect.poll(() => readDeviceStorage(tablet)).toContain(`catalogue.${member.id}`);

  await openAppAs(page, member, '/settings');
  await confirmAction(page, 'Delete account');
  await expect(page.getByText('Your account and its data were deleted')).toBeVisible();
  await tablet.reload();
  for (const device of [page, tablet]) {
    await expect(device).toHaveURL('/welcome');
    await expect.poll(() => readDeviceStorage(device)).not.toContain(member.id);
  }

  await signInWithEmail(page, backend, member.email);
  await expect(page).toHaveURL('/setup');
  await completeSetup(page, member.handle);
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('signing out offline names the unsent edit, which the next sign-in sends', async ({
  page,
  backend,
}) => {
  const member = await backend.createMember();
  await queueOfflineEdit(page, member);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('You have 1 unsent edit');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');

  await page.context().setOffline(false);
  await signInWithEmail(page, backend, member.email);
  await expect.poll(() => pullTopTen(member)).toEqual([]);
});

test('an ended session returns to Welcome and keeps the queue', async ({ page, backend }) => {
  const member = await backend.createMember();
  await queueOfflineEdit(page, member);
  await member.api.callRoute(deleteAllSessionsRoute, {});
  await page.context().setOffline(false);
  await expect(page.getByText('You were signed out')).toBeVisible();

  const topTenQuery = backend.db
    .selectFrom('top_ten_items')
    .select('title_key')
    .where('user_id', '=', member.id);
  expect(await topTenQuery.execute()).toHaveLength(1);
  await signInWithEmail(page, backend, member.email);
  await expect.poll(() => topTenQuery.execute()).toEqual([]);
});

test('signing out everywhere ends the session of another device', async ({ page, backend }) => {
  const member = await backend.createMember();
  await page.goto('/settings');
  await signInWithEmail(page, backend, member.email);
  await confirmAction(page, 'Sign out everywhere');

  await expect(page.getByText('You are signed out on every device')).toBeVisible();
  await expect(member.api.callRoute(getAccountRoute, {})).rejects.toThrow('Sign in again');
});

test('the chosen region is saved', async ({ page, backend }) => {
  const member = await backend.createMember({ region: 'FR' });
  await openAppAs(page, member, '/settings');
  const regionRow = page.getByRole('button', { name: 'Streaming region' });
  await regionRow.click();
  await page.getByRole('searchbox').fill('turk');
  await page.getByRole('radio', { name: 'Türkiye' }).click();

  await expect
    .poll(() => member.api.callRoute(getAccountRoute, {}))
    .toMatchObject({ profile: { region: 'TR' } });
  await expect(regionRow).toContainText('Türkiye');
});

test.describe('on a device in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("the profile's time zone follows the device", async ({ page, backend }) => {
    const member = await backend.createMember({ time_zone: 'Europe/Paris' });
    await openAppAs(page, member, '/settings');
    await expect
      .poll(() => member.api.callRoute(getAccountRoute, {}))
      .toMatchObject({ profile: { time_zone: 'Asia/Tokyo' } });
  });
});
