import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tracker/core/common';
import {
  deleteServerLinkRoute,
  SERVER_KINDS,
  SYNC_HEARTBEAT_INTERVAL_MS,
  SYNC_HEARTBEAT_TIMEOUT_MS,
  type ServerKind,
} from '@tracker/core/media-servers';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import type { ServerLogin } from '../../../../apps/mobile/src/features/media-servers/clients/connection-test.ts';
import {
  createCredentialStore,
  deleteServerCredentials,
} from '../../../../apps/mobile/src/features/media-servers/credential-store.ts';
import { createServerManager } from '../../../../apps/mobile/src/features/media-servers/server-manager.ts';
import type { LocalRequest } from '../../../../dev/local-server.ts';
import type { MediaItem } from '../../../../dev/media-servers/index.ts';
import {
  listHeldKeys,
  listLinks,
  startMediaServers,
  type MediaServers,
} from '../../../support/media-servers.ts';
import { startTestServer } from '../../../support/test-server.ts';

const backend = await startTestServer();
afterAll(() => backend.stop());

let servers: MediaServers;
beforeEach(async () => {
  servers = await startMediaServers();
  return servers.stop;
});

/** Enforces the device keychain's rules for keys and values. */
function createKeychain() {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (key: string) => secrets.get(key) ?? null,
    deleteSecret: async (key: string) => void secrets.delete(key),
    async setSecret(key: string, value: string) {
      expect(key).toMatch(/^[\w.-]+$/);
      expect(Buffer.byteLength(value)).toBeLessThan(2048);
      secrets.set(key, value);
    },
  };
}

function createFilms(count: number, firstTmdbId = 1): MediaItem[] {
  return Array.from({ length: count }, (_, index) => ({
    type: 'film',
    name: 'Film',
    tmdbId: firstTmdbId + index,
  }));
}

/** A new member whose one link has synced film:1. The server now holds film:2 and film:3. */
async function createSyncedLink(
  kind: ServerKind,
  login?: Partial<ServerLogin>,
  keychain = createKeychain(),
) {
  const member = await backend.createMember();
  const credentials = createCredentialStore(keychain, member.id);
  const manager = createServerManager({
    api: member.api,
    credentials,
    fetchLinks: () => listLinks(member),
  });
  const linkId = randomUUID();
  const connection = await servers.testLogin(kind, login);
  servers[kind].state.items = createFilms(1);
  await manager.saveLink(linkId, 'Home', connection);
  await manager.syncLink(linkId, connection);
  servers[kind].state.items = createFilms(2, 2);
  servers[kind].reset();
  const [link] = await listLinks(member);
  return {
    member,
    manager,
    keychain,
    link,
    syncAgain: () => manager.syncLink(linkId, connection),
    refreshAfter: (durationMs: number) => manager.refreshDueLinks(Date.now() + durationMs),
    readState: async () => ({
      status: (await listLinks(member))[0].status,
      heldKeys: await listHeldKeys(member),
      phase: manager.syncStates.getState()[linkId]?.phase,
    }),
  };
}

const OLD_KEYS = ['film:1'];
const NEW_KEYS = ['film:2', 'film:3'];
const isSecondPage = ({ query }: LocalRequest) => query.startIndex === '1';

describe('a sync', () => {
  test.each(SERVER_KINDS)('of %s replaces the old items', async (kind) => {
    const { syncAgain, readState } = await createSyncedLink(kind);
    await syncAgain();
    expect(await readState()).toEqual({ status: 'ok', heldKeys: NEW_KEYS });
  });

  test('reports its progress after each chunk', async () => {
    const { manager, link, syncAgain } = await createSyncedLink('xtream');
    servers.xtream.state.items = createFilms(1200);
    const states: unknown[] = [];
    manager.syncStates.subscribe((statesByLinkId) => states.push(statesByLinkId[link.id]));
    await syncAgain();
    expect(states).toEqual([
      { phase: 'running', uploadedCount: 0, totalCount: null },
      ...[500, 1000, 1200].map((uploadedCount) => ({
        phase: 'running',
        uploadedCount,
        totalCount: 1200,
      })),
      undefined,
    ]);
  });

  test('completes when Xtream lists an item twice', async () => {
    const { syncAgain, readState } = await createSyncedLink('xtream');
    const row = { stream_id: 5, name: 'Film', tmdb: 9 };
    servers.xtream.failRequests(
      { body: [row, row] },
      { match: ({ query }) => query.action === 'get_vod_streams' },
    );
    await syncAgain();
    expect(await readState()).toEqual({ status: 'ok', heldKeys: ['film:9'] });
  });

  test('that fails on a later page keeps the old items', async () => {
    const { syncAgain, readState } = await createSyncedLink('jellyfin');
    servers.jellyfin.state.maxPageSize = 1;
    servers.jellyfin.failRequests(500, { match: isSecondPage });
    await syncAgain();
    expect(await readState()).toEqual({ status: 'failed', heldKeys: OLD_KEYS, phase: 'failed' });
  });

  test('that is cancelled keeps the old items', async () => {
    const { manager, link, syncAgain, readState } = await createSyncedLink('jellyfin');
    servers.jellyfin.state.maxPageSize = 1;
    servers.jellyfin.holdRequests({ match: isSecondPage });
    void syncAgain();
    await vi.waitUntil(() => servers.jellyfin.requests.some(isSecondPage), { timeout: 30_000 });
    await manager.cancelSync(link.id);
    expect(await readState()).toEqual({ status: 'failed', heldKeys: OLD_KEYS, phase: 'cancelled' });
  });

  test('that waits for a slow server keeps sending heartbeats', async () => {
    const { member, syncAgain } = await createSyncedLink('xtream');
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const releaseRequests = servers.xtream.holdRequests();
    const sync = syncAgain();
    await vi.waitUntil(() => servers.xtream.requests.length > 0, { timeout: 30_000 });
    backend.advanceClock(SYNC_HEARTBEAT_TIMEOUT_MS + 1);
    vi.advanceTimersByTime(SYNC_HEARTBEAT_INTERVAL_MS);
    await expect
      .poll(() => listLinks(member), { timeout: 30_000 })
      .toMatchObject([{ status: 'syncing' }]);
    releaseRequests();
    await sync;
  });

  test('that is started twice ends as one complete sync', async () => {
    const { syncAgain, readState } = await createSyncedLink('plex');
    await Promise.all([syncAgain(), syncAgain()]);
    expect(await readState()).toEqual({ status: 'ok', heldKeys: NEW_KEYS });
  });
});

