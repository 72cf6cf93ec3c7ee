import { addToLibrary } from '@tracker/core/library';
import { range } from 'es-toolkit';
import { createTitleRow } from '../../apps/server/src/features/catalogue/index.ts';
import { createDataSetTitle } from '../../dev/sample-catalogue/index.ts';
import { editTitles } from '../support/library.ts';
import { expect, test } from './support/fixtures.ts';
import { openAppAs } from './support/sign-in.ts';

const ENTRY_COUNT = 300;
const MAX_MOUNTED_ROW_COUNT = 60;

test('a large library stays virtualised and current behind Title Detail', async ({
  page,
  backend,
}) => {
  const titles = range(ENTRY_COUNT).map((index) =>
    createDataSetTitle({ id: `film:${8_300_000 + index}`, title: `Reel ${index}` }),
  );
  await backend.db
    .insertInto('titles')
    .values(titles.map((title) => createTitleRow(title, Date.now())))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const member = await backend.createMember();
  await editTitles(
    member,
    titles.map((title) => [title, addToLibrary]),
  );
  await openAppAs(page, member, '/library');
  await expect(page.getByText(`${ENTRY_COUNT} titles`)).toBeVisible();

  await page.getByRole('link', { name: 'Reel' }).first().click();
  await page.getByTestId('rating-8').click();
  await expect(page.getByRole('radio', { name: 'Done' })).toBeChecked();
  const mountedRowCount = await page.getByRole('link', { includeHidden: true }).count();
  expect(mountedRowCount).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('link', { name: 'Done, rated 8' })).toBeVisible();
});
