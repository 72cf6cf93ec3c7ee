import { defineConfig } from '@playwright/test';
import { getHeadlessShellLaunchOptions } from './test/support/chromium.ts';
import { TEST_WORKER_COUNT } from './test/support/worker-count.ts';

/** Above the app's longest sync retry delay (30 s) plus its request timeout (10 s). */
const STEP_TIMEOUT_MS = 45_000;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: TEST_WORKER_COUNT,
  timeout: 180_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    colorScheme: 'dark',
    // Each fade delays the next step. Tests of focus, gestures and the roulette's reel enable motion.
    reducedMotion: 'reduce',
    // Its installation costs a second of CPU, and ends at a different step in each run.
    serviceWorkers: 'block',
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
    launchOptions: getHeadlessShellLaunchOptions(),
  },
});
