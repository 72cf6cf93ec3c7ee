import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import type { List } from '@tracker/core/library';
import {
  addToList,
  getMemberLists,
  groupItemsByList,
  planListMove,
  removeFromList,
  saveList,
  setListPosition,
  type ListItem,
  type MemberList,
} from '@tracker/core/lists';
import { createUnknownTitle, MAX_LISTS_PER_MEMBER } from '@tracker/core/sync';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { playHaptic, showErrorToast } from '../../ui/index.ts';
import { useUndoableEdit } from '../library/index.ts';
import {
  useLibraryEditor,
  useMemberRecord,
  useTitleRecords,
  useTrackedTitles,
} from '../sync/index.ts';

const NO_ITEMS: ListItem[] = [];

export function useMemberLists(): MemberList[] {
  const memberRecord = useMemberRecord();
  return useMemo(() => getMemberLists(memberRecord), [memberRecord]);
}

export function useItemsByList(): ReadonlyMap<string, ListItem[]> {
  const records = useTitleRecords();
  return useMemo(() => groupItemsByList(records), [records]);
}

/** The returned function gives the new list's id, or undefined when the member has too many. */
export function useCreateList(): (list: List) => string | undefined {
  const { editMember } = useLibraryEditor();
  const listCount = useMemberLists().length;
  return (list) => {
    if (listCount >= MAX_LISTS_PER_MEMBER) {
      showErrorToast(`You can have up to ${MAX_LISTS_PER_MEMBER} lists. Delete one first.`);
      return undefined;
    }
    const listId = createUuid();
    editMember((context) => saveList(context, listId, list));
    return listId;
  };
}

export function useSetListMembership(): (
  title: TrackedTitle,
  listId: string,
  isListed: boolean,
) => void {
  const { editTitle } = useLibraryEditor();
  const itemsByList = useItemsByList();
  return (title, listId, isListed) => {
    const items = itemsByList.get(listId) ?? NO_ITEMS;
    editTitle(title, (context) =>
      isListed ? addToList(context, listId, items) : removeFromList(context, listId),
    );
  };
}

export interface ListContent {
  titles: TrackedTitle[];
  moveTitle: (titleKey: TitleKey, targetIndex: number) => void;
  removeTitle: (titleKey: TitleKey) => void;
}

export function useListContent(listId: string): ListContent {
  const { editTitle } = useLibraryEditor();
  const editWithUndo = useUndoableEdit();
  const trackedTitles = useTrackedTitles();
  const items = useItemsByList().get(listId) ?? NO_ITEMS;
  const titles = useMemo(
    () => items.flatMap(({ titleKey }) => trackedTitles.get(titleKey) ?? []),
    [items, trackedTitles],
  );

  function getTitle(titleKey: TitleKey): TrackedTitle {
    return trackedTitles.get(titleKey) ?? createUnknownTitle(titleKey);
  }

  return {
    titles,
    moveTitle(movedKey, targetIndex) {
      const movedItems = planListMove(items, movedKey, targetIndex);
      if (movedItems.length === 0) return;
      for (const { titleKey, position } of movedItems) {
        editTitle(getTitle(titleKey), (context) => setListPosition(context, listId, position));
      }
      playHaptic('selection');
      AccessibilityInfo.announceForAccessibility(`Moved to number ${targetIndex + 1}`);
    },
    removeTitle(titleKey) {
      const title = getTitle(titleKey);
      editWithUndo(title, (context) => removeFromList(context, listId), 'Removed from the list');
    },
  };
}
