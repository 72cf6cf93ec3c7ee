import { AVATAR_MESSAGES, MAX_AVATAR_BASE64_LENGTH } from '@tracker/core/account';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import type { Photo } from '../../../platform/photo-picker.ts';
import { useServices } from '../../../platform/services.ts';
import {
  Avatar,
  Button,
  Column,
  IconButton,
  Notice,
  Row,
  showErrorToast,
  Text,
} from '../../../ui/index.ts';

interface AvatarFieldProps {
  name: string;
  url: string | null;
  isBusy?: boolean;
  /** Null removes the photo. */
  onChange: (photo: Photo | null) => void;
}

const AVATAR_SIZE = 72;

export function AvatarField({ name, url, isBusy, onChange }: AvatarFieldProps): ReactElement {
  const { photoPicker } = useServices();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickPhoto(): Promise<void> {
    const result = await photoPicker.pickPhoto();
    setIsPermissionDenied(result.status === 'denied');
    if (result.status === 'unreadable') showErrorToast(AVATAR_MESSAGES.unreadable);
    if (result.status !== 'picked') return;

    if (result.photo.base64.length <= MAX_AVATAR_BASE64_LENGTH) onChange(result.photo);
    else showErrorToast(AVATAR_MESSAGES.tooManyBytes);
  }

  return (
    <Column gap="md">
      <Row gap="lg">
        <Avatar name={name} url={url} size={AVATAR_SIZE} />
        <Column gap="xs" isFlexible>
          <Row isWrapping>
            <Button
              label={url ? 'Change photo' : 'Add a photo'}
              icon="image"
              variant="secondary"
              size="small"
              isBusy={isBusy}
              onPress={() => void pickPhoto().catch(showErrorToast)}
            />
            {url !== null && (
              <IconButton
                label="Remove photo"
                icon="trash"
                isDisabled={isBusy}
                onPress={() => onChange(null)}
              />
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            {AVATAR_MESSAGES.limits}. Any member can see it.
          </Text>
        </Column>
      </Row>
      {isPermissionDenied && (
        <Notice
          icon="lock"
          message="The app has no access to your photos, so your avatar stays as it is."
          action={{ label: 'Allow access', onPress: () => void Linking.openSettings() }}
        />
      )}
    </Column>
  );
}
