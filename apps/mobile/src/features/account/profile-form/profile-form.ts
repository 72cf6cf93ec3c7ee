import { zodResolver } from '@hookform/resolvers/zod';
import { profileFieldsSchema } from '@tracker/core/account';
import { ApiError } from '@tracker/core/common';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { showErrorToast } from '../../../ui/index.ts';

const profileFormSchema = profileFieldsSchema.pick({
  handle: true,
  display_name: true,
  favourite_genres: true,
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
export type ProfileForm = UseFormReturn<ProfileFormValues>;

export function useProfileForm(defaultValues: ProfileFormValues): ProfileForm {
  return useForm({ resolver: zodResolver(profileFormSchema), defaultValues, mode: 'onTouched' });
}

export function showSaveError(form: ProfileForm, error: unknown): void {
  if (error instanceof ApiError && error.field === 'handle') {
    form.setError('handle', { message: error.message }, { shouldFocus: true });
  } else {
    showErrorToast(error);
  }
}
