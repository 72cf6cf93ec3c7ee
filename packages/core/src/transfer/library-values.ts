import { z } from 'zod';
import { titleKeySchema } from '../catalogue/index.ts';
import { localDateSchema, timestampSchema } from '../common/index.ts';
import {
  commentSchema,
  episodeKeySchema,
  getListsById,
  listIdSchema,
  listSchema,
  MAX_PAGE_COUNT,
  MAX_READING_GOAL,
  ratingSchema,
  readingProgressSchema,
  statusValueSchema,
  TOP_TEN_SIZE,
  UNKNOWN_DATE,
  viewingIdSchema,
  viewingSchema,
  type CellMap,
  type MemberRecord,
  type TitleCellField,
} from '../library/index.ts';
import { IMPORT_LIMITS } from './limits.ts';

function createBoundedMapSchema<Value>(
  keySchema: z.ZodType<string, string>,
  valueSchema: z.ZodType<Value, Value>,
  maxSize: number,
): z.ZodType<Record<string, Value>, Record<string, Value>> {
  return z
    .record(keySchema, valueSchema)
    .refine((map) => Object.keys(map).length <= maxSize, `Expected at most ${maxSize} keys`);
}

/** Every value of a `TitleRecord`, without stamps and cleared cells. */
export const titleValuesSchema = z.object({
  is_in_library: z.boolean(),
  added_at: timestampSchema.nullable(),
  status: statusValueSchema.nullable(),
  rating: ratingSchema.nullable(),
  comment: commentSchema.nullable(),
  reading_progress: readingProgressSchema.nullable(),
  page_count: z.int().min(1).max(MAX_PAGE_COUNT).nullable(),
  marks: createBoundedMapSchema(
    episodeKeySchema,
    z.union([localDateSchema, z.literal(UNKNOWN_DATE)]),
    IMPORT_LIMITS.episodesPerTitle,
  ),
  viewings: createBoundedMapSchema(viewingIdSchema, viewingSchema, IMPORT_LIMITS.viewingsPerTitle),
  is_private: z.boolean().nullable(),
  list_positions: createBoundedMapSchema(listIdSchema, z.number(), IMPORT_LIMITS.listCount),
} satisfies Record<TitleCellField | 'is_in_library', unknown>);
export type TitleValues = z.infer<typeof titleValuesSchema>;

/** Every value of a `MemberRecord`. An import sends it once, beside its items. */
export const memberValuesSchema = z.object({
  top_ten: z.array(titleKeySchema).max(TOP_TEN_SIZE),
  lists: createBoundedMapSchema(listIdSchema, listSchema, IMPORT_LIMITS.listCount),
  reading_goals: z.record(z.string().regex(/^[1-9]\d{3}$/), z.int().min(1).max(MAX_READING_GOAL)),
  hides_spoilers: z.boolean().optional(),
} satisfies Record<Exclude<keyof MemberRecord, 'list_sharing'>, unknown>);
export type MemberValues = z.infer<typeof memberValuesSchema>;

function getCellValues<Value>(cells: CellMap<Value> = {}): Record<string, Value> {
  const values: Record<string, Value> = {};
  for (const [key, { value }] of Object.entries(cells)) {
    if (value !== null) values[key] = value;
  }
  return values;
}

export function getMemberValues(memberRecord: MemberRecord): MemberValues {
  return {
    top_ten: memberRecord.top_ten?.value ?? [],
    lists: getListsById(memberRecord),
    reading_goals: getCellValues(memberRecord.reading_goals),
    hides_spoilers: memberRecord.hides_spoilers?.value ?? undefined,
  };
}
