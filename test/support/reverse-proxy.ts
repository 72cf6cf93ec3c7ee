import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';

/** Sends requests to `upstreamUrls` in turn. It never retries, so clients see every failure. */
export async function startReverseProxy(upstreamUrls: string[]) {
  let requestCount = 0;

  const server = createServer((request, response) => {
    const upstreamUrl = upstreamUrls[requestCount++ % upstreamUrls.length];
    const clientAddresses = [request.headers['x-forwarded-for'], request.socket.remoteAddress];
    const upstreamRequest = sendRequest(upstreamUrl, {
      method: request.method,
      path: request.url,
      headers: {
        ...request.headers,
        'x-forwarded-for': clientAddresses.filter(Boolean).join(', '),
      },
    });
    upstreamRequest.on('response', (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
      pipeline(upstreamResponse, response, noop);
    });
    upstreamRequest.on('error', () => {
      if (response.headersSent) response.destroy();
      else response.writeHead(502).end('Bad gateway');
    });
    request.pipe(upstreamRequest);
  });
  // Closing an idle connection races with a client that reuses it.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
