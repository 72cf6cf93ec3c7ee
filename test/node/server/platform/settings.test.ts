import { expect, test } from 'vitest';
import { parseSettings, settingsSchema } from '../../../../apps/server/src/platform/settings.ts';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://database.example/tracker',
  PUBLIC_URL: 'https://tracker.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'tracker@example.org',
  TMDB_TOKEN: 'test-token',
};

function parseWithSetting(name: string, value: string) {
  return parseSettings(settingsSchema, { ...REQUIRED_SETTINGS, [name]: value });
}

test.each([
  ...Object.keys(REQUIRED_SETTINGS).map((name) => [name, '']),
  ['DATABASE_URL', 'tracker'],
  ['PORT', '70000'],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'https://tracker.example/app'],
  ['MAIL_FROM', 'Tracker'],
  ['SERVER_ROLE', 'jobs'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', '127.0.0.1,proxy.example'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('%s="%s" is reported in one line', (name, value) => {
  expect(() => parseWithSetting(name, value)).toThrow(new RegExp(`^Setting ${name} .*$`));
});

test('TRUST_PROXY takes addresses and ranges', () => {
  const settings = parseWithSetting('TRUST_PROXY', '127.0.0.1, ::1,10.0.0.0/8');
  expect(settings.TRUST_PROXY).toEqual(['127.0.0.1', '::1', '10.0.0.0/8']);
});
