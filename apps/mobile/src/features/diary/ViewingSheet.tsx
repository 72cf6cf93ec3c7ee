import type { TrackedTitle } from '@tracker/core/catalogue';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  Dialog,
  IconButton,
  playHaptic,
  Row,
  Sheet,
  showToast,
  StarRatingInput,
  TextField,
} from '../../ui/index.ts';
import { useViewingDraft } from './viewing-draft.ts';
import { ViewingDateField } from './ViewingDateField.tsx';

interface ViewingSheetProps {
  title: TrackedTitle;
  /** An id that the title does not have yet logs a new viewing. */
  viewingId: string;
  onClose: () => void;
}

export function ViewingSheet({ title, viewingId, onClose }: ViewingSheetProps): ReactElement {
  const draft = useViewingDraft(title, viewingId);
  const { viewing, changeViewing } = draft;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function saveEntry(): void {
    draft.saveNow();
    onClose();
    playHaptic();
    showToast('Saved in your diary');
  }

  function deleteEntry(): void {
    onClose();
    draft.deleteNow();
  }

  const footer = (
    <Row gap="sm">
      {draft.isStored && (
        <IconButton
          label="Delete entry"
          icon="trash"
          variant="secondary"
          onPress={viewing.note ? () => setIsConfirmingDeletion(true) : deleteEntry}
        />
      )}
      <Column isFlexible>
        <Button label="Save entry" isDisabled={!draft.hasValidDate} onPress={saveEntry} />
      </Column>
    </Row>
  );
  return (
    <Sheet title={title.title} isOpen onClose={onClose} footer={footer}>
      <ViewingDateField
        label={title.type === 'book' ? 'Finished on' : 'Watched on'}
        date={viewing.viewed_on}
        onChange={(date) => changeViewing({ viewed_on: date })}
      />
      <StarRatingInput
        label="Rating this time"
        clearLabel="Clear this rating"
        rating={viewing.rating}
        onChange={(rating) => changeViewing({ rating })}
        onClear={() => changeViewing({ rating: null })}
      />
      <TextField
        label="Note"
        placeholder="Where, with whom, what stayed with you"
        hint="Only you see it. Saves as you type."
        multiline
        hasCounter
        maxLength={draft.maxNoteLength}
        value={viewing.note ?? ''}
        onChangeText={(note) => changeViewing({ note })}
        style={styles.note}
      />
      <Dialog
        isOpen={isConfirmingDeletion}
        title="Delete this diary entry?"
        message="Its note goes with it."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteEntry}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { height: 168 },
});
