import { z } from 'zod';
import { memberRecordSchema, titleRecordSchema } from '../library/index.ts';

/** What one tap writes. The server accepts or refuses both parts together. */
export const patchSchema = z.strictObject({
  title: titleRecordSchema.optional(),
  member: memberRecordSchema.optional(),
});
export type Patch = z.infer<typeof patchSchema>;

export const refusalSchema = z.object({
  /** The patch's index in the request. */
  index: z.int(),
  reason: z.enum(['invalid', 'future_stamp', 'limit_exceeded']),
});
export type Refusal = z.infer<typeof refusalSchema>;
