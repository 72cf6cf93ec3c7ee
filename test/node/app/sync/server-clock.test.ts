import { HOUR_MS } from '@tracker/core/common';
import { addToLibrary, addToTopTen, setRating } from '@tracker/core/library';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { pullLibrary } from '../../../support/library.ts';
import type { TestMember } from '../../../support/members.ts';
import {
  LOSING_REPLIES,
  OFFLINE,
  openDevice,
  type TestDevice,
} from '../../../support/sync-device.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { backUpLibrary, BOOK, FILM } from './fixtures.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let member: TestMember;

beforeEach(async () => {
  member = await server.createMember();
});

async function readServerRating() {
  return (await pullLibrary(member)).records.get(FILM.id)?.rating;
}

describe("after the server's clock steps back", () => {
  let phone: TestDevice;

  beforeEach(async () => {
    phone = await openDevice(member);
    await phone.syncNow();
  });

  test('a restarted device sends an unanswered edit with the same stamp', async () => {
    phone.network = LOSING_REPLIES;
    phone.editTitle(FILM, (context) => setRating(context, 3));
    await phone.attemptSync();
    phone.stop();
    const sentRating = await readServerRating();

    server.advanceClock(-HOUR_MS);
    const restartedPhone = await openDevice(member, { storedValues: phone.storedValues });
    await restartedPhone.syncNow();
    server.advanceClock(HOUR_MS);
    await restartedPhone.syncNow();

    expect(restartedPhone.getState().unsentEditCount).toBe(0);
    expect(await readServerRating()).toEqual({ value: 3, stamp: sentRating?.stamp });
  });

  test('an edit with a future stamp is kept until the server accepts it', async () => {
    server.advanceClock(-HOUR_MS);
    phone.editTitle(FILM, (context) => setRating(context, 3));
    await phone.syncNow();
    server.advanceClock(HOUR_MS);
    await phone.syncNow();

    expect((await readServerRating())?.value).toBe(3);
    expect(phone.refusalCount).toBe(0);
  });

  test('an edit with a future stamp delays no later edit of another title', async () => {
    server.advanceClock(-HOUR_MS);
    phone.editTitle(FILM, addToLibrary);
    await phone.syncNow();
    phone.editTitle(BOOK, addToLibrary);
    await phone.syncNow();

    expect([...(await pullLibrary(member)).records.keys()]).toEqual([BOOK.id]);
  });

  test('a Top 10 edit with a future stamp delays no later edit of another title', async () => {
    server.advanceClock(-HOUR_MS);
    phone.editTitle(FILM, addToTopTen);
    await phone.syncNow();
    phone.editTitle(BOOK, addToLibrary);
    await phone.syncNow();

    expect([...(await pullLibrary(member)).records.keys()]).toEqual([BOOK.id]);
  });

  test('an edit with a future stamp loses to a later edit of its title', async () => {
    server.advanceClock(-HOUR_MS);
    phone.editTitle(FILM, (context) => setRating(context, 3));
    await phone.syncNow();
    phone.editTitle(FILM, (context) => setRating(context, 2));
    await phone.syncNow();
    server.advanceClock(HOUR_MS);
    await phone.syncNow();

    expect((await readServerRating())?.value).toBe(2);
  });

  test('a record that a restore has lost is offered until the server accepts it', async () => {
    const restoreBackup = await backUpLibrary(server.db, member.id);
    phone.editTitle(FILM, (context) => setRating(context, 3));
    await phone.syncNow();

    await restoreBackup();
    server.advanceClock(-HOUR_MS);
    await phone.attemptSync();
    server.advanceClock(HOUR_MS);
    await phone.syncNow();

    expect((await readServerRating())?.value).toBe(3);
  });
});

test('a tab that wakes late does not send the old stamp of an edit that another has sent', async () => {
  const getDeviceTime = () => server.platform.getNow() + HOUR_MS;
  const firstTab = await openDevice(member, { network: OFFLINE, getDeviceTime });
  firstTab.editTitle(FILM, (context) => setRating(context, 3));
  const secondTab = await openDevice(member, { storedValues: firstTab.storedValues });
  await firstTab.reconnect();
  const sentRating = await readServerRating();

  server.advanceClock(2 * HOUR_MS);
  await secondTab.syncNow();

  expect(await readServerRating()).toEqual({ value: 3, stamp: sentRating?.stamp });
});
