import { getNotificationTarget, type Notification } from '@tracker/core/notifications';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  formatNumber,
  Row,
  Screen,
  spacing,
  Text,
} from '../../../ui/index.ts';
import { PagedScreenList, useRefreshFriendData } from '../../friends/index.ts';
import { openNotificationSettings, openTarget } from '../navigation.ts';
import { PushPrompt } from '../push/PushPrompt.tsx';
import { useMarkAllRead, useMarkRead, useNotifications, useUnreadCount } from '../queries.ts';
import { NotificationRow } from './NotificationRow.tsx';

function ListHeader({ newest }: { newest: Notification }): ReactElement {
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const action =
    unreadCount > 0
      ? { label: 'Mark all read', onPress: () => markAllRead(newest.created_at) }
      : { label: 'Settings', onPress: openNotificationSettings };
  return (
    <Column gap="sm" style={styles.header}>
      <PushPrompt title="Get these on your lock screen" />
      <Row justify="space-between" isWrapping style={styles.summary}>
        <Text role="status" variant="label" color="textMuted">
          {unreadCount > 0 ? `${formatNumber(unreadCount)} unread` : 'All caught up'}
        </Text>
        <Button {...action} variant="ghost" size="small" />
      </Row>
    </Column>
  );
}

export function NotificationsScreen(): ReactElement {
  const query = useNotifications();
  const markRead = useMarkRead();
  const refreshFriendData = useRefreshFriendData();
  const newest = query.data?.[0];

  function openNotification(notification: Notification): void {
    if (!notification.read) markRead(notification.id);
    openTarget(getNotificationTarget(notification));
  }

  return (
    <Screen title="Notifications" isScrollable={false} onRefresh={refreshFriendData}>
      <PagedScreenList
        query={query}
        header={newest && <ListHeader newest={newest} />}
        renderItem={(item) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
        emptyState={
          <EmptyState
            icon="bell"
            title="No notifications yet"
            message="Friend requests, recommendations, new episodes and watchlist releases appear here."
            action={{ label: 'Choose what you get', onPress: openNotificationSettings }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs },
  summary: { paddingLeft: spacing.md },
});
