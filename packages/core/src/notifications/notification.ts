import { z } from 'zod';
import { friendSchema, publicMemberSchema } from '../account/index.ts';
import { titleSummarySchema, type TitleKey } from '../catalogue/index.ts';
import { timestampSchema } from '../common/index.ts';

export const SOCIAL_KINDS = ['friend_request', 'friend_accept', 'recommendation'] as const;
/** Created by a scheduled job, and not pushed during quiet hours. */
export const SCHEDULED_KINDS = ['new_episode', 'release'] as const;
export const NOTIFICATION_KINDS = [...SOCIAL_KINDS, ...SCHEDULED_KINDS] as const;

export const notificationKindSchema = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.infer<typeof notificationKindSchema>;
export type ScheduledKind = (typeof SCHEDULED_KINDS)[number];

/** Whether each kind is turned on. */
export const notificationSettingsSchema = z.record(notificationKindSchema, z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export type ScheduledContent =
  | { kind: 'new_episode'; payload: { title_key: TitleKey; season: number; episodes: number[] } }
  | { kind: 'release'; payload: { title_key: TitleKey } };

/** What is stored: ids only. Names are looked up for each reading, under the access rules. */
export type NotificationContent =
  | { kind: 'friend_request' | 'friend_accept'; payload: { member_id: string } }
  | {
      kind: 'recommendation';
      payload: { member_id: string; recommendation_id: string; title_key: TitleKey };
    }
  | ScheduledContent;

const baseSchema = z.object({ id: z.uuid(), read: z.boolean(), created_at: timestampSchema });

export const notificationSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({ kind: z.literal('friend_request'), member: publicMemberSchema }),
  baseSchema.extend({ kind: z.literal('friend_accept'), member: friendSchema }),
  baseSchema.extend({
    kind: z.literal('recommendation'),
    member: friendSchema,
    title: titleSummarySchema,
    note: z.string().nullable(),
  }),
  baseSchema.extend({
    kind: z.literal('new_episode'),
    title: titleSummarySchema,
    season: z.int(),
    /** Several when they were released on the same day. */
    episodes: z.array(z.int()),
  }),
  baseSchema.extend({ kind: z.literal('release'), title: titleSummarySchema }),
]);
export type Notification = z.infer<typeof notificationSchema>;

export function isScheduledKind(kind: NotificationKind): kind is ScheduledKind {
  return SCHEDULED_KINDS.some((scheduledKind) => scheduledKind === kind);
}
