import { ApiError, DAY_MS } from '@tracker/core/common';
import {
  addToLibrary,
  addToTopTen,
  markEpisode,
  markSeason,
  removeEntry,
  setRating,
  type TitleAction,
} from '@tracker/core/library';
import {
  getDisplayedTopTen,
  MAX_LISTS_PER_MEMBER,
  MAX_PATCHES_PER_REQUEST,
} from '@tracker/core/sync';
import { range } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { expect } from 'vitest';
import { createApiClient } from '../../../../apps/mobile/src/platform/api-client.ts';
import { createSession } from '../../../../apps/server/src/features/account/index.ts';
import {
  applyPatches,
  rewriteLibrary,
} from '../../../../apps/server/src/features/library/index.ts';
import { createSeason } from '../../../../dev/sample-catalogue/index.ts';
import { editTitle, pullLibrary } from '../../../support/library.ts';
import type { TestMember } from '../../../support/members.ts';
import {
  LOSING_REPLIES,
  OFFLINE,
  openDevice,
  type TestDevice,
} from '../../../support/sync-device.ts';
import { backUpLibrary, BOOK, FILM, SERIES } from './fixtures.ts';
import { test } from './two-devices.ts';

function createRatingAction(rating: number): TitleAction {
  return (context) => setRating(context, rating);
}

async function readServerRating(member: TestMember) {
  return (await pullLibrary(member)).records.get(FILM.id)?.rating?.value;
}

function listEntryKeys(device: TestDevice) {
  return [...device.getState().entries.keys()].sort();
}

test('an offline mark shows with its title after a restart', async ({ member, phone }) => {
  phone.editTitle(SERIES, (context) => markEpisode(context, { season: 1, episode: 1 }));
  phone.stop();
  const restartedPhone = await openDevice(member, { storedValues: phone.storedValues });
  expect(restartedPhone.getState().entries.get(SERIES.id)).toMatchObject({
    title: SERIES,
    progress: { nextEpisode: { season: 1, episode: 2 } },
  });
});

test('a summary does not replace a known schedule', ({ phone }) => {
  const { schedule, ...summary } = SERIES;
  phone.editTitle(SERIES, addToLibrary);
  phone.editTitle(summary, (context) => markSeason(context, 1));
  expect(phone.getState().entries.get(SERIES.id)).toMatchObject({
    title: { schedule },
    status: 'done',
  });
});

test('an entry whose title the server has not cached still shows', async ({ member, phone }) => {
  await editTitle(member, FILM.id, addToLibrary);
  await phone.reconnect();
  expect(phone.getState().entries.get(FILM.id)?.title.title).toBe('Unknown film');
});

test('an edit and its reply leave other entries identical', async ({ phone }) => {
  phone.editTitle(BOOK, addToLibrary);
  const bookEntry = phone.getState().entries.get(BOOK.id);
  phone.editTitle(FILM, createRatingAction(8));
  await phone.reconnect();
  expect(phone.getState().entries.get(BOOK.id)).toBe(bookEntry);
});

test('undoing a synced removal brings back the rating and the Top 10 item', async ({
  phone,
  tablet,
  syncBothDevices,
}) => {
  phone.editTitle(FILM, createRatingAction(8));
  phone.editTitle(FILM, addToTopTen);
  const undoRemoval = phone.editTitle(FILM, removeEntry);
  await syncBothDevices();
  undoRemoval();
  await syncBothDevices();
  expect(tablet.getState().entries.get(FILM.id)?.rating).toBe(8);
  expect(getDisplayedTopTen(tablet.getState())).toEqual([FILM.id]);
});

test('a done series is in progress again when the date of its next episode comes', async ({
  member,
}) => {
  let deviceTime = Date.UTC(2024, 0, 7, 23, 59);
  const device = await openDevice(member, { network: OFFLINE, getDeviceTime: () => deviceTime });
  const series = { ...SERIES, schedule: [createSeason(1, '2024-01-01', 2)] };
  device.editTitle(series, (context) => markSeason(context, 1));
  expect(device.getState().entries.get(SERIES.id)?.status).toBe('done');
  deviceTime = Date.UTC(2024, 0, 8);
  device.refreshToday();
  expect(device.getState().entries.get(SERIES.id)?.status).toBe('in_progress');
});

test('a retry from a device with a fast clock does not overwrite a later edit', async ({
  member,
}) => {
  const fastPhone = await openDevice(member, {
    network: OFFLINE,
    getDeviceTime: () => Date.now() + DAY_MS,
  });
  fastPhone.editTitle(FILM, createRatingAction(3));
  fastPhone.network = (deliverRequest, request) =>
    request.patches.length > 0 ? LOSING_REPLIES(deliverRequest, request) : deliverRequest();
  await fastPhone.attemptSync();
  expect(await readServerRating(member)).toBe(3);

  await editTitle(member, FILM, createRatingAction(9));
  await fastPhone.reconnect();
  expect(await readServerRating(member)).toBe(9);
});

