import {
  createCalendarFeedRoute,
  getCalendarFeedRoute,
  getCalendarFeedStatusRoute,
  listRegionalDatesRoute,
  revokeCalendarFeedRoute,
} from '@tracker/core/calendar';
import { buildRoutePath, HOUR_MS } from '@tracker/core/common';
import type { Feature, Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import type { Catalogue } from '../catalogue/index.ts';
import { readFeedEvents } from './feed-events.ts';
import {
  createFeedToken,
  deleteFeedToken,
  readFeedCreationTime,
  requireFeedOwner,
} from './feed-tokens.ts';
import { formatICalendar } from './icalendar.ts';
import { fetchMissingRegionalDates, readRegionalDates } from './regional-dates.ts';

const FEED_RATE_LIMIT: RateLimit = {
  name: 'calendar_feed',
  maxRequestCount: 120,
  windowMs: HOUR_MS,
  message: 'This calendar was requested too often. Try again in an hour.',
};

export function createCalendarFeature(
  platform: Platform,
  catalogue: Catalogue,
  publicUrl: string,
): Feature {
  const { db, getNow } = platform;
  return {
    registerRoutes(router) {
      router.addRoute(listRegionalDatesRoute, async ({ member }) => {
        await fetchMissingRegionalDates(platform, catalogue, member.id);
        return { regional_dates: await readRegionalDates(db, member.id) };
      });
      router.addRoute(getCalendarFeedStatusRoute, async ({ member }) => ({
        created_at: await readFeedCreationTime(db, member.id),
      }));
      router.addRoute(createCalendarFeedRoute, async ({ member }) => {
        const now = getNow();
        const token = await createFeedToken(db, member.id, now);
        return {
          url: publicUrl + buildRoutePath(getCalendarFeedRoute, { token }),
          created_at: now,
        };
      });
      router.addRoute(revokeCalendarFeedRoute, async ({ member }) => {
        await deleteFeedToken(db, member.id);
        return {};
      });
      router.addRoute(getCalendarFeedRoute, async ({ params }) => {
        const owner = await requireFeedOwner(db, params.token);
        await consumeRateLimit(platform, FEED_RATE_LIMIT, owner.id);
        const events = await readFeedEvents(platform, catalogue, owner);
        return formatICalendar(events, publicUrl, getNow());
      });
    },
    jobHandlers: [],
  };
}
