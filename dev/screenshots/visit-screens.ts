import { expect, type Page } from '@playwright/test';
import { openAppAs } from '../../test/e2e/support/sign-in.ts';
import type { DemoApp } from './demo-app.ts';
import type { Screen } from './screens.ts';

/** `name` identifies the screen or the sheet that `page` shows. */
type Visitor = (page: Page, name: string) => Promise<void>;

export async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function waitForContent(page: Page): Promise<void> {
  await waitForRender(page);
  await page.getByRole('main').waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0, {
    timeout: 30_000,
  });
  await waitForRender(page);
}

/** Navigates as the browser's Forward button does, which is much cheaper than a page load. */
async function navigateInApp(page: Page, path: string): Promise<void> {
  await page.evaluate(async (url) => {
    // Code inside an evaluation is exempt from the content policy, and zod would cache that it may
    // use `eval`. The timer moves the navigation to a task of its own.
    await new Promise((resolve) => setTimeout(resolve));
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function visitScreen(page: Page, screen: Screen, visit: Visitor): Promise<void> {
  await waitForContent(page);
  if (screen.prepare) {
    await screen.prepare(page);
    await waitForContent(page);
  }
  expect(new URL(page.url()).pathname).toBe(screen.path);
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
  await visit(page, screen.name);

  const dialog = page.getByRole('dialog');
  for (const [sheetName, buttonLabel] of Object.entries(screen.sheets ?? {})) {
    await page.getByRole('button', { name: buttonLabel }).click();
    await dialog.waitFor();
    await waitForContent(page);
    await visit(page, `${screen.name}-${sheetName}`);
    await page.keyboard.press('Escape');
    await dialog.waitFor({ state: 'detached' });
  }
}

/** Calls `visit` on each of `screens` and their sheets. `openPage` opens a new browser profile. */
export async function visitScreens(
  app: DemoApp,
  screens: Screen[],
  openPage: () => Promise<Page>,
  visit: Visitor,
): Promise<void> {
  let memberPage: Page | undefined;

  async function openScreen({ path }: Screen): Promise<Page> {
    const isMemberScreen = path !== '/welcome' && path !== '/setup';
    if (isMemberScreen && memberPage) {
      await navigateInApp(memberPage, path);
      return memberPage;
    }
    const page = await openPage();
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const account = isMemberScreen ? app.demoMember : app.accountWithoutProfile;
    if (path === '/welcome') await page.goto(`${app.url}${path}`);
    else await openAppAs(page, account, `${app.url}${path}`);
    if (isMemberScreen) memberPage = page;
    return page;
  }

  for (const screen of screens) {
    const page = await openScreen(screen);
    await visitScreen(page, screen, visit);
    if (page !== memberPage) await page.close();
  }
  await memberPage?.close();
}