describe('the refresh on opening', () => {
  test('syncs a link that is over a day old', async () => {
    const { refreshAfter, readState } = await createSyncedLink('plex');
    await refreshAfter(2 * DAY_MS);
    expect(await readState()).toEqual({ status: 'ok', heldKeys: NEW_KEYS });
  });

  test('does not contact a server that synced recently', async () => {
    await (await createSyncedLink('plex')).refreshAfter(DAY_MS / 2);
    expect(servers.plex.requests).toEqual([]);
  });

  test('does not repeat a sync that this device started within the hour', async () => {
    const { link, refreshAfter } = await createSyncedLink('plex');
    await backend.db
      .updateTable('server_links')
      .set({ status: 'failed', last_sync: null })
      .where('id', '=', link.id)
      .execute();
    await refreshAfter(0);
    expect(servers.plex.requests).toEqual([]);
  });

  test('does not contact Xtream over plain http', async () => {
    await (await createSyncedLink('xtream')).refreshAfter(2 * DAY_MS);
    expect(servers.xtream.requests).toEqual([]);
  });

  test('reports no failure when another machine has the address', async () => {
    const { refreshAfter, readState } = await createSyncedLink('plex');
    servers.plex.failRequests({ status: 401, body: 'Router sign-in' });
    await refreshAfter(2 * DAY_MS);
    expect(await readState()).toEqual({ status: 'ok', heldKeys: OLD_KEYS });
  });

  test('marks the link as failed when its token was revoked', async () => {
    const { refreshAfter, readState } = await createSyncedLink('jellyfin', { method: 'password' });
    servers.jellyfin.state.sessionTokensByDeviceId.clear();
    await refreshAfter(2 * DAY_MS);
    expect(await readState()).toEqual({ status: 'failed', heldKeys: OLD_KEYS, phase: 'failed' });
  });

  test('deletes the credential of a link that another device removed', async () => {
    const { member, link, keychain, refreshAfter } = await createSyncedLink('plex');
    await member.api.callRoute(deleteServerLinkRoute, { params: { id: link.id } });
    await refreshAfter(0);
    expect(keychain.secrets.size).toBe(0);
  });
});

describe('a credential', () => {
  test("is withheld after the link's address changed on the backend", async () => {
    const { manager, link } = await createSyncedLink('xtream');
    expect(
      await manager.credentials.readConnection({ ...link, base_url: servers.plex.url }),
    ).toBeNull();
  });

  test('is deleted with its link', async () => {
    const { manager, link, keychain } = await createSyncedLink('plex');
    await manager.removeLink(link);
    expect(keychain.secrets.size).toBe(0);
  });

  test('that came from a Jellyfin sign-in is revoked with its link', async () => {
    const { manager, link } = await createSyncedLink('jellyfin', { method: 'password' });
    await manager.removeLink(link);
    await expect
      .poll(() => servers.jellyfin.state.sessionTokensByDeviceId.size, { timeout: 30_000 })
      .toBe(0);
  });

  test("is deleted with its account, and another account's stays", async () => {
    const { keychain } = await createSyncedLink('plex');
    const expectedSecrets = new Map(keychain.secrets);
    const { member } = await createSyncedLink('xtream', {}, keychain);
    await deleteServerCredentials(keychain, member.id);
    expect(keychain.secrets).toEqual(expectedSecrets);
  });
});
