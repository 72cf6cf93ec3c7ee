import { z } from 'zod';
import { titleKeySchema } from '../catalogue/index.ts';
import { createTextSchema } from '../common/index.ts';
import { memberIdSchema } from './friendship.ts';

export const MAX_REPORT_DETAILS_LENGTH = 1_000;

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'offensive',
  'impersonation',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  offensive: 'Offensive content',
  impersonation: 'Impersonation',
  other: 'Something else',
};

export const reportSchema = z.object({
  member_id: memberIdSchema,
  /** Set to report the member's review of this title, in place of the member. */
  title_key: titleKeySchema.optional(),
  reason: z.enum(REPORT_REASONS),
  details: createTextSchema(MAX_REPORT_DETAILS_LENGTH).trim().optional(),
});
export type Report = z.infer<typeof reportSchema>;
