import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Rendering the address bar's pop-ups costs almost a second of CPU in each new profile.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, so it repeats the entries that automation relies on.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

function findChromium(executableNames: string[]) {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath = executableNames
    .flatMap((name) => directories.map((directory) => join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

export function getChromiumLaunchOptions(executableNames = EXECUTABLE_NAMES) {
  return {
    executablePath: findChromium(executableNames),
    args: [
      // No other host resolves, so poster URLs and other outside addresses are never contacted.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}

/** Prefers Chromium's headless shell, which builds no browser window for each profile. */
export function getHeadlessShellLaunchOptions() {
  return getChromiumLaunchOptions(['chromium-headless-shell', ...EXECUTABLE_NAMES]);
}
