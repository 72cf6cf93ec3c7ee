import {
  listPopularFallbackRoute,
  listSuggestionsRoute,
  previewRouletteRoute,
  refreshSuggestionsRoute,
  setSuggestionDismissedRoute,
  spinRouletteRoute,
} from '@tracker/core/discover';
import { SAMPLE_KEYS } from '../../../../../dev/sample-catalogue/index.ts';
import { cacheTitles, createReviewActions } from '../../../../support/friends.ts';
import { editTitle } from '../../../../support/library.ts';
import { ANY_MEMBER, defineAccessRow, FRIEND_ONLY, OWNER_ONLY } from '../access-row.ts';
import { FRIENDS_ONLY_TEXTS, SHARED_TITLE_KEY, type Scenario } from '../scenario.ts';

/** Gives the friend a suggestion that names the owner. */
async function addLikedTitle({ owner }: Scenario) {
  await cacheTitles(owner, [SAMPLE_KEYS.bladeRunner2049]);
  await editTitle(owner, SAMPLE_KEYS.bladeRunner2049, ...createReviewActions(9));
}

export const rows = [
  ...[listSuggestionsRoute, refreshSuggestionsRoute].map((route) =>
    defineAccessRow({
      route,
      statuses: ANY_MEMBER,
      prepare: addLikedTitle,
      reveals: { text: FRIENDS_ONLY_TEXTS.displayName, to: ['friend'] },
    }),
  ),
  defineAccessRow({ route: listPopularFallbackRoute, statuses: ANY_MEMBER }),
  defineAccessRow({
    route: setSuggestionDismissedRoute,
    statuses: ANY_MEMBER,
    getInput: () => ({ params: { title_key: SHARED_TITLE_KEY }, body: { is_dismissed: true } }),
  }),
  ...[previewRouletteRoute, spinRouletteRoute].flatMap((route) => [
    defineAccessRow({
      route,
      statuses: FRIEND_ONLY,
      getInput: ({ owner }) => ({ body: { friend_ids: [owner.id] } }),
    }),
    defineAccessRow({
      route,
      statuses: OWNER_ONLY,
      getInput: ({ privateListId }) => ({ body: { list_id: privateListId } }),
    }),
  ]),
];
