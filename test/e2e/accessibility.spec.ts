import { expect, test, type Page } from '@playwright/test';
import axeCore, { type RunOptions } from 'axe-core';
import { startDemoApp, type DemoApp } from '../../dev/screenshots/demo-app.ts';
import { listScreens } from '../../dev/screenshots/screens.ts';
import { visitScreens, waitForRender } from '../../dev/screenshots/visit-screens.ts';

/** The global that `axeCore.source` defines in the page. */
declare const axe: typeof axeCore;

const TIMEOUT_PER_SCREEN_MS = 20_000;

/** `region` is slow, and its impact is only moderate. */
const ALL_RULES: RunOptions = { rules: { region: { enabled: false } } };
const COLOR_RULES: RunOptions = { runOnly: ['color-contrast', 'link-in-text-block'] };

async function findSeriousViolations(page: Page, ruleOptions: RunOptions) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeCore.source);
  return page.evaluate(async (options) => {
    const { violations } = await axe.run({
      ...options,
      resultTypes: ['violations'],
      selectors: false,
      preload: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  }, ruleOptions);
}

async function switchTheme(page: Page) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const oldColor = await page.evaluate(() => getComputedStyle(document.body).backgroundColor);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await expect(page.locator('body')).not.toHaveCSS('background-color', oldColor);
  await waitForRender(page);
}

/** The themes differ only in colour, so the second one needs only the colour rules. */
async function checkBothThemes(page: Page, screenName: string) {
  expect.soft(await findSeriousViolations(page, ALL_RULES), screenName).toEqual([]);
  await switchTheme(page);
  expect.soft(await findSeriousViolations(page, COLOR_RULES), screenName).toEqual([]);
}

let app: DemoApp;
test.beforeAll(async () => {
  app = await startDemoApp();
});
test.afterAll(() => app.stop());

test('axe reports nothing serious on any screen or main sheet, in either theme', async ({
  browser,
}) => {
  const screens = listScreens(app);
  test.setTimeout(screens.length * TIMEOUT_PER_SCREEN_MS);
  await visitScreens(app, screens, () => browser.newPage(), checkBothThemes);
});
