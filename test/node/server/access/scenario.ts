import { randomUUID } from 'node:crypto';
import { addToLibrary, addToTopTen, setPrivacy, type TitleAction } from '@tracker/core/library';
import { sendRecommendationRoute } from '@tracker/core/recommendations';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import {
  blockMember,
  cacheTitles,
  createFriendship,
  createReviewActions,
  declineRequest,
  removeFriend,
  sendRequest,
} from '../../../support/friends.ts';
import { editMember, editTitle, editTitles } from '../../../support/library.ts';
import type { TestServer } from '../../../support/test-server.ts';

/** The owner has rated, reviewed, listed and ranked this title. The friend has it on the watchlist. */
export const SHARED_TITLE_KEY = SAMPLE_KEYS.duneFilm;
/** The same, but the owner's entry is private. */
export const PRIVATE_TITLE_KEY = SAMPLE_KEYS.film1917;
// The friend has neither of these, so they could become a suggestion or a roulette pick.
const PRIVATE_RATED_KEY = SAMPLE_KEYS.filmWithoutOffers;
const PRIVATE_WATCHLIST_KEY = SAMPLE_KEYS.accentedFilm;

export const FRIENDS_ONLY_TEXTS = {
  displayName: 'Display name of the owner',
  review: 'Shared review of the owner',
  listName: 'Shared list of the owner',
  note: 'Note from the friend to the owner',
};

export const OWNER_ONLY_TEXTS = {
  review: 'Private review of the owner',
  listName: 'Private list of the owner',
  diaryNote: 'Diary note of the owner',
  note: 'Note from another friend to the owner',
};

function createListAndDiaryAction(listId: string): TitleAction {
  const viewing = { viewed_on: '2024-03-01', rating: null, note: OWNER_ONLY_TEXTS.diaryNote };
  return ({ title, stamp }) => ({
    title: {
      title_key: title.id,
      list_positions: { [listId]: { value: title.id === PRIVATE_TITLE_KEY ? 1 : 2, stamp } },
      viewings: { [viewing.viewed_on]: { value: viewing, stamp } },
    },
  });
}

/** An owner with a library, and one new member in each relationship to the owner. */
export async function createScenario(server: TestServer) {
  const owner = await server.createMember({ display_name: FRIENDS_ONLY_TEXTS.displayName });
  const members = {
    stranger: await server.createMember(),
    blocked: await server.createMember(),
    former_friend: await server.createMember(),
    declined: await server.createMember(),
    pending: await server.createMember(),
    friend: await server.createMember(),
    owner,
  };
  const otherFriend = await server.createMember();
  const [sharedListId, privateListId] = [randomUUID(), randomUUID()];

  await cacheTitles(owner, [
    SHARED_TITLE_KEY,
    PRIVATE_TITLE_KEY,
    PRIVATE_RATED_KEY,
    PRIVATE_WATCHLIST_KEY,
  ]);
  await editMember(owner, ({ stamp }) => ({
    member: {
      lists: {
        [sharedListId]: { value: FRIENDS_ONLY_TEXTS.listName, stamp },
        [privateListId]: { value: OWNER_ONLY_TEXTS.listName, stamp },
      },
      list_sharing: { [sharedListId]: { value: true, stamp } },
    },
  }));
  await editTitle(
    owner,
    SHARED_TITLE_KEY,
    ...createReviewActions(9, FRIENDS_ONLY_TEXTS.review),
    addToTopTen,
    createListAndDiaryAction(sharedListId),
  );
  await editTitles(members.friend, [
    [SHARED_TITLE_KEY, addToLibrary],
    [PRIVATE_TITLE_KEY, addToLibrary],
  ]);

  for (const member of [members.friend, members.former_friend, members.blocked, otherFriend]) {
    await createFriendship(member, owner);
  }
  await removeFriend(owner, members.former_friend);
  await blockMember(owner, members.blocked);
  await sendRequest(members.pending, owner);
  await sendRequest(members.declined, owner);
  await declineRequest(owner, members.declined);

  const recommendation = { title_key: SHARED_TITLE_KEY, friend_ids: [owner.id] };
  await members.friend.api.callRoute(sendRecommendationRoute, {
    body: { ...recommendation, note: FRIENDS_ONLY_TEXTS.note },
  });
  await otherFriend.api.callRoute(sendRecommendationRoute, {
    body: { ...recommendation, note: OWNER_ONLY_TEXTS.note },
  });
  return { server, owner, members, sharedListId, privateListId };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

export async function addPrivateEntries({ owner, sharedListId }: Scenario) {
  const makeEntryPrivate: TitleAction = (context) => setPrivacy(context, true);
  const review = createReviewActions(10, OWNER_ONLY_TEXTS.review);
  await editTitles(owner, [
    [
      PRIVATE_TITLE_KEY,
      ...review,
      addToTopTen,
      createListAndDiaryAction(sharedListId),
      makeEntryPrivate,
    ],
    [PRIVATE_RATED_KEY, ...review, makeEntryPrivate],
    [PRIVATE_WATCHLIST_KEY, addToLibrary, makeEntryPrivate],
  ]);
}
