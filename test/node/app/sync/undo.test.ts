import { setImmediate } from 'node:timers/promises';
import {
  addToLibrary,
  markEpisode,
  removeEntry,
  setComment,
  setRating,
} from '@tracker/core/library';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import type { TestMember } from '../../../support/members.ts';
import {
  LOSING_REPLIES,
  OFFLINE,
  openDevice,
  type TestDevice,
} from '../../../support/sync-device.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { FILM, SERIES } from './fixtures.ts';

const COMMENT = { text: 'Good', is_spoiler: false };

const server = await startTestServer();
afterAll(() => server.stop());

let member: TestMember;
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  member = await server.createMember();
  phone = await openDevice(member, { network: OFFLINE });
  // A slow clock stamps the tablet's edits before the phone's, however fast the test runs.
  tablet = await openDevice(member, { network: OFFLINE, getDeviceTime: () => Date.now() - 60_000 });
});

async function pullEntry({ id }: { id: string }) {
  const device = await openDevice(member);
  await device.syncNow();
  return device.getState().entries.get(id);
}

function restartPhone() {
  phone.stop();
  return openDevice(member, { storedValues: phone.storedValues, network: OFFLINE });
}

describe('undoing an unsent edit', () => {
  test('keeps an entry that another device has added', async () => {
    tablet.editTitle(FILM, addToLibrary);
    await tablet.reconnect();
    const undoAdd = phone.editTitle(FILM, addToLibrary);
    undoAdd();
    await phone.reconnect();
    expect((await pullEntry(FILM))?.record).toEqual(tablet.getState().records.get(FILM.id));
  });

  test('keeps the rating that the edit would have replaced', async () => {
    tablet.editTitle(FILM, (context) => setRating(context, 8));
    await tablet.reconnect();
    const undoRating = phone.editTitle(FILM, (context) => setRating(context, 3));
    undoRating();
    await phone.reconnect();
    expect(await pullEntry(FILM)).toMatchObject({ rating: 8, status: 'done' });
  });

  test('keeps a comment that a removal would have dropped, just after the network is lost', async () => {
    phone.editTitle(FILM, addToLibrary);
    await phone.reconnect();
    phone.network = OFFLINE;
    phone.setHasNetwork(false);
    tablet.editTitle(FILM, (context) => setComment(context, COMMENT));
    await tablet.reconnect();

    const undoRemoval = phone.editTitle(FILM, removeEntry);
    await phone.attemptSync();
    undoRemoval();
    await phone.reconnect();

    expect((await pullEntry(FILM))?.record.comment?.value).toEqual(COMMENT);
  });

  test('leaves nothing to send after a restart', async () => {
    const undoAdd = phone.editTitle(FILM, addToLibrary);
    undoAdd();
    expect((await restartPhone()).getState().unsentEditCount).toBe(0);
  });

  test('leaves nothing to send in a second tab that had loaded it', async () => {
    const secondTab = await openDevice(member, { storedValues: phone.storedValues });
    await secondTab.syncNow();
    secondTab.network = OFFLINE;
    secondTab.setHasNetwork(false);
    const undoAdd = phone.editTitle(FILM, addToLibrary);
    await secondTab.attemptSync();

    undoAdd();
    secondTab.setHasNetwork(true);
    await secondTab.reconnect();

    expect(await pullEntry(FILM)).toBeUndefined();
    expect(secondTab.getState().entries.size).toBe(0);
  });

  test('keeps the warning that another edit could not be saved', async () => {
    phone.onWrite = (value) => {
      if (value !== '') throw new Error('The storage is full');
    };
    phone.editTitle(SERIES, addToLibrary);
    const undoAdd = phone.editTitle(FILM, addToLibrary);
    await phone.attemptSync();

    undoAdd();
    await setImmediate();

    expect(phone.getState().hasStorageFailed).toBe(true);
  });

  test('keeps the title that a later unsent edit shows after a restart', async () => {
    const undoAdd = phone.editTitle(FILM, addToLibrary);
    phone.editTitle(FILM, (context) => setComment(context, COMMENT));
    undoAdd();
    expect((await restartPhone()).getState().entries.get(FILM.id)?.title.title).toBe(FILM.title);
  });
});

describe('undoing a sent add', () => {
  async function addWithLostReply() {
    await phone.reconnect();
    phone.network = LOSING_REPLIES;
    const undoAdd = phone.editTitle(FILM, addToLibrary);
    await phone.attemptSync();
    return undoAdd;
  }

  test('takes the title out of the library, even if the reply was lost', async () => {
    const undoAdd = await addWithLostReply();
    undoAdd();
    await phone.reconnect();
    expect(await pullEntry(FILM)).toBeUndefined();
  });

  test('keeps a comment that the device has not pulled', async () => {
    tablet.editTitle(FILM, (context) => setComment(context, COMMENT));
    const undoAdd = await addWithLostReply();
    await tablet.reconnect();
    undoAdd();
    await phone.reconnect();
    expect((await pullEntry(FILM))?.record.comment?.value).toEqual(COMMENT);
  });

  test('keeps an earlier mark that another device sends afterwards', async () => {
    tablet.editTitle(SERIES, (context) => markEpisode(context, { season: 1, episode: 1 }));
    const undoAdd = phone.editTitle(SERIES, addToLibrary);
    await phone.reconnect();
    undoAdd();
    await phone.syncNow();
    await tablet.reconnect();
    expect((await pullEntry(SERIES))?.record.marks).toHaveProperty(['1:1']);
  });
});
