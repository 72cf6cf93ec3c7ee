import { syncRoute } from '@tracker/core/sync';
import { ANY_MEMBER, defineAccessRow } from '../access-row.ts';
import { OWNER_ONLY_TEXTS, SHARED_TITLE_KEY } from '../scenario.ts';

export const rows = [
  defineAccessRow({
    route: syncRoute,
    statuses: ANY_MEMBER,
    getInput: ({ server }) => ({
      body: {
        cursor: null,
        patches: [{ title: { title_key: SHARED_TITLE_KEY, removed_at: server.platform.getNow() } }],
      },
    }),
    reveals: { text: OWNER_ONLY_TEXTS.review, to: ['owner'] },
  }),
];
