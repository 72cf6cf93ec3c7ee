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
  seedDemo(): Promise<void>;
  stop(): Promise<void>;
}

/** The real server and job worker, with a local mailbox and, without a token, sample titles. */
export async function startDevServer(
  settings: DevSettings,
  addresses: DevAddresses,
  databaseUrl: string,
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
  };
  const app = await createServer(parts);
  // Metro serves the app from another origin. In production the server serves both.
  await app.register(cors, { origin: addresses.appOrigins, methods: CORS_METHODS });
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect(addresses.appUrl));
  mailbox.registerRoute(app);
  registerLogoRoutes(app, sampleCatalogue.platforms);

  await app.listen({ host: addresses.listenHost, port: settings.PORT });
  const worker = startWorker(pool, createJobHandlers(parts), logger);

  return {
    seedDemo() {
      const catalogue = createCatalogue(platform, catalogueProvider);
      return seedDemo(createDemoContext(platform, catalogue, `http://127.0.0.1:${settings.PORT}`));
    },
    async stop() {
      await Promise.all([app.close(), worker.stop()]);
      await pool.end();
    },
  };
}
