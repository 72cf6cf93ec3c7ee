import { skipToken, useQuery } from '@tanstack/react-query';
import { checkHandleRoute, HANDLE_TAKEN_MESSAGE, handleSchema } from '@tracker/core/account';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { useApi } from '../../../platform/api-context.ts';
import { TextField } from '../../../ui/index.ts';
import type { ProfileForm } from './profile-form.ts';

const CHECK_DEBOUNCE_MS = 400;

/** Empty while `text` is changing, and when the check fails. Saving checks the handle again. */
function useHandleCheck(text: string): { error?: string; confirmation?: string } {
  const api = useApi();
  const [debouncedText] = useDebounce(text, CHECK_DEBOUNCE_MS);
  const { data: handle, error } = handleSchema.safeParse(debouncedText);
  const { data: availability } = useQuery({
    queryKey: ['account', 'handle', handle],
    queryFn: handle
      ? ({ signal }) => api.callRoute(checkHandleRoute, { params: { handle } }, { signal })
      : skipToken,
    gcTime: 0,
  });

  if (text === '' || text !== debouncedText) return {};
  if (error) return { error: error.issues[0]?.message };
  if (!availability) return {};
  return availability.is_available
    ? { confirmation: `@${handle} is available` }
    : { error: HANDLE_TAKEN_MESSAGE };
}

export function HandleField({ form }: { form: ProfileForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'handle' });
  const check = useHandleCheck(fieldState.isDirty ? field.value : '');
  return (
    <TextField
      ref={field.ref}
      label="Handle"
      value={field.value}
      hint={check.confirmation ?? 'Friends find you by it. 3 to 20 letters, digits or underscores'}
      error={fieldState.error?.message ?? check.error}
      onChangeText={(text) => field.onChange(text.replace(/^@/, ''))}
      onBlur={field.onBlur}
      onSubmitEditing={() => form.setFocus('display_name')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="next"
    />
  );
}
