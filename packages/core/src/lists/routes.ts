import { z } from 'zod';
import { titleSummarySchema } from '../catalogue/index.ts';
import { createIntegerTextSchema, defineRoute } from '../common/index.ts';
import { createPageSchema, memberParamsSchema } from '../friends/index.ts';
import { listIdSchema } from '../library/index.ts';
import { MAX_RECORDS_PER_MEMBER } from '../sync/index.ts';

const sharedListSchema = z.object({
  id: listIdSchema,
  name: z.string(),
  title_count: z.int(),
  cover_titles: z.array(titleSummarySchema),
});
export type SharedList = z.infer<typeof sharedListSchema>;

export const listSharedListsRoute = defineRoute({
  method: 'GET',
  path: '/members/:member_id/lists',
  summary: 'List the lists that a friend shares, in order of name',
  access: 'member',
  params: memberParamsSchema,
  reply: z.object({ lists: z.array(sharedListSchema) }),
});

export const listSharedListTitlesRoute = defineRoute({
  method: 'GET',
  path: '/members/:member_id/lists/:list_id/titles',
  summary: "List the titles of a friend's shared list in order, without private entries",
  access: 'member',
  params: memberParamsSchema.extend({ list_id: listIdSchema }),
  query: z.object({
    // An offset among the visible titles, since a gap in positions would reveal a private entry.
    cursor: createIntegerTextSchema(
      0,
      MAX_RECORDS_PER_MEMBER,
      'Expected the next_cursor of an earlier page',
    ).optional(),
  }),
  reply: createPageSchema(titleSummarySchema),
});
