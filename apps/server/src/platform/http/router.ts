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
}

/** Rejects with an ApiError when the token opens no session. */
export type TokenAuthenticator = (token: string) => Promise<Session>;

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
  addRoute<Definition extends Route>(
    route: Definition,
    handleRequest: (request: RouteRequest<Definition>) => Promise<z.output<Definition['reply']>>,
  ): void;
}

function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token)
    throw new ApiError('unauthenticated', 'The Authorization header needs a Bearer token');
  return token;
}

export function createRouter(app: FastifyInstance, authenticateToken: TokenAuthenticator): Router {
  const sessionsByRequest = new WeakMap<FastifyRequest, Session>();

  // Runs before the body is read, so a signed-out client cannot make the server parse a large one.
  async function authorizeRequest(route: Route, request: FastifyRequest): Promise<void> {
    if (route.access === 'public') return;
    const session = await authenticateToken(readBearerToken(request));
    if (route.access === 'member' && !session.member) {
      throw new ApiError('profile_required', 'Create a profile with PUT /me/profile first');
    }
    sessionsByRequest.set(request, session);
  }

  return {
    addRoute(route, handleRequest) {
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
        onRequest: (request) => authorizeRequest(route, request),
        async handler(request, reply) {
          reply.header('Cache-Control', 'no-store');
          const session = sessionsByRequest.get(request);
          const routeRequest = {
            params: request.params,
            query: request.query,
            body: request.body,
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
