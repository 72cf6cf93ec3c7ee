import { z } from 'zod';
import { friendSchema } from '../account/index.ts';
import { titleSummarySchema, type TitleType } from '../catalogue/index.ts';
import { timestampSchema } from '../common/index.ts';
import { formatEpisode, statusSchema } from '../library/index.ts';
import { ACTIVITY_KINDS, type ActivityKind } from '../sync/index.ts';

const reviewSchema = z.object({ text: z.string(), is_spoiler: z.boolean() });
export type Review = z.infer<typeof reviewSchema>;

const sharedEntrySchema = z.object({
  status: statusSchema,
  rating: z.number().nullable(),
  review: reviewSchema.nullable(),
});

/** One friend's entry for a known title. */
export const friendEntrySchema = sharedEntrySchema.extend({ friend: friendSchema });
export type FriendEntry = z.infer<typeof friendEntrySchema>;

/** One rated title of a known friend. */
export const friendRatingSchema = sharedEntrySchema.extend({
  title: titleSummarySchema,
  rating: z.number(),
  /** Null for an imported rating whose entry has no date. */
  rated_at: timestampSchema.nullable(),
});
export type FriendRating = z.infer<typeof friendRatingSchema>;

/** What one friend did with one title on one day. */
export const feedCardSchema = z.object({
  id: z.string(),
  friend: friendSchema,
  title: titleSummarySchema,
  kind: z.enum(ACTIVITY_KINDS),
  occurred_at: timestampSchema,
  rating: z.number().nullable(),
  review: reviewSchema.nullable(),
  episode_count: z.int(),
  last_episode: z.object({ season: z.int(), episode: z.int() }).nullable(),
});
export type FeedCard = z.infer<typeof feedCardSchema>;

const PHRASES: Record<ActivityKind, string> = {
  finished: 'finished',
  dropped: 'dropped',
  paused: 'paused',
  watched_episodes: 'watched',
  started: 'started watching',
  read_pages: 'is reading',
  rated: 'rated',
  reviewed: 'reviewed',
  watchlisted: 'wants to watch',
  added: 'added',
};

const PHRASES_BY_TYPE: Record<TitleType, Record<ActivityKind, string>> = {
  film: { ...PHRASES, finished: 'watched' },
  series: PHRASES,
  book: { ...PHRASES, finished: 'read', started: 'started reading', watchlisted: 'wants to read' },
};

/** The words between the friend's name and the title, such as "watched S2E4 of". */
export function describeActivity(
  { kind, episode_count, last_episode }: Pick<FeedCard, 'kind' | 'episode_count' | 'last_episode'>,
  type: TitleType,
): string {
  if (kind !== 'watched_episodes' || !last_episode) return PHRASES_BY_TYPE[type][kind];
  const episode = formatEpisode(last_episode);
  return episode_count === 1
    ? `watched ${episode} of`
    : `watched ${episode_count} episodes, up to ${episode}, of`;
}
