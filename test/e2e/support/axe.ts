import { expect, type Page } from '@playwright/test';
import axeCore, { type RunOptions } from 'axe-core';
import { waitForRender } from '../../../dev/screenshots/visit-screens.ts';

/** The global that `axeCore.source` defines in the page. */
declare const axe: typeof axeCore;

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
export async function checkBothThemes(page: Page, screenName: string) {
  expect.soft(await findSeriousViolations(page, ALL_RULES), screenName).toEqual([]);
  await switchTheme(page);
  expect.soft(await findSeriousViolations(page, COLOR_RULES), screenName).toEqual([]);
}
