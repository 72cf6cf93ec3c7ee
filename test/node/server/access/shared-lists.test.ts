import { removeEntry } from '@tracker/core/library';
import { afterAll, expect, test } from 'vitest';
import {
  selectFriendListItems,
  selectFriendLists,
} from '../../../../apps/server/src/platform/access.ts';
import { editTitles } from '../../../support/library.ts';
import { startTestServer } from '../../../support/test-server.ts';
import {
  addPrivateEntries,
  createScenario,
  FRIENDS_ONLY_TEXTS,
  PRIVATE_TITLE_KEY,
  SHARED_TITLE_KEY,
} from './scenario.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const { db } = server;
const scenario = await createScenario(server);
await addPrivateEntries(scenario);
const { friend, owner, ...nonFriends } = scenario.members;

const readLists = (viewerId: string) =>
  db.selectFrom(selectFriendLists(db, viewerId).as('lists')).select('name').execute();
const readItems = (viewerId: string) =>
  db.selectFrom(selectFriendListItems(db, viewerId).as('items')).select('title_key').execute();

test('a friend sees shared lists only', async () => {
  expect(await readLists(friend.id)).toEqual([{ name: FRIENDS_ONLY_TEXTS.listName }]);
});

test.each(Object.entries(nonFriends))('the role %s sees no list or item', async (_role, member) => {
  expect(await readLists(member.id)).toEqual([]);
  expect(await readItems(member.id)).toEqual([]);
});

test('a shared list omits a private title, even after its entry is removed', async () => {
  await editTitles(owner, [
    [SHARED_TITLE_KEY, removeEntry],
    [PRIVATE_TITLE_KEY, removeEntry],
  ]);
  expect(await readItems(friend.id)).toEqual([{ title_key: SHARED_TITLE_KEY }]);
});
