import { addToLibrary } from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';

test('the Library drops a title that was removed on the screen above it', async ({
  page,
  backend,
}) => {
  const member = await createMemberWithLibrary(backend, [
    [SAMPLE_KEYS.film1917, addToLibrary],
    [SAMPLE_KEYS.duneBook, addToLibrary],
  ]);
  await openAppAs(page, member, '/library');
  await page.getByRole('link', { name: '1917' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Remove from library' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('link', { name: 'Dune' })).toBeVisible();
  await expect(page.getByRole('link', { name: '1917' })).toBeHidden();
});
