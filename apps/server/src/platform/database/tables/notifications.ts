import type { NotificationContent, NotificationKind } from '@tracker/core/notifications';
import type { Generated, JSONColumnType } from 'kysely';

export interface NotificationsTables {
  notifications: {
    id: Generated<string>;
    user_id: string;
    kind: NotificationKind;
    payload: JSONColumnType<NotificationContent['payload']>;
    read: Generated<boolean>;
    actor_id: string | null;
    event_key: string;
    created_at: Date;
  };
}
