import { randomUUID } from 'node:crypto';
import { isInLibrary, removeEntry, unmarkEpisode } from '@tracker/core/library';
import {
  listImportsRoute,
  reviewImportItemRoute,
  setWatchedStateRoute,
  undoImportRoute,
  type WatchedStateSettings,
} from '@tracker/core/transfer';
import { afterAll, expect, test } from 'vitest';
import { createCredentialStore } from '../../../../apps/mobile/src/features/media-servers/credential-store.ts';
import { createServerManager } from '../../../../apps/mobile/src/features/media-servers/server-manager.ts';
import { uploadWatchedState } from '../../../../apps/mobile/src/features/transfer/watched-state/upload-watched-state.ts';
import type { MediaItem } from '../../../../dev/media-servers/index.ts';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import { fetchReviewQueue } from '../../../support/imports.ts';
import { editTitles, pullLibrary } from '../../../support/library.ts';
import { listLinks, saveLink, startMediaServers } from '../../../support/media-servers.ts';
import { startTestServer } from '../../../support/test-server.ts';

const backend = await startTestServer();
const servers = await startMediaServers();
afterAll(() => Promise.all([backend.stop(), servers.stop()]));

const FIRST_DAY = Date.UTC(2024, 2, 1, 20);
const SECOND_DAY = Date.UTC(2024, 2, 2, 20);
const FILM: MediaItem = { type: 'film', name: 'Dune', tmdbId: 438631, watchedAt: FIRST_DAY };
const AMBIGUOUS_FILM: MediaItem = { type: 'film', name: 'Dune', watchedAt: FIRST_DAY };
const FIRST_EPISODE = { season: 1, episode: 1, watchedAt: FIRST_DAY };
const SECOND_EPISODE = { season: 1, episode: 2, watchedAt: SECOND_DAY };
const SERIES: MediaItem = {
  type: 'series',
  name: 'Shadow and Bone',
  tmdbId: 85720,
  episodes: [FIRST_EPISODE],
};
const ENABLED = { is_enabled: true, is_private: true };

/** These tests pass the connection to each sync, so nothing needs to be stored. */
const EMPTY_KEYCHAIN = {
  getSecret: async () => null,
  setSecret: async () => {},
  deleteSecret: async () => {},
};

async function linkServer(
  settings: WatchedStateSettings | null,
  kind: 'plex' | 'jellyfin' = 'plex',
) {
  const member = await backend.createMember();
  const { api } = member;
  const manager = createServerManager({
    api,
    credentials: createCredentialStore(EMPTY_KEYCHAIN, member.id),
    fetchLinks: () => listLinks(member),
    syncWatchedState: uploadWatchedState,
  });
  const linkId = randomUUID();
  const connection = await servers.testLogin(
    kind,
    kind === 'jellyfin' ? { method: 'password' } : {},
  );
  await manager.saveLink(linkId, 'Home', connection);
  if (settings)
    await api.callRoute(setWatchedStateRoute, { params: { id: linkId }, body: settings });

  /** Resolves to the member's library after the sync and its jobs. */
  async function syncItems(items: MediaItem[]) {
    servers[kind].state.items = items;
    await manager.syncLink(linkId, connection);
    expect(manager.syncStates.getState()[linkId]).toBeUndefined();
    await backend.runQueuedJobs();
    return pullLibrary(member);
  }
  const listImports = async () => (await api.callRoute(listImportsRoute, {})).imports;
  return { member, syncItems, listImports };
}

test('nothing is imported without the opt-in', async () => {
  const { syncItems } = await linkServer(null);
  expect((await syncItems([FILM])).records.size).toBe(0);
});

test.each(['plex', 'jellyfin'] as const)(
  '%s brings watched titles with their dates',
  async (kind) => {
    const { syncItems } = await linkServer(ENABLED, kind);
    const { records } = await syncItems([
      FILM,
      SERIES,
      { type: 'film', name: 'Unseen', tmdbId: 289 },
    ]);
    expect(records.size).toBe(2);
    expect(records.get(SAMPLE_KEYS.duneFilm)?.viewings).toHaveProperty('2024-03-01');
    expect(records.get(SAMPLE_KEYS.twoSeasonSeries)?.marks?.['1:1'].value).toBe('2024-03-01');
  },
);

test.each([true, false])('new entries are private: %s', async (isPrivate) => {
  const { syncItems } = await linkServer({ is_enabled: true, is_private: isPrivate });
  const record = (await syncItems([FILM])).records.get(SAMPLE_KEYS.duneFilm);
  expect([isInLibrary(record), record?.is_private?.value ?? false]).toEqual([true, isPrivate]);
});

test('later syncs add to one import', async () => {
  const { syncItems, listImports } = await linkServer(ENABLED);
  await syncItems([FILM, SERIES]);
  await syncItems([FILM, SERIES]);
  const { records } = await syncItems([{ ...SERIES, episodes: [SECOND_EPISODE] }]);
  expect(Object.keys(records.get(SAMPLE_KEYS.twoSeasonSeries)?.marks ?? {})).toEqual([
    '1:1',
    '1:2',
  ]);
  expect(await listImports()).toMatchObject([
    { server_name: 'Home', item_counts: { imported: 2 } },
  ]);
});

test('what the member unmarked or removed does not come back', async () => {
  const { member, syncItems } = await linkServer(ENABLED);
  await syncItems([FILM, SERIES]);
  await editTitles(member, [
    [SAMPLE_KEYS.duneFilm, removeEntry],
    [SAMPLE_KEYS.twoSeasonSeries, (context) => unmarkEpisode(context, FIRST_EPISODE)],
  ]);
  const { records } = await syncItems([
    { ...FILM, watchedAt: SECOND_DAY },
    { ...SERIES, episodes: [FIRST_EPISODE, SECOND_EPISODE] },
  ]);
  expect(isInLibrary(records.get(SAMPLE_KEYS.duneFilm))).toBe(false);
  expect(records.get(SAMPLE_KEYS.twoSeasonSeries)?.marks?.['1:1'].value).toBeNull();
});

test('a skipped title is not asked about again', async () => {
  const { member, syncItems, listImports } = await linkServer(ENABLED);
  await syncItems([AMBIGUOUS_FILM]);
  const [{ id }] = await listImports();
  const [item] = (await fetchReviewQueue(member, id)).items;
  await member.api.callRoute(reviewImportItemRoute, {
    params: { id, item_id: item.id },
    body: { action: 'skip' },
  });
  await syncItems([{ ...AMBIGUOUS_FILM, watchedAt: SECOND_DAY }]);
  expect((await fetchReviewQueue(member, id)).total_count).toBe(0);
});

test('Undo turns the opt-in off, so the next sync restores nothing', async () => {
  const { member, syncItems, listImports } = await linkServer(ENABLED);
  await syncItems([FILM]);
  const [{ id }] = await listImports();
  await member.api.callRoute(undoImportRoute, { params: { id } });
  expect(isInLibrary((await syncItems([FILM])).records.get(SAMPLE_KEYS.duneFilm))).toBe(false);
});

test('an Xtream link cannot opt in', async () => {
  const member = await backend.createMember();
  const { id } = await saveLink(member, { kind: 'xtream', server_id: null });
  await expect(
    member.api.callRoute(setWatchedStateRoute, { params: { id }, body: ENABLED }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});
