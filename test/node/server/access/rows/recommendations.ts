import {
  countUnseenRecommendationsRoute,
  getTitleRecommendationsRoute,
  listReceivedRecommendationsRoute,
  listSentRecommendationsRoute,
  markRecommendationsSeenRoute,
  sendRecommendationRoute,
  setRecommendationDismissedRoute,
} from '@tracker/core/recommendations';
import { ANY_MEMBER, defineAccessRow, OWNER_ONLY } from '../access-row.ts';
import {
  FRIENDS_ONLY_TEXTS,
  PRIVATE_TITLE_KEY,
  SHARED_TITLE_KEY,
  type Scenario,
} from '../scenario.ts';

async function readReceivedId({ server, owner }: Scenario) {
  const query = server.db.selectFrom('recommendations').select('id').where('to_id', '=', owner.id);
  return (await query.executeTakeFirstOrThrow()).id;
}

function getSendInput({ owner }: Scenario) {
  return { body: { title_key: PRIVATE_TITLE_KEY, friend_ids: [owner.id] } };
}

export const rows = [
  defineAccessRow({
    route: sendRecommendationRoute,
    statuses: ANY_MEMBER,
    getInput: getSendInput,
    reveals: { text: '"outcome":"sent"', to: ['friend'] },
  }),
  defineAccessRow({
    route: listReceivedRecommendationsRoute,
    statuses: ANY_MEMBER,
    reveals: { text: FRIENDS_ONLY_TEXTS.note, to: ['owner'] },
  }),
  defineAccessRow({
    route: listSentRecommendationsRoute,
    statuses: ANY_MEMBER,
    // The friend's list then includes a title for which the owner's entry is private.
    prepare: (scenario) =>
      scenario.members.friend.api.callRoute(sendRecommendationRoute, getSendInput(scenario)),
    reveals: { text: FRIENDS_ONLY_TEXTS.note, to: ['friend'] },
  }),
  defineAccessRow({ route: countUnseenRecommendationsRoute, statuses: ANY_MEMBER }),
  defineAccessRow({
    route: getTitleRecommendationsRoute,
    statuses: ANY_MEMBER,
    getInput: () => ({ params: { title_key: SHARED_TITLE_KEY } }),
    reveals: { text: FRIENDS_ONLY_TEXTS.note, to: ['owner'] },
  }),
  defineAccessRow({
    route: markRecommendationsSeenRoute,
    statuses: ANY_MEMBER,
    getInput: async (scenario) => ({ body: { ids: [await readReceivedId(scenario)] } }),
  }),
  defineAccessRow({
    route: setRecommendationDismissedRoute,
    statuses: OWNER_ONLY,
    getInput: async (scenario) => ({
      params: { id: await readReceivedId(scenario) },
      body: { is_dismissed: true },
    }),
  }),
];
