import {
  createTitlePatch,
  type List,
  type MemberActionContext,
  type MemberRecord,
  type TitleActionContext,
} from '../library/index.ts';
import type { Patch } from '../sync/index.ts';
import { isOnList, type ListItem } from './lists.ts';

/**
 * Writes only the fields of `list` that differ from `initialList`, the values that the member began
 * to edit, so a rename never overwrites another device's sharing. A new list has no `initialList`.
 */
export function saveList(
  { stamp }: MemberActionContext,
  listId: string,
  list: List,
  initialList?: List,
): Patch {
  const member: MemberRecord = {};
  if (list.name !== initialList?.name) member.lists = { [listId]: { value: list.name, stamp } };
  if (list.is_shared !== initialList?.is_shared)
    member.list_sharing = { [listId]: { value: list.is_shared, stamp } };
  return Object.keys(member).length > 0 ? { member } : {};
}

/** Titles keep their positions, so the deletion and its undo each write one cell. */
export function deleteList({ stamp }: MemberActionContext, listId: string): Patch {
  return { member: { lists: { [listId]: { value: null, stamp } } } };
}

export function setListPosition(
  context: TitleActionContext,
  listId: string,
  position: number | null,
): Patch {
  const cell = { value: position, stamp: context.stamp };
  return createTitlePatch(context, { list_positions: { [listId]: cell } });
}

/** Appends the title to the list's ordered `items`. It does not add the title to the library. */
export function addToList(
  context: TitleActionContext,
  listId: string,
  items: readonly ListItem[],
): Patch {
  if (isOnList(context.record, listId)) return {};
  return setListPosition(context, listId, (items.at(-1)?.position ?? 0) + 1);
}

export function removeFromList(context: TitleActionContext, listId: string): Patch {
  return setListPosition(context, listId, null);
}
