import {
  createTitleEdit,
  type Edit,
  type List,
  type MemberActionContext,
  type TitleActionContext,
} from '../library/index.ts';
import { isOnList, type ListItem } from './lists.ts';

/** Creates the list, or replaces its name and sharing. */
export function saveList({ stamp }: MemberActionContext, listId: string, list: List): Edit {
  return { memberPatch: { lists: { [listId]: { value: list, stamp } } } };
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
