import { listSharedListsRoute, listSharedListTitlesRoute } from '@tracker/core/lists';
import { defineAccessRow, FRIEND_ONLY } from '../access-row.ts';
import { FRIENDS_ONLY_TEXTS, SHARED_TITLE_KEY } from '../scenario.ts';

export const rows = [
  defineAccessRow({
    route: listSharedListsRoute,
    statuses: FRIEND_ONLY,
    getInput: ({ owner }) => ({ params: { member_id: owner.id } }),
    reveals: { text: FRIENDS_ONLY_TEXTS.listName, to: ['friend'] },
  }),
  defineAccessRow({
    route: listSharedListTitlesRoute,
    statuses: FRIEND_ONLY,
    getInput: ({ owner, sharedListId }) => ({
      params: { member_id: owner.id, list_id: sharedListId },
      query: {},
    }),
    reveals: { text: SHARED_TITLE_KEY, to: ['friend'] },
  }),
];
