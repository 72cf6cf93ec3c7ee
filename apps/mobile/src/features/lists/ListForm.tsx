import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_LIST_NAME_LENGTH, type List } from '@tracker/core/library';
import { listFormSchema } from '@tracker/core/lists';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, SwitchRow, TextField } from '../../ui/index.ts';

const NEW_LIST: List = { name: '', is_shared: false };

interface ListFormProps {
  /** Omitted when creating a list. */
  list?: List;
  /** `initialList` is what the form opened with. A sync may have changed `list` since. */
  onSubmit: (editedList: List, initialList: List) => void;
}

export function ListForm({ list, onSubmit }: ListFormProps): ReactElement {
  const [initialList] = useState(list ?? NEW_LIST);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(listFormSchema),
    defaultValues: initialList,
  });
  const name = useController({ control, name: 'name' });
  const isShared = useController({ control, name: 'is_shared' });
  const submitForm = (): void => void handleSubmit((values) => onSubmit(values, initialList))();
  return (
    <>
      <TextField
        ref={name.field.ref}
        label="List name"
        value={name.field.value}
        error={name.fieldState.error?.message}
        maxLength={MAX_LIST_NAME_LENGTH}
        onChangeText={name.field.onChange}
        onSubmitEditing={submitForm}
        autoFocus={!list}
        enterKeyHint="done"
      />
      <SwitchRow
        label="Share with friends"
        subtitle="Shown on your profile, without private entries"
        icon="users"
        isChecked={isShared.field.value}
        onChange={isShared.field.onChange}
      />
      <Button label={list ? 'Save list' : 'Create list'} onPress={submitForm} />
    </>
  );
}
