import type { Feature, Platform } from '../../platform/platform.ts';
import type { Catalogue } from './catalogue.ts';
import { createCleanupHandler, createFetchDetailsHandler, type UsedTitleFinder } from './jobs.ts';
import { registerCatalogueRoutes } from './routes.ts';

/** `usedTitleFinders` come from the features that import this one, which avoids an import cycle. */
export function createCatalogueFeature(
  platform: Platform,
  catalogue: Catalogue,
  usedTitleFinders: UsedTitleFinder[],
): Feature {
  return {
    registerRoutes: (router) => registerCatalogueRoutes(router, platform, catalogue),
    jobHandlers: [
      createFetchDetailsHandler(platform, catalogue),
      createCleanupHandler(platform, catalogue, usedTitleFinders),
    ],
  };
}
