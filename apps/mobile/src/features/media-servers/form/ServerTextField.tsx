import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../../ui/index.ts';
import type { ServerFormValues } from './server-form.ts';

interface ServerTextFieldProps extends ComponentProps<typeof TextField> {
  name: Exclude<keyof ServerFormValues, 'kind' | 'method'>;
  /** Called after a change that inserted more than one character. */
  onPaste?: () => void;
}

export function ServerTextField({
  name,
  onPaste,
  ...fieldProps
}: ServerTextFieldProps): ReactElement {
  const { field, fieldState } = useController<ServerFormValues, typeof name>({ name });

  function changeText(text: string): void {
    field.onChange(text);
    if (text.length > field.value.length + 1) onPaste?.();
  }

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={changeText}
      onBlur={field.onBlur}
    />
  );
}
