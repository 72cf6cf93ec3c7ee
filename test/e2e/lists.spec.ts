import type { Page } from '@playwright/test';
import { addToLibrary, setPrivacy, type TitleAction } from '@tracker/core/library';
import { groupItemsByList, saveList, setListPosition } from '@tracker/core/lists';
import { range } from 'es-toolkit';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { createFriendship } from '../support/friends.ts';
import { editMember, editTitle, editTitles, pullLibrary } from '../support/library.ts';
import type { TestMember } from '../support/members.ts';
import { LIST_IDS } from '../support/record-arbitraries.ts';
import type { Backend } from './support/backend.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';
import { keepToastsVisible } from './support/timers.ts';

const [LIST_ID] = LIST_IDS;
const { film1917, breakingBad, duneBook } = SAMPLE_KEYS;

/** The private list "Weekend" holds 1917, Breaking Bad and Dune, none of them in the library. */
async function createListOwner(backend: Backend) {
  const member = await createMemberWithLibrary(
    backend,
    [film1917, breakingBad, duneBook].map((titleKey, index): [string, TitleAction] => [
      titleKey,
      (context) => setListPosition(context, LIST_ID, index),
    ]),
  );
  await editMember(member, (context) =>
    saveList(context, LIST_ID, { name: 'Weekend', is_shared: false }),
  );
  return member;
}

async function pullListKeys(member: TestMember) {
  const { records } = await pullLibrary(member);
  return groupItemsByList([...records.values()])
    .get(LIST_ID)
    ?.map(({ titleKey }) => titleKey);
}

function getRow(page: Page, name: string) {
  return page.getByRole('group', { name });
}

test('a list is created from a title and filled from the library while offline', async ({
  page,
  backend,
}) => {
  const member = await createMemberWithLibrary(backend, [
    [film1917, addToLibrary],
    [duneBook, addToLibrary],
  ]);
  await openAppAs(page, member, '/library');
  await page.getByRole('link', { name: '1917' }).click();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Add to list' }).click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Epics');
  await page.getByRole('button', { name: 'Create list' }).click();
  await expect(page.getByRole('button', { name: 'On 1 list' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Lists' }).click();
  await page.getByRole('link', { name: 'Epics, 1 title · Private' }).click();
  await page.getByRole('button', { name: 'Add titles' }).click();
  await page.getByRole('checkbox', { name: 'Dune' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getRow(page, '2. Dune')).toBeVisible();
});

test('a list is reordered by number, by button and by drag', async ({ page, backend }) => {
  const member = await createListOwner(backend);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openAppAs(page, member, `/lists/${LIST_ID}`);
  await page.getByRole('button', { name: 'Options for Dune' }).click();
  await page.getByRole('button', { name: 'Move to a number' }).click();
  await page.getByRole('textbox', { name: 'Number in the list' }).fill('1');
  await page.getByRole('button', { name: 'Move title' }).click();
  await expect(getRow(page, '1. Dune')).toBeVisible();

  await page.getByRole('button', { name: 'Reorder' }).click();
  await page.getByRole('button', { name: 'Move 1917 down' }).click();
  await expect.poll(() => pullListKeys(member)).toEqual([duneBook, breakingBad, film1917]);

  const getHandle = (name: string) => getRow(page, name).getByTestId('drag-handle');
  await getHandle('3. 1917').hover();
  await getHandle('1. Dune').dragTo(getHandle('3. 1917'), { steps: 20 });
  await expect.poll(() => pullListKeys(member)).toEqual([breakingBad, film1917, duneBook]);
});

test('reordering a long list follows a title across pages', async ({ page, backend }) => {
  const member = await createListOwner(backend);
  await editTitles(
    member,
    range(23).map((index) => [
      backend.tmdb.addTitle({ id: `film:${8_400_000 + index}`, title: `Reel ${index}` }),
      (context) => setListPosition(context, LIST_ID, -1 - index),
    ]),
  );
  await openAppAs(page, member, `/lists/${LIST_ID}`);
  await page.getByRole('button', { name: 'Reorder' }).click();
  await page.getByRole('button', { name: 'Next page' }).click();
  await page.getByRole('button', { name: 'Move Dune up' }).click();
  await expect(page.getByRole('button', { name: '1–25 of 26' })).toBeVisible();
  await expect(getRow(page, '25. Dune')).toBeVisible();
});

test('Spin opens the roulette on the list', async ({ page, backend }) => {
  await openAppAs(page, await createListOwner(backend), `/lists/${LIST_ID}`);
  await page.getByRole('button', { name: 'Spin the roulette on this list' }).click();
  await expect(page).toHaveURL(`/roulette?list=${LIST_ID}`);
  await expect(page.getByRole('heading', { name: 'Roulette' })).toBeVisible();
});

test('a deleted list comes back whole with Undo', async ({ page, backend }) => {
  await openAppAs(page, await createListOwner(backend), '/lists');
  await page.getByRole('link', { name: 'Weekend' }).click();
  await page.getByRole('button', { name: 'List options' }).click();
  await keepToastsVisible(page);
  await page.getByRole('button', { name: 'Delete list' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No lists yet')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('link', { name: 'Weekend, 3 titles' })).toBeVisible();
});

test('a friend sees a shared list without its private entry', async ({
  page,
  backend,
  openDevice,
}) => {
  const owner = await createListOwner(backend);
  const friend = await backend.createMember();
  await createFriendship(owner, friend);
  await editTitle(owner, breakingBad, (context) => setPrivacy(context, true));

  await openAppAs(page, owner, `/lists/${LIST_ID}`);
  await page.getByRole('button', { name: 'List options' }).click();
  await page.getByRole('button', { name: 'Name and sharing' }).click();
  await page.getByRole('switch', { name: 'Share with friends' }).click();
  await page.getByRole('button', { name: 'Save list' }).click();
  await expect
    .poll(async () => (await pullLibrary(owner)).memberRecord.list_sharing?.[LIST_ID]?.value)
    .toBe(true);

  const friendPage = await openDevice();
  await openAppAs(friendPage, friend, `/member/${owner.handle}`);
  await friendPage.getByRole('link', { name: 'Weekend, 2 titles' }).click();
  await expect(getRow(friendPage, '2. Dune')).toBeVisible();
  await expect(getRow(friendPage, 'Breaking Bad')).toBeHidden();
});
