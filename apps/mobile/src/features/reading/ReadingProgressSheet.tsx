import { zodResolver } from '@hookform/resolvers/zod';
import type { LibraryEntry, ReadingProgress } from '@tracker/core/library';
import {
  convertFormAmount,
  createReadingFormValues,
  isAtEnd,
  readingFormSchema,
  updateReading,
} from '@tracker/core/reading';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  Button,
  Column,
  Row,
  SegmentedControl,
  Sheet,
  TextField,
  type Option,
} from '../../ui/index.ts';
import { useUndoableEdit } from '../library/index.ts';

type Unit = ReadingProgress['unit'];

const UNIT_OPTIONS: Option<Unit>[] = [
  { value: 'page', label: 'Pages' },
  { value: 'percent', label: 'Percent' },
];

interface ReadingProgressSheetProps {
  entry: LibraryEntry;
  onClose: () => void;
}

export function ReadingProgressSheet({ entry, onClose }: ReadingProgressSheetProps): ReactElement {
  const { title } = entry;
  const editWithUndo = useUndoableEdit();
  const { control, handleSubmit, getValues, setValue, clearErrors } = useForm({
    resolver: zodResolver(readingFormSchema),
    defaultValues: createReadingFormValues(entry),
  });
  const unit = useController({ control, name: 'unit' });
  const amount = useController({ control, name: 'amount' });
  const pageCount = useController({ control, name: 'pageCount', rules: { deps: 'amount' } });

  const saveProgress = handleSubmit((update) => {
    onClose();
    const message = isAtEnd(title, update) ? `You finished ${title.title}` : 'Progress saved';
    editWithUndo(title, (context) => updateReading(context, update), message);
  });
  const submitForm = (): void => void saveProgress();

  function changeUnit(nextUnit: Unit): void {
    setValue('amount', convertFormAmount(getValues(), nextUnit));
    setValue('unit', nextUnit);
    clearErrors('amount');
  }

  /** Goes through the form, so that a corrected page count is saved too. */
  function finishBook(): void {
    setValue('unit', 'percent');
    setValue('amount', '100');
    submitForm();
  }

  const footer = (
    <Row gap="sm">
      <Button label="Finished" icon="check" variant="secondary" onPress={finishBook} />
      <Column isFlexible>
        <Button label="Save" accessibilityLabel="Save progress" onPress={submitForm} />
      </Column>
    </Row>
  );
  return (
    <Sheet title={title.title} isOpen onClose={onClose} footer={footer}>
      <SegmentedControl
        label="Unit"
        options={UNIT_OPTIONS}
        value={unit.field.value}
        onChange={changeUnit}
      />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <TextField
            ref={amount.field.ref}
            label={unit.field.value === 'page' ? 'Current page' : 'Percent read'}
            value={amount.field.value}
            error={amount.fieldState.error?.message}
            onChangeText={amount.field.onChange}
            onSubmitEditing={submitForm}
            inputMode="numeric"
            autoFocus
            selectTextOnFocus
          />
        </Column>
        <Column isFlexible>
          <TextField
            ref={pageCount.field.ref}
            label="Pages in my copy"
            value={pageCount.field.value}
            error={pageCount.fieldState.error?.message}
            onChangeText={pageCount.field.onChange}
            onSubmitEditing={submitForm}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
      </Row>
    </Sheet>
  );
}
