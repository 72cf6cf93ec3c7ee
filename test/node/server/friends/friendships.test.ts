import { randomUUID } from 'node:crypto';
import { basename } from 'node:path/posix';
import { updateProfileRoute } from '@tracker/core/account';
import { DAY_MS, MINUTE_MS } from '@tracker/core/common';
import {
  getPersonRoute,
  listBlockedMembersRoute,
  listFriendsRoute,
  searchPeopleRoute,
} from '@tracker/core/friends';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  acceptRequest,
  blockMember,
  cancelRequest,
  createFriendship,
  declineRequest,
  readInboxVersion,
  removeFriend,
  sendRequest,
  unblockMember,
} from '../../../support/friends.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let requester: TestMember;
let addressee: TestMember;
beforeEach(async () => {
  [requester, addressee] = await Promise.all([server.createMember(), server.createMember()]);
});

const listFriends = (member: TestMember) => member.api.callRoute(listFriendsRoute, {});
const getPerson = (member: TestMember, handleOrId: string) =>
  member.api.callRoute(getPersonRoute, { params: { handle_or_id: handleOrId } });

async function searchHandles(member: TestMember, query: string) {
  const { people } = await member.api.callRoute(searchPeopleRoute, { query: { query } });
  return people.map(({ handle }) => handle);
}

async function listNotificationKinds({ id }: TestMember) {
  const query = server.db.selectFrom('notifications').select('kind').where('user_id', '=', id);
  return (await query.execute()).map(({ kind }) => kind);
}

