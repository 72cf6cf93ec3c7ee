import type { TitleKey } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import type {
  DeviceToken,
  NotificationContent,
  NotificationKind,
} from '@tracker/core/notifications';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface NotificationsTables {
  notifications: {
    id: Generated<string>;
    user_id: string;
    kind: NotificationKind;
    payload: JSONColumnType<NotificationContent['payload']>;
    read: Generated<boolean>;
    actor_id: string | null;
    title_key: GeneratedAlways<TitleKey | null>;
    event_key: string;
    created_at: Date;
  };
  disabled_notification_kinds: { user_id: string; kind: NotificationKind };
  device_tokens: DeviceToken & { user_id: string; session_token_hash: Buffer; updated_at: Date };
  push_deliveries: {
    id: GeneratedAlways<number>;
    notification_id: string;
    device_token: string;
    send_at: Date;
    failure_count: Generated<number>;
  };
  push_tickets: { id: string; device_token: string; sent_at: Date };
  regional_release_dates: { title_key: TitleKey; region: string; release_date: LocalDate };
}
