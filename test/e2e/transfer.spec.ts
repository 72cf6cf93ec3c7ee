import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { setRating } from '@tracker/core/library';
import { readImportFiles } from '@tracker/core/transfer';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { createCsv, createZip } from '../node/core/transfer/fixtures.ts';
import { pressButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';
import { keepToastsVisible } from './support/timers.ts';

const LETTERBOXD_ZIP = createZip({
  'ratings.csv': createCsv('letterboxdRatings', [
    {
      Date: '2024-01-02',
      Name: '1917',
      Year: 2019,
      'Letterboxd URI': 'https://boxd.it/a',
      Rating: 4.5,
    },
    // Without a year, this could be either of two films.
    { Date: '2024-01-03', Name: 'Dune', 'Letterboxd URI': 'https://boxd.it/b', Rating: 3 },
    // The catalogue has this film only under another name.
    {
      Date: '2024-01-04',
      Name: 'Die fabelhafte Welt',
      Year: 2001,
      'Letterboxd URI': 'https://boxd.it/c',
      Rating: 5,
    },
  ]),
});

async function chooseFile(page: Page, name: string, content: Uint8Array | string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

test('a member imports a file, resolves its ambiguous rows and undoes the import', async ({
  page,
  backend,
}) => {
  await openAppAs(page, await backend.createMember(), '/');

  await test.step('import', async () => {
    await pressButton(page, /^Import your history/);
    await chooseFile(page, 'letterboxd.zip', LETTERBOXD_ZIP);
    await expect(page.getByRole('heading', { name: 'From Letterboxd' })).toBeVisible();
    await expect(page.getByRole('group', { name: '3 ratings' })).toBeVisible();
    await pressButton(page, 'Import 3 titles');
    await expect(page.getByRole('heading', { name: '1 title imported' })).toBeVisible();
  });

  await test.step('choose a candidate, then a search result', async () => {
    await pressButton(page, 'Review 2 titles');
    await page.getByRole('radio', { name: 'Dune, Film, 1984' }).click();
    await pressButton(page, 'Import this one');
    await expect(page.getByRole('heading', { name: 'Die fabelhafte Welt' })).toBeVisible();
    await page.getByRole('searchbox').fill('amelie');
    await page.getByRole('radio', { name: 'Amélie, Film, 2001' }).click();
    await pressButton(page, 'Import this one');
    await pressButton(page, 'Done');
    await expect(page.getByRole('group', { name: 'Imported: 3 rows' })).toBeVisible();
    await pressButton(page, 'Go to Library');
    await expect(page.getByRole('link', { name: 'Dune, Film, 1984, Done, rated 6' })).toBeVisible();
  });

  await test.step('undo', async () => {
    await page.goto('/settings/import');
    await pressButton(page, /3 titles imported/);
    await keepToastsVisible(page);
    await pressButton(page, 'Undo this import');
    await pressButton(page, 'Undo import');
    await expect(page.getByText('Import undone')).toBeVisible();
    await expect(page.getByRole('region', { name: 'Your imports' })).toBeHidden();
    await page.goto('/library');
    await expect(page.getByText('Nothing here yet')).toBeVisible();
  });
});

test('a file that yields nothing is refused with the cause', async ({ page, backend }) => {
  await openAppAs(page, await backend.createMember(), '/settings/import');
  await chooseFile(page, 'books.csv', createCsv('goodreads', []));
  await expect(page.getByText('This Goodreads export has no rows.')).toBeVisible();
});

test('the export is one ZIP that includes an unsent edit', async ({ page, backend }) => {
  const member = await createMemberWithLibrary(backend, [
    [SAMPLE_KEYS.duneFilm, (context) => setRating(context, 4)],
  ]);
  await openAppAs(page, member, '/title/film/438631');
  await expect(page.getByRole('radio', { name: 'Done' })).toBeChecked();
  await page.route('**/sync', (route) => route.abort());
  const failedSync = page.waitForEvent('requestfailed', (request) =>
    Boolean(request.postData()?.includes('rating')),
  );
  await page.getByTestId('rating-8').click();
  await failedSync;
  await page.goto('/settings');
  const exportButton = page.getByRole('button', { name: /^Export/ });
  await keepToastsVisible(page);
  await exportButton.click();
  await expect(page.getByText('No connection. Check your network and try again')).toBeVisible();

  await page.unroute('**/sync');
  const [download] = await Promise.all([page.waitForEvent('download'), exportButton.click()]);
  const archive = {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
  expect(archive.name).toMatch(/^movie-book-tracker-.+\.zip$/);
  expect((await readImportFiles([archive], 'UTC')).items).toMatchObject([
    { title: 'Dune', rating: 8 },
  ]);
});