describe('requests', () => {
  test('a pending request shows only the handle and avatar to each side', async () => {
    await sendRequest(requester, addressee);
    expect((await listFriends(addressee)).received_requests).toEqual([
      { id: requester.id, handle: requester.handle, avatar_url: null },
    ]);
    expect((await listFriends(requester)).sent_requests).toEqual([
      { id: addressee.id, handle: addressee.handle, avatar_url: null },
    ]);
  });

  test('accepting makes each a friend of the other', async () => {
    await createFriendship(requester, addressee);
    expect((await listFriends(requester)).friends).toMatchObject([{ id: addressee.id }]);
    expect((await listFriends(addressee)).friends).toMatchObject([{ id: requester.id }]);
  });

  test('repeating a request and its acceptance notifies each member once', async () => {
    await sendRequest(requester, addressee);
    await createFriendship(requester, addressee);
    await acceptRequest(addressee, requester);
    expect(await listNotificationKinds(addressee)).toEqual(['friend_request']);
    expect(await listNotificationKinds(requester)).toEqual(['friend_accept']);
  });

  test('the requester cannot accept their own request', async () => {
    await sendRequest(requester, addressee);
    await expect(acceptRequest(requester, addressee)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a member cannot friend themself, in either letter case of their id', async () => {
    await expect(sendRequest(requester, { id: requester.id.toUpperCase() })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('simultaneous duplicates return the same request', async () => {
    const [first, second] = await Promise.all([
      sendRequest(requester, addressee),
      sendRequest(requester, addressee),
    ]);
    expect(second).toEqual(first);
  });

  test('simultaneous crossed requests become one friendship', async () => {
    await Promise.all([sendRequest(requester, addressee), sendRequest(addressee, requester)]);
    expect(await listFriends(requester)).toMatchObject({
      friends: [{ id: addressee.id }],
      received_requests: [],
      sent_requests: [],
    });
  });

  test('cancelling withdraws the request and its notification', async () => {
    await sendRequest(requester, addressee);
    await cancelRequest(requester, addressee);
    expect((await listFriends(addressee)).received_requests).toEqual([]);
    expect(await listNotificationKinds(addressee)).toEqual([]);
  });

  test('either member can end a friendship', async () => {
    await createFriendship(requester, addressee);
    await removeFriend(addressee, requester);
    expect((await listFriends(requester)).friends).toEqual([]);
  });

  test('the invite link is the public address of the profile', async () => {
    const { invite_url } = await listFriends(requester);
    expect(invite_url).toBe(`https://tracker.example/member/${requester.id}`);
  });

  test('an invite link opens its sender after another member takes their handle', async () => {
    const { invite_url } = await listFriends(requester);
    const body = { handle: 'renamed_requester' };
    await requester.api.callRoute(updateProfileRoute, { body });
    const otherMember = await server.createMember();
    await otherMember.api.callRoute(updateProfileRoute, { body: { handle: requester.handle } });
    const person = await getPerson(addressee, basename(invite_url));
    expect(person.id).toBe(requester.id);
  });
});

describe('the inbox version of the other member rises', () => {
  test('on a request', async () => {
    const versionBefore = await readInboxVersion(addressee);
    await sendRequest(requester, addressee);
    expect(await readInboxVersion(addressee)).toBeGreaterThan(versionBefore);
  });

  test.each([
    ['unfriending', () => removeFriend(requester, addressee)],
    ['a block', () => blockMember(requester, addressee)],
    [
      'account deletion',
      () => server.db.deleteFrom('accounts').where('id', '=', requester.id).execute(),
    ],
  ])('on %s', async (_name, endFriendship) => {
    await createFriendship(requester, addressee);
    const versionBefore = await readInboxVersion(addressee);
    await endFriendship();
    expect(await readInboxVersion(addressee)).toBeGreaterThan(versionBefore);
  });
});

describe('after a decline', () => {
  beforeEach(async () => {
    await sendRequest(requester, addressee);
    server.advanceClock(3 * DAY_MS);
    await declineRequest(addressee, requester);
  });

  test('the requester cannot resend within 7 days of the decline', async () => {
    server.advanceClock(7 * DAY_MS - MINUTE_MS);
    await expect(sendRequest(requester, addressee)).rejects.toThrow(
      'You can send another request in 1 day',
    );
  });

  test('the requester can resend after 7 days', async () => {
    server.advanceClock(7 * DAY_MS);
    expect(await sendRequest(requester, addressee)).toMatchObject({ state: 'pending' });
  });

  test.each([
    ['cancelling', () => expect(cancelRequest(requester, addressee)).rejects.toThrow()],
    ['unfriending', () => expect(removeFriend(requester, addressee)).rejects.toThrow()],
    [
      'blocking and unblocking',
      () => blockMember(requester, addressee).then(() => unblockMember(requester, addressee)),
    ],
  ])('%s does not reset the 7 days', async (_name, attemptReset) => {
    await attemptReset();
    await expect(sendRequest(requester, addressee)).rejects.toMatchObject({ code: 'conflict' });
  });

  test('the member who declined can send a request at once', async () => {
    expect(await sendRequest(addressee, requester)).toMatchObject({
      state: 'pending',
      requester_id: addressee.id,
    });
  });
});

describe('blocks', () => {
  test('a block ends the friendship, and unblocking does not restore it', async () => {
    await createFriendship(requester, addressee);
    await blockMember(addressee, requester);
    await unblockMember(addressee, requester);
    expect((await getPerson(requester, addressee.handle)).relationship).toEqual({ kind: 'none' });
  });

  test('a block hides each member from the search of the other', async () => {
    await blockMember(addressee, requester);
    expect(await searchHandles(requester, addressee.handle)).toEqual([]);
    expect(await searchHandles(addressee, requester.handle)).toEqual([]);
  });

  test('a request to a blocker gets the same reply as one to a missing member', async () => {
    await blockMember(addressee, requester);
    const [toBlocker, toMissing] = await Promise.allSettled([
      sendRequest(requester, addressee),
      sendRequest(requester, { id: randomUUID() }),
    ]);
    expect(toBlocker).toMatchObject({ reason: { code: 'not_found' } });
    expect(toBlocker).toEqual(toMissing);
  });

  test('a block sent together with an acceptance leaves no friendship', async () => {
    await sendRequest(requester, addressee);
    await Promise.allSettled([
      acceptRequest(addressee, requester),
      blockMember(requester, addressee),
    ]);
    expect((await listFriends(addressee)).friends).toEqual([]);
  });

  test('only the blocker sees the block', async () => {
    await blockMember(addressee, requester);
    const listBlockedMembers = (member: TestMember) =>
      member.api.callRoute(listBlockedMembersRoute, {});
    expect((await listBlockedMembers(addressee)).members).toMatchObject([{ id: requester.id }]);
    expect((await listBlockedMembers(requester)).members).toEqual([]);
  });

  test('the blocked member cannot remove the block', async () => {
    await blockMember(addressee, requester);
    await unblockMember(requester, addressee);
    await expect(getPerson(requester, addressee.handle)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('people search', () => {
  test('an underscore is a letter, not a wildcard', async () => {
    await server.createMember({ handle: 'ab_cd' });
    await server.createMember({ handle: 'abxcd' });
    expect(await searchHandles(requester, 'ab_')).toEqual(['ab_cd']);
  });

  test('it matches the start of a handle, ignoring case and a leading @', async () => {
    await server.createMember({ handle: 'reader_one' });
    await server.createMember({ handle: 'one_reader' });
    expect(await searchHandles(requester, ' @Read')).toEqual(['reader_one']);
  });

  test.each(['%%', 'm%', 'me\\'])('the pattern %s matches nothing', async (query) => {
    expect(await searchHandles(requester, query)).toEqual([]);
  });
});

describe('rate limits', () => {
  async function countRateLimited(requestCount: number, callRoute: () => Promise<unknown>) {
    const results = await Promise.allSettled(Array.from({ length: requestCount }, callRoute));
    return results.filter(
      (result) => result.status === 'rejected' && result.reason.code === 'rate_limited',
    ).length;
  }

  test('the 61st search in a minute is refused', async () => {
    expect(await countRateLimited(61, () => searchHandles(requester, 'zz'))).toBe(1);
  });

  test('the 51st request in an hour is refused', async () => {
    expect(await countRateLimited(51, () => sendRequest(requester, addressee))).toBe(1);
  });

  test('the sixth new request to one member in a day is refused', async () => {
    for (let requestCount = 0; requestCount < 5; requestCount++) {
      await sendRequest(requester, addressee);
      await cancelRequest(requester, addressee);
    }
    await expect(sendRequest(requester, addressee)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});
