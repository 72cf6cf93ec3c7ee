import { expect, onTestFinished, test } from 'vitest';
import { startLocalServer } from '../../../dev/local-server.ts';
import { assertPortIsFree, getDevAddresses } from '../../../dev/network.ts';
import { devSettingsSchema } from '../../../dev/settings.ts';

const settings = devSettingsSchema.parse({ LAN_ADDRESS: '192.168.1.20' });

test('listens on loopback without --lan', () => {
  expect(getDevAddresses(settings, false)).toMatchObject({
    listenHost: '127.0.0.1',
    apiUrl: 'http://localhost:3000',
  });
});

test('with --lan the app calls the API at the LAN address', () => {
  expect(getDevAddresses(settings, true)).toMatchObject({
    listenHost: '0.0.0.0',
    apiUrl: 'http://192.168.1.20:3000',
  });
});

test('a busy port is reported with the setting that changes it', async () => {
  const server = await startLocalServer(() => ({}));
  onTestFinished(server.stop);
  const port = Number(new URL(server.url).port);
  await expect(assertPortIsFree('127.0.0.1', port, 'APP_PORT')).rejects.toThrow(
    `Port ${port} is in use. Stop the program that uses it, or set APP_PORT to a free port.`,
  );
});
