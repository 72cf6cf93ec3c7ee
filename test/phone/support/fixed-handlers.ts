// The read-only part of the backend stand-in. Each list has an item, so that its row is rendered.
import * as calendar from '@tracker/core/calendar';
import * as catalogue from '@tracker/core/catalogue';
import { ApiError, normalizeText } from '@tracker/core/common';
import * as discover from '@tracker/core/discover';
import * as friends from '@tracker/core/friends';
import * as lists from '@tracker/core/lists';
import * as mediaServers from '@tracker/core/media-servers';
import * as notifications from '@tracker/core/notifications';
import * as recommendations from '@tracker/core/recommendations';
import * as transfer from '@tracker/core/transfer';
import {
  BOOK,
  createTestUuid,
  FILM,
  FRIEND,
  IMPORT_REPORT,
  LIST_ID,
  PROFILE,
  SERVER_LINK,
  START_TIME,
  STREAMING_SERVICE,
  TITLES,
  UPCOMING_FILM,
  WATCHLIST_FILM,
} from './fixtures.ts';
import { API_URL, handleRoute } from './network.ts';

function createLastPage<Item>(...items: Item[]) {
  return { items, next_cursor: null };
}

function getTitle(titleKey: string) {
  const title = TITLES.find(({ id }) => id === titleKey);
  if (!title) throw new ApiError('not_found', 'Not found');
  return title;
}

const catalogueHandlers = [
  handleRoute(catalogue.searchTitlesRoute, ({ query: { query } }) => ({
    results: TITLES.filter(({ title }) => normalizeText(title).includes(normalizeText(query))),
    unavailable_types: [],
  })),
  handleRoute(catalogue.listCataloguePopularRoute, () => ({
    results: [BOOK],
    unavailable_types: [],
  })),
  handleRoute(catalogue.listStreamingServicesRoute, () => ({ services: [STREAMING_SERVICE] })),
  handleRoute(catalogue.listCatalogueUpcomingRoute, () => ({ results: [UPCOMING_FILM] })),
  handleRoute(calendar.listRegionalDatesRoute, () => ({ regional_dates: {} })),
  handleRoute(catalogue.getTitleDetailsRoute, ({ params: { type, id } }) =>
    getTitle(catalogue.getTitleKeyFromPath(type, id)),
  ),
  handleRoute(catalogue.getSeasonRoute, ({ params }) => ({
    episodes: getTitle(catalogue.getTitleKeyFromPath('series', params.id))
      .schedule.filter(({ season }) => season === params.n)
      .flatMap(({ episodes }) => episodes)
      .map(([episode, airDate]) => ({
        episode_number: episode,
        name: `Chapter ${episode}`,
        air_date: airDate,
        runtime: 50,
      })),
  })),
  handleRoute(catalogue.getOffersRoute, () => ({
    providers: [{ ...STREAMING_SERVICE, kind: 'subscription' as const }],
    link: 'https://offers.example',
  })),
];

const STRANGER = { id: createTestUuid(10), handle: 'test_stranger', avatar_url: null };
const FRIEND_ENTRY = {
  status: 'done' as const,
  rating: 9,
  review: { text: 'Worth a second viewing', is_spoiler: false },
};
const FEED_CARD: friends.FeedCard = {
  ...FRIEND_ENTRY,
  id: 'card',
  friend: FRIEND,
  title: FILM,
  kind: 'finished',
  occurred_at: START_TIME,
  episode_count: 0,
  last_episode: null,
};

