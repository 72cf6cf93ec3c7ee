import { z } from 'zod';
import { friendSchema } from '../account/index.ts';
import {
  genreSchema,
  titleKeySchema,
  titleSummarySchema,
  titleTypeSchema,
} from '../catalogue/index.ts';
import { defineRoute } from '../common/index.ts';
import { feedCardSchema, friendEntrySchema, friendRatingSchema } from './activity.ts';
import { createPageSchema, pageQuerySchema } from './page.ts';
import { memberParamsSchema } from './routes.ts';

export const getFriendProfileRoute = defineRoute({
  method: 'GET',
  path: '/members/:member_id/profile',
  summary: "Get a friend's profile, Top 10 and counts of finished titles",
  access: 'member',
  params: memberParamsSchema,
  reply: friendSchema.extend({
    favourite_genres: z.array(genreSchema),
    finished_counts: z.record(titleTypeSchema, z.int()),
    top_ten: z.array(titleSummarySchema),
  }),
});
export type FriendProfile = z.infer<typeof getFriendProfileRoute.reply>;

export const listFriendActivityRoute = defineRoute({
  method: 'GET',
  path: '/members/:member_id/activity',
  summary: "List a friend's activity, newest first",
  access: 'member',
  params: memberParamsSchema,
  query: pageQuerySchema,
  reply: createPageSchema(feedCardSchema),
});

export const listFriendRatingsRoute = defineRoute({
  method: 'GET',
  path: '/members/:member_id/ratings',
  summary: "List a friend's ratings, newest first",
  access: 'member',
  params: memberParamsSchema,
  query: pageQuerySchema,
  reply: createPageSchema(friendRatingSchema),
});

export const getTitlesInCommonRoute = defineRoute({
  method: 'GET',
  path: '/members/:member_id/in-common',
  summary: "Compare a friend's library with the caller's",
  access: 'member',
  params: memberParamsSchema,
  reply: z.object({
    title_count: z.int(),
    /** The mean absolute difference over titles that both rated. Null when there are none. */
    mean_rating_difference: z.number().nullable(),
    /** The titles with the highest combined rating. */
    items: z.array(
      z.object({
        title: titleSummarySchema,
        own_rating: z.number().nullable(),
        friend_rating: z.number().nullable(),
      }),
    ),
  }),
});
export type TitlesInCommon = z.infer<typeof getTitlesInCommonRoute.reply>;

export const listFeedRoute = defineRoute({
  method: 'GET',
  path: '/me/feed',
  summary: "List all friends' activity, newest first, with one card per friend, title and day",
  access: 'member',
  query: pageQuerySchema,
  reply: createPageSchema(feedCardSchema),
});

export const listFriendEntriesRoute = defineRoute({
  method: 'GET',
  path: '/me/friend-entries/:title_key',
  summary: "List friends' statuses, ratings and reviews of a title",
  access: 'member',
  params: z.object({ title_key: titleKeySchema }),
  reply: z.object({ entries: z.array(friendEntrySchema) }),
});
