import type { Friend, Profile } from '@tracker/core/account';
import { GENRES, type TitleDetails, type TitleKey } from '@tracker/core/catalogue';
import type { ServerLink } from '@tracker/core/media-servers';
import { createUnknownTitle } from '@tracker/core/sync';
import type { ImportReport } from '@tracker/core/transfer';
import { range } from 'es-toolkit';

/** The fake clock starts here. */
export const START_TIME = Date.UTC(2026, 5, 15, 16);

export const EMAIL = 'member@example.com';
export const SIGN_IN_CODE = '123456';
export const SESSION_TOKEN = 'session-token';

export function createTestUuid(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const PROFILE: Profile = {
  id: createTestUuid(1),
  handle: 'test_member',
  display_name: 'Test Member',
  avatar_url: null,
  favourite_genres: [GENRES[0]],
  region: 'US',
  time_zone: 'America/New_York',
  streaming_services: [],
};

export const FRIEND: Friend = {
  id: createTestUuid(2),
  handle: 'test_friend',
  display_name: 'Test Friend',
  avatar_url: `/avatars/${createTestUuid(2)}.jpg`,
};

function createTitle(key: TitleKey, fields: Partial<TitleDetails>): TitleDetails {
  return {
    ...createUnknownTitle(key),
    poster_url: 'https://images.example/poster.jpg',
    synopsis: `The synopsis of ${fields.title}.`,
    backdrop_url: null,
    season_count: null,
    original_title: null,
    imdb_id: null,
    tvdb_id: null,
    ...fields,
  };
}

export const FILM = createTitle('film:438631', {
  title: 'Dune',
  year: 2021,
  release_date: '2021-09-15',
  runtime_min: 155,
});

export const WATCHLIST_FILM = createTitle('film:194', {
  title: 'Amélie',
  year: 2001,
  release_date: '2001-04-25',
  runtime_min: 122,
});

export const BOOK = createTitle('book:OL1W', {
  title: 'Jane Eyre',
  year: 1847,
  authors: ['Charlotte Brontë'],
  page_count: 500,
});

/** Season 1 has aired. S2E1 airs five days after START_TIME. */
export const SERIES = createTitle('series:85720', {
  title: 'Shadow and Bone',
  year: 2021,
  release_date: '2021-04-23',
  runtime_min: 50,
  season_count: 2,
  schedule: [
    { season: 1, episodes: range(1, 5).map((episode) => [episode, '2021-04-23']) },
    { season: 2, episodes: [[1, '2026-06-20']] },
  ],
});

export const UPCOMING_FILM = createTitle('film:9000000001', {
  title: 'The Salt Meridian',
  year: 2026,
  release_date: '2026-06-27',
  genres: PROFILE.favourite_genres,
});

export const TITLES = [FILM, WATCHLIST_FILM, UPCOMING_FILM, SERIES, BOOK];

export const LIST_ID = createTestUuid(4);

export const STREAMING_SERVICE = { provider_id: 1, provider_name: 'Lanterna', logo_url: null };

export const SERVER_LINK: ServerLink = {
  id: createTestUuid(3),
  kind: 'jellyfin',
  name: 'Living room',
  base_url: 'https://jellyfin.example',
  server_id: 'server-id',
  status: 'ok',
  last_sync: START_TIME,
  film_count: 1,
  series_count: 0,
};

const IMPORT_COUNTS = { pending: 0, imported: 3, already_there: 0, needs_review: 1, skipped: 1 };

export const IMPORT_REPORT: ImportReport = {
  id: 1,
  source: 'letterboxd',
  server_name: null,
  state: 'complete',
  created_at: START_TIME,
  row_counts: IMPORT_COUNTS,
  item_counts: IMPORT_COUNTS,
  unnumbered_episode_count: 0,
  skip_groups: [{ reason: 'No title', row_count: 1, example: 'watched.csv, line 4' }],
};
