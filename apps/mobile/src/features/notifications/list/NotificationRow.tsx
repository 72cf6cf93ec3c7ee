import { describeNotification, type Notification } from '@tracker/core/notifications';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Badge,
  Column,
  createStylesHook,
  formatRelativeTime,
  Poster,
  radii,
  spacing,
  Text,
  Touchable,
} from '../../../ui/index.ts';
import { KIND_ICONS } from '../kind-icons.ts';

const IMAGE_WIDTH = 48;
const UNREAD_DOT_SIZE = 10;

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

function NotificationImage({ notification }: { notification: Notification }): ReactElement {
  if ('title' in notification) return <Poster title={notification.title} width={IMAGE_WIDTH} />;
  const { kind, member } = notification;
  const name = kind === 'friend_accept' ? member.display_name : member.handle;
  return <Avatar name={name} url={member.avatar_url} size={IMAGE_WIDTH} />;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const { title, body } = describeNotification(notification);
  const time = formatRelativeTime(notification.created_at);
  const isUnread = !notification.read;
  const label = [title, body, time].join(', ');
  return (
    <Touchable
      role="link"
      aria-label={isUnread ? `Unread: ${label}` : label}
      onPress={onPress}
      style={[styles.row, isUnread && styles.unreadRow]}
    >
      <View>
        <NotificationImage notification={notification} />
        <View style={styles.sticker}>
          <Badge icon={KIND_ICONS[notification.kind]} tone="neutral" isSticker />
        </View>
      </View>
      <Column isFlexible>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        <Text color={isUnread ? 'text' : 'textMuted'} numberOfLines={2}>
          {body}
        </Text>
        <Text variant="caption" color="textMuted">
          {time}
        </Text>
      </Column>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  unreadRow: { backgroundColor: colors.surface },
  sticker: { position: 'absolute', right: -spacing.sm, bottom: -spacing.xs },
  dot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    marginLeft: -spacing.sm,
    borderRadius: radii.pill,
  },
  unreadDot: { backgroundColor: colors.accentGraphic },
}));
