import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  NOTIFICATION_KINDS,
  registerDeviceTokenRoute,
  type DeviceToken,
  type PushData,
} from '@tracker/core/notifications';
import { Linking, Platform } from 'react-native';
import appConfig from '../../../apps/mobile/app.config.ts';
import { createDevicePushProvider } from '../../../apps/mobile/src/platform/expo-push-provider.ts';
import { advanceTime, launchAppAsMember, pressControl } from '../support/app.tsx';
import { startBackend } from '../support/backend.ts';
import { channels, notifications, PERMISSIONS, PUSH_TOKEN, tapPush } from '../support/device.ts';
import { createTestUuid, FRIEND, PROFILE, SERIES } from '../support/fixtures.ts';
import { addHandlers, handleRoute, network } from '../support/network.ts';

// These plugins only edit the native projects.
jest.mock('expo/config-plugins', () => ({
  withAppDelegate: (config: unknown) => config,
  withGradleProperties: (config: unknown) => config,
}));

const DEFAULT_CHANNEL_ID = appConfig.plugins?.find(([name]) => name === 'expo-notifications')?.[1]
  .defaultChannel;
const SETTINGS_URL = '/settings/notifications';
const EPISODE_PUSH: PushData = {
  notification_id: createTestUuid(30),
  kind: 'new_episode',
  user_id: PROFILE.id,
  target: { screen: 'episodes', title_key: SERIES.id },
};

describe('push', () => {
  let registeredTokens: DeviceToken[];

  beforeEach(() => {
    registeredTokens = [];
    startBackend();
    addHandlers(
      handleRoute(registerDeviceTokenRoute, ({ body }) => {
        registeredTokens.push(body);
        return {};
      }),
    );
  });

  test('the system prompt waits for a tap, and a grant registers the device', async () => {
    launchAppAsMember(SETTINGS_URL);
    await screen.findByText('Push is off on this device');
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    await pressControl('button', 'Turn on');

    await waitFor(() =>
      expect(registeredTokens).toEqual([{ token: PUSH_TOKEN, platform: Platform.OS }]),
    );
  });

  test('only Android gets a channel per kind, before the prompt', async () => {
    let channelIds: string[] | undefined;
    notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIds = [...channels.keys()].filter((id) => id !== DEFAULT_CHANNEL_ID);
      return PERMISSIONS.granted;
    });
    launchAppAsMember(SETTINGS_URL);

    await pressControl('button', 'Turn on');

    await screen.findByText('Push is on for this device');
    expect(channelIds).toEqual(Platform.OS === 'android' ? NOTIFICATION_KINDS : []);
  });

  test('a denial that allows another prompt still offers it', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(PERMISSIONS.deniedOnce);

    launchAppAsMember(SETTINGS_URL);

    expect(await screen.findByText('Turn on')).toBeVisible();
  });

  test('a final denial registers nothing, and offers the system settings', async () => {
    notifications.requestPermissionsAsync.mockResolvedValue(PERMISSIONS.blocked);
    launchAppAsMember(SETTINGS_URL);
    await pressControl('button', 'Turn on');

    await pressControl('button', 'Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(registeredTokens).toEqual([]);
  });

  test('a failing token request can be retried', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
    notifications.getExpoPushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    launchAppAsMember(SETTINGS_URL);
    await screen.findByText('This device could not be set up for push');
    notifications.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: PUSH_TOKEN });

    await pressControl('button', 'Retry');

    await waitFor(() => expect(registeredTokens).toHaveLength(1));
  });

  test('a tap that launches the app opens its screen', async () => {
    tapPush(EPISODE_PUSH);

    launchAppAsMember();

    expect(await screen.findByText('Chapter 1')).toBeVisible();
  });

  test('a tap while another screen is open returns to the inbox tab', async () => {
    launchAppAsMember('/settings/credits');
    await screen.findByText('Open Library');

    act(() => tapPush({ ...EPISODE_PUSH, kind: 'recommendation', target: { screen: 'inbox' } }));

    expect(await screen.findByText('See it on a big screen')).toBeVisible();
  });

  test("a tap on another account's push opens nothing", async () => {
    tapPush({ ...EPISODE_PUSH, user_id: FRIEND.id });

    const app = launchAppAsMember();

    await waitFor(() => expect(notifications.getLastNotificationResponse()).toBeNull());
    await advanceTime(100);
    expect(app.getPathname()).toBe('/');
  });

  describe('after a sign-out without a connection', () => {
    beforeEach(async () => {
      notifications.getPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
      launchAppAsMember('/settings');
      await waitFor(() => expect(registeredTokens).toHaveLength(1));
      network.isConnected = false;
      notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(
        new Error('SERVICE_NOT_AVAILABLE'),
      );
      await pressControl('button', 'Sign out');
      await screen.findByText('Sign in with e-mail');
      await advanceTime(100);
    });

    test("Android has only the manifest's default channel, which is blocked", () => {
      const androidChannels = [[DEFAULT_CHANNEL_ID, notifications.AndroidImportance.NONE]];
      expect([...channels]).toEqual(Platform.OS === 'android' ? androidChannels : []);
    });

    test('the open app has no handler that shows a push', () => {
      expect(notifications.setNotificationHandler).toHaveBeenLastCalledWith(null);
    });
  });

  test('a build without an EAS project reports push as unsupported', async () => {
    expect(await createDevicePushProvider().getPermission()).toBe('unsupported');
  });
});
