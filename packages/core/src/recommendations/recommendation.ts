import { z } from 'zod';
import { friendSchema } from '../account/index.ts';
import { titleSummarySchema } from '../catalogue/index.ts';
import { DAY_MS, timestampSchema } from '../common/index.ts';
import { statusSchema } from '../library/index.ts';

export const MAX_NOTE_LENGTH = 280;
export const MAX_RECIPIENT_COUNT = 50;

/** The same title cannot go to the same friend twice within this time. */
export const REPEAT_WINDOW_MS = 30 * DAY_MS;

export const sendResultSchema = z.object({
  friend_id: z.uuid(),
  outcome: z.enum(['sent', 'already_recommended', 'not_allowed']),
  message: z.string(),
});
export type SendResult = z.infer<typeof sendResultSchema>;
export type SendOutcome = SendResult['outcome'];

export const SEND_OUTCOME_MESSAGES: Record<SendOutcome, string> = {
  sent: 'Sent',
  already_recommended: 'Already recommended',
  not_allowed: 'Not allowed',
};

const recommendationSchema = z.object({
  id: z.uuid(),
  title: titleSummarySchema,
  note: z.string().nullable(),
  created_at: timestampSchema,
});

export const receivedRecommendationSchema = recommendationSchema.extend({
  sender: friendSchema,
  seen: z.boolean(),
});
export type ReceivedRecommendation = z.infer<typeof receivedRecommendationSchema>;

/** Does not tell the sender whether the recipient saw or dismissed it. */
export const sentRecommendationSchema = recommendationSchema.extend({
  recipient: friendSchema,
  /** Null when the recipient has no entry for the title, or a private one. */
  recipient_entry: z
    .object({
      status: statusSchema,
      rating: z.number().nullable(),
      finished_at: timestampSchema.nullable(),
    })
    .nullable(),
});
export type SentRecommendation = z.infer<typeof sentRecommendationSchema>;
