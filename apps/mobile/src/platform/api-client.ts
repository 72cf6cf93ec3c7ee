import {
  ApiError,
  buildRoutePath,
  errorReplySchema,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@tracker/core/common';
import { NetworkError, sendHttpRequest } from './http.ts';

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Rejects with an ApiError when the backend refuses, and a NetworkError when it cannot be reached. */
  callRoute<Definition extends Route>(
    route: Definition,
    input: RouteInput<Definition>,
    options?: RequestOptions,
  ): Promise<RouteReply<Definition>>;
}

export interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  /** Sees every refusal, so that an ended session is handled in one place. */
  onApiError?: (error: ApiError) => void;
  onReachabilityChange?: (isReachable: boolean) => void;
}

interface UntypedInput {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { baseUrl, token, onApiError, onReachabilityChange } = clientOptions;

  async function fetchReply(
    route: Route,
    input: UntypedInput,
    options?: RequestOptions,
  ): Promise<unknown> {
    const { status, body } = await sendHttpRequest(baseUrl + buildRoutePath(route, input.params), {
      ...options,
      method: route.method,
      query: input.query,
      body: input.body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    if (status === 200 && typeof body === 'object' && body !== null) return body;
    const error = errorReplySchema.safeParse(body).data?.error;
    if (error) throw new ApiError(error.code, error.message, error.field);
    // A proxy's error page or a captive portal's sign-in page did not come from the backend.
    throw new NetworkError(`Unexpected reply with HTTP status ${status}`);
  }

  return {
    async callRoute(route, input, options) {
      try {
        const reply = await fetchReply(route, input as UntypedInput, options);
        onReachabilityChange?.(true);
        return reply as RouteReply<typeof route>;
      } catch (error) {
        if (error instanceof ApiError) {
          onReachabilityChange?.(true);
          onApiError?.(error);
        } else if (!options?.signal?.aborted) {
          onReachabilityChange?.(false);
        }
        throw error;
      }
    },
  };
}
