import { HOUR_MS } from '@tracker/core/common';
import {
  abortServerSyncRoute,
  completeServerSyncRoute,
  deleteServerLinkRoute,
  listHeldTitlesRoute,
  listServerLinksRoute,
  listTitleHoldingsRoute,
  saveServerLinkRoute,
  startServerSyncRoute,
  uploadServerItemsRoute,
} from '@tracker/core/media-servers';
import type { Router } from '../../platform/http/router.ts';
import { createJobHandler } from '../../platform/jobs.ts';
import type { Feature, Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import type { Catalogue } from '../catalogue/index.ts';
import { listTitleHoldings, readHeldTitles } from './held-titles.ts';
import { deleteServerLink, listServerLinks, saveServerLink } from './links.ts';
import {
  deleteExpiredNameSearches,
  enqueueNameSearches,
  searchItemNames,
  searchItemNamesJob,
} from './name-searches.ts';
import { abortAbandonedSyncs, abortSync, completeSync, stageItems, startSync } from './syncs.ts';

const SYNC_RATE_LIMIT: RateLimit = {
  name: 'server_sync',
  maxRequestCount: 60,
  windowMs: HOUR_MS,
  message: 'Too many syncs. Try again in an hour',
};

function registerLinkRoutes(router: Router, platform: Platform): void {
  router.addRoute(listServerLinksRoute, async ({ member }) => ({
    links: await listServerLinks(platform, member.id),
  }));

  router.addRoute(saveServerLinkRoute, ({ member, params, body }) =>
    saveServerLink(platform, member.id, params.id, body),
  );

  router.addRoute(deleteServerLinkRoute, async ({ member, params }) => {
    await deleteServerLink(platform.db, member.id, params.id);
    return {};
  });
}

function registerSyncRoutes(router: Router, platform: Platform): void {
  router.addRoute(startServerSyncRoute, async ({ member, params }) => {
    await consumeRateLimit(platform, SYNC_RATE_LIMIT, member.id);
    return { sync_number: await startSync(platform, member.id, params.id) };
  });

  router.addRoute(uploadServerItemsRoute, async ({ member, params, body }) => {
    await stageItems(platform, member.id, params, body.items);
    return {};
  });

  router.addRoute(completeServerSyncRoute, ({ member, params, body }) =>
    completeSync(platform, member.id, params, body.item_count),
  );

  router.addRoute(abortServerSyncRoute, async ({ member, params }) => {
    await abortSync(platform.db, member.id, params);
    return {};
  });
}

function registerTitleRoutes(router: Router, platform: Platform, catalogue: Catalogue): void {
  router.addRoute(listHeldTitlesRoute, async ({ member }) => {
    const { titleKeys, hasPendingMatches } = await readHeldTitles(platform.db, member.id);
    // Here and not in the sync, since a title can be cached, and a search can expire, long after it.
    if (hasPendingMatches) await enqueueNameSearches(platform.db, member.id);
    return { title_keys: [...titleKeys], has_pending_matches: hasPendingMatches };
  });

  router.addRoute(listTitleHoldingsRoute, async ({ member, params }) => ({
    holdings: await listTitleHoldings(platform, catalogue, member.id, params.title_key),
  }));
}

/** The backend never contacts a media server. It stores and matches what a device uploads. */
export function createMediaServersFeature(platform: Platform, catalogue: Catalogue): Feature {
  return {
    registerRoutes(router) {
      registerLinkRoutes(router, platform);
      registerSyncRoutes(router, platform);
      registerTitleRoutes(router, platform, catalogue);
    },
    jobHandlers: [
      createJobHandler(searchItemNamesJob, ({ user_id }) =>
        searchItemNames(platform, catalogue, user_id),
      ),
      {
        name: 'clean_up_media_servers',
        schedule: '41 * * * *',
        async run() {
          await deleteExpiredNameSearches(platform);
          await abortAbandonedSyncs(platform);
        },
      },
    ],
  };
}
