import { z } from 'zod';
import { genreSchema } from '../catalogue/index.ts';

export const MAX_NAMED_FRIEND_COUNT = 3;

export const suggestionReasonSchema = z.object({
  kind: z.enum(['genre', 'friends', 'upcoming']),
  /** The title's genre that the member likes most. Null when there is no overlap. */
  genre: genreSchema.nullable(),
  /** The display names of the friends who rated the title highest. */
  friend_names: z.array(z.string()),
});
export type SuggestionReason = z.infer<typeof suggestionReasonSchema>;

export const pickReasonSchema = z.discriminatedUnion('kind', [
  suggestionReasonSchema,
  z.object({ kind: z.enum(['watchlist', 'list']) }),
  z.object({
    kind: z.literal('group'),
    is_on_own_watchlist: z.boolean(),
    /** The display names of the chosen friends who have the title on their watchlists. */
    friend_names: z.array(z.string()),
    /** A genre of the title that every participant likes. */
    genre: genreSchema.nullable(),
  }),
]);
export type PickReason = z.infer<typeof pickReasonSchema>;
