import type { FastifyInstance } from 'fastify';
import { createAccountFeature, createTokenAuthenticator } from './features/account/index.ts';
import { createCalendarFeature } from './features/calendar/index.ts';
import {
  createCatalogue,
  createCatalogueFeature,
  type CatalogueProvider,
} from './features/catalogue/index.ts';
import { createDiscoverFeature, findSuggestedTitleKeys } from './features/discover/index.ts';
import { createFriendsFeature } from './features/friends/index.ts';
import { createLibraryFeature, findTrackedTitleKeys } from './features/library/index.ts';
import { createListsFeature } from './features/lists/index.ts';
import { createMediaServersFeature } from './features/media-servers/index.ts';
import { createNotificationsFeature, type PushSender } from './features/notifications/index.ts';
import {
  createRecommendationsFeature,
  findRecommendedTitleKeys,
} from './features/recommendations/index.ts';
import { createTransferFeature } from './features/transfer/index.ts';
import { serveAppLinkFiles, type PhoneAppIdentity } from './platform/http/app-links.ts';
import { registerHealthRoute } from './platform/http/health.ts';
import { createHttpApp } from './platform/http/http-app.ts';
import { createRouter } from './platform/http/router.ts';
import { serveWebApp } from './platform/http/web-app.ts';
import { createFailedJobCleanupHandler, type JobHandler } from './platform/jobs.ts';
import type { Mailer } from './platform/mailer.ts';
import type { Feature, Platform } from './platform/platform.ts';
import { createRateLimitCleanupHandler } from './platform/rate-limit.ts';

/** An entry point builds these: real adapters in production, stand-ins in development. */
export interface ServerParts {
  platform: Platform;
  mailer: Mailer;
  catalogueProvider: CatalogueProvider;
  pushSender: PushSender;
  publicUrl: string;
  operatorEmail: string;
  trustedProxies?: string[];
  phoneAppIdentity?: PhoneAppIdentity;
  webDirectory?: string;
}

function createFeatures(parts: ServerParts): Feature[] {
  const { platform } = parts;
  const catalogue = createCatalogue(platform, parts.catalogueProvider);
  return [
    createAccountFeature(platform, parts),
    createCatalogueFeature(platform, catalogue, [
      findTrackedTitleKeys,
      findRecommendedTitleKeys,
      findSuggestedTitleKeys,
    ]),
    createLibraryFeature(platform),
    createListsFeature(platform),
    createCalendarFeature(platform, catalogue, parts.publicUrl),
    createFriendsFeature(platform, parts),
    createRecommendationsFeature(platform, catalogue),
    createNotificationsFeature(platform, catalogue, parts.pushSender),
    createMediaServersFeature(platform, catalogue),
    createDiscoverFeature(platform, catalogue),
    createTransferFeature(platform, catalogue),
  ];
}

function registerRoutes(app: FastifyInstance, platform: Platform, features: Feature[]): void {
  const router = createRouter(app, createTokenAuthenticator(platform));
  registerHealthRoute(router, platform.db);
  for (const feature of features) feature.registerRoutes(router);
}

/** The returned server is not listening yet. */
export async function createServer(parts: ServerParts): Promise<FastifyInstance> {
  const { platform } = parts;
  const app = await createHttpApp(platform.logger, parts.trustedProxies);
  registerRoutes(app, platform, createFeatures(parts));
  if (parts.phoneAppIdentity) serveAppLinkFiles(app, parts.phoneAppIdentity);
  if (parts.webDirectory) await serveWebApp(app, parts.webDirectory);
  return app;
}

/** Answers only the health check, for a process that runs nothing but jobs. */
export async function createHealthServer(platform: Platform): Promise<FastifyInstance> {
  const app = await createHttpApp(platform.logger);
  registerRoutes(app, platform, []);
  return app;
}

export function createJobHandlers(parts: ServerParts): JobHandler[] {
  const { platform } = parts;
  return [
    createRateLimitCleanupHandler(platform),
    createFailedJobCleanupHandler(platform.db, platform.getNow),
    ...createFeatures(parts).flatMap((feature) => feature.jobHandlers),
  ];
}
