import {
  NOTIFICATION_KIND_LABELS,
  NOTIFICATION_KINDS,
  pushDataSchema,
} from '@tracker/core/notifications';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  createUnsupportedPushProvider,
  type PushListener,
  type PushPermission,
  type PushProvider,
} from './push-provider.ts';

/** Firebase posts a push here when its own channel is missing. `app.config.ts` names it too. */
const DEFAULT_CHANNEL_ID = 'signed_out';

const FOREGROUND_BEHAVIOUR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  // Android 13 reports the status `denied` before the first prompt too.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

/** Android shows neither the prompt nor a push until the channels exist. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(DEFAULT_CHANNEL_ID, {
    name: 'After signing out',
    importance: Notifications.AndroidImportance.NONE,
  });
  for (const kind of NOTIFICATION_KINDS) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: NOTIFICATION_KIND_LABELS[kind],
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/**
 * Android needs a connection to unregister, and none to hide pushes in the blocked default channel.
 * A channel that is created again keeps the member's system settings.
 */
async function deleteKindChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const kind of NOTIFICATION_KINDS) await Notifications.deleteNotificationChannelAsync(kind);
}

function addListener({ onReceive, onOpen }: PushListener): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscription, after another sign-in, would open this push again.
    Notifications.clearLastNotificationResponse();
    const { data } = pushDataSchema.safeParse(response.notification.request.content.data);
    if (data) onOpen(data);
  }

  // Without a handler, the open app shows no push.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });
  const subscriptions = [
    Notifications.addNotificationReceivedListener(() => onReceive()),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => {
    Notifications.setNotificationHandler(null);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}

export function createExpoPushProvider(projectId: string): PushProvider {
  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async getDeviceToken() {
      await createChannels();
      const { data: token } = await Notifications.getExpoPushTokenAsync({ projectId });
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    addListener,
    async stopPushes() {
      await deleteKindChannels();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}

/** Push needs a phone and an EAS project. Expo Go on Android has none. */
export function createDevicePushProvider(): PushProvider {
  const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
  const isSupported = Platform.OS === 'ios' || (Platform.OS === 'android' && !isRunningInExpoGo());
  return projectId && isSupported
    ? createExpoPushProvider(projectId)
    : createUnsupportedPushProvider();
}
