import { getChromiumLaunchOptions } from '../support/chromium.ts';
import { expect, test } from './support/fixtures.ts';

// The headless shell does not check installability.
test.use({ serviceWorkers: 'allow', launchOptions: getChromiumLaunchOptions() });

test('Chromium finds the web build installable on a home screen', async ({ page, context }) => {
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  const devTools = await context.newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data ?? '{}')).toMatchObject({ display: 'standalone', start_url: '/' });
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Every Playwright context is an incognito profile.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
