import type { TitleKey, TitleSummary } from '@tracker/core/catalogue';
import type { Page } from '@tracker/core/friends';
import { LIST_COVER_COUNT, sortListsByName, type SharedList } from '@tracker/core/lists';
import { sql } from 'kysely';
import {
  createNotFoundError,
  requireFriend,
  selectFriendListItems,
  selectFriendLists,
} from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import { readTitleSummaries } from '../catalogue/index.ts';
import { attachTitles } from '../friends/index.ts';

const PAGE_SIZE = 100;

const COVER_KEYS = sql<TitleKey[]>`
  (array_agg(title_key order by position, title_key))[:${sql.lit(LIST_COVER_COUNT)}]`;

export async function listSharedLists(
  db: Database,
  viewerId: string,
  friendId: string,
): Promise<SharedList[]> {
  const [lists, contents] = await Promise.all([
    db
      .selectFrom(selectFriendLists(db, viewerId).as('lists'))
      .select(['id', 'name'])
      .where('user_id', '=', friendId)
      .execute(),
    db
      .selectFrom(selectFriendListItems(db, viewerId).as('items'))
      .select(['list_id', sql<number>`count(*)`.as('title_count'), COVER_KEYS.as('cover_keys')])
      .where('user_id', '=', friendId)
      .groupBy('list_id')
      .execute(),
    requireFriend(db, viewerId, friendId),
  ]);
  const coverKeys = contents.flatMap((content) => content.cover_keys);
  const titles = await readTitleSummaries(db, coverKeys);
  return sortListsByName(lists).map((list) => {
    const content = contents.find(({ list_id }) => list_id === list.id);
    return {
      ...list,
      title_count: content?.title_count ?? 0,
      cover_titles: content?.cover_keys.flatMap((titleKey) => titles.get(titleKey) ?? []) ?? [],
    };
  });
}

export async function listSharedListTitles(
  db: Database,
  viewerId: string,
  { friendId, listId, offset }: { friendId: string; listId: string; offset: number },
): Promise<Page<TitleSummary>> {
  const [rows] = await Promise.all([
    db
      .selectFrom(selectFriendListItems(db, viewerId).as('items'))
      .select('title_key')
      .where('user_id', '=', friendId)
      .where('list_id', '=', listId)
      .orderBy('position')
      .orderBy('title_key')
      .offset(offset)
      .limit(PAGE_SIZE + 1)
      .execute(),
    db
      .selectFrom(selectFriendLists(db, viewerId).as('lists'))
      .select('id')
      .where('user_id', '=', friendId)
      .where('id', '=', listId)
      .executeTakeFirstOrThrow(() => createNotFoundError()),
  ]);
  const titledRows = await attachTitles(db, rows.slice(0, PAGE_SIZE));
  return {
    items: titledRows.map(({ title }) => title),
    next_cursor: rows.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : null,
  };
}
