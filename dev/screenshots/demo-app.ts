import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { saveServerLinkRoute } from '@tracker/core/media-servers';
import { createImportItem } from '@tracker/core/transfer';
import { createApiClient } from '../../apps/mobile/src/platform/api-client.ts';
import { findOrCreateAccount } from '../../apps/server/src/features/account/accounts.ts';
import { createSession } from '../../apps/server/src/features/account/index.ts';
import type { Platform } from '../../apps/server/src/platform/platform.ts';
import { createTestDatabase } from '../../test/support/database.ts';
import { fetchReport, startImport } from '../../test/support/imports.ts';
import type { TestMember } from '../../test/support/members.ts';
import { reservePort } from '../../test/support/ports.ts';
import { waitUntil } from '../../test/support/wait-until.ts';
import type { DemoContext } from '../demo/context.ts';
import { DEMO_EMAIL } from '../demo/demo-email.ts';
import { listsSeed } from '../demo/lists-seed.ts';
import { SAMPLE_FRIENDS } from '../demo/sample-members.ts';
import { getDevAddresses } from '../network.ts';
import { startDevServer, type DevServer } from '../server.ts';
import { devSettingsSchema } from '../settings.ts';

const WEB_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dist/web', import.meta.url));

type Account = Omit<TestMember, 'handle'>;

interface DemoData {
  demoMember: Account;
  accountWithoutProfile: Account;
  friendId: string;
  importId: number;
  serverLinkId: string;
}

export interface DemoApp extends DemoData {
  url: string;
  platform: Platform;
  stop(): Promise<void>;
}

async function signIn(platform: Platform, baseUrl: string, email: string): Promise<Account> {
  const { id } = await findOrCreateAccount(platform.db, email);
  const token = await createSession(platform, id);
  return { id, email, token, api: createApiClient({ baseUrl, token }) };
}

/** Resolves to the id of the friend who now shares a list. */
async function createSharedList(context: DemoContext): Promise<string> {
  const profile = SAMPLE_FRIENDS[0]?.profile;
  if (!profile) throw new Error('SAMPLE_FRIENDS is empty');
  const friend = await context.signInMember(`${profile.handle}@example.org`, profile);
  await listsSeed.run(context, friend);
  return friend.id;
}

/** One row matches. The other has no year and two candidates, so it stays in the review queue. */
async function createImport(account: Account): Promise<number> {
  const importId = await startImport(account, {
    items: [
      createImportItem({ type: 'film', title: 'Casablanca', year: 1942, status: 'watchlist' }),
      createImportItem({ type: 'film', title: 'Dune', status: 'done', rating: 6 }),
    ],
  });
  await waitUntil(
    'the import is complete',
    async () => (await fetchReport(account, importId)).state === 'complete',
  );
  return importId;
}

/** No device holds a credential for this link, so nothing contacts its address. */
async function createServerLink({ api }: Account): Promise<string> {
  const link = await api.callRoute(saveServerLinkRoute, {
    params: { id: randomUUID() },
    body: { kind: 'plex', name: 'Living room', base_url: 'https://plex.example', server_id: 'a1' },
  });
  return link.id;
}

async function seedData(server: DevServer, url: string): Promise<DemoData> {
  const { platform } = server.demoContext;
  await server.seedDemo();
  const demoMember = await signIn(platform, url, DEMO_EMAIL);
  return {
    demoMember,
    accountWithoutProfile: await signIn(platform, url, 'new@example.org'),
    friendId: await createSharedList(server.demoContext),
    importId: await createImport(demoMember),
    serverLinkId: await createServerLink(demoMember),
  };
}

/** The production web build on the development server, with a seeded temporary database. */
export async function startDemoApp(): Promise<DemoApp> {
  const settings = devSettingsSchema.parse({ PORT: await reservePort() });
  const addresses = getDevAddresses(settings, false);
  const url = addresses.apiUrl;
  const database = await createTestDatabase();
  let server: DevServer | undefined;

  async function stopDemoApp(): Promise<void> {
    await server?.stop();
    await database.drop();
  }

  try {
    server = await startDevServer(settings, addresses, database.url, WEB_DIRECTORY);
    return {
      ...(await seedData(server, url)),
      url,
      platform: server.demoContext.platform,
      stop: stopDemoApp,
    };
  } catch (error) {
    await stopDemoApp();
    throw error;
  }
}
