import type { Locator, Page } from '@playwright/test';
import { markEpisode, setStatus, type TitleAction } from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { clearRenders, listRenderedLabels, recordRenders } from './support/render-recorder.ts';
import { openAppAs } from './support/sign-in.ts';

const markFirstEpisode: TitleAction = (context) => markEpisode(context, { season: 1, episode: 1 });

/** Records the renders from the tap until the server has answered the edit. */
async function recordTap(page: Page, control: Locator) {
  // A trial tap waits until the layout is stable.
  await control.tap({ trial: true });
  await clearRenders(page);
  const reply = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('"marks"')),
  );
  await control.tap();
  await (await reply).finished();
}

test.beforeEach(async ({ page, backend }) => {
  const member = await createMemberWithLibrary(backend, [
    [SAMPLE_KEYS.seriesWithSpecials, markFirstEpisode],
    [SAMPLE_KEYS.twoSeasonSeries, markFirstEpisode],
    [SAMPLE_KEYS.duneBook, (context) => setStatus(context, 'in_progress')],
  ]);
  await recordRenders(page);
  await openAppAs(page, member);
});

test('a mark on Home renders its own card and no other', async ({ page }) => {
  const shelves = page.getByRole('region', { name: /Continue watching|Currently reading/ });
  const cards = shelves.getByRole('link');
  await expect(cards).toHaveCount(3);

  await recordTap(page, shelves.getByRole('button', { name: 'S1E2 watched' }).first());

  expect(await listRenderedLabels(cards)).toEqual([expect.stringContaining('S1E3')]);
});

test.describe('a tick on Episodes', () => {
  test.beforeEach(async ({ page }) => {
    // Home renders its cards only while it has the focus.
    await expect(page.getByRole('link', { name: 'Shadow and Bone, Next' })).toBeVisible();
    await page.getByRole('tab', { name: 'Library' }).click();
    await page.getByRole('link', { name: 'Shadow and Bone, Series' }).click();
    await page.getByRole('button', { name: 'Episodes' }).click();
    const checkbox = page.getByRole('checkbox', { name: 'S1E2' });
    // The runtime comes with the season's details, which render every row.
    await expect(checkbox).toContainText(' min');
    await recordTap(page, checkbox);
  });

  test('renders its own row and not the list', async ({ page }) => {
    const rows = page.getByRole('checkbox');
    const listCells = rows.locator('../..');

    expect(await listRenderedLabels(rows)).toEqual([expect.stringContaining('S1E2')]);
    expect(await listRenderedLabels(listCells)).toEqual([]);
  });

  test('renders neither Home nor the Library, which it covers', async ({ page }) => {
    const coveredLinks = page.getByRole('link', { name: /^Shadow and Bone/, includeHidden: true });

    await expect(coveredLinks).toHaveCount(2);
    expect(await listRenderedLabels(coveredLinks)).toEqual([]);
  });
});
