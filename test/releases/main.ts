import { uploadAvatarRoute } from '@tracker/core/account';
import { createCalendarFeedRoute } from '@tracker/core/calendar';
import { createExportRoute } from '@tracker/core/transfer';
import { invariant } from 'es-toolkit';
import { migrations } from '../../apps/server/src/platform/database/migrations/index.ts';
import { createImage } from '../support/images.ts';
import { pullLibrary } from '../support/library.ts';
import { OFFLINE, openDevice } from '../support/sync-device.ts';
import { startTestServer, type TestServer } from '../support/test-server.ts';
import { dumpDatabase } from './database-dump.ts';
import { createLibrarySnapshot, writeReleaseFiles, type ReleaseManifest } from './release-files.ts';
import { seedDatabase, seedOutbox } from './seed.ts';

function formatJson(value: unknown) {
  return JSON.stringify(value, null, 2);
}

async function writeFixtures(server: TestServer, version: string) {
  const member = await server.createMember({ handle: 'member', favourite_genres: ['SF'] });
  await seedDatabase(server, member);
  const image = await createImage('red').png().toBuffer();
  const { avatar_url: avatarPath } = await member.api.callRoute(uploadAvatarRoute, {
    body: { image_base64: image.toString('base64') },
  });
  const calendarFeed = await member.api.callRoute(createCalendarFeedRoute, {});

  const device = await openDevice(member, { getDeviceTime: server.platform.getNow });
  await device.syncNow();
  device.network = OFFLINE;
  await seedOutbox(device, member);
  await device.attemptSync();
  device.stop();

  const lastMigration = Object.keys(migrations).sort().at(-1);
  invariant(lastMigration && avatarPath, 'Expected a migration and an avatar_url');
  const manifest: ReleaseManifest = {
    last_migration: lastMigration,
    created_at: server.platform.getNow(),
    member: {
      id: member.id,
      token: member.token,
      avatar_path: avatarPath,
      calendar_path: new URL(calendarFeed.url).pathname,
    },
    server_library: createLibrarySnapshot(await pullLibrary(member)),
    device_library: createLibrarySnapshot(device.getState()),
    unsent_edit_count: device.getState().unsentEditCount,
  };
  writeReleaseFiles(version, {
    'export.json': formatJson(await member.api.callRoute(createExportRoute, {})),
    'database.sql': await dumpDatabase(server.db),
    'device-storage.json': formatJson(Object.fromEntries(device.storedValues)),
    'manifest.json': formatJson(manifest),
  });
}

const [version = ''] = process.argv.slice(2);
if (!/^\d+\.\d+\.\d+$/.test(version)) {
  console.error('Usage: npm run release:fixtures -- VERSION, such as 1.1.0');
  process.exit(1);
}

const server = await startTestServer();
try {
  await writeFixtures(server, version);
  console.log(`Wrote test/releases/fixtures/${version}`);
} finally {
  await server.stop();
}
