import {
  createTitleEdit,
  type Edit,
  type List,
  type MemberActionContext,
  type MemberRecord,
  type TitleActionContext,
} from '../library/index.ts';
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
): Edit {
  const memberPatch: MemberRecord = {};
  if (list.name !== initialList?.name)
    memberPatch.lists = { [listId]: { value: list.name, stamp } };
  if (list.is_shared !== initialList?.is_shared)
    memberPatch.list_sharing = { [listId]: { value: list.is_shared, stamp } };
  return Object.keys(memberPatch).length > 0 ? { memberPatch } : {};
}

/** Titles keep their positions, so the deletion and its undo each write one cell. */
export function deleteList({ stamp }: MemberActionContext, listId: string): Edit {
  return { memberPatch: { lists: { [listId]: { value: null, stamp } } } };
}

export function setListPosition(
  context: TitleActionContext,
  listId: string,
  position: number | null,
): Edit {
  const cell = { value: position, stamp: context.stamp };
  return createTitleEdit(context, { list_positions: { [listId]: cell } });
}

/** Appends the title to the list's ordered `items`. It does not add the title to the library. */
export function addToList(
  context: TitleActionContext,
  listId: string,
  items: readonly ListItem[],
): Edit {
  if (isOnList(context.record, listId)) return {};
  return setListPosition(context, listId, (items.at(-1)?.position ?? 0) + 1);
}

export function removeFromList(context: TitleActionContext, listId: string): Edit {
  return setListPosition(context, listId, null);
}
