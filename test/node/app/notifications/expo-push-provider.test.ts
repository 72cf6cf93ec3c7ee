import { randomUUID } from 'node:crypto';
import { NOTIFICATION_KINDS } from '@tracker/core/notifications';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createDevicePushProvider } from '../../../../apps/mobile/src/platform/expo-push-provider.ts';

const { device, sdk } = vi.hoisted(() => ({
  device: { OS: 'android', isExpoGo: false, projectId: '' },
  sdk: {
    AndroidImportance: { NONE: 2, DEFAULT: 5 },
    setNotificationHandler: vi.fn(),
    setNotificationChannelAsync: vi.fn(),
    deleteNotificationChannelAsync: vi.fn(),
    getPermissionsAsync: vi.fn(),
    requestPermissionsAsync: vi.fn(async () => ({ status: 'granted' })),
    getExpoPushTokenAsync: vi.fn(async ({ projectId }) => ({
      data: `ExponentPushToken[${projectId}]`,
    })),
    dismissAllNotificationsAsync: vi.fn(),
    unregisterForNotificationsAsync: vi.fn(),
    getLastNotificationResponse: vi.fn(),
    clearLastNotificationResponse: vi.fn(),
    addNotificationReceivedListener: vi.fn(),
    addNotificationResponseReceivedListener: vi.fn(),
  },
}));

vi.mock('expo-notifications', () => sdk);
vi.mock('react-native', () => ({ Platform: device }));
vi.mock('expo', () => ({ isRunningInExpoGo: () => device.isExpoGo }));
vi.mock('expo-constants', () => ({ default: { expoConfig: { extra: { eas: device } } } }));

beforeEach(() => {
  vi.resetAllMocks();
  Object.assign(device, { OS: 'android', isExpoGo: false, projectId: 'project' });
});

test.each([
  ['in a browser', { OS: 'web' }],
  ['in Expo Go on Android', { isExpoGo: true }],
  ['without an EAS project', { projectId: undefined }],
])('push is unsupported %s', async (_name, overrides) => {
  Object.assign(device, overrides);
  expect(await createDevicePushProvider().getPermission()).toBe('unsupported');
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['requestable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['requestable', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('the permission is %s for %j', async (expectedPermission, nativePermission) => {
  sdk.getPermissionsAsync.mockResolvedValue(nativePermission);
  expect(await createDevicePushProvider().getPermission()).toBe(expectedPermission);
});

test("Android's channels exist before the prompt", async () => {
  await createDevicePushProvider().requestPermission();
  expect(sdk.setNotificationChannelAsync).toHaveBeenCalledBefore(sdk.requestPermissionsAsync);
});

test('a phone that was never prompted gets all its channels with its token', async () => {
  await createDevicePushProvider().getDeviceToken();
  expect(sdk.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual([
    'signed_out',
    ...NOTIFICATION_KINDS,
  ]);
});

test("the token belongs to the build's EAS project", async () => {
  expect(await createDevicePushProvider().getDeviceToken()).toEqual({
    token: 'ExponentPushToken[project]',
    platform: 'android',
  });
});

test('stopping pushes unregisters the phone from the system push service', async () => {
  await createDevicePushProvider().stopPushes();
  expect(sdk.unregisterForNotificationsAsync).toHaveBeenCalledOnce();
});

describe('the tap that launched the app', () => {
  const pushData = {
    notification_id: randomUUID(),
    user_id: randomUUID(),
    kind: 'recommendation',
    target: { screen: 'inbox' },
  };

  function setLaunchData(data: unknown) {
    const response = { notification: { request: { content: { data } } } };
    sdk.getLastNotificationResponse.mockReturnValue(response);
    sdk.clearLastNotificationResponse.mockImplementation(() => {
      sdk.getLastNotificationResponse.mockReturnValue(null);
    });
  }

  function addOpenListener() {
    const onOpen = vi.fn();
    createDevicePushProvider().addListener({ onOpen, onReceive: vi.fn() });
    return onOpen;
  }

  test('reaches the first listener and no later one', () => {
    setLaunchData(pushData);
    expect(addOpenListener()).toHaveBeenCalledExactlyOnceWith(pushData);
    expect(addOpenListener()).not.toHaveBeenCalled();
  });

  test('is ignored when its target is unknown', () => {
    setLaunchData({ ...pushData, target: { screen: 'unknown' } });
    expect(addOpenListener()).not.toHaveBeenCalled();
  });
});
