import type { Locator } from '@playwright/test';
import { readSignInCode } from '../support/sign-in-code.ts';
import { expect, test } from './support/fixtures.ts';
import { openAppAs } from './support/sign-in.ts';

const MAX_TAB_PRESS_COUNT = 60;

test.use({ hasTouch: false, reducedMotion: 'no-preference' });

function isFocused(control: Locator) {
  return control.evaluate((element) => element === document.activeElement);
}

/** Presses Tab until `control` has the focus, and asserts that it shows a focus outline. */
async function focusWithTab(control: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await isFocused(control)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await expect(control).not.toHaveCSS('outline-width', '0px');
}

async function pressKey(control: Locator, key: string) {
  await focusWithTab(control);
  await control.page().keyboard.press(key);
}

async function typeText(field: Locator, text: string) {
  await focusWithTab(field);
  await field.page().keyboard.type(text);
}

test('the main path works by keyboard alone, with visible focus', async ({ page, backend }) => {
  const email = 'keyboard@example.org';

  await test.step('sign up', async () => {
    await page.goto('/');
    await pressKey(page.getByRole('button', { name: 'Sign in with e-mail' }), 'Enter');
    await typeText(page.getByRole('textbox', { name: 'E-mail address' }), `${email}\n`);
    await focusWithTab(page.getByRole('textbox', { name: 'Code' }));
    await page.keyboard.type(readSignInCode(backend.smtp.messages, email));
    await typeText(page.getByRole('textbox', { name: 'Handle' }), 'keyboard');
    await typeText(page.getByRole('textbox', { name: 'Display name' }), 'Keyboard');
    await pressKey(page.getByRole('button', { name: 'Save profile' }), 'Enter');
  });

  await test.step('find and rate a series', async () => {
    await pressKey(page.getByRole('button', { name: 'Go to Search' }), 'Enter');
    await typeText(page.getByRole('searchbox', { name: 'Search titles' }), 'Shadow and Bone');
    await expect(page.getByRole('link')).toHaveCount(1);
    await pressKey(page.getByRole('link', { name: 'Shadow and Bone' }), 'Enter');
    await pressKey(page.getByRole('slider', { name: 'Your rating' }), 'End');
  });

  await test.step('mark an episode', async () => {
    await pressKey(page.getByRole('button', { name: 'Episodes' }), 'Enter');
    await pressKey(page.getByRole('checkbox', { name: 'S1E1' }), 'Space');
    await pressKey(page.getByRole('button', { name: 'Back' }), 'Enter');
    await expect(page.getByRole('slider', { name: 'Your rating' })).toBeVisible();
    await pressKey(page.getByRole('button', { name: 'Back' }), 'Enter');
  });

  await test.step('see the result in Library and on Home', async () => {
    await pressKey(page.getByRole('tab', { name: 'Library' }), 'Enter');
    await expect(page.getByRole('link', { name: 'In progress, rated 10' })).toBeVisible();
    await pressKey(page.getByRole('tab', { name: 'Home' }), 'Enter');
    await expect(page.getByRole('link', { name: 'Shadow and Bone, Next: S1E2' })).toBeVisible();
  });
});

test('a sheet takes the focus, and Escape returns it to the opener', async ({ page, backend }) => {
  await openAppAs(page, await backend.createMember(), '/settings');
  const opener = page.getByRole('button', { name: 'Streaming region' });
  await pressKey(opener, 'Enter');
  await focusWithTab(page.getByRole('dialog').getByRole('button', { name: 'Close' }));

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(opener).toBeFocused();
});
