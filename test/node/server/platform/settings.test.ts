import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { parseSettings, settingsSchema } from '../../../../apps/server/src/platform/settings.ts';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://database.example/tracker',
  PUBLIC_URL: 'https://tracker.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'tracker@example.org',
  TMDB_TOKEN: 'test-token',
};

test.each(Object.keys(REQUIRED_SETTINGS))('an empty %s is reported in one line', (name) => {
  expect(() => parseSettings(settingsSchema, { ...REQUIRED_SETTINGS, [name]: '' })).toThrow(
    new RegExp(`^Setting ${name} .*$`),
  );
});

test('a missing setting stops the server with a line that names it', () => {
  const { DATABASE_URL, ...environment } = REQUIRED_SETTINGS;
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'apps/server/main.ts'],
    {
      env: environment,
      encoding: 'utf8',
    },
  );
  expect(status).toBe(1);
  expect(stderr.split('\n')).toContain('Setting DATABASE_URL is required');
});
