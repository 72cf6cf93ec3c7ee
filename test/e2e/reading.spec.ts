import { setStatus } from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { pullLibrary } from '../support/library.ts';
import type { Backend } from './support/backend.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';

function createReader(backend: Backend) {
  return createMemberWithLibrary(backend, [
    [SAMPLE_KEYS.duneBook, (context) => setStatus(context, 'in_progress')],
  ]);
}

test('Home updates the page and the page count while offline', async ({ page, backend }) => {
  const member = await createReader(backend);
  await openAppAs(page, member);
  await page.getByRole('button', { name: 'Update progress in Dune' }).click();
  await page.context().setOffline(true);

  await page.getByRole('textbox', { name: 'Current page' }).fill('1500');
  await page.getByRole('button', { name: 'Save progress' }).click();
  await expect(page.getByText('That is past the last page')).toBeVisible();
  await page.getByRole('textbox', { name: 'Pages in my copy' }).fill('2000');
  await page.getByRole('button', { name: 'Save progress' }).click();
  await expect(page.getByRole('link', { name: 'Dune, Page 1,500, 500 pages left' })).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await pullLibrary(member)).records.get(SAMPLE_KEYS.duneBook))
    .toMatchObject({ page_count: { value: 2000 }, reading_progress: { value: { amount: 1500 } } });
});

test('Title Detail takes a percentage, and finishes the book', async ({ page, backend }) => {
  await openAppAs(page, await createReader(backend), '/title/book/OL0001W');
  await page.getByRole('button', { name: 'Update progress', exact: true }).click();
  await page.getByRole('radio', { name: 'Percent' }).click();
  await page.getByRole('textbox', { name: 'Percent read' }).fill('40');
  await page.getByRole('button', { name: 'Save progress' }).click();
  await expect(page.getByRole('progressbar', { name: 'Reading progress' })).toHaveAttribute(
    'aria-valuenow',
    '40',
  );

  await page.getByRole('button', { name: 'Update progress', exact: true }).click();
  await page.getByRole('button', { name: 'Finished' }).click();
  await expect(page.getByRole('radio', { name: 'Read', exact: true })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Log a reread' })).toBeVisible();
});
