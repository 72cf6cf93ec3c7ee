import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AVATAR_MESSAGES, uploadAvatarRoute } from '@tracker/core/account';
import { Linking } from 'react-native';
import { createPhotoPicker } from '../../../apps/mobile/src/platform/photo-picker.ts';
import { launchAppAsMember, pressControl } from '../support/app.tsx';
import { startBackend } from '../support/backend.ts';
import { imagePicker, PERMISSIONS } from '../support/device.ts';
import { PROFILE } from '../support/fixtures.ts';
import { addHandlers, handleRoute } from '../support/network.ts';

async function requestPhoto() {
  launchAppAsMember('/profile/edit');
  await pressControl('button', 'Add a photo');
}

describe('photo picker', () => {
  beforeEach(() => void startBackend());

  test('a picked photo is uploaded', async () => {
    const uploads: string[] = [];
    addHandlers(
      handleRoute(uploadAvatarRoute, ({ body }) => {
        uploads.push(body.image_base64);
        return { ...PROFILE, avatar_url: `/avatars/${PROFILE.id}.jpg` };
      }),
    );
    const asset = { uri: 'file:///cache/photo.jpg', base64: '/9j/', width: 1, height: 1 };
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    await requestPhoto();

    await screen.findByText('Photo saved');
    expect(uploads).toEqual([asset.base64]);
  });

  test('a denied permission opens no picker, and offers the system settings', async () => {
    imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(PERMISSIONS.blocked);
    await requestPhoto();

    await pressControl('button', 'Allow access');

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(imagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('a photo that cannot be loaded is reported', async () => {
    imagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));

    await requestPhoto();

    expect(await screen.findByText(AVATAR_MESSAGES.unreadable)).toBeOnTheScreen();
  });

  test('cancelling is not a failure', async () => {
    expect(await createPhotoPicker().pickPhoto()).toEqual({ status: 'cancelled' });
  });
});
