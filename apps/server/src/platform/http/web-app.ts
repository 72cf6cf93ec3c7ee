import fastifyStatic from '@fastify/static';
import { ApiError } from '@tracker/core/common';
import type { FastifyInstance } from 'fastify';

/** Serves the web build. A page request that matches no route gets index.html, for deep links. */
export async function serveWebApp(
  app: FastifyInstance,
  webDirectory: string | undefined,
): Promise<void> {
  if (webDirectory) await app.register(fastifyStatic, { root: webDirectory, wildcard: false });

  app.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDirectory && isPageRequest) return reply.sendFile('index.html');
    throw new ApiError('not_found', `No route matches this ${request.method} request`);
  });
}
