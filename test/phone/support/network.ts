import {
  ApiError,
  HTTP_STATUS_BY_ERROR_CODE,
  type Route,
  type RouteReply,
} from '@tracker/core/common';
import { getResponse, HttpHandler, HttpResponse, type RequestHandler } from 'msw';
import type { z } from 'zod';

export const API_URL = 'https://tracker.example';

export interface NativeRequestInit {
  method: string;
  headers: [string, string][];
  credentials: RequestCredentials;
  redirect: RequestRedirect;
}

export const network = {
  isConnected: true,
  handlers: [] as RequestHandler[],
  /** Requests without a handler, and schema violations. Any entry fails the test. */
  contractErrors: [] as string[],
};

export function resetNetwork() {
  Object.assign(network, { isConnected: true, handlers: [], contractErrors: [] });
}

/** A later handler takes precedence over an earlier one. */
export function addHandlers(...handlers: RequestHandler[]) {
  network.handlers.unshift(...handlers);
}

export async function dispatchRequest(
  url: string,
  init: NativeRequestInit,
  body: Uint8Array<ArrayBuffer> | null,
) {
  if (!network.isConnected) throw new Error('The Internet connection appears to be offline');
  const response = await getResponse(network.handlers, new Request(url, { ...init, body }));
  if (response) return response;
  network.contractErrors.push(`${init.method} ${url} has no handler in test/phone/support`);
  return new Response(null, { status: 501 });
}

type ParsedInput<Definition extends Route> = {
  [Part in 'params' | 'query' | 'body']: z.output<Definition[Part]>;
};

/** Validates the request and the reply with the schemas of `route`, as the server does. */
export function handleRoute<Definition extends Route>(
  route: Definition,
  getReply: (input: ParsedInput<Definition>) => RouteReply<Definition>,
) {
  return new HttpHandler(route.method, API_URL + route.path, async ({ request, params }) => {
    try {
      if (route.access !== 'public' && !request.headers.has('Authorization')) {
        throw new Error('The Authorization header is missing');
      }
      const input = {
        params: route.params?.parse({ ...params }),
        query: route.query?.parse(Object.fromEntries(new URL(request.url).searchParams)),
        body: route.body?.parse(JSON.parse(await request.text())),
      };
      const reply = route.reply.parse(getReply(input as ParsedInput<Definition>));
      return HttpResponse.json(reply as object);
    } catch (error) {
      if (error instanceof ApiError) {
        const { code, message, field } = error;
        const status = HTTP_STATUS_BY_ERROR_CODE[code];
        return HttpResponse.json({ error: { code, message, field } }, { status });
      }
      network.contractErrors.push(`${route.method} ${route.path}: ${String(error)}`);
      return new HttpResponse(null, { status: 500 });
    }
  });
}
