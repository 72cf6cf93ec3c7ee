import { setPrivacy, type TitleAction } from '@tracker/core/library';
import {
  deleteList,
  listSharedListsRoute,
  listSharedListTitlesRoute,
  saveList,
  setListPosition,
} from '@tracker/core/lists';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTitleRow } from '../../../../apps/server/src/features/catalogue/index.ts';
import { createDataSetTitle } from '../../../../dev/sample-catalogue/index.ts';
import { createFriendship } from '../../../support/friends.ts';
import { editMember, editTitle, editTitles } from '../../../support/library.ts';
import { LIST_IDS } from '../../../support/record-arbitraries.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const [LIST_ID] = LIST_IDS;
const PRIVATE_KEY = 'film:7999';
const titleKeys = range(120).map((index) => `film:${8_000 - index}`);
const visibleKeys = titleKeys.filter((titleKey) => titleKey !== PRIVATE_KEY);
const owner = await server.createMember();
const friend = await server.createMember();

await createFriendship(owner, friend);
await server.db
  .insertInto('titles')
  .values(titleKeys.map((id) => createTitleRow(createDataSetTitle({ id, title: id }), Date.now())))
  .execute();
await editTitles(
  owner,
  titleKeys.map((titleKey, index): [string, TitleAction] => [
    titleKey,
    (context) => setListPosition(context, LIST_ID, index),
  ]),
);
await editTitle(owner, PRIVATE_KEY, (context) => setPrivacy(context, true));

function setSharing(isShared: boolean) {
  return editMember(owner, (context) =>
    saveList(context, LIST_ID, { name: 'Noir', is_shared: isShared }),
  );
}

function fetchTitles(cursor?: string) {
  const params = { member_id: owner.id, list_id: LIST_ID };
  return friend.api.callRoute(listSharedListTitlesRoute, { params, query: { cursor } });
}

beforeEach(() => setSharing(true));

test('the count and the cover leave out a private entry', async () => {
  const { lists } = await friend.api.callRoute(listSharedListsRoute, {
    params: { member_id: owner.id },
  });
  expect(lists).toMatchObject([
    { name: 'Noir', title_count: 119, cover_titles: visibleKeys.slice(0, 3).map((id) => ({ id })) },
  ]);
});

test('the pages hold every visible title once, in order', async () => {
  const firstPage = await fetchTitles();
  const secondPage = await fetchTitles(firstPage.next_cursor ?? undefined);
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(visibleKeys);
  expect(secondPage.next_cursor).toBeNull();
});

test('a list that is made private is not found', async () => {
  await setSharing(false);
  await expect(fetchTitles()).rejects.toMatchObject({ code: 'not_found' });
});

test('a deleted list is not found', async () => {
  await editMember(owner, (context) => deleteList(context, LIST_ID));
  await expect(fetchTitles()).rejects.toMatchObject({ code: 'not_found' });
});

test.each(['-1', 'next', '9'.repeat(30)])('the cursor %s is invalid input', async (cursor) => {
  await expect(fetchTitles(cursor)).rejects.toMatchObject({ code: 'invalid_input' });
});
