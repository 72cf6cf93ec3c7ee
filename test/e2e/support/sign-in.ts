import { randomBytes } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { getAccountRoute } from '@tracker/core/account';
import {
  EMPTY_SAVED_SESSION,
  SESSION_STORAGE_KEY,
} from '../../../apps/mobile/src/features/account/session/saved-session.ts';
import { USER_KEYCHAIN_KEY } from '../../../apps/mobile/src/features/account/sign-in/backend-auth-provider.ts';
import type { TestMember } from '../../support/members.ts';
import { readSignInCode } from '../../support/sign-in-code.ts';
import type { Backend } from './backend.ts';

/** From Welcome to the code step. The code has reached the SMTP server when this resolves. */
export async function requestSignInCode(page: Page, email: string) {
  await page.getByRole('button', { name: 'Sign in with e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
}

/** Signs in through the screens and SMTP. `page` is blank or already shows Welcome. */
export async function signInWithEmail(page: Page, backend: Backend, email: string) {
  if (page.url() === 'about:blank') await page.goto('/');
  await requestSignInCode(page, email);
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(readSignInCode(backend.smtp.messages, email));
  await expect(page).not.toHaveURL('/welcome');
}

/** Opens `path` as `member`. The session is stored once, so a later sign-out survives a reload. */
export async function openAppAs(page: Page, member: Omit<TestMember, 'handle'>, path = '/') {
  const { id, email, token } = member;
  const { profile } = await member.api.callRoute(getAccountRoute, {});
  const markerKey = `test.session_stored.${randomBytes(4).toString('hex')}`;
  const valuesByKey = {
    [markerKey]: true,
    [`secret.${USER_KEYCHAIN_KEY}`]: { id, email, token },
    [SESSION_STORAGE_KEY]: { state: { ...EMPTY_SAVED_SESSION, user_id: id, profile }, version: 0 },
  };
  await page.addInitScript(
    (input) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem(input.markerKey)) return;
      for (const [key, value] of Object.entries(input.valuesByKey)) {
        localStorage.setItem(key, JSON.stringify(value));
      }
    },
    { markerKey, valuesByKey },
  );
  await page.goto(path);
}

export async function completeSetup(page: Page, handle: string) {
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Mila');
  await page.getByRole('button', { name: 'Save profile' }).click();
}
