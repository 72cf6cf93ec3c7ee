import { listSuggestionsRoute } from '@tracker/core/discover';
import { createExportRoute, readImportFiles, type ExportDocument } from '@tracker/core/transfer';
import { keyBy, mapValues, sortBy } from 'es-toolkit';
import { Migrator, sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../../apps/mobile/src/platform/api-client.ts';
import {
  createDatabase,
  createPool,
} from '../../../apps/server/src/platform/database/connection.ts';
import { migrations } from '../../../apps/server/src/platform/database/migrations/index.ts';
import { createLogger } from '../../../apps/server/src/platform/logger.ts';
import { countRowsByTable } from '../../releases/database-dump.ts';
import {
  createLibrarySnapshot,
  listReleaseVersions,
  readReleaseFile,
  type ReleaseManifest,
} from '../../releases/release-files.ts';
import { runImport } from '../../support/imports.ts';
import { pullLibrary } from '../../support/library.ts';
import { listNotifications } from '../../support/notifications.ts';
import { OFFLINE, openDevice } from '../../support/sync-device.ts';
import { startTestServer } from '../../support/test-server.ts';

const logger = createLogger('error');

function getLibraryValues({ member_values, titles }: ExportDocument) {
  return { member_values, titles: keyBy(titles, (title) => title.title_key) };
}

/** An export's rows have no defined order, so they are sorted here. */
function getAccountValues(document: ExportDocument) {
  const accountData = mapValues(document.account_data, (value) =>
    Array.isArray(value) ? sortBy(value, [(row) => JSON.stringify(row)]) : value,
  );
  return { ...getLibraryValues(document), profile: document.profile, accountData };
}

describe.each(listReleaseVersions())('the data of release %s', (version) => {
  const manifest: ReleaseManifest = JSON.parse(readReleaseFile(version, 'manifest.json'));
  const exportText = readReleaseFile(version, 'export.json');
  const exportDocument: ExportDocument = JSON.parse(exportText);
  let dumpedRowCounts: Record<string, number>;

  async function restoreDump(databaseUrl: string) {
    const db = createDatabase(createPool(databaseUrl, logger));
    try {
      const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
      expect((await migrator.migrateTo(manifest.last_migration)).error).toBeUndefined();
      await sql.raw(readReleaseFile(version, 'database.sql')).execute(db);
      dumpedRowCounts = await countRowsByTable(db);
    } finally {
      await db.destroy();
    }
  }

  /** Today's server, which applies the later migrations to the release's database. */
  async function startUpgradedServer() {
    const server = await startTestServer({}, logger, restoreDump);
    server.setNow(manifest.created_at);
    const api = createApiClient({ baseUrl: server.url, token: manifest.member.token });
    return { ...server, member: { id: manifest.member.id, api } };
  }

  type UpgradedServer = Awaited<ReturnType<typeof startUpgradedServer>>;

  async function openStoredDevice({ member, platform }: UpgradedServer) {
    const values = JSON.parse(readReleaseFile(version, 'device-storage.json'));
    const device = await openDevice(member, {
      storedValues: new Map(Object.entries<string>(values)),
      network: OFFLINE,
      getDeviceTime: platform.getNow,
    });
    onTestFinished(() => device.stop());
    return device;
  }

  let server: UpgradedServer;
  beforeAll(async () => {
    server = await startUpgradedServer();
  });
  afterAll(() => server.stop());

  test('the migrations keep every row of every table', async () => {
    const rowCounts = await countRowsByTable(server.db);
    for (const [tableName, dumpedCount] of Object.entries(dumpedRowCounts)) {
      expect(dumpedCount, tableName).toBeGreaterThan(0);
      expect(rowCounts[tableName], tableName).toBeGreaterThanOrEqual(dumpedCount);
    }
  });

  test('its session pulls the whole library', async () => {
    const library = await pullLibrary(server.member);
    expect(createLibrarySnapshot(library)).toMatchObject(manifest.server_library);
  });

  test('its account exports the same data', async () => {
    const document = await server.member.api.callRoute(createExportRoute, {});
    expect(getAccountValues(document)).toMatchObject(getAccountValues(exportDocument));
  });

  test('its notifications are readable', async () => {
    const notifications = await listNotifications(server.member);
    expect(notifications.map(({ kind }) => kind)).toEqual(['recommendation', 'friend_accept']);
  });

  test('its suggestions are readable', async () => {
    const { suggestions } = await server.member.api.callRoute(listSuggestionsRoute, {});
    expect(suggestions).toMatchObject([{ reason: { friend_names: ['Name of friend'] } }]);
  });

  test.each(['avatar_path', 'calendar_path'] as const)('its %s still answers', async (name) => {
    expect((await server.app.inject(manifest.member[name])).statusCode).toBe(200);
  });

  test('its device storage opens whole while offline', async () => {
    const state = (await openStoredDevice(server)).getState();
    expect(createLibrarySnapshot(state)).toMatchObject(manifest.device_library);
    expect(state.unsentEditCount).toBe(manifest.unsent_edit_count);
  });

  test('its outbox reaches the server', async () => {
    // A server of its own, since this changes the library that the other tests read.
    const ownServer = await startUpgradedServer();
    onTestFinished(() => ownServer.stop());
    await (await openStoredDevice(ownServer)).reconnect();
    const library = await pullLibrary(ownServer.member);
    expect(createLibrarySnapshot(library)).toMatchObject(manifest.device_library);
  });

  test('its export imports whole into a new account', async () => {
    const importer = await server.createMember();
    const file = { name: 'export.json', bytes: new TextEncoder().encode(exportText) };
    const content = await readImportFiles([file], 'UTC');
    await runImport(server, importer, content, { is_list_sharing_restored: true });
    const importedDocument = await importer.api.callRoute(createExportRoute, {});
    expect(getLibraryValues(importedDocument)).toMatchObject(getLibraryValues(exportDocument));
  });
});
