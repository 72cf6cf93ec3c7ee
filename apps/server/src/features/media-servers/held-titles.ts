import { getSourceId, getTitleType, type TitleKey } from '@tracker/core/catalogue';
import { ApiError } from '@tracker/core/common';
import { buildItemUrl, isMatchConfirmed, type TitleHolding } from '@tracker/core/media-servers';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Catalogue } from '../catalogue/index.ts';
import {
  matchUnidentifiedItems,
  matchUnidentifiedItemsToTitle,
  selectMemberItems,
  type LinkedItemMatch,
} from './item-matches.ts';
import { listServerLinks } from './links.ts';
import { listUnsearchedNames, searchName } from './name-searches.ts';

// A title's key is its type and TMDB id, so an item with that id needs no matcher and no cache.

/** Each copy of a title can have a first name of its own. The rest wait for the next request. */
const MAX_SEARCHES_PER_REQUEST = 3;

type ItemLocation = Pick<LinkedItemMatch, 'linkId' | 'serverItemId'>;

interface HeldTitles {
  titleKeys: Set<TitleKey>;
  /** Whether a match is left out until a catalogue search confirms it. */
  hasPendingMatches: boolean;
}

/**
 * All titles on a member's servers. Makes no catalogue call.
 * `db` must not be a transaction, since the matching opens its own.
 */
export async function readHeldTitles(db: Database, userId: string): Promise<HeldTitles> {
  const { rows } = await sql<{ title_keys: TitleKey[] | null }>`
    select json_agg(type || ':' || tmdb_id) as title_keys
    from (${selectMemberItems(userId, sql`tmdb_id is not null`)}) as items
  `.execute(db);
  const titleKeys = new Set(rows[0]?.title_keys);
  const matches = await matchUnidentifiedItems(db, userId);
  for (const { titleKey } of matches.filter(isMatchConfirmed)) titleKeys.add(titleKey);
  return { titleKeys, hasPendingMatches: !matches.every(isMatchConfirmed) };
}

async function findItemsByTmdbId(
  db: Database,
  userId: string,
  titleKey: TitleKey,
): Promise<ItemLocation[]> {
  const hasKey = sql`type = ${getTitleType(titleKey)} and tmdb_id = ${getSourceId(titleKey)}::bigint`;
  const { rows } = await sql<ItemLocation>`
    select link_id as "linkId", server_item_id as "serverItemId"
    from (${selectMemberItems(userId, hasKey)}) as items
  `.execute(db);
  return rows;
}

async function findItemsByMatching(
  platform: Platform,
  catalogue: Catalogue,
  userId: string,
  titleKey: TitleKey,
): Promise<ItemLocation[]> {
  const matches = await matchUnidentifiedItemsToTitle(platform.db, userId, titleKey);
  const names = listUnsearchedNames(matches).slice(0, MAX_SEARCHES_PER_REQUEST);
  if (names.length === 0) return matches;
  try {
    for (const name of names) await searchName(platform, catalogue, name, 'live');
  } catch (error) {
    // During an outage the unconfirmed matches stay hidden, and the others still show.
    if (!(error instanceof ApiError && error.code === 'catalogue_unavailable')) throw error;
  }
  const revisedMatches = await matchUnidentifiedItemsToTitle(platform.db, userId, titleKey);
  return revisedMatches.filter(isMatchConfirmed);
}

/** One holding per server, also when it has the title in several qualities or languages. */
export async function listTitleHoldings(
  platform: Platform,
  catalogue: Catalogue,
  userId: string,
  titleKey: TitleKey,
): Promise<TitleHolding[]> {
  if (getTitleType(titleKey) === 'book') return [];
  const links = await listServerLinks(platform, userId);
  if (links.length === 0) return [];

  const items = [
    ...(await findItemsByTmdbId(platform.db, userId, titleKey)),
    ...(await findItemsByMatching(platform, catalogue, userId, titleKey)),
  ];
  return links.flatMap((link) => {
    const item = items.find(({ linkId }) => linkId === link.id);
    if (!item) return [];
    const itemUrl = buildItemUrl(link, item.serverItemId);
    return [{ link_id: link.id, kind: link.kind, name: link.name, item_url: itemUrl }];
  });
}
