import { beforeEach, describe, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { SIGN_IN_UNAVAILABLE_MESSAGE } from '@tracker/core/account';
import {
  launchApp,
  launchAppAsMember,
  pressControl,
  saveSession,
  signIn,
} from '../support/app.tsx';
import { startBackend } from '../support/backend.ts';
import { secrets, secureStore } from '../support/device.ts';
import { PROFILE, SERVER_LINK, SESSION_TOKEN } from '../support/fixtures.ts';

describe('keychain', () => {
  beforeEach(() => void startBackend());

  test('the token goes to a keychain item of this device only, and not to AsyncStorage', async () => {
    launchApp();

    await signIn();

    await screen.findByRole('tab', { name: 'Home' });
    expect(secureStore.setItemAsync).toHaveBeenCalledWith(
      'user',
      expect.stringContaining(SESSION_TOKEN),
      { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    );
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toContain(SESSION_TOKEN);
  });

  test('signing out empties it', async () => {
    secrets.set(`servers.${PROFILE.id}.index`, SERVER_LINK.id);
    secrets.set(`servers.${PROFILE.id}.link.${SERVER_LINK.id}`, 'a media-server credential');
    launchAppAsMember('/settings');

    await pressControl('button', 'Sign out');

    await screen.findByText('Sign in with e-mail');
    await waitFor(() => expect([...secrets]).toEqual([]));
  });

  test('a token that outlived a reinstall is ignored', async () => {
    saveSession();
    await AsyncStorage.clear();

    launchApp();

    expect(await screen.findByText('Sign in with e-mail')).toBeVisible();
  });

  test('a failing read leads to Welcome', async () => {
    secureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

    launchAppAsMember();

    expect(await screen.findByText('Sign in with e-mail')).toBeVisible();
  });

  test('a failing write is reported', async () => {
    secureStore.setItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
    launchApp();

    await signIn();

    expect(await screen.findByText(SIGN_IN_UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });
});
