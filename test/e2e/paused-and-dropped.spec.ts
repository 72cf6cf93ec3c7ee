import { getSourceId } from '@tracker/core/catalogue';
import { markSeason } from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';

const SERIES_KEY = SAMPLE_KEYS.twoSeasonSeries;

for (const status of ['Paused', 'Dropped']) {
  test(`${status} keeps a series out of Continue watching until an episode is marked`, async ({
    page,
    backend,
  }) => {
    const member = await createMemberWithLibrary(backend, [
      [SERIES_KEY, (context) => markSeason(context, 1)],
    ]);
    const continueWatching = page.getByRole('region', { name: 'Continue watching' });
    await openAppAs(page, member, `/title/series/${getSourceId(SERIES_KEY)}`);
    await expect(page.getByRole('radio', { name: 'In progress' })).toBeChecked();
    await page.getByRole('button', { name: 'More options' }).click();
    await page.getByRole('button', { name: status }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
    await expect(continueWatching).toBeHidden();

    await page.getByRole('tab', { name: 'Library' }).click();
    await page.getByRole('link', { name: status }).click();
    await page.getByRole('button', { name: 'Episodes' }).click();
    await page.getByRole('checkbox', { name: 'S2E1' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('radio', { name: 'In progress' })).toBeChecked();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(continueWatching).toContainText('Next: S2E2');
  });
}
