import { addToLibrary, markSeason } from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { parseICalendarEvents } from '../support/icalendar.ts';
import type { Backend } from './support/backend.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';

function createFollower(backend: Backend) {
  return createMemberWithLibrary(backend, [
    [SAMPLE_KEYS.airingSeries, (context) => markSeason(context, 1)],
    [SAMPLE_KEYS.upcomingFilm, addToLibrary],
  ]);
}

test('the calendar lists coming episodes and releases offline, and filters by day', async ({
  page,
  backend,
}) => {
  await openAppAs(page, await createFollower(backend), '/library');
  await expect(page.getByRole('link', { name: 'The Salt Meridian' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Calendar' }).click();

  const episode = page.getByRole('link', { name: 'The Lighthouse Shift, S2E5' });
  const release = page.getByRole('link', { name: 'The Salt Meridian, Release' });
  await expect(release).toBeVisible();
  await page.getByRole('checkbox', { name: '1 title' }).first().click();
  await expect(release).toBeHidden();
  await expect(episode).toBeVisible();
});

test('the secret address serves the calendar until it is revoked', async ({
  page,
  backend,
  request,
}) => {
  await openAppAs(page, await createFollower(backend), '/calendar');
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: 'Create address' }).click();
  const url = await page.getByText(/\.ics$/).innerText();
  const events = parseICalendarEvents(await (await request.get(url)).text());
  expect(events.map(({ summary }) => summary)).toContain('The Salt Meridian · Release');

  await page.getByRole('button', { name: 'Revoke address' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Create address' })).toBeVisible();
  expect((await request.get(url)).status()).toBe(404);
});
