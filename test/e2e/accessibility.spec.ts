import { test } from '@playwright/test';
import { startDemoApp, type DemoApp } from '../../dev/screenshots/demo-app.ts';
import { listScreens } from '../../dev/screenshots/screens.ts';
import { visitScreens } from '../../dev/screenshots/visit-screens.ts';
import { checkBothThemes } from './support/axe.ts';

const TIMEOUT_PER_SCREEN_MS = 20_000;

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
