import cors from '@fastify/cors';
import { createJobHandlers, createServer } from '../apps/server/src/create-server.ts';
import {
  createCatalogue,
  createHttpCatalogueProvider,
} from '../apps/server/src/features/catalogue/index.ts';
import { createDatabase, createPool } from '../apps/server/src/platform/database/connection.ts';
import { migrateDatabase } from '../apps/server/src/platform/database/migrate.ts';
import { createLogger } from '../apps/server/src/platform/logger.ts';
import { startWorker } from '../apps/server/src/platform/worker/worker.ts';
import type { DemoContext } from './demo/context.ts';
import { createDemoContext, seedDemo } from './demo/index.ts';
import { createMailbox } from './mailbox.ts';
import type { DevAddresses } from './network.ts';
import { createLocalPushSender } from './push-sender.ts';
import { loadSampleCatalogue } from './sample-catalogue/index.ts';
import { registerLogoRoutes } from './sample-catalogue/logo-routes.ts';
import { createSampleProvider } from './sample-catalogue/provider.ts';
import type { DevSettings } from './settings.ts';

const CORS_METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];

export interface DevServer {
  demoContext: DemoContext;
  seedDemo(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * The real server and job worker, with a local mailbox and, without a token, sample titles.
 * It serves the web build in `webDirectory`, or else redirects browsers to Metro.
 */
export async function startDevServer(
  settings: DevSettings,
  addresses: DevAddresses,
  databaseUrl: string,
  webDirectory?: string,
): Promise<DevServer> {
  const logger = createLogger('warn');
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  const platform = { db: createDatabase(pool), logger, getNow: Date.now };

  const { TMDB_TOKEN, OPERATOR_EMAIL } = settings;
  const sampleCatalogue = loadSampleCatalogue();
  const catalogueProvider = TMDB_TOKEN
    ? createHttpCatalogueProvider(platform.db, { ...settings, TMDB_TOKEN }, OPERATOR_EMAIL)
    : createSampleProvider(sampleCatalogue);
  const mailbox = createMailbox();

  const parts = {
    platform,
    mailer: mailbox.mailer,
    catalogueProvider,
    pushSender: createLocalPushSender(),
    publicUrl: addresses.apiUrl,
    operatorEmail: OPERATOR_EMAIL,
    webDirectory,
  };
  const app = await createServer(parts);
  if (!webDirectory) {
    // Metro serves the app from another origin. In production the server serves both.
    await app.register(cors, { origin: addresses.appOrigins, methods: CORS_METHODS });
    app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect(addresses.appUrl));
  }
  mailbox.registerRoute(app);
  registerLogoRoutes(app, sampleCatalogue.platforms);

  await app.listen({ host: addresses.listenHost, port: settings.PORT });
  const worker = startWorker(pool, createJobHandlers(parts), logger);
  const catalogue = createCatalogue(platform, catalogueProvider);
  const demoContext = createDemoContext(platform, catalogue, `http://127.0.0.1:${settings.PORT}`);

  return {
    demoContext,
    seedDemo: () => seedDemo(demoContext),
    async stop() {
      await Promise.all([app.close(), worker.stop()]);
      await pool.end();
    },
  };
}
