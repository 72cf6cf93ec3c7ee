import type { TitleKey } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import {
  computeSuggestions,
  computeTaste,
  createGroupPool,
  createSoloPool,
  createUniformPool,
  type Candidate,
  type Participant,
  type PoolTitle,
  type RouletteRequest,
} from '@tracker/core/discover';
import { sql } from 'kysely';
import { createNotFoundError, requireFriend } from '../../../platform/access.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { executePrepared } from '../../../platform/database/prepared.ts';
import type { Catalogue } from '../../catalogue/index.ts';
import {
  GENRES_COLUMN,
  readLibrarySummary,
  selectEntriesOfFriend,
  selectOwnEntries,
  type EntriesQuery,
  type LibrarySummary,
} from '../member-queries.ts';
import { createSuggestionSources } from '../suggestions/sources.ts';
import { readSuggestions, readTitleKeys } from '../suggestions/store.ts';

const CATALOGUE_TIMEOUT_MS = 1000;
const POOL_TITLE_COLUMNS = [
  'titles.key as id',
  'titles.type',
  'titles.year',
  GENRES_COLUMN,
  'titles.runtime_min',
  'titles.release_date',
] as const;

export interface PoolContext {
  db: Database;
  catalogue: Catalogue;
  hostId: string;
  today: LocalDate;
}

type GroupMember = Participant & LibrarySummary & { entries: EntriesQuery };

function readWatchlist(db: Database, entries: EntriesQuery): Promise<PoolTitle[]> {
  const query = db
    .selectFrom(entries.as('entries'))
    .innerJoin('titles', 'titles.key', 'entries.title_key')
    .select(POOL_TITLE_COLUMNS)
    .where('status', '=', 'watchlist')
    .where('title_key', 'not like', 'book:%');
  return executePrepared(db, query.compile());
}

async function readListTitles({ db, hostId }: PoolContext, listId: string): Promise<PoolTitle[]> {
  await db
    .selectFrom('lists')
    .select('id')
    .where('user_id', '=', hostId)
    .where('id', '=', listId)
    .where('name', 'is not', null)
    .executeTakeFirstOrThrow(() => createNotFoundError());
  return db
    .selectFrom('list_items as items')
    .innerJoin('titles', 'titles.key', 'items.title_key')
    .leftJoin(selectOwnEntries(db, hostId).as('entries'), 'entries.title_key', 'items.title_key')
    .select(POOL_TITLE_COLUMNS)
    .where('items.user_id', '=', hostId)
    .where('items.list_id', '=', listId)
    .where('items.position', 'is not', null)
    .where(sql<boolean>`(entries.status in ('paused', 'dropped')) is not true`)
    .execute();
}

async function readGroupMember(
  db: Database,
  entries: EntriesQuery,
  friendName: string | null,
): Promise<GroupMember> {
  const library = await readLibrarySummary(db, entries);
  return { ...library, entries, friendName, taste: computeTaste(library.likedTitles) };
}

async function readFriend({ db, hostId }: PoolContext, friendId: string): Promise<GroupMember> {
  const friend = await requireFriend(db, hostId, friendId);
  return readGroupMember(db, selectEntriesOfFriend(db, hostId, friendId), friend.display_name);
}

/** A friend's stored suggestions derive from data that the host may not see, so these are new. */
async function suggestTitlesForFriends(
  { db, catalogue, today }: PoolContext,
  friends: GroupMember[],
  hostExcludedKeys: TitleKey[],
): Promise<PoolTitle[]> {
  const sources = createSuggestionSources(db, catalogue, CATALOGUE_TIMEOUT_MS);
  const friendKeys = friends.flatMap(({ statusesByKey }) => [...statusesByKey.keys()]);
  const request = {
    friendLikes: [],
    excludedKeys: new Set([...hostExcludedKeys, ...friendKeys]),
    previousKeys: [],
    types: ['film', 'series'] as const,
    today,
  };
  const suggestionsByFriend = await Promise.all(
    friends.map(({ likedTitles }) => computeSuggestions({ ...request, likedTitles }, sources)),
  );
  return suggestionsByFriend.flat().map(({ title }) => title);
}

async function readGroupPool(context: PoolContext, request: RouletteRequest): Promise<Candidate[]> {
  const { db, hostId, today } = context;
  const members = await Promise.all([
    readGroupMember(db, selectOwnEntries(db, hostId), null),
    ...request.friend_ids.map((friendId) => readFriend(context, friendId)),
  ]);
  if (request.list_id) {
    return createGroupPool(members, await readListTitles(context, request.list_id), [], today);
  }

  const [host, ...friends] = members;
  const dismissedKeys = await readTitleKeys(db, 'dismissed_suggestions', hostId);
  const [watchlists, hostSuggestions, friendTitles] = await Promise.all([
    Promise.all(members.map(({ entries }) => readWatchlist(db, entries))),
    readSuggestions(db, hostId),
    suggestTitlesForFriends(context, friends, [...host.statusesByKey.keys(), ...dismissedKeys]),
  ]);
  const suggestedTitles = [...hostSuggestions.map(({ title }) => title), ...friendTitles];
  return createGroupPool(members, watchlists.flat(), suggestedTitles, today);
}

/** The pool before filters and recent spins. */
export async function readPool(
  context: PoolContext,
  request: RouletteRequest,
): Promise<Candidate[]> {
  const { db, hostId, today } = context;
  if (request.friend_ids.length > 0) return readGroupPool(context, request);
  if (request.list_id) {
    return createUniformPool(await readListTitles(context, request.list_id), 'list', today);
  }
  const [watchlist, suggestions] = await Promise.all([
    readWatchlist(db, selectOwnEntries(db, hostId)),
    readSuggestions(db, hostId),
  ]);
  return createSoloPool(watchlist, suggestions, today);
}
