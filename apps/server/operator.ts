import { OperatorInputError, runOperatorCommand } from './src/features/friends/index.ts';
import { createDatabase, createPool } from './src/platform/database/connection.ts';
import { createLogger } from './src/platform/logger.ts';
import { parseSettings, settingsSchema } from './src/platform/settings.ts';

const settings = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
const logger = createLogger('error');
const pool = createPool(settings.DATABASE_URL, logger);

try {
  const platform = { db: createDatabase(pool), logger, getNow: Date.now };
  console.log(await runOperatorCommand(platform, process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof OperatorInputError ? error.message : error);
  process.exitCode = 1;
} finally {
  await pool.end();
}
