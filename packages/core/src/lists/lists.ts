import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { TitleKey } from '../catalogue/index.ts';
import { normalizeText, removeUnstorableCharacters } from '../common/index.ts';
import {
  getListsById,
  listSchema,
  type List,
  type MemberRecord,
  type TitleRecord,
} from '../library/index.ts';

/** How many of a list's first titles make up its cover. */
export const LIST_COVER_COUNT = 3;

export const listFormSchema = listSchema.extend({
  name: z
    .string()
    .transform((name) => removeUnstorableCharacters(name).trim())
    .pipe(listSchema.shape.name),
});

export interface MemberList extends List {
  id: string;
}

export interface ListItem {
  titleKey: TitleKey;
  position: number;
}

export function sortListsByName<Named extends { id: string; name: string }>(
  lists: Named[],
): Named[] {
  const keyedLists = lists.map((list) => ({
    list,
    key: `${normalizeText(list.name)}\n${list.id}`,
  }));
  return sortBy(keyedLists, ['key']).map(({ list }) => list);
}

/** In order of name, without deleted lists. */
export function getMemberLists(memberRecord: MemberRecord): MemberList[] {
  const lists = Object.entries(getListsById(memberRecord)).map(([id, list]) => ({ ...list, id }));
  return sortListsByName(lists);
}

/** Two offline devices can pick the same position, so the key breaks ties on every device. */
function compareItems(left: ListItem, right: ListItem): number {
  return left.position - right.position || (left.titleKey < right.titleKey ? -1 : 1);
}

/** Each list's items in order, by list id. Includes titles that are not in the library. */
export function groupItemsByList(records: readonly TitleRecord[]): Map<string, ListItem[]> {
  const itemsByList = new Map<string, ListItem[]>();
  for (const { title_key: titleKey, list_positions: cells } of records) {
    for (const listId in cells) {
      const position = cells[listId]?.value ?? null;
      if (position === null) continue;
      const items = itemsByList.get(listId);
      if (items) items.push({ titleKey, position });
      else itemsByList.set(listId, [{ titleKey, position }]);
    }
  }
  for (const items of itemsByList.values()) items.sort(compareItems);
  return itemsByList;
}

export function isOnList(record: TitleRecord, listId: string): boolean {
  return typeof record.list_positions?.[listId]?.value === 'number';
}
