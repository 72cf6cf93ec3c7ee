import { isEqual, pick, pickBy } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { useIsOnline } from '../../../platform/connectivity.ts';
import {
  Button,
  DiscardChangesGuard,
  goBack,
  Notice,
  Screen,
  showErrorToast,
  showToast,
} from '../../../ui/index.ts';
import { saveAvatar, useProfileMutation, useUpdateProfile } from '../profile-queries.ts';
import type { Photo } from '../../../platform/photo-picker.ts';
import { useProfile } from '../session/session-context.ts';
import { AvatarField } from './AvatarField.tsx';
import { showSaveError, useProfileForm } from './profile-form.ts';
import { ProfileFormFields } from './ProfileFormFields.tsx';

/** Saves at once, so that a refused photo never holds back the rest of the form. */
function AvatarEditor(): ReactElement {
  const profile = useProfile();
  const upload = useProfileMutation(saveAvatar);

  function changePhoto(photo: Photo | null): void {
    upload
      .mutateAsync(photo)
      .then(() => showToast(photo ? 'Photo saved' : 'Photo removed'), showErrorToast);
  }

  return (
    <AvatarField
      name={profile.display_name}
      url={profile.avatar_url}
      isBusy={upload.isPending}
      onChange={changePhoto}
    />
  );
}

export function EditProfileScreen(): ReactElement {
  const profile = useProfile();
  const isOnline = useIsOnline();
  const [initialValues] = useState(() =>
    pick(profile, ['handle', 'display_name', 'favourite_genres']),
  );
  const form = useProfileForm(initialValues);
  const update = useUpdateProfile();

  const saveChanges = form.handleSubmit((values) => {
    const changes = pickBy(values, (value, field) => !isEqual(value, initialValues[field]));
    update.mutate(changes, { onError: (error) => showSaveError(form, error) });
  });

  // In an effect, so that DiscardChangesGuard is already off when the screen closes.
  useEffect(() => {
    if (!update.isSuccess) return;
    showToast('Profile saved');
    goBack('/profile');
  }, [update.isSuccess]);

  return (
    <Screen
      title="Edit profile"
      backHref="/profile"
      footer={
        <Button label="Save profile" isBusy={update.isPending} onPress={() => void saveChanges()} />
      }
    >
      {!isOnline && <Notice message="Saving your profile needs a connection" />}
      <AvatarEditor />
      <ProfileFormFields form={form} />
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !update.isSuccess} />
    </Screen>
  );
}
