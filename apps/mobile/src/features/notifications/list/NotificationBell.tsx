import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '../../../ui/index.ts';
import { useUnreadCount } from '../queries.ts';

export function NotificationBell(): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="bell"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
