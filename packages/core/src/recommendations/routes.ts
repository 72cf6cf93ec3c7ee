import { z } from 'zod';
import { titleKeySchema } from '../catalogue/index.ts';
import { createTextSchema, defineRoute, emptyReplySchema } from '../common/index.ts';
import { createPageSchema, memberIdSchema, pageQuerySchema } from '../friends/index.ts';
import {
  MAX_NOTE_LENGTH,
  MAX_RECIPIENT_COUNT,
  receivedRecommendationSchema,
  sendResultSchema,
  sentRecommendationSchema,
} from './recommendation.ts';

const MAX_SEEN_BATCH_SIZE = 500;

export const sendRecommendationRoute = defineRoute({
  method: 'POST',
  path: '/recommendations',
  summary: 'Recommend a title to friends, with one result per friend',
  access: 'member',
  body: z.object({
    title_key: titleKeySchema,
    friend_ids: z
      .array(memberIdSchema)
      .min(1, 'Choose a friend')
      .max(MAX_RECIPIENT_COUNT, `Choose at most ${MAX_RECIPIENT_COUNT} friends`),
    note: createTextSchema(MAX_NOTE_LENGTH).trim().optional(),
  }),
  reply: z.object({ results: z.array(sendResultSchema) }),
});

export const listReceivedRecommendationsRoute = defineRoute({
  method: 'GET',
  path: '/recommendations/received',
  summary: 'List the inbox, newest first',
  access: 'member',
  query: pageQuerySchema,
  reply: createPageSchema(receivedRecommendationSchema),
});

export const countUnseenRecommendationsRoute = defineRoute({
  method: 'GET',
  path: '/recommendations/unseen-count',
  summary: 'Count the unseen recommendations in the inbox',
  access: 'member',
  reply: z.object({ unseen_count: z.int() }),
});

export const listSentRecommendationsRoute = defineRoute({
  method: 'GET',
  path: '/recommendations/sent',
  summary: "List sent recommendations with each recipient's status and rating, newest first",
  access: 'member',
  query: pageQuerySchema,
  reply: createPageSchema(sentRecommendationSchema),
});

export const getTitleRecommendationsRoute = defineRoute({
  method: 'GET',
  path: '/recommendations/titles/:title_key',
  summary: 'List who recommended a title to the caller, dismissed recommendations included',
  access: 'member',
  params: z.object({ title_key: titleKeySchema }),
  reply: z.object({ received: z.array(receivedRecommendationSchema.omit({ title: true })) }),
});

export const markRecommendationsSeenRoute = defineRoute({
  method: 'POST',
  path: '/recommendations/seen',
  summary: 'Mark received recommendations as seen',
  access: 'member',
  body: z.object({ ids: z.array(z.uuid()).min(1).max(MAX_SEEN_BATCH_SIZE) }),
  reply: emptyReplySchema,
});

export const setRecommendationDismissedRoute = defineRoute({
  method: 'PUT',
  path: '/recommendations/:id/dismissed',
  summary: 'Dismiss a received recommendation, or return it to the inbox',
  access: 'member',
  params: z.object({ id: z.uuid() }),
  body: z.object({ is_dismissed: z.boolean() }),
  reply: emptyReplySchema,
});
