import { AVATAR_MESSAGES } from '@tracker/core/account';
import { getTitleDetailsRoute } from '@tracker/core/catalogue';
import { addToTopTen, setRating } from '@tracker/core/library';
import { createImage } from '../support/images.ts';
import { editTitles, pullTopTen } from '../support/library.ts';
import type { Backend } from './support/backend.ts';
import { expect, test } from './support/fixtures.ts';
import { choosePhoto } from './support/photo.ts';
import { openAppAs } from './support/sign-in.ts';
import { keepToastsVisible } from './support/timers.ts';

const FIRST_FILM_ID = 7_100_001;

/** A member whose Top 10 holds "Film A", "Film B" and so on, each rated 8. */
async function createMemberWithTopTen(backend: Backend, titleCount: number) {
  const member = await backend.createMember();
  const titleKeys = await Promise.all(
    [...'ABCDEFGHIJ'.slice(0, titleCount)].map(async (letter, index) => {
      const id = String(FIRST_FILM_ID + index);
      backend.tmdb.addTitle({ id: `film:${id}`, title: `Film ${letter}` });
      return (await member.api.callRoute(getTitleDetailsRoute, { params: { type: 'film', id } }))
        .id;
    }),
  );
  await editTitles(
    member,
    titleKeys.map((titleKey) => [titleKey, (context) => setRating(context, 8), addToTopTen]),
  );
  return { member, titleKeys };
}

test('check 5: an eleventh title replaces the chosen position of the Top 10', async ({
  page,
  backend,
}) => {
  const { member, titleKeys } = await createMemberWithTopTen(backend, 10);
  await openAppAs(page, member, '/title/film/438631');
  await page.getByRole('button', { name: 'Add to Top 10' }).click();
  await expect(page.getByText('Which title should Dune replace?')).toBeVisible();
  await page.getByRole('button', { name: 'Replace 4. Film D' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'My profile' }).click();
  await expect(page.getByRole('link', { name: '4. Dune' })).toBeInViewport();
  await expect.poll(() => pullTopTen(member)).toEqual(titleKeys.with(3, 'film:438631'));
});

test('the Top 10 is reordered by button, by drag and by removal', async ({ page, backend }) => {
  const { member, titleKeys } = await createMemberWithTopTen(backend, 3);
  const [keyA, keyB, keyC] = titleKeys;
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openAppAs(page, member, '/profile/top-ten');

  await page.getByRole('button', { name: 'Move Film C up' }).click();
  await expect.poll(() => pullTopTen(member)).toEqual([keyA, keyC, keyB]);

  const getHandle = (name: string) => page.getByRole('group', { name }).getByTestId('drag-handle');
  await getHandle('3. Film B').hover();
  await getHandle('1. Film A').dragTo(getHandle('3. Film B'), { steps: 20 });
  await expect.poll(() => pullTopTen(member)).toEqual([keyC, keyB, keyA]);

  await page.getByRole('button', { name: 'Remove Film B from Top 10' }).click();
  await expect(page.getByRole('group', { name: '2. Film A' })).toBeVisible();
});

test('the profile shows counts, Top 10, activity and ratings while offline', async ({
  page,
  backend,
}) => {
  const { member } = await createMemberWithTopTen(backend, 5);
  await openAppAs(page, member, '/library');
  await expect(page.getByRole('link', { name: 'Film A' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'My profile' }).click();

  await expect(page.getByRole('group', { name: '5 films seen' })).toBeVisible();
  await page.getByRole('button', { name: 'Next titles' }).click();
  await expect(page.getByRole('link', { name: '5. Film E' })).toBeInViewport();
  await expect(
    page.getByRole('region', { name: 'Recent activity' }).getByText('Watched'),
  ).toHaveCount(5);
  await expect(page.getByRole('link', { name: 'Film A, rated 8 out of 10' })).toBeVisible();
});

test('an edited name survives Back, and shows on the profile once saved', async ({
  page,
  backend,
}) => {
  await openAppAs(page, await backend.createMember(), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('New Name');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByRole('heading', { name: 'New Name' })).toBeVisible();
});

test('a refused upload keeps the avatar', async ({ page, backend }) => {
  const member = await backend.createMember();
  const avatar = page.locator(`img[src*="/avatars/${member.id}.jpg"]:visible`);
  await openAppAs(page, member, '/profile/edit');
  await choosePhoto(page, await createImage('red').png().toBuffer());
  await expect(avatar).toHaveJSProperty('naturalWidth', 512);

  await keepToastsVisible(page);
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(page.getByText(AVATAR_MESSAGES.unreadable)).toBeVisible();
  await expect(avatar).toHaveJSProperty('naturalWidth', 512);
});
