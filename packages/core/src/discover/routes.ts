import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { titleKeySchema, titleSummarySchema } from '../catalogue/index.ts';
import { defineRoute, emptyReplySchema } from '../common/index.ts';
import { memberIdSchema } from '../friends/index.ts';
import { constraintSchema, rouletteFiltersSchema } from './pool-filters.ts';
import { pickReasonSchema, suggestionReasonSchema } from './reasons.ts';

export const MAX_GROUP_FRIEND_COUNT = 7;

const suggestionSchema = z.object({
  title: titleSummarySchema,
  score: z.number(),
  reason: suggestionReasonSchema,
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const suggestionsReplySchema = z.object({ suggestions: z.array(suggestionSchema) });

export const listSuggestionsRoute = defineRoute({
  method: 'GET',
  path: '/suggestions',
  summary: 'List the stored suggestions, best first, computing them if none are left',
  access: 'member',
  reply: suggestionsReplySchema,
});

export const refreshSuggestionsRoute = defineRoute({
  method: 'POST',
  path: '/suggestions/refresh',
  summary: 'Recompute the suggestions now, and list them',
  access: 'member',
  reply: suggestionsReplySchema,
});

export const listPopularFallbackRoute = defineRoute({
  method: 'GET',
  path: '/suggestions/popular',
  summary: 'List popular titles in the favourite genres, for a member with no suggestions',
  access: 'member',
  reply: z.object({ titles: z.array(titleSummarySchema) }),
});

export const setSuggestionDismissedRoute = defineRoute({
  method: 'PUT',
  path: '/suggestions/:title_key/dismissed',
  summary: 'Stop suggesting a title, or allow it again',
  access: 'member',
  params: z.object({ title_key: titleKeySchema }),
  body: z.object({ is_dismissed: z.boolean() }),
  reply: emptyReplySchema,
});

export const rouletteRequestSchema = rouletteFiltersSchema.extend({
  /** The friends who watch with the caller. */
  friend_ids: z
    .array(memberIdSchema)
    .max(MAX_GROUP_FRIEND_COUNT, `Choose at most ${MAX_GROUP_FRIEND_COUNT} friends`)
    .overwrite(uniq)
    .default([]),
  /** One of the caller's lists, which then replaces watchlists and suggestions. */
  list_id: z.uuid().nullable().default(null),
});
export type RouletteRequest = z.output<typeof rouletteRequestSchema>;

const shortageSchema = z.object({
  outcome: z.literal('shortage'),
  /** Empty when lifting every constraint would not help. */
  causes: z.array(constraintSchema),
});
export type Shortage = z.infer<typeof shortageSchema>;

const poolPreviewSchema = z.object({
  outcome: z.literal('ready'),
  title_count: z.int(),
  reel: z.array(titleSummarySchema),
});
export type PoolPreview = z.infer<typeof poolPreviewSchema>;

const roulettePickSchema = z.object({
  outcome: z.literal('picked'),
  title: titleSummarySchema,
  reason: pickReasonSchema,
});
export type RoulettePick = z.infer<typeof roulettePickSchema>;

export const previewRouletteRoute = defineRoute({
  method: 'POST',
  path: '/roulette/preview',
  summary: 'Count the pool and list up to ten of its titles, without spinning',
  access: 'member',
  body: rouletteRequestSchema,
  reply: z.discriminatedUnion('outcome', [poolPreviewSchema, shortageSchema]),
});

export const spinRouletteRoute = defineRoute({
  method: 'POST',
  path: '/roulette/spins',
  summary: "Pick a title, which then stays out of the caller's spins for 7 days",
  access: 'member',
  body: rouletteRequestSchema,
  reply: z.discriminatedUnion('outcome', [roulettePickSchema, shortageSchema]),
});
