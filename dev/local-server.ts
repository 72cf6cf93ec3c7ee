import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface LocalRequest {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  headers: IncomingHttpHeaders;
  body: string;
  /** Milliseconds since the epoch. */
  receivedAt: number;
}

export interface LocalReply {
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent as HTML, and any other value as JSON. */
  body?: unknown;
}

export interface RequestFilter {
  /** A pattern for the path, or a predicate. By default every request matches. */
  match?: RegExp | ((request: LocalRequest) => boolean);
  /** How many requests are affected. Unlimited by default. */
  count?: number;
}

export interface LocalServerOptions {
  /** An address of this machine. Defaults to loopback. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Answers CORS preflights, for a server that the web build calls directly. */
  isCorsEnabled?: boolean;
}

export interface LocalServer {
  url: string;
  requests: LocalRequest[];
  /** Answers with `reply`, or with that HTTP status, until the returned function is called. */
  failRequests(reply?: number | LocalReply, filter?: RequestFilter): () => void;
  /** Leaves requests pending until the returned function is called, then answers them normally. */
  holdRequests(filter?: RequestFilter): () => void;
  /** Removes every fault and clears the request log. */
  reset(): void;
  stop(): Promise<void>;
}

type RequestHandler = (request: LocalRequest) => LocalReply | Promise<LocalReply>;

interface Interceptor {
  match: RequestFilter['match'];
  remainingCount: number;
  handleRequest: RequestHandler;
  remove(): void;
}

function isIntercepted(request: LocalRequest, { match, remainingCount }: Interceptor): boolean {
  if (remainingCount === 0) return false;
  return match instanceof RegExp ? match.test(request.path) : (match?.(request) ?? true);
}

function sendReply(
  response: ServerResponse,
  { status = 200, headers, body = '' }: LocalReply,
): void {
  const isText = typeof body === 'string';
  const contentType = isText ? 'text/html; charset=utf-8' : 'application/json; charset=utf-8';
  response.writeHead(status, { 'content-type': contentType, ...headers });
  response.end(isText ? body : JSON.stringify(body));
}

/** An HTTP server on this machine, with a request log and fault injection. */
export async function startLocalServer(
  handleRequest: RequestHandler,
  { host = '127.0.0.1', port = 0, isCorsEnabled = false }: LocalServerOptions = {},
): Promise<LocalServer> {
  const requests: LocalRequest[] = [];
  const interceptors = new Set<Interceptor>();

  function getReply(request: LocalRequest): LocalReply | Promise<LocalReply> {
    const interceptor = [...interceptors].find((candidate) => isIntercepted(request, candidate));
    if (!interceptor) return handleRequest(request);
    interceptor.remainingCount -= 1;
    return interceptor.handleRequest(request);
  }

  function addInterceptor(
    handler: RequestHandler,
    filter: RequestFilter,
    onRemove?: () => void,
  ): () => void {
    const interceptor: Interceptor = {
      match: filter.match,
      remainingCount: filter.count ?? Infinity,
      handleRequest: handler,
      remove() {
        interceptors.delete(interceptor);
        onRemove?.();
      },
    };
    interceptors.add(interceptor);
    return interceptor.remove;
  }

  const server = createServer(async (message, response) => {
    if (isCorsEnabled) {
      response.setHeader('access-control-allow-origin', '*');
      response.setHeader('access-control-allow-headers', '*, authorization');
      if (message.method === 'OPTIONS') return sendReply(response, { status: 204 });
    }
    try {
      const url = new URL(`http://127.0.0.1${message.url}`);
      const request: LocalRequest = {
        method: message.method ?? 'GET',
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        headers: message.headers,
        receivedAt: Date.now(),
        body: await text(message),
      };
      requests.push(request);
      sendReply(response, await getReply(request));
    } catch (error) {
      sendReply(response, { status: 500, body: String(error) });
    }
  });
  // Closing an idle connection races with a client that reuses it.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    requests,
    failRequests(reply = 503, filter = {}) {
      return addInterceptor(() => (typeof reply === 'number' ? { status: reply } : reply), filter);
    },
    holdRequests(filter = {}) {
      const controller = new AbortController();
      const release = once(controller.signal, 'abort');
      const handler: RequestHandler = (request) => release.then(() => handleRequest(request));
      return addInterceptor(handler, filter, () => controller.abort());
    },
    reset() {
      for (const interceptor of interceptors) interceptor.remove();
      requests.length = 0;
    },
    async stop() {
      const closing = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closing;
    },
  };
}
