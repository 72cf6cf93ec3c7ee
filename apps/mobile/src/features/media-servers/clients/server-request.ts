import { delay } from 'es-toolkit';
import type { z } from 'zod';
import { sendHttpRequest, type HttpReply, type HttpRequest } from '../../../platform/http.ts';
import { parseJson } from './json-text.ts';
import { hasErrorReason, MediaServerError, type ServerErrorReason } from './server-error.ts';

const RETRY_DELAY_MS = 500;

// Expo's fetch ignores the `cache` option. In a browser this header would add a CORS preflight.
const NO_STORE_HEADERS: Record<string, string> =
  typeof document === 'undefined' ? { 'Cache-Control': 'no-cache, no-store' } : {};

export type QueryParameters = Record<string, string | number | boolean>;

export interface ServerRequest extends Omit<
  HttpRequest,
  'query' | 'headers' | 'redirect' | 'cache' | 'credentials' | 'responseType'
> {
  headers?: Record<string, string>;
  query?: QueryParameters;
  /** Defaults to `parseJson`. */
  parseBody?: (text: string) => unknown;
}

/** Percent-encodes every reserved character, which ofetch's own query encoding does not. */
export function encodeParameters(parameters: QueryParameters): string {
  return Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

/**
 * Never follows a redirect, which would resend the credential to a host that was not checked.
 * Bypasses the HTTP cache, which would write it to disk and could answer for another server.
 * Refuses cookies, since a phone would keep a sign-in's session cookie outside the keychain.
 */
export async function sendServerRequest(url: string, request: ServerRequest): Promise<HttpReply> {
  const { query, parseBody = parseJson, ...options } = request;
  try {
    const fullUrl = query ? `${url}?${encodeParameters(query)}` : url;
    const { status, body } = await sendHttpRequest(fullUrl, {
      ...options,
      headers: { ...options.headers, ...NO_STORE_HEADERS },
      redirect: 'manual',
      cache: 'no-store',
      credentials: 'omit',
      // PHP panels label their JSON as text/html, so the label is ignored.
      responseType: 'text',
    });
    return { status, body: typeof body === 'string' ? await parseBody(body) : undefined };
  } catch {
    throw new MediaServerError('unreachable');
  }
}

function getErrorReason(status: number): ServerErrorReason {
  // A browser reports an unfollowed redirect as status 0.
  if (status < 400) return 'redirected';
  // Plex answers 498 to an expired JWT.
  if (status === 401 || status === 498) return 'unauthorized';
  if (status === 403) return 'forbidden';
  if (status === 429) return 'rate_limited';
  return status >= 500 ? 'unavailable' : 'unexpected_reply';
}

export function parseReply<Body>({ status, body }: HttpReply, schema: z.ZodType<Body>): Body {
  if (status < 200 || status >= 300) throw new MediaServerError(getErrorReason(status));
  const result = schema.safeParse(body);
  if (!result.success) throw new MediaServerError('unexpected_reply');
  return result.data;
}

export async function fetchJson<Body>(
  url: string,
  schema: z.ZodType<Body>,
  request: ServerRequest,
): Promise<Body> {
  return parseReply(await sendServerRequest(url, request), schema);
}

/** Repeats a read once after a 5xx reply. Never use it to sign in: failures can lock an account. */
export async function retryWhenUnavailable<Result>(read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (!hasErrorReason(error, 'unavailable')) throw error;
    await delay(RETRY_DELAY_MS);
    return read();
  }
}