test('a reply that waited while the app was suspended does not set its clock back', async ({
  member,
}) => {
  let suspendedMs = 0;
  const device = await openDevice(member, {
    getDeviceTime: () => Date.now() + suspendedMs,
    network: (deliverRequest) => deliverRequest().finally(() => (suspendedMs = DAY_MS)),
  });
  await device.syncNow();
  device.stop();
  const resumedAt = Date.now() + suspendedMs;
  device.editTitle(FILM, addToLibrary);
  expect(device.getState().records.get(FILM.id)?.added_at?.stamp).toBeGreaterThanOrEqual(resumedAt);
});

test.for(['rate_limited', 'internal', 'unavailable'] as const)(
  'a reply of %s drops nothing',
  async (code, { member, phone }) => {
    phone.network = () => Promise.reject(new ApiError(code, 'Try again'));
    phone.editTitle(FILM, createRatingAction(8));
    await phone.attemptSync();
    expect(phone.getState()).toMatchObject({ unsentEditCount: 1, hasSyncFailed: true });
    await phone.reconnect();
    expect(await readServerRating(member)).toBe(8);
  },
);

test('a refused edit is reported and rolled back, and blocks no other', async ({
  member,
  phone,
}) => {
  phone.editMember(({ stamp }) => {
    const cell = { value: 'A list', stamp };
    const lists = Object.fromEntries(
      range(MAX_LISTS_PER_MEMBER + 1).map(() => [createUuid(), cell]),
    );
    return { member: { lists } };
  });
  phone.editTitle(FILM, createRatingAction(8));
  await phone.reconnect();
  expect(phone.refusalCount).toBe(1);
  expect(phone.getState().memberRecord).toEqual({});
  expect(await readServerRating(member)).toBe(8);
});

test('an invalid edit is refused before it is queued', ({ phone }) => {
  phone.editTitle(FILM, createRatingAction(11));
  expect(phone.refusalCount).toBe(1);
  expect(phone.getState().unsentEditCount).toBe(0);
});

test('an outbox too large for one request is sent in batches', async ({ member, phone }) => {
  const editCount = MAX_PATCHES_PER_REQUEST + 1;
  for (const index of range(editCount))
    phone.editTitle({ ...FILM, id: `film:${index + 1}` }, addToLibrary);
  await phone.reconnect();
  expect((await pullLibrary(member)).records.size).toBe(editCount);
});

test('an expired sign-in keeps the queue, and the next sign-in sends it', async ({
  server,
  member,
  phone,
}) => {
  phone.editTitle(FILM, createRatingAction(8));
  await server.db
    .updateTable('sessions')
    .set({ expires_at: new Date(0) })
    .where('user_id', '=', member.id)
    .execute();
  await expect(phone.reconnect()).rejects.toMatchObject({ code: 'session_revoked' });
  phone.stop();

  const token = await createSession(server.platform, member.id);
  member.api = createApiClient({ baseUrl: server.url, token });
  await (await openDevice(member, { storedValues: phone.storedValues })).syncNow();
  expect(await readServerRating(member)).toBe(8);
});

test('a second account on the phone sees and sends nothing of the first', async ({
  server,
  phone,
}) => {
  phone.editTitle(BOOK, addToLibrary);
  await phone.reconnect();
  phone.editTitle(FILM, createRatingAction(8));
  phone.stop();

  const secondMember = await server.createMember();
  const secondSession = await openDevice(secondMember, { storedValues: phone.storedValues });
  await secondSession.syncNow();
  expect(secondSession.getState().records.size).toBe(0);
  expect((await pullLibrary(secondMember)).records.size).toBe(0);
});

test('cells that the server deletes leave the device', async ({ server, member, phone }) => {
  const importedCell = { value: null, stamp: 1, source: 1 };
  await applyPatches(server.platform, member.id, [
    { title: { title_key: FILM.id, added_at: importedCell } },
  ]);
  await phone.reconnect();
  expect(listEntryKeys(phone)).toEqual([FILM.id]);
  await rewriteLibrary(server.platform, member.id, (library) => ({
    ...library,
    records: [{ title_key: FILM.id }],
  }));
  await phone.syncNow();
  expect(listEntryKeys(phone)).toEqual([]);
});

test('after a restore each device brings back what the backup lacks, even once versions have passed its cursor', async ({
  server,
  member,
  phone,
  tablet,
  syncBothDevices,
}) => {
  await editTitle(member, SERIES, addToLibrary);
  const restoreBackup = await backUpLibrary(server.db, member.id);
  phone.editTitle(FILM, addToLibrary);
  await phone.reconnect();
  tablet.editTitle(BOOK, addToTopTen);
  await tablet.reconnect();
  const lostCursor = (await pullLibrary(member)).cursor;

  await restoreBackup();
  for (const rating of range(1, 6)) {
    phone.editTitle(SERIES, createRatingAction(rating));
    await phone.syncNow();
  }
  expect((await pullLibrary(member)).cursor.record_version).toBeGreaterThan(
    lostCursor.record_version,
  );
  await syncBothDevices();

  const newDevice = await openDevice(member);
  await newDevice.syncNow();
  for (const device of [phone, tablet, newDevice]) {
    expect(listEntryKeys(device)).toEqual([BOOK.id, FILM.id, SERIES.id]);
    expect(getDisplayedTopTen(device.getState())).toEqual([BOOK.id]);
  }
});
