import { test as baseTest } from 'vitest';
import { OFFLINE, openDevice } from '../../../support/sync-device.ts';
import { startTestServer } from '../../../support/test-server.ts';

/** Gives each test a new member, whose phone and tablet are offline. */
export const test = baseTest
  .extend('server', { scope: 'file' }, async ({}, { onCleanup }) => {
    const server = await startTestServer();
    onCleanup(server.stop);
    return server;
  })
  .extend('member', ({ server }) => server.createMember())
  .extend('phone', ({ member }) => openDevice(member, { network: OFFLINE }))
  .extend('tablet', ({ member }) => openDevice(member, { network: OFFLINE }))
  .extend('syncBothDevices', ({ phone, tablet }) => async () => {
    for (const device of [phone, tablet, phone]) await device.reconnect();
  });
