import type { NotificationKind } from '@tracker/core/notifications';
import type { IconName } from '../../ui/index.ts';

export const KIND_ICONS: Record<NotificationKind, IconName> = {
  friend_request: 'user-plus',
  friend_accept: 'user-check',
  recommendation: 'send',
  new_episode: 'tv',
  release: 'bookmark',
};
