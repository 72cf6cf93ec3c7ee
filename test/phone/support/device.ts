// Stand-ins for the Expo modules that need a phone, written from their types and documentation.
import { jest } from '@jest/globals';
import type * as DocumentPicker from 'expo-document-picker';
import type * as ImagePicker from 'expo-image-picker';
import type * as Notifications from 'expo-notifications';
import type * as SecureStore from 'expo-secure-store';
import type * as Sharing from 'expo-sharing';
import { AppState, Dimensions, Linking } from 'react-native';

const MAX_SECRET_BYTES = 2048;
export const PUSH_TOKEN = 'ExponentPushToken[phone]';

export const PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  deniedOnce: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};
type GetPermission = () => Promise<typeof PERMISSIONS.granted>;

export const secrets = new Map<string, string>();

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn<typeof SecureStore.getItemAsync>(),
  setItemAsync: jest.fn<typeof SecureStore.setItemAsync>(),
  deleteItemAsync: jest.fn<typeof SecureStore.deleteItemAsync>(),
};

export const imagePicker = {
  requestMediaLibraryPermissionsAsync: jest.fn<GetPermission>(),
  launchImageLibraryAsync: jest.fn<typeof ImagePicker.launchImageLibraryAsync>(),
};

export const documentPicker = {
  getDocumentAsync: jest.fn<typeof DocumentPicker.getDocumentAsync>(),
};

export const datePicker = {
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
};

export const sharing = { shareAsync: jest.fn<typeof Sharing.shareAsync>() };

type PushResponse = { notification: { request: { content: { data: unknown } } } };
const responseListeners = new Set<(response: PushResponse) => void>();
let lastResponse: PushResponse | null = null;

/** The importance of each Android notification channel, by id. */
export const channels = new Map<string, number>();

export const notifications = {
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  getPermissionsAsync: jest.fn<GetPermission>(),
  requestPermissionsAsync: jest.fn<GetPermission>(),
  getExpoPushTokenAsync: jest.fn<typeof Notifications.getExpoPushTokenAsync>(),
  async setNotificationChannelAsync(channelId: string, { importance }: { importance: number }) {
    channels.set(channelId, importance);
  },
  async deleteNotificationChannelAsync(channelId: string) {
    channels.delete(channelId);
  },
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  unregisterForNotificationsAsync: jest.fn(async () => undefined),
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: () => ({ remove: () => undefined }),
  addNotificationResponseReceivedListener(listener: (response: PushResponse) => void) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
};

/** Called before the app is open, this is the tap that launches it. */
export function tapPush(data: unknown) {
  const response = { notification: { request: { content: { data } } } };
  lastResponse = response;
  for (const listener of responseListeners) listener(response);
}

function validateKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
  return key;
}

/** A new installation: empty keychain, no permission asked yet, and every prompt accepted. */
export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

export function resetDevice() {
  // React Native's preset reports a font scale of 2, in a window as wide as a tablet's.
  setFontScale(1);
  secrets.clear();
  channels.clear();
  responseListeners.clear();
  lastResponse = null;
  secureStore.getItemAsync.mockImplementation(async (key) => secrets.get(validateKey(key)) ?? null);
  secureStore.deleteItemAsync.mockImplementation(async (key) => {
    secrets.delete(validateKey(key));
  });
  secureStore.setItemAsync.mockImplementation(async (key, value) => {
    if (Buffer.byteLength(value) > MAX_SECRET_BYTES) {
      throw new Error(`The value of ${key} exceeds ${MAX_SECRET_BYTES} bytes`);
    }
    secrets.set(validateKey(key), value);
  });
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  sharing.shareAsync.mockResolvedValue();
  jest.mocked(Linking.openSettings).mockResolvedValue();
  AppState.currentState = 'active';
  notifications.getPermissionsAsync.mockResolvedValue(PERMISSIONS.undetermined);
  notifications.requestPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
  notifications.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: PUSH_TOKEN });
}
