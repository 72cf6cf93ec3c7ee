import { ofetch, type FetchOptions, type ResponseType } from 'ofetch';

const DEFAULT_TIMEOUT_MS = 10_000;

/** No usable reply arrived. The message never holds the URL, which can contain a credential. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export interface HttpRequest extends Pick<
  FetchOptions,
  'method' | 'headers' | 'query' | 'body' | 'redirect' | 'cache' | 'credentials' | 'responseType'
> {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface HttpReply {
  status: number;
  /** Parsed JSON, or text when the reply is not JSON or `responseType` is `text`. */
  body: unknown;
}

/** One attempt. Resolves for every HTTP status, and rejects only with a NetworkError. */
export async function sendHttpRequest(url: string, request: HttpRequest = {}): Promise<HttpReply> {
  const { signal, timeoutMs = DEFAULT_TIMEOUT_MS, ...fetchOptions } = request;
  // ofetch ignores its own timeout when given a signal, so one controller serves both.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const response = await ofetch.raw<unknown, ResponseType>(url, {
      ...fetchOptions,
      signal: controller.signal,
      retry: false,
      ignoreResponseError: true,
    });
    // On Android, a request that is aborted during its body resolves with the part received.
    if (controller.signal.aborted) throw new NetworkError('The body is incomplete');
    return { status: response.status, body: response._data };
  } catch {
    if (signal?.aborted) throw new NetworkError('The request was cancelled');
    if (controller.signal.aborted) throw new NetworkError(`No reply within ${timeoutMs} ms`);
    throw new NetworkError('The connection failed');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
