import { createImage } from '../support/images.ts';
import { readSignInCode } from '../support/sign-in-code.ts';
import { expect, test } from './support/fixtures.ts';
import { choosePhoto } from './support/photo.ts';
import { completeSetup, requestSignInCode, signInWithEmail } from './support/sign-in.ts';

test('check 1: a new account starts empty', async ({ page, backend }) => {
  await signInWithEmail(page, backend, 'new.member@example.org');
  await completeSetup(page, 'mila_r');

  await expect(page.getByText("Search for something you've seen")).toBeVisible();
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('cancelling sign-in stays on Welcome', async ({ page }) => {
  await page.goto('/');
  await requestSignInCode(page, 'cancelled@example.org');
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/welcome');
});

test('an unreachable backend asks to retry, and keeps the typed address', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in with e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('retry@example.org');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Sign-in unavailable, retry')).toBeVisible();

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('code sent to retry@example.org')).toBeVisible();
});

test('a returning member corrects a wrong code and reaches Home', async ({ page, backend }) => {
  const { email } = await backend.createMember();
  await page.goto('/');
  await requestSignInCode(page, email);
  const code = readSignInCode(backend.smtp.messages, email);
  const codeField = page.getByRole('textbox', { name: 'Code' });

  await codeField.fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code is not right')).toBeVisible();
  await codeField.fill(code);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a link opened while signed out survives restarts, sign-in and setup', async ({
  page,
  backend,
}) => {
  await page.goto('/title/film/438631?from=invite');
  await expect(page).toHaveURL('/welcome');
  await page.goto('/');
  await signInWithEmail(page, backend, 'invited@example.org');
  await page.goto('/');
  await completeSetup(page, 'invited');

  await expect(page).toHaveURL('/title/film/438631?from=invite');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the handle is checked as it is typed', async ({ page, backend }) => {
  const owner = await backend.createMember();
  await signInWithEmail(page, backend, 'handle.check@example.org');
  const handleField = page.getByRole('textbox', { name: 'Handle' });

  await handleField.fill('two words');
  await expect(page.getByRole('alert')).toHaveText('Use 3 to 20 letters (a–z), digits or _');
  await handleField.fill(owner.handle);
  await expect(page.getByRole('alert')).toHaveText('That handle is taken');
  await handleField.fill('@Still_Free');
  await expect(page.getByText('@still_free is available')).toBeVisible();
});

test.describe('on a device in New Zealand', () => {
  test.use({ locale: 'en-NZ', timezoneId: 'Pacific/Auckland' });

  test("setup saves the photo, the genres, and the device's region and zone", async ({
    page,
    backend,
  }) => {
    await signInWithEmail(page, backend, 'auckland@example.org');
    await choosePhoto(page, await createImage('red').png().toBuffer());
    await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
    await page.getByRole('checkbox', { name: 'Science fiction' }).click();
    await completeSetup(page, 'auckland');
    await expect(page).toHaveURL('/');

    const profile = await backend.db
      .selectFrom('profiles')
      .selectAll()
      .where('handle', '=', 'auckland')
      .executeTakeFirst();
    expect(profile).toMatchObject({
      avatar_url: expect.stringContaining('/avatars/'),
      favourite_genres: ['SF'],
      region: 'NZ',
      time_zone: 'Pacific/Auckland',
    });
  });
});
