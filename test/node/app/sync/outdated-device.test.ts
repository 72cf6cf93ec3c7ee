import { DAY_MS } from '@tracker/core/common';
import { addToLibrary, setComment, setRating } from '@tracker/core/library';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { editTitle, pullLibrary } from '../../../support/library.ts';
import type { TestMember } from '../../../support/members.ts';
import { LOSING_REPLIES, OFFLINE, openDevice } from '../../../support/sync-device.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { FILM } from './fixtures.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let member: TestMember;

beforeEach(async () => {
  member = await server.createMember();
});

async function readServerRecord() {
  return (await pullLibrary(member)).records.get(FILM.id);
}

test('undoing an add keeps the rating that another device had already given', async () => {
  await editTitle(member, FILM, (context) => setRating(context, 8));
  const phone = await openDevice(member, { network: OFFLINE });
  const undoAdd = phone.editTitle(FILM, addToLibrary);
  await phone.reconnect();
  undoAdd();
  await phone.syncNow();
  expect((await readServerRecord())?.rating?.value).toBe(8);
});

test('saving an empty comment box keeps a comment that the device has not received', async () => {
  const comment = { text: 'Good', is_spoiler: false };
  await editTitle(member, FILM, (context) => setComment(context, comment));
  const phone = await openDevice(member, { network: OFFLINE });
  phone.editTitle(FILM, (context) => setComment(context, { text: '', is_spoiler: true }));
  await phone.reconnect();
  expect((await readServerRecord())?.comment?.value).toEqual(comment);
});

test('an edit that is sent again after a restart keeps its stamp', async () => {
  const getDeviceTime = () => Date.now() + DAY_MS;
  const fastPhone = await openDevice(member, {
    getDeviceTime,
    network: (deliverRequest, request) =>
      request.patches.length > 0 ? LOSING_REPLIES(deliverRequest, request) : deliverRequest(),
  });
  fastPhone.editTitle(FILM, (context) => setRating(context, 3));
  await fastPhone.attemptSync();
  fastPhone.stop();
  const sentStamp = (await readServerRecord())?.rating?.stamp;

  const { storedValues } = fastPhone;
  const restartedPhone = await openDevice(member, { storedValues, getDeviceTime });
  expect(restartedPhone.getState().unsentEditCount).toBe(1);
  await restartedPhone.syncNow();
  expect((await readServerRecord())?.rating).toEqual({ value: 3, stamp: sentStamp });
});
