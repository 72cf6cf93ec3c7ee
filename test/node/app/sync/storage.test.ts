import { DAY_MS } from '@tracker/core/common';
import {
  addToLibrary,
  addToTopTen,
  markEpisode,
  MAX_LIST_NAME_LENGTH,
  setRating,
} from '@tracker/core/library';
import { createEndCursor, MAX_LISTS_PER_MEMBER, type SyncReply } from '@tracker/core/sync';
import { noop, range, sum, sumBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { deleteMemberStorage } from '../../../../apps/mobile/src/sync/storage.ts';
import { editTitle, pullLibrary } from '../../../support/library.ts';
import type { TestMember } from '../../../support/members.ts';
import {
  createStorage,
  OFFLINE,
  openDevice,
  type TestDevice,
} from '../../../support/sync-device.ts';
import { packPage } from '../../../support/sync-pages.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { BOOK, FILM, SERIES } from './fixtures.ts';
import storedValuesOfFormat1 from './format-1.json' with { type: 'json' };
import { createHeavyLibrary } from './heavy-library.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let member: TestMember;
let device: TestDevice;

beforeEach(async () => {
  member = await server.createMember();
  device = await openDevice(member, { network: OFFLINE });
});

/** A restart, or a second tab. */
function openSameStorage() {
  return openDevice(member, { storedValues: device.storedValues, network: OFFLINE });
}

function failWrite() {
  throw new Error('The storage is full');
}

test("two offline tabs keep each other's edits", async () => {
  const secondTab = await openSameStorage();
  device.editTitle(SERIES, (context) => markEpisode(context, { season: 1, episode: 1 }));
  secondTab.editTitle(SERIES, (context) => markEpisode(context, { season: 1, episode: 2 }));
  const laterTab = await openSameStorage();
  expect(laterTab.getState().entries.get(SERIES.id)?.progress?.markedCount).toBe(2);
});

test('an open tab sends the edits of a tab that was closed offline', async () => {
  const closedTab = await openSameStorage();
  closedTab.editTitle(FILM, addToLibrary);
  closedTab.stop();
  await device.reconnect();
  expect([...(await pullLibrary(member)).records.keys()]).toEqual([FILM.id]);
});

test('an edit that one tab has restamped and sent is not restamped by another', async () => {
  device = await openDevice(member, { network: OFFLINE, getDeviceTime: () => Date.now() + DAY_MS });
  device.editTitle(FILM, (context) => setRating(context, 3));
  const secondTab = await openSameStorage();
  await device.reconnect();
  await editTitle(member, FILM, (context) => setRating(context, 9));
  await secondTab.reconnect();
  expect(secondTab.getState().entries.get(FILM.id)?.rating).toBe(9);
});

test.each(['shard', 'manifest'])(
  'an unreadable %s is pulled again, and the outbox is kept',
  async (keyPart) => {
    device.editTitle(FILM, addToLibrary);
    await device.reconnect();
    device.editTitle(BOOK, addToLibrary);
    device.stop();
    for (const key of device.storedValues.keys()) {
      if (key.includes(keyPart)) device.storedValues.set(key, '{"format":1,"val');
    }

    const restartedDevice = await openSameStorage();
    expect(restartedDevice.getState()).toMatchObject({
      unsentEditCount: 1,
      isFirstSyncComplete: false,
    });
    await restartedDevice.reconnect();
    expect([...restartedDevice.getState().entries.keys()].sort()).toEqual([BOOK.id, FILM.id]);
  },
);

test('an unreadable edit blocks no other', async () => {
  device.editTitle(FILM, addToLibrary);
  device.storedValues.set(`library.${member.id}.outbox.corrupt`, 'null');
  await (await openSameStorage()).reconnect();
  expect((await pullLibrary(member)).records.size).toBe(1);
});

test('failing storage is reported, and the edit is sent from memory', async () => {
  device.onWrite = failWrite;
  device.editTitle(FILM, addToLibrary);
  await device.reconnect();
  expect(device.getState().hasStorageFailed).toBe(true);
  expect((await pullLibrary(member)).records.size).toBe(1);
});

test.each([true, false])(
  'an unsaved edit is saved once storage recovers, while offline with hasNetwork %s',
  async (hasNetwork) => {
    device.setHasNetwork(hasNetwork);
    device.onWrite = failWrite;
    device.editTitle(FILM, addToLibrary);
    await device.attemptSync();
    device.onWrite = noop;
    await device.attemptSync();
    expect(device.getState().hasStorageFailed).toBe(false);
    expect((await openSameStorage()).getState().unsentEditCount).toBe(1);
  },
);

test('full storage evicts cached records to save an edit', async () => {
  device.editTitle(BOOK, addToLibrary);
  await device.reconnect();
  const maxValueCount = device.storedValues.size;
  device.onWrite = (value) => {
    if (value !== '' && device.storedValues.size >= maxValueCount) failWrite();
  };
  device.network = OFFLINE;
  device.editTitle(FILM, addToLibrary);
  await device.attemptSync();

  const restartedDevice = await openSameStorage();
  await restartedDevice.reconnect();
  expect([...restartedDevice.getState().entries.keys()].sort()).toEqual([BOOK.id, FILM.id]);
});

test('a reply that arrives after the storage was deleted writes nothing', async () => {
  device.editTitle(FILM, addToLibrary);
  device.network = async (deliverRequest) => {
    device.stop();
    await deleteMemberStorage(createStorage(device.storedValues, noop), member.id);
    return deliverRequest();
  };
  await device.attemptSync();
  expect(device.storedValues.size).toBe(0);
});

test('a poll with nothing new writes nothing', async () => {
  device.editTitle(FILM, addToLibrary);
  await device.reconnect();
  const writtenValues: string[] = [];
  device.onWrite = (value) => writtenValues.push(value);
  // The reply's time is replaced, so that a slow machine cannot look like a changed clock.
  device.network = async (deliverRequest) => ({
    ...(await deliverRequest()),
    server_time: Date.now(),
  });
  await device.syncNow();
  writtenValues.length = 0;
  await device.syncNow();
  expect(writtenValues).toEqual([]);
});

test('one tick rewrites under 100 kB for a member with the most lists', async () => {
  device.editMember(({ stamp }) => {
    const cell = { value: '書'.repeat(MAX_LIST_NAME_LENGTH), stamp };
    const lists = Object.fromEntries(range(MAX_LISTS_PER_MEMBER).map(() => [createUuid(), cell]));
    return { member: { lists } };
  });
  await device.reconnect();

  let writtenByteCount = 0;
  device.onWrite = (value) => (writtenByteCount += Buffer.byteLength(value));
  device.editTitle(SERIES, (context) => markEpisode(context, { season: 1, episode: 1 }));
  await device.syncNow();
  expect(writtenByteCount).toBeLessThan(100_000);
  const { memberRecord } = (await openSameStorage()).getState();
  expect(Object.keys(memberRecord.lists ?? {})).toHaveLength(MAX_LISTS_PER_MEMBER);
});

test('an unreadable member record is pulled again', async () => {
  device.editTitle(FILM, addToTopTen);
  await device.reconnect();
  device.storedValues.set(`library.${member.id}.member_record`, '{"format":1,"val');

  const restartedDevice = await openSameStorage();
  expect(restartedDevice.getState().isFirstSyncComplete).toBe(false);
  await restartedDevice.reconnect();
  expect((await openSameStorage()).getState()).toMatchObject({
    isFirstSyncComplete: true,
    memberRecord: { top_ten: { value: [FILM.id] } },
  });
});

test('storage written in format 1 opens whole', async () => {
  const storedValues = new Map(
    Object.entries(storedValuesOfFormat1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const state = (await openDevice({ ...member, id: 'member' }, { storedValues })).getState();
  expect(state).toMatchObject({ isFirstSyncComplete: true, unsentEditCount: 1 });
  expect(state.entries.get(SERIES.id)).toMatchObject({
    title: SERIES,
    rating: 8,
    progress: { markedCount: 2 },
  });
});

describe('a library of 5,000 titles and 25,000 marks', () => {
  const { titles, records } = createHeavyLibrary();
  const reply: SyncReply = {
    cursor: createEndCursor({ version: 5_000, token: '' }),
    is_restored: false,
    has_more: false,
    records: null,
    titles: null,
    member_record: null,
    refusals: [],
    inbox_version: 0,
    server_time: Date.now(),
  };

  beforeEach(async () => {
    device.network = async (_deliverRequest, { cursor }) =>
      cursor ? reply : { ...reply, ...packPage(records, titles) };
    await device.syncNow();
  });

  test("fits Android's 6 MB with no value over 500 kB", async () => {
    const storedRecords = [...(await openSameStorage()).getState().records.values()];
    expect(storedRecords).toHaveLength(5_000);
    expect(sumBy(storedRecords, (record) => Object.keys(record.marks ?? {}).length)).toBe(25_000);

    const byteCounts = [...device.storedValues].map(([key, value]) =>
      Buffer.byteLength(key + value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
    // This also fits a browser's localStorage, which holds about five million characters.
    expect(sum(byteCounts)).toBeLessThan(4_000_000);
  });

  test('rewrites under 100 kB for one tick', async () => {
    let writtenByteCount = 0;
    device.onWrite = (value) => (writtenByteCount += Buffer.byteLength(value));
    device.editTitle(titles[0] ?? SERIES, (context) =>
      markEpisode(context, { season: 4, episode: 1 }),
    );
    await device.syncNow();
    expect(device.getState().unsentEditCount).toBe(0);
    expect(writtenByteCount).toBeLessThan(100_000);
  });
});
