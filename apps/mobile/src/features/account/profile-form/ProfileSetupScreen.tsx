import { saveProfileRoute } from '@tracker/core/account';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { getErrorMessage } from '../../../platform/error-message.ts';
import type { Photo } from '../../../platform/photo-picker.ts';
import { Button, Card, Column, Screen, showErrorToast, spacing, Text } from '../../../ui/index.ts';
import { getDeviceRegion, getDeviceTimeZone } from '../device-locale.ts';
import { saveAvatar, useProfileMutation } from '../profile-queries.ts';
import { RegionRow } from '../RegionRow.tsx';
import { useSession } from '../session/session-context.ts';
import { AvatarField } from './AvatarField.tsx';
import { showSaveError, useProfileForm, type ProfileFormValues } from './profile-form.ts';
import { ProfileFormFields } from './ProfileFormFields.tsx';

export function ProfileSetupScreen(): ReactElement {
  const { email, endSession } = useSession();
  const form = useProfileForm({ handle: '', display_name: '', favourite_genres: [] });
  const displayName = useWatch({ control: form.control, name: 'display_name' });
  const [region, setRegion] = useState(getDeviceRegion);
  const [photo, setPhoto] = useState<Photo | null>(null);

  const creation = useProfileMutation(async (api, values: ProfileFormValues) => {
    const body = { ...values, region, time_zone: getDeviceTimeZone() };
    const profile = await api.callRoute(saveProfileRoute, { body });
    if (!photo) return profile;
    try {
      return await saveAvatar(api, photo);
    } catch (error) {
      showErrorToast(`Profile saved without the photo. ${getErrorMessage(error)}`);
      return profile;
    }
  });
  const saveProfile = form.handleSubmit((values) =>
    creation.mutate(values, { onError: (error) => showSaveError(form, error) }),
  );

  return (
    <Screen
      variant="bare"
      footer={
        <Button
          label="Save profile"
          isBusy={creation.isPending}
          onPress={() => void saveProfile()}
        />
      }
    >
      <Column gap="xs" style={{ paddingTop: spacing.lg }}>
        <Text role="heading" variant="display">
          Set up your profile
        </Text>
        <Text color="textMuted">You can change all of this later.</Text>
      </Column>
      <AvatarField
        name={displayName.trim() || email.slice(0, 1)}
        url={photo?.uri ?? null}
        onChange={setPhoto}
      />
      <ProfileFormFields form={form} />
      <Card variant="rows">
        <RegionRow region={region} onChange={setRegion} />
      </Card>
      <Column align="center">
        <Text variant="caption" color="textMuted" align="center">
          Signed in as {email}
        </Text>
        <Button
          label="Use another address"
          variant="ghost"
          size="small"
          onPress={() => void endSession('signedOut')}
        />
      </Column>
    </Screen>
  );
}
