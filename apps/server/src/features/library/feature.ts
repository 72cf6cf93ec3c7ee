import { syncRoute } from '@tracker/core/sync';
import type { Feature, Platform } from '../../platform/platform.ts';
import { createLibraryJobHandlers } from './jobs.ts';
import { createSyncPrefetch, syncLibrary } from './sync.ts';

export function createLibraryFeature(platform: Platform): Feature {
  return {
    registerRoutes(router) {
      router.addRoute(
        syncRoute,
        ({ session, body }) => syncLibrary(platform, session, body),
        createSyncPrefetch,
      );
    },
    jobHandlers: createLibraryJobHandlers(platform),
  };
}
