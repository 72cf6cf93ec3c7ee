import { listViewings } from '@tracker/core/diary';
import { markEpisodesUpTo, MAX_VIEWING_NOTE_LENGTH } from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { pullLibrary } from '../support/library.ts';
import type { TestMember } from '../support/members.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';
import { keepToastsVisible } from './support/timers.ts';
import { createViewingAction } from './support/viewings.ts';

const { duneFilm, twoSeasonSeries } = SAMPLE_KEYS;
const DUNE_PATH = '/title/film/438631';

async function pullViewings(member: TestMember) {
  return listViewings((await pullLibrary(member)).records.get(duneFilm)?.viewings);
}

test('finishing a film logs it, and its date can be changed but not to the future', async ({
  page,
  backend,
}) => {
  const member = await backend.createMember();
  await openAppAs(page, member, DUNE_PATH);
  await page.getByRole('radio', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: 'Diary' }).click();
  await page.getByRole('button', { name: 'Edit Dune' }).click();

  await page.getByLabel('Watched on').fill('2999-01-01');
  await expect(page.getByText('The date cannot be in the future')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save entry' })).toBeDisabled();

  await page.getByLabel('Watched on').fill('2021-10-22');
  await page.getByRole('button', { name: 'Save entry' }).click();
  await expect(page.getByRole('heading', { name: 'October 2021' })).toBeVisible();
  await expect.poll(() => pullViewings(member)).toMatchObject([{ viewed_on: '2021-10-22' }]);
});

test('a new entry finishes the film only when its sheet closes', async ({ page, backend }) => {
  const member = await backend.createMember();
  await openAppAs(page, member, DUNE_PATH);
  await page.getByRole('button', { name: 'Log with a date' }).click();
  await page.getByRole('dialog').getByTestId('rating-9').click();
  await expect.poll(() => pullViewings(member)).toMatchObject([{ rating: 9 }]);
  expect((await pullLibrary(member)).records.get(duneFilm)?.status).toBeUndefined();

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('radio', { name: 'Done' })).toBeChecked();
});

test('a rewatch typed offline keeps its whole note when the sheet is closed', async ({
  page,
  backend,
}) => {
  const member = await createMemberWithLibrary(backend, [
    [duneFilm, createViewingAction('2021-10-22')],
  ]);
  const note = 'Sand.'.repeat(MAX_VIEWING_NOTE_LENGTH / 5);
  await openAppAs(page, member, DUNE_PATH);
  await page.getByRole('button', { name: 'Log a rewatch' }).click();
  await page.context().setOffline(true);

  await page.getByRole('checkbox', { name: 'Unknown date' }).click();
  await page.getByRole('dialog').getByTestId('rating-9').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Date unknown' })).toContainText('Sand.');

  await page.context().setOffline(false);
  await expect
    .poll(() => pullViewings(member))
    .toMatchObject([{ viewed_on: '2021-10-22' }, { viewed_on: null, rating: 9, note }]);
});

test('deleting an entry with a note asks first, and can be undone', async ({ page, backend }) => {
  const member = await createMemberWithLibrary(backend, [
    [duneFilm, createViewingAction('2021-10-22', { note: 'Opening night' })],
  ]);
  await openAppAs(page, member, '/diary');
  await page.getByRole('button', { name: 'Edit Dune' }).click();
  await keepToastsVisible(page);
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Your diary is empty')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('link', { name: 'Dune, 22 Oct 2021' })).toContainText(
    'Opening night',
  );
});

test('episodes of one day share a row, whose date can be changed', async ({ page, backend }) => {
  const member = await createMemberWithLibrary(backend, [
    [twoSeasonSeries, (context) => markEpisodesUpTo(context, { season: 1, episode: 3 })],
  ]);
  await openAppAs(page, member, '/diary');
  await page.getByRole('button', { name: 'Edit Shadow and Bone' }).click();
  await page.getByLabel('Watched on').fill('2022-05-01');
  await page.getByRole('button', { name: 'Save date' }).click();
  await expect(
    page.getByRole('link', { name: 'Shadow and Bone, 1 May 2022, S1E1–E3' }),
  ).toBeVisible();
});
