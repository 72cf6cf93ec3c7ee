import { randomUUID } from 'node:crypto';
import {
  deleteAccountRoute,
  deleteAllSessionsRoute,
  requestSignInCodeRoute,
} from '@tracker/core/account';
import { saveViewing, setEpisodeDates } from '@tracker/core/diary';
import {
  listSuggestionsRoute,
  setSuggestionDismissedRoute,
  spinRouletteRoute,
} from '@tracker/core/discover';
import { createReportRoute } from '@tracker/core/friends';
import {
  addToLibrary,
  addToTopTen,
  markEpisode,
  markSeason,
  removeEntry,
  setPrivacy,
  setSpoilersHidden,
  setStatus,
} from '@tracker/core/library';
import { saveList, setListPosition } from '@tracker/core/lists';
import { updateNotificationSettingsRoute } from '@tracker/core/notifications';
import { updateReading } from '@tracker/core/reading';
import { setReadingGoal } from '@tracker/core/statistics';
import { undoImportRoute } from '@tracker/core/transfer';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { AMBIGUOUS_DUNE, DUNE, SERIES } from '../node/server/transfer/items.ts';
import { addToWatchlist, createList, rateTitles } from '../support/discover.ts';
import {
  blockMember,
  cacheTitles,
  createFriendship,
  createReviewActions,
} from '../support/friends.ts';
import { runImport } from '../support/imports.ts';
import { editMember, editTitles } from '../support/library.ts';
import { createItem, saveLink, syncItems } from '../support/media-servers.ts';
import type { TestMember } from '../support/members.ts';
import { recommendTitle, registerDevice } from '../support/notifications.ts';
import type { TestDevice } from '../support/sync-device.ts';
import type { TestServer } from '../support/test-server.ts';

const { duneFilm, duneBook, itBook, itFilm, film1917, twoSeasonSeries, upcomingFilm } = SAMPLE_KEYS;
const { accentedFilm: listedFilm, filmWithoutOffers: suggestedFilm } = SAMPLE_KEYS;

/** Writes every kind of cell, a removed title and a title that is only on a list. */
async function seedLibrary(server: TestServer, member: TestMember) {
  const { id } = await runImport(server, member, { items: [DUNE] });
  await member.api.callRoute(undoImportRoute, { params: { id } });
  await runImport(server, member, { items: [SERIES, AMBIGUOUS_DUNE] });
  await cacheTitles(member, [duneFilm, duneBook, itBook, itFilm, twoSeasonSeries]);
  const firstViewing = { viewed_on: '2021-10-22', rating: 7.5, note: "Row 'F',\nwith popcorn 🍿" };
  await editTitles(member, [
    [
      duneFilm,
      ...createReviewActions(9, 'The worm appears late', true),
      (context) => saveViewing(context, randomUUID(), firstViewing),
      addToTopTen,
    ],
    [duneBook, (context) => updateReading(context, { unit: 'page', amount: 120, pageCount: 999 })],
    [
      twoSeasonSeries,
      (context) => markSeason(context, 1),
      (context) => setEpisodeDates(context, [{ season: 1, episode: 2 }], null),
    ],
    [itBook, (context) => setStatus(context, 'dropped'), (context) => setPrivacy(context, true)],
    [itFilm, addToLibrary, removeEntry],
  ]);
  await editMember(member, (context) => setReadingGoal(context, 2026, 24));
  await editMember(member, (context) => setSpoilersHidden(context, true));
  await addToWatchlist(member, [upcomingFilm]);
}

async function seedSocialRows(
  server: TestServer,
  member: TestMember,
  friend: TestMember,
  stranger: TestMember,
) {
  await registerDevice(member);
  await createFriendship(member, friend);
  await member.api.callRoute(createReportRoute, {
    body: { member_id: stranger.id, reason: 'spam' },
  });
  await blockMember(member, stranger);
  await member.api.callRoute(updateNotificationSettingsRoute, { body: { release: false } });
  // The first push becomes a ticket, and the recommendation's stays in the outbox.
  await server.runJob('send_pushes');
  await recommendTitle(friend, member, itBook, 'short read');
}

async function seedDiscoverRows(
  server: TestServer,
  member: TestMember,
  friend: TestMember,
  stranger: TestMember,
) {
  for (const rater of [member, friend, stranger]) await rateTitles(rater, [duneFilm, film1917], 9);
  await rateTitles(friend, [suggestedFilm], 10);
  const listId = await createList(member, 'Film night', [duneFilm, film1917, listedFilm]);
  await server.runJob('compute_title_neighbours');

  // Without the catalogues' lists, the title cache stays small.
  const restorers = [server.tmdb.failRequests(401), server.openLibrary.failRequests(401)];
  await member.api.callRoute(listSuggestionsRoute, {});
  for (const restoreRequests of restorers) restoreRequests();

  await member.api.callRoute(spinRouletteRoute, { body: { list_id: listId } });
  await member.api.callRoute(setSuggestionDismissedRoute, {
    params: { title_key: itFilm },
    body: { is_dismissed: true },
  });
}

/** The rows that only a running worker or a catalogue job writes. */
async function insertWorkerRows({ db, platform }: TestServer) {
  const now = new Date(platform.getNow());
  await db.insertInto('job_runners').values({ id: 'runner', heartbeat_at: now }).execute();
  await db
    .insertInto('regional_release_dates')
    .values({ title_key: duneFilm, region: 'FR', release_date: '2021-09-15' })
    .execute();
  await db
    .insertInto('searched_title_names')
    .values({ normalized_title: 'home video', type: 'film', namesakes: '[]', searched_at: now })
    .execute();
}

/** Puts a row in every table but `avatars` and `calendar_feeds`, whose addresses the caller needs. */
export async function seedDatabase(server: TestServer, member: TestMember) {
  const friend = await server.createMember({ handle: 'friend' });
  const stranger = await server.createMember({ handle: 'stranger' });
  const deletedMember = await server.createMember({ handle: 'deleted' });
  await deletedMember.api.callRoute(deleteAccountRoute, {});
  const signedOutMember = await server.createMember({ handle: 'signed_out' });
  await signedOutMember.api.callRoute(deleteAllSessionsRoute, {});
  await member.api.callRoute(requestSignInCodeRoute, { body: { email: member.email } });
  await seedLibrary(server, member);
  await syncItems(member, (await saveLink(member)).id, [createItem('Dune', { tmdb_id: 438631 })]);
  await seedSocialRows(server, member, friend, stranger);
  await seedDiscoverRows(server, member, friend, stranger);
  await insertWorkerRows(server);
}

/** Edits a synced title, a title that the server's library lacks, and the member record. */
export async function seedOutbox(device: TestDevice, member: TestMember) {
  const [series, film] = await cacheTitles(member, [twoSeasonSeries, SAMPLE_KEYS.bladeRunner2049]);
  const listId = randomUUID();
  device.editTitle(series, (context) => markEpisode(context, { season: 2, episode: 1 }));
  device.editTitle(film, addToLibrary);
  device.editMember((context) => saveList(context, listId, { name: 'Sequels', is_shared: true }));
  device.editTitle(film, (context) => setListPosition(context, listId, 1.5));
}
