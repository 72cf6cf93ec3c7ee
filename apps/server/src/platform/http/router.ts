import { ApiError, errorReplySchema, type Route } from '@tracker/core/common';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { applyHandlerTimeout } from './handler-timeout.ts';

/** A signed-in account that has completed Profile Setup. */
export interface Member {
  id: string;
  region: string;
  timeZone: string;
}

/** The part of the member's `libraries` row that tells a device whether anything has changed. */
export interface LibraryVersions {
  version: number;
  token: string;
  inbox_version: number;
}

export interface Session {
  userId: string;
  tokenHash: Buffer;
  /** Null until Profile Setup is complete. */
  member: Member | null;
  /** Read with the session, so that a poll that finds nothing new costs one statement. */
  library: LibraryVersions;
  /** The value of the route's Prefetch, if it was evaluated. */
  prefetchResult?: unknown;
}

/** A read that shares the session's statement, which saves one round trip to the database. */
export interface Prefetch {
  /** An expression over the member's `profiles` and `libraries` rows. `$2` is `parameter`. */
  sql: string;
  parameter: string;
}

/** Rejects with an ApiError when the token opens no session. */
export type TokenAuthenticator = (token: string, prefetch?: Prefetch) => Promise<Session>;

/** A larger body is read only after authorization, so a signed-out client cannot have it parsed. */
const MAX_PREFETCH_BODY_BYTES = 4_096;

type ParsedPart<Definition, Part extends string> =
  Definition extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export interface RouteRequest<Definition extends Route> {
  params: ParsedPart<Definition, 'params'>;
  query: ParsedPart<Definition, 'query'>;
  body: ParsedPart<Definition, 'body'>;
  session: Definition['access'] extends 'public' ? undefined : Session;
  member: Definition['access'] extends 'member' ? Member : undefined;
  clientAddress: string;
  /** For setting headers. The handler's return value is the body. */
  reply: FastifyReply;
}

export interface Router {
  /** `createPrefetch` is skipped for a large body, so the handler must also work without it. */
  addRoute<Definition extends Route>(
    route: Definition,
    handleRequest: (request: RouteRequest<Definition>) => Promise<z.output<Definition['reply']>>,
    createPrefetch?: (body: ParsedPart<Definition, 'body'>) => Prefetch | undefined,
  ): void;
}

function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token)
    throw new ApiError('unauthenticated', 'The Authorization header needs a Bearer token');
  return token;
}

export function createRouter(app: FastifyInstance, authenticateToken: TokenAuthenticator): Router {
  app.decorateRequest('session');

  async function authorizeRequest(
    route: Route,
    request: FastifyRequest,
    prefetch?: Prefetch,
  ): Promise<void> {
    if (route.access === 'public') return;
    const session = await authenticateToken(readBearerToken(request), prefetch);
    if (route.access === 'member' && !session.member) {
      throw new ApiError('profile_required', 'Create a profile with PUT /me/profile first');
    }
    request.setDecorator('session', session);
  }

  return {
    addRoute(route, handleRequest, createPrefetch) {
      const canPrefetch = ({ headers }: FastifyRequest): boolean =>
        createPrefetch !== undefined &&
        Number(headers['content-length']) <= MAX_PREFETCH_BODY_BYTES;

      app.route({
        method: route.method,
        url: route.path,
        bodyLimit: route.bodyLimitBytes,
        config: { replyContentType: route.replyContentType },
        schema: {
          summary: route.summary,
          security: route.access === 'public' ? [] : [{ bearer: [] }],
          ...(route.params && { params: route.params }),
          ...(route.query && { querystring: route.query }),
          ...(route.body && { body: route.body }),
          response: {
            ...(!route.replyContentType && { 200: route.reply }),
            '4xx': errorReplySchema,
            '5xx': errorReplySchema,
          },
        },
        async onRequest(request) {
          if (!canPrefetch(request)) await authorizeRequest(route, request);
        },
        async handler(request, reply) {
          const body = request.body as ParsedPart<typeof route, 'body'>;
          if (canPrefetch(request)) await authorizeRequest(route, request, createPrefetch?.(body));
          reply.header('Cache-Control', 'no-store');
          const session = request.getDecorator<Session | undefined>('session');
          const routeRequest = {
            params: request.params,
            query: request.query,
            body,
            session,
            member: session?.member,
            clientAddress: request.ip,
            reply,
          } as RouteRequest<typeof route>;
          const replyBody = await applyHandlerTimeout(handleRequest(routeRequest));
          if (route.replyContentType) reply.type(route.replyContentType);
          return replyBody;
        },
      });
    },
  };
}
