import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser, type Page } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../test/support/chromium.ts';
import { startDemoApp, type DemoApp } from './demo-app.ts';
import { listScreens } from './screens.ts';
import { createStrip } from './strip.ts';
import { visitScreens, waitForRender } from './visit-screens.ts';

const README_IMAGE_PATH = 'docs/images/screens.png';
const README_SCREEN_NAMES = ['home', 'title-film', 'episodes', 'roulette-pick', 'profile'];
const PHONE_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [{ width: 320, height: 568 }, { width: 1280, height: 800 }, PHONE_VIEWPORT];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_CAPTURE_HEIGHT = 2_400;

function openPage(browser: Browser, deviceScaleFactor: number): Promise<Page> {
  return browser.newPage({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor,
    colorScheme: 'dark',
    locale: 'en-GB',
  });
}

/** How many pixels the longest scrolling area of the open sheet, or else of the screen, hides. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document;
    const overflows = [...root.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    await waitForRender(page);
    const contentHeight = height + (await measureOverflow(page));
    await page.setViewportSize({ width, height: Math.min(contentHeight, MAX_CAPTURE_HEIGHT) });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForRender(page);
      await page.screenshot({ path: `${pathPrefix}-${width}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}

async function captureAllScreens(
  app: DemoApp,
  browser: Browser,
  outputDirectory: string,
): Promise<void> {
  await visitScreens(
    app,
    listScreens(app),
    () => openPage(browser, 1),
    (page, name) => captureVariants(page, join(outputDirectory, name)),
  );
}

async function captureReadmeImage(app: DemoApp, browser: Browser): Promise<void> {
  const allScreens = listScreens(app).map(({ sheets, ...screen }) => screen);
  const screenshots: Buffer[] = [];
  await visitScreens(
    app,
    README_SCREEN_NAMES.flatMap((name) => allScreens.filter((screen) => screen.name === name)),
    () => openPage(browser, 2),
    async (page) => void screenshots.push(await page.screenshot()),
  );
  await writeFile(README_IMAGE_PATH, await createStrip(screenshots));
}

const { all: outputDirectory } = parseArgs({ options: { all: { type: 'string' } } }).values;
const browser = await chromium.launch(getChromiumLaunchOptions());
const app = await startDemoApp();
try {
  if (outputDirectory) await captureAllScreens(app, browser, outputDirectory);
  else await captureReadmeImage(app, browser);
  console.log(`Saved ${outputDirectory ?? README_IMAGE_PATH}`);
} finally {
  await browser.close();
  await app.stop();
}
