import { addDays, getLocalDate } from '@tracker/core/common';
import { markEpisode } from '@tracker/core/library';
import { createSeason } from '../../dev/sample-catalogue/index.ts';
import { pullLibrary } from '../support/library.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';

test('No spoilers, set offline, hides the names of unseen episodes', async ({ page, backend }) => {
  const series = backend.tmdb.addTitle({
    id: 'series:8200001',
    title: 'Harbour Lights',
    schedule: [createSeason(1, addDays(getLocalDate(Date.now(), 'UTC'), -3), 2)],
    episode_names: { '1:1': 'The Arrival', '1:2': 'The Keeper Confesses' },
  });
  const member = await createMemberWithLibrary(backend, [
    [series.id, (context) => markEpisode(context, { season: 1, episode: 1 })],
  ]);
  const calendarRow = page.getByRole('link', { name: 'Harbour Lights, S1E2' });
  await openAppAs(page, member, '/calendar');
  await expect(calendarRow).toContainText('The Keeper Confesses');

  await page.goto('/settings');
  const setting = page.getByRole('switch', { name: 'No spoilers' });
  await expect(setting).toBeVisible();
  await page.context().setOffline(true);
  await setting.click();
  await expect(setting).toBeChecked();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await pullLibrary(member)).memberRecord.hides_spoilers?.value)
    .toBe(true);

  await page.goto('/calendar');
  await calendarRow.click();
  await page.getByRole('button', { name: 'Episodes' }).click();
  await expect(page.getByRole('checkbox', { name: 'S1E1, The Arrival' })).toBeVisible();
  // The season has loaded, and the calendar is still mounted under this screen.
  await expect(page.getByText('The Keeper Confesses')).toHaveCount(0);
});
