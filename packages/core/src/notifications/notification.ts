import { z } from 'zod';
import { titleKeySchema } from '../catalogue/index.ts';

const memberPayloadSchema = z.object({ member_id: z.uuid() });

/** Payloads hold ids only. Names are looked up when a notification is shown, under the access rules. */
export const notificationContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('friend_request'), payload: memberPayloadSchema }),
  z.object({ kind: z.literal('friend_accept'), payload: memberPayloadSchema }),
  z.object({
    kind: z.literal('recommendation'),
    payload: memberPayloadSchema.extend({ recommendation_id: z.uuid(), title_key: titleKeySchema }),
  }),
  z.object({
    kind: z.literal('new_episode'),
    payload: z.object({
      title_key: titleKeySchema,
      season: z.int(),
      /** Several when they were released at once. */
      episodes: z.array(z.int()),
    }),
  }),
  z.object({ kind: z.literal('release'), payload: z.object({ title_key: titleKeySchema }) }),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;
export type NotificationKind = NotificationContent['kind'];
