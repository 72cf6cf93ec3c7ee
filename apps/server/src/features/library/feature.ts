import { syncRoute } from '@tracker/core/sync';
import type { Feature, Platform } from '../../platform/platform.ts';
import { createLibraryJobHandlers } from './jobs.ts';
import { syncLibrary } from './sync.ts';

export function createLibraryFeature(platform: Platform): Feature {
  return {
    registerRoutes(router) {
      router.addRoute(syncRoute, ({ member, body }) => syncLibrary(platform, member.id, body));
    },
    jobHandlers: createLibraryJobHandlers(platform),
  };
}
