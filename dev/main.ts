import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { parseSettings } from '../apps/server/src/platform/settings.ts';
import { DEMO_EMAIL } from './demo/demo-email.ts';
import { buildWebBundle, startExpo } from './expo-process.ts';
import { startSampleMediaServers } from './media-servers/sample-servers.ts';
import { assertPortIsFree, getDevAddresses, type DevAddresses } from './network.ts';
import { createDatabaseIfMissing } from './postgres.ts';
import { startDevServer } from './server.ts';
import { devSettingsSchema, getDevDatabaseName, type DevSettings } from './settings.ts';

function formatReadyMessage(
  settings: DevSettings,
  { appUrl, apiUrl }: DevAddresses,
  isLan: boolean,
  mediaServersDescription: string,
): string {
  const catalogueName = settings.TMDB_TOKEN
    ? 'TMDB and Open Library'
    : 'sample titles (set TMDB_TOKEN for the real ones)';
  const phoneHint = isLan
    ? `open ${appUrl.replace('http:', 'exp:')} in Expo Go. Anyone on this network can sign in.`
    : 'run `npm run dev -- --lan`';
  return `
Movie Book Tracker is ready at ${appUrl}

  Sign in    ${DEMO_EMAIL} has a full library; any other address starts empty
  Phone      ${phoneHint}
  Catalogue  ${catalogueName}
  API        ${apiUrl}/openapi.json
  Database   ${getDevDatabaseName(settings)}

${mediaServersDescription}

Press Ctrl-C to stop.
`;
}

/** Runs the server and the app until `stopSignal` aborts. Rejects if either cannot run. */
async function runDevelopment(stopSignal: AbortSignal): Promise<void> {
  const stopRequest = once(stopSignal, 'abort');
  const { lan: isLan } = parseArgs({
    options: { lan: { type: 'boolean', default: false } },
  }).values;
  const settings = parseSettings(devSettingsSchema, process.env);
  const addresses = getDevAddresses(settings, isLan);
  await assertPortIsFree(addresses.listenHost, settings.PORT, 'PORT');
  await assertPortIsFree(addresses.listenHost, settings.APP_PORT, 'APP_PORT');

  const databaseUrl = await createDatabaseIfMissing(getDevDatabaseName(settings));
  const server = await startDevServer(settings, addresses, databaseUrl);
  const mediaServers = await startSampleMediaServers(addresses);
  const expo = startExpo({
    port: settings.APP_PORT,
    apiUrl: addresses.apiUrl,
    plexTvUrl: mediaServers.plexTvUrl,
    isLan,
  });

  async function prepareApp(): Promise<void> {
    console.log('Building the app. The first build takes a minute or two.');
    const [isBuilt] = await Promise.all([
      buildWebBundle(settings.APP_PORT, stopSignal).catch(() => false),
      server.seedDemo().catch((error: Error) => {
        if (stopSignal.aborted) return;
        console.warn(`The demo account is incomplete until the next start: ${error.message}`);
      }),
    ]);
    if (stopSignal.aborted) return;
    if (isBuilt)
      console.log(formatReadyMessage(settings, addresses, isLan, mediaServers.description));
    else console.error(`The app did not build. Fix the error, then open ${addresses.appUrl}`);
  }

  try {
    await Promise.race([prepareApp().then(() => stopRequest), stopRequest, expo.exit]);
    if (!stopSignal.aborted) throw new Error('The Expo CLI exited: see its output above.');
  } finally {
    await Promise.all([expo.stop(), server.stop(), mediaServers.stop()]);
  }
}

const stopController = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => stopController.abort());
}

try {
  await runDevelopment(stopController.signal);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
