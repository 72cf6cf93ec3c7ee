import { fileURLToPath } from 'node:url';
import { createDatabase, createPool } from '../../apps/server/src/platform/database/connection.ts';
import { createLogger } from '../../apps/server/src/platform/logger.ts';
import { createTestMember } from './members.ts';
import { startOutsideServices } from './outside-services.ts';
import { startReverseProxy } from './reverse-proxy.ts';
import { startServerProcess } from './server-process.ts';
import { startDatabaseProxy, startTcpProxy } from './tcp-proxy.ts';

/** Holds an index.html, so a server that is tested only through its API needs no web build. */
export const WEB_TEMPLATE_DIRECTORY = fileURLToPath(
  new URL('../../apps/mobile/public', import.meta.url),
);

/**
 * Starts one built server per item of `serverSettings`, all at once on an empty database, behind
 * one address. They reach PostgreSQL and SMTP through proxies that can inject faults.
 */
export async function startCluster(serverSettings: Record<string, string>[]) {
  const outside = await startOutsideServices();
  const databaseProxy = await startDatabaseProxy(outside.database.url);
  const smtpPort = Number(new URL(outside.smtp.url).port);
  const smtpProxy = await startTcpProxy({ host: '127.0.0.1', port: smtpPort });
  const environment = {
    ...outside.environment,
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: `smtp://${smtpProxy.host}`,
    TRUST_PROXY: '127.0.0.1',
    WEB_DIRECTORY: WEB_TEMPLATE_DIRECTORY,
  };
  const servers = await Promise.all(
    serverSettings.map((settings) => startServerProcess({ ...environment, ...settings })),
  );
  const reverseProxy = await startReverseProxy(servers.map(({ url }) => url));

  const logger = createLogger('error');
  const pool = createPool(outside.database.url, logger);
  const platform = { db: createDatabase(pool), logger, getNow: Date.now };

  return {
    ...outside,
    url: reverseProxy.url,
    db: platform.db,
    environment,
    servers,
    databaseProxy,
    smtpProxy,
    createMember: (baseUrl = reverseProxy.url) => createTestMember(platform, baseUrl),
    /** Starts a new process on the port of a stopped one. */
    async replaceServer(index: number) {
      const { port } = new URL(servers[index].url);
      servers[index] = await startServerProcess({
        ...environment,
        ...serverSettings[index],
        PORT: port,
      });
    },
    async stop() {
      await reverseProxy.stop();
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([databaseProxy.stop(), smtpProxy.stop(), pool.end()]);
      await outside.stop();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
