import type { List } from '@tracker/core/library';
import { deleteList, saveList } from '@tracker/core/lists';
import { useState, type ReactElement } from 'react';
import { Dialog, goBack, IconButton, MenuSheet, Sheet, showUndoToast } from '../../ui/index.ts';
import { useLibraryEditor } from '../sync/index.ts';
import { ListForm } from './ListForm.tsx';

interface ListMenuProps {
  listId: string;
  list: List;
  isEmpty: boolean;
}

export function ListMenu({ listId, list, isEmpty }: ListMenuProps): ReactElement {
  const { editMember } = useLibraryEditor();
  const [overlay, setOverlay] = useState<'menu' | 'form' | 'deletion'>();
  const closeOverlay = (): void => setOverlay(undefined);

  function submitList(editedList: List, initialList: List): void {
    closeOverlay();
    editMember((context) => saveList(context, listId, editedList, initialList));
  }

  function confirmDeletion(): void {
    closeOverlay();
    goBack('/lists');
    const undoEdit = editMember((context) => deleteList(context, listId));
    showUndoToast('List deleted', undoEdit);
  }

  return (
    <>
      <IconButton
        label="List options"
        icon="ellipsis"
        variant="secondary"
        onPress={() => setOverlay('menu')}
      />
      <MenuSheet
        title={list.name}
        isOpen={overlay === 'menu'}
        onClose={closeOverlay}
        items={[
          { label: 'Name and sharing', icon: 'pencil', onPress: () => setOverlay('form') },
          {
            label: 'Delete list',
            icon: 'trash',
            isDestructive: true,
            onPress: isEmpty ? confirmDeletion : () => setOverlay('deletion'),
          },
        ]}
      />
      <Sheet title="Name and sharing" isOpen={overlay === 'form'} onClose={closeOverlay}>
        <ListForm list={list} onSubmit={submitList} />
      </Sheet>
      <Dialog
        isOpen={overlay === 'deletion'}
        title="Delete this list?"
        message="Your library, ratings and diary stay as they are."
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={closeOverlay}
      />
    </>
  );
}
