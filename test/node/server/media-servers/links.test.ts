import { HOUR_MS } from '@tracker/core/common';
import {
  abortServerSyncRoute,
  completeServerSyncRoute,
  deleteServerLinkRoute,
  MAX_ITEMS_PER_LINK,
  MAX_LINK_COUNT,
  SYNC_HEARTBEAT_TIMEOUT_MS,
  uploadServerItemsRoute,
  type ServerItem,
  type ServerSyncParams,
} from '@tracker/core/media-servers';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  createItem,
  listHeldKeys,
  listLinks,
  saveLink,
  stageItems,
  syncItems,
} from '../../../support/media-servers.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const OLD_ITEM = createItem('Old', { tmdb_id: 1 });
const NEW_ITEM = createItem('New', { tmdb_id: 2 });

let member: TestMember;
let linkId: string;
beforeEach(async () => {
  member = await server.createMember();
  linkId = (await saveLink(member)).id;
  await syncItems(member, linkId, [OLD_ITEM]);
});

function uploadItems(params: ServerSyncParams, items: ServerItem[]) {
  return member.api.callRoute(uploadServerItemsRoute, { params, body: { items } });
}

function completeSync(params: ServerSyncParams, itemCount: number) {
  return member.api.callRoute(completeServerSyncRoute, { params, body: { item_count: itemCount } });
}

async function readStatus() {
  return (await listLinks(member))[0].status;
}

async function listStoredTmdbIds() {
  const rows = await server.db
    .selectFrom('server_items')
    .select('tmdb_id')
    .where('link_id', '=', linkId)
    .execute();
  return rows.map((row) => row.tmdb_id);
}

test.each([
  'http://tv.example',
  'https://ann:secret@tv.example',
  'https://tv.example/get.php?username=ann&password=secret',
  'https://tv.example/live/ann/secret/1.ts',
  'javascript:alert(1)',
])('the address %s is not stored', async (base_url) => {
  await expect(
    saveLink(member, { kind: 'xtream', server_id: null, base_url }),
  ).rejects.toMatchObject({ code: 'invalid_input', field: 'base_url' });
});

test('concurrent additions stop at the link limit', async () => {
  await Promise.allSettled(Array.from({ length: MAX_LINK_COUNT + 2 }, () => saveLink(member)));
  expect(await listLinks(member)).toHaveLength(MAX_LINK_COUNT);
});

test('a new name and address keep the items', async () => {
  await saveLink(member, { name: 'Attic', base_url: 'https://attic.example' }, linkId);
  expect(await listHeldKeys(member)).toEqual(['film:1']);
});

test('pointing a link at another server deletes the items', async () => {
  expect(await saveLink(member, { server_id: 'server-2' }, linkId)).toMatchObject({
    last_sync: null,
    film_count: 0,
  });
  expect(await listStoredTmdbIds()).toEqual([]);
});

test('removing a link deletes its items', async () => {
  await member.api.callRoute(deleteServerLinkRoute, { params: { id: linkId } });
  expect(await listStoredTmdbIds()).toEqual([]);
});

test('staged items stay hidden during a sync', async () => {
  await stageItems(member, linkId, [NEW_ITEM]);
  expect(await readStatus()).toBe('syncing');
  expect(await listHeldKeys(member)).toEqual(['film:1']);
});

test('completion deletes the old items', async () => {
  await syncItems(member, linkId, [NEW_ITEM]);
  expect(await listStoredTmdbIds()).toEqual([2]);
});

test('a film and a series may share an item id', async () => {
  expect(
    await syncItems(member, linkId, [NEW_ITEM, { ...NEW_ITEM, type: 'series' }]),
  ).toMatchObject({ film_count: 1, series_count: 1 });
});

test('completion is refused when a chunk is missing', async () => {
  const sync = await stageItems(member, linkId, [NEW_ITEM]);
  await expect(completeSync(sync, 2)).rejects.toMatchObject({ code: 'conflict' });
  expect(await listHeldKeys(member)).toEqual(['film:1']);
});

test('a repeated chunk is counted once', async () => {
  const sync = await stageItems(member, linkId, [NEW_ITEM]);
  await uploadItems(sync, [NEW_ITEM]);
  expect(await completeSync(sync, 1)).toMatchObject({ status: 'ok', film_count: 1 });
});

test('a repeated completion gives the same reply', async () => {
  const sync = await stageItems(member, linkId, [NEW_ITEM]);
  expect(await completeSync(sync, 1)).toEqual(await completeSync(sync, 1));
});

test('an abort after completion changes nothing', async () => {
  const params = await stageItems(member, linkId, [NEW_ITEM]);
  const link = await completeSync(params, 1);
  await member.api.callRoute(abortServerSyncRoute, { params });
  expect(await listLinks(member)).toEqual([link]);
});

test('a superseded sync cannot complete', async () => {
  const firstSync = await stageItems(member, linkId, [OLD_ITEM]);
  await stageItems(member, linkId, [NEW_ITEM]);
  await expect(completeSync(firstSync, 1)).rejects.toMatchObject({ code: 'conflict' });
});

test('a superseded sync cannot abort its successor', async () => {
  const params = await stageItems(member, linkId, [OLD_ITEM]);
  await stageItems(member, linkId, [NEW_ITEM]);
  await member.api.callRoute(abortServerSyncRoute, { params });
  expect(await readStatus()).toBe('syncing');
});

test('a sync without a heartbeat reads as failed', async () => {
  await stageItems(member, linkId, [NEW_ITEM]);
  server.advanceClock(SYNC_HEARTBEAT_TIMEOUT_MS + 1);
  expect(await readStatus()).toBe('failed');
});

test('a heartbeat from a resumed device continues the sync', async () => {
  const sync = await stageItems(member, linkId, [NEW_ITEM]);
  server.advanceClock(SYNC_HEARTBEAT_TIMEOUT_MS + 1);
  await uploadItems(sync, []);
  expect(await readStatus()).toBe('syncing');
});

test('the clean-up job deletes only the staged items of an abandoned sync', async () => {
  await stageItems(member, linkId, [NEW_ITEM]);
  server.advanceClock(2 * HOUR_MS);
  await server.runJob('clean_up_media_servers');
  expect(await listStoredTmdbIds()).toEqual([1]);
});

test('an item past the limit is refused', async () => {
  const sync = await stageItems(member, linkId, []);
  await server.db
    .updateTable('server_links')
    .set({ staged_item_count: MAX_ITEMS_PER_LINK })
    .where('id', '=', linkId)
    .execute();
  await expect(uploadItems(sync, [NEW_ITEM])).rejects.toThrow(
    'A server can list up to 200,000 films and series',
  );
});
