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

type RequestHandler = (request: LocalRequest) => LocalReply | Promise<LocalReply>;

interface Interceptor {
  match: RequestFilter['match'];
  remainingCount: number;
  handleRequest: RequestHandler;
  remove(): void;
}

function isIntercepted(request: LocalRequest, { match, remainingCount }: Interceptor) {
  if (remainingCount === 0) return false;
  return match instanceof RegExp ? match.test(request.path) : (match?.(request) ?? true);
}

function sendReply(response: ServerResponse, { status = 200, headers, body = '' }: LocalReply) {
  const isText = typeof body === 'string';
  const contentType = isText ? 'text/html; charset=utf-8' : 'application/json; charset=utf-8';
  response.writeHead(status, { 'content-type': contentType, ...headers });
  response.end(isText ? body : JSON.stringify(body));
}

/** An HTTP server on loopback, with a request log and fault injection. */
export async function startLocalServer(handleRequest: RequestHandler) {
  const requests: LocalRequest[] = [];
  const interceptors = new Set<Interceptor>();

  function getReply(request: LocalRequest) {
    const interceptor = [...interceptors].find((candidate) => isIntercepted(request, candidate));
    if (!interceptor) return handleRequest(request);
    interceptor.remainingCount -= 1;
    return interceptor.handleRequest(request);
  }

  function addInterceptor(handler: RequestHandler, filter: RequestFilter, onRemove?: () => void) {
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
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    /** Answers with `reply`, or with that HTTP status, until the returned function is called. */
    failRequests(reply: number | LocalReply = 503, filter: RequestFilter = {}) {
      return addInterceptor(() => (typeof reply === 'number' ? { status: reply } : reply), filter);
    },
    /** Leaves requests pending until the returned function is called, then answers them normally. */
    holdRequests(filter: RequestFilter = {}) {
      const controller = new AbortController();
      const release = once(controller.signal, 'abort');
      const handler: RequestHandler = (request) => release.then(() => handleRequest(request));
      return addInterceptor(handler, filter, () => controller.abort());
    },
    /** Removes every fault and clears the request log. */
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

export type LocalServer = Awaited<ReturnType<typeof startLocalServer>>;
