import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const APP_DIRECTORY = fileURLToPath(new URL('mobile/', import.meta.url));
const POLL_INTERVAL_MS = 250;

/** Without these the Expo CLI contacts Expo's servers and opens a browser. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

interface ExpoOptions {
  port: number;
  apiUrl: string;
  plexTvUrl: string;
  isLan: boolean;
}

export interface ExpoProcess {
  /** Resolves when the process ends, for any reason. */
  exit: Promise<unknown>;
  stop(): Promise<void>;
}

export function startExpo({ port, apiUrl, plexTvUrl, isLan }: ExpoOptions): ExpoProcess {
  const cliPath = createRequire(APP_DIRECTORY).resolve('expo/bin/cli');
  const cliArguments = ['start', '--port', String(port), isLan ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd: APP_DIRECTORY,
    env: {
      ...OFFLINE_ENVIRONMENT,
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_PLEX_TV_URL: plexTvUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exit = once(child, 'exit');
  // Covers a crash of this process, which skips `stop`.
  process.once('exit', () => child.kill());

  return {
    exit,
    async stop() {
      child.kill();
      await exit;
    },
  };
}

async function fetchWhenListening(url: string, signal: AbortSignal): Promise<Response> {
  for (;;) {
    try {
      return await fetch(url, { signal });
    } catch {
      await delay(POLL_INTERVAL_MS, undefined, { signal });
    }
  }
}

/**
 * Metro builds on the first request, so this requests the page and its script. Resolves to false
 * if the build fails; Metro then prints the error and rebuilds after the next edit.
 */
export async function buildWebBundle(port: number, signal: AbortSignal): Promise<boolean> {
  const pageUrl = `http://127.0.0.1:${port}/?platform=web`;
  const page = await fetchWhenListening(pageUrl, signal);
  const scriptPath = /<script[^>]* src="([^"]+)"/.exec(await page.text())?.[1];
  if (!scriptPath) return false;
  const bundle = await fetch(new URL(scriptPath, pageUrl), { signal });
  await bundle.arrayBuffer();
  return bundle.ok;
}
