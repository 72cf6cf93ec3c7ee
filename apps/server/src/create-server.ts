import type { FastifyInstance } from 'fastify';
import { authenticateToken, createAccountFeature } from './features/account/index.ts';
import {
  createCatalogue,
  createCatalogueFeature,
  type CatalogueProvider,
} from './features/catalogue/index.ts';
import { createDiscoverFeature, findSuggestedTitleKeys } from './features/discover/index.ts';
import { createFriendsFeature } from './features/friends/index.ts';
import { createLibraryFeature, findTrackedTitleKeys } from './features/library/index.ts';
import { createMediaServersFeature } from './features/media-servers/index.ts';
import { createNotificationsFeature, type PushSender } from './features/notifications/index.ts';
import {
  createRecommendationsFeature,
  findRecommendedTitleKeys,
} from './features/recommendations/index.ts';
import { createTransferFeature } from './features/transfer/index.ts';
import { registerHealthRoute } from './platform/http/health.ts';
import { createHttpApp } from './platform/http/http-app.ts';
import { createRouter } from './platform/http/router.ts';
import { serveWebApp } from './platform/http/web-app.ts';
import type { JobHandler } from './platform/jobs.ts';
import type { Mailer } from './platform/mailer.ts';
import type { Feature, Platform } from './platform/platform.ts';
import { createRateLimitCleanupJob } from './platform/rate-limit.ts';

/** An entry point builds these: real adapters in production, stand-ins in development. */
export interface ServerParts {
  platform: Platform;
  mailer: Mailer;
  catalogueProvider: CatalogueProvider;
  pushSender: PushSender;
  publicUrl: string;
  operatorEmail: string;
  trustProxy?: string;
  webDirectory?: string;
}

export interface Server {
  /** Not listening yet. */
  app: FastifyInstance;
  jobHandlers: JobHandler[];
}

export async function createServer(parts: ServerParts): Promise<Server> {
  const { platform } = parts;
  const catalogue = createCatalogue(platform, parts.catalogueProvider);
  const features: Feature[] = [
    createAccountFeature(platform, parts),
    createCatalogueFeature(platform, catalogue, [
      findTrackedTitleKeys,
      findRecommendedTitleKeys,
      findSuggestedTitleKeys,
    ]),
    createLibraryFeature(platform),
    createFriendsFeature(platform, parts),
    createRecommendationsFeature(platform, catalogue),
    createNotificationsFeature(platform, catalogue, parts.pushSender),
    createMediaServersFeature(platform, catalogue),
    createDiscoverFeature(platform, catalogue),
    createTransferFeature(platform, catalogue),
  ];

  const app = await createHttpApp(platform.logger, parts.trustProxy);
  const router = createRouter(app, (token) => authenticateToken(platform, token));
  registerHealthRoute(router, platform.db);
  for (const feature of features) feature.registerRoutes(router);
  if (parts.webDirectory) await serveWebApp(app, parts.webDirectory);

  const featureJobHandlers = features.flatMap((feature) => feature.jobHandlers);
  return { app, jobHandlers: [createRateLimitCleanupJob(platform), ...featureJobHandlers] };
}
