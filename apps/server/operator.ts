import { OperatorInputError, runOperatorCommand } from './src/features/friends/index.ts';
import { createDatabase, createPool } from './src/platform/database/connection.ts';
import { createLogger } from './src/platform/logger.ts';
import { describeError } from './src/platform/redaction.ts';
import { parseSettings, settingsSchema } from './src/platform/settings.ts';

async function runCommand(commandLine: string[]): Promise<string> {
  const settings = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const logger = createLogger('error');
  const pool = createPool(settings.DATABASE_URL, logger);
  const platform = { db: createDatabase(pool), logger, getNow: Date.now };
  return runOperatorCommand(platform, commandLine).finally(() => pool.end());
}

try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof OperatorInputError ? error.message : describeError(error));
  process.exitCode = 1;
}
