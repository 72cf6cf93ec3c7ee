import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';
import { createViewingAction } from './support/viewings.ts';

test('statistics count by year and for all time while offline, as charts and as text', async ({
  page,
  backend,
}) => {
  const member = await createMemberWithLibrary(backend, [
    [
      SAMPLE_KEYS.duneFilm,
      createViewingAction('2021-10-22'),
      createViewingAction('2021-10-30', { rating: 8 }),
    ],
    [SAMPLE_KEYS.film1917, createViewingAction(null)],
  ]);
  await openAppAs(page, member, '/profile');
  await expect(page.getByRole('group', { name: '2 films seen' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Statistics' }).click();

  await page.getByRole('radio', { name: '2021' }).click();
  await expect(page.getByRole('group', { name: '1 film, + 1 rewatch' })).toBeVisible();
  await expect(page.getByRole('group', { name: '5 hours watched' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Rated 8: 1 title' })).toBeVisible();
  await page.getByRole('button', { name: 'Figures: By month' }).click();
  await expect(page.getByRole('listitem', { name: 'October: 2 films' })).toBeVisible();

  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByRole('group', { name: '2 films, + 1 rewatch' })).toBeVisible();
});

test('a finished book counts towards the reading goal', async ({ page, backend }) => {
  await openAppAs(page, await backend.createMember(), '/title/book/OL0001W');
  await page.getByRole('radio', { name: 'Read', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'My profile' }).click();
  await page.getByRole('button', { name: 'Statistics' }).click();
  await page.getByRole('button', { name: 'Set a goal' }).click();

  await page.getByRole('textbox', { name: 'Books to read' }).fill('0');
  await page.getByRole('button', { name: 'Save goal' }).click();
  await expect(page.getByText('Enter a whole number from 1 to 10,000')).toBeVisible();
  await page.getByRole('textbox', { name: 'Books to read' }).fill('12');
  await page.getByRole('button', { name: 'Save goal' }).click();
  await expect(page.getByRole('region', { name: 'Reading goal' })).toContainText('1 of 12 books');
});
