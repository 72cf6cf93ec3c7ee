import type { TrackedTitle } from '@tracker/core/catalogue';
import type { List } from '@tracker/core/library';
import { isOnList } from '@tracker/core/lists';
import { useState, type ReactElement } from 'react';
import { Button, Checkbox, Column, formatCount, Row, Sheet, showToast } from '../../ui/index.ts';
import { TitleActionButton } from '../library/index.ts';
import { useTitleRecord } from '../sync/index.ts';
import {
  useCreateList,
  useItemsByList,
  useMemberLists,
  useSetListMembership,
} from './list-hooks.ts';
import { describeList } from './list-text.ts';
import { ListForm } from './ListForm.tsx';

function ListPickerSheet({
  title,
  onClose,
}: {
  title: TrackedTitle;
  onClose: () => void;
}): ReactElement {
  const lists = useMemberLists();
  const itemsByList = useItemsByList();
  const record = useTitleRecord(title.id);
  const createList = useCreateList();
  const setListMembership = useSetListMembership();
  const [isCreating, setIsCreating] = useState(false);

  function addToNewList(list: List): void {
    const listId = createList(list);
    if (listId === undefined) return;
    setListMembership(title, listId, true);
    onClose();
    showToast(`Added to ${list.name}`);
  }

  if (isCreating || lists.length === 0) {
    return (
      <Sheet title="New list" isOpen onClose={onClose}>
        <ListForm onSubmit={addToNewList} />
      </Sheet>
    );
  }
  const footer = (
    <Row gap="sm">
      <Button
        label="New list"
        icon="plus"
        variant="secondary"
        onPress={() => setIsCreating(true)}
      />
      <Column isFlexible>
        <Button label="Done" onPress={onClose} />
      </Column>
    </Row>
  );
  return (
    <Sheet title="Add to list" isOpen onClose={onClose} footer={footer}>
      <Column>
        {lists.map((list) => (
          <Checkbox
            key={list.id}
            label={list.name}
            subtitle={describeList(list, itemsByList.get(list.id)?.length ?? 0)}
            isChecked={isOnList(record, list.id)}
            onChange={(isListed) => setListMembership(title, list.id, isListed)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

export function AddToListAction({ title }: { title: TrackedTitle }): ReactElement {
  const lists = useMemberLists();
  const listCount = useTitleRecord(
    title.id,
    (record) => lists.filter(({ id }) => isOnList(record, id)).length,
  );
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TitleActionButton
        label={listCount > 0 ? `On ${formatCount(listCount, 'list')}` : 'Add to list'}
        icon={listCount > 0 ? 'list-checks' : 'list-plus'}
        isActive={listCount > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ListPickerSheet title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}
