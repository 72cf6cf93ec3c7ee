import { setTimeout as sleep } from 'node:timers/promises';
import { ofetch } from 'ofetch';
import type { z } from 'zod';
import type { RequestPriority } from '../provider.ts';
import type { RateBudget } from './rate-budget.ts';
import { SourceError } from './source-error.ts';

const DEFAULT_TIMEOUT_MS = 10_000;
const DEFAULT_RETRY_DELAY_MS = 2000;

/** Parameters whose value is undefined are not sent. */
export type Query = Record<string, string | number | boolean | undefined>;

export interface SourceOptions {
  /** Names the source in error messages. */
  name: string;
  baseUrl: string;
  rateBudget: RateBudget;
  headers?: Record<string, string>;
  /** Sent with every request. */
  query?: Query;
  /** For each attempt, including the reply's body. */
  timeoutMs?: number;
  retryDelayMs?: number;
}

export interface SourceRequest<Reply> {
  path: string;
  query?: Query;
  replySchema: z.ZodType<Reply>;
  priority: RequestPriority;
  /** The source answers with a redirect, so the call costs two slots of the rate budget. */
  isRedirected?: boolean;
}

/** Both methods reject with a SourceError when the source fails. */
export interface SourceClient {
  /** For a path that names one record. Resolves to null on HTTP 404. */
  findRecord<Reply>(request: SourceRequest<Reply>): Promise<Reply | null>;
  /** For a path that always exists, where HTTP 404 is a failure and not an empty list. */
  fetchList<Reply>(request: SourceRequest<Reply>): Promise<Reply>;
}

interface HttpReply {
  status: number;
  body: unknown;
}

/** The only layer of the server or the app that retries a catalogue request. */
export function createSourceClient(options: SourceOptions): SourceClient {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, retryDelayMs = DEFAULT_RETRY_DELAY_MS } = options;

  function createError({ path }: SourceRequest<unknown>, reason: string): SourceError {
    return new SourceError(`${options.name} request ${path} failed: ${reason}`);
  }

  async function sendRequest(request: SourceRequest<unknown>): Promise<HttpReply> {
    await options.rateBudget.acquireSlot(request.priority);
    if (request.isRedirected) await options.rateBudget.acquireSlot(request.priority);
    // ofetch's own timeout ends when the headers arrive, and its own retry has no delay.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await ofetch.raw<unknown>(options.baseUrl + request.path, {
        query: { ...options.query, ...request.query },
        headers: { Accept: 'application/json', ...options.headers },
        signal,
        retry: false,
        ignoreResponseError: true,
      });
      return { status: response.status, body: response._data };
    } catch {
      // The original error is dropped, because its message holds the URL with TMDB's api_key.
      const reason = signal.aborted ? `no reply within ${timeoutMs} ms` : 'connection error';
      throw createError(request, reason);
    }
  }

  async function sendRequestWithRetry(request: SourceRequest<unknown>): Promise<HttpReply> {
    const reply = await sendRequest(request);
    if (reply.status !== 429 && reply.status < 500) return reply;
    await sleep(retryDelayMs);
    return sendRequest(request);
  }

  function parseReply<Reply>(request: SourceRequest<Reply>, { status, body }: HttpReply): Reply {
    if (status !== 200) throw createError(request, `HTTP status ${status}`);
    const result = request.replySchema.safeParse(body);
    if (!result.success) throw createError(request, 'unexpected reply shape');
    return result.data;
  }

  return {
    async findRecord(request) {
      const reply = await sendRequestWithRetry(request);
      return reply.status === 404 ? null : parseReply(request, reply);
    },
    async fetchList(request) {
      return parseReply(request, await sendRequestWithRetry(request));
    },
  };
}
