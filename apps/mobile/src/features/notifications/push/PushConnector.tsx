import type { PushData } from '@tracker/core/notifications';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../platform/services.ts';
import { useRefreshFriendData } from '../../friends/index.ts';
import { openTarget } from '../navigation.ts';
import { useMarkRead } from '../queries.ts';
import { useDeviceRegistration } from './push-queries.ts';

/** Mount once per session. Registers the device, and opens the screen of a tapped push. */
export function PushConnector({ userId }: { userId: string }): null {
  const { pushProvider } = useServices();
  const refreshFriendData = useRefreshFriendData();
  const markRead = useMarkRead();
  useDeviceRegistration();

  // If this fails, the next successful poll refreshes the same data.
  const refreshInbox = useEffectEvent(() => void refreshFriendData().catch(noop));
  const openPush = useEffectEvent((data: PushData) => {
    if (data.user_id !== userId) return;
    markRead(data.notification_id);
    openTarget(data.target);
  });

  useEffect(
    () =>
      pushProvider.addListener({
        onReceive: () => refreshInbox(),
        onOpen: (data) => openPush(data),
      }),
    [pushProvider],
  );
  return null;
}

/** Mount while signed out. It stops the last account's pushes without the backend. */
export function PushDisconnector(): null {
  const { pushProvider } = useServices();
  useEffect(() => void pushProvider.stopPushes().catch(noop), [pushProvider]);
  return null;
}
