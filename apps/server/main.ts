import { fileURLToPath } from 'node:url';
import { createServer } from './src/create-server.ts';
import { createDatabase, createPool } from './src/platform/database/connection.ts';
import { migrateDatabase } from './src/platform/database/migrate.ts';
import { startWorker } from './src/platform/jobs.ts';
import { createLogger } from './src/platform/logger.ts';
import { parseSettings, settingsSchema, type Settings } from './src/platform/settings.ts';
import { createProductionParts } from './src/production-parts.ts';

// Relative to the bundle, apps/server/dist/main.js.
const WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));

function readSettingsOrExit(): Settings {
  try {
    return parseSettings(settingsSchema, process.env);
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}

const settings = readSettingsOrExit();
const logger = createLogger();
const pool = createPool(settings.DATABASE_URL, logger);
await migrateDatabase(pool, logger);

const platform = { db: createDatabase(pool), logger, getNow: Date.now };
const { app, jobHandlers } = await createServer({
  ...createProductionParts(settings, platform),
  webDirectory: WEB_DIRECTORY,
});
const worker = await startWorker(pool, jobHandlers, logger);
await app.listen({ host: settings.HOST, port: settings.PORT });

async function stopServer(): Promise<void> {
  await Promise.all([app.close(), worker.stop()]);
  await pool.end();
}

process.once('SIGINT', () => void stopServer());
process.once('SIGTERM', () => void stopServer());
