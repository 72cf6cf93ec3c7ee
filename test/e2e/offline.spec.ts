import type { Page } from '@playwright/test';
import { getSourceId, getTitleDetailsRoute } from '@tracker/core/catalogue';
import { markEpisode } from '@tracker/core/library';
import { MAX_RECORDS_PER_MEMBER } from '@tracker/core/sync';
import { noop } from 'es-toolkit';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { editTitle, pullLibrary } from '../support/library.ts';
import type { TestMember } from '../support/members.ts';
import type { Backend } from './support/backend.ts';
import { expect, test } from './support/fixtures.ts';
import { openAppAs, signInWithEmail } from './support/sign-in.ts';
import { keepToastsVisible } from './support/timers.ts';

const SERIES_KEY = SAMPLE_KEYS.twoSeasonSeries;
const EPISODES_PATH = `/title/series/${getSourceId(SERIES_KEY)}/episodes`;

/** A member who has watched S1E1 on another device. */
async function createViewer(backend: Backend) {
  const member = await backend.createMember();
  const params = { type: 'series', id: getSourceId(SERIES_KEY) } as const;
  const series = await member.api.callRoute(getTitleDetailsRoute, { params });
  await editTitle(member, series, (context) => markEpisode(context, { season: 1, episode: 1 }));
  return member;
}

function getEpisode(page: Page, label: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${label}\\b`) });
}

async function pullMarkedEpisodes(member: TestMember) {
  return Object.keys((await pullLibrary(member)).records.get(SERIES_KEY)?.marks ?? {}).sort();
}

test('check 11: an offline mark stays, and survives a reinstall after reconnecting', async ({
  page,
  context,
  backend,
  openDevice,
}) => {
  const member = await createViewer(backend);
  await openAppAs(page, member, EPISODES_PATH);
  await expect(getEpisode(page, 'S1E1')).toBeChecked();

  await context.setOffline(true);
  await getEpisode(page, 'S1E2').click();
  await expect(page.getByText('Offline · 1 unsent edit').filter({ visible: true })).toBeVisible();
  await expect(getEpisode(page, 'S1E2')).toBeChecked();
  expect(await pullMarkedEpisodes(member)).toEqual(['1:1']);

  await context.setOffline(false);
  await expect.poll(() => pullMarkedEpisodes(member)).toEqual(['1:1', '1:2']);

  const reinstalledPage = await openDevice();
  await signInWithEmail(reinstalledPage, backend, member.email);
  await reinstalledPage.goto(EPISODES_PATH);
  await expect(getEpisode(reinstalledPage, 'S1E2')).toBeChecked();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a series never opened on this device works offline, across restarts', async ({
    page,
    context,
    backend,
  }) => {
    await openAppAs(page, await createViewer(backend));
    await expect(page.getByRole('button', { name: /S1E2 watched/ })).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);

    await context.setOffline(true);
    await page.goto(EPISODES_PATH);
    await getEpisode(page, 'S1E2').click();
    await page.goto('/');
    await expect(page.getByRole('button', { name: /S1E3 watched/ })).toBeVisible();
    await expect(page.getByText('Offline · 1 unsent edit')).toBeVisible();
  });

  test("two offline tabs do not overwrite each other's queue", async ({
    page,
    context,
    backend,
  }) => {
    const member = await createViewer(backend);
    await openAppAs(page, member, EPISODES_PATH);
    await expect(getEpisode(page, 'S1E1')).toBeChecked();
    const secondTab = await context.newPage();
    await secondTab.goto(EPISODES_PATH);
    await expect(getEpisode(secondTab, 'S1E1')).toBeChecked();

    await context.setOffline(true);
    await getEpisode(page, 'S1E2').click();
    await getEpisode(secondTab, 'S1E3').click();
    await Promise.all([page.close(), secondTab.close()]);

    await context.setOffline(false);
    await (await context.newPage()).goto('/');
    await expect.poll(() => pullMarkedEpisodes(member)).toEqual(['1:1', '1:2', '1:3']);
  });
});

test('a backend that hangs counts as offline', async ({ page, backend }) => {
  await page.clock.install();
  await openAppAs(page, await createViewer(backend));
  const markButton = page.getByRole('button', { name: /S1E2 watched/ });
  await expect(markButton).toBeVisible();

  await page.route('**/sync', noop);
  await Promise.all([page.waitForRequest('**/sync'), markButton.click()]);
  await page.clock.fastForward('00:11');
  await expect(page.getByText('Offline · 1 unsent edit')).toBeVisible();
});

test('a refused write shows "Not allowed" and is taken back', async ({ page, backend }) => {
  const member = await backend.createMember();
  await backend.db
    .insertInto('libraries')
    .values({ user_id: member.id, record_count: MAX_RECORDS_PER_MEMBER })
    .execute();
  await openAppAs(page, member, `/title/film/${getSourceId(SAMPLE_KEYS.duneFilm)}`);
  await keepToastsVisible(page);
  await page.getByRole('radio', { name: 'Watchlist' }).click();
  await expect(page.getByText('Not allowed')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Watchlist' })).not.toBeChecked();
});

test('full storage is told to the member, and the mark is still sent', async ({
  page,
  backend,
}) => {
  const member = await createViewer(backend);
  await openAppAs(page, member);
  const markButton = page.getByRole('button', { name: /S1E2 watched/ });
  await expect(markButton).toBeVisible();
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem(`filler.${length}`, 'x'.repeat(length));
      } catch {
        continue;
      }
    }
  });

  await markButton.click();
  await expect(page.getByText(/storage is full/)).toBeVisible();
  await expect.poll(() => pullMarkedEpisodes(member)).toEqual(['1:1', '1:2']);
});
