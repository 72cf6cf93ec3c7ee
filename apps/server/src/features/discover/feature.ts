import { HOUR_MS, MINUTE_MS } from '@tracker/core/common';
import {
  listPopularFallbackRoute,
  listSuggestionsRoute,
  previewRouletteRoute,
  refreshSuggestionsRoute,
  setSuggestionDismissedRoute,
  spinRouletteRoute,
} from '@tracker/core/discover';
import type { Feature, Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import type { Catalogue } from '../catalogue/index.ts';
import { createFetchOffersHandler } from './roulette/availability.ts';
import { createSpinCleanupHandler, previewRoulette, spinRoulette } from './roulette/spins.ts';
import { createNeighboursHandler } from './suggestions/neighbours.ts';
import { listPopularFallback } from './suggestions/popular-fallback.ts';
import { createRefreshHandler, refreshSuggestions } from './suggestions/refresh.ts';
import { readSuggestions, setSuggestionDismissed } from './suggestions/store.ts';

const REFRESH_LIMIT: RateLimit = {
  name: 'suggestion_refresh',
  maxRequestCount: 15,
  windowMs: MINUTE_MS,
  message: 'Too many refreshes. Try again in a minute',
};

const DISMISSAL_LIMIT: RateLimit = {
  name: 'suggestion_dismissal',
  maxRequestCount: 500,
  windowMs: HOUR_MS,
  message: 'Too many changes. Try again in an hour',
};

export function createDiscoverFeature(platform: Platform, catalogue: Catalogue): Feature {
  const { db } = platform;
  return {
    jobHandlers: [
      createNeighboursHandler(platform),
      createRefreshHandler(platform, catalogue),
      createFetchOffersHandler(platform, catalogue),
      createSpinCleanupHandler(platform),
    ],
    registerRoutes(router) {
      router.addRoute(listSuggestionsRoute, async ({ member }) => {
        const suggestions = await readSuggestions(db, member.id);
        if (suggestions.length > 0) return { suggestions };
        return { suggestions: await refreshSuggestions(platform, catalogue, member) };
      });
      router.addRoute(refreshSuggestionsRoute, async ({ member }) => {
        await consumeRateLimit(platform, REFRESH_LIMIT, member.id);
        return { suggestions: await refreshSuggestions(platform, catalogue, member) };
      });
      router.addRoute(listPopularFallbackRoute, async ({ member }) => ({
        titles: await listPopularFallback(db, catalogue, member.id),
      }));
      router.addRoute(setSuggestionDismissedRoute, async ({ member, params, body }) => {
        await consumeRateLimit(platform, DISMISSAL_LIMIT, member.id);
        await setSuggestionDismissed(db, member.id, params.title_key, body.is_dismissed);
        return {};
      });
      router.addRoute(previewRouletteRoute, ({ member, body }) =>
        previewRoulette(platform, catalogue, member, body),
      );
      router.addRoute(spinRouletteRoute, ({ member, body }) =>
        spinRoulette(platform, catalogue, member, body),
      );
    },
  };
}
