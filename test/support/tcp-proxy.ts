import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';
import pg from 'pg';

/** `reset` closes each connection at once. `hang` accepts it and never answers. */
export type ProxyMode = 'forward' | 'reset' | 'hang';

/** A loopback proxy that fails only its own connections, and leaves `target` running. */
export async function startTcpProxy(target: NetConnectOpts) {
  const clients = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  const server = createServer({ noDelay: true }, (client) => {
    clients.add(client);
    client.on('error', noop).on('close', () => clients.delete(client));
    if (mode === 'forward') pipeline(client, connect(target).setNoDelay(), client, noop);
    if (mode === 'reset') client.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Also closes every open connection. */
  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    for (const client of clients) client.destroy();
  }

  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    setMode,
    async stop() {
      setMode('reset');
      await once(server.close(), 'close');
    },
  };
}

export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const isUnixSocket = host.startsWith('/');
  const proxy = await startTcpProxy(
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.host = proxy.host;
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  return { ...proxy, url: url.href };
}
