import { getAccountRoute, uploadAvatarRoute } from '@tracker/core/account';
import {
  createReportRoute,
  getPersonRoute,
  listFeedRoute,
  listFriendsRoute,
  type Report,
} from '@tracker/core/friends';
import { getMemberLists, saveList } from '@tracker/core/lists';
import {
  listReceivedRecommendationsRoute,
  sendRecommendationRoute,
} from '@tracker/core/recommendations';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  OperatorInputError,
  runOperatorCommand,
} from '../../../../apps/server/src/features/friends/index.ts';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import {
  blockMember,
  cacheTitles,
  createFriendship,
  createReviewActions,
  readInboxVersion,
} from '../../../support/friends.ts';
import { createImage } from '../../../support/images.ts';
import { editMember, editTitle, pullLibrary, pushPatches } from '../../../support/library.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';

const TITLE_KEY = SAMPLE_KEYS.duneFilm;
const OPERATOR_EMAIL = 'operator@example.org';

const server = await startTestServer({ operatorEmail: OPERATOR_EMAIL });
afterAll(() => server.stop());

let reporter: TestMember;
let author: TestMember;
beforeEach(async () => {
  await server.db.deleteFrom('reports').execute();
  [reporter, author] = await Promise.all([server.createMember(), server.createMember()]);
  await createFriendship(reporter, author);
  await cacheTitles(author, [TITLE_KEY]);
  await editTitle(author, TITLE_KEY, ...createReviewActions(2, 'A rude review'));
});

const runCommand = (...commandLine: string[]) => runOperatorCommand(server.platform, commandLine);
const readFeed = async () => (await reporter.api.callRoute(listFeedRoute, { query: {} })).items;
const readFriends = async () => (await reporter.api.callRoute(listFriendsRoute, {})).friends;

function sendReport(fields: Partial<Report> = {}) {
  return reporter.api.callRoute(createReportRoute, {
    body: { member_id: author.id, reason: 'offensive', ...fields },
  });
}

describe('reports', () => {
  test('a reported review is mailed to the operator', async () => {
    await sendReport({ title_key: TITLE_KEY });
    await server.runQueuedJobs();
    expect(server.smtp.messages).toMatchObject([
      { recipients: [OPERATOR_EMAIL], source: expect.stringContaining('A rude review') },
    ]);
  });

  test('a report keeps the review as it was when reported', async () => {
    await sendReport({ title_key: TITLE_KEY });
    await editTitle(author, TITLE_KEY, ...createReviewActions(2, 'A polite review'));
    expect(await runCommand('reports')).toContain('A rude review');
  });

  test('a member can be reported after being blocked', async () => {
    await blockMember(reporter, author);
    await sendReport();
    expect(await runCommand('reports')).toContain(`Member: @${author.handle}`);
  });

  test('a resolved report leaves the list', async () => {
    await sendReport();
    const { id } = await server.db.selectFrom('reports').select('id').executeTakeFirstOrThrow();
    await runCommand('resolve', String(id));
    expect(await runCommand('reports')).toBe('No open reports');
  });
});

describe('operator commands', () => {
  test('remove-review clears the review and keeps the rating', async () => {
    await runCommand('remove-review', author.handle, TITLE_KEY);
    expect(await readFeed()).toMatchObject([{ rating: 2, review: null }]);
  });

  test("the author's stale device cannot bring a removed review back", async () => {
    const staleRecord = (await pullLibrary(author)).records.get(TITLE_KEY);
    await runCommand('remove-review', author.handle, TITLE_KEY);
    await pushPatches(author, [{ title: staleRecord }]);
    expect((await pullLibrary(author)).records.get(TITLE_KEY)?.comment?.value).toBeNull();
  });

  test('remove-avatar deletes the image', async () => {
    const image = await createImage('red').png().toBuffer();
    await author.api.callRoute(uploadAvatarRoute, {
      body: { image_base64: image.toString('base64') },
    });
    await runCommand('remove-avatar', `@${author.handle}`);
    expect((await fetch(`${server.url}/avatars/${author.id}.jpg`)).status).toBe(404);
  });

  test('remove-notes clears the notes that a member sent', async () => {
    await author.api.callRoute(sendRecommendationRoute, {
      body: { title_key: TITLE_KEY, friend_ids: [reporter.id], note: 'A rude note' },
    });
    await runCommand('remove-notes', author.handle);
    const { items } = await reporter.api.callRoute(listReceivedRecommendationsRoute, { query: {} });
    expect(items).toMatchObject([{ note: null }]);
  });

  test('unshare-lists makes a shared list private', async () => {
    const listId = crypto.randomUUID();
    await editMember(author, (context) =>
      saveList(context, listId, { name: 'Rude', is_shared: true }),
    );
    await runCommand('unshare-lists', author.handle);
    const { memberRecord } = await pullLibrary(author);
    expect(getMemberLists(memberRecord)).toEqual([{ id: listId, name: 'Rude', is_shared: false }]);
  });

  test('change-handle and reset-name replace both names', async () => {
    await runCommand('change-handle', author.handle, 'renamed');
    await runCommand('reset-name', 'renamed');
    expect(await readFriends()).toMatchObject([{ handle: 'renamed', display_name: 'renamed' }]);
  });

  test.each(['unknown', 'suspend', 'suspend nobody_has_this', 'resolve first', 'resolve 999999'])(
    '"%s" is an input error',
    async (commandLine) => {
      await expect(runCommand(...commandLine.split(' '))).rejects.toBeInstanceOf(
        OperatorInputError,
      );
    },
  );
});

describe('suspension', () => {
  test("it refuses the member's requests", async () => {
    await runCommand('suspend', author.handle);
    await expect(author.api.callRoute(getAccountRoute, {})).rejects.toMatchObject({
      code: 'account_suspended',
    });
  });

  test('it hides the member from friends', async () => {
    await runCommand('suspend', author.handle);
    expect(await readFriends()).toEqual([]);
    expect(await readFeed()).toEqual([]);
    await expect(
      reporter.api.callRoute(getPersonRoute, { params: { handle_or_id: author.handle } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test("it raises friends' inbox versions", async () => {
    const versionBefore = await readInboxVersion(reporter);
    await runCommand('suspend', author.handle);
    expect(await readInboxVersion(reporter)).toBeGreaterThan(versionBefore);
  });

  test('restore brings the friendship back', async () => {
    await runCommand('suspend', author.handle);
    await runCommand('restore', author.handle);
    expect(await readFriends()).toMatchObject([{ id: author.id }]);
  });
});