const friendHandlers = [
  handleRoute(friends.listFriendsRoute, () => ({
    friends: [FRIEND],
    received_requests: [STRANGER],
    sent_requests: [],
    invite_url: `${API_URL}/member/${PROFILE.handle}`,
  })),
  handleRoute(friends.getPersonRoute, () => ({
    ...FRIEND,
    relationship: { kind: 'friend' as const },
  })),
  handleRoute(friends.getFriendProfileRoute, () => ({
    ...FRIEND,
    favourite_genres: [],
    finished_counts: { film: 1, series: 0, book: 0 },
    top_ten: [FILM],
  })),
  handleRoute(friends.getTitlesInCommonRoute, () => ({
    title_count: 1,
    mean_rating_difference: 1,
    items: [{ title: FILM, own_rating: 8, friend_rating: 9 }],
  })),
  handleRoute(friends.listFeedRoute, () => createLastPage(FEED_CARD)),
  handleRoute(friends.listFriendActivityRoute, () => createLastPage(FEED_CARD)),
  handleRoute(friends.listFriendRatingsRoute, () =>
    createLastPage({ ...FRIEND_ENTRY, title: FILM, rated_at: START_TIME }),
  ),
  handleRoute(friends.listFriendEntriesRoute, () => ({
    entries: [{ ...FRIEND_ENTRY, friend: FRIEND }],
  })),
  handleRoute(lists.listSharedListsRoute, () => ({
    lists: [{ id: LIST_ID, name: 'Classics', title_count: 1, cover_titles: [BOOK] }],
  })),
  handleRoute(lists.listSharedListTitlesRoute, () => createLastPage(BOOK)),
  handleRoute(friends.listBlockedMembersRoute, () => ({ members: [STRANGER] })),
];

const RECOMMENDATION = {
  id: createTestUuid(11),
  title: FILM,
  note: 'See it on a big screen',
  created_at: START_TIME,
  sender: FRIEND,
  seen: true,
};

const recommendationHandlers = [
  handleRoute(recommendations.countUnseenRecommendationsRoute, () => ({ unseen_count: 0 })),
  handleRoute(recommendations.listReceivedRecommendationsRoute, () =>
    createLastPage(RECOMMENDATION),
  ),
  handleRoute(recommendations.getTitleRecommendationsRoute, () => ({ received: [RECOMMENDATION] })),
];

const notificationHandlers = [
  handleRoute(notifications.countUnreadNotificationsRoute, () => ({ unread_count: 1 })),
  handleRoute(notifications.listNotificationsRoute, () =>
    createLastPage({
      ...RECOMMENDATION,
      kind: 'recommendation' as const,
      member: FRIEND,
      read: false,
    }),
  ),
  handleRoute(notifications.markNotificationReadRoute, () => ({})),
  handleRoute(notifications.getNotificationSettingsRoute, () => ({
    friend_request: true,
    friend_accept: true,
    recommendation: true,
    new_episode: true,
    release: false,
  })),
];

const discoverHandlers = [
  handleRoute(discover.listSuggestionsRoute, () => ({
    suggestions: [
      {
        title: UPCOMING_FILM,
        score: 1,
        reason: { kind: 'genre' as const, genre: null, friend_names: [] },
      },
    ],
  })),
  handleRoute(discover.previewRouletteRoute, () => ({
    outcome: 'ready' as const,
    title_count: TITLES.length,
    reel: TITLES,
  })),
  handleRoute(discover.spinRouletteRoute, () => ({
    outcome: 'picked' as const,
    title: WATCHLIST_FILM,
    reason: { kind: 'watchlist' as const },
  })),
];

const mediaServerHandlers = [
  handleRoute(mediaServers.listServerLinksRoute, () => ({ links: [SERVER_LINK] })),
  handleRoute(mediaServers.listHeldTitlesRoute, () => ({
    title_keys: [FILM.id],
    has_pending_matches: false,
  })),
  handleRoute(mediaServers.listTitleHoldingsRoute, ({ params }) => ({
    holdings:
      params.title_key === FILM.id
        ? [{ ...SERVER_LINK, link_id: SERVER_LINK.id, item_url: SERVER_LINK.base_url }]
        : [],
  })),
];

const transferHandlers = [
  handleRoute(transfer.listImportsRoute, () => ({ imports: [IMPORT_REPORT] })),
  handleRoute(transfer.getImportRoute, () => IMPORT_REPORT),
  handleRoute(transfer.getReviewQueueRoute, () => ({
    items: [
      {
        ...transfer.createImportItem({ type: 'film', title: 'Dune Part One' }),
        id: 1,
        episode_count: 0,
        candidates: [FILM],
      },
    ],
    total_count: 1,
  })),
  handleRoute(transfer.getWatchedStateRoute, () => ({
    is_enabled: false,
    is_private: true,
    import_id: null,
    time_zone: PROFILE.time_zone,
  })),
];

export const FIXED_HANDLERS = [
  ...catalogueHandlers,
  ...friendHandlers,
  ...recommendationHandlers,
  ...notificationHandlers,
  ...discoverHandlers,
  ...mediaServerHandlers,
  ...transferHandlers,
];
