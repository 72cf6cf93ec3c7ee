import { ApiError, HOUR_MS } from '@tracker/core/common';
import {
  countUnseenRecommendationsRoute,
  getTitleRecommendationsRoute,
  listReceivedRecommendationsRoute,
  listSentRecommendationsRoute,
  markRecommendationsSeenRoute,
  sendRecommendationRoute,
  setRecommendationDismissedRoute,
} from '@tracker/core/recommendations';
import type { Feature, Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { readTitleSummaries, type Catalogue } from '../catalogue/index.ts';
import {
  countUnseenRecommendations,
  listReceivedRecommendations,
  listTitleRecommendations,
  listSentRecommendations,
  markRecommendationsSeen,
  setRecommendationDismissed,
} from './inbox.ts';
import { sendRecommendation } from './send-recommendation.ts';

const SEND_LIMIT: RateLimit = {
  name: 'recommendation',
  maxRequestCount: 60,
  windowMs: HOUR_MS,
  message: 'Too many recommendations. Try again in an hour',
};

export function createRecommendationsFeature(platform: Platform, catalogue: Catalogue): Feature {
  const { db } = platform;

  /** The inbox shows titles from the cache, so a title must be there before it is sent. */
  async function requireCachedTitle(titleKey: string): Promise<void> {
    if ((await readTitleSummaries(db, [titleKey])).has(titleKey)) return;
    if (await catalogue.getTitleDetails(titleKey, 'live')) return;
    throw new ApiError('not_found', 'This title is not in the catalogue', 'title_key');
  }

  return {
    jobHandlers: [],
    registerRoutes(router) {
      router.addRoute(sendRecommendationRoute, async ({ member, body }) => {
        await consumeRateLimit(platform, SEND_LIMIT, member.id);
        await requireCachedTitle(body.title_key);
        const results = await sendRecommendation(platform, {
          senderId: member.id,
          recipientIds: body.friend_ids,
          titleKey: body.title_key,
          note: body.note || null,
        });
        return { results };
      });
      router.addRoute(listReceivedRecommendationsRoute, ({ member, query }) =>
        listReceivedRecommendations(db, member.id, query.cursor),
      );
      router.addRoute(countUnseenRecommendationsRoute, async ({ member }) => ({
        unseen_count: await countUnseenRecommendations(db, member.id),
      }));
      router.addRoute(listSentRecommendationsRoute, ({ member, query }) =>
        listSentRecommendations(db, member.id, query.cursor),
      );
      router.addRoute(getTitleRecommendationsRoute, async ({ member, params }) => ({
        received: await listTitleRecommendations(db, member.id, params.title_key),
      }));
      router.addRoute(markRecommendationsSeenRoute, async ({ member, body }) => {
        await markRecommendationsSeen(db, member.id, body.ids);
        return {};
      });
      router.addRoute(setRecommendationDismissedRoute, async ({ member, params, body }) => {
        await setRecommendationDismissed(db, member.id, params.id, body.is_dismissed);
        return {};
      });
    },
  };
}
