import {
  createPushContent,
  listNotificationsRoute,
  type Notification,
} from '@tracker/core/notifications';
import { createApiClient } from '@tracker/mobile/src/platform/api-client.ts';
import type { PushListener, PushProvider } from '@tracker/mobile/src/platform/push-provider.ts';
import type { Services } from '@tracker/mobile/src/platform/services.ts';
import { showToast } from '@tracker/mobile/src/ui/index.ts';
import { differenceBy, noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

const POLL_INTERVAL_MS = 4_000;

/** Stands in for a push service: polls the member's notifications, and shows a new one as a toast. */
export function createLocalPushProvider({
  apiUrl,
  authProvider,
}: Pick<Services, 'apiUrl' | 'authProvider'>): PushProvider {
  function addListener({ onReceive, onOpen }: PushListener): () => void {
    let previousItems: Notification[] | undefined;

    async function showNewNotification(): Promise<void> {
      const user = await authProvider.currentUser();
      if (!user) return;
      const api = createApiClient({ baseUrl: apiUrl, token: user.token });
      const { items } = await api.callRoute(listNotificationsRoute, { query: {} });
      const newItems = differenceBy(items, previousItems ?? items, ({ id }) => id);
      previousItems = items;
      const notification = newItems.find(({ read }) => !read);
      if (!notification) return;
      const { title, body, data } = createPushContent(notification, user.id);
      showToast(`${title}\n${body}`, { label: 'Open', onPress: () => onOpen(data) });
      onReceive();
    }

    // The app's own offline banner reports an unreachable backend.
    const pollNotifications = (): void => void showNewNotification().catch(noop);
    pollNotifications();
    const timer = setInterval(pollNotifications, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getDeviceToken: async () => ({
      token: `ExponentPushToken[local-${createUuid()}]`,
      platform: Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web',
    }),
    addListener,
    stopPushes: async () => undefined,
  };
}
