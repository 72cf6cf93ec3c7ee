import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { DevSettings } from './settings.ts';

export interface DevAddresses {
  listenHost: string;
  apiUrl: string;
  appUrl: string;
  /** Every origin from which a browser may load the app. */
  appOrigins: string[];
}

const VIRTUAL_INTERFACE_NAME = /^(?:br-|bridge|docker|tun|utun|vboxnet|veth|virbr|vmnet)/i;

function findLanAddress(): string {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new Error('--lan found no IPv4 address. Connect to a network, or set LAN_ADDRESS.');
  }
  return lanInterface.address;
}

export function getDevAddresses(settings: DevSettings, isLan: boolean): DevAddresses {
  const hostName = isLan ? (settings.LAN_ADDRESS ?? findLanAddress()) : 'localhost';
  const appHostNames = [...new Set([hostName, 'localhost', '127.0.0.1'])];
  return {
    listenHost: isLan ? '0.0.0.0' : '127.0.0.1',
    apiUrl: `http://${hostName}:${settings.PORT}`,
    appUrl: `http://${hostName}:${settings.APP_PORT}`,
    appOrigins: appHostNames.map((name) => `http://${name}:${settings.APP_PORT}`),
  };
}

export async function assertPortIsFree(
  host: string,
  port: number,
  settingName: string,
): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or set ${settingName} to a free port.`,
    );
  }
  await once(server.close(), 'close');
}
